import { NEWS } from '@freight/domain/contract/names/news';
import { changesMissedBy, termsBefore, undoingOf } from '@freight/domain/terms/changes';
import { eventOf } from '@freight/domain/tripFlow';
import { and, eq, lte } from 'drizzle-orm';
import { tripChanges } from '../../db/schema/trips.js';
import { differences, isEmpty } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { lockTrip, refuseIf, requireDriver } from './access.js';
import { liveTripOf } from './offerOfTrip.js';
import { holdTrip, onTrip } from './onTrip.js';
import { announceService } from './read.js';
import { timeLoneTap } from './times.js';

function refuse(field, code) {
  throw new Refusal(409, code, { [field]: code });
}

function requireFit({ vehicle, trailer }, { requiredBodyType, weightKg }) {
  if (requiredBodyType !== vehicle.bodyType) refuse('requiredBodyType', 'wrong_body_type');
  if (weightKg > vehicle.capacityKg) refuse('weightKg', 'vehicle_too_small');
  if (trailer && weightKg > trailer.capacityKg) refuse('weightKg', 'trailer_too_small');
}

/** The one way in which a trip's terms change: logged, told, and kept in front of the driver. */
export async function setTerms(held, terms, cause) {
  const before = held.trip.terms;
  const names = Object.keys(differences(before, terms));
  await held.reviseTrip({ terms });
  await held.tx.insert(tripChanges).values({
    serviceId: held.trip.id,
    version: held.trip.version,
    occurredAt: new Date(held.context.now()),
    fields: Object.fromEntries(
      names.map((name) => [name, { from: before[name] ?? null, to: terms[name] }]),
    ),
    cause,
    authorId: cause === 'delivery' ? null : held.user.id,
    awaitsDriver: true,
  });
  await held.notify(NEWS.serviceChanged, { fields: names });
}

/** Carries an agent's changes to a taken, locked offer to its trip. */
export async function changeTerms(tx, context, afterCommit, { agent, offer, changes }) {
  const live = await liveTripOf(tx, offer);
  refuseIf(!live && 'offer_unsettled');
  const trip = await lockTrip(tx, agent, live.id);
  refuseIf(trip.status === 'delivered' && 'service_delivered');
  if ('currency' in changes) refuse('currency', 'currency_fixed');
  const terms = { ...trip.terms, ...changes };
  requireFit(trip, terms);
  await setTerms(holdTrip({ tx, context, afterCommit, user: agent, trip, offer }), terms, 'edit');
  await announceService(tx, context, afterCommit, trip.id);
}

/** Puts back the terms that a delivery was made under. The edits that missed it go to an agent. */
export async function restoreTermsAt(held, service, delivery) {
  const terms = termsBefore(held.trip.terms, changesMissedBy(service, delivery));
  if (isEmpty(differences(held.trip.terms, terms))) return;
  await setTerms(held, terms, 'delivery');
  await held.reviseTrip({ unsettledSince: held.trip.unsettledSince ?? delivery.receivedAt });
  if (held.trip.status !== 'cancelled') await held.reviseOffer({}, terms);
}

/** A Delivered that comes after an agent recorded the delivery still says which terms it had. */
export async function restoreTermsAtLateTap(held, service, step) {
  const { tx, context, user, trip } = held;
  const isAgents = service.settlements.some(({ id }) => id === eventOf(service, step.status).id);
  // Edits are undone once, so that a replay cannot overrule the agent who settled them.
  if (!isAgents || undoingOf(service)) return;
  const time = await timeLoneTap(tx, context, user, trip, step);
  await restoreTermsAt(held, service, { ...step, ...time, receivedAt: new Date(context.now()) });
}

/** The driver has seen a change, and so all those before it. */
export function acknowledgeChanges(context, user, serviceId, { changeId, ...tap }) {
  return onTrip(context, user, serviceId, async ({ tx, trip, reviseTrip }) => {
    requireDriver(user, trip);
    const isOfTrip = eq(tripChanges.serviceId, serviceId);
    const [seen] = await tx
      .select()
      .from(tripChanges)
      .where(and(isOfTrip, eq(tripChanges.id, changeId)));
    if (!seen) throw new Refusal(404, 'not_found');
    const { at } = await timeLoneTap(tx, context, user, trip, tap, seen.occurredAt);
    const acknowledged = await tx
      .update(tripChanges)
      .set({ awaitsDriver: false, acknowledgedAt: at })
      .where(and(isOfTrip, tripChanges.awaitsDriver, lte(tripChanges.version, seen.version)))
      .returning({ id: tripChanges.id });
    if (acknowledged.length > 0) await reviseTrip({ driverLastHeardAt: new Date(context.now()) });
  });
}

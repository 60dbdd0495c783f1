import { randomUUID } from 'node:crypto';
import { NEWS } from '@freight/domain/contract/names/news';
import { LIMITS } from '@freight/domain/limits';
import { termsAsEdited, undoingOf } from '@freight/domain/terms/changes';
import { eventOf } from '@freight/domain/tripFlow';
import { OUTCOMES_OF } from '@freight/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { tripPhotos, tripSettlements } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { requireOwnMedia } from '../media/store.js';
import { refuseIf, requireSeen } from './access.js';
import { restoreTermsAt, setTerms } from './changeTerms.js';
import { liveTripOf, releaseOffer } from './offerOfTrip.js';
import { onTrip } from './onTrip.js';
import { enterStatus, hasEvent, recordEvent } from './steps.js';

/** Carries out an agent's decision once, on the service as they saw it, and tells its people. */
function decide(context, agent, serviceId, { id, outcome, note, version }, { refusal, carryOut }) {
  return onTrip(context, agent, serviceId, async (held, service) => {
    const known = service.settlements.find((settlement) => settlement.id === id);
    if (known) return refuseIf(known.outcome !== outcome && 'id_reused');
    refuseIf(await refusal(held));
    requireSeen(held.trip, version);
    await held.tx.insert(tripSettlements).values({
      ...{ id, serviceId, outcome, note },
      version: held.trip.version,
      authorId: agent.id,
      authorName: sql`(select ${users.givenName} from ${users} where ${users.id} = ${agent.id})`,
      occurredAt: new Date(context.now()),
    });
    await carryOut(held, service);
    return held.notify(NEWS.serviceSettled, { outcome });
  });
}

async function deliveryRefusal({ tx, trip, offer }) {
  if (trip.status === 'delivered') return 'service_delivered';
  const second = trip.status === 'cancelled' && (await liveTripOf(tx, offer));
  return second && (second.status === 'delivered' ? 'delivered_by_another' : 'second_service');
}

async function attachDocuments({ tx, context, user }, service, mediaIds) {
  if (mediaIds.length === 0) return;
  refuseIf(service.photos.length + mediaIds.length > LIMITS.photosPerTrip && 'photo_limit');
  await requireOwnMedia(tx, user.id, mediaIds);
  const at = new Date(context.now());
  const photo = { serviceId: service.id, kind: 'delivery_document', source: 'operations' };
  const times = { at, takenAt: at, receivedAt: at };
  await tx
    .insert(tripPhotos)
    .values(mediaIds.map((mediaId) => ({ id: randomUUID(), mediaId, ...photo, ...times })));
}

/**
 * An agent records the delivery of an active or a cancelled service, and no step is made up for it.
 * If the driver's own Delivered has come, its time stands.
 */
export function recordDelivery(context, agent, serviceId, { occurredAt, mediaIds, ...decision }) {
  async function carryOut(held, service) {
    const tap = { id: decision.id, status: 'delivered', occurredAt, at: occurredAt };
    refuseIf(hasEvent(service, tap) && 'id_reused');
    await attachDocuments(held, service, [...new Set(mediaIds)]);

    const tapped = eventOf(service, 'delivered');
    const event = tapped
      ? { ...tapped, at: new Date(tapped.at), receivedAt: new Date(context.now()) }
      : await recordEvent(held, service, tap);
    await enterStatus(held, event, {
      deliveredBy: 'operations',
      unsettledSince: undoingOf(service) ? event.receivedAt : null,
      // Positions up to the delivery are now the trip's, and later ones for operations only.
      trackingVersion: held.trip.trackingVersion + 1,
    });
    await held.reviseOffer({ status: 'taken' }, held.trip.terms);
    if (!tapped) await restoreTermsAt(held, service, event);
  }
  const delivery = { ...decision, outcome: 'delivered' };
  return decide(context, agent, serviceId, delivery, { refusal: deliveryRefusal, carryOut });
}

/** Decides that a cancelled service stays so, or which terms a delivered one has. */
export function settleTrip(context, agent, serviceId, decision) {
  const { outcome } = decision;
  const refusal = ({ trip }) =>
    !(trip.unsettledSince && OUTCOMES_OF[trip.status].includes(outcome)) && 'nothing_to_settle';

  async function carryOut(held, service) {
    const { tx, offer } = held;
    await held.reviseTrip({ unsettledSince: null });
    if (outcome === 'terms_changed') {
      const terms = termsAsEdited({ ...service, offer: held.trip.terms });
      await setTerms(held, terms, 'settlement');
      await held.reviseOffer({}, terms);
    }
    const isOfferWaiting = offer.status === 'taken' && !(await liveTripOf(tx, offer));
    if (isOfferWaiting) await releaseOffer(held, decision);
  }
  return decide(context, agent, serviceId, decision, { refusal, carryOut });
}

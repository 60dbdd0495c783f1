import { NEWS } from '@freight/domain/contract/names/news';
import { and, eq, sql } from 'drizzle-orm';
import { tripChanges, trips } from '../../db/schema/trips.js';
import { lockRows, revise } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { notifyAboutTrip } from './notify.js';
import { announceService } from './read.js';

function refuse(field, code) {
  throw new Refusal(409, code, { [field]: code });
}

function requireFit({ vehicle, trailer }, { requiredBodyType, weightKg }) {
  if (requiredBodyType !== vehicle.bodyType) refuse('requiredBodyType', 'wrong_body_type');
  if (weightKg > vehicle.capacityKg) refuse('weightKg', 'vehicle_too_small');
  if (trailer && weightKg > trailer.capacityKg) refuse('weightKg', 'trailer_too_small');
}

/** Carries the changed terms of a taken, locked offer to its trip, and tells its people. */
export async function changeTerms(tx, context, afterCommit, offerId, changes) {
  const isLive = and(eq(trips.offerId, offerId), sql`${trips.status} <> 'cancelled'`);
  const [before] = await lockRows(tx, trips, isLive);
  if (before.status === 'delivered') throw new Refusal(409, 'service_delivered');
  if ('currency' in changes) refuse('currency', 'currency_fixed');
  const terms = { ...before.terms, ...changes };
  requireFit(before, terms);

  const trip = await revise(tx, trips, before, { terms });
  const names = Object.keys(changes);
  await tx.insert(tripChanges).values({
    serviceId: trip.id,
    version: trip.version,
    occurredAt: new Date(context.now()),
    fields: Object.fromEntries(
      names.map((name) => [name, { from: before.terms[name], to: terms[name] }]),
    ),
  });
  await announceService(tx, context, afterCommit, trip.id);
  afterCommit(
    await notifyAboutTrip(tx, context, trip, {
      userIds: [trip.driverId, trip.ownerId],
      kind: NEWS.serviceChanged,
      data: { fields: names },
    }),
  );
}

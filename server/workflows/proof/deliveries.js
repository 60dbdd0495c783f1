import { LIMITS } from '@freight/domain/limits';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { tripPhotos, trips } from '../../db/schema/trips.js';
import { Refusal } from '../../platform/errors.js';
import { shipperKey } from '../../subjects/offers/records.js';
import { loadReleases } from './releases.js';

const shipperName = sql`${trips.terms} ->> 'shipperName'`;

/** A condition on `trips`: the delivery's true time is on one of these days of the region. */
function wasDeliveredIn({ from, to }, { timeZone }) {
  const startOf = (day) => sql`(${day})::timestamp at time zone ${timeZone}`;
  return and(
    eq(trips.status, 'delivered'),
    // For the index: the server cannot have learnt of a delivery long before it.
    gte(trips.endedAt, startOf(sql`${from}::date - 1`)),
    gte(trips.statusChangedAt, startOf(sql`${from}::date`)),
    lt(trips.statusChangedAt, startOf(sql`${to}::date + 1`)),
  );
}

/** Lists of deliveries, oldest first, by shipper. Names must be the same but for their spelling. */
async function deliveriesByShipper(db, condition) {
  const deliveries = await db
    .select({ id: trips.id, number: sql`${trips.terms} -> 'number'`, shipper: shipperName })
    .from(trips)
    .where(condition)
    .orderBy(trips.statusChangedAt, trips.id);
  const groups = new Map();
  for (const delivery of deliveries) {
    const key = shipperKey(delivery.shipper);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(delivery);
  }
  return groups;
}

export async function listShippers({ db, region }, period) {
  const condition = wasDeliveredIn(period, region);
  const ids = db.select({ id: trips.id }).from(trips).where(condition);
  const photos = await loadReleases(db, inArray(tripPhotos.serviceId, ids));
  const holding = new Set(photos.filter((one) => !one.isReleased).map((one) => one.serviceId));
  const groups = await deliveriesByShipper(db, condition);
  return [...groups.values()]
    .map((deliveries) => ({
      shipper: deliveries.at(-1).shipper,
      proofs: deliveries.length,
      withHeldPhotos: deliveries.filter(({ id }) => holding.has(id)).length,
    }))
    .sort((a, b) => a.shipper.localeCompare(b.shipper));
}

/** A shipper's deliveries in a period, as `{id, number}`, if they fit in one archive. */
export async function chooseDeliveries({ db, region }, { shipper, ...period }) {
  const groups = await deliveriesByShipper(db, wasDeliveredIn(period, region));
  const deliveries = groups.get(shipperKey(shipper));
  if (!deliveries) throw new Refusal(409, 'no_proofs');
  if (deliveries.length > LIMITS.proofsPerArchive) throw new Refusal(400, 'too_many_proofs');
  return deliveries;
}

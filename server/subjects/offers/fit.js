import { needsTrailer } from '@freight/domain/eligibility';
import { and, eq } from 'drizzle-orm';
import { TRAILERS, VEHICLES } from '../fleet/kinds.js';

const approvedOf = (db, { table, usableBy }, userId) =>
  db
    .select()
    .from(table)
    .where(and(usableBy(userId), eq(table.status, 'approved')));

/**
 * The heaviest load that the user's approved vehicles can take, by body type. A busy vehicle
 * counts, since its driver is looking for the next load.
 */
export async function heaviestLoads(db, userId) {
  const vehicles = await approvedOf(db, VEHICLES, userId);
  const hasTractor = vehicles.some(({ bodyType }) => needsTrailer(bodyType));
  const trailers = hasTractor ? await approvedOf(db, TRAILERS, userId) : [];
  const largestTrailerOf = (ownerId) =>
    Math.max(0, ...trailers.filter((t) => t.ownerId === ownerId).map((t) => t.capacityKg));

  const heaviest = {};
  for (const { bodyType, capacityKg, ownerId } of vehicles) {
    const towed = needsTrailer(bodyType) ? largestTrailerOf(ownerId) : Infinity;
    heaviest[bodyType] = Math.max(heaviest[bodyType] ?? 0, Math.min(capacityKg, towed));
  }
  return heaviest;
}

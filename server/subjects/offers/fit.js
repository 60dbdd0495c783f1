import { needsTrailer } from '@freight/domain/eligibility';
import { and, eq } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared.js';
import { TRAILERS, VEHICLES } from '../fleet/kinds.js';

function approved(name, { table, usableBy }) {
  const { bodyType, capacityKg, ownerId } = table;
  return prepared(name, (db, { userId }) =>
    db
      .select({ ...(bodyType && { bodyType }), capacityKg, ownerId })
      .from(table)
      .where(and(usableBy(userId), eq(table.status, 'approved'))),
  );
}
const approvedVehicles = approved('approved_vehicles', VEHICLES);
const approvedTrailers = approved('approved_trailers', TRAILERS);

/**
 * The heaviest load that the user's approved vehicles can take, by body type. A busy vehicle
 * counts, since its driver is looking for the next load.
 */
export async function heaviestLoads(db, userId) {
  const vehicles = await approvedVehicles(db, { userId });
  const hasTractor = vehicles.some(({ bodyType }) => needsTrailer(bodyType));
  const trailers = hasTractor ? await approvedTrailers(db, { userId }) : [];
  const largestTrailerOf = (ownerId) =>
    Math.max(0, ...trailers.filter((t) => t.ownerId === ownerId).map((t) => t.capacityKg));

  const heaviest = {};
  for (const { bodyType, capacityKg, ownerId } of vehicles) {
    const towed = needsTrailer(bodyType) ? largestTrailerOf(ownerId) : Infinity;
    heaviest[bodyType] = Math.max(heaviest[bodyType] ?? 0, Math.min(capacityKg, towed));
  }
  return heaviest;
}

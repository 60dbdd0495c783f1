import { and, avg, between, count, eq, max, min, sql } from 'drizzle-orm';
import { countWhere } from '../db/conditions.js';
import { positions } from '../db/schema/pings.js';
import { trips } from '../db/schema/trips.js';
import { isRunningTrip, isSilentAt } from './silence.js';

const CELLS_ACROSS = 12;
const SMALLEST_CELL_DEGREES = 2 ** -12;
const NAMED_TRUCKS = 5;

/**
 * The running trucks inside a map's view, gathered on a grid so that the answer stays small
 * however many there are. A group names its first few trucks, the longest unseen first.
 */
export async function groupTrucks({ db, now }, { south, north, west, east }) {
  // A power of two, so that groups stay put while the map is dragged.
  const widest = Math.max(north - south, east - west) / CELLS_ACROSS;
  const cell = Math.max(SMALLEST_CELL_DEGREES, 2 ** Math.ceil(Math.log2(Math.max(0, widest))));
  const inOrder = (value) =>
    sql`(array_agg(${value} order by ${positions.seenAt}))[1:${sql.raw(String(NAMED_TRUCKS))}]`;

  const groups = await db
    .select({
      lat: avg(positions.lat).mapWith(Number),
      lng: avg(positions.lng).mapWith(Number),
      south: min(positions.lat),
      north: max(positions.lat),
      west: min(positions.lng),
      east: max(positions.lng),
      count: count(),
      silent: countWhere(isSilentAt(now())),
      serviceIds: inOrder(sql`${trips.id}::text`),
      plates: inOrder(sql`${trips.vehicle} ->> 'plate'`),
    })
    .from(trips)
    .innerJoin(positions, eq(positions.serviceId, trips.id))
    .where(
      and(isRunningTrip, between(positions.lat, south, north), between(positions.lng, west, east)),
    )
    .groupBy(sql`floor(${positions.lat} / ${cell})`, sql`floor(${positions.lng} / ${cell})`);
  return { groups };
}

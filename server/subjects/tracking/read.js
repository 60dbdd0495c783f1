import { Ping } from '@freight/domain/contract/tracking';
import { declaredIn } from '@freight/domain/contract/trim';
import { CLOCK_SLACK_MS, isPossibleDate } from '@freight/domain/tracking/clock';
import { buildTrack } from '@freight/domain/tracking/track';
import { and, eq, sql } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { pings, positions } from '../../db/schema/pings.js';
import { presentPosition } from './present.js';

const visibleTo = (viewer, trip) =>
  and(
    eq(pings.serviceId, trip.id),
    viewer.isAgent ? undefined : eq(pings.afterCancellation, false),
  );

const countWhere = (flag) => sql`count(*) filter (where ${flag})`.mapWith(Number);
const milliseconds = (column) => sql`round(date_part('epoch', ${column}) * 1000)`;

async function loadMarker(db, trip) {
  const [marker] = await db.select().from(positions).where(eq(positions.serviceId, trip.id));
  return marker?.recordedAt ? { ...marker, time: marker.recordedAt.getTime() } : null;
}

// As one JSON value, since tens of thousands of rows are slow to pass through the driver.
async function loadPoints(db, viewer, trip) {
  const row = sql`array[${pings.lat}, ${pings.lng}, ${pings.accuracyM},
    ${milliseconds(pings.recordedAt)}, ${milliseconds(pings.receivedAt)}]`;
  const [{ rows, ...flagged }] = await db
    .select({
      rows: sql`coalesce(json_agg(${row} order by ${pings.recordedAt}, ${pings.id}), '[]')`,
      mockedPings: countWhere(pings.mocked),
      pingsAfterCancellation: countWhere(pings.afterCancellation),
    })
    .from(pings)
    .where(visibleTo(viewer, trip));
  const points = rows.map(([lat, lng, accuracyM, time, receivedAt]) => {
    return { lat, lng, accuracyM, time, receivedAt };
  });
  return { points, flagged };
}

export async function readTrack({ db, now }, viewer, trip) {
  const marker = await loadMarker(db, trip);
  const { points, flagged } = await loadPoints(db, viewer, trip);
  const acceptedAt = trip.acceptedAt.getTime();
  // A ping that is still in the future, and that the marker has left behind, was misdated.
  const horizon = Math.max(now() + CLOCK_SLACK_MS, marker?.time ?? 0);
  const { latest, distanceKm, path, stops } = buildTrack(
    points.filter(
      ({ time, receivedAt }) => time <= horizon && isPossibleDate(time, { acceptedAt, receivedAt }),
    ),
  );

  const offset = marker ? marker.seenAt - marker.time : 0;
  const seenAt = latest && Math.min(latest.time + offset, latest.receivedAt);
  return {
    latest: latest && presentPosition(latest, seenAt, now()),
    distanceKm,
    path,
    stops: stops.map((stop) => ({ ...stop, from: new Date(stop.from), to: new Date(stop.to) })),
    ...(viewer.isAgent && flagged),
  };
}

/** The latest position alone, from one row. */
export async function readPosition(context, viewer, trip) {
  const marker = await loadMarker(context.db, trip);
  if (marker?.anyAfterCancellation && !viewer.isAgent) {
    return { latest: (await readTrack(context, viewer, trip)).latest };
  }
  return { latest: marker && presentPosition(marker, marker.seenAt, context.now()) };
}

export async function listPings({ db }, viewer, trip, { limit, cursor }) {
  const { where, orderBy } = keyset(pings.recordedAt, pings.id, readCursor(cursor));
  const rows = await db
    .select()
    .from(pings)
    .where(and(visibleTo(viewer, trip), where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, { limit, sortedBy: 'recordedAt', present: (row) => declaredIn(Ping, row) });
}

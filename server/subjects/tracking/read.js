import { Ping } from '@freight/domain/contract/tracking';
import { declaredIn } from '@freight/domain/contract/trim';
import { buildTrack } from '@freight/domain/tracking/track';
import { and, eq, sql } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { pings } from '../../db/schema/pings.js';
import { presentPosition } from './present.js';
import { loadReviewedPosition, milliseconds } from './review.js';

const visibleTo = (viewer, trip) =>
  and(
    eq(pings.serviceId, trip.id),
    viewer.isAgent ? undefined : eq(pings.afterCancellation, false),
  );

const countWhere = (flag) => sql`count(*) filter (where ${flag})`.mapWith(Number);

// As one JSON value, since tens of thousands of rows are slow to pass through the driver.
async function loadPoints(db, viewer, trip) {
  const row = sql`array[${pings.lat}, ${pings.lng}, ${pings.accuracyM},
    ${milliseconds(pings.at)}, ${milliseconds(pings.recordedAt)}, ${milliseconds(pings.receivedAt)}]`;
  const [{ rows, ...flagged }] = await db
    .select({
      rows: sql`coalesce(json_agg(${row} order by ${pings.at}, ${pings.id})
        filter (where ${pings.counts}), '[]')`,
      mockedPings: countWhere(pings.mocked),
      pingsAfterCancellation: countWhere(pings.afterCancellation),
    })
    .from(pings)
    .where(visibleTo(viewer, trip));
  const points = rows.map(([lat, lng, accuracyM, time, recordedAt, receivedAt]) => {
    return { lat, lng, accuracyM, time, recordedAt, seenAt: Math.min(time, receivedAt) };
  });
  return { points, flagged };
}

export async function readTrack(context, viewer, trip) {
  const position = await loadReviewedPosition(context, trip);
  const { points, flagged } = await loadPoints(context.db, viewer, trip);
  const { latest, distanceKm, path, stops } = buildTrack(points);
  return {
    latest: latest && presentPosition(latest, latest.seenAt, context.now()),
    distanceKm,
    isDoubtful: position?.anyDoubtful ?? false,
    path,
    stops: stops.map((stop) => ({ ...stop, from: new Date(stop.from), to: new Date(stop.to) })),
    ...(viewer.isAgent && flagged),
  };
}

/** The latest position alone, from one row. */
export async function readPosition(context, viewer, trip) {
  const marker = await loadReviewedPosition(context, trip);
  if (marker?.anyAfterCancellation && !viewer.isAgent) {
    return { latest: (await readTrack(context, viewer, trip)).latest };
  }
  return { latest: marker?.at ? presentPosition(marker, marker.seenAt, context.now()) : null };
}

export async function listPings(context, viewer, trip, { limit, cursor }) {
  await loadReviewedPosition(context, trip);
  const { where, orderBy } = keyset(pings.at, pings.id, readCursor(cursor));
  const rows = await context.db
    .select()
    .from(pings)
    .where(and(visibleTo(viewer, trip), where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, { limit, sortedBy: 'at', present: (row) => declaredIn(Ping, row) });
}

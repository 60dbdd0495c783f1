import { LatestPosition, Ping } from '@freight/domain/contract/tracking';
import { declaredIn } from '@freight/domain/contract/trim';
import { describeTrack, NEW_TRACK } from '@freight/domain/tracking/track';
import { and, between, eq, not, sql } from 'drizzle-orm';
import { countWhere } from '../../db/conditions.js';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { pings } from '../../db/schema/pings.js';
import { keepTrack, lastHeardAt } from './keptTrack.js';
import { presentPosition, presentProgress, presentTrack } from './present.js';
import { loadReviewedPosition, milliseconds } from './review.js';

const visibleTo = (viewer, trip) =>
  and(
    eq(pings.serviceId, trip.id),
    viewer.isAgent ? undefined : eq(pings.afterCancellation, false),
  );

async function countFlagged(db, trip, position) {
  if (!position?.anyMocked && !position?.anyAfterCancellation) {
    return { mockedPings: 0, pingsAfterCancellation: 0 };
  }
  const [counts] = await db
    .select({
      mockedPings: countWhere(pings.mocked),
      pingsAfterCancellation: countWhere(pings.afterCancellation),
    })
    .from(pings)
    .where(eq(pings.serviceId, trip.id));
  return counts;
}

const seesAll = (viewer, position) => viewer.isAgent || !position?.anyAfterCancellation;

async function trackFor({ db, now }, viewer, position) {
  const kept = position && (await keepTrack(db, position, seesAll(viewer, position)));
  return presentTrack(
    describeTrack(kept?.track ?? NEW_TRACK),
    position && lastHeardAt(position),
    now(),
  );
}

export async function readTrack(context, viewer, trip) {
  const position = await loadReviewedPosition(context, trip);
  return {
    ...(await trackFor(context, viewer, position)),
    isDoubtful: position?.anyDoubtful ?? false,
    ...(viewer.isAgent && (await countFlagged(context.db, trip, position))),
  };
}

/** The latest position and the figures that go with it, from one row. */
export async function readPosition(context, viewer, trip) {
  let position = await loadReviewedPosition(context, trip);
  if (position?.changedFrom) ({ position } = await keepTrack(context.db, position));
  if (!seesAll(viewer, position)) {
    return declaredIn(LatestPosition, await trackFor(context, viewer, position));
  }
  const latest = position?.at ? presentPosition(position, context.now()) : null;
  return { latest, ...presentProgress(position ?? {}) };
}

/** The fixes between two times that can serve as evidence, in order: none that is mocked or doubtful. */
export async function loadSoundFixes(db, viewer, trip, from, to) {
  const fix = sql`array[${pings.lat}, ${pings.lng}, ${pings.accuracyM}, ${milliseconds(pings.at)}]`;
  const isSound = and(pings.counts, not(pings.mocked), not(pings.isDoubtful));
  const [{ fixes }] = await db
    .select({ fixes: sql`coalesce(json_agg(${fix} order by ${pings.at}), '[]')` })
    .from(pings)
    .where(and(visibleTo(viewer, trip), isSound, between(pings.at, new Date(from), new Date(to))));
  return fixes.map(([lat, lng, accuracyM, time]) => ({ lat, lng, accuracyM, time }));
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

import { count, eq, isNotNull } from 'drizzle-orm';
import { isUnsettledTrip } from '../db/conditions.js';
import { chatThreads } from '../db/schema/chat.js';
import { limitHits } from '../db/schema/limits.js';
import { needsNewTimes, offers } from '../db/schema/offers.js';
import { positions } from '../db/schema/pings.js';
import { trips } from '../db/schema/trips.js';
import { isOpenHit } from '../subjects/limits/hits.js';
import { countCases } from '../subjects/unplaced/cases.js';
import { countOpenLines } from './queue/read.js';
import { REVIEWED_KINDS, isWaiting } from './reviews.js';
import { isSilentAt } from './silence.js';

async function countSilent(db, now) {
  const [{ silent }] = await db
    .select({ silent: count() })
    .from(trips)
    .leftJoin(positions, eq(positions.serviceId, trips.id))
    .where(isSilentAt(now));
  return silent;
}

export const countUnanswered = (db) =>
  db.$count(chatThreads, isNotNull(chatThreads.unansweredSince));

/** How many of each thing need an agent. */
export async function summarise({ db, now, region, photoStore }) {
  const counts = {
    queued: countOpenLines({ db, now, region }),
    waiting: Promise.all(
      REVIEWED_KINDS.map(({ table }) => db.$count(table, isWaiting(table))),
    ).then(([vehicles, trailers]) => vehicles + trailers),
    silent: countSilent(db, now()),
    unanswered: countUnanswered(db),
    unsettled: db.$count(trips, isUnsettledTrip),
    needingTimes: db.$count(offers, needsNewTimes(offers)),
    limited: db.$count(limitHits, isOpenHit),
    unplaced: countCases(db),
  };
  const figures = Object.entries(counts).map(async ([name, counting]) => [name, await counting]);
  return {
    ...Object.fromEntries(await Promise.all(figures)),
    arePhotosFailing: photoStore.isFailing(),
  };
}

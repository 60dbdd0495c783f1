import { count, eq, isNotNull } from 'drizzle-orm';
import { isUnsettledTrip } from '../db/conditions.js';
import { chatThreads } from '../db/schema/chat.js';
import { needsNewTimes, offers } from '../db/schema/offers.js';
import { positions } from '../db/schema/pings.js';
import { trips } from '../db/schema/trips.js';
import { REVIEWED_KINDS, isWaiting } from './reviews.js';
import { isSilentAt } from './silence.js';

/** How many records, trucks, threads, services and offers need an agent. */
export async function summarise({ db, now }) {
  const [[{ silent }], unanswered, unsettled, needingTimes, vehicles, trailers] = await Promise.all(
    [
      db
        .select({ silent: count() })
        .from(trips)
        .leftJoin(positions, eq(positions.serviceId, trips.id))
        .where(isSilentAt(now())),
      db.$count(chatThreads, isNotNull(chatThreads.unansweredSince)),
      db.$count(trips, isUnsettledTrip),
      db.$count(offers, needsNewTimes(offers)),
      ...REVIEWED_KINDS.map(({ table }) => db.$count(table, isWaiting(table))),
    ],
  );
  return { waiting: vehicles + trailers, silent, unanswered, unsettled, needingTimes };
}

import { count, eq, isNotNull } from 'drizzle-orm';
import { chatThreads } from '../db/schema/chat.js';
import { positions } from '../db/schema/pings.js';
import { trips } from '../db/schema/trips.js';
import { REVIEWED_KINDS, isWaiting } from './reviews.js';
import { isSilentAt } from './silence.js';

/** How much needs an agent: records `waiting`, trucks `silent` and threads `unanswered`. */
export async function summarise({ db, now }) {
  const [[{ silent }], unanswered, vehicles, trailers] = await Promise.all([
    db
      .select({ silent: count() })
      .from(trips)
      .leftJoin(positions, eq(positions.serviceId, trips.id))
      .where(isSilentAt(now())),
    db.$count(chatThreads, isNotNull(chatThreads.unansweredSince)),
    ...REVIEWED_KINDS.map(({ table }) => db.$count(table, isWaiting(table))),
  ]);
  return { waiting: vehicles + trailers, silent, unanswered };
}

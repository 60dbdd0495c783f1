import { and, lt, not, or, sql } from 'drizzle-orm';
import { media } from '../db/schema/media.js';
import { pings, positions } from '../db/schema/pings.js';
import { eraseOldLogLines } from '../subjects/diagnostics/erase.js';
import { eraseUnusedMedia } from '../subjects/media/store.js';
import { forgetTracks } from '../subjects/tracking/keptTrack.js';
import { repeat } from '../platform/repeat.js';

const DAY_MS = 24 * 3_600_000;
const UNATTACHED_UPLOAD_DAYS = 90;
const PINGS_PER_STATEMENT = 20_000;

async function deletePingsBefore(db, cutoff, signal) {
  // A doubtful time may be years off either way, so then only the arrival counts.
  const isOld = or(and(lt(pings.at, cutoff), not(pings.isDoubtful)), lt(pings.receivedAt, cutoff));
  let total = 0;
  while (!signal?.aborted) {
    const { rows } = await db.execute(sql`
      with deleted as (
        delete from ${pings}
        where ctid = any(array(select ctid from ${pings} where ${isOld} limit ${PINGS_PER_STATEMENT}))
        returning service_id
      ) select count(*)::int as count, json_agg(distinct service_id) as trips from deleted`);
    if (rows[0].trips) await forgetTracks(db, rows[0].trips);
    total += rows[0].count;
    if (rows[0].count < PINGS_PER_STATEMENT) break;
    // The embedded database runs on this thread, so requests get a turn between statements.
    await new Promise(setImmediate);
  }
  return total;
}

/** Deletes old log lines, positions and unused uploads. Gives how many of the last two. */
export async function applyRetention(context, signal) {
  const { db, now, settings } = context;
  const daysAgo = (days) => new Date(now() - days * DAY_MS);
  const isAbandoned = lt(media.createdAt, daysAgo(UNATTACHED_UPLOAD_DAYS));
  const cutoff = daysAgo(settings.positionRetentionDays);
  // A trip's latest position is a copy of one of its pings.
  await db.delete(positions).where(lt(positions.heardAt, cutoff));
  await eraseOldLogLines(context);
  return {
    positions: await deletePingsBefore(db, cutoff, signal),
    uploads: await eraseUnusedMedia(context, isAbandoned, signal),
  };
}

/** Applies retention soon after the start and then daily. Returns a stop. */
export function scheduleRetention(database, context) {
  const run = (signal) =>
    database.exclusively('retention', async (db) => {
      context.log.info(await applyRetention({ ...context, db }, signal), 'applied retention');
    });
  return repeat('retention', DAY_MS, context.log, run, { firstAfterMs: 60_000 });
}

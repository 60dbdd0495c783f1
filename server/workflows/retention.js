import { DAY_MS } from '@freight/domain/time/units';
import { and, lt, not, or } from 'drizzle-orm';
import { media } from '../db/schema/media.js';
import { pings, positions } from '../db/schema/pings.js';
import { eraseOldLogLines } from '../subjects/diagnostics/erase.js';
import { eraseUnusedMedia } from '../subjects/media/store.js';
import { forgetTracks } from '../subjects/tracking/keptTrack.js';
import { deleteInBatches } from '../platform/database/deleteInBatches.js';
import { repeat } from '../platform/repeat.js';
import { pruneBookkeeping } from './bookkeeping.js';
import { lapseProof } from './personalData/deleteAccount.js';

const UNATTACHED_UPLOAD_DAYS = 90;

function deletePingsBefore(db, cutoff, signal) {
  // A doubtful time may be years off either way, so then only the arrival counts.
  const isOld = or(and(lt(pings.at, cutoff), not(pings.isDoubtful)), lt(pings.receivedAt, cutoff));
  const afterBatch = (serviceIds) => forgetTracks(db, serviceIds);
  return deleteInBatches(db, pings, isOld, { signal, column: pings.serviceId, afterBatch });
}

/** Deletes old log lines, bookkeeping, positions and unused uploads. Gives how many of the last two. */
export async function applyRetention(context, signal) {
  const { db, now, settings } = context;
  const daysAgo = (days) => new Date(now() - days * DAY_MS);
  const isAbandoned = lt(media.createdAt, daysAgo(UNATTACHED_UPLOAD_DAYS));
  const cutoff = daysAgo(settings.positionRetentionDays);
  // A trip's latest position is a copy of one of its pings.
  await db.delete(positions).where(lt(positions.heardAt, cutoff));
  await eraseOldLogLines(context);
  await lapseProof(context, { signal });
  await pruneBookkeeping(context, signal);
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

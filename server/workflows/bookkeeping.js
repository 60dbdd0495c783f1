// Rows that served a purpose for a while, and that nobody reads.
import { DAY_MS } from '@freight/domain/time/units';
import { and, lt, sql } from 'drizzle-orm';
import { serverRuns } from '../db/schema/meta.js';
import { notifications } from '../db/schema/notifications.js';
import { removedTripPhotos, trips } from '../db/schema/trips.js';
import { unplacedWork } from '../db/schema/unplaced.js';
import { appliedSaves, sessions } from '../db/schema/users.js';
import { deleteInBatches } from '../platform/database/deleteInBatches.js';
import { canRefresh } from '../subjects/auth/expiry.js';
import { OLDEST_NEWS_MS } from '../subjects/news/feed.js';

export async function pruneBookkeeping({ db, now }, signal) {
  const isOlder = (column, ms) => lt(column, new Date(now() - ms));

  // These rows stop a late copy of a request. Only a phone that was signed in at the time can hold
  // one, and it sends that as soon as it is back.
  const stopsNoReplay = ({ notedAt }, userId) =>
    and(
      isOlder(notedAt, 180 * DAY_MS),
      sql`not exists (
        select from ${sessions}
        where ${sessions.userId} = ${userId} and ${canRefresh(now())}
          and ${sessions.lastUsedAt} < ${notedAt} + interval '90 days')`,
    );
  const driverId = sql`(select driver_id from ${trips} its where its.id = ${removedTripPhotos.serviceId})`;

  for (const [table, condition] of [
    [appliedSaves, stopsNoReplay(appliedSaves, appliedSaves.userId)],
    [removedTripPhotos, stopsNoReplay(removedTripPhotos, driverId)],
    [notifications, isOlder(notifications.createdAt, OLDEST_NEWS_MS)],
    [unplacedWork, isOlder(unplacedWork.closedAt, 365 * DAY_MS)],
    [serverRuns, isOlder(serverRuns.aliveAt, 365 * DAY_MS)],
  ]) {
    await deleteInBatches(db, table, condition, { signal });
  }
}

import { LIMITS } from '@freight/domain/limits';
import { DAY_MS } from '@freight/domain/time/units';
import { and, desc, eq, gt, inArray, not, notInArray, or, sql } from 'drizzle-orm';
import { isActiveTrip } from '../../db/conditions.js';
import { media } from '../../db/schema/media.js';
import { trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { Refusal } from '../../platform/errors.js';
import { countedSince } from '../limits/hits.js';
import { eraseUnusedMedia, saveMedia } from './store.js';
import { isInUse, isProofOrApproved } from './uses.js';

const MB = 1024 * 1024;
const WITHOUT_PROFILE_MB = 20;
const LATE_PROOF_MS = 30 * DAY_MS;

async function roomLeft(db, { now, settings }, userId, condition) {
  const isCounted = and(
    eq(media.uploaderId, userId),
    gt(media.createdAt, countedSince(userId, 'storage', now() - 365 * DAY_MS)),
    not(isProofOrApproved),
    condition,
  );
  const { rows } = await db.execute(sql`
    select (select coalesce(sum(bytes), 0)::float8 from ${media} where ${isCounted}) as used,
      exists (select from ${users} where id = ${userId} and full_name is not null) as has_profile`);
  const [{ used, has_profile: hasProfile }] = rows;
  return (
    Math.min(settings.accountStorageMb, hasProfile ? Infinity : WITHOUT_PROFILE_MB) * MB - used
  );
}

async function mayOweProof({ db, now }, userId) {
  const isRecent = or(isActiveTrip, gt(trips.endedAt, new Date(now() - LATE_PROOF_MS)));
  return (await db.$count(trips, and(eq(trips.driverId, userId), isRecent))) > 0;
}

// An upload does not say what it is for, so a driver's is never refused. Their oldest unused ones
// make way instead, and a phone that still wants one of those is told to send it again.
function eraseOldestUnused(context, userId) {
  const isOwn = eq(media.uploaderId, userId);
  const newest = context.db
    .select({ id: media.id })
    .from(media)
    .where(and(isOwn, not(isInUse)))
    .orderBy(desc(media.createdAt))
    .limit(LIMITS.photosPerTrip);
  return eraseUnusedMedia(context, and(isOwn, notInArray(media.id, newest)));
}

/** Returns `save(user, {id, jpeg})`, which keeps all but agents within their quota. */
export function createUploads(context) {
  // Counted too, or many uploads at once would each find the same room.
  const underWay = new Set();

  async function makeRoom({ id, userId }) {
    const own = [...underWay].filter((upload) => upload.userId === userId);
    const needed = own.reduce((sum, { jpeg }) => sum + jpeg.length, 0);
    if (needed <= (await roomLeft(context.db, context, userId))) return;
    if ((await context.db.$count(media, eq(media.id, id))) > 0) return;
    if (!(await mayOweProof(context, userId))) throw new Refusal(413, 'storage_full');
    await eraseOldestUnused(context, userId);
  }

  return async function save(user, photo) {
    const upload = { ...photo, userId: user.id };
    underWay.add(upload);
    try {
      if (!user.isAgent) await makeRoom(upload);
      await saveMedia(context, upload);
    } finally {
      underWay.delete(upload);
    }
  };
}

/** Before uploads are put to a use other than proof, which is where a driver meets the quota. */
export async function requireRoomToKeep(tx, context, userId, ids) {
  const given = ids.filter(Boolean);
  if (given.length === 0 || (await roomLeft(tx, context, userId, isInUse)) > 0) return;
  if ((await tx.$count(media, and(inArray(media.id, given), not(isInUse)))) > 0) {
    throw new Refusal(413, 'storage_full');
  }
}

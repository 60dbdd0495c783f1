import { LIMITS } from '@freight/domain/limits';
import { and, eq, getTableColumns, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { involves, isActiveTrip } from '../../db/conditions.js';
import { chatMessages } from '../../db/schema/chat.js';
import { manifestPages } from '../../db/schema/manifests.js';
import { media } from '../../db/schema/media.js';
import { trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { lockRows, revise, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { leaveOthersVehicles } from '../../subjects/fleet/drivers.js';
import { lockVehiclesOf, TRAILERS, VEHICLES } from '../../subjects/fleet/kinds.js';
import { retireRecord } from '../../subjects/fleet/save.js';
import { eraseUnusedMedia } from '../../subjects/media/store.js';
import { lockCaller } from '../../subjects/users/saves.js';
import { holdingsTo } from './holdings.js';

const PROOF_KEPT_MS = LIMITS.proofKeptDays * 24 * 3_600_000;
// Well inside the app's wait for an answer.
const TIDYING_MS = 8000;
const TRIPS_AT_ONCE = 20;

const { id, createdAt, ...personal } = getTableColumns(users);
const EMPTY_PROFILE = Object.fromEntries(Object.keys(personal).map((name) => [name, sql`default`]));

function erase(tx, { table, set }, rows) {
  if (!set) return tx.delete(table).where(rows);
  const raised = table.version && { version: sql`${table.version} + 1` };
  return tx
    .update(table)
    .set({ ...set, ...raised })
    .where(rows);
}

/** Takes deleted drivers' names and places off the services that have served long enough as proof. */
export async function lapseProof(context, { driverId, signal }) {
  const { db, now } = context;
  const isDue = and(
    isNotNull(users.deletedAt),
    driverId && eq(users.id, driverId),
    isNotNull(trips.driverName),
    lte(trips.endedAt, new Date(now() - PROOF_KEPT_MS)),
  );
  while (!signal?.aborted) {
    const due = await db
      .select({ id: trips.id })
      .from(trips)
      .innerJoin(users, eq(users.id, trips.driverId))
      .where(isDue)
      .limit(TRIPS_AT_ONCE);
    if (due.length === 0) return;
    const ids = due.map((trip) => trip.id);
    const pages = await db
      .select()
      .from(manifestPages)
      .where(inArray(manifestPages.serviceId, ids));
    const pageIds = pages.map((page) => page.id);
    await db.transaction(async (tx) => {
      for (const { serviceId = 'serviceId', ...holding } of holdingsTo('lapse')) {
        await erase(tx, holding, inArray(holding.table[serviceId], ids));
      }
    });
    await eraseUnusedMedia(context, inArray(media.id, pageIds));
    // The embedded database runs on this thread, so requests get a turn between batches.
    await new Promise(setImmediate);
  }
}

async function retireFleet(work, userId) {
  await leaveOthersVehicles(work, userId);
  for (const kind of [VEHICLES, TRAILERS]) {
    const isOwn = and(eq(kind.table.ownerId, userId), isNull(kind.table.deletedAt));
    for (const row of await lockRows(work.tx, kind.table, isOwn))
      await retireRecord(work, kind, row);
  }
}

/** Erases a person's data. Their past trips stay, tied to an id that no longer names anyone. */
export async function deleteAccount(context, userId) {
  const chatPhotoIds = await transact(context, async (tx, afterCommit) => {
    const { caller } = await lockCaller(tx, userId);
    await lockVehiclesOf(tx, userId);
    if ((await tx.$count(trips, and(involves(userId), isActiveTrip))) > 0) {
      throw new Refusal(409, 'account_on_service');
    }

    // Agents uploaded some of these.
    const chatPhotos = await tx
      .select({ mediaId: chatMessages.mediaId })
      .from(chatMessages)
      .where(and(eq(chatMessages.threadId, userId), isNotNull(chatMessages.mediaId)));
    await retireFleet({ tx, context, afterCommit, authorId: userId }, userId);
    for (const holding of holdingsTo('erase'))
      await erase(tx, holding, holding.rows(holding.table, userId));
    await revise(tx, users, caller, { ...EMPTY_PROFILE, deletedAt: new Date(context.now()) });
    afterCommit(await context.sessions.revokeAllOf(tx, userId));
    return chatPhotos.map(({ mediaId }) => mediaId);
  });

  // The account is gone either way, and the daily retention takes what is left here.
  const signal = AbortSignal.timeout(TIDYING_MS);
  try {
    await eraseUnusedMedia(
      context,
      or(eq(media.uploaderId, userId), inArray(media.id, chatPhotoIds)),
      signal,
    );
    await lapseProof(context, { driverId: userId, signal });
  } catch (err) {
    context.log.warn({ err }, 'could not yet erase all of a deleted account');
  }
}

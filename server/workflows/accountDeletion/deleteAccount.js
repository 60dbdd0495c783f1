import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { chatMessages, chatThreads } from '../../db/schema/chat.js';
import { trailers, vehicles } from '../../db/schema/fleet.js';
import { limitHits } from '../../db/schema/limits.js';
import { media } from '../../db/schema/media.js';
import { notifications } from '../../db/schema/notifications.js';
import { savedLanes } from '../../db/schema/offers.js';
import { pings, positions } from '../../db/schema/pings.js';
import { tripPhotos, trips } from '../../db/schema/trips.js';
import { unplacedWork } from '../../db/schema/unplaced.js';
import { appliedSaves, users } from '../../db/schema/users.js';
import { lockRows, revise, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { eraseDiagnostics } from '../../subjects/diagnostics/erase.js';
import { deletionOf, TRAILERS, VEHICLES } from '../../subjects/fleet/kinds.js';
import { eraseUnusedMedia } from '../../subjects/media/store.js';
import { involves, isActiveTrip } from '../../db/conditions.js';
import { lockCaller } from '../../subjects/users/saves.js';

const ERASED_PROFILE = {
  authSubject: null,
  email: null,
  givenName: null,
  fullName: null,
  nationalId: null,
  phone: null,
  roles: [],
  licenceNumber: null,
  licenceCategory: null,
  licenceExpiry: null,
  licencePhotoId: null,
};

const nextVersion = (table) => sql`${table.version} + 1`;

async function eraseFleet(tx, userId, at) {
  for (const kind of [VEHICLES, TRAILERS]) {
    const { table } = kind;
    await tx
      .update(table)
      .set({ ...deletionOf(kind, at), plate: '', rejectReason: null, version: nextVersion(table) })
      .where(eq(table.ownerId, userId));
  }
  await tx
    .update(vehicles)
    .set({ driverId: null, updatedAt: at, version: nextVersion(vehicles) })
    .where(eq(vehicles.driverId, userId));
}

// The photos stay: they are the other side's proof that the cargo was delivered.
async function eraseFromTrips(tx, userId) {
  const isAuthor = or(
    and(eq(trips.cancelledBy, 'driver'), eq(trips.driverId, userId)),
    and(eq(trips.cancelledBy, 'owner'), eq(trips.ownerId, userId)),
  );
  await tx
    .update(trips)
    .set({
      cancelNote: sql`case when ${isAuthor} then null else ${trips.cancelNote} end`,
      version: nextVersion(trips),
    })
    .where(involves(userId));

  const driven = tx.select({ id: trips.id }).from(trips).where(eq(trips.driverId, userId));
  await tx.delete(positions).where(inArray(positions.serviceId, driven));
  await tx.delete(pings).where(inArray(pings.serviceId, driven));
  await tx
    .update(tripPhotos)
    .set({ lat: null, lng: null })
    .where(inArray(tripPhotos.serviceId, driven));
}

/** Returns the ids of the thread's photos, some of which agents uploaded. */
async function eraseChat(tx, userId) {
  const messages = await tx
    .delete(chatMessages)
    .where(eq(chatMessages.threadId, userId))
    .returning({ mediaId: chatMessages.mediaId });
  await tx.delete(chatThreads).where(eq(chatThreads.id, userId));
  return messages.map(({ mediaId }) => mediaId).filter(Boolean);
}

/** Erases a person's data. Their past trips stay, tied to an id that no longer names anyone. */
export async function deleteAccount(context, userId) {
  const chatPhotoIds = await transact(context, async (tx, afterCommit) => {
    const { caller } = await lockCaller(tx, userId);
    // Accepting locks the vehicle, so no trip can begin between the check below and the commit.
    await lockRows(tx, vehicles, or(eq(vehicles.ownerId, userId), eq(vehicles.driverId, userId)));
    await lockRows(tx, trailers, eq(trailers.ownerId, userId));
    if ((await tx.$count(trips, and(involves(userId), isActiveTrip))) > 0) {
      throw new Refusal(409, 'account_on_service');
    }

    const at = new Date(context.now());
    await eraseFleet(tx, userId, at);
    await eraseFromTrips(tx, userId);
    const photoIds = await eraseChat(tx, userId);
    await eraseDiagnostics(tx, userId);
    await tx.delete(notifications).where(eq(notifications.userId, userId));
    await tx.delete(savedLanes).where(eq(savedLanes.id, userId));
    await tx.delete(limitHits).where(eq(limitHits.userId, userId));
    await tx.delete(unplacedWork).where(eq(unplacedWork.userId, userId));
    await tx.delete(appliedSaves).where(eq(appliedSaves.userId, userId));
    await revise(tx, users, caller, { ...ERASED_PROFILE, deletedAt: at });
    afterCommit(await context.sessions.revokeAllOf(tx, userId));
    return photoIds;
  });

  // The account is gone either way, and the sweep of unused photos takes what is left here.
  await eraseUnusedMedia(
    context,
    or(eq(media.uploaderId, userId), inArray(media.id, chatPhotoIds)),
  ).catch((err) => context.log.warn({ err }, 'could not yet erase a deleted account’s photos'));
}

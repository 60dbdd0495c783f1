import { and, eq, isNull } from 'drizzle-orm';
import { unplacedPhotos, unplacedWork } from '../../db/schema/unplaced.js';
import { transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { requireRoomToKeep } from '../media/quota.js';
import { requireOwnMedia } from '../media/store.js';
import { lockCaller } from '../users/saves.js';

const MOST_OPEN_REPORTS = 500;

export const SERVICE = 'service';
export const isOpenReport = isNull(unplacedWork.closedAt);
export const isReport = (userId, id) =>
  and(eq(unplacedWork.userId, userId), eq(unplacedWork.id, id));

/** Stores a phone's report. A repeat renews only its reason, so an agent acts on what they read. */
export function keepReport(context, { mediaIds = [], ...report }) {
  const { userId, id: workId, reason } = report;
  return transact(context, async (tx) => {
    await lockCaller(tx, userId);
    await requireOwnMedia(tx, userId, mediaIds);
    await requireRoomToKeep(tx, context, userId, mediaIds);
    await tx
      .insert(unplacedWork)
      .values({ ...report, receivedAt: new Date(context.now()) })
      .onConflictDoUpdate({
        target: [unplacedWork.userId, unplacedWork.id],
        set: { reason },
      });
    for (const mediaId of mediaIds) {
      await tx.insert(unplacedPhotos).values({ userId, workId, mediaId }).onConflictDoNothing();
    }
    const open = await tx.$count(unplacedWork, and(eq(unplacedWork.userId, userId), isOpenReport));
    if (open > MOST_OPEN_REPORTS) throw new Refusal(409, 'too_much_unplaced');
  });
}

export const keepEntry = (context, userId, { subject, createdAt, ...entry }) =>
  keepReport(context, { ...entry, userId, caseId: subject ?? userId, madeAt: new Date(createdAt) });

export const withdrawReport = ({ db }, userId, id) =>
  db.delete(unplacedWork).where(isReport(userId, id));

import { and, eq, or } from 'drizzle-orm';
import { appliedSaves, users } from '../../db/schema/users.js';
import { lockRows } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';

/**
 * Locks the caller, which makes their saves take turns and keeps the account from being deleted
 * meanwhile. With `phone`, also locks whoever has that number, and gives them as `holder`.
 */
export async function lockCaller(tx, userId, phone) {
  const hasPhone = phone ? eq(users.phone, phone) : undefined;
  const rows = await lockRows(tx, users, or(eq(users.id, userId), hasPhone));
  const caller = rows.find((row) => row.id === userId);
  if (!caller || caller.deletedAt) throw new Refusal(401, 'sign_in_required');
  return { caller, holder: phone && rows.find((row) => row.phone === phone) };
}

/** Notes a `saveId`, and tells whether it was applied before. */
export async function isRepeatedSave(tx, userId, saveId) {
  if (!saveId) return false;
  const noted = await tx
    .insert(appliedSaves)
    .values({ userId, id: saveId })
    .onConflictDoNothing()
    .returning();
  return noted.length === 0;
}

// A record that was deleted before its first save arrived has no row, so its id is noted as used.
export const noteEarlyDeletion = (tx, userId, id) =>
  tx.insert(appliedSaves).values({ userId, id }).onConflictDoNothing();

export const wasDeletedEarly = async (tx, userId, id) =>
  (await tx.$count(appliedSaves, and(eq(appliedSaves.userId, userId), eq(appliedSaves.id, id)))) >
  0;

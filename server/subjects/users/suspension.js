import { NEWS } from '@freight/domain/contract/names/news';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { users } from '../../db/schema/users.js';
import {
  differences,
  isEmpty,
  lockRows,
  revise,
  transact,
} from '../../platform/database/transact.js';
import { mergeOrRefuse } from '../../platform/edits.js';
import { Refusal } from '../../platform/errors.js';
import { recordNotification } from '../notifications/record.js';

/** Suspends a person or lifts that, and tells them with the agent's note. */
export function setSuspension(context, userId, { suspended, note, seen }) {
  return transact(context, async (tx, afterCommit) => {
    const [user] = await lockRows(tx, users, and(eq(users.id, userId), isNull(users.deletedAt)));
    if (!user) throw new Refusal(404, 'not_found');
    // Every suspension has a note, so the note stands for it.
    const { suspensionNote } = mergeOrRefuse({
      seen,
      mine: { suspensionNote: suspended ? note : null },
      current: user,
    });
    const suspendedAt = suspensionNote && (user.suspendedAt ?? new Date(context.now()));
    const values = { suspendedAt, suspensionNote };
    if (isEmpty(differences(user, values))) return user;

    const notice = { userIds: [userId], kind: NEWS.suspensionChanged, data: { suspended, note } };
    afterCommit(await recordNotification(tx, context, notice));
    return revise(tx, users, user, values);
  });
}

/** A suspended person gets no new service, whether they or the vehicle's other party accepts. */
export async function requireNobodySuspended(tx, callerId, { driverId, ownerId }) {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, [driverId ?? ownerId, ownerId]), isNotNull(users.suspendedAt)));
  const isSuspended = (userId) => rows.some(({ id }) => id === userId);
  if (isSuspended(callerId)) throw new Refusal(409, 'account_suspended');
  if (isSuspended(driverId)) throw new Refusal(409, 'driver_suspended');
  if (isSuspended(ownerId)) throw new Refusal(409, 'owner_suspended');
}

import { EVENTS } from '@freight/domain/contract/names/events';
import { and, eq } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.js';

/** Stores a notification for each user. Call what it returns after the commit, to send the hints. */
export async function recordNotification(tx, { now, realtime }, { userIds, kind, data }) {
  const createdAt = new Date(now());
  const values = [...new Set(userIds)].map((userId) => ({ userId, kind, data, createdAt }));
  const rows = values.length > 0 ? await tx.insert(notifications).values(values).returning() : [];
  return () => {
    for (const { id, userId } of rows) {
      realtime.toUsers([userId], EVENTS.notificationNew, { id, kind, data, createdAt });
    }
  };
}

/** Takes back the user's notifications of a kind, once they are no longer news. */
export const withdrawNotifications = (tx, userId, kind) =>
  tx
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.kind, kind)));

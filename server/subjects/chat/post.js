import { EVENTS } from '@freight/domain/contract/names/events';
import { NEWS } from '@freight/domain/contract/names/news';
import { and, eq, isNull } from 'drizzle-orm';
import { chatMessages, chatThreads } from '../../db/schema/chat.js';
import { trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { lockRows, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { requireRoomToKeep } from '../media/quota.js';
import { requireOwnMedia } from '../media/store.js';
import { recordNotification, withdrawNotifications } from '../notifications/record.js';
import { involves } from '../../db/conditions.js';
import { announceMarks, answeredUpTo, presentMarks } from './marks.js';
import { findMessage, sealedParts } from './messages.js';

const PREVIEW_CHARACTERS = 200;

/** Held until the commit, so senders take their numbers in turn, on whichever server. */
async function lockThread(tx, id, at) {
  // Deleting the account waits for this, and so leaves no message behind.
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .for('share');
  if (!user) throw new Refusal(404, 'not_found');
  await tx.insert(chatThreads).values({ id, lastMessageAt: at }).onConflictDoNothing();
  const [thread] = await lockRows(tx, chatThreads, eq(chatThreads.id, id));
  return thread;
}

async function requireTripOf(tx, userId, serviceId) {
  if (serviceId && !(await tx.$count(trips, and(eq(trips.id, serviceId), involves(userId))))) {
    throw new Refusal(404, 'message_service_unknown');
  }
}

async function notifyOfReply(tx, context, { threadId, seq, senderName, text }) {
  const kind = NEWS.supportReply;
  const preview = text && [...text].slice(0, PREVIEW_CHARACTERS).join('');
  // Only the latest reply is news; the thread has the rest.
  await withdrawNotifications(tx, threadId, kind);
  const data = { seq, senderName, text: preview };
  return recordNotification(tx, context, { userIds: [threadId], kind, data });
}

/** Stores a message under the thread's next number. A repeat of its id returns what is stored. */
export function postMessage(context, { threadId, senderId }, input) {
  const { id, text, mediaId, serviceId, writtenAt, seenSeq } = input;
  return transact(context, async (tx, afterCommit) => {
    const findStored = () => findMessage({ ...context, db: tx }, threadId, id);
    const thread = await lockThread(tx, threadId, new Date(context.now()));
    const repeated = await findStored();
    if (repeated?.senderId === senderId) return repeated;
    if (repeated) throw new Refusal(409, 'message_id_taken');
    await requireOwnMedia(tx, senderId, [mediaId]);
    if (senderId === threadId) await requireRoomToKeep(tx, context, senderId, [mediaId]);
    await requireTripOf(tx, threadId, serviceId);

    const seq = thread.lastSeq + 1;
    // Times follow the numbers, even when two servers' clocks disagree.
    const sentAt = new Date(Math.max(context.now(), thread.lastMessageAt));
    await tx.insert(chatMessages).values({
      ...{ id, threadId, seq, senderId, text, mediaId, serviceId, sentAt },
      writtenAt: writtenAt ? new Date(Math.min(Date.parse(writtenAt), sentAt)) : null,
    });
    const message = await findStored();
    const changes = {
      lastSeq: seq,
      lastMessageAt: sentAt,
      ...(message.fromAgent
        ? await answeredUpTo(tx, { ...thread, lastSeq: seq }, seenSeq ?? seq)
        : { unansweredSince: thread.unansweredSince ?? sentAt }),
    };
    await tx.update(chatThreads).set(changes).where(eq(chatThreads.id, threadId));

    const { realtime } = context;
    afterCommit(() =>
      realtime.toUsers([threadId], EVENTS.messageNew, message, { andAgents: true }),
    );
    if (message.fromAgent) {
      afterCommit(() => announceMarks(context, presentMarks(threadId, { ...thread, ...changes })));
      afterCommit(await notifyOfReply(tx, context, message));
    }
    return message;
  });
}

/** Takes back an agent's reply that a restore lost, from the phone that it went to. */
export async function returnReply(context, threadId, { seal, senderId, ...reply }) {
  const stored = await findMessage(context, threadId, reply.id);
  if (stored) return stored;
  if (!context.seals.fits(seal, sealedParts({ ...reply, threadId, senderId }))) {
    throw new Refusal(404, 'not_found');
  }
  if (!(await context.db.$count(users, eq(users.id, senderId))))
    throw new Refusal(404, 'not_found');
  if (!reply.text) throw new Refusal(409, 'media_missing');
  return postMessage(context, { threadId, senderId }, reply);
}

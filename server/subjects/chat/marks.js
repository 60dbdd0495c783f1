import { EVENTS } from '@freight/domain/contract/names/events';
import { NEWS } from '@freight/domain/contract/names/news';
import { and, eq, gt, gte } from 'drizzle-orm';
import { chatMessages, chatThreads } from '../../db/schema/chat.js';
import { lockRows, transact } from '../../platform/database/transact.js';
import { withdrawNotifications } from '../notifications/record.js';

const NO_MESSAGES = { lastSeq: 0, userReadSeq: 0, agentReadSeq: 0 };

export function presentMarks(id, { lastSeq, userReadSeq, agentReadSeq } = NO_MESSAGES) {
  return { id, lastSeq, userReadSeq, agentReadSeq };
}

export async function loadMarks(db, threadId) {
  const [thread] = await db.select().from(chatThreads).where(eq(chatThreads.id, threadId));
  return presentMarks(threadId, thread);
}

export const announceMarks = ({ realtime }, marks) =>
  realtime.toUsers([marks.id], EVENTS.threadChanged, marks, { andAgents: true });

/** Applies what `change(thread, tx)` returns to the locked thread, and tells both sides. */
function changeMarks(context, threadId, change) {
  return transact(context, async (tx, afterCommit) => {
    const isThread = eq(chatThreads.id, threadId);
    const [thread] = await lockRows(tx, chatThreads, isThread);
    if (!thread) return presentMarks(threadId);
    const values = await change(thread, tx);
    const [changed] = await tx.update(chatThreads).set(values).where(isThread).returning();
    const marks = presentMarks(threadId, changed);
    afterCommit(() => announceMarks(context, marks));
    return marks;
  });
}

// A mark only rises, and never past the last message.
const raised = (mark, seq, { lastSeq }) => Math.max(mark, Math.min(seq, lastSeq));

export function markReadByUser(context, threadId, seq) {
  return changeMarks(context, threadId, async (thread, tx) => {
    // Read on one phone, a reply is no longer news on another.
    if (seq >= thread.lastSeq) await withdrawNotifications(tx, threadId, NEWS.supportReply);
    return { userReadSeq: raised(thread.userReadSeq, seq, thread) };
  });
}

export function markReadByAgent(context, threadId, seq) {
  return changeMarks(context, threadId, (thread) => ({
    agentReadSeq: raised(thread.agentReadSeq, seq, thread),
  }));
}

/** What changes in a thread once its messages up to `seq` are dealt with. Later ones still wait. */
export async function answeredUpTo(tx, thread, seq) {
  const [waiting] =
    thread.unansweredSince && seq < thread.lastSeq
      ? await tx
          .select({ sentAt: chatMessages.sentAt })
          .from(chatMessages)
          .where(
            and(
              eq(chatMessages.threadId, thread.id),
              eq(chatMessages.senderId, thread.id),
              gt(chatMessages.seq, seq),
              gte(chatMessages.sentAt, thread.unansweredSince),
            ),
          )
          .orderBy(chatMessages.seq)
          .limit(1)
      : [];
  return {
    agentReadSeq: raised(thread.agentReadSeq, seq, thread),
    unansweredSince: waiting?.sentAt ?? null,
  };
}

export const resolveThread = (context, threadId, seq) =>
  changeMarks(context, threadId, (thread, tx) => answeredUpTo(tx, thread, seq));

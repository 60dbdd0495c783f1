import { ChatMessage } from '@freight/domain/contract/chat';
import { declaredIn } from '@freight/domain/contract/trim';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { chatMessages } from '../../db/schema/chat.js';
import { trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { loadMarks } from './marks.js';

/** Agents sign with a first name only. */
const signatureOf = ({ givenName, fullName }) => givenName ?? fullName?.split(' ')[0] ?? null;

/** What a reply's seal vouches for. */
export const sealedParts = ({ id, threadId, senderId, text, writtenAt, sentAt }) => [
  ...['reply', id, threadId, senderId, text],
  new Date(writtenAt ?? sentAt),
];

function presentMessage(seals, { message, sender, originCity, destCity, number }) {
  const fromAgent = message.senderId !== message.threadId;
  return {
    ...declaredIn(ChatMessage, message),
    fromAgent,
    senderName: fromAgent ? signatureOf(sender) : sender.fullName,
    service: message.serviceId ? { originCity, destCity, number } : null,
    state: 'sent',
    ...(fromAgent && { seal: seals.of(sealedParts(message)) }),
  };
}

async function findMessages({ db, seals }, threadId, { where, orderBy = chatMessages.seq, limit }) {
  const rows = await db
    .select({
      message: chatMessages,
      sender: { id: users.id, givenName: users.givenName, fullName: users.fullName },
      originCity: sql`${trips.terms} ->> 'originCity'`,
      destCity: sql`${trips.terms} ->> 'destCity'`,
      number: sql`(${trips.terms} ->> 'number')::int`,
    })
    .from(chatMessages)
    .innerJoin(users, eq(users.id, chatMessages.senderId))
    .leftJoin(trips, eq(trips.id, chatMessages.serviceId))
    .where(and(eq(chatMessages.threadId, threadId), where))
    .orderBy(orderBy)
    .limit(limit);
  return rows.map((row) => presentMessage(seals, row));
}

export async function findMessage(context, threadId, id) {
  const [message] = await findMessages(context, threadId, {
    where: eq(chatMessages.id, id),
    limit: 1,
  });
  return message;
}

/**
 * A page of messages, oldest first, with the thread's marks. Pages run forwards from `after`, or
 * backwards from `before` or the `newest`.
 */
export async function pageOfMessages(context, threadId, { after, before, newest, limit, cursor }) {
  const isBackwards = newest || before !== null;
  const [above, below] = isBackwards ? [after, cursor ?? before] : [cursor ?? after, null];
  const found = await findMessages(context, threadId, {
    where: and(
      above === null ? undefined : gt(chatMessages.seq, above),
      below === null ? undefined : lt(chatMessages.seq, below),
    ),
    orderBy: isBackwards ? desc(chatMessages.seq) : chatMessages.seq,
    limit: limit + 1,
  });
  const items = found.slice(0, limit);
  const nextCursor = found.length > limit ? String(items.at(-1).seq) : null;
  // Read second, so that `lastSeq` is never behind the page.
  const thread = await loadMarks(context.db, threadId);
  return { items: isBackwards ? items.reverse() : items, nextCursor, thread };
}

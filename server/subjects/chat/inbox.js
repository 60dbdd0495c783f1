import { instant } from '@freight/domain/schemas/fields';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { chatMessages, chatThreads } from '../../db/schema/chat.js';
import { users } from '../../db/schema/users.js';
import { Refusal } from '../../platform/errors.js';
import { presentMarks } from './marks.js';

// The inbox is two lists, one after the other. A cursor's value says which it is in, and where.
const place = z.tuple([z.enum(['unanswered', 'answered']), instant]);

const ofThread = (rest) => sql`from ${chatMessages} m where m.thread_id = ${users.id} and ${rest}`;

function findThreads(db, { where, orderBy = [], limit }) {
  const unread = sql`m.seq > ${chatThreads.agentReadSeq} and m.sender_id = m.thread_id`;
  const latestTagged = sql`m.service_id is not null order by m.seq desc limit 1`;
  return db
    .select({
      id: users.id,
      userName: users.fullName,
      userPhone: users.phone,
      thread: chatThreads,
      last: chatMessages,
      unreadCount: sql`(select count(*)::int ${ofThread(unread)})`,
      serviceId: sql`(select m.service_id ${ofThread(latestTagged)})`,
    })
    .from(users)
    .leftJoin(chatThreads, eq(chatThreads.id, users.id))
    .leftJoin(
      chatMessages,
      and(eq(chatMessages.threadId, chatThreads.id), eq(chatMessages.seq, chatThreads.lastSeq)),
    )
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

function presentThread({ id, userName, userPhone, thread, last, unreadCount, serviceId }) {
  return {
    ...presentMarks(id, thread ?? undefined),
    ...{ userName, userPhone, unreadCount, serviceId },
    unansweredSince: thread?.unansweredSince ?? null,
    lastMessageAt: thread?.lastMessageAt ?? null,
    lastMessage: last && { text: last.text, mediaId: last.mediaId, senderId: last.senderId },
  };
}

/** Any user's thread, even an empty one: an agent may be the first to write. */
export async function loadThread({ db }, id) {
  const where = and(eq(users.id, id), isNull(users.deletedAt));
  const [row] = await findThreads(db, { where, limit: 1 });
  if (!row) throw new Refusal(404, 'not_found');
  return presentThread(row);
}

/** Unanswered threads, the longest wait first, and then the others, the latest first. */
export async function listThreads({ db }, { limit, cursor }) {
  const [[list, at] = ['unanswered'], lastId] = readCursor(cursor, place) ?? [];
  const rows = [];

  async function add(name, column, belongs, options) {
    const after = list === name && at ? [at, lastId] : null;
    const { where, orderBy } = keyset(chatThreads[column], chatThreads.id, after, options);
    const room = limit + 1 - rows.length;
    const found = await findThreads(db, { where: and(belongs, where), orderBy, limit: room });
    rows.push(...found.map((row) => ({ ...row, place: [name, row.thread[column]] })));
  }

  if (list === 'unanswered') {
    await add('unanswered', 'unansweredSince', isNotNull(chatThreads.unansweredSince));
  }
  if (rows.length <= limit) {
    const isAnswered = and(isNotNull(chatThreads.id), isNull(chatThreads.unansweredSince));
    await add('answered', 'lastMessageAt', isAnswered, { descending: true });
  }
  return toPage(rows, { limit, sortedBy: 'place', present: presentThread });
}

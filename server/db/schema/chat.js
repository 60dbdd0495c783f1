import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { media } from './media.js';
import { tripReference } from './trips.js';
import { userReference } from './users.js';

/** One thread a user, under the user's id. Raising `lastSeq` locks the row and orders messages. */
export const chatThreads = pgTable(
  'chat_threads',
  {
    id: userReference().primaryKey(),
    lastSeq: integer().notNull().default(0),
    userReadSeq: integer().notNull().default(0),
    agentReadSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
    unansweredSince: instant(),
  },
  (table) => [
    index('chat_threads_unanswered')
      .on(table.unansweredSince, table.id)
      .where(sql`${table.unansweredSince} is not null`),
    index('chat_threads_answered')
      .on(table.lastMessageAt, table.id)
      .where(sql`${table.unansweredSince} is null`),
  ],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: text().notNull(),
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: userReference().notNull(),
    text: text(),
    mediaId: uuid().references(() => media.id),
    serviceId: tripReference(),
    // `sentAt` is by the server's clock. `writtenAt` is by the phone's, perhaps hours earlier.
    sentAt: instant().notNull(),
    writtenAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.seq] }),
    uniqueIndex('one_message_per_id').on(table.threadId, table.id),
    index('chat_messages_by_media').on(table.mediaId),
  ],
);

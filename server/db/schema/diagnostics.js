import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { sessions, userReference } from './users.js';

/** What phones have logged. `firstAt` and `lastAt` are by the phone's clock. */
export const logLines = pgTable(
  'log_lines',
  {
    userId: userReference().notNull(),
    id: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    source: text().notNull(),
    summary: text(),
    stack: text(),
    appVersion: text().notNull(),
    count: integer().notNull(),
    firstAt: instant().notNull(),
    lastAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('log_lines_by_session').on(table.sessionId),
    index('log_lines_by_arrival').on(table.receivedAt, table.id),
    index('faults_by_arrival')
      .on(table.receivedAt, table.id)
      .where(sql`${table.kind} <> 'start'`),
  ],
);

import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { insertedIn, instant } from './columns.js';
import { userReference } from './users.js';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference().notNull(),
    kind: text().notNull(),
    data: jsonb().notNull(),
    createdAt: instant().notNull(),
    insertedIn: insertedIn(),
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.createdAt, table.id),
    index('notifications_by_insertion').on(table.userId, table.insertedIn),
  ],
);

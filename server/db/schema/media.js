import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    uploaderId: uuid().notNull(),
    bytes: integer().notNull(),
    hash: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('media_by_uploader').on(table.uploaderId)],
);

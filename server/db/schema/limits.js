import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { userReference } from './users.js';

/** An account that was refused at one of its limits. It is open until an agent clears it. */
export const limitHits = pgTable(
  'limit_hits',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference().notNull(),
    kind: text().notNull(),
    count: integer().notNull().default(1),
    firstAt: instant().notNull(),
    lastAt: instant().notNull(),
    clearedAt: instant(),
  },
  (table) => [
    uniqueIndex('one_open_hit_per_limit')
      .on(table.userId, table.kind)
      .where(sql`${table.clearedAt} is null`),
    index('limit_hits_by_user').on(table.userId, table.clearedAt),
  ],
);

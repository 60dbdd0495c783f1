import { pgTable, text } from 'drizzle-orm/pg-core';

/** Facts about the database itself, such as whether it is a demo, and its signing key. */
export const meta = pgTable('meta', {
  key: text().primaryKey(),
  value: text().notNull(),
});

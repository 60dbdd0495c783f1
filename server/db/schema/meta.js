import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';

/** Facts about the database itself, such as whether it is a demo, and its signing key. */
export const meta = pgTable('meta', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** Each time that a server has run. The database recalls nothing from `quietSince` to `startedAt`. */
export const serverRuns = pgTable('server_runs', {
  id: uuid().primaryKey().defaultRandom(),
  quietSince: instant().notNull(),
  startedAt: instant().notNull(),
  aliveAt: instant().notNull(),
});

import { bigint, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { userReference } from './users.js';

/** Who made each write under /ops. */
export const opsLog = pgTable('ops_log', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  agentId: userReference().notNull(),
  agentEmail: text(),
  method: text().notNull(),
  path: text().notNull(),
  createdAt: instant().notNull(),
});

import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';

export const benefits = pgTable('benefits', {
  id: uuid().primaryKey(),
  partnerName: text().notNull(),
  category: text().notNull(),
  discountText: text().notNull(),
  code: text().notNull(),
  instructions: text().notNull(),
  validUntil: date().notNull(),
  createdAt: instant().notNull(),
  endedAt: instant(),
});

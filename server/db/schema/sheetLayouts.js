import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** How a shipper writes their spreadsheets, as an agent last matched them. */
export const sheetLayouts = pgTable('sheet_layouts', {
  shipperKey: text().primaryKey(),
  shipperName: text().notNull(),
  // A field's name by `headerKey`, or null for a column that is left out.
  matches: jsonb().notNull(),
  // The shipper's own details, where their sheets have no column for them.
  common: jsonb().notNull(),
});

import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { media } from './media.js';
import { tripReference } from './trips.js';
import { userReference } from './users.js';

/** A removed page keeps its row without its photo, so that a late repeat cannot bring it back. */
export const manifestPages = pgTable(
  'manifest_pages',
  {
    serviceId: tripReference().notNull(),
    id: uuid().notNull(),
    mediaId: uuid().references(() => media.id),
    // The trip's version when the page was added, which orders the pages.
    version: integer().notNull(),
    authorId: userReference().notNull(),
    addedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.id] }),
    index('manifest_pages_by_media').on(table.mediaId),
  ],
);

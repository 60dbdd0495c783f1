import { pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { tripPhotos, tripReference } from './trips.js';
import { userReference } from './users.js';

/** A revoked link keeps its row, so that a late repeat cannot bring it back. `id` is the client's. */
export const customerLinks = pgTable(
  'customer_links',
  {
    serviceId: tripReference().notNull(),
    id: uuid().notNull(),
    token: text().notNull(),
    authorId: userReference().notNull(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.id] }),
    uniqueIndex('customer_links_by_token').on(table.token),
  ],
);

/** The photos that an agent has looked at and let into the customer's copy of the proof. */
export const releasedPhotos = pgTable('released_photos', {
  id: uuid()
    .primaryKey()
    .references(() => tripPhotos.id, { onDelete: 'cascade' }),
  releasedAt: instant().notNull(),
});

import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns.js';

/** The hot insert: no foreign key, one index to drop resent pings and one to read a track. */
export const pings = pgTable(
  'pings',
  {
    id: uuid().notNull(),
    serviceId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    speedKmh: real(),
    accuracyM: real(),
    mocked: boolean().notNull().default(false),
    // Recorded after someone else cancelled the trip, and so for operations' eyes only.
    afterCancellation: boolean().notNull().default(false),
    recordedAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.id] }),
    index('pings_in_order').on(table.serviceId, table.recordedAt),
  ],
);

/**
 * One row for each trip that has sent pings. The fix is the latest believed, and null until there
 * is one. `seenAt` is its time by the server's clock, and `heardAt` when the last batch came.
 */
export const positions = pgTable('positions', {
  serviceId: uuid().primaryKey(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  accuracyM: real(),
  recordedAt: instant(),
  seenAt: instant(),
  rival: jsonb(),
  revision: integer().notNull(),
  heardAt: instant().notNull(),
  anyMocked: boolean().notNull(),
  anyAfterCancellation: boolean().notNull(),
});

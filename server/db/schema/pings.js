import {
  boolean,
  doublePrecision,
  index,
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
    recordedAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.id] }),
    index('pings_in_order').on(table.serviceId, table.recordedAt),
  ],
);

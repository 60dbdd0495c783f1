import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns.js';

const milliseconds = () => bigint({ mode: 'number' });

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
    // `recordedAt` is as sent, and `at` the true time.
    recordedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    at: instant().notNull(),
    // How far behind the phone's clock was as it sent the ping. Null if the phone gave `at` itself.
    clockOffset: milliseconds(),
    sessionId: uuid(),
    isDoubtful: boolean().notNull().default(false),
    // False for another phone's ping, and for an impossible date.
    counts: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.id] }),
    index('pings_in_order').on(table.serviceId, table.at),
  ],
);

/**
 * One row for each trip that has sent pings. The fix is the latest believed, and null until there
 * is one. `seenAt` is its true time, `at`, but never after it came. `heardAt` is when the tracking
 * phone's last batch came.
 */
export const positions = pgTable('positions', {
  serviceId: uuid().primaryKey(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  accuracyM: real(),
  recordedAt: instant(),
  at: instant(),
  seenAt: instant(),
  // Packed, for the next batch to go on from. The next three are its reading, for lists of trips.
  odometer: text(),
  distanceKm: doublePrecision().notNull().default(0),
  // Null unless the truck was at a stop at `lastFixAt`, the time of its last fix of any quality.
  stoppedSince: instant(),
  lastFixAt: instant(),
  // From this time on there are pings that the odometer and the kept tracks have yet to take in.
  changedFrom: instant(),
  revision: integer().notNull(),
  heardAt: instant().notNull(),
  anyMocked: boolean().notNull(),
  anyAfterCancellation: boolean().notNull(),
  anyDoubtful: boolean().notNull().default(false),
  // The tracking phone's latest. Null while its clock has never been wrong.
  clockOffset: milliseconds(),
  // Below the trip's `trackingVersion`, its pings are due to be judged again.
  judgedVersion: integer().notNull().default(0),
});

/** A trip's track as far as `through`, to go on from. It can always be made again from the pings. */
export const tracks = pgTable(
  'tracks',
  {
    serviceId: uuid()
      .notNull()
      .references(() => positions.serviceId, { onDelete: 'cascade' }),
    // False for the track that leaves out the pings after a cancellation.
    isWhole: boolean().notNull(),
    through: instant().notNull(),
    track: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.isWhole, table.through] })],
);

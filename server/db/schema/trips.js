import { ACTIVE_STATUSES, RUNNING_STATUSES } from '@freight/domain/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf, trueTime, version } from './columns.js';
import { trailers, vehicles } from './fleet.js';
import { media } from './media.js';
import { offers } from './offers.js';
import { userReference } from './users.js';

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    offerId: uuid()
      .notNull()
      .references(() => offers.id),
    driverId: userReference().notNull(),
    ownerId: userReference().notNull(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    trailerId: uuid().references(() => trailers.id),
    status: text().notNull(),
    acceptedAt: instant().notNull(),
    // The true time of the tap. `endedAt` is when the server learnt of the end.
    statusChangedAt: instant().notNull(),
    endedAt: instant(),
    cancelReason: text(),
    cancelNote: text(),
    cancelledBy: text(),
    // The sign-in that cancelled, since the driver's other phone may not know.
    cancelledFrom: uuid(),
    deliveredBy: text(),
    // Since when an agent has had to decide: on work after a cancellation, or terms after a delivery.
    unsettledSince: instant(),
    driverLastHeardAt: instant(),
    version: version(),
    // Which phone tracks the trip from when: see domain/tracking/turns.js.
    turns: jsonb().notNull().default([]),
    // Raised by whatever can change the verdict on pings that are already stored.
    trackingVersion: version(),
    // The arrival at the delivery as it was estimated when the loaded truck left.
    departureEstimate: jsonb(),

    // Copies, since the offer can reopen with other terms and the owner can edit the truck.
    terms: jsonb().notNull(),
    vehicle: jsonb().notNull(),
    trailer: jsonb(),
    // As at the accept. Null once a deleted driver's name and track have been taken off the trip.
    driverName: text(),
  },
  (table) => [
    uniqueIndex('one_live_trip_per_offer')
      .on(table.offerId)
      .where(sql`${table.status} <> 'cancelled'`),
    uniqueIndex('one_active_trip_per_vehicle')
      .on(table.vehicleId)
      .where(isOneOf(table.status, ACTIVE_STATUSES)),
    uniqueIndex('one_active_trip_per_trailer')
      .on(table.trailerId)
      .where(isOneOf(table.status, ACTIVE_STATUSES)),
    uniqueIndex('one_running_trip_per_driver')
      .on(table.driverId)
      .where(isOneOf(table.status, RUNNING_STATUSES)),
    index('trips_by_driver').on(table.driverId, table.statusChangedAt, table.id),
    index('trips_by_owner').on(table.ownerId, table.statusChangedAt, table.id),
    index('active_trips_by_driver')
      .on(table.driverId)
      .where(isOneOf(table.status, ACTIVE_STATUSES)),
    index('active_trips_by_owner').on(table.ownerId).where(isOneOf(table.status, ACTIVE_STATUSES)),
    index('unsettled_trips')
      .on(table.offerId)
      .where(sql`${table.unsettledSince} is not null`),
    index('assigned_trips')
      .on(table.offerId)
      .where(sql`${table.status} = 'assigned'`),
    index('trips_by_offer').on(table.offerId),
    index('trips_by_accept').on(table.acceptedAt, table.id),
    index('trips_by_end')
      .on(table.endedAt, table.id)
      .where(sql`${table.endedAt} is not null`),
  ],
);

export const tripReference = () => uuid().references(() => trips.id);

/** One row for each state entered. `id` is the client's, which is how a replay is recognised. */
export const tripEvents = pgTable(
  'trip_events',
  {
    id: uuid().notNull(),
    serviceId: tripReference().notNull(),
    status: text().notNull(),
    occurredAt: instant().notNull(),
    receivedAt: instant().notNull(),
    ...trueTime(),
    // The sign-in that sent the tap without its true time, which the server then works out.
    untimedBy: uuid(),
    // Null in what 0.1.0 stored.
    authorId: userReference(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.status] })],
);

export const tripPhotos = pgTable(
  'trip_photos',
  {
    id: uuid().primaryKey(),
    serviceId: tripReference().notNull(),
    kind: text().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
    source: text(),
    takenAt: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    receivedAt: instant().notNull(),
    ...trueTime(),
    // Only on a delivery document.
    receiverName: text(),
    remarks: text(),
  },
  (table) => [
    index('trip_photos_by_trip').on(table.serviceId),
    index('trip_photos_by_media').on(table.mediaId),
    index('remarked_photos')
      .on(table.receivedAt, table.serviceId)
      .where(sql`${table.remarks} is not null`),
  ],
);

/** Kept so that a late copy of the request that added a photo cannot bring it back. */
export const removedTripPhotos = pgTable(
  'removed_trip_photos',
  {
    serviceId: tripReference().notNull(),
    id: uuid().notNull(),
    notedAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.id] })],
);

/** Every change of a trip's terms, as `{payAmount: {from, to}}`. `version` is the trip's, after. */
export const tripChanges = pgTable(
  'trip_changes',
  {
    id: uuid().primaryKey().defaultRandom(),
    serviceId: tripReference().notNull(),
    version: version(),
    occurredAt: instant().notNull(),
    fields: jsonb().notNull(),
    cause: text().notNull().default('edit'),
    // Null when a delivery undid later changes, and in what 0.1.0 stored.
    authorId: userReference(),
    awaitsDriver: boolean().notNull().default(false),
    acknowledgedAt: instant(),
  },
  (table) => [
    index('trip_changes_by_trip').on(table.serviceId),
    index('unacknowledged_changes')
      .on(table.serviceId, table.occurredAt)
      .where(sql`${table.awaitsDriver}`),
  ],
);

/** An agent's decisions, a recorded delivery among them. `version` is the trip's, before. */
export const tripSettlements = pgTable(
  'trip_settlements',
  {
    id: uuid().notNull(),
    serviceId: tripReference().notNull(),
    version: version(),
    outcome: text().notNull(),
    note: text().notNull(),
    authorId: userReference().notNull(),
    authorName: text(),
    occurredAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.id] })],
);

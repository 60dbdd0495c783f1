import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, version } from './columns.js';
import { media } from './media.js';
import { userReference } from './users.js';

// Deleting keeps the row, for past trips and so that the id stays used, but drops its documents.
const reviewedColumns = () => ({
  id: uuid().primaryKey(),
  ownerId: userReference().notNull(),
  plate: text().notNull(),
  capacityKg: integer().notNull(),
  registrationPhotoId: uuid().references(() => media.id),
  status: text().notNull(),
  rejectReason: text(),
  // It is back in review with the plate that was approved.
  keepsPlate: boolean().notNull().default(false),
  version: version(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  deletedAt: instant(),
});

/** A claim that was never approved holds nothing, so a false one cannot block the real owner. */
export const holdsPlate = (table) =>
  sql`(${table.status} = 'approved' or ${table.keepsPlate}) and ${table.deletedAt} is null`;

const reviewedIndexes = (name, table) => [
  uniqueIndex(`${name}_approved_plate`).on(table.plate).where(holdsPlate(table)),
  index(`${name}_awaiting_review`)
    .on(table.updatedAt, table.id)
    .where(sql`${table.status} = 'pending_review' and ${table.deletedAt} is null`),
  index(`${name}_by_owner`).on(table.ownerId),
  index(`${name}_by_registration_photo`).on(table.registrationPhotoId),
];

export const vehicles = pgTable(
  'vehicles',
  {
    ...reviewedColumns(),
    driverId: userReference(),
    // The phone is as the owner gave it, so that an invitation never reveals a later one.
    invitedId: userReference(),
    invitedPhone: text(),
    bodyType: text().notNull(),
    brand: text().notNull(),
    modelYear: integer().notNull(),
    insuranceExpiry: date().notNull(),
    insurancePhotoId: uuid().references(() => media.id),
    roadworthinessExpiry: date(),
  },
  (table) => [
    ...reviewedIndexes('vehicles', table),
    index('vehicles_by_driver').on(table.driverId),
    index('vehicles_by_invited').on(table.invitedId),
    index('vehicles_by_insurance_photo').on(table.insurancePhotoId),
  ],
);

export const trailers = pgTable(
  'trailers',
  { ...reviewedColumns(), trailerType: text().notNull() },
  (table) => reviewedIndexes('trailers', table),
);

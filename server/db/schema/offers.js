import { TERMS } from '@freight/domain/terms/table';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { insertedIn, instant, version } from './columns.js';
import { userReference } from './users.js';

const COLUMN_TYPES = {
  text,
  integer,
  number: doublePrecision,
  decimal: numeric,
  instant,
  flag: boolean,
  object: jsonb,
  // Five digits, so that a load's number is never taken for a year or a time of day.
  serial: () => integer().generatedByDefaultAsIdentity({ startWith: 10_001 }),
};

function columnOf({ type, isOptional }) {
  const column = COLUMN_TYPES[type]();
  return isOptional ? column : column.notNull();
}

/** Offers further from a driver than this are ranked through one index, not town by town. */
export const FAR_KM = 100;
export const rateAfter = ({ rate, distanceKm }, emptyKm) =>
  sql`(${rate} * ${distanceKm} / (${distanceKm} + ${emptyKm}))`;
export const farRate = (table) => rateAfter(table, sql.raw(String(FAR_KM)));

/** A cancellation gave the offer back after its pickup window, so nobody can take it as it is. */
export const needsNewTimes = ({ status, pickupTo, reopenedAt }) =>
  sql`(${status} = 'open' and ${pickupTo} < ${reopenedAt})`;

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey(),
    ...Object.fromEntries(Object.entries(TERMS).map(([name, term]) => [name, columnOf(term)])),
    status: text().notNull(),
    version: version(),
    // The version that last changed the terms. Being taken and reopened does not.
    termsVersion: version(),
    createdAt: instant().notNull(),
    insertedIn: insertedIn(),
    // By the database's clock. It only finds the rows that were written last.
    writtenAt: instant()
      .notNull()
      .defaultNow()
      .$onUpdate(() => sql`clock_timestamp()`),
    reopenedAt: instant(),

    // For searching: the place names without case or accents, and a sort key.
    originKey: text().notNull(),
    originDepartmentKey: text(),
    destKey: text().notNull(),
    destDepartmentKey: text(),
    payPerKm: numeric().generatedAlwaysAs(sql`round(pay_amount / distance_km::numeric, 4)`),
    // The same as a float, in which thousands of offers can be weighed for one page.
    rate: doublePrecision().generatedAlwaysAs(sql`pay_amount::float8 / distance_km`),
    // DANE codes of the towns where each end joins the roads, or 0, and the drive on to the pickup.
    pickupTown: integer().notNull().default(0),
    pickupLegKm: doublePrecision().notNull().default(0),
    deliveryTown: integer().notNull().default(0),
    // The shipper's name as it is compared, where the offer has a site that they may use again.
    siteShipperKey: text(),
    // Names the spreadsheet row that the offer came from, whatever has been edited since.
    importKey: text(),
  },
  (table) => {
    // An offer that nobody took stays `open`. With `pickupTo` in each index, a search steps over
    // the expired ones without reading their rows.
    const searchIndex = (name, ...columns) =>
      index(`open_offers_by_${name}`)
        .on(...columns, table.pickupTo)
        .where(sql`${table.status} = 'open'`);
    // All that ranking reads, so that it reads no rows either.
    const weighed = [
      table.rate,
      table.distanceKm,
      table.pickupLegKm,
      table.originLat,
      table.originLng,
      table.requiredBodyType,
      table.weightKg,
      table.id,
    ];
    return [
      searchIndex('pickup', table.pickupFrom, table.id),
      searchIndex('origin', table.originKey, table.pickupFrom, table.id),
      searchIndex('destination', table.destKey, table.pickupFrom, table.id),
      searchIndex('origin_department', table.originDepartmentKey, table.pickupFrom, table.id),
      searchIndex('dest_department', table.destDepartmentKey, table.pickupFrom, table.id),
      searchIndex('body_type', table.requiredBodyType, table.pickupFrom, table.id),
      searchIndex('pay', table.payAmount, table.id),
      searchIndex('pay_per_km', table.payPerKm, table.id),
      searchIndex('position', table.originLat, table.originLng, table.id),
      searchIndex('town_and_rate', table.pickupTown, ...weighed, table.deliveryTown),
      searchIndex('far_rate', farRate(table), table.pickupTown, ...weighed),
      searchIndex('insertion', table.insertedIn),
      index('unplaced_offers')
        .on(table.id)
        .where(sql`${table.isDistanceApproximate} is null`),
      index('offers_needing_times').on(table.createdAt, table.id).where(needsNewTimes(table)),
      uniqueIndex('offers_by_number').on(table.number),
      uniqueIndex('offers_by_import_key')
        .on(table.importKey)
        .where(sql`${table.importKey} is not null`),
      index('offers_by_customer_reference')
        .on(sql`lower(${table.customerReference})`)
        .where(sql`${table.customerReference} is not null`),
      index('sites_by_shipper')
        .on(table.siteShipperKey, table.createdAt)
        .where(sql`${table.siteShipperKey} is not null`),
      index('offers_by_writing').on(table.writtenAt),
      index('offers_by_age').on(table.createdAt, table.id),
      index('closed_offers_by_age')
        .on(table.status, table.createdAt, table.id)
        .where(sql`${table.status} <> 'open'`),
    ];
  },
);

/** A user's few lanes, which are always read together. */
export const savedLanes = pgTable('saved_lanes', {
  id: userReference().primaryKey(),
  items: jsonb().notNull().default([]),
  limitsNotifications: boolean().notNull().default(false),
  version: version(),
});

import { TERMS } from '@freight/domain/terms/table';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { insertedIn, instant, version } from './columns.js';

const COLUMN_TYPES = {
  text,
  integer,
  number: doublePrecision,
  decimal: numeric,
  instant,
  object: jsonb,
};

function columnOf({ type, isOptional }) {
  const column = COLUMN_TYPES[type]();
  return isOptional ? column : column.notNull();
}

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

    // For searching: the place names without case or accents, and a sort key.
    originKey: text().notNull(),
    originDepartmentKey: text(),
    destKey: text().notNull(),
    destDepartmentKey: text(),
    payPerKm: numeric().generatedAlwaysAs(sql`round(pay_amount / distance_km::numeric, 4)`),
  },
  (table) => {
    // An offer that nobody took stays `open`. With `pickupTo` in each index, a search steps over
    // the expired ones without reading their rows.
    const searchIndex = (name, ...columns) =>
      index(`open_offers_by_${name}`)
        .on(...columns, table.pickupTo)
        .where(sql`${table.status} = 'open'`);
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
      searchIndex('insertion', table.insertedIn),
      index('offers_by_age').on(table.createdAt, table.id),
      index('closed_offers_by_age')
        .on(table.status, table.createdAt, table.id)
        .where(sql`${table.status} <> 'open'`),
    ];
  },
);

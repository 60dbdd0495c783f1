// Conditions on `trips`. They read a service's own terms, since its offer may have reopened with others.
import { townsNamed } from '@freight/domain/atlas/search';
import { placeKey } from '@freight/domain/typed';
import { and, eq, or, sql } from 'drizzle-orm';
import { involves } from '../db/conditions.js';
import { offers } from '../db/schema/offers.js';
import { trips } from '../db/schema/trips.js';
import { users } from '../db/schema/users.js';
import { mentions, mentionsLoad, textOf } from './mentions.js';
import { hasNumber } from './offers.js';
import { isPersonMeant } from './people.js';

export const term = (path) => sql`(${trips.terms} #>> ${sql.raw(`'{${path}}'`)})`;

// As in the index `trips_by_text`.
export const serviceText = textOf([
  sql`${trips.vehicle} ->> 'plate'`,
  sql`${trips.trailer} ->> 'plate'`,
  trips.driverName,
  ...['originCity', 'destCity', 'shipperName', 'customerReference', 'manifestNumber'].map(term),
  ...['number', 'shipperPhone', 'pickupSite,contactPhone', 'deliverySite,contactPhone'].map(term),
]);

// Ids are found first. Given subqueries, the planner expects many matches, and reads every trip.
async function matches({ db, region }, search) {
  const idsIn = async (table, condition) =>
    condition
      ? (await db.select({ id: table.id }).from(table).where(condition)).map(({ id }) => id)
      : [];
  const [offerIds, userIds] = await Promise.all([
    idsIn(offers, hasNumber(search)),
    idsIn(users, isPersonMeant(search, region)),
  ]);
  const isAmong = (column, ids) => sql`${column} = any(${sql.param(ids)}::uuid[])`;
  return or(
    mentionsLoad(search, serviceText, region),
    isAmong(trips.offerId, offerIds),
    isAmong(trips.driverId, userIds),
    isAmong(trips.ownerId, userIds),
  );
}

// A town's whole name means that town alone, so Cali is not Calima. Other text is part of a name.
function hasEnd(end, text) {
  const [name, department] = [term(`${end}City`), term(`${end}Department`)];
  const towns = townsNamed(text);
  if (towns.length === 0) return mentions(text, textOf([name, department]));
  const column = (part) => offers[end + part];
  const isKeyed = (town) => sql`(${column('Key')} = ${placeKey(town.name)}
    and (${column('DepartmentKey')} = ${placeKey(town.department)}) is not false)`;
  // Release 0.1.0 kept a town as it was typed. The offers' keys tell which spellings mean it.
  const spellings = sql`select ${column('City')}, coalesce(${column('Department')}, '')
    from ${offers} where ${or(...towns.map(isKeyed))}`;
  return or(
    ...towns.map((town) => and(eq(name, town.name), eq(department, town.department))),
    sql`(${name}, coalesce(${department}, '')) in (${spellings})`,
  );
}

const DATES = { pickup: sql`${term('pickupFrom')}::timestamptz`, end: trips.endedAt };

/** The condition for a list's filters. Its dates are the region's, and both are included. */
export async function fitsFilters(context, filters) {
  const { search, userId, status, shipper, origin, destination, dateOf, from, to } = filters;
  const startOf = (day) => sql`((${day})::timestamp at time zone ${context.region.timeZone})`;
  const conditions = [
    search && (await matches(context, search)),
    userId && involves(userId),
    status && eq(trips.status, status),
    shipper && mentions(shipper, term('shipperName')),
    origin && hasEnd('origin', origin),
    destination && hasEnd('dest', destination),
    from && sql`${DATES[dateOf]} >= ${startOf(sql`${from}::date`)}`,
    to && sql`${DATES[dateOf]} < ${startOf(sql`${to}::date + 1`)}`,
  ];
  return and(...conditions.filter(Boolean));
}

import { TZDate } from '@date-fns/tz';
import { regionDate } from '@freight/domain/region';
import { instant } from '@freight/domain/schemas/fields';
import { placeKey } from '@freight/domain/typed';
import { and, sql } from 'drizzle-orm';
import { z } from 'zod';
import { jsonObject } from '../../platform/database/json.js';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { offers } from '../../db/schema/offers.js';
import { heaviestLoads } from './fit.js';
import { ANYWHERE_KM, circleAround, isAmongNearest, isInCircle, kmToPickup } from './nearby.js';
import { presentOffer } from './present.js';

const { placeholder } = sql;
const decimal = z.string().regex(/^\d{1,20}(\.\d{1,4})?$/);

// Decoding each column only to encode it again took half of the server's time on a page.
const OFFER_JSON = sql`${jsonObject(presentOffer(offers))}::text`;

const SORTS = {
  pickup: { key: offers.pickupFrom, cursorValue: instant },
  pay: { key: offers.payAmount, cursorValue: decimal, descending: true },
  payPerKm: { key: offers.payPerKm, cursorValue: decimal, descending: true },
  nearest: { key: kmToPickup, cursorValue: z.number().min(0).max(ANYWHERE_KM) },
};

// No index holds the distance from a driver, so the search widens until it has filled a page.
const WIDENING_KM = [25, 120, 500, ANYWHERE_KM];

// An offer may be published without its department, and is then taken to be in the town asked for.
const inDepartment = (column, name, town) => (values) =>
  town in values
    ? sql`(${column} = ${placeholder(name)} or ${column} is null)`
    : sql`${column} = ${placeholder(name)}`;

// A filter applies when the search has a value of its name.
const FILTERS = {
  origin: () => sql`${offers.originKey} = ${placeholder('origin')}`,
  originDepartment: inDepartment(offers.originDepartmentKey, 'originDepartment', 'origin'),
  destination: () => sql`${offers.destKey} = ${placeholder('destination')}`,
  destDepartment: inDepartment(offers.destDepartmentKey, 'destDepartment', 'destination'),
  bodyType: () => sql`${offers.requiredBodyType} = ${placeholder('bodyType')}`,
  dayStart: () => sql`${offers.pickupFrom} >= ${placeholder('dayStart')}`,
  dayEnd: () => sql`${offers.pickupFrom} < ${placeholder('dayEnd')}`,
  bodyTypes: () => sql`${offers.requiredBodyType} = any(${placeholder('bodyTypes')}::text[])
    and ${offers.weightKg} <= (${placeholder('heaviestKg')}::int[])
      [array_position(${placeholder('bodyTypes')}::text[], ${offers.requiredBodyType})]`,
};

// A place or a date has an index of its own, which narrows a search better than distance does.
const NARROWING = ['origin', 'originDepartment', 'destination', 'destDepartment', 'dayEnd'];
const goesOutwards = (sort, values) =>
  sort === 'nearest' && !NARROWING.some((name) => name in values);

/** The statement for a search with these kinds of values. It holds none of the values themselves. */
export function searchStatement(db, sort, values) {
  const { key, descending } = SORTS[sort];
  const after = 'afterId' in values && [placeholder('afterValue'), placeholder('afterId')];
  const { where, orderBy } = keyset(key, offers.id, after, { descending });
  const filters = Object.keys(FILTERS)
    .filter((name) => name in values)
    .map((name) => FILTERS[name](values));
  const isListed = sql`${offers.status} = 'open' and ${offers.pickupTo} >= ${placeholder('now')}`;
  const isWanted = and(isListed, ...filters);
  const isOnPage = goesOutwards(sort, values)
    ? isAmongNearest(isWanted, after, placeholder('rows'))
    : and(isWanted, 'radiusKm' in values ? isInCircle : undefined, where);
  return db
    .select({ id: offers.id, sortValue: key, json: OFFER_JSON })
    .from(offers)
    .where(isOnPage)
    .orderBy(...orderBy)
    .limit(placeholder('rows'));
}

/** The bounds of `pickupFrom` for a pickup date. A window that has already opened counts as today's. */
function pickupBounds(date, today, region) {
  const [year, month, day] = date.split('-').map(Number);
  const startOf = (dayOfMonth) =>
    new Date(+new TZDate(year, month - 1, dayOfMonth, region.timeZone)).toISOString();
  return { ...(date > today && { dayStart: startOf(day) }), dayEnd: startOf(day + 1) };
}

/** Returns `search(userId, query)`, which gives a page of open offers as JSON text. */
export function createOfferSearch({ db, now, region }) {
  // Building a statement costs more than running it, so each shape is built and prepared once.
  const statements = new Map();

  function run(sort, values) {
    const shape = `${sort} ${Object.keys(values)}`;
    if (!statements.has(shape)) {
      // One without a name is planned for its values. A kept plan takes every circle to be empty.
      const needsOwnPlan = 'lat' in values && !goesOutwards(sort, values);
      const name = needsOwnPlan ? '' : `offers_${statements.size}`;
      statements.set(shape, searchStatement(db, sort, values).prepare(name));
    }
    return statements.get(shape).execute(values);
  }

  async function runOutwards(query, values) {
    const furthestKm = query.withinKm ?? ANYWHERE_KM;
    for (const stepKm of WIDENING_KM) {
      const radiusKm = Math.min((values.afterValue ?? 0) + stepKm, furthestKm);
      const rows = await run('nearest', { ...values, ...circleAround(query, radiusKm) });
      if (rows.length === values.rows || radiusKm === furthestKm) return rows;
    }
  }

  async function findRows(userId, query) {
    const { sort, date, withinKm } = query;
    const values = { now: new Date(now()).toISOString(), rows: query.limit + 1 };
    const after = readCursor(query.cursor, SORTS[sort].cursorValue);
    if (after) [values.afterValue, values.afterId] = after;
    for (const name of ['origin', 'originDepartment', 'destination', 'destDepartment']) {
      if (query[name]) values[name] = placeKey(query[name]);
    }
    if (query.bodyType) values.bodyType = query.bodyType;
    if (date) {
      const today = regionDate(now(), region);
      if (date < today) return [];
      Object.assign(values, pickupBounds(date, today, region));
    }
    if (query.fitsMyVehicles) {
      const heaviest = await heaviestLoads(db, userId);
      values.bodyTypes = Object.keys(heaviest);
      values.heaviestKg = Object.values(heaviest);
      if (values.bodyTypes.length === 0) return [];
    }
    if (goesOutwards(sort, values)) return runOutwards(query, values);
    if (sort === 'nearest') Object.assign(values, { lat: query.lat, lng: query.lng });
    return run(sort, withinKm ? { ...values, ...circleAround(query, withinKm) } : values);
  }

  return async (userId, query) => {
    const { items, nextCursor } = toPage(await findRows(userId, query), {
      limit: query.limit,
      sortedBy: 'sortValue',
      present: (row) => row.json,
    });
    return `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  };
}

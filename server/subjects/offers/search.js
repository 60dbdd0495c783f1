import { instant } from '@freight/domain/schemas/fields';
import { SORTS_BY_POSITION } from '@freight/domain/vocabulary';
import { and, sql } from 'drizzle-orm';
import { z } from 'zod';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { offers } from '../../db/schema/offers.js';
import { criteriaOf } from './criteria.js';
import { emptyDrivesFrom } from './emptyDrives.js';
import { isOnLane, laneValues } from './laneFilter.js';
import { keepOfferJson, offerState } from './listedJson.js';
import { ANYWHERE_KM, circleAround, isAmongNearest, isInCircle, kmToPickup } from './nearby.js';
import { rankedByNetRate } from './netRate.js';

const { placeholder } = sql;
const decimal = z.string().regex(/^\d{1,20}(\.\d{1,4})?$/);

const SORTS = {
  pickup: { key: offers.pickupFrom, cursorValue: instant },
  pay: { key: offers.payAmount, cursorValue: decimal, descending: true },
  payPerKm: { key: offers.payPerKm, cursorValue: decimal, descending: true },
  netPerKm: { key: sql`ranked.net`, cursorValue: z.number().min(0), descending: true },
  nearest: { key: kmToPickup, cursorValue: z.number().min(0).max(ANYWHERE_KM) },
};

// No index holds the distance from a driver, so the search widens until it has filled a page.
const WIDENING_KM = [25, 120, 500, ANYWHERE_KM];

// A filter applies when the search has a value of its name.
const FILTERS = {
  bodyType: () => sql`${offers.requiredBodyType} = ${placeholder('bodyType')}`,
  dayStart: () => sql`${offers.pickupFrom} >= ${placeholder('dayStart')}`,
  dayEnd: () => sql`${offers.pickupFrom} < ${placeholder('dayEnd')}`,
  bodyTypes: () => sql`${offers.requiredBodyType} = any(${placeholder('bodyTypes')}::text[])
    and ${offers.weightKg} <= (${placeholder('heaviestKg')}::int[])
      [array_position(${placeholder('bodyTypes')}::text[], ${offers.requiredBodyType})]`,
};

// A place or a date has an index of its own, which narrows a search better than distance does.
const isNarrow = (values) => Object.keys(values).some((name) => /^(origin|dest|dayEnd)/.test(name));
const goesOutwards = (sort, values) => sort === 'nearest' && !isNarrow(values);
const ranksTheBoard = (sort, values) =>
  sort === 'netPerKm' && !isNarrow(values) && !('radiusKm' in values);

const { pickupTown, pickupLegKm, originLat, originLng } = offers;
const PICKUP = { pickupTown, pickupLegKm, originLat, originLng };

/** The statement for a search with these kinds of values. It holds none of the values themselves. */
export function searchStatement(db, sort, values) {
  const { key, descending } = SORTS[sort];
  const after = 'afterId' in values && [placeholder('afterValue'), placeholder('afterId')];
  const { where, orderBy } = keyset(key, offers.id, after, { descending });
  const filters = Object.keys(FILTERS)
    .filter((name) => name in values)
    .map((name) => FILTERS[name](values));
  const isListed = sql`${offers.status} = 'open' and ${offers.pickupTo} >= ${placeholder('now')}`;
  const isWanted = and(isListed, isOnLane(values, placeholder), ...filters);
  const isInReach = and(isWanted, 'radiusKm' in values ? isInCircle : undefined);
  const rows = placeholder('rows');
  const page = db
    .select({ id: offers.id, sortValue: key, state: offerState, ...(values.withPickup && PICKUP) })
    .from(offers)
    .orderBy(...orderBy)
    .limit(rows);
  if (sort === 'netPerKm') {
    const ranked = rankedByNetRate(isInReach, after, rows, {
      isWholeBoard: ranksTheBoard(sort, values),
    });
    return page.innerJoin(sql`(${ranked}) ranked`, sql`ranked.id = ${offers.id}`);
  }
  return page.where(
    goesOutwards(sort, values) ? isAmongNearest(isWanted, after, rows) : and(isInReach, where),
  );
}

/** Returns `search(userId, query)`, which gives a page of open offers as JSON text. */
export function createOfferSearch(context) {
  const { db, now } = context;
  // Building a statement costs more than running it, so each shape is built and prepared once.
  const statements = new Map();
  const addJson = keepOfferJson(db);

  function run(sort, values) {
    const shape = `${sort} ${Object.keys(values)}`;
    if (!statements.has(shape)) {
      // One without a name is planned for its values. A kept plan takes every circle to be empty.
      const isMeasured = 'lat' in values || 'origin.radiusKm' in values;
      const needsOwnPlan =
        isMeasured && !goesOutwards(sort, values) && !ranksTheBoard(sort, values);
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

  async function findRows(query, criteria, drives) {
    const { withinKm } = query;
    // From a place with no road there is no empty drive to count.
    const sort = query.sort === 'netPerKm' && !drives.isOnRoads ? 'payPerKm' : query.sort;
    const values = { now: new Date(now()).toISOString(), rows: query.limit + 1 };
    const after = readCursor(query.cursor, SORTS[sort].cursorValue);
    if (after) [values.afterValue, values.afterId] = after;
    Object.assign(values, laneValues(criteria), drives && { withPickup: true });
    for (const name of ['bodyType', 'dayStart', 'dayEnd']) {
      if (criteria[name]) values[name] = criteria[name];
    }
    if (criteria.heaviestKg) {
      values.bodyTypes = Object.keys(criteria.heaviestKg);
      values.heaviestKg = Object.values(criteria.heaviestKg);
      if (values.bodyTypes.length === 0) return [];
    }
    if (goesOutwards(sort, values)) return runOutwards(query, values);
    if (SORTS_BY_POSITION.includes(sort)) Object.assign(values, { lat: query.lat, lng: query.lng });
    if (sort === 'netPerKm') values.kmToTowns = drives.toEveryTown('km');
    return run(sort, withinKm ? { ...values, ...circleAround(query, withinKm) } : values);
  }

  return async (userId, query) => {
    const drives = query.lat !== null && query.lng !== null && emptyDrivesFrom(query);
    const withEmptyKm = (row) => `${row.json.slice(0, -1)},"emptyKm":${drives.kmTo(row)}}`;
    const criteria = await criteriaOf(context, userId, query);
    let rows;
    do rows = await findRows(query, criteria, drives);
    while (!(await addJson(rows)));
    const { items, nextCursor } = toPage(rows, {
      limit: query.limit,
      sortedBy: 'sortValue',
      present: drives ? withEmptyKm : (row) => row.json,
    });
    const rest = JSON.stringify({ nextCursor, ...(query.withCriteria && { criteria }) });
    return `{"items":[${items.join(',')}],${rest.slice(1)}`;
  };
}

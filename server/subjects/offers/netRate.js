// An offer's net rate is its pay per kilometre, the empty drive to its pickup included.
import { and, sql } from 'drizzle-orm';
import { FAR_KM, farRate, offers, rateAfter } from '../../db/schema/offers.js';
import { keyset } from '../../platform/database/paging.js';
import { EMPTY_KM, PICKUP_TOWN, TOWNS } from './emptyDrives.js';

const NET = rateAfter(offers, EMPTY_KM);
const FAR = sql.raw(String(FAR_KM));
const SAMPLED_PAGES = sql.raw('4');

/**
 * The `id` and `net` of the best `rows` offers that meet `isWanted`, after a cursor's `[net, id]`.
 *
 * No index holds a net rate, but two hold rates that it cannot exceed: `rate`, and for a far town
 * `farRate`. So on the whole board, a sample of good offers first sets a bar that a full page
 * clears, and only the offers whose indexed rate reaches that bar are weighed.
 */
export function rankedByNetRate(isWanted, after, rows, { isWholeBoard }) {
  const isCandidate = and(isWanted, keyset(NET, offers.id, after, { descending: true }).where);
  const weighed = (condition) => sql`select ${offers.id}, ${NET} as net
    from offers, ${PICKUP_TOWN} where ${and(isCandidate, condition)}`;
  const best = sql`order by net desc, id desc limit ${rows}`;
  if (!isWholeBoard) return sql`${weighed()} ${best}`;

  const townByTown = (towns, rest) => sql`select here.* from (${towns}) town, lateral (
    select ${offers.id}, ${NET} as net from offers
    where ${offers.pickupTown} = town.code and ${isCandidate} ${rest}) here`;
  const bar = sql`(select net from bar)`;
  const mayClearFromAfar = sql`${farRate(offers)} >= ${bar} and town.km >= ${FAR}
    and ${rateAfter(offers, sql`(select min(km) from towns)`)} >= ${bar}`;
  return sql`with towns as materialized (${TOWNS}),
    bar as materialized (select coalesce((
      select net from (
        ${townByTown(sql`select * from towns order by km`, sql`order by ${offers.rate} desc limit ${rows}`)}
        limit ${SAMPLED_PAGES} * ${rows}::int) sample
      order by net desc offset ${rows}::int - 1 limit 1), 0) * (1 - 1e-9) as net)
    select * from (
      ${townByTown(sql`select * from towns where km < ${FAR}`, sql`and ${offers.rate} >= ${bar} offset 0`)}
      union all
      ${weighed(mayClearFromAfar)}) cleared
    ${best}`;
}

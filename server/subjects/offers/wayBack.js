import { UNMAPPED } from '@freight/domain/roads/unmapped';
import { getTableColumns, sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { EMPTY_KM, emptyDrivesFrom, figureOf, TOWNS } from './emptyDrives.js';
import { presentOffer } from './present.js';

const WITHIN_KM = 150;
const SHOWN = 3;
const { placeholder } = sql;

const EMPTY_MINUTES = sql`${figureOf(sql`town.code`, 'minutesToTowns')}
  + (${EMPTY_KM} - town.km) * ${UNMAPPED.minutesPerKm}`;

const BEST = sql`select here.* from (${TOWNS}) town, lateral (
    select id, rate, ${EMPTY_KM} + ${figureOf(offers.deliveryTown, 'kmHome')} as km from offers
    where status = 'open' and pickup_town = town.code
      and required_body_type = ${placeholder('bodyType')} and weight_kg <= ${placeholder('capacityKg')}
      and ${EMPTY_KM} <= ${WITHIN_KM}
      and pickup_to >= ${placeholder('freeAt')}::timestamptz + (${EMPTY_MINUTES}) * interval '1 minute'
    order by km, rate desc, id limit ${SHOWN}) here
  where town.km <= ${WITHIN_KM}
  order by here.km, rate desc, id limit ${SHOWN}`;

/**
 * Returns `find({from, home, freeAt, bodyType, capacityKg})`: the loads that a truck can carry and
 * reach in time, those with the least empty road before them and home after them first.
 */
export function createWayBackSearch({ db }) {
  const statement = db
    .select(getTableColumns(offers))
    .from(offers)
    .innerJoin(sql`(${BEST}) best`, sql`best.id = ${offers.id}`)
    .orderBy(sql`best.km, ${offers.rate} desc`, offers.id)
    .prepare('way_back');

  return async ({ from, home, freeAt, ...truck }) => {
    const drives = emptyDrivesFrom(from);
    const rows = await statement.execute({
      ...truck,
      ...from,
      freeAt: new Date(freeAt).toISOString(),
      kmToTowns: drives.toEveryTown('km'),
      minutesToTowns: drives.toEveryTown('minutes'),
      kmHome: emptyDrivesFrom(home).toEveryTown('km'),
    });
    return rows.map((row) => ({ ...presentOffer(row), emptyKm: drives.kmTo(row) }));
  };
}

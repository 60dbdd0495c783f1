import { townWithCode } from '@freight/domain/atlas/towns';
import { kmBetween, originOf } from '@freight/domain/distance';
import { gatewaysOf } from '@freight/domain/roads/gateways';
import { drivesFrom } from '@freight/domain/roads/road';
import { placeOf, ROAD_TOWNS } from '@freight/domain/roads/shortestPaths';
import { toTenths, UNMAPPED } from '@freight/domain/roads/unmapped';
import { sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { kmToPickup } from './nearby.js';

const BY_CODE = ROAD_TOWNS.toSorted((a, b) => a.code - b.code);
// Town 0 stands for the places that have no road.
const CODES = sql.raw(`'{0,${BY_CODE.map(({ code }) => Number(code))}}'::int[]`);
const PLACES = [undefined, ...BY_CODE.map(placeOf)];
// So far that a load which cannot be reached ranks below every other.
const NO_ROAD = 1e8;

const tenthsIn = (name) => sql`(${sql.placeholder(name)}::int[])`;

/** Rows of each town's `code` and `km`. The drive to a pickup is never less than to its town. */
export const TOWNS = sql`select unnest(${CODES}) as code, unnest(${tenthsIn('kmToTowns')}) / 10::float8 as km`;

/** A town's figure in the placeholder of a `toEveryTown`. A binary search beats a join here. */
export const figureOf = (code, name) =>
  sql`${tenthsIn(name)}[width_bucket(${code}, ${CODES})] / 10::float8`;

/** The one row of `TOWNS` that an offer needs. */
export const PICKUP_TOWN = sql`lateral (select ${figureOf(offers.pickupTown, 'kmToTowns')} as km) town`;

/** `kmTo`, for an offer beside its `town`. */
export const EMPTY_KM = sql`round(10 * case when town.km = 0
  then ${sql.raw(String(UNMAPPED.detour))} * ${kmToPickup}
  else town.km + ${offers.pickupLegKm} end) / 10`;

/** The drives by road from a position to pickups. */
export function emptyDrivesFrom(position) {
  const gateways = gatewaysOf(position);
  const drives = drivesFrom(gateways);
  // A pickup in the position's own town is reached directly.
  for (const { town } of gateways) drives[placeOf(town)] = { km: 0, minutes: 0 };
  const tenthsTo = (place, field) => Math.round(10 * (drives[place]?.[field] ?? NO_ROAD));

  return {
    isOnRoads: gateways.length > 0,

    /** The `km` or the `minutes`, as a placeholder's value. */
    toEveryTown: (field) => `{${PLACES.map((place) => tenthsTo(place, field))}}`,

    /** Null where no road leads. */
    kmTo(offer) {
      const km = tenthsTo(placeOf(townWithCode(offer.pickupTown)), 'km') / 10;
      if (km === 0) return toTenths(UNMAPPED.detour * kmBetween(position, originOf(offer)));
      return km < NO_ROAD ? toTenths(km + offer.pickupLegKm) : null;
    },
  };
}

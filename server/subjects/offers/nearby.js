import { sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';

const EARTH_RADIUS_KM = 6371.0088;
const DEGREES = 180 / Math.PI;
export const ANYWHERE_KM = 20_100;

const given = (name) => sql`${sql.placeholder(name)}::float8`;

const kmFrom = (value) => sql`${sql.raw(String(2 * EARTH_RADIUS_KM))} * asin(least(1, sqrt(
  sin(radians(${offers.originLat} - ${value('lat')}) / 2) ^ 2 +
  sin(radians(${offers.originLng} - ${value('lng')}) / 2) ^ 2 *
  cos(radians(${offers.originLat})) * cos(radians(${value('lat')})))))`;

/** Great-circle kilometres from the placeholders `lat` and `lng` to an offer's pickup. */
export const kmToPickup = kmFrom(given);

/**
 * `value(name)` is the SQL for each part of a `circleAround`. The box lets an index discard most
 * offers before any distance is worked out.
 */
export const startsWithin = (
  value,
) => sql`${offers.originLat} between ${value('south')} and ${value('north')}
  and ${offers.originLng} between ${value('west')} and ${value('east')}
  and ${kmFrom(value)} <= ${value('radiusKm')}`;

export const isInCircle = startsWithin(given);

// Steps through the index from each pickup point to the next, over the offers that share it.
const PICKUP_POINTS = sql`with recursive found as (
    (select origin_lat, origin_lng from offers
      where status = 'open' and origin_lat between ${given('south')} and ${given('north')}
      order by 1, 2 limit 1)
    union all
    select following.* from found, lateral (
      select origin_lat, origin_lng from offers
      where status = 'open' and origin_lat <= ${given('north')}
        and (origin_lat, origin_lng) > (found.origin_lat, found.origin_lng)
      order by 1, 2 limit 1) following
  ) select * from found`;

/**
 * True of the nearest `rows` offers in the circle that meet `isWanted`, after a cursor's `[km, id]`.
 * A town's offers share one point, so distances are worked out for towns and not for each offer.
 */
export function isAmongNearest(isWanted, after, rows) {
  const isAfter =
    after && sql`point.km >= ${after[0]} and (point.km > ${after[0]} or id > ${after[1]})`;
  return sql`${offers.id} = any(array(
    select here.id
    from (select *, ${kmToPickup} as km from (${PICKUP_POINTS}) offers
      where ${isInCircle} order by km) point,
    lateral (select id from offers
      where origin_lat = point.origin_lat and origin_lng = point.origin_lng
        and ${isWanted} and ${isAfter || sql`true`}
      order by id limit ${rows}) here
    order by point.km, here.id limit ${rows}))`;
}

/** The values for the placeholders of `isInCircle`. */
export function circleAround({ lat, lng }, radiusKm) {
  const arc = radiusKm / EARTH_RADIUS_KM;
  const reachesPole = Math.abs(lat) + arc * DEGREES >= 90;
  const halfWidth = reachesPole
    ? 360
    : Math.asin(Math.sin(arc) / Math.cos(lat / DEGREES)) * DEGREES;
  const wraps = Math.abs(lng) + halfWidth > 180;
  return {
    lat,
    lng,
    radiusKm,
    south: lat - arc * DEGREES,
    north: lat + arc * DEGREES,
    west: wraps ? -180 : lng - halfWidth,
    east: wraps ? 180 : lng + halfWidth,
  };
}

import { sql } from 'drizzle-orm';
import { offers } from '../db/schema/offers.js';

const EARTH_RADIUS_KM = 6371.0088;
const DEGREES = 180 / Math.PI;
export const ANYWHERE_KM = 20_100;

const given = (name) => sql`${sql.placeholder(name)}::float8`;

/** Great-circle kilometres from the placeholders `lat` and `lng` to an offer's pickup. */
export const kmToPickup = sql`${sql.raw(String(2 * EARTH_RADIUS_KM))} * asin(least(1, sqrt(
  sin(radians(${offers.originLat} - ${given('lat')}) / 2) ^ 2 +
  sin(radians(${offers.originLng} - ${given('lng')}) / 2) ^ 2 *
  cos(radians(${offers.originLat})) * cos(radians(${given('lat')})))))`;

/** The box lets an index discard most offers before any distance is worked out. */
export const isInCircle = sql`${offers.originLat} between ${given('south')} and ${given('north')}
  and ${offers.originLng} between ${given('west')} and ${given('east')}
  and ${kmToPickup} <= ${given('radiusKm')}`;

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

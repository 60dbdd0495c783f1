import { kmBetween } from '../distance.js';
import { TOWNS } from './towns.js';

const KM_PER_DEGREE = 111;

/** The `count` of `towns` that are nearest to a point in a straight line, as `{town, km}`. */
export function nearestTowns(point, count, towns = TOWNS) {
  let nearest = [];
  let furthestKm = Infinity;
  for (const town of towns) {
    if (Math.abs(town.lat - point.lat) * KM_PER_DEGREE > furthestKm) continue;
    const km = kmBetween(point, town);
    if (km >= furthestKm) continue;
    nearest = [...nearest, { town, km }].sort((a, b) => a.km - b.km).slice(0, count);
    if (nearest.length === count) furthestKm = nearest[count - 1].km;
  }
  return nearest;
}

/** What "12 km from Ibagué" is made of: `{town, km}`, a label and whole kilometres. */
export function whereabouts(point) {
  const [{ town, km }] = nearestTowns(point, 1);
  return { town: town.label, km: Math.round(km) };
}

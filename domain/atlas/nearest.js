import { kmBetween } from '../distance.js';
import { TOWNS } from './towns.js';

const KM_PER_DEGREE = 111;
const PEOPLE_PER_KM2 = 15_000;
const SMALLEST_TOWN_KM = 2;
const MUNICIPALITIES = TOWNS.filter((town) => town.code);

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

/** How far a town's streets reach from its centre, going by its population. */
export const radiusKmOf = ({ population }) =>
  Math.max(SMALLEST_TOWN_KM, Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI));

/** What "12 km from Ibagué" is made of: the `town` whose edge is nearest, and `km` to its centre. */
export function whereabouts(point) {
  const toEdge = ({ town, km }) => km - radiusKmOf(town);
  const nearby = nearestTowns(point, 6, MUNICIPALITIES);
  const { town, km } =
    toEdge(nearby[0]) < 0 ? nearby[0] : nearby.sort((a, b) => toEdge(a) - toEdge(b))[0];
  return { town: town.label, km: Math.round(km) };
}

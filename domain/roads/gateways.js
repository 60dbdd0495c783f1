import { nearestTowns, radiusKmOf } from '../atlas/nearest.js';
import { hasRoad } from './roadless.js';
import { ROAD_TOWNS } from './shortestPaths.js';
import { unmappedDrive } from './unmapped.js';

// Further than this from every town is abroad, where nothing is known of the roads.
const HINTERLAND_KM = 150;

const CENTRES = new Map(ROAD_TOWNS.map((town) => [`${town.lat} ${town.lng}`, town]));
const within = (town) => [{ town, km: 0, minutes: 0 }];

/**
 * Where a point joins the roads, nearest first, as `{town, km, minutes}`: the town that it is in,
 * or the one or two nearby with the drive to each. None where there is no road.
 */
export function gatewaysOf(point) {
  const centred = CENTRES.get(`${point.lat} ${point.lng}`);
  if (centred) return within(centred);
  const [neighbour] = nearestTowns(point, 1);
  if (!hasRoad(neighbour.town) && neighbour.km < HINTERLAND_KM) return [];
  const nearby = nearestTowns(point, 2, ROAD_TOWNS);
  const around = nearby.find(({ town, km }) => km <= radiusKmOf(town));
  if (around) return within(around.town);
  return nearby
    .filter(({ km }) => km <= 3 * nearby[0].km)
    .map(({ town, km }) => ({ town, ...unmappedDrive(km) }));
}

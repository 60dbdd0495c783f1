import { kmBetween } from '../distance.js';
import { LINKS } from './data/links.js';
import { LISTED } from './data/listed.js';
import { gatewaysOf } from './gateways.js';
import { createNetwork } from './network.js';
import { ROAD_TOWNS } from './shortestPaths.js';
import { toTenths, unmappedDrive } from './unmapped.js';

const NO_ROAD = { source: 'no_road', distanceKm: null, drivingMinutes: null, line: [] };
// A town that no road reaches still has streets.
const LOCAL_KM = 15;

let built;
const network = () => (built ??= createNetwork({ links: LINKS, listed: LISTED }));

function toRoad(source, steps) {
  const line = steps.map(({ town, km, minutes }) => [
    town.lat,
    town.lng,
    toTenths(km),
    Math.round(minutes),
  ]);
  const [, , distanceKm, drivingMinutes] = line.at(-1);
  return { source, distanceKm, drivingMinutes, line };
}

function roadThrough(from, entry, exit, to) {
  const { isListed, steps } = network().between(entry.town, exit.town);
  const after = (before, { km, minutes }) => ({
    km: before.km + km,
    minutes: before.minutes + minutes,
  });
  const towns = steps.map((step) => ({ town: step.town, ...after(entry, step) }));
  // A point in a town takes the town's place.
  return toRoad(isListed && entry.km + exit.km === 0 ? 'listed' : 'estimated', [
    { town: from, km: 0, minutes: 0 },
    ...towns.slice(entry.km === 0 ? 1 : 0, exit.km === 0 ? -1 : undefined),
    { town: to, ...after(towns.at(-1), exit) },
  ]);
}

/**
 * The road between two `{lat, lng}`, such as towns: `{source, distanceKm, drivingMinutes, line}`.
 * `source` is `listed`, `estimated`, or `no_road`, which has no figures and an empty line.
 */
export function roadBetween(from, to) {
  const straightKm = kmBetween(from, to);
  const direct = unmappedDrive(straightKm);
  const entries = gatewaysOf(from);
  const exits = gatewaysOf(to);
  const isOnRoads = entries.length > 0 && exits.length > 0;
  if (!isOnRoads && straightKm > LOCAL_KM) return NO_ROAD;

  const isDirect =
    !isOnRoads ||
    entries.some((entry) => exits.some((exit) => exit.town === entry.town)) ||
    entries[0].km + exits[0].km >= direct.km;
  if (isDirect) {
    return toRoad('estimated', [
      { town: from, km: 0, minutes: 0 },
      { town: to, ...direct },
    ]);
  }
  return entries
    .flatMap((entry) => exits.map((exit) => roadThrough(from, entry, exit, to)))
    .sort((a, b) => a.distanceKm - b.distanceKm)[0];
}

/** The drive from a point's gateways to each town that has a road, as `{town, km, minutes}`. */
export function drivesFrom(gateways) {
  const drives = [];
  for (const entry of gateways) {
    network()
      .toEveryTown(entry.town)
      .forEach((total, place) => {
        const km = entry.km + total.km;
        if (drives[place]?.km <= km) return;
        drives[place] = { town: ROAD_TOWNS[place], km, minutes: entry.minutes + total.minutes };
      });
  }
  return drives;
}

import { nearestTowns } from '@freight/domain/atlas/nearest';
import { kmBetween } from '@freight/domain/distance';
import { createTownGraph, hopsTo, ROAD_TOWNS } from '@freight/domain/roads/shortestPaths';

// Two towns get no link of their own where links already join them within this many times the
// straight line. So a route that names few towns runs along the links of those that name more.
const STRETCH = { onRoute: 1.1, guessed: 1.5, leap: 1.4 };
const LEAP_KM = 170;
// Road over straight line: where the fit of a route's link starts, and what a guessed link gets.
const DETOUR = { onRoute: 1.35, guessed: 1.65 };
const MINUTES_PER_KM = { onRoute: 1.4, guessed: 1.8 };
// A route that names no town on its way is a link only up to this length.
const LONGEST_DIRECT_KM = 250;
const NEIGHBOURS = 6;
const FIT = { rounds: 60, trustInStart: 0.1 };

const sum = (links, field) => links.reduce((total, link) => total + link[field], 0);
const hopsOf = (towns) => towns.slice(1).map((town, index) => [towns[index], town]);
export const pairKey = (ends) => String(ends.map(({ code }) => code).sort());

const shortestFirst = (hops) =>
  [...new Map(hops.map((hop) => [pairKey(hop), hop])).values()].sort(
    (a, b) => kmBetween(...a) - kmBetween(...b),
  );

/**
 * Sets `field` of each link so that the links of a route add up to the route's. Each round scales a
 * link by how far its routes are off, weighted by its share of each.
 */
function fit(routes, field, startOf, leastOf) {
  const links = new Set(routes.flatMap((route) => route.links));
  for (const link of links) link[field] = startOf(link);
  for (let round = 0; round < FIT.rounds; round += 1) {
    for (const link of links) {
      link.weight = FIT.trustInStart;
      link.pull = (FIT.trustInStart * startOf(link)) / link[field];
    }
    for (const route of routes) {
      const total = sum(route.links, field);
      for (const link of route.links) {
        link.weight += link[field] / total;
        link.pull += (link[field] / total) * (route[field] / total);
      }
    }
    for (const link of links) {
      link[field] = Math.max(leastOf(link), (link[field] * link.pull) / link.weight);
    }
  }
}

/** Links along the routes, fitted to their lengths and times, and guessed ones to all other towns. */
export function buildLinks(routes) {
  const graph = createTownGraph();
  const links = [];

  function join(towns, kind) {
    const cost = kmBetween(...towns);
    const existing = hopsTo(towns[1], graph.waysFrom(towns[0])).map(({ link }) => link);
    const stretch = STRETCH[cost > LEAP_KM ? 'leap' : kind];
    if (existing.length > 0 && sum(existing, 'cost') <= stretch * cost) return existing;
    const km = cost * DETOUR[kind];
    const link = { towns, cost, km, minutes: km * MINUTES_PER_KM[kind], uses: 0 };
    graph.addLink(...towns, link);
    links.push(link);
    return [link];
  }

  const traceable = routes.filter(({ towns, km }) => towns.length > 2 || km < LONGEST_DIRECT_KM);
  const hops = shortestFirst(traceable.flatMap(({ towns }) => hopsOf(towns)));
  const linksOfHop = new Map(hops.map((hop) => [pairKey(hop), join(hop, 'onRoute')]));
  const laid = traceable.map((route) => ({
    ...route,
    links: hopsOf(route.towns).flatMap((hop) => linksOfHop.get(pairKey(hop))),
  }));
  for (const link of laid.flatMap((route) => route.links)) link.uses += 1;

  const whole = laid.filter(({ isWhole }) => isWhole);
  const briskest = Math.min(...whole.map(({ km, minutes }) => minutes / km));
  fit(
    whole,
    'km',
    ({ cost }) => cost * DETOUR.onRoute,
    ({ cost }) => cost,
  );
  fit(
    whole,
    'minutes',
    ({ km }) => km * MINUTES_PER_KM.onRoute,
    ({ km }) => km * briskest,
  );

  const neighbours = ROAD_TOWNS.flatMap((town) =>
    nearestTowns(town, NEIGHBOURS + 1, ROAD_TOWNS)
      .slice(1)
      .map((near) => [town, near.town]),
  );
  for (const hop of shortestFirst(neighbours)) join(hop, 'guessed');
  return links;
}

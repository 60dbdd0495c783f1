import { createNetwork } from '@freight/domain/roads/network';
import { buildLinks, pairKey } from './links.js';
import { townsOnRoute } from './via.js';

const codeOf = (town) => Number(town.code);
const tenths = (value) => Number(value.toFixed(1));

const traced = (routes) =>
  routes
    .filter(({ ends }) => ends[0].code !== ends[1].code)
    .map((route) => ({
      ...route,
      towns: townsOnRoute(route),
      isWhole: !route.ends.some(({ isVillage }) => isVillage),
    }));

/** The shortest route of each pair of main towns. */
export function listedPairs(routes) {
  const longestFirst = traced(routes)
    .filter(({ isWhole }) => isWhole)
    .sort((a, b) => b.km - a.km);
  const shortest = new Map(longestFirst.map((route) => [pairKey(route.ends), route]));
  return [...shortest.keys()].sort().map((key) => shortest.get(key));
}

/** As few of a route's towns as make the network's way pass all that it can of the others. */
function pinsOf(network, towns) {
  const way = network.through(towns).map(({ town }) => town);
  const pins = [];
  let start = 0;
  for (let end = 2; end < way.length; end += 1) {
    const direct = network.through([way[start], way[end]]);
    if (direct.every(({ town }, step) => town === way[start + step])) continue;
    start = end - 1;
    pins.push(way[start]);
  }
  return pins;
}

/** The rows of domain/roads/data/, from the Ministry's routes. */
export function buildRoads(routes) {
  const links = buildLinks(traced(routes)).map(({ towns, km, minutes, uses }) => [
    ...towns.map(codeOf),
    tenths(km),
    tenths(minutes),
    uses,
  ]);
  const network = createNetwork({ links, listed: [] });
  const listed = listedPairs(routes).map(({ ends, km, minutes, towns }) => [
    ...ends.map(codeOf),
    km,
    Math.round(minutes),
    ...pinsOf(network, towns).map(codeOf),
  ]);
  return { links, listed };
}

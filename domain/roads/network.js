import { townWithCode } from '../atlas/towns.js';
import { createTownGraph, hopsTo, placeOf, ROAD_TOWNS } from './shortestPaths.js';

// Trucks keep to the roads that many routes use, so a link that few or none use counts as longer.
const costOf = (km, uses) => km * (uses === 0 ? 3 : 1 + 1 / Math.sqrt(uses));

/** Roads between `ROAD_TOWNS`, from the rows of `data/links.js` and `data/listed.js`. */
export function createNetwork({ links, listed }) {
  const graph = createTownGraph();
  for (const [from, to, km, minutes, uses] of links) {
    graph.addLink(townWithCode(from), townWithCode(to), { km, minutes, cost: costOf(km, uses) });
  }

  const listedFrom = new Map(ROAD_TOWNS.map((town) => [town, new Map()]));
  for (const [from, to, km, minutes, ...via] of listed) {
    const towns = [from, ...via, to].map(townWithCode);
    const route = { km, minutes, towns };
    listedFrom.get(towns[0]).set(towns.at(-1), route);
    listedFrom.get(towns.at(-1)).set(towns[0], route);
  }

  const ways = [];
  const waysFrom = (town) => (ways[placeOf(town)] ??= graph.waysFrom(town));

  // Searched from the larger town, whose ways are the likelier to be known already.
  function hopsBetween(from, to) {
    if (placeOf(from) <= placeOf(to)) return hopsTo(to, waysFrom(from));
    const back = hopsTo(from, waysFrom(to));
    return back.map(({ link }, step) => ({ town: back[step - 1]?.town ?? to, link })).reverse();
  }

  /** Every town from the first of `towns` through the others, with the `km` and `minutes` so far. */
  function through([start, ...towns]) {
    const steps = [{ town: start, km: 0, minutes: 0 }];
    for (const next of towns) {
      for (const { town, link } of hopsBetween(steps.at(-1).town, next)) {
        const { km, minutes } = steps.at(-1);
        // A route names towns that lie off its road, and the truck does not go in and out again.
        const passed = steps.findIndex((step) => step.town === town);
        if (passed >= 0) steps.length = passed + 1;
        else steps.push({ town, km: km + link.km, minutes: minutes + link.minutes });
      }
    }
    return steps;
  }

  return {
    through,

    /** `{isListed, steps}`. A listed pair's steps are stretched to its listed length and time. */
    between(from, to) {
      const route = listedFrom.get(from).get(to);
      if (!route) return { isListed: false, steps: through([from, to]) };
      const steps = through(route.towns[0] === from ? route.towns : [...route.towns].reverse());
      const end = steps.at(-1);
      return {
        isListed: true,
        steps: steps.map(({ town, km, minutes }) => ({
          town,
          km: (km / end.km) * route.km,
          minutes: (minutes / end.minutes) * route.minutes,
        })),
      };
    },

    /** The `{km, minutes}` of `between` from one town to each of `ROAD_TOWNS`. */
    toEveryTown(start) {
      const lastHopTo = waysFrom(start);
      const totals = new Array(ROAD_TOWNS.length);
      totals[placeOf(start)] = { km: 0, minutes: 0 };
      const addHop = ({ from, link }) => {
        const { km, minutes } = totalTo(from);
        return { km: km + link.km, minutes: minutes + link.minutes };
      };
      const totalTo = (town) => (totals[placeOf(town)] ??= addHop(lastHopTo(town)));
      ROAD_TOWNS.forEach(totalTo);
      for (const [town, route] of listedFrom.get(start)) totals[placeOf(town)] = route;
      return totals;
    },
  };
}

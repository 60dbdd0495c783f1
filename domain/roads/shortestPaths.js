import { alg, Graph } from '@dagrejs/graphlib';
import { TOWNS } from '../atlas/towns.js';
import { hasRoad } from './roadless.js';

/** The municipalities that roads join. */
export const ROAD_TOWNS = TOWNS.filter((town) => town.code && hasRoad(town));

const places = new Map(ROAD_TOWNS.map((town, place) => [town, place]));
export const placeOf = (town) => places.get(town);

/** A graph of `ROAD_TOWNS`, whose two-way links each have a `cost`. */
export function createTownGraph() {
  // With small integers as its nodes and its edges at hand, the search is five times as fast.
  const graph = new Graph().setNodes(Object.keys(ROAD_TOWNS));
  const edges = ROAD_TOWNS.map(() => []);

  return {
    addLink(from, to, link) {
      const [v, w] = [from, to].map((town) => String(placeOf(town)));
      edges[v].push({ v, w, link });
      edges[w].push({ v: w, w: v, link });
    },

    /** The cheapest ways from a town, as `lastHopTo(town)`: `{from, link}`, or null if there is none. */
    waysFrom(start) {
      const found = alg.dijkstra(
        graph,
        placeOf(start),
        (edge) => edge.link.cost,
        (node) => edges[node],
      );
      const lastEdges = new Int8Array(
        edges.map((own, node) => own.findIndex(({ w }) => w === found[node].predecessor)),
      );
      return (town) => {
        const node = placeOf(town);
        if (lastEdges[node] < 0) return null;
        const { w, link } = edges[node][lastEdges[node]];
        return { from: ROAD_TOWNS[w], link };
      };
    },
  };
}

/** The whole way to a town, first hop first, as `{town, link}`. */
export function hopsTo(destination, lastHopTo) {
  const hops = [];
  for (let town = destination, hop; (hop = lastHopTo(town)); town = hop.from) {
    hops.push({ town, link: hop.link });
  }
  return hops.reverse();
}

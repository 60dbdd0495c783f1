import { townsAnsweringTo } from '@freight/domain/atlas/search';
import { townWithCode } from '@freight/domain/atlas/towns';
import { kmBetween } from '@freight/domain/distance';
import { hasRoad } from '@freight/domain/roads/roadless';

// A name is worth this much of a detour. A hamlet that shares its name with a far town costs more.
const WORTH_KM = 45;

const candidates = new Map();

function townsCalled(name) {
  if (!candidates.has(name)) {
    const towns = townsAnsweringTo(name.replace(/^\s*(variante|paso por)\b/i, ''));
    candidates.set(
      name,
      towns.filter((town) => town.code && hasRoad(town)),
    );
  }
  return candidates.get(name);
}

// A remark says which towns replace which, and ends at a dash.
const namesIn = (via) => via.replace(/^\s*Se .*? - /i, '').split(/[,;–-]/);

/** The chain from one town to another that takes in most names, in order, with the least detour. */
function bestChain(from, names, to) {
  const chains = [{ towns: [from], cost: 0 }];
  const extendTo = (town) => {
    const costs = chains.map(({ towns, cost }) => cost + kmBetween(towns.at(-1), town));
    const least = Math.min(...costs);
    return { towns: [...chains[costs.indexOf(least)].towns, town], cost: least - WORTH_KM };
  };
  for (const name of names) chains.push(...townsCalled(name).map(extendTo));
  return extendTo(to);
}

/** A route's towns in order, from free text that may run backwards and names hamlets too. */
export function townsOnRoute({ ends, via }) {
  const [from, to] = ends.map(({ code }) => townWithCode(code));
  const names = namesIn(via);
  const [forwards, backwards] = [names, names.toReversed()].map((inOrder) =>
    bestChain(from, inOrder, to),
  );
  const { towns } = forwards.cost <= backwards.cost ? forwards : backwards;
  const between = [...new Set(towns)].filter((town) => town !== from && town !== to);
  // A village may lie far from its municipality's town, and on another road.
  return [...(ends[0].isVillage ? [] : [from]), ...between, ...(ends[1].isVillage ? [] : [to])];
}

import { isSameArea, STOPS, townPointOf } from '../stops.js';
import { AMOUNTS, TERMS } from './table.js';

/**
 * The optional terms that an edit leaves out and makes untrue, each as null: a site does not follow
 * its stop to a distant town, nor a figure into another currency.
 */
export function lapsedBy(edits, before, after) {
  const moved = Object.keys(STOPS).filter(
    (kind) => !isSameArea(townPointOf(before, kind), townPointOf(after, kind)),
  );
  const names = [
    ...moved.map((kind) => STOPS[kind].site),
    ...(before.currency === after.currency ? [] : AMOUNTS),
  ].filter((name) => TERMS[name].isOptional && before[name] && edits[name] === undefined);
  return Object.fromEntries(names.map((name) => [name, null]));
}

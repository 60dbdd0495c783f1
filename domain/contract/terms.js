import { rowsSeenWith } from '../terms/access.js';
import { decimal, flag, instant, integer, number, oneOf, shape, text } from './shapes.js';

const TYPES = { text, integer, number, decimal, instant, flag, serial: integer };

/** An offer's terms as fields. Those that `least` does not give, and `most` does, may be absent. */
export function termFields(least, most = least, table) {
  const certain = new Map(rowsSeenWith(least, table));
  const fields = rowsSeenWith(most, table).map(([name, { type, choices, parts, isOptional }]) => {
    let field = choices ? oneOf(choices) : TYPES[type];
    if (parts) field = shape(termFields(least, most, parts));
    if (isOptional) field = field.nullable();
    return [name, certain.has(name) ? field : field.optional()];
  });
  return Object.fromEntries(fields);
}

/** Any of these fields, each as `{from, to}`. */
export function changesTo(fields) {
  const changes = Object.entries(fields).map(([name, to]) => [name, shape({ from: to, to })]);
  return shape(Object.fromEntries(changes)).partial();
}

import { TERMS } from './table.js';

// Each sees what those before it do.
const ACCESS = ['offer', 'service', 'activeService', 'agent'];

/** The `[name, row]` entries that someone with `access` gets. */
export const rowsSeenWith = (access, table = TERMS) =>
  Object.entries(table).filter(
    ([, { seenWith }]) => ACCESS.indexOf(seenWith) <= ACCESS.indexOf(access),
  );

/** The terms of `source` that `access` gives, in the table's order. One stored without a term has null. */
export function termsSeenWith(access, source, table = TERMS) {
  const seen = rowsSeenWith(access, table).map(([name, { parts }]) => {
    const value = source[name] ?? null;
    return [name, value && parts ? termsSeenWith(access, value, parts) : value];
  });
  return Object.fromEntries(seen);
}

/** The `from` or the `to` values of a change's `{term: {from, to}}`. */
export const sideOf = (fields, side) =>
  Object.fromEntries(Object.entries(fields).map(([name, values]) => [name, values[side]]));

/** A service's `changes` without what `access` does not give, nor those that this leaves empty. */
export function changesSeenWith(access, changes, table = TERMS) {
  return changes.flatMap((change) => {
    const seen = (side) => termsSeenWith(access, sideOf(change.fields, side), table);
    const [before, after] = [seen('from'), seen('to')];
    const fields = Object.keys(after)
      .filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]))
      .map((name) => [name, { from: before[name], to: after[name] }]);
    return fields.length > 0 ? { ...change, fields: Object.fromEntries(fields) } : [];
  });
}

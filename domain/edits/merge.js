const isObject = (value) => typeof value === 'object' && value !== null;

/** Whether two JSON values are equal. A missing one equals null. */
export function isSame(one, other) {
  if (one === other || !isObject(one) || !isObject(other)) return (one ?? null) === (other ?? null);
  return Object.keys({ ...one, ...other }).every((key) => isSame(one[key], other[key]));
}

export const pick = (record, names) =>
  Object.fromEntries(names.filter((name) => name in record).map((name) => [name, record[name]]));

export const changedNames = (before, values) =>
  Object.keys(values).filter((name) => !isSame(values[name], before[name]));

/** The entries of `values` that differ from `before`. */
export const changesFrom = (before, values) => pick(values, changedNames(before, values));

/**
 * Merges an edit with whatever was saved since its author looked. `seen` is the record as they saw
 * it, `mine` what they want, and `current` the record now. A field missing from `seen` is overwritten.
 *
 * - `together`: lists of fields that mean one thing, so that only one side may change each list;
 * - `premises`: fields that no edit sets, and that every edit counts on.
 *
 * Gives `values`, which is `mine` with the others' changes in it, and `clashes`: the lists of
 * fields on which the author must decide. Those are left as the author had them.
 */
export function mergeEdit({ seen, mine, current }, { together = [], premises = [] } = {}) {
  const before = { ...current, ...seen };
  const wanted = { ...before, ...mine };
  const isChangedIn = (side) => (name) =>
    !isSame(wanted[name], current[name]) && !isSame(side[name], before[name]);
  const [isMine, isTheirs] = [wanted, current].map(isChangedIn);

  const names = Object.keys(mine);
  const alone = names.filter((name) => !together.some((group) => group.includes(name)));
  const clashes = [
    ...premises.filter((name) => isTheirs(name) && names.some(isMine)).map((name) => [name]),
    ...[...alone.map((name) => [name]), ...together].filter(
      (group) => group.some(isMine) && group.some(isTheirs),
    ),
  ];
  const taken = names.filter((name) => isTheirs(name) && !clashes.flat().includes(name));
  return { values: { ...mine, ...pick(current, taken) }, clashes };
}

/**
 * What the author of an edit really saw of the server's record, when they made it on top of an
 * `unsaved` one of their own, `{seen, values}`, which then failed.
 */
export const seenBeneath = (unsaved, seen) =>
  unsaved.seen && { ...seen, ...pick(unsaved.seen, changedNames(unsaved.seen, unsaved.values)) };

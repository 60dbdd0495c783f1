// An open form is `{seen, typed}`: the record that its user started from, and its boxes.
// Its `rules` are those of `mergeEdit`, with `valuesOf(record)`, which fills the boxes, and the
// `schema` that reads them.
import { changedNames, changesFrom, mergeEdit, pick } from './merge.js';

// "12.000" in a box is no clash with a saved 12000.
function tidied({ seen, typed }, { schema, valuesOf }) {
  const { success, data } = schema.safeParse(typed);
  const edited = changedNames(valuesOf(seen), typed);
  return { ...typed, ...(success && pick(valuesOf({ ...seen, ...data }), edited)) };
}

/**
 * Brings a form up to the `latest` record. Boxes that were left alone take its values. Where both
 * changed, `seen` stays behind, so the server refuses the save until `settleClash` has been called.
 */
export function catchUp(form, latest, rules) {
  const mine = tidied(form, rules);
  const [seen, current] = [form.seen, latest].map((record) => rules.valuesOf(record));
  const { values, clashes } = mergeEdit({ seen, mine, current }, rules);
  return {
    seen: { ...latest, ...pick(form.seen, clashes.flat()) },
    typed: { ...form.typed, ...changesFrom(mine, values) },
    clashes,
  };
}

/** The form once its user has seen both values of the fields `names`, and chosen. */
export function settleClash({ seen, typed }, { names, keepsMine }, latest, rules) {
  const theirs = !keepsMine && pick(rules.valuesOf(latest), names);
  const settled = { seen: { ...seen, ...pick(latest, names) }, typed: { ...typed, ...theirs } };
  return catchUp(settled, latest, rules);
}

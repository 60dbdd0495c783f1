import { isSame, mergeEdit } from '@freight/domain/edits/merge';
import { Refusal } from './errors.js';

/** The `values` of `mergeEdit`, or a 409 that says what each clashing field holds now. */
export function mergeOrRefuse(edit, rules) {
  const { values, clashes } = mergeEdit(edit, rules);
  if (clashes.length === 0) return values;

  const { seen, current } = edit;
  const fields = clashes
    .flat()
    .filter((name) => name in seen && !isSame(seen[name], current[name]))
    .map((name) => [name, { code: 'changed_meanwhile', value: JSON.stringify(current[name]) }]);
  throw new Refusal(409, 'edit_clash', Object.fromEntries(fields));
}

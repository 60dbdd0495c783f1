// Terms in words. `format` is a `createFormat`, which also sets the language.
import { termsBefore } from './changes.js';
import { TERM_FIELDS } from './fields.js';

const NONE = '—';

export function spellTerm(field, offer, format) {
  const value = field.valueIn(offer);
  return value === null ? NONE : field.show(value, format, offer);
}

/** The rows of a detail, as `{name, group, label, text}`. `except` names terms shown some other way. */
export function describeTerms(offer, format, { except = [], fields = TERM_FIELDS } = {}) {
  const isExcepted = (name) => except.includes(name) || except.includes(name.split('.')[0]);
  return fields
    .filter((field) => !field.shownWith && !isExcepted(field.name) && field.valueIn(offer) !== null)
    .map((field) => ({
      name: field.name,
      group: field.group,
      label: field.label[format.language],
      text: spellTerm(field, offer, format),
    }));
}

/** A line for each term that differs between two copies of an offer: "Pay: $900,000 → $950,000". */
export function describeDifferences(before, after, format, { fields = TERM_FIELDS } = {}) {
  const sides = (field) => [before, after].map((offer) => spellTerm(field, offer, format));
  // The same figure in another currency is another amount.
  const changed = fields.filter(
    (field) => field.valueIn(before) !== field.valueIn(after) || new Set(sides(field)).size > 1,
  );
  const lines = changed.flatMap((field) => {
    const { label, changeNote, shownWith } = field;
    const values = sides(field).slice(field.valueIn(before) === null ? 1 : 0);
    if (!changeNote) return `${label[format.language]}: ${values.join(' → ')}`;
    return changed.some(({ name }) => name === shownWith) ? [] : changeNote[format.language];
  });
  return [...new Set(lines)];
}

/** The lines of one of a service's `changes`. The later ones are undone to find its currency. */
export function describeChange({ offer, changes }, change, format) {
  const later = changes.slice(changes.findIndex(({ id }) => id === change.id) + 1);
  const after = termsBefore(offer, later);
  return describeDifferences(termsBefore(after, [change]), after, format);
}

// From a table, `{headers, rows: [{line, cells}]}`, to the text of each field of each offer.
import { TERM_FIELDS, termField } from '../terms/fields.js';
import { TERM_GROUPS } from '../terms/table.js';
import { readTimeParts } from '../typedTime.js';
import { cellText, isEmptyCell } from './cells.js';
import { headerKey, unitIn } from './headers.js';

export const isRequired = (field) => !field.isOptional && !field.isFilledIn && !field.defaultIn;

/** The fields as the form groups them, with the required ones first. */
export const FIELDS_IN_ORDER = TERM_GROUPS.flatMap((name) =>
  TERM_FIELDS.filter(({ group }) => group === name),
).sort((a, b) => isRequired(b) - isRequired(a));

const REQUIRED = FIELDS_IN_ORDER.filter(isRequired).map(({ name }) => name);

/**
 * A table's columns, as `{index, key, header, sample, field, isMatched}`. `matches` gives a field's
 * name, or null, by `key`, and overrules `fieldCalled`. An empty column that nobody knows is left out.
 */
export function matchColumns({ headers, rows }, fieldCalled, matches = {}) {
  const names = headers.map(headerKey);
  return headers.flatMap((header, index) => {
    // Several columns may be called "Hora", or nothing.
    const place = names.slice(0, index).filter((name) => name === names[index]).length + 1;
    const key = `${names[index]}#${place}`;
    const field = key in matches ? matches[key] : fieldCalled(header);
    const sample = String(rows.find(({ cells }) => !isEmptyCell(cells[index]))?.cells[index] ?? '');
    if (!field && !sample) return [];
    return { index, key, header, sample, field: field ?? null, isMatched: field !== undefined };
  });
}

/** The names of the fields that every offer needs, and no column gives. */
export const missingFrom = (columns) =>
  REQUIRED.filter((name) => !columns.some(({ field }) => field === name));

const hasDay = (text) => Number(readTimeParts(text).dayText !== null);

/**
 * Returns `textsOf(cells)`: `{texts, clashes}`, by the names of fields. A time may have its day in
 * one column and its hour in another. Other columns of one field clash where they differ.
 */
export function rowTexts(columns) {
  const sources = new Map();
  for (const { field: name, index, header } of columns.filter(({ field }) => field)) {
    const field = termField(name);
    sources.set(field, [...(sources.get(field) ?? []), { index, unit: unitIn(header) }]);
  }
  return (cells) => {
    const [texts, clashes] = [{}, []];
    for (const [field, own] of sources) {
      const found = own.map(({ index, unit }) => cellText(cells[index], field, unit));
      const parts = [...new Set(found.filter(Boolean))];
      const isTime = field.type === 'instant';
      if (isTime) parts.sort((a, b) => hasDay(b) - hasDay(a));
      else if (parts.length > 1) clashes.push(field.name);
      texts[field.name] = parts.join(isTime ? ' ' : ' / ');
    }
    return { texts, clashes };
  };
}

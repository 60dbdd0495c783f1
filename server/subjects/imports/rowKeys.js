// Keys are stored, so a change to how they are made would have every old row published again.
import { createHash } from 'node:crypto';
import { TERM_FIELDS } from '@freight/domain/terms/fields';
import { shipperKey } from '../offers/records.js';

const ALWAYS_COMPARED = ['currency', 'originDepartment', 'destDepartment'];
const BY_NAME = TERM_FIELDS.toSorted((a, b) => (a.name < b.name ? -1 : 1));

const inAnyCase = (value) => (typeof value === 'string' ? value.toLowerCase() : value);

// Only what the row says counts, so a new term, default or road makes no row look new.
function valuesOf({ terms, texts }) {
  const compared = { ...terms, shipperName: shipperKey(terms.shipperName) };
  const said = BY_NAME.filter(({ name }) => texts[name] || ALWAYS_COMPARED.includes(name));
  return JSON.stringify(said.map(({ name, valueIn }) => [name, inAnyCase(valueIn(compared))]));
}

/** Returns `keyOf(row)` for one sheet: a row's values as read, and which of several equal rows it is. */
export function rowKeys() {
  const counts = new Map();
  return (row) => {
    const values = valuesOf(row);
    counts.set(values, (counts.get(values) ?? 0) + 1);
    return createHash('sha256')
      .update(`${counts.get(values)} ${values}`)
      .digest('base64url');
  };
}

import { formatPhone } from '../../content/format';

function asTyped(name, value) {
  if (Array.isArray(value)) return value;
  if (value == null) return '';
  return /phone$/i.test(name) ? formatPhone(value) : String(value);
}

/** A record's `fields` as a form shows them. */
export const formValuesOf = (fields, record) =>
  Object.fromEntries(fields.map((name) => [name, asTyped(name, record?.[name])]));

export const isUnchanged = (record, values) =>
  Object.entries(values).every(
    ([name, value]) => String(value ?? '') === String(record[name] ?? ''),
  );

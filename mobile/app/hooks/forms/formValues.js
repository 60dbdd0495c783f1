import { formatPhone } from '../../content/format';

function asTyped(name, value) {
  if (Array.isArray(value)) return value;
  if (value == null) return '';
  return /phone$/i.test(name) ? formatPhone(value) : String(value);
}

/** A record's editable fields as a form shows them. */
export const formValuesOf = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, asTyped(name, value)]));

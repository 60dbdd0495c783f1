// What the receiver adds to a delivery document: their name, and any remarks.
import { soundPhotos } from './tripFlow.js';
import { isStorableText, TEXT_RULES } from './typed.js';

const FIELDS = { receiverName: TEXT_RULES.line, remarks: TEXT_RULES.note };

/** `{values, errors}` for what was typed, as the route will read it. */
export function readReceipt(typed) {
  const [values, errors] = [{}, {}];
  for (const [name, { read, longest, tooLong }] of Object.entries(FIELDS)) {
    const value = read(typed?.[name] ?? '');
    if (value) values[name] = value;
    if (value.length > longest) errors[name] = tooLong;
    if (!isStorableText(value)) errors[name] = 'text_unreadable';
  }
  return { values, errors };
}

/** `{receiverName, remarks}` from all of a service's delivery documents. Either may be null. */
export function receiptOf(service) {
  const all = (field, separator) =>
    [...new Set(soundPhotos(service).map((photo) => photo[field]))].filter(Boolean).join(separator);
  return { receiverName: all('receiverName', ', ') || null, remarks: all('remarks', '\n') || null };
}

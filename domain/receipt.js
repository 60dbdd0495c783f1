import { soundPhotos } from './tripFlow.js';

/** `{receiverName, remarks}` from all of a service's delivery documents. Either may be null. */
export function receiptOf(service) {
  const all = (field, separator) =>
    [...new Set(soundPhotos(service).map((photo) => photo[field]))].filter(Boolean).join(separator);
  return { receiverName: all('receiverName', ', ') || null, remarks: all('remarks', '\n') || null };
}

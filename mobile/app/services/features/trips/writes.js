import { ENTRIES } from '@freight/domain/contract/names/entries';
import { isActive, isRequiredKind, missingPhotoKinds } from '@freight/domain/tripFlow';

import { movesTrip, SET_ASIDE } from './entryTypes.js';

/** How a trip's queued taps and photos reach the server. */
export function defineTripWrites({ api, outbox, records, refreshers }) {
  const saveTrip = (tx, trip) => records.put(tx, 'trip', trip);
  const reload = (tx) => tx.afterCommit(() => refreshers.request('trips'));
  const queuedOf = (entries, subject) =>
    entries.filter((entry) => entry.subject === subject && !entry.refusal);

  async function setAsideLaterMoves(tx, refused) {
    for (const entry of queuedOf(outbox.entries(), refused.subject).filter(movesTrip)) {
      if (entry.id !== refused.id) await outbox.setRefusal(tx, entry, { code: SET_ASIDE });
    }
    reload(tx);
  }

  // A lost or refused photo holds its step back, so that a retake saves the step and its tap time.
  function waitsForPhoto(step, entries) {
    const trip = records.get('trip', step.subject);
    if (!trip || !isActive(trip.status)) return false;
    const missing = missingPhotoKinds(step.payload.status, trip.photos);
    return entries.some(
      ({ type, subject, payload }) =>
        type === ENTRIES.addPhoto && subject === step.subject && missing.includes(payload.kind),
    );
  }

  outbox.define(ENTRIES.step, {
    lane: 'actions',
    // Behind other trips' moves too: a driver can start one only after ending the last.
    mustWait: (entry, { earlier, all }) =>
      earlier.some((other) => movesTrip(other) && !other.refusal) || waitsForPhoto(entry, all),
    send: ({ id, subject, payload }) => api.post(`/services/${subject}/status`, { id, ...payload }),
    confirm: saveTrip,
    onRefused: setAsideLaterMoves,
  });

  outbox.define(ENTRIES.cancel, {
    lane: 'actions',
    mustWait: (entry, { earlier }) => queuedOf(earlier, entry.subject).some(movesTrip),
    send: ({ id, subject, payload }) => api.post(`/services/${subject}/cancel`, { id, ...payload }),
    confirm: saveTrip,
    onRefused: setAsideLaterMoves,
  });

  outbox.define(ENTRIES.addPhoto, {
    lane: ({ kind }) => (isRequiredKind(kind) ? 'actions' : 'optionalPhotos'),
    // A removal may be what makes room for this photo under the cap.
    mustWait: (entry, { earlier }) =>
      queuedOf(earlier, entry.subject).some((other) => other.type === ENTRIES.removePhoto),
    send: ({ id, subject, payload }) => api.post(`/services/${subject}/photos`, { id, ...payload }),
    confirm: (tx, reply) => saveTrip(tx, reply.service),
    onRefused: reload,
    keepsCopy: true,
  });

  outbox.define(ENTRIES.removePhoto, {
    lane: 'actions',
    send: ({ subject, payload }) => api.delete(`/services/${subject}/photos/${payload.photoId}`),
    confirm: saveTrip,
    onRefused: reload,
  });
}

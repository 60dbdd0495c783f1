// What each queued entry will do to its trip, by the server's own rules.
import { ENTRIES } from '@freight/domain/contract/names/entries';
import { changesMissedBy, termsBefore } from '@freight/domain/terms/changes';
import { cancelRefusal, isStepTaken, nextStatus } from '@freight/domain/tripFlow';
import { markOf } from '@freight/domain/waiting/marks';

import { likeliestAt } from '../../kernel/clock/selectors.js';

function queuedTap({ id, payload: { occurredAt, stamp } }) {
  return { id, occurredAt, at: likeliestAt(occurredAt, stamp), receivedAt: null, pending: true };
}

function withEvent(trip, entry, status) {
  return { ...trip, events: [...trip.events, { ...queuedTap(entry), status }] };
}

// A step takes the tracking from any other phone, which leaves it to this one.
function moved(trip, entry, status) {
  const { events } = withEvent(trip, entry, status);
  return { ...trip, status, statusChangedAt: events.at(-1).at, tracker: null, events };
}

function onTermsAtTap(trip, { lastChangeId }) {
  const missed = changesMissedBy(trip, { ...trip.events.at(-1), lastChangeId });
  const changes = trip.changes.filter((change) => !missed.includes(change));
  return { ...trip, offer: termsBefore(trip.offer, missed), changes };
}

const EFFECTS = {
  [ENTRIES.step](trip, entry) {
    const { status } = entry.payload;
    if (trip.endedAt && !isStepTaken(trip, status)) return withEvent(trip, entry, status);
    if (nextStatus(trip.status) !== status) return trip;
    const next = moved(trip, entry, status);
    return status === 'delivered' ? onTermsAtTap(next, entry.payload) : next;
  },

  [ENTRIES.cancel](trip, entry) {
    if (cancelRefusal(trip)) return trip;
    const { reason: cancelReason, note: cancelNote = null } = entry.payload;
    return { ...moved(trip, entry, 'cancelled'), cancelReason, cancelNote };
  },

  [ENTRIES.acknowledge](trip, { payload }) {
    const last = trip.changes.findIndex(({ id }) => id === payload.changeId);
    const seen = (change, index) => (index > last ? change : { ...change, awaitsDriver: false });
    return { ...trip, changes: trip.changes.map(seen) };
  },

  [ENTRIES.mark](trip, entry) {
    const { kind } = entry.payload;
    if (markOf(trip, kind)) return trip;
    return { ...trip, marks: [...(trip.marks ?? []), { ...queuedTap(entry), kind }] };
  },

  [ENTRIES.takeOver]: (trip) => ({ ...trip, tracker: null }),

  [ENTRIES.addPhoto](trip, { id, payload, refusal }) {
    if (trip.photos.some((photo) => photo.id === id)) return trip;
    const at = likeliestAt(payload.takenAt, payload.stamp);
    const photo = { id, serviceId: trip.id, ...payload, at, pending: true, refusal };
    return { ...trip, photos: [...trip.photos, photo] };
  },

  [ENTRIES.removePhoto]: (trip, { payload }) => ({
    ...trip,
    photos: trip.photos.filter((photo) => photo.id !== payload.photoId),
  }),
};

/** A refused entry changes nothing, nor does one that no longer fits. A refused photo still shows. */
export function withEntry(trip, entry) {
  if (entry.refusal && entry.type !== ENTRIES.addPhoto) return trip;
  return EFFECTS[entry.type]?.(trip, entry) ?? trip;
}

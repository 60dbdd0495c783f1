import { ENTRIES } from '@freight/domain/contract/names/entries';
import { isActive, isRequiredKind, isRunning, missingPhotoKinds } from '@freight/domain/tripFlow';
import { markRefusal } from '@freight/domain/waiting/marks';

import { likeliestAt } from '../../kernel/clock/selectors.js';
import { followsSteps, LATE_STEPS, movesTrip, SET_ASIDE } from './entryTypes.js';

/** How a trip's queued taps and photos reach the server. */
export function defineTripWrites({ userId, device, clock, api, outbox, records, refreshers }) {
  const saveTrip = (tx, trip) => records.put(tx, 'trip', trip);
  const reload = (tx) => tx.afterCommit(() => refreshers.request('trips'));
  const queuedOf = (entries, subject) =>
    entries.filter((entry) => entry.subject === subject && !entry.refusal);

  const sendTap =
    (route, more = () => null) =>
    async ({ id, subject, payload: { stamp, ...fields } }) => {
      const time = await clock.settle(fields.occurredAt ?? fields.takenAt, stamp);
      return api.post(`/services/${subject}/${route}`, { id, ...fields, ...time, ...more() });
    };
  const thisPhone = () => ({ phoneModel: device.identify().model });

  // A step that another phone took first changes nothing, but this one has tracked since its tap.
  async function keepTrackingAfterRepeat(tx, trip, { id, payload: { status, occurredAt, stamp } }) {
    const taken = trip.events.find((event) => event.status === status && event.id !== id);
    if (!(taken?.at < likeliestAt(occurredAt, stamp))) return;
    const payload = { occurredAt, stamp };
    await outbox.add(tx, { type: ENTRIES.takeOver, subject: trip.id, payload });
  }

  async function confirmStep(tx, trip, entry) {
    await keepTrackingAfterRepeat(tx, trip, entry);
    await saveTrip(tx, trip);
    const stored = trip.events.find(({ id }) => id === entry.id);
    const isLate = trip.status === 'cancelled' && stored?.receivedAt >= trip.endedAt;
    if (!isLate || records.get(LATE_STEPS, trip.id)) return;
    await records.put(tx, LATE_STEPS, { id: trip.id, isTold: false });
  }

  async function setAsideLaterMoves(tx, refused) {
    const trip = records.get('trip', refused.subject);
    const stillHolds = ({ type, payload }) =>
      type === ENTRIES.mark && trip && !markRefusal(trip, payload.kind);
    for (const entry of queuedOf(outbox.entries(), refused.subject).filter(followsSteps)) {
      if (entry.id === refused.id || stillHolds(entry)) continue;
      await outbox.setRefusal(tx, entry, { code: SET_ASIDE });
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

  function holdsBack(earlier, move) {
    if (earlier.refusal) return false;
    const trip = records.get('trip', earlier.subject);
    // It may have stuck after the server took it.
    if (earlier.stuck && trip?.events.some(({ id }) => id === earlier.id)) return false;
    if (earlier.subject === move.subject) {
      // A step would keep, as its proof, the photo that the driver removed.
      return (
        movesTrip(earlier) || (move.type === ENTRIES.step && earlier.type === ENTRIES.removePhoto)
      );
    }
    // A driver can start one trip only after ending the last.
    if (!movesTrip(earlier) || move.payload.status !== 'en_route_pickup') return false;
    return earlier.type === ENTRIES.step || (trip?.driverId === userId && isRunning(trip.status));
  }

  const waitsItsTurn = (move, { earlier }) => earlier.some((other) => holdsBack(other, move));

  outbox.define(ENTRIES.step, {
    lane: 'actions',
    mustWait: (entry, queue) => waitsItsTurn(entry, queue) || waitsForPhoto(entry, queue.all),
    send: sendTap('status', thisPhone),
    confirm: confirmStep,
    onRefused: setAsideLaterMoves,
  });

  outbox.define(ENTRIES.cancel, {
    lane: 'actions',
    mustWait: waitsItsTurn,
    send: sendTap('cancel'),
    confirm: saveTrip,
    onRefused: setAsideLaterMoves,
  });

  // In a lane of its own, so that no step ever waits for a mark.
  outbox.define(ENTRIES.mark, {
    lane: 'marks',
    mustWait: waitsItsTurn,
    send: sendTap('marks'),
    confirm: saveTrip,
    onRefused: reload,
  });

  // Not behind the photos: until it arrives, this phone's pings move no marker.
  outbox.define(ENTRIES.takeOver, {
    lane: 'takeOver',
    send: sendTap('tracker', thisPhone),
    confirm: saveTrip,
    onRefused: reload,
  });

  outbox.define(ENTRIES.acknowledge, {
    lane: 'acknowledgements',
    send: sendTap('acknowledge'),
    confirm: saveTrip,
    onRefused: reload,
  });

  outbox.define(ENTRIES.addPhoto, {
    lane: ({ kind }) => (isRequiredKind(kind) ? 'actions' : 'optionalPhotos'),
    // A removal may be what makes room for this photo under the cap.
    mustWait: (entry, { earlier }) =>
      queuedOf(earlier, entry.subject).some(
        (other) => other.type === ENTRIES.removePhoto && !other.stuck,
      ),
    send: sendTap('photos'),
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

import { ENTRIES } from '@freight/domain/contract/names/entries';
import {
  cancelRefusal,
  removePhotoRefusal,
  stepRefusal,
  takePhotoRefusal,
} from '@freight/domain/tripFlow';
import { markOf, markRefusal } from '@freight/domain/waiting/marks';

import { refuseWith } from '../../kernel/errors.js';
import { followsSteps, LATE_STEPS, movesTrip } from './entryTypes.js';
import { unacknowledgedChanges } from './progress.js';
import { selectDrivenTrip, selectTrip } from './selectors.js';

/** What a user does to a trip. Each is checked and saved in one transaction, then sent. */
export function createTripActions({ userId, clock, store, db, outbox, records, media }) {
  const endListeners = [];

  function tapNow() {
    const { shownAt, stamp } = clock.mark();
    return { occurredAt: shownAt, stamp };
  }

  async function queueStamped(tx, entry) {
    await clock.keep(tx);
    return outbox.add(tx, entry);
  }

  function knownTrip(serviceId) {
    const trip = selectTrip(store.getState(), serviceId);
    refuseWith(!trip && 'not_found');
    return trip;
  }

  function drivenTrip(serviceId) {
    const trip = knownTrip(serviceId);
    refuseWith(trip.driverId !== userId && 'driver_only');
    return trip;
  }

  async function dropRefusedMoves(tx, serviceId) {
    for (const entry of outbox.entries()) {
      const isRefusedMove = entry.subject === serviceId && followsSteps(entry) && entry.refusal;
      if (isRefusedMove) await outbox.remove(tx, entry);
    }
  }

  async function queueMove(tx, type, serviceId, payload) {
    await dropRefusedMoves(tx, serviceId);
    await queueStamped(tx, { type, subject: serviceId, payload });
    const endsTrip = type === ENTRIES.cancel || payload.status === 'delivered';
    if (!endsTrip) return;
    for (const listener of endListeners) await listener(tx, serviceId, payload.occurredAt);
  }

  function queuePhoto(tx, serviceId, kind, mediaId, picture) {
    const tap = tapNow();
    const { takenAt = tap.occurredAt, clockStamp: stamp = tap.stamp, source, lat, lng } = picture;
    const payload = {
      kind,
      mediaId,
      takenAt: new Date(takenAt).toISOString(),
      stamp,
      source,
      lat,
      lng,
      ...picture.receipt,
    };
    return queueStamped(tx, {
      type: ENTRIES.addPhoto,
      subject: serviceId,
      payload,
      mediaIds: [mediaId],
    });
  }

  return {
    /** `listener(tx, serviceId, tappedAt)` joins the transaction of the tap that ends a trip. */
    onEnd: (listener) => void endListeners.push(listener),

    /**
     * Enters `status`. Naming the state makes a second tap change nothing. A delivery is made under
     * the terms of `shown`, the trip as the driver was asked about it.
     */
    advance(serviceId, status, shown) {
      const tap = tapNow();
      return db.transaction(async (tx) => {
        const trip = drivenTrip(serviceId);
        if (trip.status === status) return;
        const driverIsOnAnotherTrip = Boolean(selectDrivenTrip(store.getState()));
        refuseWith(stepRefusal(trip, status, { driverIsOnAnotherTrip }));
        const lastChangeId = (shown ?? trip).changes.at(-1)?.id ?? null;
        const terms = status === 'delivered' && { lastChangeId };
        await queueMove(tx, ENTRIES.step, serviceId, { status, ...tap, ...terms });
      });
    },

    cancel(serviceId, { reason, note }) {
      const payload = { reason, note: note?.trim() || undefined, ...tapNow() };
      return db.transaction(async (tx) => {
        const trip = knownTrip(serviceId);
        if (trip.status === 'cancelled') return;
        refuseWith(cancelRefusal(trip));
        await queueMove(tx, ENTRIES.cancel, serviceId, payload);
      });
    },

    mark(serviceId, kind) {
      const payload = { kind, ...tapNow() };
      return db.transaction(async (tx) => {
        const trip = drivenTrip(serviceId);
        if (markOf(trip, kind)) return;
        refuseWith(markRefusal(trip, kind));
        await queueStamped(tx, { type: ENTRIES.mark, subject: serviceId, payload });
      });
    },

    /** The driver has read this change, and those before it. One that came meanwhile still waits. */
    acknowledge(serviceId, changeId) {
      const payload = { changeId, ...tapNow() };
      return db.transaction(async (tx) => {
        if (!unacknowledgedChanges(drivenTrip(serviceId)).some(({ id }) => id === changeId)) return;
        await queueStamped(tx, { type: ENTRIES.acknowledge, subject: serviceId, payload });
      });
    },

    /** Moves the tracking from the driver's other phone to this one. */
    takeOver(serviceId) {
      const payload = tapNow();
      return db.transaction(async (tx) => {
        if (!drivenTrip(serviceId).tracker) return;
        await queueStamped(tx, { type: ENTRIES.takeOver, subject: serviceId, payload });
      });
    },

    addPhoto: (serviceId, kind, picture) =>
      media.keep(picture, (tx, mediaId) => {
        refuseWith(takePhotoRefusal(drivenTrip(serviceId), kind));
        return queuePhoto(tx, serviceId, kind, mediaId, picture);
      }),

    /** Replaces a photo that was lost or refused. The steps that waited for it then go on. */
    retakePhoto: (photoId, picture) =>
      media.keep(picture, async (tx, mediaId) => {
        const entry = outbox.find(photoId);
        refuseWith(!entry?.refusal && 'not_found');
        refuseWith(takePhotoRefusal(knownTrip(entry.subject), entry.payload.kind));
        await queuePhoto(tx, entry.subject, entry.payload.kind, mediaId, picture);
        await outbox.remove(tx, entry);
      }),

    removePhoto: (serviceId, photoId) =>
      db.transaction(async (tx) => {
        const trip = drivenTrip(serviceId);
        const photo = trip.photos.find(({ id }) => id === photoId);
        if (!photo) return;
        refuseWith(removePhotoRefusal(trip, photo));
        // The server is told even of a photo that is still queued: it may have it, unconfirmed.
        await outbox.add(tx, {
          type: ENTRIES.removePhoto,
          subject: serviceId,
          payload: { photoId },
        });
        if (outbox.find(photoId)) await outbox.remove(tx, outbox.find(photoId));
      }),

    dismissCancellation: (serviceId) => records.save(LATE_STEPS, { id: serviceId, isTold: true }),

    /** The user has read a refusal. For a step, the taps that were set aside go with it. */
    dismissRefusal: (entryId) =>
      db.transaction(async (tx) => {
        const entry = outbox.find(entryId);
        if (!entry?.refusal) return;
        await (movesTrip(entry) ? dropRefusedMoves(tx, entry.subject) : outbox.remove(tx, entry));
      }),
  };
}

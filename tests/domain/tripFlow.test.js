import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addPhotoRefusal,
  cancelRefusal,
  loadingMinutes,
  missingPhotoKinds,
  nextStatus,
  removePhotoRefusal,
  stepRefusal,
  takePhotoRefusal,
} from '@freight/domain/tripFlow';
import { PHOTO_KINDS, TRIP_ORDER, TRIP_STATUSES } from '@freight/domain/vocabulary';
import fc from 'fast-check';

const everyPhoto = PHOTO_KINDS.map((kind) => ({ kind }));

test('from each state, only the next one can be entered', () => {
  const allowed = TRIP_STATUSES.flatMap((status) =>
    TRIP_STATUSES.filter((to) => !stepRefusal({ status, photos: everyPhoto }, to)).map(
      (to) => `${status} > ${to}`,
    ),
  );
  assert.deepEqual(allowed, [
    'assigned > en_route_pickup',
    'en_route_pickup > loading',
    'loading > in_transit',
    'in_transit > delivered',
  ]);
});

test('another running trip blocks only the start', () => {
  const busy = { driverIsOnAnotherTrip: true };
  assert.equal(
    stepRefusal({ status: 'assigned', photos: [] }, 'en_route_pickup', busy),
    'driver_busy',
  );
  assert.equal(stepRefusal({ status: 'en_route_pickup', photos: [] }, 'loading', busy), null);
});

test('a trip can be cancelled until loading begins', () => {
  assert.deepEqual(
    TRIP_STATUSES.map((status) => cancelRefusal({ status })),
    [
      null,
      null,
      'cancel_needs_support',
      'cancel_needs_support',
      'service_delivered',
      'service_cancelled',
    ],
  );
});

test('a photo can be removed until its step is tapped or the trip ends', () => {
  const removableIn = (status) =>
    PHOTO_KINDS.filter((kind) => !removePhotoRefusal({ status }, { kind }));
  assert.deepEqual(removableIn('loading'), PHOTO_KINDS);
  assert.deepEqual(removableIn('in_transit'), ['delivery', 'delivery_document', 'incident']);
  assert.deepEqual([removableIn('delivered'), removableIn('cancelled')], [[], []]);
});

test('whatever a driver has tapped, the trip can be delivered, with its proof and within the cap', () => {
  const taps = {
    add(trip, kind) {
      if (!addPhotoRefusal(trip, kind)) trip.photos.push({ kind });
    },
    take(trip, kind) {
      if (!takePhotoRefusal(trip, kind)) trip.photos.push({ kind });
    },
    remove(trip, kind) {
      const place = trip.photos.findIndex((photo) => photo.kind === kind);
      if (place >= 0 && !removePhotoRefusal(trip, { kind })) trip.photos.splice(place, 1);
    },
    step(trip) {
      const next = nextStatus(trip.status);
      if (next && !stepRefusal(trip, next)) trip.status = next;
    },
  };
  const tap = fc.tuple(
    fc.constantFrom('add', 'add', 'take', 'take', 'remove', 'step'),
    fc.constantFrom(...PHOTO_KINDS),
  );
  fc.assert(
    fc.property(fc.array(tap, { maxLength: 40, size: 'max' }), (tapped) => {
      const trip = { status: 'assigned', photos: [] };
      for (const [name, kind] of tapped) taps[name](trip, kind);
      for (const status of TRIP_ORDER.slice(TRIP_ORDER.indexOf(trip.status) + 1)) {
        for (const kind of missingPhotoKinds(status, trip.photos)) taps.take(trip, kind);
        taps.step(trip);
      }
      assert.equal(trip.status, 'delivered');
      assert.ok(trip.photos.length <= 10);
      for (const kind of ['loading', 'delivery', 'delivery_document']) {
        assert.ok(
          trip.photos.some((photo) => photo.kind === kind),
          kind,
        );
      }
    }),
    { seed: 9, numRuns: 500 },
  );
});

test('loading time runs between the taps, and is never negative', () => {
  const at = (time) => `2031-03-15T${time}:00-05:00`;
  const now = Date.parse(at('16:00'));
  const arrived = { status: 'loading', occurredAt: at('08:00') };
  const departed = (time) => ({ status: 'in_transit', occurredAt: at(time) });
  assert.equal(loadingMinutes([], now), null);
  assert.equal(loadingMinutes([arrived], now), 480);
  assert.equal(loadingMinutes([arrived, departed('13:30')], now), 330);
  assert.equal(loadingMinutes([arrived, departed('07:00')], now), 0);
  const ended = (status, time) => ({ status, occurredAt: at(time) });
  assert.equal(loadingMinutes([arrived, ended('cancelled', '09:00')], now), 60);
  assert.equal(loadingMinutes([arrived, ended('cancelled', '07:00')], now), null);
  assert.equal(loadingMinutes([arrived, ended('delivered', '15:00')], now), null);
});

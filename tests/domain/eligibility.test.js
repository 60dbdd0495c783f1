import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsTrailer, offerRefusal, vehicleRefusal } from '@freight/domain/eligibility';
import { MESSAGES } from '@freight/domain/messages/index';
import { DEFAULT_REGION, regionDate, regionDateTime } from '@freight/domain/region';
import { BODY_TYPES } from '@freight/domain/vocabulary';
import fc from 'fast-check';

const now = Date.parse('2031-03-10T12:00:00Z');
const holds = (...property) => fc.assert(fc.property(...property), { seed: 3, numRuns: 500 });

// Everything fits with nothing to spare: the pickup is on the 15th at 20:00 in Bogotá.
function refusalWith({ offer, vehicle, trailer = {}, ...others }) {
  const shared = { ownerId: 'owner', status: 'approved', capacityKg: 30_000, busy: false };
  return vehicleRefusal({
    offer: {
      requiredBodyType: 'tractor',
      weightKg: 30_000,
      pickupFrom: '2031-03-16T01:00:00Z',
      ...offer,
    },
    vehicle: {
      ...shared,
      bodyType: 'tractor',
      needsTrailer: true,
      driverId: 'driver',
      driverLicenceExpiry: '2031-03-15',
      insuranceExpiry: '2031-03-15',
      ...vehicle,
    },
    trailer: trailer && { ...shared, ...trailer },
    now,
    region: DEFAULT_REGION,
    ...others,
  });
}

const FAULTS = [
  ['vehicle_not_approved', 'vehicle', { status: 'pending_review' }],
  ['wrong_body_type', 'offer', { requiredBodyType: 'flatbed' }],
  ['vehicle_too_small', 'vehicle', { capacityKg: 29_999 }],
  ['no_driver', 'vehicle', { driverId: null }],
  ['licence_expired', 'vehicle', { driverLicenceExpiry: '2031-03-14' }],
  ['insurance_expired', 'vehicle', { insuranceExpiry: '2031-03-14' }],
  ['vehicle_busy', 'vehicle', { busy: true }],
  ['trailer_of_another_owner', 'trailer', { ownerId: 'someone' }],
  ['trailer_not_approved', 'trailer', { status: 'rejected' }],
  ['trailer_too_small', 'trailer', { capacityKg: 29_999 }],
  ['trailer_busy', 'trailer', { busy: true }],
];

test('a vehicle is refused exactly when it has a fault, and for one that it has', () => {
  assert.equal(refusalWith({}), null);
  holds(fc.subarray(FAULTS, { minLength: 1, maxLength: 3 }), (faults) => {
    const changes = {};
    for (const [, part, change] of faults) changes[part] = { ...changes[part], ...change };
    const refusal = refusalWith(changes);
    assert.ok(faults.some(([code]) => code === refusal) && MESSAGES[refusal], refusal);
  });
});

test('only a tractor needs a trailer', () => {
  assert.deepEqual(BODY_TYPES.filter(needsTrailer), ['tractor']);
  assert.equal(refusalWith({ trailer: null }), 'trailer_required');
  assert.equal(refusalWith({ trailer: null, vehicle: { needsTrailer: false } }), null);
});

test('documents last until midnight in the region, of the pickup day or of today', () => {
  const midnight = '2031-03-16T05:00:00Z';
  assert.equal(refusalWith({ offer: { pickupFrom: '2031-03-16T04:59:59Z' } }), null);
  assert.equal(refusalWith({ offer: { pickupFrom: midnight } }), 'licence_expired');
  assert.equal(refusalWith({ now: Date.parse(midnight) }), 'licence_expired');
});

test('an offer can be accepted while it is open, up to the end of its window', () => {
  const offer = { status: 'open', pickupTo: new Date(now).toISOString() };
  assert.equal(offerRefusal(offer, now), null);
  assert.equal(offerRefusal(offer, now + 1), 'offer_expired');
  assert.equal(offerRefusal({ ...offer, status: 'taken' }, now + 1), 'offer_taken');
  assert.equal(offerRefusal({ ...offer, status: 'withdrawn' }, now), 'offer_withdrawn');
});

test('the region’s clock is five hours behind UTC in Bogotá, and follows summer time elsewhere', () => {
  holds(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) }), (instant) => {
    const expected = new Date(instant - 5 * 3_600_000).toISOString();
    assert.equal(regionDateTime(instant, DEFAULT_REGION), expected.slice(0, 16));
    assert.equal(regionDate(instant, DEFAULT_REGION), expected.slice(0, 10));
  });
  const madrid = { timeZone: 'Europe/Madrid' };
  assert.equal(regionDateTime('2026-01-15T22:00:00Z', madrid), '2026-01-15T23:00');
  assert.equal(regionDateTime('2026-07-15T22:00:00Z', madrid), '2026-07-16T00:00');
});

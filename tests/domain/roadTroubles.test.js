import assert from 'node:assert/strict';
import { test } from 'node:test';
import { restEndsAt, troublesOnRoad } from '@freight/domain/queue/road';
import { DEFAULT_REGION as region, regionDateTime } from '@freight/domain/region';
import { completeTerms } from '@freight/domain/roads/offerRoute';

const HOUR = 3_600_000;
const at = (time) => Date.parse(`2030-03-${time}:00-05:00`);
const now = at('10T14:00');
const HONDA = { lat: 5.2, lng: -74.74 };
const NEIVA = { lat: 2.93, lng: -75.28 };

const { terms } = completeTerms({
  originCity: 'Bogotá',
  destCity: 'Medellín',
  pickupFrom: '2030-03-10T10:00:00Z',
  pickupTo: '2030-03-12T10:00:00Z',
  deliveryBy: '2030-03-14T10:00:00Z',
});

function troublesOf({ place = HONDA, seenAt = now, edits, known = [], ...trip }) {
  const position = place && { ...place, time: seenAt, stoppedSince: trip.stoppedSince };
  const usual = { status: 'in_transit', statusChangedAt: now - 6 * HOUR, lastSignAt: seenAt };
  return troublesOnRoad(
    { ...usual, offer: { ...terms, ...edits }, position, ...trip },
    { now, region, known },
  );
}
const kindsOf = (trip) => troublesOf(trip).map(({ kind }) => kind);

test('a stop is a rest for three hours by day, and through the night from the evening on', () => {
  for (const [from, until] of [
    ['10T05:00', '10T08:00'],
    ['10T12:30', '10T15:30'],
    ['10T17:00', '11T08:00'],
    ['10T23:30', '11T09:30'],
    ['11T04:59', '11T14:59'],
  ]) {
    assert.equal(regionDateTime(restEndsAt(at(from), region), region), `2030-03-${until}`);
  }
});

test('a truck that does not move has one trouble at most, and none where it is meant to wait', () => {
  const [lately, longAgo] = [now - 2 * HOUR, now - 4 * HOUR];
  for (const [trip, kinds] of [
    [{ stoppedSince: lately, seenAt: lately }, []],
    [{ stoppedSince: longAgo }, ['stopped']],
    [{ stoppedSince: longAgo, seenAt: lately }, ['silent']],
    [{ stoppedSince: longAgo, hasArrived: true }, []],
    [{ status: 'loading', seenAt: lately }, []],
    [{ status: 'loading', seenAt: longAgo }, ['silent']],
    [{ status: 'en_route_pickup', place: null, seenAt: lately }, ['silent']],
    // It stood at the dock, left, and has not been heard of since.
    [
      {
        stoppedSince: longAgo,
        seenAt: lately - 1,
        statusChangedAt: lately,
        place: { lat: terms.originLat, lng: terms.originLng },
      },
      ['silent'],
    ],
  ]) {
    assert.deepEqual(kindsOf(trip), kinds, JSON.stringify(trip));
  }
});

test('only a loaded truck can be off its road, by a position from after it left', () => {
  assert.deepEqual(kindsOf({ place: NEIVA }), ['off_road']);
  assert.deepEqual(kindsOf({ place: NEIVA, status: 'en_route_pickup' }), []);
  assert.deepEqual(kindsOf({ place: NEIVA, seenAt: now - 2, statusChangedAt: now - 1 }), []);
});

test('an estimate that hovers around the deadline neither raises a line nor drops one', () => {
  const dueAt = (time) => ({ deliveryBy: new Date(time).toISOString() });
  const [late] = troublesOf({ edits: dueAt(now) });
  const edits = dueAt(Date.parse(late.facts.expectedAt) - HOUR / 3);
  assert.deepEqual(troublesOf({ edits }), []);
  const known = [{ ...late, since: now - HOUR }];
  assert.deepEqual(troublesOf({ edits, known }), known);
});

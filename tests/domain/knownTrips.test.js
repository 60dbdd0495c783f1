import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timeFixes } from '@freight/domain/time/fixes';
import { buildTrack, extendTrack, NEW_TRACK } from '@freight/domain/tracking/track';
import { packOdometer, unpackOdometer } from '../../server/subjects/tracking/packing.js';
import { FAULTS } from '../support/knownTrips/faults.js';
import { errorsOf, knownTrip } from '../support/knownTrips/index.js';

const tripsWith = (fault, seeds) =>
  seeds.map((seed) => knownTrip({ seed, fault, phone: 'The app, 10 m' }));
const stored = (track) =>
  JSON.parse(JSON.stringify({ ...track, odometer: unpackOdometer(packOdometer(track.odometer)) }));

for (const fault of Object.keys(FAULTS)) {
  const trips = tripsWith(fault, [1, 2, 3, 4]);

  test(`${fault}: the distance is within 2%, and the stops and gaps are the real ones`, () => {
    for (const { points, truth } of trips) {
      const { distanceShare, longStops, ...wrong } = errorsOf(buildTrack(points), truth);
      assert.ok(Math.abs(distanceShare) <= 0.02 && longStops >= 2, `${distanceShare}`);
      assert.deepEqual(wrong, { missedStops: 0, inventedStops: 0, wrongGaps: 0 });
    }
  });

  test(`${fault}: a track that is stored after every point ends the same`, () => {
    const points = trips[0].points.map((point) => ({ ...point, leadMs: 0 }));
    const bitByBit = points.reduce(
      (track, point) => stored(extendTrack(track, [point], 30)),
      NEW_TRACK,
    );
    assert.deepEqual(bitByBit, JSON.parse(JSON.stringify(extendTrack(NEW_TRACK, points, 30))));
  });

  test(`${fault}: nothing is taken for a change of clock`, () => {
    for (const { points, truth } of trips) {
      const fixes = points.map((point) => ({
        ...point,
        shown: point.time,
        receivedAt: truth.end.time,
        clockOffset: 0,
      }));
      timeFixes(fixes, points[0].time);
      assert.equal(
        fixes.filter(({ at, shown, isDoubtful }) => at !== shown || isDoubtful).length,
        0,
      );
    }
  });
}

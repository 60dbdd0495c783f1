import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '@freight/domain/distance';
import { splitPath } from '@freight/domain/tracking/path';
import { buildTrack } from '@freight/domain/tracking/track';
import { chanceOf } from '../support/knownTrips/chance.js';
import { blur } from '../support/knownTrips/faults.js';
import { BOGOTA, MINUTE, moved, north } from '../support/tracks.js';

const times = (count, valueAt) => Array.from({ length: count }, (_, at) => valueAt(at));
const parked = (minutes, metres = 0) => times(minutes, () => metres);
const driving = (minutes, from = 0, step = 1000) => times(minutes, (at) => from + at * step);
const silence = (minutes) => times(minutes - 1, () => null);

/** A fix a minute, each so many metres north of the start, or at a place, or missing. */
const fixesAt = (places, accuracyM = 10) =>
  places.flatMap((place, at) =>
    place === null ? [] : { accuracyM, ...(place.lat ? place : north(place)), time: at * MINUTE },
  );
const trackOf = (...parts) => buildTrack(fixesAt(parts.flat()));
const minutesOf = (spans) => spans.map(({ from, to }) => [from / MINUTE, to / MINUTE]);
const assertNear = (value, wanted, margin, what = '') =>
  assert.ok(Math.abs(value - wanted) <= margin, `${what} ${value} is not near ${wanted}`);

const RHYTHMS = [
  [1, 1],
  [2, 1],
  [3, 1],
  [9, 1],
  [29, 1],
  [2, 2],
  [3, 2],
  [7, 3],
  [5, 5],
  [20, 8],
  [25, 12],
];

/** Calls `check(track, what)` with a stale position of each size, direction and rhythm put in. */
function withEveryStalePosition(fixes, around, sizes, check) {
  for (const metres of sizes) {
    for (const heading of [0, 1, 2, Math.PI]) {
      for (const [good, stale] of RHYTHMS) {
        const spot = moved(around, metres, heading);
        const isStale = (at) => at % (good + stale) >= good && at < fixes.length - 2;
        const faulty = fixes.map((fix, at) => (isStale(at) ? { ...fix, ...spot } : fix));
        check(buildTrack(faulty), `${metres} m at ${heading}, ${stale} after ${good}:`);
      }
    }
  }
}

for (const [how, accuracyM, noiseM, sizes] of [
  ['exact', 10, 0, [120, 300, 1000, 2000, 3200, 80_000]],
  ['wandering', 20, 20, [120, 300, 1000, 2000, 3200, 80_000]],
  ['barely good', 90, 60, [500, 2000, 80_000]],
  ['poor', 400, 300, [2000, 5000, 80_000]],
]) {
  test(`a stale position among a parked truck's ${how} fixes adds nothing, and the stop is whole`, () => {
    const fixes = blur(fixesAt(parked(121)), chanceOf(1), noiseM).map((fix) => ({
      ...fix,
      accuracyM,
    }));
    withEveryStalePosition(fixes, BOGOTA, sizes, ({ distanceKm, stops, gaps, stop }, what) => {
      assertNear(distanceKm, 0, 0.2, what);
      assert.deepEqual([minutesOf(stops), gaps], [[[0, 120]], []], what);
      assertNear(metresBetween(stop, BOGOTA), 0, 100 + noiseM, what);
    });
  });
}

for (const kmh of [30, 60, 90]) {
  test(`a stale position adds nothing to a drive at ${kmh} km/h, and invents no stop`, () => {
    const fixes = fixesAt(driving(181, 0, (kmh * 1000) / 60));
    for (const around of [BOGOTA, north(40_250)]) {
      withEveryStalePosition(fixes, around, [0, 2200, 20_000], ({ distanceKm, stops }, what) => {
        assertNear(distanceKm, 3 * kmh, 0.02 * 3 * kmh, what);
        assert.deepEqual(stops, [], what);
      });
    }
  });
}

test('once a stale position has come twice, it does not even move the marker', () => {
  for (const metres of [300, 2000]) {
    const places = times(60, (at) => (at % 4 === 3 ? metres : 0));
    for (let count = 8; count <= places.length; count++) {
      const { latest, distanceKm, stop } = trackOf(places.slice(0, count));
      assert.deepEqual([latest.lat, distanceKm, stop.from], [BOGOTA.lat, 0, 0]);
    }
  }
});

test('wild fixes all about a parked truck are no drive, though a few lie near each other', () => {
  for (const seed of [1, 2, 3]) {
    for (const metres of [300, 1000, 3000]) {
      const chance = chanceOf(seed);
      const wild = () =>
        moved(BOGOTA, metres * chance.between(0.7, 1.5), chance.between(0, 2 * Math.PI));
      const { distanceKm, stops } = trackOf(times(241, (at) => (at % 4 === 3 ? wild() : 0)));
      assert.deepEqual([distanceKm, minutesOf(stops)], [0, [[0, 240]]], `${seed} ${metres}`);
    }
  }
});

test('a crawl is a drive, though every other fix is back in the yard and the rest are blurred', () => {
  const crawl = times(199, (at) => (at % 2 === 1 ? 0 : 300 + 30 * at));
  const fixes = fixesAt([...parked(120), ...crawl, ...driving(6, 6500, 200)], 80);
  const { distanceKm } = buildTrack(fixes.map((fix) => ({ ...fix, time: fix.time / 6 })));
  assert.equal(distanceKm, 7.5);
});

test('a stop is kept when stale positions hide the arrival and haunt the departure', () => {
  const arrival = [...driving(18), 15_000, 15_000];
  const departure = [21_000, 22_000, 20_000, 20_000, ...driving(16, 25_000)];
  const { distanceKm, stops, gaps } = trackOf(arrival, parked(26, 20_000), departure);
  assert.deepEqual([distanceKm, minutesOf(stops), gaps], [40, [[20, 45]], []]);
});

test('a real errand and back counts, however short the call and however often it is run', () => {
  for (const step of [250, 500, 1000]) {
    for (const callMinutes of [1, 3, 15]) {
      const out = driving(2000 / step - 1, step, step);
      const errand = [...out, ...parked(callMinutes, 2000), ...out.toReversed(), ...parked(20)];
      const { distanceKm, stops } = trackOf(parked(20), errand, errand, errand, driving(11));
      assert.deepEqual(
        [distanceKm, stops.length],
        [22, callMinutes > 5 ? 7 : 4],
        `${step} ${callMinutes}`,
      );
    }
  }
});

test('a long call one fix away counts, and so does the way back', () => {
  const { distanceKm, stops, latest } = trackOf(parked(30), parked(12, 500), parked(30));
  assert.deepEqual([distanceKm, stops.length, latest.lat], [1, 3, BOGOTA.lat]);
});

test('the truck can really drive to where the stale position was', () => {
  const haunted = times(61, (at) => (at % 4 === 3 ? 2000 : 0));
  const { distanceKm, stops } = trackOf(haunted, driving(3, 500, 500), parked(20, 2000));
  assert.deepEqual(
    [distanceKm, minutesOf(stops)],
    [
      2,
      [
        [0, 60],
        [64, 83],
      ],
    ],
  );
});

test('a time without fixes that ends about where it began is one stop', () => {
  for (const [minutes, metres] of [
    [480, 300],
    [480, 0],
    [480, 2500],
    [480, 6000],
    [12, 300],
    [4320, 900],
  ]) {
    const track = trackOf(driving(11), silence(minutes), driving(11, 10_000 + metres));
    assert.deepEqual([minutesOf(track.stops), track.gaps], [[[10, 10 + minutes]], []]);
    assert.equal(track.distanceKm, 20 + metres / 1000);
  }
  const { stops } = trackOf(parked(21), silence(480), parked(20, 300), driving(9, 1300));
  assert.deepEqual(minutesOf(stops), [[0, 519]]);
});

test('a time without fixes that ends far on is a gap, measured as a straight line', () => {
  for (const [minutes, km] of [
    [120, 140],
    [6, 6],
    [480, 30],
  ]) {
    const track = trackOf(driving(11), silence(minutes), driving(11, (10 + km) * 1000));
    assert.deepEqual([minutesOf(track.gaps), track.stops], [[[10, 10 + minutes]], []]);
    assert.equal(track.distanceKm, 20 + km);
    const end = { ...north((10 + km) * 1000), isAfterGap: true };
    assert.deepEqual(splitPath(track.path).gaps, [[north(10_000), end]]);
  }
});

test('poor fixes alone give no marker or distance, but tell standing from driving', () => {
  const day = [
    ...driving(30),
    ...parked(61, 30_000),
    ...driving(30, 31_000),
    ...silence(120),
    ...driving(30, 200_000),
  ];
  for (const accuracyM of [150, 500, 1200]) {
    const { latest, distanceKm, stops, gaps } = buildTrack(fixesAt(day, accuracyM));
    assert.deepEqual(
      [latest, distanceKm, stops.length, minutesOf(gaps)],
      [null, 0, 1, [[120, 240]]],
    );
    assertNear(stops[0].to - stops[0].from, 60 * MINUTE, 10 * MINUTE);
  }
});

test('indoors, a cached fix that claims to be good does not outweigh the poor ones', () => {
  const indoors = times(120, (at) => (at % 4 === 3 ? 8000 : { ...north(10_000), accuracyM: 300 }));
  const { distanceKm, stops } = trackOf(driving(11), indoors, driving(11, 10_000));
  assert.deepEqual(
    [distanceKm, stops],
    [20, [{ ...north(10_000), from: 10 * MINUTE, to: 131 * MINUTE }]],
  );
});

test('a wrong first fix costs no road', () => {
  for (const metres of [2500, 5000, 50_000, 5_000_000]) {
    for (const heading of [0, 1.5, Math.PI]) {
      const { distanceKm, path, gaps } = trackOf([moved(BOGOTA, metres, heading)], driving(11));
      assert.deepEqual(
        [distanceKm, path, gaps],
        [10, [BOGOTA, north(10_000)], []],
        `${metres} ${heading}`,
      );
    }
  }
});

test('a path stays within 1,000 points, however it zigzags and however many gaps it has', () => {
  const shuttle = times(9000, (at) => 500 * Math.abs((at % 8) - 4));
  const seldom = times(3000, (at) => [moved(north(at * 2000), 900 * (at % 2), 1.5), ...silence(6)]);
  for (const places of [shuttle, seldom.flat()]) assert.ok(trackOf(places).path.length <= 1000);
  assertNear(trackOf(shuttle).distanceKm, 4499.5, 1);
});

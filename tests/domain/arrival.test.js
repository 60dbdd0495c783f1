import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeArrival } from '@freight/domain/arrival/describe';
import { estimateArrival } from '@freight/domain/arrival/estimate';
import { estimateOnRoads, roadOfService } from '@freight/domain/arrival/onRoads';
import { departureEstimateOf, outcomeOf } from '@freight/domain/arrival/outcome';
import { findTowns } from '@freight/domain/atlas/search';
import { DEFAULT_REGION as region } from '@freight/domain/region';
import { withRests } from '@freight/domain/roads/feasibility';
import { completeTerms } from '@freight/domain/roads/offerRoute';
import { roadBetween } from '@freight/domain/roads/road';
import { createFormat } from '@freight/domain/text/format';
import fc from 'fast-check';
import { SITES } from '../support/sites.js';

const HOUR = 3_600_000;
// 08:00 in Bogotá.
const START = Date.parse('2030-03-15T13:00:00Z');
const after = (hours) => START + hours * HOUR;
const instant = (hours) => new Date(after(hours)).toISOString();
const hoursOf = (time) => (time - START) / HOUR;
const town = (name) => findTowns(name, 1)[0];

function serviceOf(originCity, destCity, { status = 'in_transit', ...terms } = {}) {
  const times = { pickupFrom: instant(0), pickupTo: instant(4), deliveryBy: instant(200) };
  const { distanceKm } = terms;
  const offer = {
    ...completeTerms({ originCity, destCity, distanceKm, ...times }).terms,
    ...terms,
  };
  return { status, statusChangedAt: instant(0), offer, road: roadOfService(offer) };
}

const seenAt = ({ lat, lng }, hours, { stoodFrom, now = hours } = {}) => ({
  position: { lat, lng, time: after(hours), stoppedSince: stoodFrom && after(stoodFrom) },
  now: after(now),
});

function alongRoad({ line }, minutes) {
  const next = Math.max(
    1,
    line.findIndex((row) => row[3] >= minutes),
  );
  const [from, to] = [line[next - 1], line[next]];
  const share = (minutes - from[3]) / (to[3] - from[3]);
  return { lat: from[0] + share * (to[0] - from[0]), lng: from[1] + share * (to[1] - from[1]) };
}

const toMedellin = serviceOf('Bogotá', 'Medellín');
const toIbague = serviceOf('Bogotá', 'Ibagué');

test('at the departure, the likeliest arrival is the drive with its rests', () => {
  for (const service of [toIbague, toMedellin]) {
    const { earliest, likeliest, latest, basis } = estimateArrival(service, { now: START });
    assert.equal(likeliest, START + withRests(service.road.drivingMinutes) * 60_000);
    assert.ok(earliest < likeliest && likeliest < latest);
    assert.equal(basis, 'in_transit');
  }
});

test('it is on time while the whole range is, and late once the likeliest time is not', () => {
  const punctualityBy = (hours) =>
    estimateArrival(serviceOf('Bogotá', 'Ibagué', { deliveryBy: instant(hours) }), { now: START })
      .punctuality;
  assert.deepEqual([7, 6, 5].map(punctualityBy), ['on_time', 'tight', 'late']);
});

test('an ordinary trip stays inside every range given on the way, through lunch and a night', () => {
  const { road } = toMedellin;
  // Hours of driving, each followed by hours of standing.
  const plan = [
    [4, 0.75],
    [4.5, 8],
    [road.drivingMinutes / 60 - 8.5, 0],
  ];
  const arrival = after(plan.flat().reduce((sum, hours) => sum + hours));
  const service = serviceOf('Bogotá', 'Medellín', { deliveryBy: instant(24) });
  let [clock, driven] = [0, 0];
  for (const [drive, stand] of plan) {
    for (let hours = 0.25; hours <= drive + stand; hours += 0.25) {
      const place = alongRoad(road, (driven + Math.min(hours, drive)) * 60);
      const stoodFrom = hours > drive ? clock + drive : undefined;
      const estimate = estimateArrival(service, seenAt(place, clock + hours, { stoodFrom }));
      assert.ok(estimate.earliest <= arrival && arrival <= estimate.latest, `${clock + hours} h`);
      assert.notEqual(estimate.punctuality, 'late', `${clock + hours} h`);
    }
    [clock, driven] = [clock + drive + stand, driven + drive];
  }
});

test('an old position widens the range, and never puts it in the past', () => {
  const place = alongRoad(toIbague.road, 120);
  const [fresh, old, lost] = [2, 4, 30].map((now) =>
    estimateArrival(toIbague, seenAt(place, 2, { now })),
  );
  assert.equal(old.likeliest, fresh.likeliest);
  assert.ok(old.latest - fresh.latest > 1.5 * HOUR);
  assert.deepEqual([lost.earliest, lost.basisAt], [after(30), after(2)]);
});

test('while loading, the delivery’s estimate allows for it, and slips as it drags on', () => {
  const loading = { ...toIbague, status: 'loading' };
  const drive = hoursOf(estimateArrival(toIbague, { now: START }).likeliest);
  const leaves = (hours) =>
    hoursOf(estimateArrival(loading, { now: after(hours) }).likeliest) - drive;
  assert.deepEqual(
    [0, 1, 6].map((hours) => leaves(hours).toFixed(1)),
    ['2.0', '2.0', '6.5'],
  );
});

test('the way to the pickup, or from another road, is guessed until its line is known', () => {
  const starting = { ...toMedellin, status: 'en_route_pickup' };
  for (const [service, from, to] of [
    [starting, 'Tunja', 'Bogotá'],
    [toMedellin, 'Cali', 'Medellín'],
  ]) {
    const seen = seenAt(town(from), 1);
    const { estimate, line } = estimateOnRoads(service, seen);
    assert.equal(estimate.remainingKm, Math.round(roadBetween(town(from), town(to)).distanceKm));
    assert.deepEqual(estimateArrival(service, { ...seen, line }), estimate);
    const guess = estimateArrival(service, seen);
    assert.deepEqual([guess.isGuessed, estimate.isGuessed], [true, false]);
    assert.ok(guess.earliest < estimate.likeliest && estimate.likeliest < guess.latest);
  }
});

test('a line to a stop that has since moved is not followed', () => {
  const seen = seenAt(town('Tunja'), 1);
  const { line } = estimateOnRoads({ ...toMedellin, status: 'en_route_pickup' }, seen);
  const moved = serviceOf('Girardot', 'Medellín', { status: 'en_route_pickup' });
  assert.equal(estimateArrival(moved, { ...seen, line }).isGuessed, true);
});

test('a truck that waits at the gate past its deadline is not late', () => {
  const service = serviceOf('Bogotá', 'Medellín', { ...SITES, deliveryBy: instant(24) });
  const waiting = estimateArrival(service, seenAt(SITES.deliverySite, 30, { stoodFrom: 22 }));
  assert.deepEqual(
    [waiting.isThere, waiting.likeliest, waiting.punctuality],
    [true, after(22), 'on_time'],
  );
  const acrossTown = estimateArrival(service, seenAt(town('Medellín'), 30, { stoodFrom: 22 }));
  assert.deepEqual([acrossTown.isThere, acrossTown.punctuality], [false, 'late']);
});

test('the driver’s mark is the arrival, until a later position is far from the stop', () => {
  const service = serviceOf('Bogotá', 'Medellín', { ...SITES, deliveryBy: instant(24) });
  const format = createFormat({ language: 'en', region });
  function told(kind, hours, seen) {
    const estimate = estimateArrival({ ...service, marks: [{ kind, at: instant(hours) }] }, seen);
    const { verdict } = describeArrival(estimate, service.offer, format, seen.now);
    return [estimate.isThere && hoursOf(estimate.likeliest), verdict];
  }
  const lostInHonda = seenAt(town('Honda'), 5, { now: 30 });
  assert.deepEqual(told('arrived_delivery', 22, lostInHonda), [22, 'On time']);
  assert.deepEqual(told('unloading_started', 25, { now: after(30) }), [25, 'Arrived late']);
  assert.deepEqual(told('arrived_delivery', 22, seenAt(town('Bello'), 30)), [22, 'On time']);
  assert.deepEqual(told('arrived_delivery', 22, seenAt(town('Honda'), 30)), [
    false,
    'Running late',
  ]);
  assert.deepEqual(told('loading_started', 0, lostInHonda), [false, 'Running late']);
});

test('on a move across town, standing at the pickup is not being at the delivery', () => {
  const service = serviceOf('Funza', 'Mosquera, Cundinamarca');
  const standingIn = (point) =>
    estimateArrival(service, seenAt(point, 1, { stoodFrom: 0.5 })).isThere;
  assert.deepEqual([town('Funza'), town('Mosquera, Cundinamarca')].map(standingIn), [false, true]);
});

test('there is no estimate without a start, a first position or a road, nor after the end', () => {
  const services = [
    ...['assigned', 'en_route_pickup', 'delivered', 'cancelled'].map((status) => ({
      ...toIbague,
      status,
    })),
    serviceOf('Bogotá', 'Leticia', { distanceKm: 1500 }),
  ];
  for (const service of services)
    assert.equal(estimateOnRoads(service, { now: START }).estimate, null);
});

test('a service that a phone stored without its road still has an estimate', () => {
  const { road, ...stored } = toMedellin;
  const { earliest, latest } = estimateArrival(stored, { now: START });
  const byRoad = START + withRests(road.drivingMinutes) * 60_000;
  assert.ok(earliest < byRoad && byRoad < latest);
});

test('from anywhere and at any time, the three times are in order', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const hours = between(-5, 90);
  const cases = fc.record({
    status: fc.constantFrom('en_route_pickup', 'loading', 'in_transit'),
    point: fc.record({ lat: between(-4, 12), lng: between(-79, -67) }),
    ...{ seen: hours, now: hours, stoodFrom: fc.option(hours) },
  });
  const isInOrder = ({ status, point, seen, ...times }) => {
    const input = seenAt(point, seen, times);
    const { earliest, likeliest, latest, isThere } = estimateArrival(
      { ...toMedellin, status },
      input,
    );
    return earliest <= likeliest && likeliest <= latest && (isThere || likeliest > input.now - 1);
  };
  fc.assert(fc.property(cases, isInOrder), { seed: 17, numRuns: 500 });
});

test('it is told as a range, with the age of its position', () => {
  const seen = seenAt(alongRoad(toIbague.road, 120), 2, { now: 2.2 });
  const format = createFormat({ language: 'es', region });
  assert.deepEqual(
    describeArrival(estimateArrival(toIbague, seen), toIbague.offer, format, seen.now),
    {
      when: 'Hoy, 12:00 – 14:00',
      verdict: 'A tiempo',
      tone: 'success',
      basis: 'Última posición: hace 12 min',
    },
  );
});

test('the departure’s estimate is judged by when the truck reached the yard, not by the signature', () => {
  const departureEstimate = departureEstimateOf(toIbague, new Date(START));
  const stop = (name, from, to) => ({ ...town(name), from: instant(from), to: instant(to) });
  const arrivalOf = (stops, changes) => {
    const events = [
      { status: 'in_transit', at: instant(0) },
      { status: 'delivered', at: instant(9) },
    ];
    return outcomeOf({ ...toIbague, departureEstimate, events, ...changes }, stops).arrival;
  };
  const lunch = stop('Melgar', 3, 4);
  const expectedMinutes = withRests(toIbague.road.drivingMinutes);
  assert.deepEqual(arrivalOf([lunch, stop('Ibagué', 6, 7), stop('Ibagué', 7.2, 9)]), {
    at: after(6),
    source: 'track',
    errorMinutes: 360 - expectedMinutes,
    isInRange: true,
  });
  assert.deepEqual(arrivalOf([lunch]), {
    at: after(9),
    source: 'delivered',
    errorMinutes: 540 - expectedMinutes,
    isInRange: false,
  });
  const { at, source } = arrivalOf([lunch], {
    marks: [{ kind: 'arrived_delivery', at: instant(7) }],
  });
  assert.deepEqual([at, source], [after(7), 'mark']);
  assert.equal(arrivalOf([], { offer: toMedellin.offer }).errorMinutes, null);
});

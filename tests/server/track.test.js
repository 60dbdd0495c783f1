import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { DAY, fixturesFor, HOUR } from '../support/fixtures.js';
import { startServer } from '../support/server.js';
import { BOGOTA, MINUTE, north, northbound, pingOf } from '../support/tracks.js';

let server, make;
before(async () => {
  server = await startServer();
  make = fixturesFor(server);
});
after(() => server.stop());

const now = () => server.context.now();
const placeOf = ({ lat, lng }) => ({ lat, lng });

async function startTrip() {
  const driver = await make.driverWithTruck();
  const { id } = await make.service(driver, 'en_route_pickup');
  const track = () => driver.ok.get(`/services/${id}/track`);
  return {
    track,
    async send(fixes, more) {
      for (let from = 0; from < fixes.length; from += 50) {
        const pings = fixes.slice(from, from + 50).map(pingOf);
        const { rejected } = await driver.ok.post(`/services/${id}/pings`, { pings, ...more });
        assert.deepEqual(rejected, []);
      }
    },
    /** The live marker, which must be where the track ends. */
    async marker() {
      const { latest } = await driver.ok.get(`/services/${id}/position`);
      assert.deepEqual(placeOf((await track()).latest), placeOf(latest));
      return latest;
    },
  };
}

test('a trip without pings has an empty track', async () => {
  const trip = await startTrip();
  assert.deepEqual(await trip.track(), {
    latest: null,
    distanceKm: 0,
    isDoubtful: false,
    path: [],
    stops: [],
  });
});

test('a backlog that comes after the newest ping never moves the marker back', async () => {
  const trip = await startTrip();
  const fixes = northbound({ startAt: now() - HOUR, count: 151, everyMs: 10_000, kmh: 72 });
  await trip.send(fixes.slice(-1));
  await trip.send(fixes.slice(0, -1));
  assert.deepEqual(placeOf(await trip.marker()), north(30_000));
  assert.equal((await trip.track()).distanceKm, 30);
});

for (const [name, aheadMs] of [
  ['six years', 6 * 365 * DAY],
  ['twelve hours', 12 * HOUR],
]) {
  test(`a ping dated ${name} ahead does not freeze the marker`, async () => {
    const trip = await startTrip();
    const fixes = northbound({ startAt: now() - MINUTE, count: 3, everyMs: 20_000, kmh: 72 });
    await trip.send([fixes[0], { ...north(9000), time: now() + aheadMs }]);
    for (const fix of fixes.slice(1)) {
      await trip.send([fix]);
      assert.deepEqual(placeOf(await trip.marker()), placeOf(fix));
    }
    assert.equal((await trip.track()).distanceKm, 0.8);
  });
}

for (const [name, errorMs] of [
  ['fast', HOUR],
  ['slow', -HOUR],
]) {
  test(`a phone whose clock is an hour ${name} is seen moving, with a true age`, async () => {
    const trip = await startTrip();
    const startAt = now() + errorMs - 12 * MINUTE;
    for (const fix of northbound({ startAt, count: 3, everyMs: MINUTE, kmh: 60 })) {
      await trip.send([fix], { sentAt: make.timeIn(errorMs) });
      assert.deepEqual(placeOf(await trip.marker()), placeOf(fix));
    }
    for (const latest of [await trip.marker(), (await trip.track()).latest]) {
      assert.equal(Date.parse(latest.recordedAt), startAt + 2 * MINUTE);
      assert.equal(Math.floor(latest.ageSeconds / 60), 10);
    }

    await trip.send([{ ...north(2500), time: now() }], { sentAt: make.timeIn() });
    assert.deepEqual(placeOf(await trip.marker()), north(2500), 'after the clock is put right');
  });
}

test('a ping dated over a day before the accept adds nothing', async () => {
  const trip = await startTrip();
  await trip.send([{ ...north(9000), time: now() - 2 * DAY }]);
  assert.equal((await trip.track()).latest, null);
});

for (const [name, accuracyM] of [
  ['a poor fix', 2000],
  ['a jump that claims to be accurate', 5],
]) {
  test(`${name} 10 km from a parked truck changes neither marker nor distance`, async () => {
    const trip = await startTrip();
    const parked = northbound({ startAt: now() - HOUR, count: 12, everyMs: MINUTE });
    await trip.send(parked.slice(0, 10));
    await trip.send([{ ...parked[10], ...north(10_000), accuracyM }]);
    assert.deepEqual(placeOf(await trip.marker()), BOGOTA);

    await trip.send(parked.slice(11));
    const { distanceKm, stops } = await trip.track();
    const [from, to] = [parked[0], parked[11]].map(({ time }) => new Date(time).toISOString());
    assert.deepEqual([distanceKm, stops], [0, [{ ...BOGOTA, from, to }]]);
  });
}

test('a wrong first fix is outvoted, and leaves no line across the ocean', async () => {
  const trip = await startTrip();
  const fixes = northbound({ startAt: now() - HOUR, count: 5, everyMs: MINUTE, kmh: 60 });
  await trip.send([{ lat: 0, lng: 0, time: fixes[0].time - MINUTE }]);
  for (const fix of fixes) await trip.send([fix]);

  assert.deepEqual(placeOf(await trip.marker()), north(4000));
  const { distanceKm, path } = await trip.track();
  assert.deepEqual([distanceKm, path], [2, [north(2000), north(4000)]]);
});

test('the track is the same in whatever order its pings arrive', async () => {
  const fixes = northbound({ startAt: now() - 3 * HOUR, count: 120, everyMs: MINUTE, kmh: 60 });
  fixes[30] = { ...fixes[30], lng: -73 };
  fixes[70] = { ...fixes[70], lng: -74.1, accuracyM: 900 };
  const orders = fc.shuffledSubarray(fixes, { minLength: fixes.length });

  for (const order of fc.sample(orders, { numRuns: 4, seed: 4 })) {
    const trip = await startTrip();
    await trip.send(order);
    const { distanceKm, path } = await trip.track();
    assert.deepEqual([distanceKm, path], [119, [BOGOTA, north(119_000)]]);
    assert.deepEqual(placeOf(await trip.marker()), north(119_000));
  }
});

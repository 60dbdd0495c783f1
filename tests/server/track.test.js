import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { buildTrack } from '@freight/domain/tracking/track';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { pings, positions, tracks } from '../../server/db/schema/pings.js';
import { applyRetention } from '../../server/workflows/retention.js';
import { DAY, fixturesFor, HOUR } from '../support/fixtures.js';
import { FAULTS } from '../support/knownTrips/faults.js';
import { knownTrip } from '../support/knownTrips/index.js';
import { startServer } from '../support/server.js';
import { BOGOTA, MINUTE, north, northbound, pingOf } from '../support/tracks.js';

let server, make;
before(async () => {
  server = await startServer();
  make = fixturesFor(server);
});
after(() => server.stop());

const now = () => server.context.now();
const iso = (time) => new Date(time).toISOString();
const placeOf = ({ lat, lng }) => ({ lat, lng });

async function startTrip() {
  const driver = await make.driverWithTruck();
  const { id } = await make.service(driver, 'en_route_pickup');
  const track = () => driver.ok.get(`/services/${id}/track`);
  return {
    id,
    driver,
    track,
    rowsOf: (table) => server.context.db.select().from(table).where(eq(table.serviceId, id)),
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
    gaps: [],
    stoppedSince: null,
    lastFixAt: null,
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

test('a wrong first fix costs no road, and leaves no line across the ocean', async () => {
  const trip = await startTrip();
  const fixes = northbound({ startAt: now() - HOUR, count: 5, everyMs: MINUTE, kmh: 60 });
  await trip.send([{ lat: 0, lng: 0, time: fixes[0].time - MINUTE }]);
  for (const fix of fixes) await trip.send([fix]);

  assert.deepEqual(placeOf(await trip.marker()), north(4000));
  const { distanceKm, path } = await trip.track();
  assert.deepEqual([distanceKm, path], [4, [BOGOTA, north(4000)]]);
});

const batchesOf = (fixes, size) =>
  Array.from({ length: Math.ceil(fixes.length / size) }, (_, at) =>
    fixes.slice(at * size, (at + 1) * size),
  );

/** A trip on which these fixes, which begin at time 0, have just been recorded. */
async function driven(fixes) {
  const trip = await startTrip();
  const startAt = now();
  server.clock.advance(fixes.at(-1).time);
  return [trip, fixes.map((fix) => ({ ...fix, time: startAt + fix.time }))];
}

const shuffled = (items, seed) =>
  fc.sample(fc.shuffledSubarray(items, { minLength: items.length }), { numRuns: 1, seed })[0];

const ORDERS = [
  (fixes, size) => batchesOf(fixes, size),
  (fixes, size) => batchesOf(fixes.toReversed(), size),
  (fixes, size, seed) => shuffled(batchesOf(fixes, size), seed),
  (fixes, size, seed) => batchesOf(shuffled(fixes, seed), size),
  // Signal comes and goes, and each backlog is sent newest first.
  (fixes, size) => batchesOf(fixes, 230).flatMap((part) => batchesOf(part.toReversed(), size)),
];

test('any order and batching gives the same track, however often it is read on the way', async () => {
  const ways = fc.record({
    seed: fc.nat(),
    fault: fc.constantFrom(...Object.keys(FAULTS)),
    size: fc.integer({ min: 17, max: 50 }),
    atOnce: fc.integer({ min: 1, max: 2 }),
    readEvery: fc.integer({ min: 2, max: 9 }),
    isTimed: fc.boolean(),
  });
  for (const [run, way] of fc.sample(ways, { numRuns: 10, seed: 4 }).entries()) {
    const { seed, fault, size, atOnce, readEvery, isTimed } = way;
    const [trip, fixes] = await driven(
      knownTrip({ seed, fault, phone: 'The app, 10 m', startAt: 0 }).points,
    );
    const batches = ORDERS[run % ORDERS.length](fixes, size, seed);
    for (const [turn, together] of batchesOf(batches, atOnce).entries()) {
      const sending = together.map((batch) => trip.send(batch, { isTimed }));
      await Promise.all([...sending, turn % readEvery === 0 && trip.track()]);
    }

    const { latest, distanceKm, path, stops, gaps } = buildTrack(fixes);
    const spans = (list) =>
      list.map((span) => ({ ...span, from: iso(span.from), to: iso(span.to) }));
    const position = await trip.driver.ok.get(`/services/${trip.id}/position`);
    const track = await trip.track();
    assert.deepEqual(track, { ...track, distanceKm, path, stops: spans(stops), gaps: spans(gaps) });
    assert.deepEqual(
      [position.latest.recordedAt, position.distanceKm, position.stoppedSince],
      [iso(latest.time), distanceKm, track.stoppedSince],
    );
  }
});

test('with nobody asking, a backlog reaches the figures, the watchers and the kept track', async (t) => {
  const leg = { startAt: 0, count: 150, everyMs: 10_000, kmh: 72 };
  const [trip, fixes] = await driven([
    ...northbound(leg),
    ...northbound({ ...leg, startAt: 25 * MINUTE, kmh: -72, from: north(30_000) }),
    ...northbound({ startAt: 50 * MINUTE, count: 90, everyMs: MINUTE }),
  ]);
  const socket = await trip.driver.connect();
  t.after(() => socket.close());
  await trip.send(fixes.toReversed(), { isTimed: true });

  const event = await socket.waitFor('service:position', ({ distanceKm }) => distanceKm === 60);
  const [{ distanceKm, stoppedSince }] = await trip.rowsOf(positions);
  const arrival = iso(fixes[300].time);
  assert.deepEqual([distanceKm, iso(stoppedSince), event.stoppedSince], [60, arrival, arrival]);

  await server.context.db.delete(pings).where(eq(pings.serviceId, trip.id));
  assert.equal((await trip.track()).distanceKm, 60, 'the pings that it has taken in are not read');
});

test('9,000 pings that alternate between two points 300 m apart are one stop', async () => {
  const [trip, fixes] = await driven(
    Array.from({ length: 9000 }, (_, at) => ({ ...north(300 * (at % 2)), time: at * 10_000 })),
  );
  await trip.send(fixes);
  const { distanceKm, stops } = await trip.track();
  assert.deepEqual([distanceKm, stops.length], [0, 1]);
});

test('a truck with only poor fixes is not silent, and is seen to stand', async () => {
  const [trip, fixes] = await driven(northbound({ startAt: 0, count: 41, everyMs: MINUTE }));
  await trip.send(fixes.map((fix) => ({ ...fix, accuracyM: 300 })));
  const { latest, stoppedSince, lastFixAt } = await trip.track();
  assert.deepEqual(
    [latest, stoppedSince, lastFixAt],
    [null, iso(fixes[0].time), iso(fixes[40].time)],
  );
  assert.equal((await (await make.agent()).ok.get(`/ops/services/${trip.id}`)).isSilent, false);
});

test('a kept track loses what retention deletes', async () => {
  const [trip, fixes] = await driven(
    northbound({ startAt: 0, count: 301, everyMs: MINUTE, kmh: 60 }),
  );
  await trip.send(fixes);
  assert.equal((await trip.track()).distanceKm, 300);
  const keptMs = server.context.settings.positionRetentionDays * DAY;

  server.clock.set(fixes[50].time + keptMs - MINUTE / 2);
  await applyRetention(server.context);
  await trip.driver.signInAgain();
  assert.deepEqual((await trip.track()).path, [north(50_000), north(300_000)]);
  server.clock.advance(DAY);
  await applyRetention(server.context);
  assert.deepEqual(await trip.rowsOf(tracks), []);
});

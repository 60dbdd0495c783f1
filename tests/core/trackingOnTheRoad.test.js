import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { selectOwnTracking } from '../../mobile/app/services/features/tracking/selectors.js';
import { startingAt } from '../../scripts/lib/fixes.js';
import { readFixes } from '../../scripts/lib/readFixes.js';
import { startDrivingPhone } from '../support/drivingPhone.js';
import { fixturesFor, HOUR } from '../support/fixtures.js';
import { driveMeteredHour } from '../support/meteredHour.js';
import { startServer } from '../support/server.js';
import { MINUTE, north, northbound } from '../support/tracks.js';
import { waitFor } from '../support/waitFor.js';

const { FIELD_DATA } = process.env;

let server, make;
before(async () => {
  server = await startServer();
  make = fixturesFor(server);
});
after(() => server.stop());

const now = () => server.clock.now();

for (const [where, market] of [
  ['in the background', { isActive: false, offersAnHour: 60 }],
  ['after Android has killed the app', { isActive: false, isKilled: true, offersAnHour: 60 }],
  ['on screen, in a busy market,', { isActive: true, offersAnHour: 400 }],
]) {
  test(`an hour at 80 km/h ${where} takes under 150 KB, with the position under 90 s old`, async (t) => {
    for (let count = 0; count < 25; count += 1) await make.offer();
    const { bytes, requests, offerNotices } = await driveMeteredHour(t, server, make, market);
    t.diagnostic(`${bytes} bytes, ${requests} requests`);
    assert.ok(requests <= 100, `${requests} requests`);
    assert.ok(bytes <= 150_000, `${bytes} bytes`);
    // One every five minutes.
    assertBetween(offerNotices, 11, 13);
  });
}

test('a socket is renewed only by a token of its own session', async () => {
  const [ana, luis] = [await make.person(), await make.person()];
  const client = await ana.connect();
  const [socket] = await server.context.realtime.io.local.in(`user:${ana.id}`).fetchSockets();
  const { expiresAt } = socket.data;
  server.clock.advance(MINUTE);
  (await luis.connect()).close();
  for (const token of [luis.accessToken, 'forged', { not: 'text' }])
    client.emit('session:renew', token);
  await client.emitWithAck('service:watch', {});
  client.close();
  assert.equal(socket.data.expiresAt, expiresAt);
});

async function replay(t, fixes) {
  const trip = await startDrivingPhone(t, server, make);
  trip.phone.setOffline(true);
  await trip.drive(startingAt(fixes, now() + 1000));
  await trip.phone.restart();
  trip.phone.setOffline(false);
  await waitFor(() => trip.waiting() === 0);
  const track = await trip.track();
  assert.equal(selectOwnTracking(trip.phone.state).distanceKm, track.distanceKm);
  const stopMs = track.stops.map(({ from, to }) => Date.parse(to) - Date.parse(from));
  const pings = (await trip.stored()).length;
  t.diagnostic(`${pings} pings, ${track.distanceKm} km`);
  return { ...track, pings, longestStopMs: Math.max(...stopMs) };
}

const assertBetween = (value, least, most) =>
  assert.ok(value >= least && value <= most, `${value} is not between ${least} and ${most}`);

test('drift at a long stop adds no distance, and the stop is found', async (t) => {
  const leg = { count: 21, everyMs: 30_000, kmh: 60 };
  const dock = north(10_000);
  const drift = Array.from({ length: 160 }, (_, index) => {
    const accuracyM = index % 5 === 0 ? 900 : 35;
    const time = 10 * MINUTE + (index + 1) * 30_000;
    return { ...north(accuracyM * 0.8 * Math.sin(index), dock), accuracyM, time };
  });
  const { distanceKm, stops, longestStopMs } = await replay(t, [
    ...northbound({ ...leg, startAt: 0 }),
    ...drift,
    ...northbound({ ...leg, startAt: 91 * MINUTE, from: dock }),
  ]);
  assert.deepEqual([distanceKm, stops.length], [20, 1]);
  assertBetween(longestStopMs, 79 * MINUTE, 82 * MINUTE);
});

describe('recorded tracks', { skip: !FIELD_DATA && 'FIELD_DATA is not set' }, () => {
  const recorded = async (t, name) =>
    replay(t, await readFixes(path.join(FIELD_DATA, 'tracks', name)));

  test('a car in a city makes 64 to 68 pings', async (t) => {
    const { pings, distanceKm } = await recorded(t, 'city-1hz.csv');
    assertBetween(pings, 64, 68);
    assertBetween(distanceKm, 12.5, 13.7);
  });

  test("a noisy phone's day is 78 to 95 km, with a stop of over an hour", async (t) => {
    const { distanceKm, longestStopMs } = await recorded(t, 'noisy-phone-30s.csv');
    assertBetween(distanceKm, 78, 95);
    assert.ok(longestStopMs > HOUR, `${longestStopMs} ms`);
  });

  test('a bus that stops and goes keeps its distance', async (t) => {
    assertBetween((await recorded(t, 'stop-and-go-22s.csv')).distanceKm, 19.5, 21.4);
  });
});

test('the drive command takes a service from assigned to delivered', async () => {
  server.clock.set(Date.now());
  const driver = await make.driverWithTruck('rehearsal');
  const { lat: destLat, lng: destLng } = north(20_000);
  const { id } = await make.service(driver, 'assigned', { destLat, destLng });
  const script = fileURLToPath(new URL('../../scripts/drive.js', import.meta.url));
  const options = ['--server', server.url, '--as', 'rehearsal', '--speed', '9999', '--deliver'];
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...options]);

  assert.match(stdout, /The server has (19\.[89]|20\.0) km/);
  assert.equal((await driver.ok.get(`/services/${id}`)).status, 'delivered');
});

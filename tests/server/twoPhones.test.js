import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startClockedTrip } from '../support/clockedTrip.js';
import { startMarketplace } from '../support/marketplace.js';
import { assertRefused } from '../support/refusals.js';
import { MINUTE, north, northbound } from '../support/tracks.js';

const { server, make } = await startMarketplace();
const { clock } = server;

const road = (km) =>
  northbound({ startAt: clock.now() + MINUTE, count: km + 1, everyMs: MINUTE, kmh: 60 });
const atHome = (fixes) => fixes.map((fix) => ({ ...fix, ...north(-2000) }));

async function startTrip(status) {
  const trip = await startClockedTrip(server, make, status);
  const [first, second] = [trip.phone, await trip.otherPhone()];
  async function assertDrove(fixes) {
    const { distanceKm, latest } = await trip.track();
    const { lat } = fixes.at(-1);
    assert.deepEqual(
      [distanceKm, latest.lat, (await trip.marker()).lat],
      [fixes.length - 1, lat, lat],
    );
  }
  return { ...trip, first, second, assertDrove };
}

test('only the phone that tapped Start moves the truck, also through a gap in its fixes', async () => {
  const { first, second, assertDrove } = await startTrip();
  const fixes = road(60);
  await first.drive(fixes.slice(0, 10));
  const reply = await second.drive(atHome(fixes.slice(0, 15)));
  await first.drive(fixes.slice(15));
  await second.drive(atHome(road(5)));

  assert.deepEqual(reply, { rejected: [], serviceStatus: 'in_transit', isTrackedElsewhere: true });
  await assertDrove(fixes);
});

test("a take-over counts from its tap, however late it and the first phone's pings arrive", async () => {
  const { path, owner, first, second, assertDrove } = await startTrip();
  const fixes = road(60);
  first.record(fixes.slice(0, 30));
  const takeOver = { id: randomUUID(), occurredAt: make.timeIn(1000), phoneModel: 'Moto G24' };
  first.record(atHome(fixes.slice(30)));
  await second.drive(fixes.slice(30));
  await first.flush();

  const service = await second.client.ok.post(`${path}/tracker`, takeOver);
  assert.equal(service.tracker.phoneModel, 'Moto G24');
  await assertDrove(fixes);

  const back = await first.client.ok.post(`${path}/tracker`, {
    id: randomUUID(),
    occurredAt: make.timeIn(),
  });
  assert.deepEqual(await second.client.ok.post(`${path}/tracker`, takeOver), back);
  await assertRefused(owner.post(`${path}/tracker`, takeOver), 403, 'driver_only');
});

test('a take-over still counts when it arrives ahead of the Start that it followed', async () => {
  const { path, first, second, assertDrove } = await startTrip('assigned');
  const [startedAt, fixes] = [first.shown(), road(20)];
  first.record(fixes.slice(0, 10));
  await second.client.ok.post(`${path}/tracker`, {
    id: randomUUID(),
    occurredAt: make.timeIn(1000),
  });
  second.record(fixes.slice(10));

  await first.step('en_route_pickup', startedAt);
  await Promise.all([first.flush(), second.flush()]);
  await assertDrove(fixes);
});

test('a step already taken counts as done, and a later one moves the tracking', async () => {
  const { path, driver, first, second, assertDrove } = await startTrip('loading');
  const before = await driver.ok.get(path);
  assert.deepEqual(await second.step('en_route_pickup'), before);
  assert.deepEqual(await second.step('loading'), before);

  const fixes = road(20);
  await first.drive(fixes.slice(0, 10));
  await second.photograph('loading');
  await second.step('in_transit');
  await first.drive(atHome(fixes.slice(10)));
  await second.drive(fixes.slice(10));
  await assertDrove(fixes);
  assert.equal((await make.driveTo(second.client, before, 'delivered')).status, 'delivered');
});

test('before Start arrives the first phone to ping tracks, and then the one that tapped it', async () => {
  const { first, second, assertDrove, marker } = await startTrip('assigned');
  const [startedAt, fixes] = [make.timeIn(), road(10)];
  await second.drive(atHome(fixes));
  await first.drive(fixes);
  assert.equal((await marker()).lat, north(-2000).lat);

  await first.step('en_route_pickup', startedAt);
  await assertDrove(fixes);
});

test('when the tracking phone signs out, the other is told, and takes over by pinging', async (t) => {
  const { first, second, assertDrove } = await startTrip();
  const socket = await second.client.connect();
  t.after(() => socket.close());
  const fixes = road(20);
  await first.drive(fixes.slice(0, 10));
  await second.drive(atHome(fixes.slice(0, 10)));

  await server.anonymous.ok.post('/auth/sign-out', { refreshToken: first.client.refreshToken });
  await socket.waitFor('service:changed', ({ tracker }) => tracker === null);
  const reply = await second.drive(fixes.slice(10));
  assert.equal(reply.isTrackedElsewhere, undefined);
  await assertDrove(fixes);
});

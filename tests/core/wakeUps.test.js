import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPings, startDrivingPhone } from '../support/drivingPhone.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { refuseSteps } from '../support/refusals.js';
import { MINUTE, timesOf } from '../support/tracks.js';
import { waitFor } from '../support/waitFor.js';

const { server, make } = await startMarketplace();

/** Delivered with no signal; then the phone is pocketed, and the system kills the app. */
async function deliverAndPocket(t, { timing, beforeKill } = {}) {
  const trip = await startDrivingPhone(t, server, make, { timing });
  const { phone, driver, id } = trip;
  const { wakeUps, tray } = phone.hardware;
  phone.setOffline(true);
  const fixes = trip.road(2, MINUTE);
  await trip.drive(fixes);
  for (const kind of ['delivery', 'delivery_document']) await phone.photograph(trip, kind);
  await phone.tap(trip, 'delivered');
  phone.setActive(false);
  await waitFor(() => !trip.gps.isStarted && tray.has('unsent-proof'));
  await beforeKill?.(phone);
  phone.kill();
  phone.link.setOffline(false);

  return {
    ...trip,
    fixes,
    wakeUps,
    tray,
    /** Starts the app for the task, and destroys it the moment that the task ends. */
    async wake() {
      phone.launch();
      await wakeUps.fire();
      phone.kill();
    },
    async onServer() {
      const { status, photos } = await driver.ok.get(`/services/${id}`);
      return [status, ...photos.map(({ kind }) => kind).sort()];
    },
  };
}

const ON_THE_ROAD = ['in_transit', 'loading'];
const PROVEN = ['delivered', 'delivery', 'delivery_document', 'loading'];

test('a wake-up sends the proof and pings of a killed app once, and is the last', async (t) => {
  const trip = await deliverAndPocket(t);
  assert.equal(trip.wakeUps.isRequested, true);
  assert.deepEqual(await trip.onServer(), ON_THE_ROAD);

  server.clock.advance(3 * HOUR);
  await trip.wake();
  assert.deepEqual(await trip.onServer(), PROVEN);
  assert.deepEqual(
    timesOf(await trip.stored()),
    trip.fixes.map(({ time }) => time),
  );
  assert.equal(trip.wakeUps.isRequested, false);
  assert.equal(trip.tray.has('unsent-proof'), false);
});

test('a wake-up outlasts a weak signal that loses the first replies to everything', async (t) => {
  const trip = await deliverAndPocket(t);
  const tries = new Map();
  trip.phone.link.intercept = ({ path }) => {
    tries.set(path, (tries.get(path) ?? 0) + 1);
    return tries.get(path) <= 2 ? 'dropReply' : undefined;
  };
  await trip.wake();
  assert.deepEqual(await trip.onServer(), PROVEN);
  assert.equal((await trip.stored()).length, 2);
  assert.equal(trip.wakeUps.isRequested, false);
});

test('a wake-up on a network that leads nowhere ends, and keeps the request and the warning', async (t) => {
  const trip = await deliverAndPocket(t, { timing: { wakeUpSending: 200 } });
  trip.phone.link.setOffline(true);
  await trip.wake();
  assert.deepEqual([trip.wakeUps.isRequested, trip.wakeUps.requests], [true, 1]);
  assert.equal(trip.tray.get('unsent-proof').title, 'Your proof has not been sent yet');
});

test('a wake-up that the system cuts short is finished by the next', async (t) => {
  const trip = await deliverAndPocket(t);
  const { phone } = trip;
  await new Promise((resolve) => {
    phone.link.intercept = ({ path }) => {
      if (!path.endsWith('/photos')) return undefined;
      resolve();
      return 'dropReply';
    };
    phone.launch();
    trip.wakeUps.fire();
  });
  phone.kill();
  assert.equal(trip.wakeUps.isRequested, true);

  phone.link.intercept = () => undefined;
  await trip.wake();
  assert.deepEqual(await trip.onServer(), PROVEN);
});

test('pings alone keep the wake-ups coming', async (t) => {
  const trip = await deliverAndPocket(t);
  const { phone } = trip;
  phone.link.intercept = (request) => (isPings(request) ? 'dropRequest' : undefined);
  await phone.launch();
  await phone.untilSent();
  phone.kill();
  assert.equal(trip.wakeUps.isRequested, true);

  phone.link.intercept = () => undefined;
  await trip.wake();
  assert.equal((await trip.stored()).length, 2);
  assert.equal(trip.wakeUps.isRequested, false);
});

test('a refusal during a wake-up takes the place of the warning, and ends the wake-ups', async (t) => {
  const trip = await deliverAndPocket(t);
  await make.cancelAsAgent(trip);
  trip.phone.link.intercept = refuseSteps;
  await trip.wake();
  assert.equal(trip.tray.get('unsent-proof').title, 'Something you saved was not accepted');
  assert.equal(trip.wakeUps.isRequested, false);
});

test('a wake-up that meets a cancellation says so, and does not pass for a delivery', async (t) => {
  const trip = await deliverAndPocket(t);
  await make.cancelAsAgent(trip);
  await trip.wake();
  assert.equal(trip.tray.get('unsent-proof').title, 'Your service was cancelled');
});

test('a step that waits for a retake ends the wake-ups, and leaves the warning', async (t) => {
  const trip = await deliverAndPocket(t);
  trip.phone.hardware.keptFiles.clear();
  await trip.wake();
  assert.deepEqual(await trip.onServer(), ON_THE_ROAD);
  assert.equal(trip.wakeUps.isRequested, false);
  assert.equal(trip.tray.has('unsent-proof'), true);
});

test('sign-out ends the wake-ups, and one that comes anyway sends nothing', async (t) => {
  const trip = await deliverAndPocket(t, { beforeKill: (phone) => phone.core.signOut() });
  const sent = () => trip.phone.link.requests.filter(({ path }) => path !== '/auth/sign-out');
  assert.equal(trip.wakeUps.isRequested, false);

  const before = sent().length;
  trip.wakeUps.isRequested = true;
  await trip.wake();
  assert.equal(sent().length, before);
  assert.equal(trip.wakeUps.isRequested, false);
  assert.deepEqual(await trip.onServer(), ON_THE_ROAD);
});

test('one request lasts a whole trip, and ends with a delivery that has signal', async (t) => {
  const trip = await startDrivingPhone(t, server, make);
  const { phone } = trip;
  const { wakeUps } = phone.hardware;
  await trip.drive(trip.road(6, MINUTE));
  for (const kind of ['delivery', 'delivery_document']) await phone.photograph(trip, kind);
  await phone.untilSent();
  await phone.tap(trip, 'delivered');
  await waitFor(() => !wakeUps.isRequested);
  assert.deepEqual([phone.state.outbox, trip.waiting(), wakeUps.requests], [[], 0, 1]);
});

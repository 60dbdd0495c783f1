import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectKnownTrack } from '../../mobile/app/services/features/tracking/selectors.js';
import { isPings, startDrivingPhone } from '../support/drivingPhone.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { MINUTE, timesOf } from '../support/tracks.js';
import { waitFor } from '../support/waitFor.js';

const { server, make } = await startMarketplace();

const startTrip = (t, options) => startDrivingPhone(t, server, make, options);

async function deliver(trip) {
  for (const kind of ['delivery', 'delivery_document']) await trip.phone.photograph(trip, kind);
  await trip.phone.tap(trip, 'delivered');
}

test('after an offline Delivered nothing is recorded, and the driver is told of unsent proof', async (t) => {
  const trip = await startTrip(t);
  const { phone, id } = trip;
  phone.setOffline(true);
  const [earlier, , later] = trip.road(3, MINUTE);
  await trip.drive([earlier]);
  server.clock.advance(MINUTE);
  await deliver(trip);
  await trip.drive([later]);
  assert.equal(trip.gps.isStarted, false);
  assert.equal(phone.hardware.tray.get('unsent-proof').title, 'Your proof has not been sent yet');

  assert.equal(selectKnownTrack(phone.state, id).latest.lat, earlier.lat);

  server.clock.advance(HOUR);
  await trip.reconnect();
  await phone.untilSent();
  assert.deepEqual(timesOf(await trip.stored()), [earlier.time]);
  await waitFor(() => !phone.hardware.tray.has('unsent-proof'));
});

test("a ping's reply stops tracking when the trip was cancelled, even if nothing else loads", async (t) => {
  const trip = await startTrip(t);
  trip.phone.setActive(false);
  await trip.phone.restart();
  trip.phone.link.intercept = (request) => (isPings(request) ? undefined : 'dropRequest');
  const cancellation = { id: crypto.randomUUID(), note: 'Road closed', reopen: false };
  await (await make.agent()).ok.post(`/ops/services/${trip.id}/cancel`, cancellation);
  await trip.drive(trip.road(1));
  assert.equal(trip.gps.isStarted, false);
});

test('sign-out sends the pings that were being held, and stops the task', async (t) => {
  const trip = await startTrip(t);
  await trip.drive(trip.road(3));
  assert.equal(await trip.phone.commands.sendBeforeSignOut(), 0);
  assert.equal((await trip.stored()).length, 3);
  await trip.phone.core.signOut();
  assert.equal(trip.gps.isStarted, false);
  await trip.drive(trip.road(1));
  assert.equal(trip.waiting(), 0);
});

test('the warning of unsent proof goes once it is sent, also after a restart', async (t) => {
  const trip = await startTrip(t);
  const { tray } = trip.phone.hardware;
  trip.phone.setOffline(true);
  await deliver(trip);
  await waitFor(() => !trip.gps.isStarted && tray.has('unsent-proof'));
  await trip.phone.restart();

  await trip.reconnect();
  await waitFor(() => !tray.has('unsent-proof'));
  assert.deepEqual(trip.phone.state.outbox, []);
});

test('a trip started while the last one is being wound down stays tracked', async (t) => {
  const trip = await startTrip(t, { timing: { lastSendBeforeStop: 60_000 } });
  const { phone, driver } = trip;
  const next = await make.service({ ...driver, vehicle: await make.approvedVehicle(driver) });
  await phone.until(() => phone.trip(next));
  let release;
  const holdReply = new Promise((resolve) => (release = resolve));
  phone.link.intercept = ({ path }) => (path === '/media' ? { holdReply } : undefined);
  await deliver(trip);
  await phone.tap(next, 'en_route_pickup');
  phone.setActive(false);

  release();
  await phone.untilSent();
  await trip.drive(trip.road(1));
  assert.equal(trip.gps.isStarted, true);
});

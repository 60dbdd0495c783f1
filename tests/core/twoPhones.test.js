import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  selectOwnTracking,
  selectTripTrackedElsewhere,
  troubleOf,
} from '../../mobile/app/services/features/tracking/selectors.js';
import { startDrivingPhone } from '../support/drivingPhone.js';
import { startMarketplace } from '../support/marketplace.js';
import { phoneOf } from '../support/signedInPhone.js';
import { MINUTE, north } from '../support/tracks.js';
import { waitFor } from '../support/waitFor.js';

const { server, make } = await startMarketplace();
const { now } = server.clock;

async function startTrip(t, options) {
  const trip = await startDrivingPhone(t, server, make, options);
  const fixes = trip.road(21, MINUTE, 60);
  await trip.drive(fixes.slice(0, 1));
  await trip.phone.until(() => trip.phone.trip(trip).tracker);
  return { trip, fixes, second: await phoneOf(t, trip.driver, { now }) };
}

test("a second phone records nothing until it takes over, and the first one's queue still counts", async (t) => {
  const { trip, fixes, second } = await startTrip(t);
  const { gps } = second.hardware;
  const atHome = (fix) => ({ ...fix, ...north(-2000) });
  trip.phone.setOffline(true);
  await trip.drive(fixes.slice(1, 11), (fix) => gps.deliver([atHome(fix)]));
  assert.equal(selectTripTrackedElsewhere(second.state).id, trip.id);
  assert.deepEqual([gps.starts, second.requestsTo('/pings')], [0, []]);

  second.setOffline(true);
  await second.commands.trips.takeOver(trip.id);
  await waitFor(() => gps.isStarted);
  assert.equal(troubleOf(selectOwnTracking(second.state), now()), null);
  for (const fix of fixes.slice(11)) await trip.drive([atHome(fix)], () => gps.deliver([fix]));
  second.setOffline(false);
  await second.until((state) => state.outbox.length + selectOwnTracking(state).waiting === 0);
  await trip.reconnect();

  const { distanceKm, latest } = await trip.track();
  assert.deepEqual([distanceKm, latest.lat], [20, fixes.at(-1).lat]);
  await waitFor(() => !trip.gps.isStarted && trip.phone.hardware.tray.has('tracking-moved'));
});

test('a phone that gets the tracking back does not blame its battery saver for the time between', async (t) => {
  const { trip, fixes, second } = await startTrip(t);
  await second.commands.trips.takeOver(trip.id);
  await waitFor(() => !trip.gps.isStarted);
  trip.phone.setActive(false);
  server.clock.set(fixes[20].time - 5000);
  trip.phone.setActive(true);
  await trip.phone.commands.trips.takeOver(trip.id);
  await trip.drive(fixes.slice(20));
  const { lastFixAt, interruption } = selectOwnTracking(trip.phone.state);
  assert.deepEqual([lastFixAt, interruption], [fixes[20].time, null]);
});

test('a second phone takes over by itself when the first signs out', async (t) => {
  const { trip, second } = await startTrip(t);
  await trip.phone.core.signOut();
  await waitFor(() => second.hardware.gps.isStarted);
});

test('a second phone that repeats a step offline still gets its delivery and its road through', async (t) => {
  const { trip, fixes, second } = await startTrip(t, { status: 'en_route_pickup' });
  second.setOffline(true);
  await trip.phone.tap(trip, 'loading');
  await trip.phone.untilSent();
  server.clock.advance(MINUTE / 2);
  await second.tap(trip, 'loading');
  for (const fix of fixes.slice(1)) {
    server.clock.set(fix.time);
    await second.hardware.gps.deliver([fix]);
  }
  for (const kind of ['loading', 'delivery', 'delivery_document'])
    await second.photograph(trip, kind);
  for (const status of ['in_transit', 'delivered']) await second.tap(trip, status);

  second.setOffline(false);
  await second.until((state) => state.outbox.length === 0);
  assert.equal((await trip.driver.ok.get(`/services/${trip.id}`)).status, 'delivered');
  await waitFor(async () => (await trip.track()).distanceKm === 20);
});

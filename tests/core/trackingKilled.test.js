import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  selectOwnTracking,
  troubleOf,
} from '../../mobile/app/services/features/tracking/selectors.js';
import { isPings, startDrivingPhone } from '../support/drivingPhone.js';
import { startMarketplace } from '../support/marketplace.js';
import { MINUTE } from '../support/tracks.js';

const { server, make } = await startMarketplace();

async function startInBackground(t) {
  const trip = await startDrivingPhone(t, server, make);
  trip.phone.setActive(false);
  return { ...trip, own: () => selectOwnTracking(trip.phone.state) };
}

test('an app that starts anew for each fix still waits as long as the server asked', async (t) => {
  const trip = await startInBackground(t);
  const answers = [{ status: 429, headers: { 'retry-after': '190' } }];
  trip.phone.link.intercept = (request) => (isPings(request) ? answers.shift() : undefined);
  const fixes = trip.road(11, 20_000);
  await trip.drive(fixes.slice(0, 10), trip.phone.restart);
  assert.equal(trip.batches().length, 1);
  await trip.drive(fixes.slice(10));
  assert.equal((await trip.stored()).length, 11);
});

for (const [how, wake] of [
  ['started again', (phone) => phone.restart()],
  ['opened', (phone) => phone.setActive(true)],
]) {
  test(`a hole in the track that ends as the app is ${how} is put down to the battery saver`, async (t) => {
    const trip = await startInBackground(t);
    const { phone } = trip;
    const fixes = trip.road(41, MINUTE);
    await trip.drive(fixes.slice(0, 3));
    server.clock.set(fixes[40].time - 5000);
    await wake(phone);
    await trip.drive(fixes.slice(40));
    assert.deepEqual(trip.own().interruption, { from: fixes[2].time, to: fixes[40].time });
    assert.equal(phone.hardware.tray.get('interrupted').title, 'Your phone stopped the tracking');

    await phone.commands.tracking.dismissInterruption(trip.id);
    assert.deepEqual(
      [trip.own().interruption, phone.hardware.tray.has('interrupted')],
      [null, false],
    );
  });
}

test('a tunnel is not put down to the battery saver', async (t) => {
  const trip = await startInBackground(t);
  await trip.drive(trip.road(2, 20 * MINUTE));
  assert.equal(trip.own().interruption, null);
});

test('once fixes come again, location is no longer said to be off, and nothing else is blamed', async (t) => {
  const trip = await startInBackground(t);
  const trouble = () => troubleOf(trip.own(), server.clock.now());
  const [before, after] = trip.road(2, 20 * MINUTE);
  await trip.drive([before]);
  server.clock.set(after.time - 5000);
  trip.gps.access = 'off';
  trip.phone.setActive(true);
  await trip.phone.until(() => trouble() === 'off');

  trip.gps.access = 'granted';
  await trip.drive([after]);
  assert.deepEqual([trouble(), trip.own().interruption], [null, null]);
});

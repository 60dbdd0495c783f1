import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadingMinutes } from '@freight/domain/tripFlow';
import {
  selectOwnTracking,
  troubleOf,
} from '../../mobile/app/services/features/tracking/selectors.js';
import { selectClockLead } from '../../mobile/app/services/kernel/clock/selectors.js';
import { startDrivingPhone } from '../support/drivingPhone.js';
import { DAY, HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { MINUTE } from '../support/tracks.js';

const { server, make } = await startMarketplace();
const { clock } = server;

/** A driving phone that is awake but for `sleptMs`, and whose clock is `aheadMs` ahead. */
async function startTrip(t, options) {
  const trip = await startDrivingPhone(t, server, make, options);
  const { hardware } = trip.phone;
  const bootedAt = clock.now() - hardware.uptime();
  hardware.now = () => clock.now() + trip.aheadMs;
  hardware.uptime = () => clock.now() - bootedAt - trip.sleptMs;
  return Object.assign(trip, {
    aheadMs: 0,
    sleptMs: -1000,
    sleep(ms) {
      clock.advance(ms);
      trip.sleptMs += ms;
    },
    async sense(fixes, hasGpsTime) {
      for (const fix of fixes) {
        clock.set(Math.max(clock.now(), fix.time));
        await trip.gps.deliver([{ ...fix, time: fix.time + (hasGpsTime ? 0 : trip.aheadMs) }]);
      }
    },
    async events() {
      trip.phone.setOffline(false);
      await trip.phone.untilSent();
      return (await trip.driver.ok.get(`/services/${trip.id}`)).events;
    },
  });
}

const isAbout = (instant, time) => Math.abs(Date.parse(instant) - time) < MINUTE;

for (const hasGpsTime of [true, false]) {
  test(`fixes on ${hasGpsTime ? 'GPS time' : 'the clock'} stay true as it changes offline and across restarts`, async (t) => {
    const trip = await startTrip(t);
    const fixes = trip.road(41, MINUTE, 60);
    trip.phone.setOffline(true);
    for (const [leg, aheadMs] of [40 * MINUTE, -40 * MINUTE, 25 * HOUR, -730 * DAY, 0].entries()) {
      trip.aheadMs = aheadMs;
      if (leg % 2 === 1) await trip.phone.restart();
      await trip.sense(fixes.slice(leg * 9, leg * 9 + 9), hasGpsTime);
    }
    await trip.reconnect();

    const stored = await trip.stored();
    assert.deepEqual(
      fixes.filter((fix, index) => !isAbout(stored[index]?.at, fix.time)),
      [],
    );
    const { distanceKm, stops, isDoubtful } = await trip.track();
    assert.deepEqual([distanceKm, stops, isDoubtful], [40, [], false]);
  });
}

test('a driver whose clock is wrong is told so, and not that the truck is silent', async (t) => {
  const trip = await startTrip(t);
  const { phone } = trip;
  trip.aheadMs = HOUR;
  await trip.sense(trip.road(3, MINUTE, 60), true);
  await phone.until((state) => selectClockLead(state) === 60);
  assert.equal(troubleOf(selectOwnTracking(phone.state), phone.commands.clock.now()), null);

  trip.aheadMs = 0;
  await phone.commands.refresh('trips');
  await phone.until((state) => selectClockLead(state) === 0);
});

test('a clock set back for one tap, with no signal, adds no loading time', async (t) => {
  const trip = await startTrip(t, { status: 'en_route_pickup' });
  const { phone } = trip;
  phone.setOffline(true);
  clock.advance(7 * HOUR);
  trip.aheadMs = -6 * HOUR;
  await phone.tap(trip, 'loading');
  trip.aheadMs = 0;
  trip.sleep(10 * MINUTE);
  await phone.photograph(trip, 'loading');
  await phone.tap(trip, 'in_transit');
  assert.equal(loadingMinutes(phone.trip(trip).events), 10);

  trip.sleep(2 * HOUR);
  assert.equal(loadingMinutes(await trip.events()), 10);
});

test('a tap between two sleeps, in either of which the clock changed, is doubtful', async (t) => {
  const trip = await startTrip(t, { status: 'en_route_pickup' });
  trip.phone.setOffline(true);
  trip.sleep(3 * HOUR);
  await trip.phone.tap(trip, 'loading');
  trip.sleep(3 * HOUR);
  trip.aheadMs = HOUR;
  assert.equal((await trip.events()).at(-1).isDoubtful, true);
});

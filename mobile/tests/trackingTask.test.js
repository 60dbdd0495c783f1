// The real task on the real device layer, with no React tree, as the system runs it.
import { AppState, Platform } from 'react-native';
import { startLink } from '../../tests/support/link';
import { MINUTE, northbound, storedPings, timesOf } from '../../tests/support/tracks';
import { waitFor } from '../../tests/support/waitFor';
import { device } from '../app/device';
import { createCore } from '../app/services/core';
import { defineLocationTask } from '../app/services/tracking/task';
import { sense } from './support/fakes/location';
import { hardware, resetHardware } from './support/hardware';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();
let core, link, clock;

async function boot(appState) {
  await core?.stop();
  AppState.currentState = appState;
  const config = { apiUrl: link.url, timing: { firstRetry: 20, longestRetry: 200 } };
  core = createCore({ device: { ...device, now: () => clock ?? Date.now() }, config });
  defineLocationTask({ core, device });
}

async function startTracking(name) {
  const driver = await server.make.driverWithTruck(name);
  const { id } = await server.make.service(driver, 'in_transit');
  link = await startLink(server.url);
  await boot('active');
  await core.signIn(`test:${name}`);
  await waitFor(() => hardware.gps.task);
  return () => storedPings(driver, id);
}

async function drive(fixes) {
  for (const fix of fixes) {
    clock = fix.time;
    await sense(fix);
  }
}

afterEach(async () => {
  await core.stop();
  link.stop();
  core = clock = null;
  resetHardware();
});

test('check 8: five minutes parked, offline and in the background, arrive with their own times', async () => {
  const stored = await startTracking('parked');
  link.setOffline(true);
  const fixes = northbound({ startAt: Date.now(), count: 381, everyMs: 1000 });
  for (let minute = 0; minute < 5; minute += 1) {
    await boot('background');
    await drive(fixes.slice(minute * 60, (minute + 1) * 60));
  }
  expect(await stored()).toEqual([]);

  link.setOffline(false);
  await drive(fixes.slice(300));
  const pings = await stored();
  expect(timesOf(pings)).toEqual([0, 1, 2, 3, 4, 5, 6].map((n) => fixes[0].time + n * MINUTE));
  expect(pings[0].speedKmh).toBe(Platform.OS === 'ios' ? null : 0);
});

test('S4: a task that cannot read the token saves the ping, and sends it once it can', async () => {
  const stored = await startTracking('locked');
  const fixes = northbound({ startAt: Date.now(), count: 3, everyMs: MINUTE, kmh: 72 });
  hardware.isKeychainLocked = true;
  await boot('background');
  await drive(fixes.slice(0, 2));
  expect(await stored()).toEqual([]);

  hardware.isKeychainLocked = false;
  await drive(fixes.slice(2));
  await waitFor(async () => (await stored()).length === 3);
  expect((await stored()).map((ping) => ping.speedKmh)).toEqual([72, 72, 72]);
});

test('sign-out unregisters the task, and a second stop does not throw', async () => {
  await startTracking('leaving');
  await core.signOut();
  expect(hardware.gps.task).toBeNull();
  await expect(device.location.stop()).resolves.toBeUndefined();
});

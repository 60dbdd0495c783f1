// The real tasks on the real device layer, with no React tree, as the system runs them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult } from 'expo-background-task';
import { AppState, Platform } from 'react-native';
import { startLink } from '../../tests/support/link';
import { MINUTE, northbound, storedPings, timesOf } from '../../tests/support/tracks';
import { waitFor } from '../../tests/support/waitFor';
import { config as appConfig } from '../app/config';
import { device } from '../app/device';
import * as cores from '../app/services/core';
import { defineTasks } from '../app/services/tasks';
import { wakeApp } from './support/fakes/backgroundTask';
import { killProcess, sense } from './support/fakes/location';
import { definedTasks } from './support/fakes/taskManager';
import { hardware, resetHardware } from './support/hardware';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();
let core, link, clock;

async function boot(appState) {
  await core?.stop();
  AppState.currentState = appState;
  const config = { apiUrl: link.url, timing: { firstRetry: 20, longestRetry: 200 } };
  core = cores.createCore({ device: { ...device, now: () => clock ?? Date.now() }, config });
  defineTasks({ core, device });
}

async function startTracking(name) {
  const driver = await server.make.driverWithTruck(name);
  const { id } = await server.make.service(driver, 'in_transit');
  await driver.signInAgain();
  link = await startLink(server.url);
  await boot('active');
  await core.signIn(`test:${name}`);
  await waitFor(() => hardware.gps.task);
  return () => storedPings(driver, id);
}

async function drive(fixes) {
  for (const fix of fixes) {
    clock = fix.time;
    await server.setClock(clock);
    await sense(fix);
  }
}

afterEach(async () => {
  await core.stop();
  link.stop();
  core = clock = null;
  await server.setClock(Date.now());
  resetHardware();
  await AsyncStorage.clear();
});

test('acceptance check 8: five minutes parked, offline and in the background, arrive with their own times', async () => {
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

const onAndroid = Platform.OS === 'android' ? test : test.skip;

onAndroid(
  'in the background there is a job for every 20 s of fixes, after a kill too',
  async () => {
    await startTracking('killed');
    const fixes = northbound({ startAt: Date.now(), count: 401, everyMs: 1000, kmh: 72 });
    AppState.currentState = 'background';
    await drive(fixes.slice(0, 201));
    expect(hardware.gps.jobs).toBe(10);

    killProcess();
    await boot('background');
    await drive(fixes.slice(201));
    expect([hardware.gps.jobs, hardware.gps.hasService]).toEqual([21, true]);

    await boot('active');
    await waitFor(() => hardware.gps.task.options.timeInterval === 4000);
  },
);

onAndroid('a tracking notice that outlives its trip goes when the app is opened', async () => {
  await startTracking('haunted');
  const [id] = Object.keys(core.store.getState().records.trip);
  const cancellation = { id: device.uuid(), note: 'Road closed', reopen: false };
  await boot('background');
  killProcess();
  await (await server.make.agent()).ok.post(`/ops/services/${id}/cancel`, cancellation);
  await drive(northbound({ startAt: Date.now(), count: 1, everyMs: MINUTE }));
  expect([hardware.gps.task, hardware.gps.hasService]).toEqual([null, true]);

  await boot('active');
  await waitFor(() => !hardware.gps.hasService);
  expect(hardware.gps.task).toBeNull();
});

test('a task that cannot read the token saves the ping, and sends it once it can', async () => {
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

test('sign-out unregisters both tasks, and a second stop does not throw', async () => {
  await startTracking('leaving');
  await waitFor(() => hardware.wakeUp);
  await core.signOut();
  expect(hardware.wakeUp).toBeNull();
  await expect(device.wakeUps.cancel()).resolves.toBeUndefined();
  expect(hardware.gps.task).toBeNull();
  await expect(device.location.stop()).resolves.toBeUndefined();
});

test("the app's entry file, loaded with no screen, defines both tasks and sends what waits", async () => {
  const stored = await startTracking('headless');
  link.setOffline(true);
  await core.commands().chat.send({ text: 'Flat tyre at km 4' });
  await core.stop();
  definedTasks.clear();
  killProcess();
  link.setOffline(false);

  AppState.currentState = 'background';
  jest.replaceProperty(appConfig, 'apiUrl', link.url);
  const created = jest.spyOn(cores, 'createCore');
  require('../index');
  expect([...definedTasks.keys()]).toEqual([hardware.gps.task.name, hardware.wakeUp.name]);
  core = created.mock.results[0].value;
  const [fix] = northbound({ startAt: Date.now(), count: 1, everyMs: MINUTE });
  await sense(fix);
  // The system destroys the runtime when the task ends, so nothing may be left for later.
  await core.stop();

  expect(timesOf(await stored())).toEqual([fix.time]);
  const { items } = await (await server.signIn('headless')).ok.get('/chat/messages');
  expect(items.map(({ text }) => text)).toEqual(['Flat tyre at km 4']);
});

test('with no trip, a wake-up from a cold start sends what waits and unregisters', async () => {
  const driver = await server.make.driverWithTruck('woken');
  link = await startLink(server.url);
  await boot('active');
  await core.signIn('test:woken');
  expect(hardware.wakeUp).toBeNull();
  link.setOffline(true);
  await core.commands().chat.send({ text: 'When is my pay due?' });
  await waitFor(() => hardware.wakeUp);
  expect(hardware.wakeUp.options).toEqual({ minimumInterval: 15 });
  await core.stop();
  link.setOffline(false);

  await boot('background');
  expect(await wakeApp()).toBe(BackgroundTaskResult.Success);
  await core.stop();

  const { items } = await driver.ok.get('/chat/messages');
  expect(items.map(({ text }) => text)).toEqual(['When is my pay due?']);
  expect(hardware.wakeUp).toBeNull();
});

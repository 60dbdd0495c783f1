import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { device } from '../app/device';
import { logErrorsTo } from '../app/device/errorLog';
import { createLog } from '../app/services/kernel/log/log';

jest.mock('expo-device', () => ({ manufacturer: 'Maker', modelName: 'One', osVersion: '13' }));

const onDisk = async () =>
  (await device.cache.read('log')).lines.map(({ kind, source }) => `${kind} ${source}`);

test('in a release build, a crash is on disk before React Native ends the app', async () => {
  const ended = new Promise((resolve) => {
    globalThis.ErrorUtils.setGlobalHandler((...details) => resolve([onDisk(), ...details]));
  });
  let tracker;
  globalThis.HermesInternal = { enablePromiseRejectionTracker: (given) => (tracker = given) };
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  logErrorsTo(createLog({ device, config: { version: '1.0.0' } }));
  development.restore();

  await tracker.onUnhandled(1, new RangeError());
  const fatal = new TypeError();
  globalThis.ErrorUtils.reportFatalError(fatal);
  expect(await Promise.all(await ended)).toEqual([
    ['crash uncaught', 'error promise'],
    fatal,
    true,
  ]);
  await AsyncStorage.clear();
});

test('the phone names its model and system', () => {
  const system = Platform.OS === 'ios' ? 'iOS 13' : 'Android 13';
  expect(device.identify()).toEqual({ model: 'Maker One', system });
});

// Fakes the phone's native side. Everything above it, the app's device layer included, is real.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { imitateHermes } from './fakes/engine';
import * as networking from './fakes/networking';
import { hardware } from './hardware';

jest.mock('expo-sqlite', () => require('./fakes/sqlite'));
jest.mock('expo-secure-store', () => require('./fakes/secureStore'));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('expo-location', () => require('./fakes/location'));
jest.mock('expo-task-manager', () => require('./fakes/taskManager'));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () =>
  require('./fakes/backgroundTask'),
);
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, webcrypto } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    digestStringAsync: async (_sha256, text, { encoding }) =>
      createHash('sha256').update(text).digest(encoding),
  };
});
jest.mock('expo-clipboard', () => ({
  async setStringAsync(text) {
    require('./hardware').hardware.clipboard = text;
    return true;
  },
}));
jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    const { shared, files } = require('./hardware').hardware;
    shared.push({ uri, mimeType, bytes: files.get(uri) });
  },
}));
jest.mock('expo-image', () => {
  const { View } = require('react-native');
  const cleared = async () => true;
  const Image = (props) => <View {...props} />;
  return { Image: Object.assign(Image, { clearMemoryCache: cleared, clearDiskCache: cleared }) };
});
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    const { events } = require('./hardware').hardware;
    events.on('network', listener);
    // It reports the present state at once.
    Promise.resolve({ isConnected: true }).then(listener);
    return () => events.off('network', listener);
  },
}));
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  // Android's dialogs. A test answers one through `hardware.dateDialog`.
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: () => new Promise((resolve) => (hardware.dateDialog = resolve)),
    dismiss: async () => true,
  }));
}
jest.mock('expo-camera', () => require('./fakes/camera'));
jest.mock('expo-image-picker', () => require('./fakes/imagePicker'));
jest.mock('expo-image-manipulator', () => require('./fakes/imageManipulator'));
jest.mock('react-native-webview', () => require('./fakes/webView'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./fakes/modal'));
jest.mock('react-native-maps', () => require('./fakes/maps'));

imitateHermes(Platform.OS);
Object.assign(globalThis, networking);
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

AppState.addEventListener = (_change, listener) => {
  hardware.events.on('appState', listener);
  return { remove: () => hardware.events.off('appState', listener) };
};

// React takes a stack for every element that it creates, and Jest makes stacks 100 calls deep.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 20_000 });

const EXPECTED_WARNINGS = [
  // The core hears from the real server at any moment, which React cannot be told beforehand.
  'not wrapped in act',
  // From react-native-modal and the stack navigator.
  'InteractionManager has been deprecated',
  // jest-expo's fake modules include Expo Go's.
  'not available in Expo Go',
];
for (const level of ['error', 'warn']) {
  const report = console[level];
  console[level] = (message, ...details) => {
    if (!EXPECTED_WARNINGS.some((words) => String(message).includes(words)))
      report(message, ...details);
  };
}

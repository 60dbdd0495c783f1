import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { promisify } from 'node:util';

const mobile = new URL('../../mobile/', import.meta.url);
const expoCli = createRequire(mobile).resolve('expo/bin/cli');

const expo = (command, settings, cwd = mobile) =>
  promisify(execFile)(process.execPath, [expoCli, ...command], {
    cwd,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings },
  });

/** What `expo prebuild` would write for these settings. */
async function introspect(settings) {
  const { stdout } = await expo(['config', '--type', 'introspect', '--json'], settings);
  const config = JSON.parse(stdout);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, manifest, application: manifest.application[0], ...ios };
}

const shortName = ({ $ }) => $['android:name'].replace('android.permission.', '');
const isBlocked = ({ $ }) => $['tools:node'] === 'remove';
const mapsKeyOf = (application) =>
  application['meta-data'].find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY')
    ?.$['android:value'];

describe('a production build', () => {
  let build;
  before(async () => {
    build = await introspect({
      APP_VARIANT: 'production',
      APP_ID: 'com.example.freight',
      BUILD_NUMBER: '42',
      API_URL: ' https://freight.example.com/ ',
      GOOGLE_ANDROID_CLIENT_ID: 'android-client',
      GOOGLE_IOS_CLIENT_ID: 'ios-client',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    });
  });

  test('asks Android for what tracking, photos and notifications need, and no more', () => {
    const asked = build.manifest['uses-permission'].filter((entry) => !isBlocked(entry));
    assert.deepEqual(asked.map(shortName).sort(), [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('strikes out the permissions that libraries would merge in', () => {
    assert.deepEqual(build.manifest['uses-permission'].filter(isBlocked).map(shortName).sort(), [
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('is left out of Android backups and refuses plain http', () => {
    assert.equal(build.application.$['android:allowBackup'], 'false');
    assert.equal(build.application.$['android:usesCleartextTraffic'], 'false');
    assert.deepEqual(build.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  });

  test('gives iOS a reason, in both languages, for each private thing that it links', () => {
    // The development client removes its local network text from release builds.
    const asked = Object.keys(build.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    assert.deepEqual(asked.sort(), [
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    assert.deepEqual(Object.keys(build.config.locales.es.ios).sort(), asked);
    assert.match(
      build.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription,
      /even when the app is closed or not in use/,
    );
    assert.deepEqual(build.entitlements, {});
  });

  test('may run in the background on iOS to track and to send, and for nothing else', () => {
    assert.deepEqual(build.infoPlist.UIBackgroundModes.toSorted(), ['location', 'processing']);
    assert.deepEqual(build.infoPlist.BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('takes its identity, address and keys from the environment', () => {
    assert.equal(build.config.android.package, 'com.example.freight');
    assert.equal(build.config.android.versionCode, 42);
    assert.equal(build.infoPlist.CFBundleVersion, '42');
    assert.equal(mapsKeyOf(build.application), 'android-key');
    assert.deepEqual(build.config.extra, {
      apiUrl: 'https://freight.example.com',
      googleClientIds: { android: 'android-client', ios: 'ios-client' },
      hasMapsKey: { android: true, ios: false },
    });
  });

  test("opens for Google's sign-in redirect", () => {
    const filters = build.application.activity[0]['intent-filter'];
    const schemes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    assert.deepEqual(schemes, ['com.example.freight']);
    assert.equal(build.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes[0], 'com.example.freight');
  });
});

test('the iOS project uses scenes, runs without one, and keeps its documents out of backups', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'freight-prebuild-'));
  t.after(() => rm(folder, { recursive: true }));
  for (const name of ['package.json', 'app.config.js', 'plugins', 'assets']) {
    await cp(new URL(name, mobile), path.join(folder, name), { recursive: true });
  }
  await symlink(new URL('../node_modules', mobile), path.join(folder, 'node_modules'));
  await expo(['prebuild', '--platform', 'ios', '--no-install'], {}, folder);

  const read = (name) => readFile(path.join(folder, 'ios/FreightDev', name), 'utf8');
  assert.match(await read('Info.plist'), /UISceneDelegateClassName/);
  assert.match(
    await read('AppDelegate.swift'),
    /FactoryProvider.*let factory.*isExcludedFromBackup = true.*initializeReactHost.*return super/s,
  );
});

test('a development build needs no settings and may reach the demo over http', async () => {
  const { config, application } = await introspect({});
  assert.equal(config.android.package, 'app.freightdriver.dev');
  assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  assert.equal(mapsKeyOf(application), undefined);
  assert.deepEqual(config.extra.hasMapsKey, { android: false, ios: false });
});

test('a preview build installs beside the others', async () => {
  const { config } = await introspect({ APP_VARIANT: 'preview', API_URL: 'https://a.example' });
  assert.equal(config.ios.bundleIdentifier, 'app.freightdriver.preview');
  assert.equal(config.name, 'Freight Preview');
});

for (const [settings, message] of [
  [{ APP_VARIANT: 'production' }, /production build needs API_URL, an https address/],
  [{ APP_VARIANT: 'production', API_URL: 'http://a.example' }, /needs API_URL, an https address/],
  [{ APP_VARIANT: 'preview', API_URL: 'a.example:3000' }, /preview build needs API_URL/],
  [{ APP_VARIANT: 'prod' }, /APP_VARIANT must be one of development, preview, production/],
]) {
  test(`the build stops with ${JSON.stringify(settings)}`, () =>
    assert.rejects(introspect(settings), message));
}

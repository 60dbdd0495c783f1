import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import sqlite from 'node-sqlite3-wasm';

import { createGps, createLocation } from './phoneLocation.js';

/** What outlives the app's process: real SQLite, and the rest of a phone in memory. */
export function createHardware() {
  return {
    database: new sqlite.Database(),
    keychain: null,
    cache: new Map(),
    cameraRoll: new Map(),
    keptFiles: new Map(),
    cachedFiles: new Map(),
    /** Every notification shown, and those still in the tray by key. Emit 'tap' with one's data. */
    notifications: [],
    tray: new Map(),
    /** Those left with the system to show later, by key. */
    scheduled: new Map(),
    events: new EventEmitter(),
    gps: createGps(),
    /** The system's scheduler. `fire` runs the task of the running app, and resolves when it ends. */
    wakeUps: { isRequested: false, requests: 0, fire: null },
    /** The version of the installed app, which the next launch runs. */
    appVersion: '1.0.0',
    isActive: true,
    isConnected: true,
    isDiskFull: false,
    isKeychainLocked: false,
    now: Date.now,
    /** Time awake since the boot. A `now` that leaps ahead of it looks like deep sleep. */
    uptime: () => Math.round(performance.now()),
    /** Called before every write, with its name. It may kill the app. */
    beforeWrite: () => {},
  };
}

const never = () => new Promise(() => {});

/** The device that one run of the app sees. Once `run.isDead`, none of its calls does anything. */
export function createDevice(hardware, run) {
  const { database, keptFiles, cachedFiles, events, wakeUps } = hardware;

  const reading =
    (work) =>
    async (...details) =>
      run.isDead ? never() : work(...details);
  const writing = (name, work, { needsRoom = true } = {}) =>
    reading((...details) => {
      hardware.beforeWrite(name);
      if (run.isDead) return never();
      if (needsRoom && hardware.isDiskFull) throw new Error('database or disk is full');
      return work(...details);
    });
  const erasing = (name, work) => writing(name, work, { needsRoom: false });
  const subscriptionTo = (event) => (listener) => {
    events.on(event, listener);
    return () => events.off(event, listener);
  };
  const unlocked = () => {
    if (hardware.isKeychainLocked) throw new Error('User interaction is not allowed');
  };

  const exec = (sql) => database.exec(sql);
  const commit = erasing('commit', exec);

  return {
    language: 'en',
    identify: () => ({ model: 'motorola moto e13', system: 'Android 13' }),
    uuid: randomUUID,
    now: () => hardware.now(),
    uptime: () => hardware.uptime(),
    openDatabase: reading(() => ({
      exec: reading((sql) => (sql === 'COMMIT' ? commit(sql) : exec(sql))),
      run: writing('row', (sql, params) => database.run(sql, params)),
      all: reading((sql, params) => database.all(sql, params)),
      close: reading(() => {}),
    })),
    secrets: {
      read: reading(() => (unlocked(), hardware.keychain)),
      write: writing('secret', (value) => (unlocked(), (hardware.keychain = value))),
      clear: erasing('secret', () => (hardware.keychain = null)),
    },
    cache: {
      read: reading((key) => JSON.parse(hardware.cache.get(key) ?? 'null')),
      write: writing('cache', (key, value) => hardware.cache.set(key, JSON.stringify(value))),
      clear: erasing('cache', () => hardware.cache.clear()),
    },
    files: {
      keep: writing('file', (id, uri) => {
        keptFiles.set(id, hardware.cameraRoll.get(uri));
        hardware.cameraRoll.delete(uri);
        return keptFiles.get(id).length;
      }),
      keptIds: reading(() => [...keptFiles.keys()]),
      uriOf: reading((id) => (keptFiles.has(id) || cachedFiles.has(id) ? `file://${id}` : null)),
      uploadPart: reading((id) =>
        keptFiles.has(id)
          ? new File([keptFiles.get(id)], 'photo.jpg', { type: 'image/jpeg' })
          : null,
      ),
      release: erasing('file', (id) => {
        if (keptFiles.has(id)) cachedFiles.set(id, keptFiles.get(id));
        keptFiles.delete(id);
      }),
      keepDownload: writing('file', (id, bytes) => keptFiles.set(id, Buffer.from(bytes))),
      cacheDownload: writing('file', (id, bytes) => cachedFiles.set(id, Buffer.from(bytes))),
      remove: erasing('file', (id) =>
        [keptFiles, cachedFiles].forEach((files) => files.delete(id)),
      ),
      wipe: erasing('file', () =>
        [keptFiles, cachedFiles, hardware.cameraRoll].forEach((files) => files.clear()),
      ),
    },
    location: createLocation(hardware, reading),
    wakeUps: {
      onWake: (handle) => void (wakeUps.fire = handle),
      request: reading(() => {
        if (!wakeUps.isRequested) wakeUps.requests += 1;
        wakeUps.isRequested = true;
      }),
      cancel: reading(() => void (wakeUps.isRequested = false)),
    },
    notifications: {
      askPermission: reading(() => true),
      show: reading((notification) => {
        hardware.notifications.push(notification);
        hardware.tray.set(notification.key, notification);
        return true;
      }),
      showLater: reading((later) => Boolean(hardware.scheduled.set(later.key, later))),
      scheduledKeys: reading(() => [...hardware.scheduled.keys()]),
      cancelScheduled: reading(() => hardware.scheduled.clear()),
      dismiss: reading((key) => hardware.tray.delete(key)),
      dismissAll: reading(() => hardware.tray.clear()),
      subscribeToTaps: subscriptionTo('tap'),
    },
    network: {
      // As NetInfo does, it reports the present state at once.
      subscribe(listener) {
        queueMicrotask(() => run.isDead || listener(hardware.isConnected));
        return subscriptionTo('network')(listener);
      },
    },
    appState: { subscribe: subscriptionTo('appState'), isActive: () => hardware.isActive },
  };
}

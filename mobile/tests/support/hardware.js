import { EventEmitter } from 'node:events';

/** What the faked native modules keep. It outlives a restart of the app, and not a test. */
export const hardware = { events: new EventEmitter() };

export function resetHardware() {
  hardware.database?.close();
  hardware.events.removeAllListeners();
  hardware.leaving?.forEach(clearTimeout);
  Object.assign(hardware, {
    database: null,
    keychain: new Map(),
    isKeychainLocked: false,
    /** Bytes by `file://` address. */
    files: new Map(),
    /** `access` and `answer`, the user's at the prompts: always, whileInUse, approximate or denied. */
    gps: {
      isOn: true,
      access: 'always',
      answer: 'always',
      place: null,
      task: null,
      prompts: [],
      hasService: false,
      wasKilled: false,
      jobs: 0,
    },
    /** The registered background task, as `{name, options}`. */
    wakeUp: null,
    isDiskFull: false,
    cameraAllowed: true,
    /** What the user does in the system's picker: gives a file's bytes, or null to cancel. */
    pickFromGallery: async () => null,
    pickedWhileKilled: null,
    /** What an iPhone is still dismissing, and what it was asked to present meanwhile. */
    leaving: new Set(),
    neverPresented: [],
    /** A JPEG of what is drawn on the signature pad. */
    signature: null,
    bitmapsHeld: 0,
    clipboard: '',
    /** The files that were handed to the share sheet. */
    shared: [],
    dateDialog: null,
    notificationsAllowed: true,
    /** The content of each notification on show, by its identifier. */
    tray: new Map(),
    scheduled: new Map(),
    lastNotificationTap: null,
  });
}

resetHardware();

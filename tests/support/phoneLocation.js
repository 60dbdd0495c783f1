/** The phone's location service, which outlives the app's process. */
export function createGps() {
  return {
    access: 'granted',
    /** What the user answers to the system's prompts. */
    answer: 'granted',
    place: null,
    isStarted: false,
    starts: 0,
    /** Whether the app has asked for a fix every 20 s in place of every 4. */
    isSlowed: false,
    /** Hands fixes to the running app's task, and resolves when the task ends. */
    deliver: null,
  };
}

/** `device.location` for one run of the app. `reading` silences a call once that run is dead. */
export function createLocation(hardware, reading) {
  const { gps } = hardware;
  const place = () => (['notAsked', 'denied', 'off'].includes(gps.access) ? null : gps.place);

  return {
    worksInBackground: true,
    hasBatterySaver: true,
    readAccess: reading(() => gps.access),
    requestAccess: reading(() => (gps.access = gps.answer)),
    onFixes: (handle) => void (gps.deliver = handle),
    start: reading(() => {
      if (!hardware.isActive) throw new Error('A foreground service cannot start from behind');
      gps.isStarted = true;
      gps.isSlowed = false;
      gps.starts += 1;
    }),
    slowDown: reading(() => void (gps.isSlowed = true)),
    clearLeftNotice: reading(() => {}),
    isStarted: reading(() => gps.isStarted),
    stop: reading(() => void (gps.isStarted = false)),
    lastKnownPlace: reading(place),
    findPlace: reading(() => {
      if (gps.access === 'notAsked') gps.access = gps.answer;
      return place();
    }),
  };
}

/** The phone's location service, which outlives the app's process. */
export function createGps() {
  return {
    access: 'granted',
    /** What the user answers to the system's prompts. */
    answer: 'granted',
    place: null,
    isStarted: false,
    starts: 0,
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
    readAccess: reading(() => gps.access),
    requestAccess: reading(() => (gps.access = gps.answer)),
    onFixes: (handle) => void (gps.deliver = handle),
    start: reading(() => {
      if (!hardware.isActive) throw new Error('A foreground service cannot start from behind');
      gps.isStarted = true;
      gps.starts += 1;
    }),
    isStarted: reading(() => gps.isStarted),
    stop: reading(() => void (gps.isStarted = false)),
    lastKnownPlace: reading(place),
    findPlace: reading(() => {
      if (gps.access === 'notAsked') gps.access = gps.answer;
      return place();
    }),
  };
}

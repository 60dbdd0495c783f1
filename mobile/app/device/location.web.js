// The browser's own API: expo-location's web half loses events, and claims background access.

import { waitAtMost } from '../services/kernel/timing';

const PLACE_MAX_AGE_MS = 15 * 60_000;
const QUICK_ANSWER_MS = 1000;
const PROMPT_PATIENCE_MS = 12_000;
const FIX_TIMEOUT_MS = 20_000;
const PARKED_POLL_MS = 10_000;
const ACCESS = { granted: 'granted', prompt: 'notAsked', denied: 'denied' };

let handleFixes = null;
let watch = null;
// Safari and Firefox go on reporting "prompt" after a grant that lasts only for this visit.
let lastAnswer = 'notAsked';

const placeOf = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

const readPosition = (options) =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, options);
  });

async function readAccess() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? lastAnswer : ACCESS[state];
}

async function ask(timeout) {
  try {
    const position = await readPosition({ maximumAge: PLACE_MAX_AGE_MS, timeout });
    lastAnswer = 'granted';
    return placeOf(position);
  } catch (error) {
    lastAnswer = error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
    return null;
  }
}

// Stamped on arrival, which is exact for an uncached position: browsers disagree on the epoch.
function deliver(position) {
  const { speed, accuracy } = position.coords;
  handleFixes([{ ...placeOf(position), time: Date.now(), speedMps: speed, accuracyM: accuracy }]);
}

function watchAnew() {
  if (watch.id !== null) navigator.geolocation.clearWatch(watch.id);
  const options = { enableHighAccuracy: true, maximumAge: 0 };
  // A missed position shows as the age of the last one.
  watch.id = navigator.geolocation.watchPosition(deliver, () => {}, options);
}

async function stop() {
  if (!watch) return;
  navigator.geolocation.clearWatch(watch.id);
  clearInterval(watch.timer);
  watch = null;
}

export const location = {
  worksInBackground: false,
  hasBatterySaver: false,
  readAccess,

  async requestAccess() {
    // A prompt that is ignored never answers, and would leave Start disabled.
    await waitAtMost(PROMPT_PATIENCE_MS, ask(QUICK_ANSWER_MS));
    return readAccess();
  },

  onFixes(handle) {
    handleFixes = handle;
  },

  async start() {
    // A watch is silent while the position stands still, but a new one always answers once.
    watch ??= { id: null, timer: setInterval(watchAnew, PARKED_POLL_MS) };
    watchAnew();
  },

  isStarted: async () => watch !== null,
  stop,
  async slowDown() {},
  async clearLeftNotice() {},

  async lastKnownPlace() {
    // Some browsers cannot be asked about a permission.
    const access = await readAccess().catch(() => null);
    return access === 'granted' ? ask(QUICK_ANSWER_MS) : null;
  },

  findPlace: () => ask(FIX_TIMEOUT_MS),
};

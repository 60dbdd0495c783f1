import { waitAtMost } from '../services/kernel/timing';

const LONGEST_UPDATE_MS = 60_000;
// Absent at an insecure address.
const workers = navigator.serviceWorker;

/** Has a service worker keep the app's files, and fetch a new version's for the next start. */
export async function keepOfflineCopy() {
  if (!__DEV__) await workers?.register('service-worker.js');
}

async function fetchNewVersion() {
  const registration = await workers?.getRegistration();
  await registration?.update();
  if (!registration?.installing && !registration?.waiting) return;
  await new Promise((resolve) => workers.addEventListener('controllerchange', resolve));
}

/** Reloads the page as the version that the server has now, or as this one if it is out of reach. */
export async function updateNow() {
  await waitAtMost(LONGEST_UPDATE_MS, fetchNewVersion());
  window.location.reload();
}

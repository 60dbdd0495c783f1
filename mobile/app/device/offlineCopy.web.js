// Absent at an insecure address.
const workers = navigator.serviceWorker;

const next = (target, event) =>
  new Promise((resolve) => target.addEventListener(event, resolve, { once: true }));

async function reloadWith(waiting) {
  waiting?.postMessage({ type: 'SKIP_WAITING' });
  if (waiting) await next(waiting, 'statechange');
  window.location.reload();
}

/**
 * Has a service worker keep the app's files. A new version is downloaded in the background, and
 * takes over only as a page starts, before anything can have been typed into it.
 */
export async function keepOfflineCopy() {
  if (__DEV__ || !workers) return;
  const { waiting } = (await workers.getRegistration()) ?? {};
  if (waiting) await reloadWith(waiting);
  else await workers.register('service-worker.js');
}

/** Reloads the page as the version that the server has now, or as this one if it is out of reach. */
export async function updateNow() {
  const registration = await workers?.getRegistration();
  try {
    await registration?.update();
    if (registration?.installing) await next(registration.installing, 'statechange');
  } finally {
    await reloadWith(registration?.waiting);
  }
}

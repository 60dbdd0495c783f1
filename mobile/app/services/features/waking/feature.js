import { Mutex } from 'async-mutex';

import { waitAtMost } from '../../kernel/timing.js';
import { selectTrackedTrip } from '../tracking/selectors.js';
import { trackingFeature } from '../tracking/feature.js';

/** Has the system wake a closed app for as long as something saved can still be sent. */
function startWaking({ device, config, scope, store, lanes, log }) {
  const { request, cancel } = device.wakeUps;
  const wakeUps = scope.guard({ request, cancel });
  const turns = new Mutex();
  // Unknown at first: an earlier run's request may still stand.
  let isRequested = null;
  const waitingForSent = [];
  const closed = new Promise((resolve) => scope.onClose(resolve));

  // On the road the pings empty and fill every minute, and each new request starts the delay again.
  const isNeeded = () => lanes.hasWork() || Boolean(selectTrackedTrip(store.getState()));

  function align() {
    const isWanted = isNeeded();
    if (isWanted === isRequested) return;
    isRequested = isWanted;
    // After a failure, the next change of state tries again.
    turns.runExclusive(isWanted ? wakeUps.request : wakeUps.cancel).catch((error) => {
      log.error('waking', error);
      isRequested = null;
    });
  }

  // A signal that has just come back often fails the first try, so this outlasts the lanes' pauses.
  async function untilSent() {
    await lanes.hurry();
    if (lanes.hasWork()) await new Promise((resolve) => waitingForSent.push(resolve));
  }

  store.subscribe(() => {
    align();
    if (!lanes.hasWork()) for (const resolve of waitingForSent.splice(0)) resolve();
  });
  align();

  return {
    /** A wake-up's work. The system may destroy the app as soon as this resolves. */
    async send() {
      await waitAtMost(config.timing.wakeUpSending, Promise.race([untilSent(), closed]));
      align();
      await turns.waitForUnlock();
    },
  };
}

export const wakingFeature = {
  name: 'waking',
  needs: [trackingFeature],
  start: startWaking,
  releaseDevice: (device) => device.wakeUps.cancel(),
};

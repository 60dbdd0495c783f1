import { isActive } from '@freight/domain/tripFlow';
import { Mutex } from 'async-mutex';

import { t } from '../../../content/index.js';
import { waitAtMost } from '../../kernel/timing.js';
import { isOfTrip } from '../trips/entryTypes.js';
import { selectCancelledMeanwhile } from '../trips/selectors.js';
import { isSimulated, selectTrackedTrip } from './selectors.js';
import { accessRead } from './slice.js';

const UNSENT_PROOF = 'unsent-proof';
const OVERDUE_FIX_MS = 90_000;

const notice = () => ({ title: t('tracking.service.title'), body: t('tracking.service.body') });

/** Keeps the device's location updates on while a trip is tracked, and off otherwise. */
export function followTrips(session, logbook) {
  const { device, config, scope, store, records, outbox, lanes, needs } = session;
  const { readAccess, start, stop, isStarted, clearLeftNotice } = device.location;
  const location = scope.guard({ readAccess, start, stop, isStarted, clearLeftNotice });
  const turns = new Mutex();
  let isInherited = true;

  const trackedId = () => selectTrackedTrip(store.getState())?.id;
  const unsentProof = () => outbox.entries().find((entry) => isOfTrip(entry) && !entry.refusal);
  // The warning of an earlier run may still be in the tray.
  let hasWarned = Boolean(unsentProof());

  async function checkAccess() {
    const access = await location.readAccess();
    store.dispatch(accessRead(access));
    return access;
  }

  const warn = (text) =>
    needs.notifier.show({
      key: UNSENT_PROOF,
      title: t(`tracking.${text}.title`),
      body: t(`tracking.${text}.body`),
      target: { screen: 'Tabs', params: { screen: 'Trips' } },
    });

  // To a driver who is not looking at the app, a warning that just went would mean "sent".
  function settleWarning() {
    hasWarned = false;
    const wasRefused = outbox.entries().some(isOfTrip);
    const wasCancelled = selectCancelledMeanwhile(store.getState()).length > 0;
    const trouble = (wasRefused && 'refusedProof') || (wasCancelled && 'cancelledProof');
    if (trouble && !device.appState.isActive()) warn(trouble);
    else needs.notifier.dismiss(UNSENT_PROOF);
  }

  // Once updates stop, what is left waits for a wake-up, and the system promises no time for that.
  async function windDown() {
    await waitAtMost(config.timing.lastSendBeforeStop, lanes.wake());
    // Stopped now, the next trip's updates could not start again from the background.
    if (trackedId()) return;
    if (unsentProof()) {
      hasWarned = true;
      await warn('unsentProof');
    }
    await location.stop({ isInherited });
  }

  async function forgetEndedTrips() {
    for (const { serviceId, waiting } of logbook.list()) {
      const hasEnded = !isActive(records.get('trip', serviceId)?.status);
      if (hasEnded && waiting === 0) await logbook.remove(serviceId);
    }
  }

  async function matchTrip() {
    const serviceId = trackedId();
    if (!serviceId) {
      if (await location.isStarted()) await windDown();
      if (device.appState.isActive()) await location.clearLeftNotice(notice());
    } else if (isSimulated(store.getState(), serviceId)) {
      await location.stop();
    } else if (device.appState.isActive()) {
      // Without "always" this still gives fixes while the app is open. Asking again would prompt.
      if (['notAsked', 'denied'].includes(await checkAccess())) return;
      await location.start(notice());
      isInherited = false;
    }
    await forgetEndedTrips();
  }

  // A failure shows as the age of the last fix, and the next look tries again.
  const align = () => turns.runExclusive(matchTrip).catch(session.log.noting('tracking/follow'));

  let followedId = trackedId();
  store.subscribe(() => {
    if (hasWarned && !unsentProof()) settleWarning();
    if (trackedId() === followedId) return;
    followedId = trackedId();
    align();
  });
  scope.onClose(device.appState.subscribe((isActive) => isActive && align()));

  // Location can be switched off and on from the shade, with the app in front all along.
  const watchdog = setInterval(() => {
    const isOverdue = session.clock.now() - store.getState().tracking.lastFixAt > OVERDUE_FIX_MS;
    if (followedId && isOverdue) align();
  }, config.timing.fixWatchdog);
  scope.onClose(() => clearInterval(watchdog));

  align();
  return { align, checkAccess };
}

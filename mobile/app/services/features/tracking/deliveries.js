import { t } from '../../../content/index.js';
import { isLocationBarred, selectTrackedTrip } from './selectors.js';

const NEWEST_FIX = 'newestFix';
const SLOWED_AT = 'slowedAt';
const INTERRUPTED = 'interrupted';

const DENSE_MS = 10_000;
const SLOW_DOWN_EVERY_MS = 5 * 60_000;
const LEAST_INTERRUPTION_MS = 10 * 60_000;
const FIRST_FIX_MS = 2 * 60_000;

/** Learns from the rhythm of the deliveries of fixes what the system is doing to the app. */
export function watchDeliveries({ device, scope, store, pacing, needs, log }, logbook) {
  const { slowDown } = scope.guard({ slowDown: device.location.slowDown });
  let last = { newest: 0, gapMs: 0 };
  let hasBeenOpen = device.appState.isActive();
  // When this run began or last came to the front, unless location has since proved to be barred.
  let wokeAt = device.now();
  scope.onClose(
    device.appState.subscribe((isActive) => {
      hasBeenOpen ||= isActive;
      if (isActive) wokeAt = device.now();
    }),
  );
  store.subscribe(() => {
    if (isLocationBarred(store.getState())) wokeAt = -Infinity;
  });

  async function spareJobs(now) {
    if (hasBeenOpen || Math.abs(now - pacing.get(SLOWED_AT)) < SLOW_DOWN_EVERY_MS) return;
    await pacing.set(SLOWED_AT, now);
    await slowDown().catch(log.noting('tracking/slowDown'));
  }

  // A tunnel ends by itself. A hole that ends only as the app wakes was the system's doing.
  async function noticeInterruption({ serviceId, lastPing }, now) {
    // Until the tracking came back to this phone, another had the job.
    const from = Math.max(lastPing?.time, store.getState().tracking.beganAt);
    const interruption = { from, to: logbook.get(serviceId).lastPing?.time };
    const isLong = interruption.to - interruption.from >= LEAST_INTERRUPTION_MS;
    if (!isLong || now - wokeAt > FIRST_FIX_MS || !device.location.hasBatterySaver) return;
    const isNews = !logbook.get(serviceId).interruption;
    await logbook.change(serviceId, () => ({ interruption }));
    if (!isNews) return;
    await needs.notifier.show({
      key: INTERRUPTED,
      title: t('tracking.interrupted.title'),
      body: t('tracking.interrupted.body'),
      target: { screen: 'TripDetail', params: { serviceId } },
    });
  }

  return {
    /** Of this run's last delivery: its `newest` fix's time, and the `gapMs` from the one before. */
    last: () => last,

    /** Saves a delivery with `record(fixes)`, and takes note of it. */
    async take(fixes, record) {
      const trip = selectTrackedTrip(store.getState());
      if (!trip || fixes.length === 0) return;
      const [before, newestBefore] = [logbook.get(trip.id), pacing.get(NEWEST_FIX)];
      const newest = fixes.reduce((latest, fix) => Math.max(latest, fix.time), 0);
      const gapMs = Math.abs(newest - (newestBefore ?? newest));
      last = { newest, gapMs };
      await Promise.all([record(fixes), pacing.set(NEWEST_FIX, newest)]);
      if (gapMs > 0 && gapMs < DENSE_MS) await spareJobs(device.now());
      await noticeInterruption(before, device.now());
    },

    async dismissInterruption(serviceId) {
      await logbook.change(serviceId, () => ({ interruption: null }));
      await needs.notifier.dismiss(INTERRUPTED);
    },
  };
}

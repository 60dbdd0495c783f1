import { waitAtMost } from '../../kernel/timing.js';
import { notifierFeature } from '../notifier/feature.js';
import { tripsFeature } from '../trips/feature.js';
import { watchDeliveries } from './deliveries.js';
import { followTrips } from './follower.js';
import { openLogbook } from './logbook.js';
import { followTracker } from './phones.js';
import { createRecorder, isUsable } from './recorder.js';
import { isLocationBarred, selectServedTrack, selectTrackedTrip } from './selectors.js';
import { startSending } from './sender.js';
import { createSimulation } from './simulation.js';
import { trackingSlice } from './slice.js';
import { createWatcher } from './watching.js';

async function startTracking(session) {
  const { device, clock, config, store, lanes, needs } = session;
  const logbook = await openLogbook(session);
  const recorder = createRecorder(session, logbook);
  const deliveries = watchDeliveries(session, logbook);
  startSending(session, logbook, deliveries);
  const follower = followTrips(session, logbook);
  followTracker(session, {
    onArrival(serviceId) {
      const track = selectServedTrack(store.getState(), serviceId);
      if (track) recorder.adopt(serviceId, track).catch(session.log.noting('tracking/adopt'));
    },
  });

  /** The task's work: save first, then send whatever is queued in the seconds that it is given. */
  async function take(delivered) {
    const fixes = clock.markFixes(delivered.filter(isUsable));
    // On a full disk, sending is what makes room.
    await deliveries.take(fixes, recorder.record).catch(session.log.noting('tracking/record'));
    // Location can be switched on again from the shade, which tells the app nothing but this.
    if (isLocationBarred(store.getState())) {
      await follower.checkAccess().catch(session.log.noting('tracking/access'));
    }
    const sending = [lanes.wake(), needs.notifier.pollIfDue(config.timing.feedPollSparing)];
    await waitAtMost(config.timing.taskSending, Promise.all(sending));
    if (!selectTrackedTrip(store.getState())) await follower.align();
  }

  needs.trips.onEnd(async (tx, serviceId, endTappedAt) => {
    const log = logbook.get(serviceId);
    if (log.waiting > 0) await logbook.put(tx, { ...log, endTappedAt });
  });

  return {
    take,
    checkAccess: follower.checkAccess,
    /** Shows the system's prompts, and gives the access that results. */
    async requestAccess() {
      await device.location.requestAccess();
      follower.align();
      return follower.checkAccess();
    },
    dismissInterruption: deliveries.dismissInterruption,
    watch: createWatcher(session, recorder),
    ...createSimulation(session, { logbook, follower, take }),
  };
}

export const trackingFeature = {
  name: 'tracking',
  needs: [notifierFeature, tripsFeature],
  reducer: trackingSlice.reducer,
  start: startTracking,
  releaseDevice: (device) => device.location.stop(),
};

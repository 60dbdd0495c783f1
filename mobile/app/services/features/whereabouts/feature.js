import { accountsFeature } from '../accounts/feature.js';
import { trackingFeature } from '../tracking/feature.js';
import { tripsFeature } from '../trips/feature.js';
import { selectOwnedRunningTrips } from './selectors.js';

const UNWATCHED_EVERY_MS = 10 * 60_000;

function startWhereabouts({ userId, device, config, scope, store, api, records, refreshers }) {
  const running = () => selectOwnedRunningTrips(store.getState());
  let watchers = 0;
  let fetchedAt = -Infinity;

  // Now and then also unwatched, so that there is something to read once the signal is gone.
  function isWanted() {
    if (!device.appState.isActive()) return false;
    const isOld = Math.abs(device.now() - fetchedAt) >= UNWATCHED_EVERY_MS;
    return watchers > 0 || (isOld && running().some(({ driverId }) => driverId !== userId));
  }

  refreshers.define('sightings', async () => {
    const keep = (fetch) => records.refetch('sighting', fetch, { isWholeList: true });
    const runningIds = new Set(running().map(({ id }) => id));
    const current = records.list('sighting').filter(({ id }) => runningIds.has(id));
    if (current.length < records.list('sighting').length) await keep(() => current);
    if (runningIds.size === 0 || !isWanted()) return;
    await keep(() => api.getAll('/fleet/positions'));
    fetchedAt = device.now();
  });

  let runningCount = running().length;
  store.subscribe(() => {
    if (running().length === runningCount) return;
    runningCount = running().length;
    refreshers.request('sightings');
  });

  return {
    /** Keeps the positions fresh until the function that it returns is called. */
    watch() {
      const timer = setInterval(() => refreshers.request('sightings'), config.timing.fleetPoll);
      const withdraw = scope.onClose(() => clearInterval(timer));
      watchers += 1;
      refreshers.request('sightings');
      return () => {
        watchers -= 1;
        clearInterval(timer);
        withdraw();
      };
    },
  };
}

/** Where an owner's trucks are. The phone keeps a position only while its trip runs. */
export const whereaboutsFeature = {
  name: 'whereabouts',
  needs: [tripsFeature, trackingFeature, accountsFeature],
  start: startWhereabouts,
};

import { t } from '../../../content/index.js';
import { selectTrackedTrip, selectTripTrackedElsewhere } from './selectors.js';
import { trackingBegan } from './slice.js';

const MOVED = 'tracking-moved';

/** Learns which of the driver's phones this is, and notices when the tracking comes or goes. */
export function followTracker({ store, api, records, clock, needs, log }, { onArrival }) {
  // Kept, since a locked phone cannot read its token.
  api
    .sessionId()
    .then((sessionId) => records.save('signIn', { id: 'own', sessionId }))
    .catch(log.noting('tracking/signIn'));

  let trackedId = selectTrackedTrip(store.getState())?.id;
  store.subscribe(() => {
    const serviceId = trackedId;
    trackedId = selectTrackedTrip(store.getState())?.id;
    if (trackedId === serviceId) return;
    if (trackedId) {
      store.dispatch(trackingBegan(clock.now()));
      needs.notifier.dismiss(MOVED);
      onArrival(trackedId);
    } else if (selectTripTrackedElsewhere(store.getState())?.id === serviceId) {
      const target = { screen: 'TripDetail', params: { serviceId } };
      needs.notifier.show({ key: MOVED, ...t('phones.moved'), target });
    }
  });
}

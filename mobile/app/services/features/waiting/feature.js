import { EVENTS } from '@freight/domain/contract/names/events';

import { t } from '../../../content/index.js';
import { notifierFeature } from '../notifier/feature.js';
import { trackingFeature } from '../tracking/feature.js';
import { selectUnmarkedArrival } from './selectors.js';

const REMINDER = 'arrivalReminder';

/** Once a stop, and only for a site with a point: a jam in its town is no reason to ring. */
function remindOfArrivals({ store, records, log, needs: { notifier } }) {
  let present = null;

  async function remind({ serviceId, stop }, subject) {
    if (records.get(REMINDER, 'last')?.subject === subject) return;
    await records.save(REMINDER, { id: 'last', subject });
    await notifier.show({
      key: REMINDER,
      title: t(`waiting.arrived.${stop.kind}`),
      body: t('waiting.arrived.why'),
      target: { screen: 'TripDetail', params: { serviceId } },
    });
  }

  store.subscribe(() => {
    const arrival = selectUnmarkedArrival(store.getState());
    const subject = arrival?.stop.isExact ? `${arrival.serviceId} ${arrival.stop.kind}` : null;
    if (subject === present) return;
    present = subject;
    if (subject) remind(arrival, subject).catch(log.noting('waiting/remind'));
    else notifier.dismiss(REMINDER);
  });
}

function startWaiting(session) {
  const { db, api, socket, records, log } = session;
  remindOfArrivals(session);

  async function loadStays(serviceId) {
    await records.refetch('waiting', async () => [await api.get(`/services/${serviceId}/waiting`)]);
    for (const { id } of records.list('waiting')) {
      if (!records.get('trip', id)) await db.transaction((tx) => records.remove(tx, 'waiting', id));
    }
  }

  socket.on(
    EVENTS.accountChanged,
    ({ id }) => records.get('waiting', id) && loadStays(id).catch(log.noting('waiting/load')),
  );
  return { loadStays };
}

export const waitingFeature = {
  name: 'waiting',
  needs: [notifierFeature, trackingFeature],
  start: startWaiting,
};

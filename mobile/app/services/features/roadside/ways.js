import { isRunning } from '@freight/domain/tripFlow';

import { selectRecords } from '../../kernel/records/slice.js';
import { selectTrip } from '../trips/selectors.js';

/** The server's line to a service's next stop, from off its road. The phone has no map of roads. */
export const selectWay = (state, serviceId) => selectRecords(state, 'way')[serviceId]?.line;

export function keepWays({ db, store, api, records }) {
  const isSpent = ({ id }) => !isRunning(selectTrip(store.getState(), id)?.status);

  async function loadWay(serviceId) {
    const { line } = await api.get(`/services/${serviceId}/arrival`);
    if (!line) return;
    await db.transaction(async (tx) => {
      for (const { id } of records.list('way').filter(isSpent)) await records.remove(tx, 'way', id);
      await records.put(tx, 'way', { id: serviceId, line });
    });
  }

  return { loadWay };
}

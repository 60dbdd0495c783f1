import { EVENTS } from '@freight/domain/contract/names/events';
import { TOPICS } from '@freight/domain/contract/names/topics';
import { isActive } from '@freight/domain/tripFlow';

import { LOST } from '../../kernel/restore/lost.js';
import { historyReached } from './slice.js';

const HISTORY_PAGE = 30;

/** Keeps the phone's copy of the user's trips in step with the server. */
export function startFetchingTrips(session, markLost) {
  const { db, store, api, socket, records, outbox, refreshers } = session;
  const cursor = () => store.getState().trips.historyCursor;
  const historyPage = (from) =>
    api.get('/services', { section: 'history', limit: HISTORY_PAGE, cursor: from });

  // A trip stays while the outbox holds something of it, so that the user can still see that.
  async function forget(tx, trip) {
    if (outbox.entries().some((entry) => entry.subject === trip.id)) return;
    const isUnchanged = records.get('trip', trip.id) === trip;
    if (isUnchanged && !records.get(LOST, trip.id)) await records.remove(tx, 'trip', trip.id);
  }

  /** Returns whether the server has such a trip for this user. */
  async function reloadTrip(serviceId) {
    try {
      await records.refetch('trip', async () => [await api.get(`/services/${serviceId}`)]);
      return true;
    } catch (error) {
      if (error.status === 404) return false;
      throw error;
    }
  }

  async function fetchActive() {
    const active = await records.refetch('trip', () =>
      api.getAll('/services', { section: 'active' }),
    );
    const listed = new Set(active.map((trip) => trip.id));
    const ended = records
      .list('trip')
      .filter(({ id, status }) => isActive(status) && !listed.has(id) && !records.get(LOST, id));
    for (const trip of ended) {
      if (!(await reloadTrip(trip.id))) await db.transaction((tx) => markLost(tx, [trip]));
    }
  }
  refreshers.define('trips', fetchActive, () => [TOPICS.trips]);

  async function fetchHistory() {
    const known = records.list('trip').filter((trip) => !isActive(trip.status));
    const { items, nextCursor } = await historyPage();
    // Older pages are kept only while they are known to join up with the first.
    const joinsUp = cursor() !== undefined && known.some(({ id }) => id === items.at(-1)?.id);
    await db.transaction(async (tx) => {
      await records.put(tx, 'trip', ...items);
      if (joinsUp) return;
      const listed = new Set(items.map((trip) => trip.id));
      for (const trip of known) if (!listed.has(trip.id)) await forget(tx, trip);
      tx.afterCommit(() => store.dispatch(historyReached(nextCursor)));
    });
  }
  refreshers.define('history', fetchHistory, () => [TOPICS.trips]);

  socket.on(EVENTS.serviceChanged, (trip) => records.save('trip', trip));

  async function loadOlderTrips() {
    const from = cursor();
    if (!from) return;
    const { items, nextCursor } = await historyPage(from);
    await records.save('trip', ...items);
    if (cursor() === from) store.dispatch(historyReached(nextCursor));
  }

  return { reloadTrip, loadOlderTrips };
}

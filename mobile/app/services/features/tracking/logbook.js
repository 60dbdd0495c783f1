import { selectLog } from './selectors.js';
import { logRemoved, logSaved } from './slice.js';

const newLog = (serviceId) => ({
  serviceId,
  lastPing: null,
  // See `ownTrack.js`.
  earlier: null,
  track: null,
  waiting: 0,
  // When the last batch went, and the time of the newest ping that has gone.
  sentAt: null,
  sharedAt: null,
  // The time of this phone's own Delivered or Cancel, which came after every ping that it holds.
  endTappedAt: null,
  // When a bug last kept its pings from going, unless some have gone since.
  stuckAt: null,
  // `{from, to}` of the last time that the system kept the app from recording, until it is dismissed.
  interruption: null,
  isOver: false,
});

/** One small log for each trip that this phone tracks. It is all that a cold start needs to go on. */
export async function openLogbook({ db, store }) {
  for (const { body } of await db.all('SELECT body FROM trackLogs')) {
    store.dispatch(logSaved(JSON.parse(body)));
  }
  const get = (serviceId) => selectLog(store.getState(), serviceId) ?? newLog(serviceId);

  async function put(tx, log) {
    const row = [log.serviceId, JSON.stringify(log)];
    await tx.run('INSERT OR REPLACE INTO trackLogs VALUES (?, ?)', row);
    tx.afterCommit(() => store.dispatch(logSaved(log)));
  }

  return {
    get,
    put,
    list: () => Object.values(store.getState().tracking.logs),
    /** `changesTo(log)` gives the fields to replace. */
    change: (serviceId, changesTo) =>
      db.transaction((tx) => put(tx, { ...get(serviceId), ...changesTo(get(serviceId)) })),
    remove: (serviceId) =>
      db.transaction(async (tx) => {
        await tx.run('DELETE FROM trackLogs WHERE serviceId = ?', [serviceId]);
        tx.afterCommit(() => store.dispatch(logRemoved(serviceId)));
      }),
  };
}

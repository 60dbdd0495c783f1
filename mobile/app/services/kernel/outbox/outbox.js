import { waitAtMost } from '../timing.js';
import { createDelivery } from './delivery.js';
import { keepAcknowledgedEntries } from './keptEntries.js';
import { entriesAdded, entryChanged, entryRemoved, selectOutbox } from './slice.js';

// What was stuck in another version of the app may well go in this one.
function readEntry({ body }, appVersion) {
  const { stuck, ...entry } = JSON.parse(body);
  return stuck && stuck.appVersion === appVersion ? { ...entry, stuck } : entry;
}

/**
 * Writes waiting for the server. Each lane sends its entries in order, an entry after its photos.
 * An entry leaves when the server confirms it, or when the user dismisses its refusal.
 * One that meets a bug stays, marked `stuck`, and later entries pass it.
 * A confirmed entry of any type is kept for a week, and is sent again if a restore loses it.
 *
 * `define(type, handler)` teaches it a kind of write:
 * - `lane`: its name, or a function of the payload;
 * - `send(entry)`: the request, which must be safe to repeat;
 * - `confirm(tx, reply, entry)`: saves the reply, in the transaction that removes the entry;
 * - `mustWait(entry, {earlier, all})`, optional: whether it depends on an entry that is still there,
 *   perhaps stuck. Later entries pass it meanwhile;
 * - `onRefused(tx, entry)`, optional;
 * - `keepsCopy`, optional: its photos stay on the phone once sent.
 */
export async function openOutbox(session) {
  const { device, clock, config, scope, db, store, media, lanes, log } = session;
  const rows = await db.all('SELECT body FROM outbox ORDER BY seq');
  store.dispatch(entriesAdded(rows.map((row) => readEntry(row, config.version))));

  const handlers = new Map();
  const ownLanes = new Map();
  const entries = () => selectOutbox(store.getState());
  const find = (id) => entries().find((entry) => entry.id === id);
  const queue = { handlers, entries, find, change, acknowledge, setRefusal, laneNamed, publish };
  const { isDue, nextIn, sendNext, retryStuck } = createDelivery(session, queue);
  const keep = keepAcknowledgedEntries(session, queue);
  let start;
  const started = new Promise((resolve) => (start = resolve));

  // A passing failure of the system can look like a bug, so opening the app is worth one more try.
  if (device.appState.isActive()) retryStuck();
  scope.onClose(device.appState.subscribe((isActive) => isActive && retryStuck()));

  function laneNamed(name) {
    if (!ownLanes.has(name)) {
      const countUnsent = () => entries().filter((entry) => entry.lane === name).length;
      const hasWork = () => Boolean(nextIn(name));
      const send = () => started.then(() => sendNext(name));
      ownLanes.set(name, lanes.open(name, send, { countUnsent, hasWork }));
    }
    return ownLanes.get(name);
  }
  for (const entry of entries()) laneNamed(entry.lane);

  // Any change can free an entry that waits in another lane.
  function publish(tx, action) {
    tx.afterCommit(() => {
      store.dispatch(action);
      for (const lane of ownLanes.values()) lane.wake();
    });
  }

  function newEntry({ id = device.uuid(), type, subject, payload, mediaIds = [] }) {
    const { lane: laneOf } = handlers.get(type);
    const lane = typeof laneOf === 'function' ? laneOf(payload) : laneOf;
    const createdAt = new Date(clock.now()).toISOString();
    return { id, lane, type, subject, payload, mediaIds, createdAt, refusal: null };
  }

  async function add(tx, fields) {
    const entry = newEntry(fields);
    await tx.run('INSERT INTO outbox (id, body) VALUES (?, ?)', [entry.id, JSON.stringify(entry)]);
    laneNamed(entry.lane);
    publish(tx, entriesAdded([entry]));
    return entry;
  }

  // A photo that this fails to collect is swept at the next start.
  const collectPhotos = (tx, { mediaIds }) =>
    tx.afterCommit(() => media.collect(mediaIds).catch(log.noting('media/collect')));

  async function remove(tx, entry) {
    await tx.run('DELETE FROM outbox WHERE id = ?', [entry.id]);
    publish(tx, entryRemoved(entry.id));
    collectPhotos(tx, entry);
  }

  async function acknowledge(tx, entry) {
    await keep(tx, entry);
    await remove(tx, entry);
  }

  async function change(tx, entry, changes) {
    const changed = { ...entry, ...changes };
    await tx.run('UPDATE outbox SET body = ? WHERE id = ?', [JSON.stringify(changed), entry.id]);
    publish(tx, entryChanged(changed));
  }

  /** Sets an entry aside with that refusal or, given null, queues it again in its old place. */
  function setRefusal(tx, entry, refusal) {
    return change(tx, entry, { refusal, stuck: undefined });
  }

  return {
    define: (type, handler) => handlers.set(type, handler),
    /** Nothing is sent until this says that every kind of write is defined. */
    start,
    entries,
    find,
    add,
    remove,
    acknowledge,
    /** Keeps what the server got from someone else, to be sent only if a restore loses it. */
    keepAsSent: (tx, fields, at) => keep(tx, newEntry(fields), at),
    isDue,
    setRefusal,
    /** Changes fields of the payload of an entry that has not been sent. */
    amend: (tx, entry, fields) => change(tx, entry, { payload: { ...entry.payload, ...fields } }),
    /** Amends an entry so that it goes without its photos. */
    async dropPhotos(tx, entry, fields) {
      await change(tx, entry, { mediaIds: [], payload: { ...entry.payload, ...fields } });
      collectPhotos(tx, entry);
    },

    /**
     * Sends now, also what is stuck. Given the id of a refused entry or of its photo, queues that
     * entry again first.
     */
    async retry(id) {
      await db.transaction(async (tx) => {
        const refused = entries().find(
          (entry) => entry.refusal && (entry.id === id || entry.mediaIds.includes(id)),
        );
        if (refused) await setRefusal(tx, refused, null);
      });
      retryStuck();
      lanes.hurry();
    },
    /** Resolves when the try has ended, or has taken long enough to be on its way. */
    retryStuck() {
      retryStuck();
      return waitAtMost(config.timing.request, lanes.hurry());
    },
    /** Drops a refused entry, and its photos with it. */
    dismiss: (id) => db.transaction((tx) => find(id)?.refusal && remove(tx, find(id))),
  };
}

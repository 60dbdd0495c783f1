import { Refusal } from '../errors.js';
import { entriesAdded, entryChanged, entryRemoved, selectOutbox } from './slice.js';

/**
 * Writes waiting for the server. Each lane sends its entries in order, an entry after its photos.
 * An entry leaves when the server confirms it, or when the user dismisses its refusal.
 *
 * `define(type, handler)` teaches it a kind of write:
 * - `lane`: its name, or a function of the payload;
 * - `send(entry)`: the request, which must be safe to repeat;
 * - `confirm(tx, reply, entry)`: saves the reply, in the transaction that removes the entry;
 * - `mustWait(entry, {earlier, all})`, optional: lets later entries pass meanwhile;
 * - `onRefused(tx, entry)`, optional;
 * - `keepsCopy`, optional: its photos stay in the cache once sent.
 */
export async function openOutbox({ device, db, store, media, lanes }) {
  const rows = await db.all('SELECT body FROM outbox ORDER BY seq');
  store.dispatch(entriesAdded(rows.map((row) => JSON.parse(row.body))));

  const handlers = new Map();
  const ownLanes = new Map();
  const entries = () => selectOutbox(store.getState());
  const find = (id) => entries().find((entry) => entry.id === id);

  function laneNamed(name) {
    if (!ownLanes.has(name)) {
      const countUnsent = () => entries().filter((entry) => entry.lane === name).length;
      const hasWork = () => Boolean(nextIn(name));
      ownLanes.set(
        name,
        lanes.open(() => sendNext(name), { countUnsent, hasWork }),
      );
    }
    return ownLanes.get(name);
  }
  for (const entry of entries()) laneNamed(entry.lane);

  // Any change can free an entry that waits in another lane.
  const publish = (tx, action) =>
    tx.afterCommit(() => {
      store.dispatch(action);
      for (const lane of ownLanes.values()) lane.wake();
    });

  async function add(tx, { id = device.uuid(), type, subject, payload, mediaIds = [] }) {
    const { lane: laneOf } = handlers.get(type);
    const lane = typeof laneOf === 'function' ? laneOf(payload) : laneOf;
    const createdAt = new Date(device.now()).toISOString();
    const entry = { id, lane, type, subject, payload, mediaIds, createdAt, refusal: null };
    await tx.run('INSERT INTO outbox (id, body) VALUES (?, ?)', [id, JSON.stringify(entry)]);
    laneNamed(lane);
    publish(tx, entriesAdded([entry]));
    return entry;
  }

  async function remove(tx, entry, { keepCopy } = {}) {
    await tx.run('DELETE FROM outbox WHERE id = ?', [entry.id]);
    publish(tx, entryRemoved(entry.id));
    // A photo that this fails to collect is swept at the next start.
    tx.afterCommit(() => media.collect(entry.mediaIds, { keepCopy }).catch(() => {}));
  }

  /** Sets an entry aside with that refusal or, given null, queues it again in its old place. */
  async function setRefusal(tx, entry, refusal) {
    const changed = { ...entry, refusal };
    await tx.run('UPDATE outbox SET body = ? WHERE id = ?', [JSON.stringify(changed), entry.id]);
    publish(tx, entryChanged(changed));
  }

  function nextIn(lane) {
    const all = entries();
    return all.find((entry, index) => {
      if (entry.lane !== lane || entry.refusal) return false;
      return !handlers.get(entry.type).mustWait?.(entry, { earlier: all.slice(0, index), all });
    });
  }

  async function deliver(entry, handler, isRepeat = false) {
    for (const mediaId of entry.mediaIds) await media.upload(mediaId);
    if (!find(entry.id)) return null;
    try {
      return { reply: await handler.send(entry) };
    } catch (error) {
      // The server drops an upload that stays unused for months, and a restored one may lack it.
      if (error.code !== 'media_missing' || isRepeat) throw error;
      await media.uploadAgain(entry.mediaIds);
      return deliver(entry, handler, true);
    }
  }

  async function sendNext(lane) {
    const entry = nextIn(lane);
    if (!entry) return false;
    const handler = handlers.get(entry.type);
    try {
      const delivered = await deliver(entry, handler);
      if (!delivered) return true;
      await db.transaction(async (tx) => {
        await handler.confirm(tx, delivered.reply, entry);
        await remove(tx, entry, { keepCopy: handler.keepsCopy });
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, message, fields } = error;
      await db.transaction(async (tx) => {
        if (!find(entry.id)) return;
        await setRefusal(tx, entry, { code, message, fields });
        await handler.onRefused?.(tx, entry);
      });
    }
    return true;
  }

  return {
    define: (type, handler) => handlers.set(type, handler),
    entries,
    find,
    add,
    remove,
    setRefusal,

    /** Sends now. Given the id of a refused entry or of its photo, queues that entry again first. */
    async retry(id) {
      await db.transaction(async (tx) => {
        const refused = entries().find(
          (entry) => entry.refusal && (entry.id === id || entry.mediaIds.includes(id)),
        );
        if (refused) await setRefusal(tx, refused, null);
      });
      lanes.hurry();
    },
    /** Drops a refused entry, and its photos with it. */
    dismiss: (id) => db.transaction((tx) => find(id)?.refusal && remove(tx, find(id))),
  };
}

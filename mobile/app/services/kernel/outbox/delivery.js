import { isBug, Refusal } from '../errors.js';
import { LOST } from '../restore/lost.js';

/** Takes the outbox's entries to the server, and settles each by how that ended. */
export function createDelivery({ config, db, api, records, media, memory, log }, queue) {
  const { handlers, entries, find, change, acknowledge } = queue;
  // Stuck entries that get one more try. They show as stuck until it has ended otherwise.
  const retried = new Set();

  const lostOf = (entry) => records.get(LOST, entry.subject);

  function mustWait(entry) {
    const all = entries().filter((other) => !lostOf(other));
    return handlers
      .get(entry.type)
      .mustWait?.(entry, { earlier: all.slice(0, all.indexOf(entry)), all });
  }

  function isDue(entry) {
    if (entry.refusal || (entry.stuck && !retried.has(entry.id))) return false;
    if (lostOf(entry)) return lostOf(entry).isWithAgent && !entry.isHandedOver;
    try {
      return !mustWait(entry);
    } catch {
      // Its turn asks again, and so sets it aside as stuck.
      return true;
    }
  }

  const nextIn = (lane) => entries().find((entry) => entry.lane === lane && isDue(entry));

  // During an upload, the user may delete the entry or give up its photos.
  const isGivenUp = ({ id, mediaIds }) => find(id)?.mediaIds.length !== mediaIds.length;

  async function afterPhotos(entry, request, isRepeat = false) {
    for (const mediaId of entry.mediaIds) await media.upload(mediaId);
    if (isGivenUp(entry)) return null;
    try {
      return { reply: await request() };
    } catch (error) {
      // The server drops an upload that stays unused for months, and a restored one may lack it.
      if (error.code !== 'media_missing' || isRepeat) throw error;
      await media.uploadAgain(entry.mediaIds);
      return afterPhotos(entry, request, true);
    }
  }

  function handOver(entry, reason) {
    const post = (mediaIds) => api.post('/unplaced', { ...entry, mediaIds, reason });
    return afterPhotos(entry, () => post(entry.mediaIds)).catch((error) => {
      if (error.code !== 'photo_lost') throw error;
      return post([]);
    });
  }

  /** Sends the entry, and gives what must then be saved. */
  async function send(entry, handler, assertNoLoss) {
    if (lostOf(entry)) {
      await handOver(entry, 'service_lost');
      return (tx) => find(entry.id) && change(tx, find(entry.id), { isHandedOver: true });
    }
    if (mustWait(entry)) return null;
    try {
      const sent = await afterPhotos(entry, () => {
        assertNoLoss();
        return handler.send(entry);
      });
      if (!sent) return null;
      if (entry.isHandedOver) await api.delete(`/unplaced/${entry.id}`);
      return async (tx) => {
        await handler.confirm(tx, sent.reply, entry);
        await acknowledge(tx, entry);
      };
    } catch (error) {
      // The user was told long ago that this had arrived, and can do nothing about it now.
      if (!(error instanceof Refusal && entry.isReturned)) throw error;
      await handOver(entry, error.code);
      return (tx) => acknowledge(tx, entry);
    }
  }

  async function deliver(entry) {
    const handler = handlers.get(entry.type);
    const assertNoLoss = memory.watch();
    try {
      const save = await send(entry, handler, assertNoLoss);
      if (!save) return;
      await db.transaction((tx) => {
        assertNoLoss();
        return save(tx);
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, message, fields } = error;
      await db.transaction(async (tx) => {
        assertNoLoss();
        if (isGivenUp(entry)) return;
        await queue.setRefusal(tx, entry, { code, message, fields });
        await handler.onRefused?.(tx, entry);
      });
    }
  }

  const setStuck = ({ id }, stuck) =>
    db.transaction((tx) => find(id) && change(tx, find(id), { stuck }));

  async function sendNext(lane) {
    const entry = nextIn(lane);
    if (!entry) return false;
    try {
      await deliver(entry);
    } catch (error) {
      if (!isBug(error)) {
        if (entry.stuck) await setStuck(entry, undefined);
        throw error;
      }
      await log.error(entry.type, error, 'stuck');
      retried.delete(entry.id);
      await setStuck(entry, { appVersion: config.version });
    }
    return true;
  }

  function retryStuck() {
    for (const { id, stuck } of entries()) if (stuck) retried.add(id);
  }

  return { isDue, nextIn, sendNext, retryStuck };
}

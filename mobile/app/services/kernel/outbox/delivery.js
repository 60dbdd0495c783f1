import { isBug, Refusal } from '../errors.js';

/** Takes the outbox's entries to the server, and settles each by how that ended. */
export function createDelivery({ config, db, media, log }, queue) {
  const { handlers, entries, find, change, remove } = queue;
  // Stuck entries that get one more try. They show as stuck until it has ended otherwise.
  const retried = new Set();

  const mustWait = (entry, all) =>
    handlers.get(entry.type).mustWait?.(entry, { earlier: all.slice(0, all.indexOf(entry)), all });

  function nextIn(lane) {
    return entries().find((entry, _index, all) => {
      if (entry.lane !== lane || entry.refusal) return false;
      if (entry.stuck && !retried.has(entry.id)) return false;
      try {
        return !mustWait(entry, all);
      } catch {
        // Its turn asks again, and so sets it aside as stuck.
        return true;
      }
    });
  }

  async function send(entry, handler, isRepeat = false) {
    for (const mediaId of entry.mediaIds) await media.upload(mediaId);
    if (!find(entry.id)) return null;
    try {
      return { reply: await handler.send(entry) };
    } catch (error) {
      // The server drops an upload that stays unused for months, and a restored one may lack it.
      if (error.code !== 'media_missing' || isRepeat) throw error;
      await media.uploadAgain(entry.mediaIds);
      return send(entry, handler, true);
    }
  }

  async function deliver(entry) {
    const handler = handlers.get(entry.type);
    try {
      const sent = !mustWait(entry, entries()) && (await send(entry, handler));
      if (!sent) return;
      await db.transaction(async (tx) => {
        await handler.confirm(tx, sent.reply, entry);
        await remove(tx, entry, { keepCopy: handler.keepsCopy });
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, message, fields } = error;
      await db.transaction(async (tx) => {
        if (!find(entry.id)) return;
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

  return { nextIn, sendNext, retryStuck };
}

import { entriesReturned } from './slice.js';

const KIND = 'entry';

const QUEUE_FIRST = `INSERT INTO outbox (seq, id, body)
  SELECT (SELECT coalesce(min(seq), 0) FROM outbox) - ? + key, value ->> 'id', value FROM json_each(?)`;

/**
 * Puts the entries that a restore lost back at the head of the outbox, marked `isReturned`.
 * Returns `keep(tx, entry, at?)` for one that the server has.
 */
export function keepAcknowledgedEntries({ clock, media, acknowledged }, queue) {
  const { handlers, entries, find, change, laneNamed, publish } = queue;

  acknowledged.define(KIND, async (tx, lost) => {
    const returned = lost.filter(({ id }) => !find(id));
    await tx.run(QUEUE_FIRST, [returned.length, JSON.stringify(returned)]);
    await media.reclaim(
      tx,
      returned.flatMap((entry) => entry.mediaIds),
    );
    for (const { lane } of returned) laneNamed(lane);
    publish(tx, entriesReturned(returned));
    // What an agent was shown may be lost too.
    for (const entry of entries())
      if (entry.isHandedOver) await change(tx, entry, { isHandedOver: false });
  });

  return function keep(tx, { stuck, isHandedOver, ...entry }, at) {
    const { id, type, payload } = entry;
    const mediaIds = handlers.get(type).keepsCopy ? entry.mediaIds : [];
    const body = {
      ...entry,
      payload: payload.stamp ? { ...payload, stamp: clock.pin(payload.stamp) } : payload,
      mediaIds,
      refusal: null,
      // Only the user can take again a photo that was not kept, so that refusal is shown to them.
      isReturned: entry.isReturned ?? mediaIds.length === entry.mediaIds.length,
    };
    return acknowledged.keep(tx, { id, kind: KIND, body, mediaIds, at });
  };
}

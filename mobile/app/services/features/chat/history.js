import { ENTRIES } from '@freight/domain/contract/names/entries';

import { NEW_THREAD, selectThread, THREAD_KIND } from './selectors.js';
import { historyCut, messagesSaved, PAGE_SIZE } from './slice.js';

const NO_LIMIT = Number.MAX_SAFE_INTEGER;

/** The phone's copy of the numbered messages, and of the thread's marks. */
export async function openHistory({ db, store, records, outbox, memory }) {
  const thread = () => selectThread(store.getState());

  async function pageBefore(seq) {
    const rows = await db.all('SELECT body FROM messages WHERE seq < ? ORDER BY seq DESC LIMIT ?', [
      seq,
      PAGE_SIZE,
    ]);
    return rows.map((row) => JSON.parse(row.body));
  }

  async function countUnread(reader, readSeq) {
    const [{ count }] = await reader.all(
      'SELECT count(*) AS count FROM messages WHERE seq > ? AND fromAgent',
      [readSeq],
    );
    return count;
  }

  async function dropBefore(tx, seq) {
    await tx.run('DELETE FROM messages WHERE seq < ?', [seq]);
    tx.afterCommit(() => store.dispatch(historyCut(seq)));
  }

  // Only a server restored from a backup gives a number, an id or a time of arrival twice.
  async function contradicts(tx, messages) {
    const clashes = await tx.all(
      `SELECT 1 FROM json_each(?) AS given CROSS JOIN messages AS held
       WHERE (held.seq = given.value ->> 'seq' AND held.id <> given.value ->> 'id')
          OR (held.id = given.value ->> 'id'
            AND (held.seq, held.body ->> 'sentAt') <> (given.value ->> 'seq', given.value ->> 'sentAt'))`,
      [JSON.stringify(messages)],
    );
    return clashes.length > 0;
  }

  async function endOfRun(tx, seq) {
    const later = await tx.all('SELECT seq FROM messages WHERE seq > ? ORDER BY seq', [seq]);
    return seq + later.filter((row, index) => row.seq === seq + index + 1).length;
  }

  // A message whose acknowledgement was lost is confirmed by coming back. Support's replies are kept
  // in the same way as the user's own, so that after a restore the whole conversation goes back.
  async function acknowledge(tx, messages) {
    for (const { id, senderId, text, writtenAt, sentAt, seal } of messages) {
      const at = Date.parse(sentAt);
      if (at > memory.heardAt()) memory.hear(at);
      if (outbox.find(id)) await outbox.acknowledge(tx, outbox.find(id));
      else if (seal) {
        const payload = { senderId, text, writtenAt: writtenAt ?? sentAt, seal };
        await outbox.keepAsSent(tx, { id, type: ENTRIES.reply, subject: 'chat', payload }, at);
      }
    }
  }

  /**
   * Saves messages from an acknowledgement, an event or a page, in any order and any number of
   * times. `marks` only rise. `isNewestPage` starts the history at these messages; `isStale` first
   * forgets what was held. Call it once in a transaction.
   */
  async function save(tx, { messages = [], marks = {}, isNewestPage, isStale }) {
    let known = thread();
    if (isStale || (await contradicts(tx, messages))) {
      await dropBefore(tx, NO_LIMIT);
      known = NEW_THREAD;
    }
    let { syncedSeq } = known;
    if (isNewestPage) {
      syncedSeq = messages.at(-1)?.seq ?? 0;
      await dropBefore(tx, messages[0]?.seq ?? 0);
    }

    await tx.run(
      `INSERT OR IGNORE INTO messages
       SELECT value ->> 'seq', value ->> 'id', value ->> 'fromAgent', value FROM json_each(?)`,
      [JSON.stringify(messages)],
    );
    const next = {
      ...known,
      syncedSeq: syncedSeq === null ? null : await endOfRun(tx, syncedSeq),
      userReadSeq: Math.max(known.userReadSeq, marks.userReadSeq ?? 0),
      agentReadSeq: Math.max(known.agentReadSeq, marks.agentReadSeq ?? 0),
    };
    const unreadCount = await countUnread(tx, next.userReadSeq);
    tx.afterCommit(() => store.dispatch(messagesSaved({ messages, unreadCount })));
    await records.put(tx, THREAD_KIND, next);
    await acknowledge(tx, messages);
  }

  const [messages, unreadCount] = await Promise.all([
    pageBefore(NO_LIMIT),
    countUnread(db, thread().userReadSeq),
  ]);
  store.dispatch(messagesSaved({ messages, unreadCount }));

  return { thread, pageBefore, save };
}

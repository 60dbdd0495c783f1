import { EVENTS } from '@freight/domain/contract/names/events';
import { TOPICS } from '@freight/domain/contract/names/topics';
import { LIMITS } from '@freight/domain/limits';

import { olderLoaded, PAGE_SIZE } from './slice.js';

/** Keeps the phone's history and read marks in step with the server's. */
export function startReceiving({ userId, db, store, api, socket, refreshers, memory }, history) {
  const { thread } = history;
  const fetchPage = (params) => api.get('/chat/messages', params);
  const save = (news) => db.transaction((tx) => history.save(tx, news));
  const catchUp = () => refreshers.request('chat');

  // After a restore the overlap goes back to here, since a new message may arrive before the check.
  let doubtedSeq = null;
  memory.onLoss((tx) => tx.afterCommit(() => (doubtedSeq ??= thread().syncedSeq)));

  async function fetchNextPage() {
    const { syncedSeq } = thread();
    const checkedSeq = doubtedSeq ?? syncedSeq;
    const isNewestPage = syncedSeq === null;
    // One message of overlap shows whether the server still has the history that the phone has.
    const page = await fetchPage(
      isNewestPage
        ? { newest: true, limit: PAGE_SIZE }
        : { after: Math.max(0, checkedSeq - 1), limit: LIMITS.pageRows },
    );
    const isStale = page.thread.lastSeq < syncedSeq;
    await save({ messages: page.items, marks: page.thread, isNewestPage, isStale });
    if (doubtedSeq === checkedSeq) doubtedSeq = null;
    return page.thread;
  }

  async function fetchThread() {
    let server;
    do server = await fetchNextPage();
    while (thread().syncedSeq === null || thread().syncedSeq < server.lastSeq);
    const seq = thread().userReadSeq;
    if (seq > server.userReadSeq) await api.post('/chat/read', { seq });
  }
  refreshers.define('chat', fetchThread, () => [TOPICS.chat]);

  /** For a message that came alone, which may have overtaken others. */
  async function receive(tx, message) {
    await history.save(tx, { messages: [message] });
    tx.afterCommit(() => thread().syncedSeq < message.seq && catchUp());
  }

  // An agent's socket hears every thread.
  socket.on(
    EVENTS.messageNew,
    (message) => message.threadId === userId && db.transaction((tx) => receive(tx, message)),
  );
  socket.on(EVENTS.threadChanged, (marks) => marks.id === userId && save({ marks }));

  return {
    receive,

    /** Shows the page before the oldest message shown, from disk if it is there. */
    async loadOlder() {
      const oldestSeq = store.getState().chat.messages[0]?.seq;
      if (!(oldestSeq > 1)) return;
      let messages = await history.pageBefore(oldestSeq);
      if (messages.length === 0) {
        messages = (await fetchPage({ before: oldestSeq, limit: PAGE_SIZE })).items;
        await save({ messages });
      }
      if (store.getState().chat.messages[0]?.seq <= oldestSeq)
        store.dispatch(olderLoaded(messages));
    },

    /** Marks what has arrived as read. Offline, the server is told at the next connection. */
    async markRead() {
      const { syncedSeq: seq, userReadSeq } = thread();
      if (seq <= userReadSeq) return;
      await save({ marks: { userReadSeq: seq } });
      catchUp();
    },
  };
}

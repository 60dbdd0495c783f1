import { v4 as uuid } from 'uuid';
import { openReplyStore } from './replyStore';

const RETRY_MS = 5000;
const SENT_KEPT = 50;
const PASSING_STATUSES = [401, 403, 408, 429];

const isRefusal = ({ status, isFinal }) =>
  isFinal || (status < 500 && !PASSING_STATUSES.includes(status));

/** Whether the server cannot have the reply, so that deleting or changing it is truthful. */
export const canTakeBack = ({ isRefused, mediaId, isUploaded }) =>
  Boolean(isRefused || (mediaId && !isUploaded));

/**
 * Sends an agent's replies, each thread's in the order written, whichever page is open. The server
 * stores an id once, so any tab may send any reply again.
 *
 * Its state is `{unsent, sent}`. An unsent reply has the `problem` of its last try, as `{en, es}`.
 * One that `isRefused` waits for the agent, and later ones pass it.
 */
export function createReplyQueue(session) {
  const store = openReplyStore(session.agent);
  const listeners = new Set();
  const busyThreads = new Set();
  let state = { unsent: store.all(), sent: [] };
  let isRunning = false;
  let otherTabs;

  function publish(sent = state.sent) {
    state = { unsent: store.all(), sent };
    for (const listener of listeners) listener();
  }

  function change(id, changes) {
    const reply = store.find(id);
    if (reply) store.save({ ...reply, ...changes });
    publish();
  }

  function showSent(message) {
    const isNew = !state.sent.some(({ id }) => id === message.id);
    publish(isNew ? [...state.sent, message].slice(-SENT_KEPT) : state.sent);
  }

  // A duplicated tab has a copy of the draft, so two replies can share a photo.
  function releasePhoto(mediaId) {
    if (!store.all().some((reply) => reply.mediaId === mediaId)) store.photos.remove(mediaId);
  }

  function remove({ id, mediaId }) {
    store.remove(id);
    releasePhoto(mediaId);
  }

  async function deliver(reply) {
    const { id, threadId, text, mediaId, serviceId, seenSeq } = reply;
    if (mediaId && !reply.isUploaded) {
      await session.upload(mediaId, await store.photos.read(mediaId));
      // The next turn reads the reply again, since it may have been taken back meanwhile.
      return change(id, { isUploaded: true });
    }
    const body = { id, text, mediaId, serviceId, seenSeq };
    const message = await session.send('POST', `/ops/threads/${threadId}/messages`, body);
    // Otherwise the reply would vanish from the other tabs until they next load its thread.
    otherTabs?.postMessage(message);
    remove(reply);
    showSent(message);
  }

  async function sendThread(threadId) {
    const isDue = (reply) => reply.threadId === threadId && !reply.isRefused;
    for (let reply; isRunning && (reply = store.all().find(isDue));) {
      try {
        await deliver(reply);
      } catch (error) {
        if (store.find(reply.id)?.mediaId !== reply.mediaId) continue;
        change(reply.id, { problem: error.text, isRefused: isRefusal(error) });
        if (!isRefusal(error)) return;
      }
    }
  }

  function sendAll() {
    for (const { threadId } of state.unsent) {
      if (busyThreads.has(threadId)) continue;
      busyThreads.add(threadId);
      sendThread(threadId).finally(() => busyThreads.delete(threadId));
    }
  }

  function requeue(id, changes) {
    change(id, { ...changes, problem: null, isRefused: false });
    sendAll();
  }

  function takeBack(id, action) {
    const reply = store.find(id);
    if (reply && canTakeBack(reply)) action(reply);
    publish();
  }

  return {
    photos: store.photos,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Sends until the returned function is called. */
    start() {
      const running = new AbortController();
      const { signal } = running;
      const retrying = setInterval(sendAll, RETRY_MS);
      const warn = (event) => state.unsent.some((one) => !one.isRefused) && event.preventDefault();
      addEventListener('storage', () => publish(), { signal });
      addEventListener('online', sendAll, { signal });
      addEventListener('beforeunload', warn, { signal });
      otherTabs = new BroadcastChannel(`console.sent.${session.agent.id}`);
      otherTabs.addEventListener('message', ({ data }) => showSent(data));
      isRunning = true;
      sendAll();
      return () => {
        isRunning = false;
        running.abort();
        otherTabs.close();
        otherTabs = undefined;
        clearInterval(retrying);
      };
    },

    add(reply) {
      store.save({ ...reply, id: uuid(), order: (store.all().at(-1)?.order ?? 0) + 1 });
      publish();
      sendAll();
    },
    // The server drops an upload that stays unused, so a refused reply's photo goes again.
    retry: (id) => requeue(id, store.find(id)?.isRefused && { isUploaded: false }),
    discard: (id) => takeBack(id, remove),
    sendWithoutPhoto: (id) =>
      takeBack(id, ({ mediaId }) => {
        requeue(id, { mediaId: null });
        releasePhoto(mediaId);
      }),
  };
}

import { messageRefusal, messageText } from '@freight/domain/chat';

import { ENTRIES } from '@freight/domain/contract/names/entries';
import { EVENTS } from '@freight/domain/contract/names/events';

import { refuseWith } from '../../kernel/errors.js';
import { selectUpload } from '../../kernel/media/slice.js';
import { selectRecords } from '../../kernel/records/slice.js';
import { selectLost } from '../../kernel/restore/lost.js';
import { removeDraft } from '../../kernel/storage/drafts.js';

export const CHAT_DRAFT = 'chat';

/** Messages leave through a lane of their own, one at a time, so they arrive in the order written. */
export function startSending(session, receive) {
  const { userId, device, db, store, api, socket, media, outbox, memory } = session;

  async function post({ id, payload: { text, mediaId }, createdAt: writtenAt }, serviceId) {
    const assertNoLoss = memory.watch();
    const message = { id, threadId: userId, text, mediaId, serviceId, writtenAt };
    const isInFront = device.appState.isActive();
    if (isInFront && !socket.isConnected()) await socket.open();
    assertNoLoss();
    // A background task has seconds, and its socket may be dead without knowing. And some networks
    // let no WebSocket through.
    if (!isInFront || !socket.isConnected()) return api.post('/chat/messages', message);
    return (await socket.ask(EVENTS.messageSend, message)).message;
  }

  // The words matter more than their link to a service that a restore has lost.
  const send = (entry) =>
    post(entry, entry.payload.serviceId).catch((error) => {
      const isLinkLost =
        error.code === 'message_service_unknown' && (entry.isReturned || lostOf(entry));
      if (!isLinkLost) throw error;
      return post(entry, null);
    });

  const lostOf = ({ payload }) => selectLost(store.getState(), payload.serviceId);
  const inTurn = {
    lane: 'chat',
    mustWait: (entry, { earlier }) =>
      [...earlier, entry].some((one) => lostOf(one)?.isWithAgent === false),
    confirm: receive,
  };
  outbox.define(ENTRIES.message, { ...inTurn, send, keepsCopy: true });
  outbox.define(ENTRIES.reply, {
    ...inTurn,
    send: ({ id, payload }) => api.post('/chat/replies', { id, ...payload }),
  });

  function routeOf(serviceId) {
    const offer = selectRecords(store.getState(), 'trip')[serviceId]?.offer;
    return offer
      ? { originCity: offer.originCity, destCity: offer.destCity, number: offer.number }
      : null;
  }

  /** Changes a message only if the server cannot have it: it was refused, or its photo is not there. */
  const ifUnsent = (id, change) =>
    db.transaction(async (tx) => {
      const entry = outbox.find(id);
      const upload = entry && selectUpload(store.getState(), entry.payload.mediaId);
      if (entry?.refusal || (upload && upload.uploadState !== 'done')) await change(tx, entry);
    });

  return {
    /**
     * Queues a message for each photo, the last with the text, or the text alone. The draft goes in
     * the same transaction, so a crash neither loses it nor offers it again.
     */
    async send({ text, mediaIds = [], serviceId = null }) {
      refuseWith(messageRefusal({ text, mediaId: mediaIds[0] }));
      const photos = mediaIds.length > 0 ? mediaIds : [null];
      await db.transaction(async (tx) => {
        for (const [index, mediaId] of photos.entries()) {
          const caption = index === photos.length - 1 ? messageText(text) : null;
          await outbox.add(tx, {
            type: ENTRIES.message,
            subject: 'chat',
            payload: { text: caption, mediaId, serviceId, service: routeOf(serviceId) },
            mediaIds: mediaId ? [mediaId] : [],
          });
        }
        await removeDraft(tx, CHAT_DRAFT);
      });
    },

    retry: (id) => outbox.retry(id),

    discard: (id) => ifUnsent(id, outbox.remove),

    /** Gives up a message's photo. Its text keeps its place in the queue. */
    async sendWithoutPhoto(id) {
      await ifUnsent(id, (tx, entry) => outbox.dropPhotos(tx, entry, { mediaId: null }));
      await outbox.retry(id);
    },

    /** Deletes a photo that was taken off the draft. */
    discardPhoto: (mediaId) => media.collect([mediaId]),
  };
}

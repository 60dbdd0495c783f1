import { EVENTS } from '@freight/domain/contract/names/events';
import { NEWS } from '@freight/domain/contract/names/news';
import { TOPICS } from '@freight/domain/contract/names/topics';

import { selectRecords } from '../../kernel/records/slice.js';

const FEED = ['notifier', 'feed'];
const ASKED_AT = 'feedAskedAt';

export const selectNotifiedBodyTypes = (state) => selectRecords(state, FEED[0])[FEED[1]]?.bodyTypes;

/**
 * Reads the server's notification feed from where this phone last stopped, and passes what is new
 * to `onNews(items)`. Socket events and a timer only decide when to read.
 */
export function followFeed(session, onNews) {
  const { device, config, scope, api, socket, records, pacing, refreshers } = session;
  const { timing } = config;
  let place = records.get(...FEED) ?? { checkpoint: null, bodyTypes: [] };
  let burstTimer = null;
  let moreTopics = () => [];

  async function readSince(since) {
    const items = [];
    let page;
    do {
      page = await api.get('/notifications', {
        since,
        until: page?.checkpoint,
        cursor: page?.nextCursor,
      });
      items.push(...page.items);
    } while (page.nextCursor);
    const offers = page.newOffers ? [{ kind: NEWS.newOffers, data: page.newOffers }] : [];
    return { ...page, items: [...items, ...offers] };
  }

  async function readNews() {
    pacing.set(ASKED_AT, device.now());
    const { items, checkpoint, bodyTypes } = await readSince(place.checkpoint).catch((error) => {
      if (error.code === 'invalid_input') place = { ...place, checkpoint: null };
      throw error;
    });
    // The first answer on a phone only marks the place: what it lists is old news.
    if (place.checkpoint) await onNews(items);
    // Kept in memory first, so that a full disk does not repeat the news at every poll.
    place = { id: FEED[1], checkpoint, bodyTypes };
    await records.save(FEED[0], place);
  }
  refreshers.define('notifications', readNews, () => [TOPICS.news, ...moreTopics()]);

  const poll = () => refreshers.request('notifications');

  async function pollIfDue(everyMs = timing.feedPoll) {
    // The clock may have been set back.
    if (Math.abs(device.now() - (pacing.get(ASKED_AT) ?? -Infinity)) >= everyMs) await poll();
  }

  socket.on(EVENTS.notificationNew, poll);
  // The wait gathers a burst, and its spread keeps every phone from asking in the same instant.
  socket.on(EVENTS.offerPublished, ({ requiredBodyType }) => {
    if (burstTimer || !place.bodyTypes.includes(requiredBodyType)) return;
    const waitMs = timing.offerBurst * (1 + Math.random());
    burstTimer = setTimeout(() => {
      burstTimer = null;
      poll();
    }, waitMs);
  });

  // A connected socket says when there is news, so polling only covers a hint that was lost.
  const pollTimer = setInterval(() => {
    if (device.appState.isActive()) pollIfDue(socket.isConnected() ? timing.feedPollSparing : 0);
  }, timing.feedPoll);
  scope.onClose(() => {
    clearInterval(pollTimer);
    clearTimeout(burstTimer);
  });

  return { pollIfDue, alsoReadFor: (topics) => void (moreTopics = topics) };
}

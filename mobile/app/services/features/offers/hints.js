import { EVENTS } from '@freight/domain/contract/names/events';
import { NEWS } from '@freight/domain/contract/names/news';
import { LIMITS } from '@freight/domain/limits';
import { createSelector } from '@reduxjs/toolkit';

import { selectNotifiedBodyTypes } from '../notifier/feed.js';
import { selectTrackedTrip } from '../tracking/selectors.js';
import { offerActions, selectOfferList } from './slice.js';

// What a new connection starts with.
const EVERY_HINT = JSON.stringify({ enabled: true });

function interestIn(offers, bodyTypes) {
  const list = selectOfferList({ offers });
  if (!list?.criteria || !bodyTypes) return undefined;
  const listed = new Set(list.offers.map(({ id }) => id));
  const waysBack = Object.values(offers.wayBack).flatMap((back) => back.offers.map(({ id }) => id));
  const offerIds = [...Object.keys(offers.watched), ...waysBack].filter((id) => !listed.has(id));
  return offerIds.length > LIMITS.pageRows
    ? undefined
    : { criteria: list.criteria, bodyTypes, offerIds };
}

// As JSON, so that two can be compared.
const selectWish = createSelector(
  [(state) => Boolean(selectTrackedTrip(state)), (state) => state.offers, selectNotifiedBodyTypes],
  (isOnTheRoad, offers, bodyTypes) =>
    JSON.stringify(
      isOnTheRoad
        ? { enabled: false, isTracking: true }
        : { enabled: true, interest: interestIn(offers, bodyTypes) },
    ),
);

/**
 * Asks the server for only those offer hints that can change what the phone shows. While a trip is
 * tracked it asks for none, since in a busy market they would outweigh the pings.
 */
export function chooseHints({ store, socket, refreshers, needs }) {
  let granted = EVERY_HINT;
  socket.on('disconnect', () => (granted = EVERY_HINT));

  refreshers.define('offerHints', async () => {
    const wish = selectWish(store.getState());
    if (wish === granted || !socket.isConnected()) return;
    const wereOff = !JSON.parse(granted).enabled;
    await socket.ask(EVENTS.offerHints, JSON.parse(wish));
    granted = wish;
    if (wereOff) for (const missed of ['offers', 'watchedOffers']) refreshers.request(missed);
  });

  // Without hints, this is how the Offers list learns that it has grown.
  needs.notifier.onNews(({ kind, data }) => {
    const isHinted = !selectTrackedTrip(store.getState()) && socket.isConnected();
    if (kind !== NEWS.newOffers || isHinted) return;
    store.dispatch(offerActions.offerPublished({ ...data, id: data.offerId }));
  });

  let lastWish = EVERY_HINT;
  store.subscribe(() => {
    const wish = selectWish(store.getState());
    if (wish === lastWish) return;
    lastWish = wish;
    refreshers.request('offerHints');
  });
}

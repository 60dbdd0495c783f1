import { EVENTS } from '@freight/domain/contract/names/events';

import { notifierFeature } from '../notifier/feature.js';
import { trackingFeature } from '../tracking/feature.js';
import { tripsFeature } from '../trips/feature.js';
import { keepOffersCached } from './cache.js';
import { spareHintsOnTheRoad } from './hints.js';
import { startListing } from './listing.js';
import { startSavedLanes } from './savedLanes.js';
import { offerActions, offersSlice } from './slice.js';
import { startWatching } from './watching.js';

const CLOSING_REFUSALS = ['offer_taken', 'offer_withdrawn', 'offer_expired'];

async function start(session) {
  const { store, api, socket, needs } = session;
  const closedDuringFetches = new Set();

  // A slow answer may still list an offer that was taken while it travelled.
  async function fetchOpenOffers(params, path = '/offers') {
    const closed = new Set();
    closedDuringFetches.add(closed);
    try {
      const { items, nextCursor } = await api.get(path, params);
      return { offers: items.filter(({ id }) => !closed.has(id)), nextCursor };
    } finally {
      closedDuringFetches.delete(closed);
    }
  }

  await keepOffersCached(session);
  const { reloadIfWatched, reloadOffer, watch } = startWatching(session);

  function close(id) {
    for (const closed of closedDuringFetches) closed.add(id);
    store.dispatch(offerActions.offerClosed(id));
    reloadIfWatched(id);
  }

  spareHintsOnTheRoad(session);
  socket.on(EVENTS.offerClosed, ({ id }) => close(id));
  socket.on(EVENTS.offerPublished, (hint) => {
    store.dispatch(offerActions.offerPublished(hint));
    reloadIfWatched(hint.id);
  });

  return {
    ...startListing(session, { fetchOpenOffers }),
    ...startSavedLanes(session),
    reloadOffer,
    watch,

    /** Accepts the terms of this copy of the offer, and returns the trip. */
    async accept({ id: offerId, version: offerVersion }, { vehicleId, trailerId }) {
      try {
        const trip = await needs.trips.accept({ offerId, offerVersion, vehicleId, trailerId });
        close(offerId);
        return trip;
      } catch (error) {
        if (CLOSING_REFUSALS.includes(error.code)) close(offerId);
        throw error;
      }
    },

    async loadWayBack(serviceId) {
      const { offers } = await fetchOpenOffers({}, `/services/${serviceId}/way-back`);
      store.dispatch(offerActions.wayBackLoaded({ serviceId, offers }));
    },
  };
}

export const offersFeature = {
  name: 'offers',
  needs: [notifierFeature, trackingFeature, tripsFeature],
  reducer: offersSlice.reducer,
  start,
};

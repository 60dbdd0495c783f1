import { EVENTS } from '@freight/domain/contract/names/events';

import { notifierFeature } from '../notifier/feature.js';
import { trackingFeature } from '../tracking/feature.js';
import { tripsFeature } from '../trips/feature.js';
import { keepOffersCached } from './cache.js';
import { chooseHints } from './hints.js';
import { startListing } from './listing.js';
import { startSavedLanes } from './savedLanes.js';
import { offerActions, offersSlice, selectListCovers } from './slice.js';
import { startWatching } from './watching.js';

const CLOSING_REFUSALS = ['offer_taken', 'offer_withdrawn', 'offer_expired'];

async function start(session) {
  const { store, api, socket, needs } = session;
  const heardDuringFetches = new Set();

  // A slow answer may list an offer as it was before being taken or changed, so that is heard again.
  async function loadOffers(params, onLoaded, path = '/offers') {
    const heard = [];
    heardDuringFetches.add(heard);
    try {
      const { items: offers, ...page } = await api.get(path, params);
      const outcome = onLoaded({ offers, ...page });
      for (const action of heard) store.dispatch(action);
      return outcome;
    } finally {
      heardDuringFetches.delete(heard);
    }
  }

  await keepOffersCached(session);
  const { reloadIfWatched, reloadOffer, watch } = startWatching(session);

  function hear(id, action) {
    for (const heard of heardDuringFetches) heard.push(action);
    store.dispatch(action);
    reloadIfWatched(id);
  }
  const close = (id) => hear(id, offerActions.offerClosed(id));

  chooseHints(session);
  socket.on(EVENTS.offerClosed, ({ id }) => close(id));
  socket.on(EVENTS.offerChanged, (offer) => hear(offer.id, offerActions.offerChanged(offer)));
  socket.on(EVENTS.offerPublished, (hint) => hear(hint.id, offerActions.offerPublished(hint)));
  needs.notifier.narrowView('offers', (data) => selectListCovers(store.getState(), data));

  return {
    ...startListing(session, { loadOffers }),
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

    loadWayBack(serviceId) {
      const show = ({ offers }) =>
        store.dispatch(offerActions.wayBackLoaded({ serviceId, offers }));
      return loadOffers({}, show, `/services/${serviceId}/way-back`);
    },
  };
}

export const offersFeature = {
  name: 'offers',
  needs: [notifierFeature, trackingFeature, tripsFeature],
  reducer: offersSlice.reducer,
  start,
};

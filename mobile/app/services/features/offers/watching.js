import { offerActions } from './slice.js';

/** Keeps the offers that are open on a detail screen up to date. */
export function startWatching({ store, api, refreshers }) {
  const watches = new Set();
  const watchedIds = () => new Set([...watches].map((watch) => watch.id));

  /** Returns the offer as it is now, or null when the server has none. */
  async function reloadOffer(id) {
    try {
      const offer = await api.get(`/offers/${id}`);
      store.dispatch(offerActions.offerLoaded(offer));
      return offer;
    } catch (error) {
      if (error.status !== 404) throw error;
      store.dispatch(offerActions.offerMissed(id));
      return null;
    }
  }

  refreshers.define('watchedOffers', () => Promise.all([...watchedIds()].map(reloadOffer)));

  return {
    reloadOffer,
    reloadIfWatched: (id) => watchedIds().has(id) && refreshers.request('watchedOffers'),
    /** Returns a function that ends the watch. */
    watch(id) {
      const watch = { id };
      watches.add(watch);
      store.dispatch(offerActions.offerWatched(id));
      refreshers.request('watchedOffers');
      return () => void watches.delete(watch);
    },
  };
}

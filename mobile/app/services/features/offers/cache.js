import { regionDate } from '@freight/domain/region';

import { selectRegion } from '../../kernel/session/slice.js';
import { offerActions } from './slice.js';

const KEY = 'offers';
const ROWS_KEPT = 60;

// A cursor past the cut would skip rows. The next refresh brings a new one.
const shortened = (list) =>
  list.offers.length > ROWS_KEPT
    ? { ...list, offers: list.offers.slice(0, ROWS_KEPT), nextCursor: null }
    : list;

/** Puts the last search and its lists in the store, and from then on saves their changes. */
export async function keepOffersCached({ clock, store, cache, log }) {
  const cached = await cache.read(KEY).catch(log.noting('offers/cache'));
  if (cached) {
    const today = regionDate(clock.now(), selectRegion(store.getState()));
    const date = cached.search.date >= today ? cached.search.date : null;
    store.dispatch(offerActions.cacheRead({ ...cached, search: { ...cached.search, date } }));
  }

  let saved = store.getState().offers;
  store.subscribe(() => {
    const { search, lists } = store.getState().offers;
    if (search === saved.search && lists === saved.lists) return;
    saved = { search, lists };
    // A full disk costs only the offline copy.
    cache.write(KEY, { search, lists: lists.map(shortened) }).catch(log.noting('offers/cache'));
  });
}

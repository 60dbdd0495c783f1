import { LIMITS } from '@freight/domain/limits';

import { createSharedWork } from '../../kernel/sync/sharedWork.js';
import { DEFAULT_SEARCH, searchKey, searchParams } from './search.js';
import { offerActions, selectOfferList, selectSearch } from './slice.js';

const PAGE = 20;

// About a kilometre: enough for an empty distance, and no address in the server's logs.
const roughly = ({ lat, lng }) => ({ lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) });

/** The Offers list: its search, its refresh and its later pages. */
export function startListing({ device, clock, store, refreshers }, { fetchOpenOffers }) {
  const latestAsks = new Map();
  const sharePage = createSharedWork();
  let stopWaiting = () => {};

  async function locate() {
    const found = await device.location.lastKnownPlace();
    const position = found && roughly(found);
    store.dispatch(offerActions.positionFound(position));
    return position;
  }

  function changeSearch(changes) {
    store.dispatch(offerActions.searchChanged(changes));
    stopWaiting();
    return refreshers.request('offers');
  }

  async function loadList() {
    const search = selectSearch(store.getState());
    const key = searchKey(search);
    // As many rows as are shown, so that a refresh does not throw the reader back to the top.
    const shown = selectOfferList(store.getState())?.offers.length ?? 0;
    const limit = Math.min(LIMITS.pageRows, Math.max(PAGE, shown));
    const ask = {};
    latestAsks.set(key, ask);
    store.dispatch(offerActions.newsFetched());

    const locating = locate();
    const measuredFrom = search.sort === 'nearest' ? await locating : undefined;
    if (measuredFrom === null) {
      if (selectSearch(store.getState()).sort === 'nearest')
        changeSearch({ sort: DEFAULT_SEARCH.sort });
      return;
    }
    const page = await fetchOpenOffers({ ...searchParams(search), ...measuredFrom, limit });
    if (latestAsks.get(key) !== ask) return;
    const fetchedAt = clock.now();
    store.dispatch(offerActions.listLoaded({ key, search, ...page, measuredFrom, fetchedAt }));
  }

  // A new search does not queue behind a slow answer to the one before.
  refreshers.define('offers', () =>
    Promise.race([loadList(), new Promise((resolve) => (stopWaiting = resolve))]),
  );

  async function loadPage({ key, search, measuredFrom, nextCursor: cursor }) {
    const params = { ...searchParams(search), ...measuredFrom, limit: PAGE, cursor };
    const page = await fetchOpenOffers(params);
    const shown = selectOfferList(store.getState());
    // A refresh has meanwhile moved the end of the list, and the reader is still waiting there.
    if (shown?.key === key && shown.nextCursor !== cursor) return loadMore();
    store.dispatch(offerActions.pageLoaded({ key, cursor, ...page }));
  }

  async function loadMore() {
    const list = selectOfferList(store.getState());
    if (!list?.nextCursor) return;
    await sharePage(list.key + list.nextCursor, () => loadPage(list));
  }

  /** Returns false when the phone will not say where it is. Only this sort asks for permission. */
  async function sortBy(sort) {
    if (sort === 'nearest' && !(await device.location.findPlace())) return false;
    changeSearch({ sort });
    return true;
  }

  return { changeSearch, sortBy, loadMore };
}

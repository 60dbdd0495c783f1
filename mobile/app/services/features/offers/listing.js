import { TOPICS } from '@freight/domain/contract/names/topics';
import { LIMITS } from '@freight/domain/limits';
import { SORTS_BY_POSITION } from '@freight/domain/vocabulary';

import { createSharedWork } from '../../kernel/sync/sharedWork.js';
import { waitAtMost } from '../../kernel/timing.js';
import { selectTrackedTrip } from '../tracking/selectors.js';
import { DEFAULT_SEARCH, searchKey, searchParams } from './search.js';
import { offerActions, selectOfferList, selectSearch } from './slice.js';

const PAGE = 20;
const POSITION_WAIT_MS = 200;

const needsPosition = ({ sort }) => SORTS_BY_POSITION.includes(sort);

// About a kilometre: enough for an empty distance, and no address in the server's logs.
const roughly = ({ lat, lng }) => ({ lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) });

/** The Offers list: its search, its refresh and its later pages. */
export function startListing({ device, clock, scope, store, refreshers, needs }, { loadOffers }) {
  const latestAsks = new Map();
  const sharePage = createSharedWork();
  let stopWaiting = () => {};
  let position = null;

  async function locate() {
    const found = await device.location.lastKnownPlace();
    position = found && roughly(found);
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

    // Any list shows the empty drive, but only those that are sorted by it wait for a slow answer.
    await (needsPosition(search) ? locate() : waitAtMost(POSITION_WAIT_MS, locate()));
    const measuredFrom = position;
    if (needsPosition(search) && !measuredFrom) {
      if (needsPosition(selectSearch(store.getState())))
        changeSearch({ sort: DEFAULT_SEARCH.sort });
      return;
    }
    const params = { ...searchParams(search), ...measuredFrom, limit, withCriteria: true };
    await loadOffers(params, (page) => {
      if (latestAsks.get(key) !== ask) return;
      const fetchedAt = clock.now();
      store.dispatch(offerActions.listLoaded({ key, search, ...page, measuredFrom, fetchedAt }));
    });
  }

  // A new search does not queue behind a slow answer to the one before.
  const refresh = () =>
    Promise.race([loadList(), new Promise((resolve) => (stopWaiting = resolve))]);
  // On the road, the list is fetched only for someone who may be looking at it, and new offers
  // wait for the feed's next turn.
  const topics = () => (selectTrackedTrip(store.getState()) ? [] : [TOPICS.market, TOPICS.fleet]);
  refreshers.define('offers', refresh, topics);
  needs.notifier.alsoReadFor(topics);
  scope.onClose(device.appState.subscribe((isActive) => isActive && refreshers.expire('offers')));

  function loadPage({ key, search, measuredFrom, nextCursor: cursor }) {
    const params = { ...searchParams(search), ...measuredFrom, limit: PAGE, cursor };
    return loadOffers(params, (page) => {
      const shown = selectOfferList(store.getState());
      // A refresh has meanwhile moved the end of the list, and the reader is still waiting there.
      if (shown?.key === key && shown.nextCursor !== cursor) return loadMore();
      store.dispatch(offerActions.pageLoaded({ key, cursor, ...page }));
    });
  }

  async function loadMore() {
    const list = selectOfferList(store.getState());
    if (!list?.nextCursor) return;
    await sharePage(list.key + list.nextCursor, () => loadPage(list));
  }

  /** Returns false when the phone will not say where it is. Only this asks for permission. */
  async function sortBy(sort) {
    if (needsPosition({ sort }) && !(await device.location.findPlace())) return false;
    changeSearch({ sort });
    return true;
  }

  return { changeSearch, sortBy, loadMore };
}

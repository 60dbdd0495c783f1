import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SEARCH, searchKey } from './search.js';

const LISTS_KEPT = 4;

const listsOf = (state) => [...state.lists, ...Object.values(state.wayBack)];

function unlist(state, id) {
  for (const list of listsOf(state)) {
    const index = list.offers.findIndex((offer) => offer.id === id);
    if (index >= 0) list.offers.splice(index, 1);
  }
}

const findListed = (state, id) =>
  listsOf(state)
    .flatMap((list) => list.offers)
    .find((offer) => offer.id === id);

// The empty distance comes with the list, and holds for as long as the pickup stays where it is.
function relisted({ emptyKm, originLat, originLng }, offer) {
  const hasMoved = offer.originLat !== originLat || offer.originLng !== originLng;
  return hasMoved ? offer : { ...offer, emptyKm };
}

export const offersSlice = createSlice({
  name: 'offers',
  initialState: {
    search: DEFAULT_SEARCH,
    // Newest first: `{key, search, offers, nextCursor, measuredFrom, fetchedAt}`.
    lists: [],
    // By trip id: `{offers}`.
    wayBack: {},
    // The offers on a detail screen, by id, whatever their status; null when there is no such offer.
    watched: {},
    hasNews: false,
  },
  reducers: {
    cacheRead(state, { payload: { search, lists } }) {
      Object.assign(state, { search, lists });
    },
    searchChanged(state, { payload: changes }) {
      Object.assign(state.search, changes);
    },
    listLoaded(state, { payload: list }) {
      const others = state.lists.filter(({ key }) => key !== list.key);
      state.lists = [list, ...others].slice(0, LISTS_KEPT);
    },
    pageLoaded(state, { payload: { key, cursor, offers, nextCursor } }) {
      const list = state.lists.find((each) => each.key === key && each.nextCursor === cursor);
      if (!list) return;
      // An offer whose pay was edited between two pages can be on both.
      const listed = new Set(list.offers.map(({ id }) => id));
      list.offers.push(...offers.filter(({ id }) => !listed.has(id)));
      list.nextCursor = nextCursor;
    },
    wayBackLoaded(state, { payload: { serviceId, offers } }) {
      state.wayBack[serviceId] = { offers };
    },
    offerWatched(state, { payload: id }) {
      const listed = findListed(state, id);
      // A copy that was watched before has its road too.
      if (listed && listed.version !== state.watched[id]?.version) state.watched[id] = listed;
    },
    offerLoaded(state, { payload: offer }) {
      if (state.watched[offer.id]?.version > offer.version) return;
      state.watched[offer.id] = offer;
      if (offer.status !== 'open') return unlist(state, offer.id);
      for (const { offers } of listsOf(state)) {
        const index = offers.findIndex(({ id }) => id === offer.id);
        if (offers[index]?.version < offer.version) offers[index] = relisted(offers[index], offer);
      }
    },
    offerMissed(state, { payload: id }) {
      state.watched[id] = null;
      unlist(state, id);
    },
    offerClosed: (state, { payload: id }) => unlist(state, id),
    offerPublished(state, { payload: { requiredBodyType } }) {
      if ([null, requiredBodyType].includes(state.search.bodyType)) state.hasNews = true;
    },
    newsFetched(state) {
      state.hasNews = false;
    },
  },
});

export const offerActions = offersSlice.actions;

export const selectSearch = (state) => state.offers.search;
export const selectHasNewOffers = (state) => state.offers.hasNews;

/** The list of the current search, or undefined while the phone has none. */
export function selectOfferList({ offers: { lists, search } }) {
  const key = searchKey(search);
  return lists.find((list) => list.key === key);
}

export const selectEmptyKm = (state, id) =>
  selectOfferList(state)?.offers.find((offer) => offer.id === id)?.emptyKm;

/** The latest search that can be shown without a connection. */
export const selectSavedSearch = (state) =>
  state.offers.lists.find((list) => list.offers.length > 0)?.search;

/** Undefined while unknown; null when the server has no such offer. */
export function selectOffer({ offers }, id) {
  return offers.watched[id] === undefined ? findListed(offers, id) : offers.watched[id];
}

export const selectWayBack = (state, serviceId) => state.offers.wayBack[serviceId]?.offers;

import { belongsInSearch } from '@freight/domain/offerSearch';
import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SEARCH, hasFilters, searchKey } from './search.js';

const LISTS_KEPT = 4;
const NEWS_KEPT = 20;

const listsOf = (state) => [...state.lists, ...Object.values(state.wayBack)];

function unlist(state, id) {
  state.news = state.news.filter((hint) => hint.id !== id);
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

// Only a hint has the keys to judge by, and the loads for the way back have no criteria.
const staysIn = ({ criteria }, offer) =>
  !criteria || !offer.originKey || belongsInSearch(offer, criteria);

function relist(state, offer) {
  for (const list of listsOf(state)) {
    const { offers } = list;
    const index = offers.findIndex(({ id }) => id === offer.id);
    if (!(offers[index]?.version < offer.version)) continue;
    if (staysIn(list, offer)) offers[index] = relisted(offers[index], offer);
    else offers.splice(index, 1);
  }
}

const isListedIn = (list, { id }) => list.offers.some((offer) => offer.id === id);

function noteNews(state, hint) {
  const others = state.news.filter(({ id }) => id !== hint.id);
  const list = selectOfferList({ offers: state });
  state.news = !list || staysIn(list, hint) ? [...others, hint].slice(-NEWS_KEPT) : others;
}

export const offersSlice = createSlice({
  name: 'offers',
  initialState: {
    search: DEFAULT_SEARCH,
    // Newest first: `{key, search, criteria, offers, nextCursor, measuredFrom, fetchedAt}`.
    lists: [],
    // By trip id: `{offers}`.
    wayBack: {},
    // The offers on a detail screen, by id, whatever their status; null when there is no such offer.
    watched: {},
    // Hints of the offers that have appeared since the list was asked for.
    news: [],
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
      if (offer.status === 'open') relist(state, offer);
      else unlist(state, offer.id);
    },
    offerChanged(state, { payload: offer }) {
      const list = selectOfferList({ offers: state });
      // With pages still to load, an offer that is not listed may well be on one of them.
      const mayHaveJoined = list && !list.nextCursor && !isListedIn(list, offer);
      if (mayHaveJoined || state.news.some(({ id }) => id === offer.id)) noteNews(state, offer);
      relist(state, offer);
    },
    offerMissed(state, { payload: id }) {
      state.watched[id] = null;
      unlist(state, id);
    },
    offerClosed: (state, { payload: id }) => unlist(state, id),
    offerPublished: (state, { payload: hint }) => noteNews(state, hint),
    newsFetched(state) {
      state.news = [];
    },
  },
});

export const offerActions = offersSlice.actions;

export const selectSearch = (state) => state.offers.search;

/** The list of the current search, or undefined while the phone has none. */
export function selectOfferList({ offers: { lists, search } }) {
  const key = searchKey(search);
  return lists.find((list) => list.key === key);
}

export function selectHasNewOffers(state) {
  const list = selectOfferList(state);
  const isNew = (hint) => staysIn(list, hint) && !isListedIn(list, hint);
  return Boolean(list) && state.offers.news.some(isNew);
}

/**
 * Whether the list has room for every offer that a notification sums up. The notification describes
 * only one, so with several, or without its `data`, only an unfiltered list is sure to.
 */
export function selectListCovers(state, data) {
  const list = selectOfferList(state);
  if (!list?.criteria) return false;
  return !hasFilters(list.search) || (data?.count === 1 && belongsInSearch(data, list.criteria));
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

import { EVENTS } from '@freight/domain/contract/names/events';
import { NEWS } from '@freight/domain/contract/names/news';
import { TOPICS } from '@freight/domain/contract/names/topics';

import { notifierFeature } from '../notifier/feature.js';
import { EARNINGS, isSettled, LEDGER, selectEarnings, selectIsPayee } from './selectors.js';

const ACCOUNTS = '/earnings/accounts';
const SETTLED_PAGE = 30;

/** Keeps an owner's sums, every unsettled account and the latest settled ones on the phone. */
function start({ db, store, api, socket, records, refreshers, needs }) {
  const held = () => selectEarnings(store.getState());
  const settledPage = (cursor) =>
    api.get(ACCOUNTS, { section: 'settled', limit: SETTLED_PAGE, cursor });

  // Accounts that the user went looking for. They may be on screen, so a refresh leaves them.
  const browsed = new Set();
  async function browse(fetchAccounts) {
    for (const { id } of await records.refetch(LEDGER, fetchAccounts)) browsed.add(id);
  }

  /** Returns whether the server has such an account for this user. */
  async function reloadAccount(serviceId) {
    try {
      await browse(async () => [await api.get(`/services/${serviceId}/account`)]);
      return true;
    } catch (error) {
      if (![403, 404].includes(error.status)) throw error;
      await db.transaction((tx) => records.remove(tx, LEDGER, serviceId));
      return false;
    }
  }

  /** Gives the cursor of the older accounts. */
  async function reloadAccounts() {
    let settled;
    const listed = await records.refetch(LEDGER, async () => {
      const open = await api.getAll(ACCOUNTS, { section: 'open' });
      settled = await settledPage();
      return [...open, ...settled.items];
    });
    const ids = new Set(listed.map(({ id }) => id));
    const others = records.list(LEDGER).filter(({ id }) => !ids.has(id));
    await db.transaction(async (tx) => {
      for (const { id } of others) if (!browsed.has(id)) await records.remove(tx, LEDGER, id);
    });
    for (const account of others) {
      if (browsed.has(account.id) && !isSettled(account)) await reloadAccount(account.id);
    }
    return settled.nextCursor;
  }

  async function reloadEarnings() {
    if (!selectIsPayee(store.getState())) return;
    const earnings = await api.get('/earnings');
    const isUnchanged = earnings.revision === held()?.revision;
    const olderCursor = isUnchanged ? held().olderCursor : await reloadAccounts();
    await records.save(EARNINGS, { id: EARNINGS, ...earnings, olderCursor });
  }
  // An account changes with its trip, or by an entry, which is news.
  refreshers.define('earnings', reloadEarnings, () => [TOPICS.trips, TOPICS.news]);

  const refresh = () => refreshers.request('earnings');
  socket.on(EVENTS.accountChanged, refresh);
  // So that a notification from the background opens on its entry, even with no signal by then.
  needs.notifier.onNews(({ kind }) => {
    if (kind === NEWS.accountEntry && !socket.isConnected()) refresh();
  });

  let isPayee = selectIsPayee(store.getState());
  store.subscribe(() => {
    if (isPayee || !selectIsPayee(store.getState())) return;
    isPayee = true;
    refresh();
  });

  return {
    reloadAccount,

    /** Fetches the accounts of a `YYYY-MM` month or, with none, the next page of older ones. */
    async loadAccounts(month) {
      const from = held()?.olderCursor;
      if (!from) return;
      if (month) return browse(() => api.getAll(ACCOUNTS, { month }));
      let page;
      await browse(async () => (page = await settledPage(from)).items);
      if (held().olderCursor !== from) return;
      await records.save(EARNINGS, { ...held(), olderCursor: page.nextCursor });
    },

    /** For a decision that a stale copy must not mislead. Needs a connection. */
    fetchEarnings: () => api.get('/earnings'),
  };
}

export const moneyFeature = { name: 'money', needs: [notifierFeature], start };

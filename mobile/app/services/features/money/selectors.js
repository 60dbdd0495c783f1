import { OWN_KINDS } from '@freight/domain/money';
import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../kernel/records/slice.js';
import { selectUserId } from '../../kernel/session/slice.js';

export const EARNINGS = 'earnings';
export const LEDGER = 'ledger';

/** The server's Earnings, with the `olderCursor` of the settled accounts. */
export const selectEarnings = (state) => selectRecords(state, EARNINGS)[EARNINGS];

const selectLedgers = (state) => selectRecords(state, LEDGER);

export const selectServiceAccount = (state, serviceId) => selectLedgers(state)[serviceId];

/** Someone who only drives for others has no earnings here. */
export const selectIsPayee = createSelector(
  [
    selectUserId,
    (state) => selectRecords(state, 'profile'),
    (state) => selectRecords(state, 'trip'),
    selectEarnings,
  ],
  (userId, profiles, trips, earnings) =>
    Boolean(profiles[userId]?.roles.includes('owner')) ||
    earnings?.currencies.length > 0 ||
    Object.values(trips).some(({ ownerId }) => ownerId === userId),
);

export const isSettled = ({ endedOn, balance }) => endedOn !== null && Number(balance) === 0;

const cameToNothing = ({ service, entries }) =>
  service.ending === 'cancelled' && entries.every(({ kind }) => OWN_KINDS.includes(kind));

const compare = (one, other) => Number(one > other) - Number(one < other);
const owedSince = ({ dueOn, endedOn, balance }) =>
  (Number(balance) > 0 && (dueOn ?? endedOn)) || 'after any day';

/** What has been owed the longest comes first, and the settled accounts last, the latest on top. */
export const selectServiceAccounts = createSelector([selectLedgers], (ledgers) => {
  const accounts = Object.values(ledgers)
    .filter((account) => account.isOpen && !cameToNothing(account))
    .sort((one, other) => other.service.number - one.service.number);
  return [
    ...accounts
      .filter((account) => !isSettled(account))
      .sort((one, other) => compare(owedSince(one), owedSince(other))),
    ...accounts.filter(isSettled).sort((one, other) => compare(other.endedOn, one.endedOn)),
  ];
});

// The waiting pay that a stay proposes. Only an agent's entry makes it owed.
import Big from 'big.js';
import { staysOf } from './stays.js';

// Nobody pays cents of a currency in which an hour costs thousands.
const WHOLE_UNITS_FROM = 1000;

/** The minutes past the free hours at the service's rate, as a decimal string, or null. */
export function proposalOf({ isOngoing, obstacle, overMinutes }, { waitingRatePerHour }) {
  if (isOngoing || obstacle) return null;
  const rate = Big(waitingRatePerHour ?? 0);
  const exact = rate.times(overMinutes).div(60);
  const amount = exact.round(rate.gte(WHOLE_UNITS_FROM) ? 0 : 2);
  return amount.gt(0) ? amount.toFixed() : null;
}

/**
 * Gives each stay its `proposal`, and the `entries` that decided on it, out of an account's standing
 * ones. An entry that names no stop answers the oldest proposal that no other does.
 */
export function withProposals(stays, offer, standing) {
  const waiting = standing.filter(({ kind }) => kind === 'waiting');
  const unnamed = waiting.filter(({ stop }) => !stop);
  return stays.map((stay) => {
    const proposal = proposalOf(stay, offer);
    const named = waiting.filter(({ stop }) => stop === stay.stop);
    const answer = unnamed.findIndex((entry) => new Date(entry.createdAt) >= new Date(stay.from));
    const isAnswered = proposal && named.length === 0 && answer >= 0;
    return { ...stay, proposal, entries: isAnswered ? unnamed.splice(answer, 1) : named };
  });
}

/** When the present stay's free hours run out, and since when a proposal has awaited an agent. */
export function waitingColumns(service, standing) {
  const stays = withProposals(staysOf(service), service.offer, standing);
  const dateOf = (instant) => (instant ? new Date(instant) : null);
  const isUndecided = ({ proposal, entries }) => proposal && entries.length === 0;
  return {
    freeUntil: dateOf(stays.find(({ isOngoing }) => isOngoing)?.freeUntil),
    proposedSince: dateOf(stays.find(isUndecided)?.to),
  };
}

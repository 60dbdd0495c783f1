// The part of a ledger that follows from its trip: the pay, and the dates.
import { isSame } from '@freight/domain/edits/merge';
import { standingEntries } from '@freight/domain/money';
import { regionDate } from '@freight/domain/region';
import { isActive } from '@freight/domain/tripFlow';
import Big from 'big.js';
import { loadEntries, sumsOf, writeLedger } from './book.js';
import { addBusinessDays } from './businessDays.js';

/** The entries that bring the ledger's pay to the trip's, which is none once it is cancelled. */
function payEntries({ status, terms }, entries) {
  const added = [];
  let pay = new Big(sumsOf(entries).pay);
  function add(entry) {
    added.push(entry);
    pay = pay.plus(entry.effect);
  }

  if (entries.length === 0) add({ kind: 'pay', effect: terms.payAmount });
  const cancellation = standingEntries(entries).find(({ kind }) => kind === 'cancellation');
  if (status === 'cancelled') {
    if (!cancellation) add({ kind: 'cancellation', effect: pay.neg() });
    return added;
  }
  if (cancellation) {
    add({ kind: 'reversal', entryId: cancellation.id, effect: new Big(cancellation.effect).neg() });
  }
  const change = new Big(terms.payAmount).minus(pay);
  if (!change.eq(0)) add({ kind: 'pay_change', effect: change });
  return added;
}

async function datesOf({ status, statusChangedAt, terms: { paymentDays } }, region) {
  const endedOn = isActive(status) ? null : regionDate(statusChangedAt, region);
  const hasTerm = status === 'delivered' && paymentDays != null;
  return { endedOn, dueOn: hasTerm ? await addBusinessDays(endedOn, paymentDays, region) : null };
}

async function square(held, entries) {
  const { trip, context } = held;
  return writeLedger(held, entries, payEntries(trip, entries), await datesOf(trip, context.region));
}

/** Opens the ledger of a trip that has none. Gives its entries. */
export const openLedger = (held) => square(held, []);

/** Keeps a ledger in step with its held trip, which was `before`. */
export async function followTrip(held, before) {
  const { id, status, terms } = held.trip;
  const hasJustEnded = status !== before.status && !isActive(status);
  if (!hasJustEnded && isSame(terms, before.terms)) return;
  const entries = await loadEntries(held.tx, id);
  // A trip that ended before ledgers were kept may have been paid long ago.
  if (entries.length > 0 || hasJustEnded || isActive(status)) await square(held, entries);
}

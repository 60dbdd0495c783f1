// A service's account. In code its stored form is a *ledger*, since an account is also a user's.

/** Entries that follow from a service's terms and state. */
export const OWN_KINDS = ['pay', 'pay_change', 'cancellation'];
/** Entries that an agent records with an amount, and can reverse. */
export const RECORDED_KINDS = ['payment', 'extra', 'waiting', 'deduction'];
export const LOWERING_KINDS = ['payment', 'deduction'];
export const ENTRY_KINDS = [...OWN_KINDS, ...RECORDED_KINDS, 'reversal'];

export const DUE_SECTIONS = ['due', 'advances', 'overpaid'];

/** Whole cents add up exactly, which spares the app and the console a library. */
export const centsOf = (amount) => Math.round(amount * 100);

/** What is left of the advance, or else the balance. Null when there is nothing to pay. */
export const nextPaymentOf = ({ unpaidAdvance, balance }) =>
  [unpaidAdvance, balance].find((amount) => Number(amount) > 0) ?? null;

export const isReversed = (entry, entries) => entries.some(({ entryId }) => entryId === entry.id);

/** The entries that still count: a reversal and what it reverses cancel out. */
export const standingEntries = (entries) =>
  entries.filter((entry) => entry.kind !== 'reversal' && !isReversed(entry, entries));

export function reversalRefusal(entry, entries) {
  if (!RECORDED_KINDS.includes(entry.kind)) return 'entry_not_reversible';
  return isReversed(entry, entries) ? 'entry_reversed' : null;
}

/** Where an account stands on a day of the region. Nothing is owed until the service has ended. */
export function standingOf({ isOpen = true, endedOn, dueOn, balance, paid }, today) {
  if (!isOpen) return 'unopened';
  if (!endedOn) return 'running';
  if (Number(balance) > 0) return dueOn && dueOn < today ? 'overdue' : 'owed';
  if (Number(balance) < 0) return 'overpaid';
  return Number(paid) > 0 ? 'paid' : 'nothing';
}

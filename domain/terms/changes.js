// A service's `changes` are its whole log, oldest first: undoing one is another change.
import { atOf } from '../time/trueTime.js';
import { sideOf } from './access.js';

/** The terms as they were before these, their latest changes. */
export const termsBefore = (terms, changes) =>
  changes.reduceRight((later, { fields }) => ({ ...later, ...sideOf(fields, 'from') }), terms);

// A doubtful tap may have been made at any time after the last sure one.
function earliestTimeOf(delivery, events) {
  const steps = events.filter(({ status }) => !['cancelled', 'delivered'].includes(status));
  return new Date(atOf([...steps, delivery].findLast((step) => !step.isDoubtful))).getTime();
}

/**
 * The changes that a delivery was not made under: those after the tap, and those that had not
 * reached the driver. A phone names the last that it had in `lastChangeId`, which is null for none.
 */
export function changesMissedBy({ changes, events }, delivery) {
  const { lastChangeId } = delivery;
  const shown = changes.findIndex(({ id }) => id === lastChangeId) + 1;
  const saysWhatItHad = shown > 0 || lastChangeId === null;
  const tappedAt = earliestTimeOf(delivery, events);
  const unshown = changes.slice(shown);
  // An acknowledgement made after the tap can reach the server before it.
  const wasUnseen = (change) => change.awaitsDriver || Date.parse(change.acknowledgedAt) > tappedAt;
  const first = unshown.findIndex(
    (change) => Date.parse(change.occurredAt) > tappedAt || (saysWhatItHad && wasUnseen(change)),
  );
  return first < 0 ? [] : unshown.slice(first);
}

/** The change by which a delivery undid the edits that missed it, if there were any. */
export const undoingOf = ({ changes }) => changes.find(({ cause }) => cause === 'delivery');

/** A delivered service's terms, had the edits that missed its delivery been in time. */
export const termsAsEdited = (service) => termsBefore(service.offer, [undoingOf(service)]);

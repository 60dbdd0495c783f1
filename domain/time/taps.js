// The server's word on when a step, mark or photo was made. A tap is `{shown, receivedAt}` with
// either its phone's own `{at, isDoubtful}`, or else that phone's `contacts`: its batches of pings,
// each `{receivedAt, clockOffset, newestAt}`.
import { CLOCK_SLACK_MS, isNear, spellsOf, trueTime } from './trueTime.js';

const IN_TOUCH_MS = 10 * 60_000;

/** A phone may go on recording for this long after the tap that ends its trip. */
export const AFTER_OWN_END_MS = 5 * 60_000;

function offsetsAround(shown, contacts) {
  const spells = spellsOf(contacts);
  const couldHold = ({ offset }, index) =>
    !(shown + offset < spells[index - 1]?.to) && !(shown + offset > spells[index + 1]?.from);
  const offsets = spells.filter(couldHold).map(({ offset }) => offset);
  const wasClockSeen = spells[0]?.from <= shown + spells[0]?.offset;
  return wasClockSeen ? offsets : [...offsets, 0];
}

// A phone that stayed in touch would have sent the tap, unless something was still ahead of it.
function wasHeldBack(since, contacts) {
  const later = contacts.map(({ receivedAt }) => receivedAt).filter((time) => time > since);
  return later.some((time) => Math.abs(time - later[0]) > IN_TOUCH_MS);
}

function timeByContacts({ shown, receivedAt, contacts, queuedUntil = 0, endsTrip }, notBefore) {
  const offsets = offsetsAround(shown, contacts);
  const prompt = [0, ...offsets].find((offset) => isNear(shown + offset, receivedAt));
  if (prompt !== undefined) return timeTap({ at: shown + prompt, receivedAt }, notBefore);

  const before = contacts.filter((contact) => contact.receivedAt < receivedAt);
  const earliest = (endsTrip ? before : []).reduce(
    (time, { newestAt }) => Math.max(time, newestAt - AFTER_OWN_END_MS),
    notBefore,
  );
  const { at, isDoubtful } = trueTime(shown, offsets, { earliest, latest: receivedAt });
  return { at, isDoubtful: isDoubtful || wasHeldBack(Math.max(at, queuedUntil), before) };
}

/**
 * `{at, isDoubtful, isFirm}`. A firm time was vouched for or came at once; any other is only
 * uncontradicted. `queuedUntil` is when the last thing that may have held the tap up arrived.
 */
export function timeTap(tap, earliest) {
  if (tap.contacts) return timeByContacts(tap, earliest);
  const checked = trueTime(tap.at, [0], { earliest, latest: tap.receivedAt });
  const isDoubtful = checked.isDoubtful || Boolean(tap.isDoubtful);
  return { at: checked.at, isDoubtful, isFirm: !isDoubtful };
}

/** `{at, isDoubtful}` for each of the taps, which were made in this order. The times never fall. */
export function timeTapsInOrder(taps) {
  let floor = -Infinity;
  const times = taps.map((tap) => {
    const time = timeTap(tap, floor);
    if (time.isFirm) floor = time.at;
    return time;
  });

  // Of two that cannot both be true, either may be the wrong one.
  const clash = (first, second) =>
    !first.isDoubtful && !second.isDoubtful && first.at > second.at + CLOCK_SLACK_MS;
  const isContradicted = (time, index) =>
    times.some((other, place) => (place < index ? clash(other, time) : clash(time, other)));
  const judged = times.map((time, index) => ({
    at: time.at,
    isDoubtful: time.isDoubtful || (!time.isFirm && isContradicted(time, index)),
  }));

  let previous = -Infinity;
  return judged.map(({ at, isDoubtful }, index) => {
    const ceiling = judged.slice(index).find((time) => !time.isDoubtful)?.at ?? at;
    previous = Math.max(previous, Math.min(at, ceiling));
    return { at: previous, isDoubtful };
  });
}

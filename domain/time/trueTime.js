// A phone's clock can be wrong by any amount, and can change at any moment. True time is the
// server's. Times are epoch milliseconds, and an offset is what to add to a clock to get true time.

/** A difference this small may be only a request's time on the way. */
export const CLOCK_SLACK_MS = 2 * 60_000;

export const isNear = (a, b) => Math.abs(a - b) <= CLOCK_SLACK_MS;

/** A measured offset, or the known one if that will do, so that delays do not shuffle times. */
export const steadyOffset = (measured, known) =>
  [known ?? 0, 0].find((offset) => isNear(offset, measured)) ?? measured;

/**
 * `{at, isDoubtful}` for what a clock showed, given the `offsets` that it may have had, likeliest
 * first, and what is known to have come before and after. It is sure when just one reading fits.
 */
export function trueTime(shown, offsets, { earliest = -Infinity, latest }) {
  const fits = (time) => time >= earliest - CLOCK_SLACK_MS && time <= latest + CLOCK_SLACK_MS;
  const readings = offsets.map((offset) => shown + offset).filter(fits);
  const likeliest = readings[0] ?? (fits(shown) ? shown : latest);
  return {
    at: Math.min(Math.max(likeliest, earliest), latest),
    isDoubtful: readings.length === 0 || readings.some((time) => !isNear(time, likeliest)),
  };
}

/**
 * Groups what a phone sent (`{receivedAt, clockOffset}`) into the spells during which its clock
 * kept one offset: `{offset, from, to, items}`, in order.
 */
export function spellsOf(items) {
  const spells = [];
  for (const item of [...items].sort((a, b) => a.receivedAt - b.receivedAt)) {
    const { clockOffset: offset, receivedAt } = item;
    if (!isNear(spells.at(-1)?.offset, offset))
      spells.push({ offset, from: receivedAt, items: [] });
    spells.at(-1).to = receivedAt;
    spells.at(-1).items.push(item);
  }
  return spells;
}

/** The instant to show for a step or a photo. One that a phone stored long ago may lack `at`. */
export const atOf = ({ at, occurredAt, takenAt }) => at ?? occurredAt ?? takenAt;

import { metresBetween } from '../distance.js';
import { CLOCK_SLACK_MS, isNear } from '../time/trueTime.js';

const PING_EVERY_MS = 60_000;
const PING_EVERY_M = 200;

/** Longer than this without a position, people are told that it has stopped. */
export const SILENT_AFTER_MS = 5 * 60_000;

const wasDatedAhead = (ping, fix, now) => ping.time > now + CLOCK_SLACK_MS && isNear(fix.time, now);

/** Whether a fix is 60 s or 200 m on from the last ping, or that ping was misdated. */
export function isPingDue(lastPing, fix, now) {
  if (!lastPing || wasDatedAhead(lastPing, fix, now)) return true;
  const elapsed = fix.time - lastPing.time;
  return elapsed >= PING_EVERY_MS || (elapsed > 0 && metresBetween(lastPing, fix) >= PING_EVERY_M);
}

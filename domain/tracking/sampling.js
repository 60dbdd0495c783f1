import { metresBetween } from '../distance.js';
import { wasDatedAhead } from './clock.js';

const PING_EVERY_MS = 60_000;
const PING_EVERY_M = 200;

/** Longer than this without a position, people are told that it has stopped. */
export const SILENT_AFTER_MS = 5 * 60_000;

/** Whether a fix is 60 s or 200 m on from the last ping. A repeated or older fix never is. */
export function isPingDue(lastPing, fix, now) {
  if (!lastPing || wasDatedAhead(lastPing, fix, now)) return true;
  const elapsed = fix.time - lastPing.time;
  return elapsed >= PING_EVERY_MS || (elapsed > 0 && metresBetween(lastPing, fix) >= PING_EVERY_M);
}

// What becomes of a trip's pings. A ping is `{lat, lng, shown, receivedAt, sessionId}`, with either
// its phone's own `at` and `isDoubtful`, or the `clockOffset` at which it was sent.
import { timeFixes } from '../time/fixes.js';
import { runsOf } from '../time/runs.js';
import { AFTER_OWN_END_MS } from '../time/taps.js';
import { CLOCK_SLACK_MS, isNear } from '../time/trueTime.js';
import { DAY_MS } from '../time/units.js';
import { isActive, wasEndedByOthers } from '../tripFlow.js';
import { trackerAt } from './turns.js';

const endedByDriver = (trip) => !isActive(trip.status) && !wasEndedByOthers(trip);

// An agent records a delivery some time after it was made.
const closedAt = (trip) => (trip.status === 'delivered' ? trip.statusChangedAt : trip.endedAt);

export const isLive = (ping) => isNear(ping.at, ping.receivedAt);

/** Sets `at` and `isDoubtful` on those of one phone's pings that it did not time itself. */
export function timePings(trip, pings) {
  const untimed = pings.filter(({ clockOffset }) => clockOffset !== null);
  return untimed.length > 0 ? timeFixes(untimed, trip.acceptedAt) : { runs: 0 };
}

/**
 * The phone that ended the trip stopped recording then, whatever its clock said: it names its tap in
 * `endTappedAt` and is believed. A ping from a wrong clock is held to what the tap showed.
 */
export function isAfterOwnEnd(trip, { at, shown, isDoubtful }, endTappedAt) {
  if (!endedByDriver(trip) || isDoubtful) return false;
  if (Date.parse(endTappedAt) === trip.endShown) return false;
  const isLateAsShown = shown > trip.endShown + AFTER_OWN_END_MS;
  if (at < trip.acceptedAt) return isLateAsShown;
  return at > trip.statusChangedAt + AFTER_OWN_END_MS && (at === shown || isLateAsShown);
}

/** Sets `counts` and `afterCancellation` on a timed ping. In doubt, the driver's privacy wins. */
export function judgePing(trip, ping) {
  const { at, receivedAt, sessionId } = ping;
  const isPossible = at <= receivedAt + DAY_MS && at >= trip.acceptedAt - DAY_MS;
  ping.isDoubtful ||= !isPossible;
  ping.counts = isPossible && (!sessionId || sessionId === trackerAt(trip.turns, at));
  ping.afterCancellation =
    wasEndedByOthers(trip) &&
    (ping.isDoubtful ? receivedAt : Math.min(at, receivedAt)) > closedAt(trip);
}

// Left to count, a ping dated ahead would hold the marker until its time came.
function dropOvertaken(pings) {
  const isAhead = ({ at, receivedAt }) => at > receivedAt + CLOCK_SLACK_MS;
  const live = pings.filter(isLive);
  if (live.length === 0 || !pings.some(isAhead)) return;
  const present = live.reduce((a, b) => (b.receivedAt > a.receivedAt ? b : a));
  for (const ping of runsOf(pings, 'at').flatMap((run) => (run.includes(present) ? [] : run))) {
    if (isAhead(ping) && ping.receivedAt < present.receivedAt) ping.counts = false;
  }
}

/** Times and judges all of a trip's pings together, which shows more than any batch does. */
export function judgeTrip(trip, pings) {
  for (const sessionId of new Set(pings.map((ping) => ping.sessionId))) {
    const own = pings.filter((ping) => ping.sessionId === sessionId);
    timePings(trip, own);
  }
  for (const ping of pings) judgePing(trip, ping);
  dropOvertaken(pings.filter((ping) => ping.counts));
}

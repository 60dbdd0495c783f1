// A phone's clock can be wrong by any amount, and can be put right in mid-trip.
import { follow, isPoor, relocate } from './odometer.js';

const DAY_MS = 24 * 60 * 60_000;
const AFTER_OWN_END_MS = 5 * 60_000;

/** A difference this small may be only the request's time on the way. */
export const CLOCK_SLACK_MS = 2 * 60_000;

/** What to add to the phone's times to get the server's. */
export function clockOffset(sentAt, receivedAt) {
  const offset = receivedAt - sentAt;
  return Math.abs(offset) > CLOCK_SLACK_MS ? offset : 0;
}

export const isPossibleDate = (time, { acceptedAt, receivedAt }) =>
  time <= receivedAt + DAY_MS && time >= acceptedAt - DAY_MS;

/** Whether `earlier` claims a time that has not come, while `point` is of the present. */
export const wasDatedAhead = (earlier, point, now) =>
  earlier?.time > now + CLOCK_SLACK_MS && Math.abs(point.time - now) <= CLOCK_SLACK_MS;

/** As `follow`, for points as they come: one that was dated ahead must not freeze the rest. */
export function followLive(odometer, point, now) {
  return wasDatedAhead(odometer.latest, point, now) && !isPoor(point)
    ? relocate(odometer, point)
    : follow(odometer, point);
}

const endedByDriver = (trip) => trip.status === 'delivered' || trip.cancelledBy === 'driver';

/**
 * The tap and the ping were both timed by a phone, so a steady error does not matter. The clock may
 * have been set back between them, though: the phone that made the tap, and so stopped recording,
 * names it in `endTappedAt` and is believed.
 */
export function isAfterOwnEnd(trip, time, endTappedAt) {
  const tappedAt = Math.round(Number(trip.statusChangedAt));
  const isLate = endedByDriver(trip) && time > tappedAt + AFTER_OWN_END_MS;
  return isLate && Date.parse(endTappedAt) !== tappedAt;
}

export const isAfterOthersCancel = (trip, serverTime) =>
  trip.status === 'cancelled' && !endedByDriver(trip) && serverTime > Number(trip.endedAt);

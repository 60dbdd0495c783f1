// A point is `{lat, lng, time, accuracyM}`, with its true time in epoch milliseconds. A place is a
// run of points at one spot: their mean, their times `from` and `to`, and the `last` of them.
import { metresBetween, offsetBetween } from '../distance.js';

const POOR_ACCURACY_M = 100;
const LEAST_DRIFT_M = 50;
const TOP_SPEED_MPS = 200 / 3.6;
const FAST_MPS = 100 / 3.6;
const SUDDEN_RATIO = 1.4;

/** This long in one spot is a stop, and this long without a position is a hole in the record. */
export const PAUSE_MS = 5 * 60_000;

export const isPoor = (point) => point.accuracyM > POOR_ACCURACY_M;

export const isLongStay = ({ from, to }) => to - from >= 2 * PAUSE_MS;

export const placeOf = (point) => ({
  lat: point.lat,
  lng: point.lng,
  accuracyM: point.accuracyM ?? 0,
  from: point.time,
  to: point.time,
  fixes: 1,
  last: point,
});

const towards = (from, to, share) => from + (to - from) * share;

export function joined(earlier, later) {
  const fixes = earlier.fixes + later.fixes;
  const share = later.fixes / fixes;
  return {
    lat: towards(earlier.lat, later.lat, share),
    lng: towards(earlier.lng, later.lng, share),
    accuracyM: towards(earlier.accuracyM, later.accuracyM, share),
    from: earlier.from,
    to: later.to,
    fixes,
    last: later.last,
  };
}

/** How far apart two readings of one spot can be. */
export const driftM = (one, other) => Math.max(LEAST_DRIFT_M, one.accuracyM + other.accuracyM);

export const isSameSpot = (one, other) => metresBetween(one, other) < driftM(one, other);

/** `speed` is the least that the move can have taken: it may have begun and ended off centre. */
export function legBetween(start, end) {
  const { east, north } = offsetBetween(start, end);
  const metres = Math.sqrt(east * east + north * north);
  const speed = (Math.max(0, metres - 2 * driftM(start, end)) * 1000) / (end.from - start.to);
  return { east, north, metres, speed };
}

/** From 0 for straight on to 1 for straight back. */
export const turnBetween = (leg, next) =>
  (1 - (leg.east * next.east + leg.north * next.north) / (leg.metres * next.metres || 1)) / 2;

export const isImpossible = (leg) => leg.speed > TOP_SPEED_MPS;

/** Whether the truck could have got to the place, had it left as soon as its stay began. */
export const couldHaveLeftSooner = (stay, place) =>
  !isImpossible(legBetween({ ...stay, to: stay.from }, place));

/** A truck neither gains nor loses a high speed from one fix to the next. */
export const isSudden = (speed, nextSpeed) =>
  Math.max(speed, nextSpeed) > Math.max(FAST_MPS, SUDDEN_RATIO * Math.min(speed, nextSpeed));

/** Whether a truck could simply have driven through the place between these legs. */
export const isOnTheWay = (leg, next) =>
  turnBetween(leg, next) < 0.6 &&
  !isImpossible(leg) &&
  !isImpossible(next) &&
  !isSudden(leg.speed, next.speed);

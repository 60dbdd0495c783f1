// What a place's neighbours say of it.
import { metresBetween } from '../distance.js';
import { driftM, isLongStay, isOnTheWay, isSameSpot, legBetween, PAUSE_MS } from './places.js';

// The last few metres of a drive may go any way.
const PARKING_M = 100;
const AGREEING_SHARE = 0.6;
const SCATTER = { leastApart: 2, acrossShare: 0.4 };

/** Whether two examined places are nearer to each other than to the spot that recurs between them. */
export const agree = (earlier, later) =>
  metresBetween(earlier.place, later.place) < AGREEING_SHARE * later.leapM;

// A truck that is leaving the spot may be far from its last fix, but is on the same side.
function areOnOtherSides(one, other) {
  const acrossM = metresBetween(one.place, other.place) - Math.abs(one.leapM - other.leapM);
  return acrossM > SCATTER.acrossShare * Math.min(one.leapM, other.leapM);
}

/** Wild fixes lie all about, so a few agree by chance. A truck passes the spot only once. */
function areScattered(strays) {
  const apart = strays.filter((stray, at) => at > 0 && areOnOtherSides(strays[at - 1], stray));
  return apart.length >= SCATTER.leastApart;
}

/**
 * Gives each place with its findings. A place is leapt to when no drive to it was seen, nor a
 * silence in which there could have been one.
 * - `comesBack`: its spot is leapt to again later.
 * - `isEcho`: its spot is leapt to more than once, and `isCopy` if with the very same digits.
 * - `isFamiliar`: an echo of a spot where the truck began or was seen to arrive.
 * - `isSource`: any other leaps to its spot are later and brief, as echoes of a real stop are.
 * - `isSuspect`: an echo, or a stray between two visits to another spot. Either may be the true one.
 * - `leapM`: how far it is from such a recurring spot just before it. Among wild fixes it is 0.
 */
export function examine(places) {
  const legs = places.map((place, at) => at > 0 && legBetween(places[at - 1], place));
  const onTheWay = legs.map((leg, at) => leg && legs[at + 1] && isOnTheWay(leg, legs[at + 1]));
  const leaptTo = places.filter((place, at) => {
    const before = places[at - 1];
    if (!before) return true;
    if (onTheWay[at] || onTheWay[at - 1] || place.from - before.to >= PAUSE_MS) return false;
    return !onTheWay[at - 2] || legs[at].metres > driftM(before, place) + PARKING_M;
  });

  let followsRecurring = false;
  const drivenTo = places.filter((place, at) => at === 0 || !leaptTo.includes(place));

  let interruptedUntil = 0;
  const examined = places.map((place, at) => {
    const twins = leaptTo.filter((other) => other !== place && isSameSpot(other, place));
    const isEcho = twins.length > 0 && leaptTo.includes(place);
    const isStray = at < interruptedUntil && !onTheWay[at];
    const backAt = places.indexOf(twins.at(-1));
    interruptedUntil = Math.max(interruptedUntil, backAt);
    const leapM = followsRecurring ? legs[at].metres : 0;
    followsRecurring = twins.length > 0;
    return {
      place,
      at,
      isOnTheWay: onTheWay[at],
      isHalt: place.fixes > 1 && !leaptTo.includes(place),
      comesBack: backAt > at,
      isEcho,
      isFamiliar: isEcho && drivenTo.some((other) => isSameSpot(other, place)),
      isSource: twins.every((twin) => twin.from > place.to && !isLongStay(twin)),
      isCopy: twins.some(({ lat, lng }) => lat === place.lat && lng === place.lng),
      isSuspect: isEcho || isStray,
      leapM,
    };
  });

  const strays = examined.filter(({ isEcho, leapM }) => leapM > 0 && !isEcho);
  if (areScattered(strays)) for (const stray of strays) stray.leapM = 0;
  return examined;
}

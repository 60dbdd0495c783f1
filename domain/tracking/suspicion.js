// What a place's neighbours say of it.
import { driftM, isOnTheWay, isSameSpot, legBetween, PAUSE_MS } from './places.js';

// The last few metres of a drive may go any way.
const PARKING_M = 100;

/**
 * Gives each place with its findings. A place is leapt to when no drive to it was seen, nor a
 * silence in which there could have been one.
 * - `comesBack`: its spot is leapt to again later.
 * - `isEcho`: its spot is leapt to more than once, and `isCopy` if with the very same digits.
 * - `isFamiliar`: an echo of a spot where the truck began or was seen to arrive.
 * - `isSuspect`: an echo, or a stray between two visits to another spot. Either may be the true one.
 * - `leapM`: how far it is from such a recurring spot just before it.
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
  return places.map((place, at) => {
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
      isCopy: twins.some(({ lat, lng }) => lat === place.lat && lng === place.lng),
      isSuspect: isEcho || isStray,
      leapM,
    };
  });
}

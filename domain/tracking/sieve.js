// Holds the last few places back until those after them show which were true. A sieve is
// `{mileage, held, ghosts}`; ghosts are the stale positions that it has seen through.
import { judge, MOST_PLACES } from './belief.js';
import { pass } from './mileage.js';
import { isOnTheWay, isSameSpot, joined, legBetween, PAUSE_MS, placeOf } from './places.js';

const KEPT_IN_DOUBT = 10;
const KEPT_WHEN_PLAIN = 2;
const MOST_GHOSTS = 3;

export const NEW_SIEVE = { mileage: null, held: [], ghosts: [] };

// A truck can really go back there: it is then seen on its way, or nowhere else for a while.
function isGhost({ held, ghosts }, place) {
  if (!ghosts.some((ghost) => isSameSpot(ghost, { ...place, accuracyM: 0 }))) return false;
  const [before, last] = held.slice(-2);
  const isDrivenTo = isOnTheWay(legBetween(before, last), legBetween(last, place));
  return !isDrivenTo && place.from - last.to < PAUSE_MS;
}

/** Whether the truck drove through the last place but one, and the one before it. */
function isPlainDriving(held) {
  if (held.length < 4) return false;
  const [first, second, third, fourth] = held.slice(-4);
  return goesOn(legBetween(first, second), second, third, fourth);
}

function goesOn(arrival, start, middle, end) {
  const leg = legBetween(start, middle);
  return isOnTheWay(arrival, leg) && isOnTheWay(leg, legBetween(middle, end));
}

function settle({ mileage, held, ghosts }, keep, log) {
  const verdict = judge(mileage, held);
  const due = held.slice(0, held.length - keep);
  for (const place of due) {
    if (verdict.believed.includes(place)) mileage = pass(mileage, place, log);
    else if (verdict.ghosts.includes(place) && !ghosts.some((ghost) => isSameSpot(ghost, place))) {
      ghosts = [{ lat: place.lat, lng: place.lng, accuracyM: 0 }, ...ghosts].slice(0, MOST_GHOSTS);
    }
  }
  return { mileage, held: held.slice(due.length), ghosts };
}

/** The sieve after the next point. See `pass` for `log`. */
export function sift(sieve, point, log) {
  const { mileage, ghosts } = sieve;
  const [last, place] = [sieve.held.at(-1), placeOf(point)];
  if (last && isSameSpot(last, place)) {
    return { mileage, held: [...sieve.held.slice(0, -1), joined(last, place)], ghosts };
  }
  if (isGhost(sieve, place)) return sieve;

  const held = [...sieve.held, place];
  if (!isPlainDriving(mileage ? [mileage.place, ...held] : held)) {
    if (held.length <= MOST_PLACES) return { mileage, held, ghosts };
    // Leaving the ghosts out has not made sense of the rest, so they get another hearing.
    return settle({ mileage, held, ghosts: [] }, KEPT_IN_DOUBT, log);
  }
  // Nearly every point on a road comes this way, with nothing to judge.
  return held.length === KEPT_WHEN_PLAIN + 1
    ? { mileage: pass(mileage, held[0], log), held: held.slice(1), ghosts }
    : settle({ mileage, held, ghosts }, KEPT_WHEN_PLAIN, log);
}

/** The mileage if no more points were to come, or null if none has. */
export function conclude(sieve, log) {
  const { mileage, held } = sieve;
  if (held.length === 0) return mileage;
  const isPlain =
    held.length === KEPT_WHEN_PLAIN &&
    mileage?.leg &&
    goesOn(mileage.leg, mileage.place, held[0], held[1]);
  return isPlain ? pass(pass(mileage, held[0], log), held[1], log) : settle(sieve, 0, log).mileage;
}

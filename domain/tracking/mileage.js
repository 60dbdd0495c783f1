// What believed places add up to. A mileage is `{place, leg, metres, counted, stay}`: the last place
// and the leg to it, the distance as far as `counted`, and where the truck has been lingering.
import { metresBetween } from '../distance.js';
import {
  couldHaveLeftSooner,
  driftM,
  isImpossible,
  isSameSpot,
  joined,
  legBetween,
  PAUSE_MS,
} from './places.js';

const STOP_RADIUS_M = 150;
const SLOW_DRIVE_MPS = 20 / 3.6;
const RESTED_SHARE = 0.6;
// How far a truck may get before a phone that was switched off has its first fix. The longer
// the silence, the surer it is that so short a way did not fill it.
const WAKING = { leastM: 3000, mostM: 10_000, metresAnHour: 2000 };
// Shorter steps, in accuracies, would measure the noise as well as the road.
const STEP_ACCURACIES = 3;

const slowDriveMs = (metres) => Math.round((metres / SLOW_DRIVE_MPS) * 1000);
const wakingM = (silentMs) =>
  Math.min(WAKING.mostM, Math.max(WAKING.leastM, (WAKING.metresAnHour * silentMs) / 3_600_000));
const spotOf = ({ lat, lng, accuracyM }) => ({ lat, lng, accuracyM });
const stayAt = ({ lat, lng, accuracyM, from, to, fixes }, wokeAt = null) => ({
  lat,
  lng,
  accuracyM,
  from,
  to,
  fixes,
  wokeAt,
});

const radiusM = (spot, place) => Math.max(STOP_RADIUS_M, 1.5 * driftM(spot, place));
const isWithin = (spot, place) => metresBetween(spot, place) <= radiusM(spot, place);

/** The stay as a stop. Null if it is too short for one, or for fixes so poor to tell from driving. */
export function stopOf(stay) {
  const { lat, lng, from, to } = stay;
  const leastMs = Math.max(PAUSE_MS, slowDriveMs(3 * radiusM(stay, stay)));
  return to - from >= leastMs ? { lat, lng, from, to } : null;
}

/** The stay with this place in it, or null if the truck has left. */
function lingering({ stay, place: last }, place) {
  if (isWithin(stay, place)) return stayAt(joined(stay, place), stay.wokeAt);
  if (stay.wokeAt && isWithin(stay.wokeAt, place)) return { ...stay, to: place.to };

  const silentMs = place.from - last.to;
  const restedMs = silentMs - slowDriveMs(metresBetween(last, place));
  const hasRested = restedMs >= Math.max(PAUSE_MS, RESTED_SHARE * silentMs);
  if (!hasRested || metresBetween(stay, place) > wakingM(silentMs)) return null;
  const surest = place.fixes > stay.fixes ? place : stay;
  return { ...stayAt(surest), from: stay.from, to: place.to, wokeAt: spotOf(place) };
}

/**
 * When the truck left its stay, or null if it cannot have driven here at all. A position that stood
 * still and then leapt ahead was frozen, as in a tunnel, while the truck went on.
 */
function departure({ stay }, place, leg) {
  if (!isImpossible(leg)) return stay.to;
  if (!couldHaveLeftSooner(stay, place)) return null;
  return Math.max(stay.from, place.from - slowDriveMs(leg.metres));
}

/** The mileage after one more place. `log` is told of each `corner`, `stop` and `gap` left behind. */
export function pass(mileage, place, log) {
  if (!mileage) {
    log?.corner(place, false);
    return { place, leg: null, metres: 0, counted: spotOf(place), stay: stayAt(place) };
  }
  const { place: last, counted, metres } = mileage;
  const stay = lingering(mileage, place);
  if (stay && isSameSpot(last, place)) return { ...mileage, place: joined(last, place), stay };

  const leg = legBetween(last, place);
  const next = {
    place,
    leg: isImpossible(leg) ? null : leg,
    metres,
    counted,
    stay: stay ?? stayAt(place),
  };
  const leftAt = stay ? place.from : departure(mileage, place, leg);
  const isGap = leftAt === null || place.from - leftAt >= PAUSE_MS;
  if (!stay && log) {
    const stop = stopOf({ ...mileage.stay, to: leftAt ?? last.to });
    if (stop) log.stop(stop);
    if (isGap) log.gap({ from: leftAt ?? last.to, to: place.from });
  }

  const stepM = metresBetween(counted, place);
  // A parked phone wanders, which would add up to kilometres a day.
  const isWandering = stay && stopOf(mileage.stay) && stay.wokeAt === mileage.stay.wokeAt;
  const isShort = stepM < STEP_ACCURACIES * (counted.accuracyM + place.accuracyM);
  if (!isGap && (isWandering || isShort)) return next;
  log?.corner(place, isGap);
  next.counted = spotOf(place);
  if (leftAt !== null) next.metres += stepM;
  return next;
}

/** The distance with its last, uncounted stretch. */
export function metresOf({ metres, counted, stay, place }) {
  const end = stopOf(stay) && !stay.wokeAt ? stay : place;
  return isSameSpot(counted, end) ? metres : metres + metresBetween(counted, end);
}

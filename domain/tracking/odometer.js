// Where the truck is, how far it has gone and whether it stands, from points in order of time. The
// phone and the server both follow this. An odometer is small, and holds only numbers.
import { metresOf, stopOf } from './mileage.js';
import { isPoor, isSameSpot, PAUSE_MS, placeOf } from './places.js';
import { conclude, NEW_SIEVE, sift } from './sieve.js';

/**
 * `time` is the last point's. Good fixes go through `fine`. The poor ones since the last of those go
 * through `rough`, which only tells whether the truck stands.
 */
export const NEW_ODOMETER = { time: null, fine: NEW_SIEVE, rough: null };

/** Sorts points by time. Of those that share one, the same comes first whichever arrived first. */
export const inOrder = (a, b) =>
  a.time - b.time || (a.accuracyM ?? 0) - (b.accuracyM ?? 0) || a.lat - b.lat || a.lng - b.lng;

const withoutCorners = (log) => log && { ...log, corner() {} };

function roughAfter(fine, { accuracyM }) {
  const mileage = conclude(fine);
  const held = mileage ? [{ ...mileage.place, from: mileage.stay.from, accuracyM }] : [];
  return { ...NEW_SIEVE, held };
}

/** What the poor fixes say, once there has been nothing better for a while. */
function concludeRough({ time, fine, rough }, log) {
  const hasBetter = time - fine.held.at(-1)?.to < PAUSE_MS;
  return rough && !hasBetter ? conclude(rough, withoutCorners(log)) : null;
}

// Indoors, the only fix that claims to be good may be a cached one from somewhere else.
function isCached({ fine, rough }, point) {
  const [good, poor] = [fine.held.at(-1), rough.held.at(-1)];
  const isCopy = good?.fixes === 1 && good.lat === point.lat && good.lng === point.lng;
  return isCopy && poor.fixes > 1 && !isSameSpot(poor, placeOf(point));
}

/** The odometer after the next point, or the same one if that is no later. See `pass` for `log`. */
export function follow(odometer, point, log) {
  const { fine, rough } = odometer;
  const { time } = point;
  if (odometer.time !== null && time <= odometer.time) return odometer;
  if (isPoor(point)) {
    return {
      time,
      fine,
      rough: sift(rough ?? roughAfter(fine, point), point, withoutCorners(log)),
    };
  }
  if (rough && isCached(odometer, point)) return { time, fine, rough };
  if (rough && log) logOpenStop(concludeRough(odometer, log), log);
  return { time, fine: sift(fine, point, log), rough: null };
}

function logOpenStop(mileage, log) {
  const stop = mileage && stopOf(mileage.stay);
  if (stop) log?.stop(stop);
  return stop;
}

/** `latest` is the last point believed, and `stop` the one that the truck is still at, or null. */
export function readOdometer(odometer, log) {
  const [fine, rough] = [conclude(odometer.fine, log), concludeRough(odometer, log)];
  const [fineStop, roughStop] = [logOpenStop(fine, log), logOpenStop(rough, log)];
  const hasLeft = rough?.stay.from > fine?.stay.to;
  return {
    latest: fine?.place.last ?? null,
    distanceKm: fine ? Math.round(metresOf(fine) / 10) / 100 : 0,
    lastFixAt: odometer.time,
    stop: roughStop ?? (hasLeft ? null : fineStop),
  };
}

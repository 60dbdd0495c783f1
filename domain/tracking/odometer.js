// Which positions to believe, and how far they go. The phone and the server both follow this.
// A point is `{lat, lng, time, accuracyM}`, with `time` in epoch milliseconds.
import { metresBetween } from '../distance.js';

const POOR_ACCURACY_M = 100;
const TOP_SPEED_MPS = 200 / 3.6;
const LEAST_STEP_M = 50;
const RIVAL_POINTS = 3;
const RIVAL_MS = 2 * 60_000;

/**
 * `latest` is the last point believed, and `counted` the last that added distance. `rival` follows
 * points that agree with each other but not with `latest`.
 */
export const NEW_ODOMETER = { latest: null, counted: null, rival: null, metres: 0 };

export const isPoor = (point) => point.accuracyM > POOR_ACCURACY_M;

const marginM = (from, to) => (from.accuracyM ?? 0) + (to.accuracyM ?? 0);

const isReachable = (from, to) =>
  metresBetween(from, to) - marginM(from, to) <= (TOP_SPEED_MPS * (to.time - from.time)) / 1000;

/** Believes the point without measuring the way there. */
export const relocate = ({ metres }, point) => ({
  latest: point,
  counted: point,
  rival: null,
  metres,
});

// One jump is noise. Jumps that agree for minutes mean that `latest` was the wrong one.
function doubt(odometer, point) {
  const { rival } = odometer;
  if (rival && point.time <= rival.last.time) return odometer;
  if (!rival || !isReachable(rival.last, point)) {
    return { ...odometer, rival: { since: point.time, points: 1, last: point } };
  }
  const points = rival.points + 1;
  if (points >= RIVAL_POINTS && point.time - rival.since >= RIVAL_MS) {
    return relocate(odometer, point);
  }
  return { ...odometer, rival: { since: rival.since, points, last: point } };
}

/** The odometer after the next point. The point was believed if it is the result's `latest`. */
export function follow(odometer, point) {
  const { latest, counted, metres } = odometer;
  if (isPoor(point) || point.time <= latest?.time) return odometer;
  if (!latest) return relocate(odometer, point);
  if (!isReachable(latest, point)) return doubt(odometer, point);

  // A parked phone wanders within its accuracy, which would add up to kilometres a day.
  const stepM = metresBetween(counted, point);
  return stepM < Math.max(LEAST_STEP_M, marginM(counted, point))
    ? { latest: point, counted, rival: null, metres }
    : { latest: point, counted: point, rival: null, metres: metres + stepM };
}

export const kilometresOf = (odometer) => Math.round(odometer.metres / 10) / 100;

// What phones do to a trip. Each fault takes the fixes and `{chance, stops}`, and gives other fixes.
import { MINUTE, moved } from '../tracks.js';

// An accuracy is the radius that holds 68% of the readings.
const SIGMAS = 1.5;

const somewhereNear = (place, chance, least, most) =>
  moved(place, chance.anySize(least, most), chance.between(0, 2 * Math.PI));

/** Half of the error drifts over a minute or so, and half is new in each fix. */
export function blur(fixes, chance, accuracyM) {
  const sigma = accuracyM / SIGMAS / Math.SQRT2;
  const drift = [0, 0];
  return fixes.map((fix, at) => {
    const kept = Math.exp((fixes[at - 1]?.time - fix.time) / MINUTE) || 0;
    const [northM, eastM] = [0, 1].map((axis) => {
      drift[axis] = kept * drift[axis] + Math.sqrt(1 - kept ** 2) * chance.normal();
      return (drift[axis] + chance.normal()) * sigma;
    });
    return { ...fix, ...moved(moved(fix, northM, 0), eastM, Math.PI / 2), accuracyM };
  });
}

/** Says of each fix in turn whether it is struck: in runs with a steady beat, or at random. */
function rhythmOf(chance) {
  const [run, rest] = [chance.oneOf(1, 1, 2, 3), chance.oneOf(1, 2, 3, 5, 9, 30)];
  const isRandom = rest > run && chance.oneOf(true, false);
  return (at) => (isRandom ? chance.between(0, run + rest) : at % (run + rest)) >= rest;
}

const longStops = (stops) => stops.filter(({ from, to }) => to - from > 10 * MINUTE);

/** Some minutes of driving between the last two stops. */
function stretchOfRoad({ chance, stops }) {
  const [start, end] = [stops.at(-2).to + 3 * MINUTE, stops.at(-1).from - 3 * MINUTE];
  const from = chance.between(start, end - 8 * MINUTE);
  const to = chance.between(from + 8 * MINUTE, end);
  return ({ time }) => time > from && time < to;
}

export const FAULTS = {
  'No fault': (fixes) => fixes,

  'A stale position keeps returning'(fixes, { chance, stops }) {
    const stale = { ...somewhereNear(chance.oneOf(...stops), chance, 300, 50_000), accuracyM: 20 };
    const isStruck = rhythmOf(chance);
    return fixes.map((fix, at) => (isStruck(at) ? { ...fix, ...stale } : fix));
  },

  'A place that the truck has left keeps returning'(fixes, { chance, stops }) {
    const { to } = chance.oneOf(...stops);
    const { lat, lng } = fixes.findLast(({ time }) => time <= to);
    const isStruck = rhythmOf(chance);
    return fixes.map((fix, at) => (fix.time > to && isStruck(at) ? { ...fix, lat, lng } : fix));
  },

  'One fix in twenty is anywhere': (fixes, { chance }) =>
    fixes.map((fix) =>
      chance.between(0, 20) < 1 ? { ...fix, ...somewhereNear(fix, chance, 300, 50_000) } : fix,
    ),

  'The first fix is wrong': ([first, ...rest], { chance }) => [
    { ...first, ...somewhereNear(first, chance, 2000, 500_000) },
    ...rest,
  ],

  'No fix during a stop'(fixes, { chance, stops }) {
    const { from, to } = chance.oneOf(...longStops(stops.slice(1, -1)));
    return fixes.filter(({ time }) => time < from || time > to + MINUTE / 2);
  },

  'No fix on a stretch of road'(fixes, trip) {
    const isStruck = stretchOfRoad(trip);
    return fixes.filter((fix) => !isStruck(fix));
  },

  'The position freezes on a stretch of road'(fixes, trip) {
    const isStruck = stretchOfRoad(trip);
    const { lat, lng } = fixes[fixes.findIndex(isStruck) - 1];
    return fixes.map((fix) => (isStruck(fix) ? { ...fix, lat, lng, isBlind: true } : fix));
  },

  'Only poor fixes during a stop'(fixes, { chance, stops }) {
    const { from, to } = chance.oneOf(...longStops(stops));
    const poor = blur(fixes, chance, Math.round(chance.anySize(120, 1000)));
    return fixes.map((fix, at) => (fix.time > from && fix.time < to ? poor[at] : fix));
  },
};

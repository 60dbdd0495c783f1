// Trips whose truth is known, as a faulty phone reports them.
import { metresBetween } from '@freight/domain/distance';
import { isPingDue } from '@freight/domain/tracking/sampling';
import { MINUTE } from '../tracks.js';
import { chanceOf } from './chance.js';
import { driveTrip } from './drive.js';
import { blur, FAULTS } from './faults.js';

export const PHONES = {
  'The app, 10 m': { accuracyM: 10, everyMs: 4000 },
  'The app, 80 m': { accuracyM: 80, everyMs: 4000 },
  'A fix a minute, 10 m': { accuracyM: 10, everyMs: MINUTE },
  'A fix a minute, 80 m': { accuracyM: 80, everyMs: MINUTE },
};

/** Where nothing saw the road, the straight line is all that can be known of it. */
function blindStretches(fixes) {
  const seen = fixes.filter((fix) => !fix.isBlind);
  return seen.slice(1).flatMap((end, at) => {
    const start = seen[at];
    const [roadM, lineM] = [end.metres - start.metres, metresBetween(start, end)];
    const isBlind = end.time - start.time > 5 * MINUTE && roadM > 3000;
    return isBlind ? { from: start.time, to: end.time, lostM: roadM - lineM } : [];
  });
}

/** The `points` that a phone with that fault makes of a trip, and the `truth`. */
export function knownTrip({ seed, fault, phone, startAt = Date.UTC(2027, 0, 4) }) {
  const chance = chanceOf(seed);
  const { accuracyM, everyMs } = PHONES[phone];
  const { fixes, stops } = driveTrip(chance, startAt);
  const taken = fixes.filter(({ time }) => (time - startAt) % everyMs === 0);
  const reported = FAULTS[fault](blur(taken, chance, accuracyM), { chance, stops });

  const points = [];
  for (const { lat, lng, accuracyM, time } of reported) {
    const point = { lat, lng, accuracyM, time };
    if (isPingDue(points.at(-1), point, time)) points.push(point);
  }
  const gaps = blindStretches(reported);
  const metres = gaps.reduce((sum, { lostM }) => sum - lostM, fixes.at(-1).metres);
  return { points, truth: { metres, stops, gaps, end: fixes.at(-1) } };
}

const lengthOf = ({ from, to }) => to - from;
const sharedMs = (one, other) => Math.min(one.to, other.to) - Math.max(one.from, other.from);
const isMostlyIn = (spans) => (span) =>
  spans.some((other) => sharedMs(span, other) >= 0.7 * lengthOf(span));
const countOutside = (spans, others) => spans.length - spans.filter(isMostlyIn(others)).length;

/** How a track differs from the truth. A stop or gap matches one that holds 70% of its time. */
export function errorsOf(track, truth) {
  const long = truth.stops.filter((stop) => lengthOf(stop) > 10 * MINUTE);
  return {
    distanceShare: (track.distanceKm * 1000) / truth.metres - 1,
    longStops: long.length,
    missedStops: countOutside(long, track.stops),
    inventedStops: countOutside(track.stops, truth.stops),
    wrongGaps: countOutside(truth.gaps, track.gaps) + countOutside(track.gaps, truth.gaps),
  };
}

// A track is an odometer with all that it has left behind. It grows point by point, so it does not
// depend on how the points were batched, and it is stored as JSON.
import { metresBetween } from '../distance.js';
import { follow, NEW_ODOMETER, readOdometer } from './odometer.js';
import { simplifyPath } from './path.js';

const PATH_POINTS = 1000;
// A stray fix or two can cut a stop in half.
const SAME_STOP = { withinMs: 2.5 * 60_000, withinM: 150 };

export const NEW_TRACK = { odometer: NEW_ODOMETER, path: [], stops: [], gaps: [] };

const degrees = (angle) => Math.round(angle * 1e6) / 1e6;
const coordinatesOf = ({ lat, lng }) => ({ lat: degrees(lat), lng: degrees(lng) });

function openLog(track, pathPoints) {
  const kept = { path: [...track.path], stops: [...track.stops], gaps: [...track.gaps] };
  const log = {
    corner(place, isAfterGap) {
      kept.path.push(isAfterGap ? { ...coordinatesOf(place), isAfterGap } : coordinatesOf(place));
      if (kept.path.length > pathPoints) kept.path = simplifyPath(kept.path, 0.8 * pathPoints);
    },
    stop: (stop) => kept.stops.push({ ...stop, ...coordinatesOf(stop) }),
    gap: (gap) => kept.gaps.push(gap),
  };
  return { kept, log };
}

/** The track after more points, which are in order of time. Any that are not news are passed over. */
export function extendTrack(track, points, pathPoints = PATH_POINTS) {
  const { kept, log } = openLog(track, pathPoints);
  const odometer = points.reduce((before, point) => follow(before, point, log), track.odometer);
  return { odometer, ...kept };
}

const overlap = (earlier, later) => later.from < earlier.to;
const isOneStop = (earlier, later) =>
  overlap(earlier, later) ||
  (later.from - earlier.to < SAME_STOP.withinMs &&
    metresBetween(earlier, later) < SAME_STOP.withinM);

// Good fixes and poor ones may both tell of the same stop or gap.
function merged(spans, isOne) {
  const result = [];
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    const last = result.at(-1);
    if (last && isOne(last, span)) last.to = Math.max(last.to, span.to);
    else result.push({ ...span });
  }
  return result;
}

/** The odometer's reading, with the `path`, `stops` and `gaps` up to its last point. */
export function describeTrack(track) {
  const { kept, log } = openLog(track, Infinity);
  const reading = readOdometer(track.odometer, log);
  const { latest } = reading;
  if (latest && metresBetween(kept.path.at(-1), latest) >= 1) log.corner(latest, false);

  const stops = merged(kept.stops, isOneStop);
  const isInAStop = (gap) => stops.some(({ from, to }) => from <= gap.from && gap.to <= to);
  const gaps = merged(kept.gaps, overlap).filter((gap) => !isInAStop(gap));
  return { ...reading, path: simplifyPath(kept.path, PATH_POINTS), stops, gaps };
}

export const buildTrack = (points) => describeTrack(extendTrack(NEW_TRACK, points));

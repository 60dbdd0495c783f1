import simplify from 'simplify-js';
import { metresBetween } from '../distance.js';
import { follow, kilometresOf, NEW_ODOMETER } from './odometer.js';

const PATH_POINTS = 1000;
const FINEST_DEGREES = 0.0001;
const STOP_RADIUS_M = 150;
const SHORTEST_STOP_MS = 5 * 60_000;

/** The same line in at most `limit` points, keeping its bends. */
export function simplifyPath(points, limit) {
  let line = points.map(({ lat, lng }) => ({ x: lng, y: lat }));
  // Passes too fine to reach the limit are the slow ones, so a long line skips them.
  let tolerance = FINEST_DEGREES * Math.max(1, line.length / limit) ** 1.25;
  do {
    line = simplify(line, tolerance);
    tolerance *= 2;
  } while (line.length > limit);
  return line.map(({ x, y }) => ({ lat: y, lng: x }));
}

function findStops(points) {
  const stops = [];
  let first = 0;
  while (first < points.length) {
    const centre = { lat: points[first].lat, lng: points[first].lng };
    let next = first + 1;
    for (; next < points.length && metresBetween(centre, points[next]) <= STOP_RADIUS_M; next++) {
      centre.lat += (points[next].lat - centre.lat) / (next - first + 1);
      centre.lng += (points[next].lng - centre.lng) / (next - first + 1);
    }
    const [from, to] = [points[first].time, points[next - 1].time];
    if (to - from >= SHORTEST_STOP_MS) stops.push({ ...centre, from, to });
    first = next;
  }
  return stops;
}

/** `{latest, distanceKm, path, stops}` of points in order of time, without poor fixes or jumps. */
export function buildTrack(points) {
  let odometer = NEW_ODOMETER;
  const believed = [];
  const corners = [];
  for (const point of points) {
    const before = odometer;
    odometer = follow(before, point);
    if (odometer.latest !== point) continue;
    // A first position that the next ones outvote was never true.
    const isRelocation = odometer.counted === point && odometer.metres === before.metres;
    if (isRelocation && believed.length === 1) believed.length = corners.length = 0;
    believed.push(point);
    if (odometer.counted === point) corners.push(point);
  }
  if (odometer.latest !== odometer.counted) corners.push(odometer.latest);

  return {
    latest: odometer.latest,
    distanceKm: kilometresOf(odometer),
    path: simplifyPath(corners, PATH_POINTS),
    stops: findStops(believed),
  };
}

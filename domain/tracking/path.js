// A path is a list of `{lat, lng}`. A point that the truck reached unseen has `isAfterGap: true`.
import simplify from 'simplify-js';

const FINEST_DEGREES = 0.0001;

function simplifyRoad(road, tolerance) {
  const line = road.map((point) => ({ x: point.lng, y: point.lat, point }));
  return simplify(line, tolerance).map(({ point }) => point);
}

// Each gap holds two points in place, so those too small to see at this tolerance must give way.
const withVisibleGaps = (path, tolerance) =>
  path.map((point, at) => {
    const [{ lat, lng }, before] = [point, path[at - 1]];
    const isTooSmall =
      point.isAfterGap && Math.hypot(lat - before.lat, lng - before.lng) < tolerance;
    return isTooSmall ? { lat, lng } : point;
  });

/** The same line in at most `limit` points, keeping its bends and gaps. */
export function simplifyPath(path, limit) {
  let tolerance = FINEST_DEGREES;
  do {
    const { roads } = splitPath(withVisibleGaps(path, tolerance));
    path = roads.flatMap((road) => simplifyRoad(road, tolerance));
    tolerance *= 2;
  } while (path.length > limit);
  return path;
}

/** A path as lines to draw: the `roads` that were seen, and the `gaps` between them. */
export function splitPath(path) {
  const roads = [];
  const gaps = [];
  path.forEach((point, at) => {
    if (point.isAfterGap) gaps.push([path[at - 1], point]);
    if (point.isAfterGap || at === 0) roads.push([]);
    roads.at(-1).push(point);
  });
  return { roads, gaps };
}

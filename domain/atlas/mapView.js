import { radians } from '../distance.js';

const MIN_SPAN_DEGREES = 0.25;
const MAX_LATITUDE = 85;
const KM_PER_DEGREE = 111.32;
const SCALE_STEPS_KM = [2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];

/** Room around the content for markers and their names. */
export const MAP_PADDING = { top: 42, right: 48, bottom: 56, left: 48 };

function mercator(lat) {
  const onMap = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return (Math.asinh(Math.tan(radians(onMap))) * 180) / Math.PI;
}

function widen(low, high) {
  const missing = Math.max(0, MIN_SPAN_DEGREES - (high - low)) / 2;
  return [low - missing, high + missing];
}

/** The box around the points, never so small that a trip across town loses its surroundings. */
export function boundsOf(points) {
  const range = (key) =>
    widen(
      points.reduce((low, point) => Math.min(low, point[key]), Infinity),
      points.reduce((high, point) => Math.max(high, point[key]), -Infinity),
    );
  const [south, north] = range('lat');
  const [west, east] = range('lng');
  return { south, north, west, east };
}

/** A Mercator view of the given size that shows all of `bounds`. */
export function fitView(bounds, size) {
  const { south, north, west, east } = bounds;
  const [bottom, top] = [mercator(south), mercator(north)];
  const pixelsPerDegree = Math.min(
    Math.max(1, size.width - MAP_PADDING.left - MAP_PADDING.right) / (east - west),
    Math.max(1, size.height - MAP_PADDING.top - MAP_PADDING.bottom) / (top - bottom),
  );
  const middleY = (size.height + MAP_PADDING.top - MAP_PADDING.bottom) / 2;
  return {
    bounds,
    size,
    pixelsPerKm: pixelsPerDegree / (KM_PER_DEGREE * Math.cos(radians((south + north) / 2))),
    project: ({ lat, lng }) => ({
      x: size.width / 2 + (lng - (west + east) / 2) * pixelsPerDegree,
      y: middleY - (mercator(lat) - (top + bottom) / 2) * pixelsPerDegree,
    }),
  };
}

/** Drops points that are within `gap` pixels of the last one kept. Both ends stay. */
export function visiblePoints(points, view, gap) {
  let last = { x: Infinity, y: Infinity };
  return points.filter((point, index) => {
    const pixel = view.project(point);
    if (index < points.length - 1 && Math.hypot(pixel.x - last.x, pixel.y - last.y) < gap) {
      return false;
    }
    last = pixel;
    return true;
  });
}

export function svgLine(points, view) {
  return visiblePoints(points, view, 1.5)
    .map(view.project)
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

export function scaleBarOf(view, maxWidth) {
  const km = SCALE_STEPS_KM.find((step) => step * view.pixelsPerKm <= maxWidth) ?? 1;
  return { km, width: km * view.pixelsPerKm };
}

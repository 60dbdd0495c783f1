import { ABROAD_RINGS, HOME_RINGS } from '@freight/domain/atlas/data/outlines';
import { boxAround, estimateTextWidth, placeTownLabels } from '@freight/domain/atlas/townLabels';
import { TOWNS } from '@freight/domain/atlas/towns';
import { boundsOf, svgLine, visiblePoints } from './mapView';

export const END_FONT_SIZE = 13;
const MARKER_RADIUS = 16;
const END_NAME_OFFSET = 26;
const FOOTER_HEIGHT = 20;
const PIXELS_PER_TOWN = 7000;
const ROUTE_SAMPLES = 24;
const SETTLEMENTS_SHOWN = 70;

function toShape(ring) {
  const points = ring.map(([lat, lng]) => ({ lat, lng }));
  return { points, ...boundsOf(points) };
}
const abroad = ABROAD_RINGS.map(toShape);
const home = HOME_RINGS.map(toShape);

function svgShapes(shapes, view) {
  const isInView = ({ south, north, west, east }) => {
    const first = view.project({ lat: north, lng: west });
    const last = view.project({ lat: south, lng: east });
    return last.x > 0 && last.y > 0 && first.x < view.size.width && first.y < view.size.height;
  };
  return shapes
    .filter(isInView)
    .map(({ points }) => `${svgLine(points, view)}Z`)
    .join('');
}

/** The larger towns as faint discs, by size. Inland, they are all the landscape there is. */
function svgSettlements({ project, size, pixelsPerKm }) {
  return TOWNS.map((town) => ({ ...project(town), population: town.population }))
    .filter(({ x, y }) => x > 0 && y > 0 && x < size.width && y < size.height)
    .slice(0, SETTLEMENTS_SHOWN)
    .map(({ x, y, population }) => {
      const scale = Math.min(1, Math.sqrt(pixelsPerKm * 2));
      const radius = Number((Math.max(2, Math.cbrt(population) / 14) * scale).toFixed(1));
      const half = (across) => `a${radius} ${radius} 0 1 0 ${across} 0`;
      return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${half(2 * radius)}${half(-2 * radius)}`;
    })
    .join('');
}

export const layOutLand = (view) => ({
  abroad: svgShapes(abroad, view),
  home: svgShapes(home, view),
  settlements: svgSettlements(view),
});

/** An end's name goes on the side away from the other end, and is pushed inside the view. */
function placeEndName(name, pixel, isAbove, size) {
  const halfWidth = estimateTextWidth(name, END_FONT_SIZE) / 2 + 10;
  const centre = {
    x: Math.max(halfWidth, Math.min(size.width - halfWidth, pixel.x)),
    y: pixel.y + (isAbove ? -END_NAME_OFFSET : END_NAME_OFFSET),
  };
  return { name, ...centre, box: boxAround(centre, halfWidth, END_FONT_SIZE * 0.7) };
}

/** Names for the two ends, then for as many towns as fit around them, the markers and the lines. */
export function layOutNames(view, { origin, destination, path, position }) {
  const { size, project } = view;
  const [from, to] = [project(origin), project(destination)];
  const isOriginAbove = from.y <= to.y;
  const first = placeEndName(origin.name, from, isOriginAbove, size);
  const second = placeEndName(destination.name, to, !isOriginAbove, size);
  const isRepeat = first.name === second.name && Math.hypot(from.x - to.x, from.y - to.y) < 60;
  const ends = isRepeat ? [first] : [first, second];

  const onLines = [
    ...visiblePoints(path, view, 8).map(project),
    ...Array.from({ length: ROUTE_SAMPLES }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / ROUTE_SAMPLES,
      y: from.y + ((to.y - from.y) * step) / ROUTE_SAMPLES,
    })),
  ];
  const footer = { left: 0, right: size.width, top: size.height - FOOTER_HEIGHT, bottom: Infinity };
  const towns = placeTownLabels({
    project,
    size,
    limit: Math.ceil((size.width * size.height) / PIXELS_PER_TOWN),
    occupied: [
      footer,
      ...onLines.map((pixel) => boxAround(pixel, 1)),
      ...ends.map(({ box }) => box),
      ...[origin, destination, position]
        .filter(Boolean)
        .map((point) => boxAround(project(point), MARKER_RADIUS)),
    ],
  });
  return { ends, towns };
}

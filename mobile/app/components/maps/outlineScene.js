import { HOME_RINGS, LAND_RINGS } from '@freight/domain/atlas/data/outlines';
import { boxAround, estimateTextWidth, placeTownLabels } from '@freight/domain/atlas/townLabels';
import { svgLine } from './mapView';

export const END_FONT_SIZE = 13;
const MARKER_RADIUS = 16;
const END_NAME_OFFSET = 26;
const FOOTER_HEIGHT = 20;
const PIXELS_PER_TOWN = 7000;

const toPoints = (ring) => ring.map(([lat, lng]) => ({ lat, lng }));
const land = LAND_RINGS.map(toPoints);
const home = HOME_RINGS.map(toPoints);

const svgRings = (rings, view) => rings.map((ring) => `${svgLine(ring, view)}Z`).join('');

export const layOutLand = (view) => ({ land: svgRings(land, view), home: svgRings(home, view) });

/** An end's name goes on the side away from the other end, and is pushed inside the view. */
function placeEndName(name, pixel, isAbove, size) {
  const halfWidth = estimateTextWidth(name, END_FONT_SIZE) / 2 + 4;
  const centre = {
    x: Math.max(halfWidth, Math.min(size.width - halfWidth, pixel.x)),
    y: pixel.y + (isAbove ? -END_NAME_OFFSET : END_NAME_OFFSET),
  };
  return { name, ...centre, box: boxAround(centre, halfWidth, END_FONT_SIZE * 0.7) };
}

/** Names for the two ends, then for as many towns as fit around them and the markers. */
export function layOutNames(view, { origin, destination, position }) {
  const { size, project } = view;
  const [from, to] = [project(origin), project(destination)];
  const isOriginAbove = from.y <= to.y;
  const first = placeEndName(origin.name, from, isOriginAbove, size);
  const second = placeEndName(destination.name, to, !isOriginAbove, size);
  const isRepeat = first.name === second.name && Math.hypot(from.x - to.x, from.y - to.y) < 60;
  const ends = isRepeat ? [first] : [first, second];

  const footer = { left: 0, right: size.width, top: size.height - FOOTER_HEIGHT, bottom: Infinity };
  const towns = placeTownLabels({
    project,
    size,
    limit: Math.ceil((size.width * size.height) / PIXELS_PER_TOWN),
    occupied: [
      footer,
      ...ends.map(({ box }) => box),
      ...[origin, destination, position]
        .filter(Boolean)
        .map((point) => boxAround(project(point), MARKER_RADIUS)),
    ],
  });
  return { ends, towns };
}

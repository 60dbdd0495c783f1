import { visiblePoints } from '@freight/domain/atlas/mapView';
import {
  boxAround,
  boxesOverlap,
  estimateTextWidth,
  placeTownLabels,
} from '@freight/domain/atlas/townLabels';

export const END_FONT_SIZE = 13;
const MARKER_RADIUS = 16;
const STOP_RADIUS = 7;
const END_NAME_OFFSET = 26;
const FOOTER_HEIGHT = 20;
const PIXELS_PER_TOWN = 7000;

const footerOf = ({ width, height }) => ({
  left: 0,
  right: width,
  top: height - FOOTER_HEIGHT,
  bottom: Infinity,
});
const townsFor = ({ width, height }) => Math.ceil((width * height) / PIXELS_PER_TOWN);

/** An end's name takes the first free place around its marker, starting on its own `side`. */
function placeEndName(name, pixel, side, size, occupied) {
  const halfWidth = estimateTextWidth(name, END_FONT_SIZE) / 2 + 6;
  const places = [0, MARKER_RADIUS, 2 * MARKER_RADIUS]
    .flatMap((further) => {
      const [across, down] = [
        halfWidth + MARKER_RADIUS + 1 + further,
        side * (END_NAME_OFFSET + further),
      ];
      return [
        [0, down],
        [across, 0],
        [-across, 0],
        [0, -down],
      ];
    })
    .map(([across, down]) => {
      const x = Math.max(halfWidth + 4, Math.min(size.width - halfWidth - 4, pixel.x + across));
      const centre = { x, y: pixel.y + down };
      return { name, ...centre, box: boxAround(centre, halfWidth, END_FONT_SIZE * 0.7) };
    });
  const isFree = ({ box }) => box.top >= 0 && !occupied.some((other) => boxesOverlap(box, other));
  return places.find(isFree) ?? places[0];
}

/** Names for the two ends, then for as many towns as fit around them, the markers and the lines. */
export function layOutNames(view, { origin, destination, road, path, position, stops }) {
  const { size, project } = view;
  const [from, to] = [project(origin), project(destination)];
  const occupied = [
    footerOf(size),
    ...[origin, destination]
      .concat(position ?? [])
      .map((point) => boxAround(project(point), MARKER_RADIUS)),
    ...stops.map((stop) => boxAround(project(stop), STOP_RADIUS)),
  ];

  const awayFromDestination = from.y <= to.y ? -1 : 1;
  const ends = [placeEndName(origin.name, from, awayFromDestination, size, occupied)];
  const isRepeat =
    origin.name === destination.name && Math.hypot(from.x - to.x, from.y - to.y) < 60;
  if (!isRepeat) {
    ends.push(
      placeEndName(destination.name, to, -awayFromDestination, size, [...occupied, ends[0].box]),
    );
  }

  const towns = placeTownLabels({
    project,
    size,
    limit: townsFor(size),
    occupied: [...occupied, ...ends.map(({ box }) => box)],
    lines: [road ?? [origin, destination], visiblePoints(path, view, 8)],
  });
  return { ends, towns };
}

/** Names for as many towns as fit around groups of trucks. */
export function namesAround({ size, project }, groups) {
  const boxOf = (group) =>
    boxAround(
      group,
      Math.max(MARKER_RADIUS, estimateTextWidth(group.caption, END_FONT_SIZE) / 2 + 8),
      MARKER_RADIUS,
    );
  const occupied = [footerOf(size), ...groups.map(boxOf)];
  return placeTownLabels({ project, size, limit: townsFor(size), occupied });
}

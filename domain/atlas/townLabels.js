import { TOWNS } from './towns.js';

export const TOWN_FONT_SIZE = 11;
const DOT_GAP = 6;
const BREATHING_ROOM = { x: 14, y: 12 };

/** Poppins averages a little under this share of its size per letter. */
export const estimateTextWidth = (text, fontSize) => text.length * fontSize * 0.6;

export const boxesOverlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const boxAround = ({ x, y }, halfWidth, halfHeight = halfWidth) => ({
  left: x - halfWidth,
  right: x + halfWidth,
  top: y - halfHeight,
  bottom: y + halfHeight,
});

// A name with wide letters runs up to 13 px past its estimate.
const boxFits = (box, { width, height }) =>
  box.left >= 0 && box.top >= 0 && box.right + BREATHING_ROOM.x <= width && box.bottom <= height;

/** Whether a stretch between two pixels passes through a box: its corners are then on both sides. */
function crosses([a, b], box) {
  const around = {
    left: Math.min(a.x, b.x),
    right: Math.max(a.x, b.x),
    top: Math.min(a.y, b.y),
    bottom: Math.max(a.y, b.y),
  };
  if (!boxesOverlap(around, box)) return false;
  const sides = [box.left, box.right].flatMap((x) =>
    [box.top, box.bottom].map((y) => (b.x - a.x) * (y - a.y) > (b.y - a.y) * (x - a.x)),
  );
  return sides.includes(true) && sides.includes(false);
}

/**
 * The largest towns whose names fit in a view without touching each other, an `occupied` box or one
 * of `lines`. `project` turns `{lat, lng}` into pixels. A name starts at `textX`, right of its dot.
 * Where a line would run through it there, it `isLeft` of the dot and ends at `textX`.
 */
export function placeTownLabels({ project, size, occupied = [], lines = [], limit }) {
  const stretches = lines
    .map((line) => line.map(project))
    .flatMap((pixels) => pixels.slice(1).map((pixel, index) => [pixels[index], pixel]));
  const taken = [...occupied];
  const isFree = (box) => boxFits(box, size) && !taken.some((other) => boxesOverlap(box, other));
  const isCrossed = (box) => stretches.some((stretch) => crosses(stretch, box));
  const labels = [];
  for (const town of TOWNS) {
    const { x, y } = project(town);
    const dot = boxAround({ x, y }, DOT_GAP, TOWN_FONT_SIZE * 0.7);
    if (!isFree(dot)) continue;
    const width = estimateTextWidth(town.name, TOWN_FONT_SIZE);
    const isLeft = isCrossed({ ...dot, left: dot.right, right: dot.right + width });
    const box = isLeft
      ? { ...dot, left: dot.left - width - BREATHING_ROOM.x }
      : { ...dot, right: dot.right + width };
    if (!isFree(box) || (isLeft && isCrossed({ ...box, right: dot.left }))) continue;
    const textX = isLeft ? dot.left : dot.right;
    taken.push({
      left: box.left - BREATHING_ROOM.x,
      right: box.right + BREATHING_ROOM.x,
      top: box.top - BREATHING_ROOM.y,
      bottom: box.bottom + BREATHING_ROOM.y,
    });
    if (labels.push({ town, x, y, textX, isLeft }) === limit) break;
  }
  return labels;
}

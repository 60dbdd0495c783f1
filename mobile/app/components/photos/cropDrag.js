// Lengths here are points on the screen; `size` is the photo as it is shown.
const REACH = 44;
const SMALLEST = 64;

const AXES = [
  { at: 'x', length: 'width', start: 'left', end: 'right' },
  { at: 'y', length: 'height', start: 'top', end: 'bottom' },
];

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** The sides that a touch takes hold of: one edge, a corner's two, all four inside, or none. */
export function gripAt(point, frame, size) {
  const near = [];
  for (const { at, length, start, end } of AXES) {
    const [from, to] = [frame[start] * size[length], frame[end] * size[length]];
    if (point[at] < from - REACH || point[at] > to + REACH) return [];
    // A small frame keeps its middle third for moving.
    const inward = Math.min(REACH, (to - from) / 3);
    if (point[at] <= from + inward) near.push(start);
    else if (point[at] >= to - inward) near.push(end);
  }
  return near.length > 0 ? near : AXES.flatMap(({ start, end }) => [start, end]);
}

/** The frame after its gripped sides moved by `offset`, kept inside the photo. */
export function dragFrame(frame, grip, offset, size) {
  const next = { ...frame };
  for (const { at, length, start, end } of AXES) {
    const shift = offset[at] / size[length];
    const smallest = Math.min(SMALLEST / size[length], frame[end] - frame[start]);
    if (grip.includes(start) && grip.includes(end)) {
      const allowed = clamp(shift, -frame[start], 1 - frame[end]);
      next[start] += allowed;
      next[end] += allowed;
    } else if (grip.includes(start)) {
      next[start] = clamp(frame[start] + shift, 0, frame[end] - smallest);
    } else if (grip.includes(end)) {
      next[end] = clamp(frame[end] + shift, frame[start] + smallest, 1);
    }
  }
  return next;
}

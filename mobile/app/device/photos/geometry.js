// A frame is `{left, top, right, bottom}`, each from 0 to 1 across the photo as it is shown.

export const WHOLE = { left: 0, top: 0, right: 1, bottom: 1 };

/** The same part of the photo after a quarter turn clockwise. */
export const turnFrame = ({ left, top, right, bottom }) => ({
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});

export const turnSize = ({ width, height }, turns) =>
  turns % 2 === 0 ? { width, height } : { width: height, height: width };

/** Never enlarges. */
export function shrinkTo({ width, height }, longEdge) {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

function span(from, to, length) {
  const start = Math.min(Math.max(0, Math.round(from * length)), length - 1);
  const end = Math.min(Math.max(start + 1, Math.round(to * length)), length);
  return [start, end - start];
}

/** The pixels of the unturned photo that a frame holds. Always inside it, or iOS would throw. */
export function pixelsIn(frame, turns, photo) {
  let unturned = frame;
  for (let turn = turns; turn % 4 !== 0; turn += 1) unturned = turnFrame(unturned);
  const [originX, width] = span(unturned.left, unturned.right, photo.width);
  const [originY, height] = span(unturned.top, unturned.bottom, photo.height);
  return { originX, originY, width, height };
}

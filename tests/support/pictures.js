import { Buffer } from 'node:buffer';
import jpeg from 'jpeg-js';

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 180, 60],
  blue: [30, 60, 220],
  yellow: [240, 220, 40],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** The corners of a test card, in reading order. Any turn or mirroring changes them. */
export const UPRIGHT = ['red', 'green', 'blue', 'yellow'];

// For each EXIF orientation, where a stored pixel is shown; x and y run from 0 to 1.
const SHOWN_AT = {
  1: (x, y) => [x, y],
  2: (x, y) => [1 - x, y],
  3: (x, y) => [1 - x, 1 - y],
  4: (x, y) => [x, 1 - y],
  5: (x, y) => [y, x],
  6: (x, y) => [1 - y, x],
  7: (x, y) => [1 - y, 1 - x],
  8: (x, y) => [y, 1 - x],
};

/** A bitmap in jpeg-js's form, whose pixel at x, y is `colourAt(x, y)`. */
export function paint(width, height, colourAt) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) data.set(colourAt(x, y), (y * width + x) * 4);
  }
  return { width, height, data };
}

export function pixelAt({ width, data }, x, y) {
  const at = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[at], data[at + 1], data[at + 2]];
}

function exifSegment(orientation) {
  const tiff = `4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  const body = Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(tiff.replace(/ /g, ''), 'hex')]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** A JPEG of four coloured quarters that is `width` by `height` once its orientation is applied. */
export function testCard({ width = 120, height = 160, orientation = 1 } = {}) {
  const [across, down] = orientation > 4 ? [height, width] : [width, height];
  const stored = paint(across, down, (x, y) => {
    const [shownX, shownY] = SHOWN_AT[orientation]((x + 0.5) / across, (y + 0.5) / down);
    return COLOURS[UPRIGHT[Math.round(shownX) + 2 * Math.round(shownY)]];
  });
  const { data } = jpeg.encode(stored, 90);
  return Buffer.concat([data.subarray(0, 2), exifSegment(orientation), data.subarray(2)]);
}

function nameOf(pixel) {
  const distance = (name) => Math.hypot(...COLOURS[name].map((part, at) => part - pixel[at]));
  return Object.keys(COLOURS).sort((a, b) => distance(a) - distance(b))[0];
}

/** A JPEG as it is stored, whatever its EXIF says: its size and the colours near its corners. */
export function describePicture(bytes) {
  const bitmap = jpeg.decode(bytes);
  const { width, height } = bitmap;
  const corners = [0.05, 0.95].flatMap((y) =>
    [0.05, 0.95].map((x) => nameOf(pixelAt(bitmap, x * width, y * height))),
  );
  return { width, height, corners, hasExif: Buffer.from(bytes).includes('Exif\0\0') };
}

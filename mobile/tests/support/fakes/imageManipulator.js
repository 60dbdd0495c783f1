import { randomUUID } from 'node:crypto';
import jpeg from 'jpeg-js';
import { paint, pixelAt } from '../../../../tests/support/pictures';
import { hardware } from '../hardware';

export const SaveFormat = { JPEG: 'jpeg' };

function load(source) {
  if (source.bitmap) return source.bitmap;
  const isData = source.startsWith('data:');
  return jpeg.decode(
    isData ? Buffer.from(source.split(',')[1], 'base64') : hardware.files.get(source),
  );
}

const quarterTurn = (from) =>
  paint(from.height, from.width, (x, y) => pixelAt(from, y, from.height - 1 - x));

function crop(from, { originX, originY, width, height }) {
  const isInside = originX + width <= from.width && originY + height <= from.height;
  if (!isInside || Math.min(originX, originY) < 0) throw new Error('Invalid crop options');
  return paint(width, height, (x, y) => pixelAt(from, originX + x, originY + y));
}

const resize = (from, { width, height }) =>
  paint(width, height, (x, y) =>
    pixelAt(from, (x * from.width) / width, (y * from.height) / height),
  );

/** Native memory, which stays taken until it is released. */
function shared(object) {
  hardware.bitmapsHeld += 1;
  return Object.assign(object, { release: () => (hardware.bitmapsHeld -= 1) });
}

const imageOf = (bitmap) =>
  shared({
    bitmap,
    width: bitmap.width,
    height: bitmap.height,
    async saveAsync({ compress }) {
      const uri = `file:///cache/ImageManipulator/${randomUUID()}.jpg`;
      const { data } = jpeg.encode(bitmap, compress * 100);
      // Android does not notice that the disk filled up.
      hardware.files.set(uri, hardware.isDiskFull ? data.subarray(0, 100) : data);
      return { uri, width: bitmap.width, height: bitmap.height };
    },
  });

export const ImageManipulator = {
  manipulate(source) {
    const steps = [];
    const add = (...more) => steps.push(...more) && context;
    const context = shared({
      crop: (rectangle) => add((from) => crop(from, rectangle)),
      rotate: (degrees) => add(...Array(degrees / 90).fill(quarterTurn)),
      resize: (size) => add((from) => resize(from, size)),
      renderAsync: async () => imageOf(steps.reduce((from, step) => step(from), load(source))),
    });
    return context;
  },
};

import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PhotoProblem } from './problems';

/** Deletes a temporary picture. Anything outside the app's cache is not ours to delete. */
export function discard(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Whether a temporary picture of an earlier run is still there. */
export const stillExists = (uri) => new File(uri).exists;

const endsLikeJpeg = (bytes) => bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;

async function encode(image, quality) {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const bytes = await new File(uri).bytes();
  // On a full disk Android reports success and leaves the file cut short.
  if (!endsLikeJpeg(bytes)) {
    discard(uri);
    throw new PhotoProblem('storageFull');
  }
  return { uri, bytes: bytes.length };
}

/**
 * Decodes a picture, upright, for the length of `work`. It gets `{width, height, render}`;
 * `render({crop, turns, size})` resolves to a function from a quality to a JPEG, `{uri, bytes}`.
 */
export async function withBitmap(uri, work) {
  const held = [];
  const hold = (shared) => {
    held.push(shared);
    return shared;
  };
  try {
    const upright = hold(await hold(ImageManipulator.manipulate(uri)).renderAsync());

    const render = async ({ crop, turns, size }) => {
      const context = hold(ImageManipulator.manipulate(upright));
      // Each step copies the bitmap, which a cheap phone feels.
      if (crop.width < upright.width || crop.height < upright.height) context.crop(crop);
      if (turns > 0) context.rotate(90 * turns);
      const image = hold(await context.resize(size).renderAsync());
      return (quality) => encode(image, quality);
    };
    return await work({ width: upright.width, height: upright.height, render });
  } finally {
    held.forEach((shared) => shared.release());
  }
}

import { LIMITS } from '@freight/domain/limits';
import { discard, withBitmap } from './bitmap';
import { pixelsIn, shrinkTo, turnSize, WHOLE } from './geometry';
import { failAs } from './problems';

// Large enough that a document filling two thirds of the photo still crops to the full size.
const WORKING_LONG_EDGE = 2560;
const WORKING_QUALITY = 0.92;

// Quality gives way first. Below 0.45 a smaller picture reads better than a blockier one.
const QUALITIES = [0.8, 0.68, 0.56, 0.45];
const SHRINK = 0.8;

/**
 * Turns what a camera or gallery gave into an upright JPEG of a known size, `{uri, width, height}`,
 * so that the crop is chosen on exactly the pixels that it will cut.
 */
export const openPhoto = (uri) =>
  withBitmap(uri, async (bitmap) => {
    const size = shrinkTo(bitmap, WORKING_LONG_EDGE);
    const encode = await bitmap.render({ crop: pixelsIn(WHOLE, 0, bitmap), turns: 0, size });
    return { uri: (await encode(WORKING_QUALITY)).uri, ...size };
  }).catch(failAs('notAPicture'));

async function encodeWithinLimit(bitmap, edit) {
  const encode = await bitmap.render(edit);
  for (const quality of QUALITIES) {
    const { uri, bytes } = await encode(quality);
    if (bytes <= LIMITS.photoBytes) return uri;
    discard(uri);
  }
  const size = shrinkTo(edit.size, SHRINK * Math.max(edit.size.width, edit.size.height));
  return encodeWithinLimit(bitmap, { ...edit, size });
}

/** The address of the JPEG to upload: cropped, turned, within the limits, and without EXIF. */
export const finishPhoto = (uri, { frame = WHOLE, turns = 0 } = {}) =>
  withBitmap(uri, (bitmap) => {
    const crop = pixelsIn(frame, turns, bitmap);
    const size = shrinkTo(turnSize(crop, turns), LIMITS.photoLongEdge);
    return encodeWithinLimit(bitmap, { crop, turns, size });
  }).catch(failAs('notAPicture'));

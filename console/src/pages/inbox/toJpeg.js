import { LIMITS } from '@freight/domain/limits';
import { Problem } from '../../language';
import { texts } from './texts';

const QUALITIES = [0.9, 0.75, 0.6, 0.4];

/** Any picture that the browser can read, as a JPEG of the size that the app sends. */
export async function toJpeg(file) {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Problem(texts.reply.notAPicture);
  });
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((side) => Math.ceil(side * scale));
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  // JPEG has no transparency, and what is clear would turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();

  let jpeg;
  for (const quality of QUALITIES) {
    jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    if (jpeg.size <= LIMITS.photoBytes) break;
  }
  return jpeg;
}

import { makeJpeg } from '../../support/client.js';

const pictures = [];

/** A different JPEG for each number. Encoding is slow, so every seed uses the same ones. */
export const pictureNumber = (number) => (pictures[number] ??= makeJpeg(8, 8));

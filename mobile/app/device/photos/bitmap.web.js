// expo-image-manipulator's web half resizes pixel by pixel in JavaScript, which freezes the page.
import { turnSize } from './geometry';

export const discard = (uri) => URL.revokeObjectURL(uri);

// An object URL ends with the page that made it.
export const stillExists = () => false;

async function encode(canvas, quality) {
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
  return { uri: URL.createObjectURL(blob), bytes: blob.size };
}

function draw(image, { crop, turns, size }) {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = canvas.getContext('2d');
  // JPEG has no transparency, and would make it black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.imageSmoothingQuality = 'high';
  pen.translate(size.width / 2, size.height / 2);
  pen.rotate((turns * Math.PI) / 2);
  const { width, height } = turnSize(size, turns);
  const from = [crop.originX, crop.originY, crop.width, crop.height];
  pen.drawImage(image, ...from, -width / 2, -height / 2, width, height);
  return canvas;
}

export async function withBitmap(uri, work) {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const render = async (edit) => {
    const canvas = draw(image, edit);
    return (quality) => encode(canvas, quality);
  };
  try {
    return await work({ width: image.width, height: image.height, render });
  } finally {
    image.close();
  }
}

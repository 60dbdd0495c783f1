import { expect } from '@playwright/test';
import { testCard } from '../../support/pictures.js';

const named = (page, name) => page.getByRole('button', { name });

const useButton = (page) => named(page, /^(Use photo|Usar foto)$/);

/** With the source sheet open, picks a file (a path, a JPEG's bytes, or Playwright's payload). */
export async function chooseFromGallery(page, file = testCard()) {
  const chooser = page.waitForEvent('filechooser');
  await named(page, /^(Choose from gallery|Elegir de la galería)$/).click();
  const isBytes = Buffer.isBuffer(file);
  await (
    await chooser
  ).setFiles(isBytes ? { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: file } : file);
}

async function finishWith(page, control) {
  await control.click();
  await expect(page.getByRole('dialog', { name: /^(Add a photo|Agregar una foto)$/ })).toHaveCount(
    0,
  );
}

/** On the crop step, accepts the photo and waits until it is saved. */
export const acceptPhoto = (page) => finishWith(page, useButton(page));

/** Taps `opener`, a control that asks for a photo, and gives it one from the gallery. */
export async function addPhoto(page, opener, file) {
  await opener.click();
  await chooseFromGallery(page, file);
  await acceptPhoto(page);
}

/** Drags through points given as fractions of an element, once that has stopped moving. */
export async function dragOver(page, element, points) {
  await element.click({ trial: true });
  const box = await element.boundingBox();
  const [first, ...rest] = points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
  await page.mouse.move(...first);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point, { steps: 6 });
  await page.mouse.up();
}

const SCRIBBLE = [
  [0.2, 0.7],
  [0.3, 0.3],
  [0.45, 0.7],
  [0.55, 0.45],
  [0.8, 0.6],
];

/** Taps `opener`, a control that takes a signature, and signs on the screen. */
export async function addSignature(page, opener, whenSigned) {
  await opener.click();
  await named(page, /^(Sign on the screen|Firmar en la pantalla)$/).click();
  const pad = page.getByRole('img', { name: /^(Signing area|Espacio para firmar)$/ });
  await dragOver(page, pad, SCRIBBLE);
  await whenSigned?.();
  await finishWith(page, named(page, /^(Use signature|Usar firma)$/));
}

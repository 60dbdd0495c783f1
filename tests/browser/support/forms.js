import { button, dialog } from './app.js';
import { addPhoto } from './photos.js';

export const field = (page, label) => page.getByLabel(label, { exact: true });

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function addPhotoTo(page, label) {
  await addPhoto(page, button(page, `${label}: add a photo`));
  await button(page, `${label}: replace the photo`).waitFor();
}

export async function openNewForm(page, kind) {
  await button(page, 'Add vehicle or trailer').click();
  await button(dialog(page), kind).click();
}

/** Fills in a whole, valid vehicle, as someone might type it. */
export async function fillVehicle(page, insuranceExpiry, changes) {
  await fillIn(page, {
    Plate: 'abc-123',
    Brand: 'Kenworth',
    'Model year': '2019',
    Capacity: '10.000',
    'Insurance expiry date': insuranceExpiry,
    ...changes,
  });
  await page.getByRole('button', { name: /^Body type/ }).click();
  await page.getByRole('radio', { name: 'Flatbed' }).click();
  await addPhotoTo(page, 'Registration card photo');
  await addPhotoTo(page, 'Insurance photo');
}

/** Gives Profile setup its role, licence category and photo. */
export async function chooseInProfile(page) {
  await page.getByRole('radio', { name: 'Both' }).click();
  await page.getByRole('button', { name: /^Licence category/ }).click();
  await page.getByRole('radio', { name: /^C2/ }).click();
  await addPhotoTo(page, 'Licence photo');
}

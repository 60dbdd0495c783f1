import { readdirSync } from 'node:fs';
import path from 'node:path';
import { LIMITS } from '@freight/domain/limits';
import { fixturesFor } from '../support/fixtures.js';
import { describePicture, testCard, UPRIGHT } from '../support/pictures.js';
import { button, dialog, signIn, text } from './support/app.js';
import {
  acceptPhoto,
  addPhoto,
  addSignature,
  chooseFromGallery,
  dragOver,
} from './support/photos.js';
import { expect, test } from './support/test.js';
import { openService } from './support/trips.js';

/** Opens a running service. `next()` gives each photo in turn, as the server stored it. */
async function openTrip({ page, server }, status = 'loading') {
  const make = fixturesFor(server);
  const driver = await make.driverWithTruck('ana');
  const service = await make.service(driver, status);
  await signIn(page, 'ana');
  await openService(page, service);

  const seen = new Set(service.photos.map(({ id }) => id));
  const unseen = async () =>
    (await driver.ok.get(`/services/${service.id}`)).photos.filter(({ id }) => !seen.has(id));
  async function next() {
    await expect.poll(unseen).toHaveLength(1);
    const [photo] = await unseen();
    seen.add(photo.id);
    const reply = await fetch(`${server.url}/media/${photo.mediaId}`, {
      headers: { authorization: `Bearer ${driver.accessToken}` },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    expect(bytes.length).toBeLessThanOrEqual(LIMITS.photoBytes);
    return describePicture(bytes);
  }
  const add = button(page, 'Add loading photo');
  // The eighth place is kept for an incident.
  const addAny = () => (seen.size < 7 ? add : button(page, 'Add incident photo'));
  return { make, driver, service, next, add, addAny };
}

test('all eight orientations arrive upright, without EXIF', async ({ page, server }) => {
  const { addAny, next } = await openTrip({ page, server });
  for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
    await addPhoto(page, addAny(), testCard({ width: 400, height: 2000, orientation }));
    expect(await next()).toEqual({ width: 320, height: 1600, corners: UPRIGHT, hasExif: false });
  }
});

test('real photos keep their shape', async ({ page, server }) => {
  test.skip(!process.env.FIELD_DATA, 'FIELD_DATA is not set');
  const folder = path.join(process.env.FIELD_DATA, 'photos');
  const { addAny, next } = await openTrip({ page, server });
  for (const name of readdirSync(folder)) {
    await addPhoto(page, addAny(), path.join(folder, name));
    const [width, height] = name.startsWith('Portrait') ? [1067, 1600] : [1600, 1067];
    expect(await next(), name).toMatchObject({ width, height, hasExif: false });
  }
});

test('a photo is turned and cropped as the screen showed it', async ({ page, server }) => {
  const { add, next } = await openTrip({ page, server });
  await add.click();
  await chooseFromGallery(page, testCard({ width: 600, height: 800 }));
  await button(page, 'Rotate').click();
  const area = page.getByRole('img', { name: /part that will be kept/ });
  await dragOver(page, area, [
    [0.9, 0.5],
    [0.45, 0.5],
  ]);
  await acceptPhoto(page);
  expect(await next()).toMatchObject({
    height: 600,
    corners: ['blue', 'blue', 'yellow', 'yellow'],
  });
  await expect(text(page, 'From the gallery')).toBeVisible();
});

test('a denied camera or a file that is no picture is explained', async ({ page, server }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  const { add, next } = await openTrip({ page, server });
  await add.click();
  await button(page, 'Take a photo').click();
  await expect(page.getByText('The camera is not allowed')).toBeVisible();

  await chooseFromGallery(page, Buffer.from('not a picture'));
  await expect(page.getByText('That file cannot be opened as a picture')).toBeVisible();

  await chooseFromGallery(page);
  await acceptPhoto(page);
  expect((await next()).corners).toEqual(UPRIGHT);
});

test('a signature is stored on white, and neither an empty pad nor one tap is one', async ({
  page,
  server,
}) => {
  const { next } = await openTrip({ page, server }, 'in_transit');
  const add = button(page, 'Add signed document');
  await add.click();
  await button(page, 'Sign on the screen').click();
  await button(page, 'Use signature').click();
  await expect(page.getByText('Nothing is signed yet')).toBeVisible();
  await page.getByRole('img', { name: 'Signing area' }).click();
  await button(page, 'Use signature').click();
  await expect(page.getByText('Sign again')).toBeVisible();
  await button(page.getByRole('dialog'), 'Back').click();
  await button(page, 'Discard').click();

  await addSignature(page, add);
  await expect(text(page, 'Signed on the screen')).toBeVisible();
  expect((await next()).corners).toEqual(Array(4).fill('white'));
});

test('a refused photo is no proof until it is sent again, and a full service says so', async ({
  page,
  server,
}) => {
  const { make, driver, service, add, next } = await openTrip({ page, server });
  async function addRefused(opener) {
    const refusal = { status: 422, json: { code: 'photo_limit', message: 'No room' } };
    await page.route('**/services/*/photos', (route) => route.fulfill(refusal), { times: 1 });
    await addPhoto(page, opener);
    await button(dialog(page), 'Open service').click();
    await expect(text(page, 'A photo was not received')).toBeInViewport();
  }

  await addRefused(button(page, 'Add incident photo'));
  await button(page, 'Remove').click();
  await button(dialog(page), 'Remove').click();
  await expect(text(page, 'A photo was not received')).toBeHidden();

  await addRefused(add);
  await button(page, 'Loaded and departed').click();
  await expect(dialog(page)).toContainText('Add a loading photo first');
  await button(dialog(page), 'Not yet').click();
  await button(page, 'Try again').click();
  expect((await next()).corners).toEqual(UPRIGHT);

  // Two places are kept for the delivery's photos.
  for (let count = 1; count < 8; count += 1) await make.addPhoto(driver, service, 'incident');
  await button(page, 'Back').click();
  await openService(page, service);
  await expect(text(page, 'Photos · 8 of 10')).toBeVisible();
  await button(page, 'Add incident photo').click();
  await expect(dialog(page)).toContainText(/No room for another photo.*Remove one/);
});

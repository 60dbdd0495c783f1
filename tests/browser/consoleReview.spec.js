import { dialog } from './support/app.js';
import {
  button,
  expect,
  expectAccessible,
  expectPicture,
  fillIn,
  openConsole,
  region,
  search,
  test,
} from './support/console.js';

test('the oldest record comes first, with its documents, and is approved or rejected', async ({
  page,
  make,
}) => {
  const owner = await make.person();
  const vehicle = await make.vehicle(owner);
  const trailer = await make.trailer(owner);
  await openConsole(page, 'review');

  const shown = region(page, vehicle.plate);
  await expect(shown.getByRole('figure')).toHaveText([
    'Registration card',
    'Insurance',
    'Driver’s licence',
  ]);
  await expectAccessible(page);
  await button(shown, 'Open: Driver’s licence').click();
  const licence = dialog(page).getByRole('img');
  await expectPicture(licence);
  const width = async () => Math.round((await licence.boundingBox()).width);
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(fitted * 1.4);
  await button(page, 'Rotate right').click();
  await expect(licence).toHaveCSS('rotate', '90deg');
  await expect.poll(width).toBe(fitted);
  await page.keyboard.press('Escape');
  await button(shown, 'Approve').click();

  await button(region(page, trailer.plate), 'Reject').click();
  await button(dialog(page), 'Reject').click();
  await expect(dialog(page).getByRole('textbox')).toHaveAttribute('aria-invalid', 'true');
  await fillIn(dialog(page), { Reason: 'La foto está borrosa' });
  await button(dialog(page), 'Reject').click();

  await expect(page.getByText('Nothing is waiting for review')).toBeVisible();
  expect((await owner.ok.get('/vehicles')).items).toMatchObject([{ status: 'approved' }]);
  expect((await owner.ok.get('/trailers')).items).toMatchObject([
    { status: 'rejected', rejectReason: 'La foto está borrosa' },
  ]);
});

test('a version that the agent has not seen cannot be approved', async ({ page, make }) => {
  const owner = await make.person();
  const { id, plate } = await make.vehicle(owner);
  const edit = await make.vehicleInput(owner, { plate, capacityKg: 30_000 });
  await openConsole(page, 'review');
  await expect(region(page, plate)).toContainText('10,000 kg');

  await page.route(
    '**/review',
    (route) => owner.ok.put(`/vehicles/${id}`, edit).then(() => route.continue()),
    { times: 1 },
  );
  await button(page, 'Approve').click();
  await expect(page.getByText('The owner has changed this')).toBeVisible();
  await expect(button(page, 'Approve')).toBeDisabled();

  await button(page, 'Show the new version').click();
  await expect(region(page, plate)).toContainText('30,000 kg');
  await button(page, 'Approve').click();
  await expect(page.getByText(`${plate} is approved.`)).toBeVisible();
});

test('Approve waits for the documents, and a second click does not reach the next record', async ({
  page,
  make,
}) => {
  const owner = await make.person();
  await make.vehicle(owner);
  const next = await make.trailer(owner);
  await page.route('**/media/*', (route) => route.abort(), { times: 1 });
  await page.clock.install();
  await openConsole(page, 'review');
  await expect(button(page, 'Reject')).toBeEnabled();
  await expect(button(page, 'Approve')).toBeDisabled();
  await button(page, 'Not loaded. Try again').click();

  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Approve').click();
  await expectPicture(region(page, next.plate).locator('img'));
  await expect(button(page, 'Approve')).toBeDisabled();
  await page.clock.resume();
  await expect(button(page, 'Approve')).toBeEnabled();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.reload();
  await expect(region(page, next.plate)).toBeVisible();
});

test('a phone that was claimed falsely is released for its real holder', async ({ page, make }) => {
  const impostor = await make.person('impostor', { phone: '+573001234567' });
  await openConsole(page, 'people');
  await search(page, '300 123 4567');
  await page.getByRole('link', { name: impostor.user.fullName }).click();
  await button(page, 'Release phone').click();
  await expectAccessible(page);
  await button(dialog(page), 'Release').click();
  await expect(page.getByText('Released +57 300 123 4567.')).toBeVisible();

  const holder = await make.person('holder', { phone: '+573001234567' });
  expect(holder.user.phone).toBe('+573001234567');
  expect(await impostor.ok.get('/me')).toMatchObject({
    phone: null,
    nationalId: impostor.user.nationalId,
  });
});

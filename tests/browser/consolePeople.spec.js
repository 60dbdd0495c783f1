import { dialog } from './support/app.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  link,
  openConsole,
  search,
  tableRows,
  test,
} from './support/console.js';

test('on a person’s page, an agent withdraws an approval, suspends them and signs out their phone', async ({
  page,
  make,
}) => {
  const { driver } = await make.ownerAndDriver();
  const service = await make.service(driver);
  await driver.ok.post(`/services/${service.id}/cancel`, make.cancelInput({ note: 'Se varó' }));
  await openConsole(page, 'people');
  await search(page, 'pardo');
  await link(page, 'Luis Pardo Mora').click();
  await expect(page.getByText('Cancelled: 1 (1 by them)')).toBeVisible();

  await button(page, 'Withdraw approval').click();
  await field(page, 'Reason').fill('The insurance is false');
  await button(dialog(page), 'Reject').click();
  await expect(tableRows(page)).toContainText(['The insurance is false']);
  expect((await driver.ok.get('/vehicles')).items).toMatchObject([{ status: 'rejected' }]);

  await button(page, 'Cancellations').click();
  await expect(tableRows(page)).toContainText([/The driver.*Se varó/]);
  await button(page, 'Suspend').click();
  await field(page, 'Note').fill('Call us');
  const theirs = { suspended: true, note: 'A colleague’s reason' };
  await (await make.agent()).ok.post(`/ops/users/${driver.id}/suspend`, theirs);
  await button(dialog(page), 'Suspend').click();
  await expect(dialog(page)).toContainText(/A colleague’s reason.*Someone else changed this/);
  expect(await driver.ok.get('/me')).toMatchObject({ suspensionNote: theirs.note });
  await button(dialog(page), 'Suspend').click();
  await expect(dialog(page)).toHaveCount(0);
  await expect(button(page, 'Lift suspension')).toBeVisible();
  expect(await driver.ok.get('/me')).toMatchObject({ suspended: true, suspensionNote: 'Call us' });
  await expectAccessible(page);

  await button(page, 'Phones').click();
  await button(page, 'Sign out phone').click();
  await expect(dialog(page)).toContainText('including unsent steps, photos and positions');
  await button(page, 'Sign out and erase').click();
  await expect(tableRows(page)).toContainText(['Signed out']);
  expect((await driver.get('/me')).status).toBe(401);

  await link(page.getByRole('main'), 'People').click();
  await expect(page.getByRole('searchbox')).toHaveValue('pardo');
  await expect(page).toHaveURL('/console/people');
});

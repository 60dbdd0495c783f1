import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { fixturesFor } from '../support/fixtures.js';
import { button, dialog, signIn, tab, text } from './support/app.js';
import { field } from './support/forms.js';
import { expect, test } from './support/test.js';

async function expectPolicyFrom(page, within = page) {
  const opened = page.context().waitForEvent('page');
  await within.getByRole('link', { name: 'Privacy policy' }).click();
  await expect((await opened).getByRole('heading', { level: 1 })).toContainText('uses your data');
  await (await opened).close();
}

test('someone with a profile authorises once, corrects it after a warning, and downloads their data', async ({
  page,
  server,
}) => {
  const make = fixturesFor(server);
  const ana = await server.signIn('ana');
  await ana.ok.put(
    '/me',
    await make.profileInput(ana, { phone: '3105550101', nationalId: '1020304050' }),
  );
  const { plate } = await make.approvedVehicle(ana);
  await page.goto('/app/');
  await expectPolicyFrom(page);
  await signIn(page, 'ana');

  await button(page, 'Authorise the use of your data').click();
  await expectPolicyFrom(page, dialog(page));
  await button(page, 'I authorise it').click();
  await tab(page, 'Account').click();
  await expect(text(page, 'Authorised: Today')).toBeVisible();
  await expect(text(page, 'Authorise the use of your data')).toBeHidden();

  await button(page, 'Edit profile').click();
  await field(page, 'Phone').fill('');
  await field(page, 'Phone').pressSequentially('3105550101');
  for (const [label, caret, corrected] of [
    ['Phone', 5, '310 755 0101'],
    ['National ID number', 4, '1.070.304.050'],
  ]) {
    await field(page, label).focus();
    await field(page, label).evaluate((input, at) => input.setSelectionRange(at, at), caret);
    await page.keyboard.press('Backspace');
    await page.keyboard.press('7');
    await expect(field(page, label)).toHaveValue(corrected);
  }
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText(`${plate} cannot take new offers`);
  await button(page, 'Save and send to review').click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Download my data/ }).click();
  const files = unzipSync(await readFile(await (await download).path()));
  const read = (name) => JSON.parse(strFromU8(files[name]));
  expect(read('users.json')).toMatchObject([{ phone: '+573107550101', nationalId: '1070304050' }]);
  expect(read('vehicles.json')).toMatchObject([{ plate, status: 'pending_review' }]);
});

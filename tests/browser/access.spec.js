import { createRequire } from 'node:module';
import { seedDemo } from '../../server/demo/index.js';
import { button, demoAccount, dialog, signIn, tab, text } from './support/app.js';
import { DESK, goTo, link, openConsole, search, tableRows } from './support/console.js';
import { expect, test } from './support/test.js';
import { tourApp } from './support/tour.js';
import { offerCard } from './support/trips.js';

const axe = createRequire(import.meta.url)('axe-core');

test.use({ serverOptions: { prepare: seedDemo } });

async function seriousFaultsOn(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function tourConsole(page, look) {
  const see = async (name, sign) => {
    await expect(sign.first()).toBeVisible();
    await look(`console: ${name}`);
  };
  const heading = (name) => page.getByRole('heading', { name, exact: true });
  const open = async (section, sign) => {
    await goTo(page, section);
    await expect(heading(section).first()).toBeVisible();
    await see(section, sign);
  };

  await page.goto('/console/');
  await see('sign-in', button(page, 'Sign in as the test agent'));
  await openConsole(page, 'offers');
  await see('offers', tableRows(page));
  await tableRows(page).getByRole('link').first().click();
  await see('offer', page.getByLabel('Cargo type'));
  await goTo(page, 'Offers');
  await link(page, 'New offer').click();
  await see('new offer', page.getByLabel('Cargo type'));
  await open('Review', page.getByText('GDQ264'));
  await open('People', page.getByRole('searchbox'));
  await search(page, 'Carlos');
  await see('people found', page.getByText('Carlos Andrés Rojas'));
  await open('Benefits', tableRows(page));
  await open('Inbox', page.getByRole('list', { name: 'Threads' }).getByRole('link'));
  await page.getByRole('list', { name: 'Threads' }).getByRole('link').click();
  await see('conversation', page.getByRole('log').getByText('I am running late.'));
  await page.locator('a[href*="/trips/"]').first().click();
  await see('trip', heading('Timeline'));
  await open('Trips', page.getByRole('main'));
}

test('axe finds no serious fault on any screen of the app or page of the console', async ({
  page,
  newPage,
}) => {
  test.slow();
  const lookAt = (shown) => async (name) =>
    expect.soft(await seriousFaultsOn(shown), name).toEqual([]);

  await tourApp(page, lookAt(page));
  const desk = await newPage(DESK);
  await tourConsole(desk, lookAt(desk));
});

test('the browser’s Back closes a sheet, a screen and a tab, then leaves', async ({ page }) => {
  await page.goto('/health');
  await page.goto('/app/');
  await demoAccount(page, 'Driver').click();
  await offerCard(page).first().click();
  await button(page, 'Back').click();
  await tab(page, 'Vehicles').click();
  await page.getByRole('button', { name: /WHK482/ }).click();
  await page.getByRole('button', { name: /^Body type/ }).click();
  await expect(dialog(page)).toBeVisible();

  await page.goBack();
  await expect(dialog(page)).toBeHidden();
  await expect(button(page, 'Save')).toBeVisible();
  await page.goBack();
  await expect(text(page, 'My fleet')).toBeVisible();
  await page.goBack();
  await expect(offerCard(page).first()).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/health$/);
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-CO' });

  test('the page names its language, and the keyboard skips hidden tabs', async ({ page }) => {
    await signIn(page, 'driver');
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await expect(offerCard(page).first()).toBeVisible();
    await tab(page, 'Cuenta').click();
    await button(page, 'Editar perfil').focus();
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  });
});

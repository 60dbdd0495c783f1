import { createRequire } from 'node:module';
import { fixturesFor } from '../../support/fixtures.js';
import { button } from './app.js';
import { test as base, expect } from './test.js';

/** An agent's browser. Its zone is far from the region's, whose times the console must show. */
export const DESK = {
  viewport: { width: 1440, height: 900 },
  hasTouch: false,
  timezoneId: 'Asia/Tokyo',
};

export const link = (within, name) => within.getByRole('link', { name, exact: true });
export const field = (within, label) => within.getByLabel(label, { exact: true });
export const region = (page, name) => page.getByRole('region', { name, exact: true });
export const tableRows = (page) => page.locator('tbody').getByRole('row');

export async function openConsole(page, path = '') {
  await page.goto(`/console/${path}`);
  await button(page, 'Sign in as the test agent').click();
  await expect(button(page, 'Sign out')).toBeVisible();
}

export const goTo = (page, section) =>
  page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name: section }).click();

/** Types into boxes and chooses from lists, by label. */
export async function fillIn(within, values) {
  for (const [label, value] of Object.entries(values)) {
    const control = field(within, label);
    const isList = await control.evaluate(({ tagName }) => tagName === 'SELECT');
    await (isList ? control.selectOption({ label: value }) : control.fill(value));
  }
}

export async function search(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

/** A whole offer from Bogotá to Medellín, as an agent would type it, for pickup on `day`. */
export const typedOffer = (day) => ({
  'Origin town': 'bogota',
  'Destination town': ' MEDELLÍN ',
  'Pickup from': `${day}T08:00`,
  'Pickup until': `${day}T12:00`,
  'Deliver by': `${day}T23:30`,
  'Cargo type': 'Acero',
  'Weight (kg)': '8.000',
  'Body type': 'Flatbed',
  'Pay (COP)': '$ 2.500.000',
  'Cargo description': 'Varilla en atados',
  'Shipper name': 'Aceros del Altiplano',
  'Shipper type': 'Company',
  'Shipper phone': '310 987 6543',
});

/** The next POST to `pattern` is carried out, and its answer never arrives. */
export async function loseNextAnswer(page, pattern) {
  let isDue = true;
  await page.route(pattern, async (route) => {
    if (!isDue || route.request().method() !== 'POST') return route.fallback();
    isDue = false;
    await route.fetch();
    return route.abort();
  });
}

export const expectPicture = (image) =>
  expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);

export async function expectAccessible(page) {
  await page.evaluate(createRequire(import.meta.url)('axe-core').source);
  const { violations } = await page.evaluate(() => window.axe.run());
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    [],
  );
}

/** The browser tests' fixtures at a desk, with `make` for test data. */
export const test = base.extend({
  ...DESK,
  make: ({ server }, use) => use(fixturesFor(server)),
});

export { button, expect };

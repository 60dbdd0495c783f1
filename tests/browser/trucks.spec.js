import { fixturesFor } from '../support/fixtures.js';
import { pingOf } from '../support/tracks.js';
import { button, dialog, signIn, tab, text } from './support/app.js';
import { expect, test } from './support/test.js';

test('an owner sees every truck on one list and map, offline too, and calls a driver', async ({
  page,
  context,
  server,
}) => {
  const make = fixturesFor(server);
  const owner = await make.driverWithTruck('marta', { plate: 'AAA111' });
  for (const [plate, fullName, from] of [
    ['BBB222', 'Luis Pardo', { lat: 5.45, lng: -74.67 }],
    ['CCC333', 'Rosa Gil', { lat: 6.15, lng: -75.37 }],
    ['DDD444', 'Iván Mora', { lat: 6.06, lng: -75.19 }],
  ]) {
    const driver = await make.person(plate, { fullName, phone: `+573105550${plate.slice(3)}` });
    driver.vehicle = await make.hiredVehicle(owner, driver, { plate });
    const { id } = await make.service(driver, 'in_transit');
    const pings = [pingOf({ ...from, time: server.clock.now(), accuracyM: 8 })];
    await driver.ok.post(`/services/${id}/pings`, { pings });
  }

  const positions = page.waitForResponse(/fleet\/positions/);
  await signIn(page, 'marta');
  await tab(page, 'Vehicles').click();
  await (await positions).finished();
  await expect(text(page, '3 with loads · 1 free')).toBeVisible();
  await context.setOffline(true);
  await text(page, '3 with loads · 1 free').click();
  const cards = page.getByTestId('truck');
  await expect(cards).toContainText([
    /BBB222In transitBogotá to Medellín · Load #10001In La Dorada, Caldas · just nowArrival in MedellínOn time/,
    /CCC333.*Rionegro/,
    /DDD444/,
    /AAA111Free.*You drive$/,
  ]);

  await button(page, 'Show these 2 trucks').click();
  await button(page, 'Show CCC333').click();
  await expect(cards).toHaveCount(1);
  await page.evaluate(() => (window.open = (address) => (window.opened = address)));
  await button(page, 'Call Rosa G.').click();
  expect(await page.evaluate(() => window.opened)).toBe('tel:+573105550333');
  await button(page, '1 chosen').click();
  await expect(cards).toHaveCount(4);
  await cards.getByText('BBB222').click();
  await expect(text(page, 'Service 10001')).toBeVisible();
});

test('a reminder opens its vehicle’s form at the date to renew', async ({ page, server }) => {
  const make = fixturesFor(server);
  const ana = await make.driverWithTruck('ana', { roadworthinessExpiry: make.dateIn(6) });
  await signIn(page, 'ana');
  await page.getByText(`The roadworthiness test of ${ana.vehicle.plate} runs out soon`).click();
  const date = page.getByLabel('Roadworthiness test expiry (optional)');
  await expect(date).toBeInViewport();
  await date.fill(make.dateIn(371));
  await button(page, 'Save').click();
  await button(dialog(page), 'Save and send to review').click();
  await expect
    .poll(async () => (await ana.ok.get('/vehicles')).items[0].roadworthinessExpiry)
    .toBe(make.dateIn(371));
});

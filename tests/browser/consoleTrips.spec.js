import { randomUUID } from 'node:crypto';
import { dialog } from './support/app.js';
import {
  button,
  expect,
  expectAccessible,
  expectPicture,
  field,
  fillIn,
  goTo,
  link,
  openConsole,
  region,
  tableRows,
  test,
} from './support/console.js';

const MINUTE = 60_000;

/** Sends positions, each `{minutesAgo, ...fields}`, near Bogotá unless they say otherwise. */
function report(make, driver, service, ...fixes) {
  const pings = fixes.map(({ minutesAgo = 0, ...fields }) => ({
    id: randomUUID(),
    lat: 4.7,
    lng: -74.2,
    recordedAt: make.timeIn(-minutesAgo * MINUTE),
    ...fields,
  }));
  return driver.ok.post(`/services/${service.id}/pings`, { pings });
}

test('silent trucks come first, and a marker opens its service', async ({ page, server, make }) => {
  const silent = await make.driverWithTruck(undefined, { plate: 'SIL111' });
  await report(make, silent, await make.service(silent, 'in_transit'), {});
  const moving = await make.driverWithTruck(undefined, { plate: 'MOV222' });
  const service = await make.service(moving, 'in_transit');
  server.clock.advance(20 * MINUTE);
  await report(make, moving, service, { lat: 10.4, lng: -75.4, minutesAgo: 2 });

  await openConsole(page, 'trips');
  await expect(tableRows(page)).toHaveText([/SIL111.*Silent 2\d min/, /MOV222.*Seen \d min ago/]);
  // So short a silence is no alarm.
  await expect(page.getByRole('navigation', { name: 'Sections' })).not.toContainText(/\d/);
  await expect(button(region(page, 'Live map'), 'SIL111, silent')).toBeVisible();
  await expectAccessible(page);
  await button(region(page, 'Live map'), 'MOV222').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    /^MOV222 · Bogotá → Medellín · Load #1000\d$/,
  );
});

test('a service shows its track, stops and photos, and follows the truck', async ({
  page,
  server,
  make,
}) => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'in_transit');
  server.clock.advance(45 * MINUTE);
  const parked = Array.from({ length: 30 }, (_, minute) => ({ minutesAgo: 40 - minute }));
  await report(make, driver, service, ...parked, { minutesAgo: 5, lat: 4.73 });

  await openConsole(page, `trips/${service.id}`);
  await expect(region(page, 'Timeline').getByRole('listitem')).toHaveText([
    /Assigned/,
    /En route to pickup/,
    /Loading/,
    /In transit/,
  ]);
  await expect(page.getByRole('list', { name: 'Stops' })).toContainText('Stop 1: 29 min');
  await expectPicture(button(page, 'Open: Loading photo').locator('img'));
  await expectAccessible(page);

  await report(make, driver, service, { lat: 4.76, minutesAgo: 1 });
  await expect(button(page, 'Truck: 5 km from Funza (4.7600, -74.2000)')).toBeVisible();
  await report(make, driver, service, { lat: 4.765, mocked: true });
  await expect(page.getByRole('alert')).toContainText('Mocked positions');
});

test('an agent changes the terms, cancels, and is shown the proof that came later', async ({
  page,
  make,
}) => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'in_transit');
  await openConsole(page, `trips/${service.id}`);

  await link(page, 'Change terms').click();
  await fillIn(page, { 'Weight (kg)': '12.000', 'Pay (COP)': '2.800.000' });
  await button(page, 'Save changes').click();
  await expect(field(page, 'Weight (kg)')).toHaveAttribute('aria-invalid', 'true');
  await fillIn(page, { 'Weight (kg)': '8000' });
  await button(page, 'Save changes').click();
  await expect(region(page, 'Timeline')).toContainText('Pay: $2,500,000 → $2,800,000');

  await button(page, 'Cancel service').click();
  await fillIn(dialog(page), { Reason: 'Vía cerrada', 'What happens to the offer': 'Withdraw it' });
  await button(dialog(page), 'Cancel service').click();
  await expect(region(page, 'Timeline')).toContainText(/Cancelled by operations.*Vía cerrada/);
  expect((await driver.ok.get(`/offers/${service.offerId}`)).status).toBe('withdrawn');

  await make.addPhoto(driver, service, 'delivery');
  await expect(region(page, 'Photos').getByRole('figure')).toHaveText([
    /Loading(?!.*After)/,
    /Delivery.*After cancellation/,
  ]);
  await goTo(page, 'Trips');
  await button(page, 'Flagged').click();
  await expect(tableRows(page)).toHaveText([/Proof after cancellation/]);
});

import { startClockedTrip } from '../support/clockedTrip.js';
import { fixturesFor, HOUR } from '../support/fixtures.js';
import { button, dialog, signIn, text } from './support/app.js';
import { DESK, openConsole } from './support/console.js';
import { expect, test } from './support/test.js';
import { IN_BOGOTA, openService, timelineRow } from './support/trips.js';

test.use(IN_BOGOTA);

test('a second phone with a wrong clock is warned, takes over, and gives true times', async ({
  page,
  newPage,
  server,
}) => {
  const make = fixturesFor(server);
  const trip = await startClockedTrip(server, make, 'en_route_pickup');
  await trip.phone.step('loading', make.timeIn(-6 * HOUR), { phoneModel: 'Moto G24' });
  await page.clock.install({ time: Date.now() + 5 * HOUR });
  await signIn(page, trip.driver.user.authSubject.replace('test:', ''));

  await button(page, "This phone's clock is 5 h ahead").click();
  await expect(dialog(page)).toContainText('turn on automatic time');
  await button(dialog(page), 'OK').click();
  await openService(page, trip);
  await expect(timelineRow(page, 'Doubtful time')).toContainText('Loading');
  await expect(text(page, 'Tracked on your other phone (Moto G24)')).toBeVisible();
  expect(await trip.marker()).toBeNull();

  await button(page, 'Track on this phone').click();
  await button(dialog(page), 'Continue').click();
  await expect(text(page, 'Sharing your location')).toBeVisible();
  await expect(text(page, 'just now', { exact: true })).toBeVisible();
  await expect.poll(async () => (await trip.marker())?.ageSeconds < 60).toBe(true);

  const desk = await newPage(DESK);
  await openConsole(desk, `trips/${trip.id}`);
  await expect(desk.getByText('Doubtful time')).toBeVisible();
});

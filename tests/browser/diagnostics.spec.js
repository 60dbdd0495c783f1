import { fixturesFor } from '../support/fixtures.js';
import { button, dialog, signIn, tab, text } from './support/app.js';
import * as desk from './support/console.js';
import { expect, test } from './support/test.js';
import { addTripPhoto, IN_BOGOTA, offerCard, serviceCard } from './support/trips.js';

test.use({ ...IN_BOGOTA, serverOptions: { env: { MIN_APP_VERSION: '10.0.0' } } });

test('an outdated app takes no load, and its stuck photo is seen on both sides and then sent', async ({
  page,
  newPage,
  server,
}) => {
  const make = fixturesFor(server);
  const driver = await make.driverWithTruck('ana');
  const service = await make.service(driver, 'loading');
  const offer = await make.offer();
  await signIn(page, 'ana');

  await expect(text(page, 'Update the app to accept new loads')).toBeVisible();
  await offerCard(page, offer).click();
  await button(page, 'Accept').click();
  await expect(dialog(page)).toContainText('needs 10.0.0 or later');
  await button(dialog(page), 'Not now').click();
  await button(page, 'Back').click();

  // A reply without its service makes the app throw as it saves it.
  await page.route('**/photos', (route) => route.fulfill({ json: {} }));
  await tab(page, 'My services').click();
  await serviceCard(page, service).click();
  await addTripPhoto(page, 'loading');
  await text(page, '1 saved item is stuck').click();
  await expect(text(page, 'An error in the app, not your signal')).toBeVisible();

  const agent = await newPage(desk.DESK);
  await desk.openConsole(agent, 'diagnostics');
  await desk.link(agent, driver.user.fullName).click();
  await expect(agent.getByRole('table', { name: 'Phones' })).toContainText(/Chrome.*\d\.\d+\.\d/);
  await button(agent, 'trip.addPhoto').click();
  await expect(dialog(agent)).toContainText(/TypeError[^]*@.*\.js:\d+:\d+/);
  await desk.expectAccessible(agent);

  await page.unroute('**/photos');
  await button(page, 'Try again').click();
  await expect(text(page, 'Nothing is stuck')).toBeVisible();
  expect((await driver.ok.get(`/services/${service.id}`)).photos).toHaveLength(1);
});

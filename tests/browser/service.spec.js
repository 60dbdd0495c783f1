import { MESSAGES } from '@freight/domain/messages/index';
import { fixturesFor, HOUR } from '../support/fixtures.js';
import { button, dialog, signIn, tab, text } from './support/app.js';
import { expect, test } from './support/test.js';
import {
  addTripPhoto,
  cancelService,
  expectStatus,
  IN_BOGOTA,
  offerCard,
  openService,
  serviceCard,
  takeStep,
  timelineRow,
} from './support/trips.js';

test.use(IN_BOGOTA);

/** Signs a driver in, on the detail of a service that has come as far as `status`. */
async function openAt({ page, server }, status) {
  const make = fixturesFor(server);
  const ana = await make.driverWithTruck('ana');
  const service = await make.service(ana, status);
  await signIn(page, 'ana');
  await openService(page, service);
  return { make, ana, service, onServer: () => ana.ok.get(`/services/${service.id}`) };
}

test('acceptance check 7: "Loaded and departed" without a photo is blocked and asks for one', async ({
  page,
  server,
}) => {
  const { onServer } = await openAt({ page, server }, 'loading');
  await addTripPhoto(page, 'loading');
  await expect.poll(async () => (await onServer()).photos).toHaveLength(1);
  await button(page, 'Remove: Loading photo').click();
  await button(dialog(page), 'Remove').click();
  await expect.poll(async () => (await onServer()).photos).toEqual([]);
  // An incident photo is no proof of loading.
  await addTripPhoto(page, 'incident');

  await button(page, 'Loaded and departed').click();
  await expect(dialog(page)).toContainText('Add a loading photo first');
  await button(dialog(page), 'Add loading photo').click();
  await expect(button(dialog(page), 'Take a photo')).toBeVisible();
  await button(dialog(page), 'Close').click();
  await expectStatus(page, 'Loading');
  await expect.poll(onServer).toMatchObject({ status: 'loading', photos: [{ kind: 'incident' }] });
});

test('acceptance check 9: a cancelled service moves to History, and its offer is open again', async ({
  page,
  server,
}) => {
  const { service, onServer } = await openAt({ page, server }, 'assigned');
  await button(page, 'Cancel service').click();
  await button(dialog(page), 'Continue').click();
  await expect(dialog(page)).toContainText('Choose a reason');
  await button(dialog(page), 'Close').click();
  await cancelService(page, 'Vehicle breakdown', 'The <b>clutch</b> went');
  await expect(timelineRow(page, 'Cancelled by the driver')).toContainText(
    'Vehicle breakdown: The <b>clutch</b> went',
  );
  expect(await onServer()).toMatchObject({
    status: 'cancelled',
    cancelReason: 'vehicle_breakdown',
  });

  await button(page, 'Back').click();
  await expect(text(page, 'No active services')).toBeVisible();
  await tab(page, 'History').click();
  await expect(serviceCard(page, service)).toContainText('Cancelled');
  await tab(page, 'Offers').click();
  await expect(offerCard(page, service.offer)).toBeVisible();
});

test('double taps on the step and on its confirmation advance once, and a second service waits', async ({
  page,
  server,
}) => {
  const { make, ana, onServer } = await openAt({ page, server }, 'en_route_pickup');
  const tapTwice = (target) => target.evaluate((element) => [element.click(), element.click()]);
  await tapTwice(button(page, 'Arrived and loading'));
  await tapTwice(button(dialog(page), 'Yes, I have arrived'));
  await expect(button(page, 'Loaded and departed')).toBeEnabled();
  await expect(dialog(page)).toHaveCount(0);
  await expect
    .poll(async () => (await onServer()).events.map((event) => event.status))
    .toEqual(['assigned', 'en_route_pickup', 'loading']);

  ana.vehicle = await make.approvedVehicle(ana);
  const second = await make.service(ana);
  await button(page, 'Back').click();
  await serviceCard(page, second).click();
  await button(page, 'Start to pickup').click();
  await expect(dialog(page)).toContainText('Finish the service that you are running');
  await button(dialog(page), 'Open that service').click();
  await expectStatus(page, 'Loading');
});

test('the timeline shows the time at the dock by the taps, not by their arrival', async ({
  page,
  server,
}) => {
  const day = fixturesFor(server).dateIn(1);
  const at = (time) => new Date(`${day}T${time}:00-05:00`);
  server.clock.set(at('07:00'));
  await page.clock.install({ time: at('07:00') });
  const { onServer } = await openAt({ page, server }, 'en_route_pickup');

  await page.context().setOffline(true);
  await page.clock.setSystemTime(at('08:00'));
  await takeStep(page, 'loading');
  await addTripPhoto(page, 'loading');
  await page.clock.setSystemTime(at('13:30'));
  await takeStep(page, 'in_transit');
  await expect(timelineRow(page, 'Waiting to send')).toHaveCount(2);

  server.clock.set(at('16:00'));
  await page.clock.setSystemTime(at('16:00'));
  await page.context().setOffline(false);
  await expect(timelineRow(page, 'In transit')).toHaveText(/Today, 13:30Received: Today, 16:0/);
  await expect(timelineRow(page, 'Time loading: 5 h 30 min')).toContainText('Today, 08:00');
  expect((await onServer()).status).toBe('in_transit');
});

test('a change by operations is on the timeline, and a step refused later is told on any screen', async ({
  page,
  server,
}) => {
  const { make, service } = await openAt({ page, server }, 'assigned');
  const agent = await make.agent();
  await agent.ok.patch(`/ops/offers/${service.offerId}`, { payAmount: '2800000', weightKg: 9000 });
  await expect(timelineRow(page, 'Changed by operations')).toContainText(
    'Pay: $2,500,000 → $2,800,000Weight: 8,000 kg → 9,000 kg',
  );

  await page.context().setOffline(true);
  await takeStep(page, 'en_route_pickup');
  await takeStep(page, 'loading');
  await button(page, 'Back').click();
  await tab(page, 'Benefits').click();
  await server.setSwitches({ refuse: true });
  await page.context().setOffline(false);

  await expect(dialog(page)).toContainText('“Start to pickup” was not accepted');
  await expect(dialog(page)).toContainText(MESSAGES.stand_in_refusal.en);
  await expect(dialog(page)).toContainText('Also not applied: Arrived and loading.');
  await button(dialog(page), 'Open service').click();
  await expectStatus(page, 'Assigned');
  await expect(dialog(page)).toHaveCount(0);
});

test('an owner watches a hired driver, and cancels knowing when the phone was last heard from', async ({
  page,
  server,
}) => {
  const make = fixturesFor(server);
  server.clock.advance(-2 * HOUR);
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver, 'en_route_pickup');
  server.clock.advance(2 * HOUR);
  await signIn(page, owner.user.authSubject.replace('test:', ''));
  await openService(page, service);
  await expect(text(page, 'Luis Pardo Mora is driving this service')).toBeVisible();
  await expect(page.getByRole('button', { name: /Arrived and loading|^Add / })).toHaveCount(0);

  await button(page, 'Cancel service').click();
  await expect(dialog(page)).toContainText(/last heard from (2 h|1 h 59 min)/);
  await button(dialog(page), 'Close').click();
  await cancelService(page, 'Shipper request');
  await expect(timelineRow(page, 'Cancelled by the owner')).toBeVisible();
  expect((await driver.ok.get(`/services/${service.id}`)).cancelledBy).toBe('owner');
});

test('a running service hands over its next stop, and leads to a load for the way back', async ({
  page,
  server,
}) => {
  const make = fixturesFor(server);
  const back = await make.offer({
    ...{ originCity: 'Rionegro', originLat: 6.1551, originLng: -75.3737 },
    ...{ destCity: 'Bogotá', destLat: 4.6097, destLng: -74.0817 },
  });
  await openAt({ page, server }, 'in_transit');
  await page.evaluate(() => {
    window.opened = [];
    window.open = (address) => window.opened.push(address);
  });
  await button(page, 'Navigate to Medellín').click();
  await button(page, 'Call shipper').click();
  await page.getByRole('button', { name: /^Call support/ }).click();
  expect(await page.evaluate(() => window.opened)).toEqual([
    expect.stringContaining('destination=6.245,-75.5715'),
    'tel:+573109876543',
    'tel:+573995550100',
  ]);

  await expect(offerCard(page, back)).toContainText('55 km empty');
  await offerCard(page, back).click();
  await expect(text(page, 'This vehicle is on an active service')).toBeVisible();
});

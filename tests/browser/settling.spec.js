import { DEFAULT_REGION, regionDateTime } from '@freight/domain/region';
import { fixturesFor, HOUR } from '../support/fixtures.js';
import { testCard } from '../support/pictures.js';
import { button, dialog, signIn, text } from './support/app.js';
import * as desk from './support/console.js';
import { expect, test } from './support/test.js';
import {
  addTripPhoto,
  expectStatus,
  IN_BOGOTA,
  openService,
  signForDelivery,
  takeStep,
} from './support/trips.js';

test.use(IN_BOGOTA);

async function decide(agent, action, values) {
  await button(agent, action).click();
  await desk.fillIn(dialog(agent), { Reason: 'Agreed by phone', ...values });
  await button(dialog(agent), action).click();
  await expect(dialog(agent)).toHaveCount(0);
}

test('a driver without signal and an agent cross, and both find out', async ({
  page: phone,
  newPage,
  server,
}) => {
  test.slow();
  const make = fixturesFor(server);
  const driver = await make.driverWithTruck('ana');
  const service = await make.service(driver, 'loading');
  await make.addPhoto(driver, service, 'loading');
  const edit = async (edits) =>
    (await make.agent()).ok.patch(`/ops/offers/${service.offerId}`, edits);
  await signIn(phone, 'ana');
  await openService(phone, service);
  const agent = await newPage(desk.DESK);
  await desk.openConsole(agent, `trips/${service.id}`);
  const timeline = desk.region(agent, 'Timeline');

  await test.step('every change waits for the driver', async () => {
    await phone.context().setOffline(true);
    await edit({ destCity: 'Cali' });
    await edit({ payAmount: '2000000' });
    await takeStep(phone, 'in_transit');
    await button(phone, 'Back').click();
    await phone.context().setOffline(false);
    await text(phone, 'The terms of your service changed').click();
    await expect(phone.getByTestId('changed-terms')).toContainText(
      /Destination: Medellín → Cali.*Pay: \$2,500,000 → \$2,000,000/,
    );
    await expect(timeline.getByText('Not acknowledged by the driver')).toHaveCount(2);
    await button(phone, 'Got it').click();
    await expect(timeline.getByText(/^Acknowledged by the driver/)).toHaveCount(2);
  });

  await test.step('a delivery meets an edit, a cancellation and a second driver', async () => {
    await phone.context().setOffline(true);
    await addTripPhoto(phone, 'delivery');
    await signForDelivery(phone);
    await takeStep(phone, 'delivered');
    const offer = await edit({ payAmount: '1500000' });
    await make.cancelAsAgent(service);
    await make.tryAccept(await make.driverWithTruck(undefined, { plate: 'SEG222' }), offer);
    await phone.context().setOffline(false);
    await expect(dialog(phone)).toContainText(/This service was cancelled.*kept with their times/s);
    await button(dialog(phone), 'Open service').click();
    await expect(text(phone, 'Operations has to settle this service')).toBeVisible();
    await expect(desk.region(agent, 'Photos')).toContainText(
      /Delivery photoAdded: [^·]*\d\dFrom the gallery/,
    );
    await expect(button(agent, 'Record delivery')).toBeDisabled();
    await desk.expectAccessible(agent);
  });

  await test.step('the agent settles it', async () => {
    await desk.link(agent, 'Open SEG222').click();
    await decide(agent, 'Cancel service', { 'What happens to the offer': 'Withdraw it' });
    await desk.link(agent, `Open ${driver.vehicle.plate}`).click();
    await decide(agent, 'Record delivery');
    await expect(desk.region(agent, 'Changes that missed the delivery')).toContainText(
      'Pay: $2,000,000 → $1,500,000',
    );
    await decide(agent, 'Settle the terms', { 'Which terms hold': 'Keep those of the delivery' });
    await expectStatus(phone, 'Delivered');
    await expect(phone.getByTestId('service-summary')).toContainText('$2,000,000');
    await expect(text(phone, 'Delivery recorded by operations').first()).toBeInViewport();
  });
});

test('an agent gives a late cancellation new times, and records a delivery with its paper', async ({
  newPage,
  server,
}) => {
  const make = fixturesFor(server);
  server.clock.advance(-2 * HOUR);
  const driver = await make.driverWithTruck();
  const missed = await make.service(driver, 'assigned', {
    pickupFrom: make.timeIn(),
    pickupTo: make.timeIn(HOUR),
  });
  const lost = await make.service(await make.driverWithTruck(), 'in_transit');
  server.clock.advance(2 * HOUR);
  const agent = await newPage(desk.DESK);
  const form = dialog(agent);
  await desk.openConsole(agent, `trips/${missed.id}`);

  const day = make.dateIn(2);
  await button(agent, 'Cancel service').click();
  await desk.fillIn(form, {
    Reason: 'No show',
    'What happens to the offer': 'Reopen it with new times',
  });
  await button(form, 'Cancel service').click();
  await expect(desk.field(form, 'Pickup until')).toHaveAttribute('aria-invalid', 'true');
  await desk.fillIn(form, {
    'Pickup from': `${day}T06:00`,
    'Pickup until': `${day}T08:00`,
    'Deliver by': `${day}T23:30`,
  });
  await make.driveTo(driver, missed, 'loading');
  await button(form, 'Cancel service').click();
  await expect(form.getByText('Something new arrived')).toBeInViewport();
  await expect(form).toContainText('This truck had begun loading');
  await button(form, 'Cancel service').click();
  await expect(form).toHaveCount(0);
  expect((await driver.ok.get('/offers')).items).toMatchObject([{ id: missed.offerId }]);

  await agent.goto(`/console/trips/${lost.id}`);
  await button(agent, 'Record delivery').click();
  await desk.fillIn(form, { Reason: 'Phone lost', 'Delivered at': `${day}T08:00` });
  await button(form, 'Record delivery').click();
  await expect(form).toContainText('That time has not come yet');
  await desk.fillIn(form, { 'Delivered at': regionDateTime(make.timeIn(-HOUR), DEFAULT_REGION) });
  await desk
    .field(form, 'Signed document (optional)')
    .setInputFiles({ name: 'paper.jpg', mimeType: 'image/jpeg', buffer: testCard() });
  await button(form, 'Record delivery').click();
  await expect(desk.region(agent, 'Timeline')).toContainText(
    /Recorded by operations.*Andrea.*Phone lost/,
  );
  await expect(desk.region(agent, 'Photos')).toContainText('From operations');
});

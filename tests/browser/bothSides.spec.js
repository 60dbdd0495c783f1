import { fixturesFor } from '../support/fixtures.js';
import { button, demoAccount, dialog, text } from './support/app.js';
import * as desk from './support/console.js';
import { chooseInProfile, fillIn, fillVehicle, openNewForm } from './support/forms.js';
import { expect, test } from './support/test.js';
import {
  acceptShownOffer,
  addTripPhoto,
  expectProofReceived,
  IN_BOGOTA,
  offerCard,
  signForDelivery,
  takeStep,
} from './support/trips.js';

test.use(IN_BOGOTA);

test('a new driver and an agent take a load from sign-up to proof, through their screens alone', async ({
  page: phone,
  context,
  newPage,
  server,
}) => {
  test.slow();
  const { dateIn } = fixturesFor(server);
  const agent = await newPage(desk.DESK);
  await desk.openConsole(agent);

  await test.step('the driver registers a truck', async () => {
    await phone.clock.install();
    await phone.goto('/app/');
    await demoAccount(phone, 'New account').click();
    await fillIn(phone, {
      'Full name': 'Nora Díaz',
      'National ID number': '1.020.304.050',
      Phone: '3001234567',
      'Licence number': '1020304050',
      'Licence expiry date': dateIn(400),
    });
    await chooseInProfile(phone);
    await phone.getByRole('checkbox').check();
    await button(phone, 'Save').click();
    await openNewForm(phone, 'Vehicle');
    await fillVehicle(phone, dateIn(300));
    await button(phone, 'Save').click();
    await expect(text(phone, 'Pending review')).toBeVisible();
  });

  await test.step('the agent approves it and publishes a load', async () => {
    await desk.goTo(agent, 'Review');
    await desk.expectPicture(button(agent, 'Open: Driver’s licence').locator('img'));
    await button(desk.region(agent, 'ABC123'), 'Approve').click();
    await expect(text(phone, 'Approved', { exact: true })).toBeVisible();

    await desk.goTo(agent, 'Offers');
    await desk.link(agent, 'New offer').click();
    await desk.fillIn(agent, desk.typedOffer(dateIn(1)));
    await button(agent, 'Publish').click();
    await expect(desk.tableRows(agent)).toHaveCount(1);
  });

  await test.step('the driver accepts and drives, and the agent sees the truck move', async () => {
    await phone.goto('/app/');
    await offerCard(phone).click();
    await acceptShownOffer(phone);
    await takeStep(phone, 'en_route_pickup');

    await desk.goTo(agent, 'Trips');
    await desk.link(agent, 'ABC123').click();
    await expect(button(agent, 'Truck: In Bogotá (4.6097, -74.0817)')).toBeVisible();
    await context.setGeolocation({ latitude: 4.6127, longitude: -74.0817 });
    await phone.clock.fastForward(61_000);
    await expect(button(agent, 'Truck: In Bogotá (4.6127, -74.0817)')).toBeVisible();
  });

  await test.step('they chat', async () => {
    await button(phone, 'Support chat').click();
    await phone.getByRole('textbox', { name: 'Message' }).fill('¿Por qué puerta entro?');
    await button(phone, 'Send').click();

    await desk.goTo(agent, 'Inbox');
    await agent.getByRole('link', { name: /Nora Díaz.*Por qué puerta/ }).click();
    await expect(desk.region(agent, 'Attached service')).toContainText('ABC123');
    await desk.field(agent, 'Reply').fill('Por la puerta 3');
    await button(agent, 'Send').click();
    await expect(phone.getByTestId('message').filter({ hasText: 'Por la puerta 3' })).toBeVisible();
    await button(phone, 'Back').click();
  });

  await test.step('the driver delivers, and the agent opens the proof', async () => {
    await desk.link(agent, 'Open service').click();
    await takeStep(phone, 'loading');
    await addTripPhoto(phone, 'loading');
    await takeStep(phone, 'in_transit');
    await addTripPhoto(phone, 'delivery');
    await signForDelivery(phone);
    await takeStep(phone, 'delivered');
    await expectProofReceived(phone);

    await expect(desk.region(agent, 'Timeline')).toContainText('Delivered');
    for (const title of ['Delivery photo', 'Signed delivery document']) {
      await button(agent, `Open: ${title}`).click();
      await desk.expectPicture(dialog(agent).getByRole('img', { name: title }));
      await button(dialog(agent), 'Close').click();
    }
  });
});

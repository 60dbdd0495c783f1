import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { fixturesFor } from '../support/fixtures.js';
import { textOfPdf } from '../support/pdf.js';
import { button, dialog, signIn, text } from './support/app.js';
import * as desk from './support/console.js';
import { addSignature } from './support/photos.js';
import { expect, test } from './support/test.js';
import {
  acceptShownOffer,
  addTripPhoto,
  expectProofReceived,
  IN_BOGOTA,
  offerCard,
  takeStep,
} from './support/trips.js';

test.use({ ...IN_BOGOTA, permissions: ['geolocation', 'clipboard-read', 'clipboard-write'] });

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

async function download(control) {
  const [file] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await file.path());
}

test('a load goes from publishing to a zero balance, with the driver offline and a customer watching', async ({
  page: phone,
  context,
  newPage,
  server,
}) => {
  test.slow();
  const make = fixturesFor(server);
  const day = make.dateIn(1);
  const at = (time) => Date.parse(`${day}T${time}-05:00`);
  server.clock.set(at('07:40:00'));
  const { vehicle } = await make.driverWithTruck('ana');
  const agent = await newPage(desk.DESK);
  const customer = await newPage({ javaScriptEnabled: false });
  const headline = customer.getByRole('heading', { level: 1 });
  const shareProof = row(phone, 'Share proof of delivery');

  await test.step('an agent publishes the load', async () => {
    await desk.openConsole(agent, 'offers');
    await desk.link(agent, 'New offer').click();
    await desk.fillIn(agent, desk.typedOffer(day));
    await button(agent, 'Publish').click();
    await expect(desk.tableRows(agent)).toHaveCount(1);
  });

  await test.step('the owner accepts it, and sends the customer a link', async () => {
    await phone.clock.install({ time: server.clock.now() });
    await signIn(phone, 'ana');
    await offerCard(phone).click();
    await acceptShownOffer(phone);
    await row(phone, 'Link for the customer').click();
    await button(phone, 'Make a link').click();
    await expect(text(phone, 'Link copied')).toBeVisible();
    const message = await phone.evaluate(() => navigator.clipboard.readText());
    await customer.goto(message.match(/http\S+$/)[0]);
    await expect(headline).toHaveText('A truck is assigned');
    await button(phone, 'Back').click();
  });

  await test.step('with no signal, the truck waits until 13:30 and delivers', async () => {
    await context.setOffline(true);
    await takeStep(phone, 'en_route_pickup');
    await takeStep(phone, 'loading');
    await addTripPhoto(phone, 'loading');
    const waited = at('13:30:03') - server.clock.now();
    server.clock.advance(waited);
    await phone.clock.fastForward(waited);
    await takeStep(phone, 'in_transit');
    await button(phone, 'Arrived at delivery').click();
    await button(dialog(phone), 'Yes, I have arrived').click();
    await addTripPhoto(phone, 'delivery');
    await addTripPhoto(phone, 'delivery_document');
    await addSignature(phone, button(phone, 'Add signed document'), async () => {
      await phone.getByLabel('Receiver’s name').fill('Nubia Cárdenas');
      await phone.getByLabel('Remarks').fill('Faltan 2 atados');
    });
    await takeStep(phone, 'delivered');
    await expect(shareProof).toContainText('Ready once everything has been sent');
    await desk.link(customer, 'Refresh').click();
    await expect(headline).toHaveText('A truck is assigned');
  });

  await test.step('the signal returns, and the driver and the customer get the proof', async () => {
    await context.setOffline(false);
    await expectProofReceived(phone);
    expect(await textOfPdf(await download(shareProof))).toMatch(
      /Full copy.*Nubia Cárdenas.*Faltan 2 atados.*5 h 30 min/,
    );
    await desk.link(customer, 'Refresh').click();
    await expect(customer.getByRole('main')).toContainText(
      /was delivered.*Nubia.*Faltan 2 atados/s,
    );
  });

  await test.step('the agent releases the photographed paper to the customer', async () => {
    const address = await desk.link(customer, 'Proof of delivery (PDF)').getAttribute('href');
    const customersCopy = async () => textOfPdf(await (await customer.request.get(address)).body());
    expect(await customersCopy()).toContain('One more photo is on file');
    await desk.goTo(agent, 'Trips');
    await agent.getByText('History', { exact: true }).click();
    await desk.link(agent, vehicle.plate).click();
    await button(agent, 'Release').click();
    await expect(agent.getByText('The customer sees it')).toBeVisible();
    expect(await customersCopy()).toContain('SIGNED DELIVERY DOCUMENT');
    expect(await textOfPdf(await download(button(agent, 'Full copy')))).toContain('Full copy');
    await desk.expectAccessible(agent);
  });

  await test.step('the agent approves the wait and pays, and the owner sees it paid', async () => {
    await button(desk.region(agent, 'Waiting at the pickup'), 'Approve').click();
    const account = desk.region(agent, 'Account');
    const balance = desk.tableRows(account).last();
    await expect(balance).toHaveText('Balance$2,590,000');
    await button(account, 'Record payment').click();
    await button(dialog(agent), 'Record payment').click();
    await expect(balance).toHaveText('Balance$0');

    await row(phone, 'Service account').click();
    await expect(phone.getByTestId('balance')).toContainText('$0');
  });

  await test.step('the agent revokes the link, and downloads the proofs to bill the shipper', async () => {
    await button(desk.region(agent, 'Link for the customer'), 'Revoke').click();
    await button(dialog(agent), 'Revoke the link').click();
    await expect(button(agent, 'Make a link')).toBeVisible();
    await customer.reload();
    await expect(headline).toHaveText('This link does not work');

    await desk.goTo(agent, 'Trips');
    await button(agent, 'Download proofs').click();
    await desk.fillIn(dialog(agent), {
      'Delivered until': day,
      Shipper: 'Aceros del Altiplano (1)',
    });
    const files = unzipSync(await download(button(agent, 'Download ZIP')));
    expect(await textOfPdf(files['proof-of-delivery-10001.pdf'])).toContain('Nubia Cárdenas');
  });
});

import { PAST_LOADS } from '../../server/demo/pastLoads.js';
import { fixturesFor } from '../support/fixtures.js';
import { signIn as signInClient } from '../support/client.js';
import { spawnServer, temporaryFolder } from '../support/process.js';
import { button, demoAccount, dialog, signIn, tab, text } from './support/app.js';
import { addPhoto } from './support/photos.js';
import { expect, test } from './support/test.js';
import {
  acceptShownOffer,
  addTripPhoto,
  expectProofReceived,
  expectStatus,
  IN_BOGOTA,
  offerCard,
  openService,
  serviceCard,
  signForDelivery,
  takeStep,
  timelineRow,
} from './support/trips.js';

const STATES = ['assigned', 'en_route_pickup', 'loading', 'in_transit', 'delivered'];
const PROOF = ['loading', 'delivery', 'delivery_document'];

test.use(IN_BOGOTA);

/** Gives the client's one service besides the `earlier` ones. */
async function expectDelivered(client, earlier = 0) {
  const { items } = await client.ok.get('/services');
  expect(items).toHaveLength(earlier + 1);
  expect(items[0].events.map((event) => event.status)).toEqual(STATES);
  expect(items[0].photos.map((photo) => photo.kind)).toEqual(PROOF);
  return items[0];
}

async function expectPhotosDrawn(page) {
  const pictures = page.getByRole('button', { name: /^View: / }).locator('img');
  await expect
    .poll(() => pictures.evaluateAll((all) => all.filter((each) => each.naturalWidth > 0).length))
    .toBe(PROOF.length);
}

// Has a server process of its own, so that it can be killed.
const demoTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const endings = [];
    const owner = { after: (ending) => endings.push(ending) };
    const env = { DATA_DIR: temporaryFolder() };
    const first = await spawnServer(owner, 'demo', env);
    await use({
      url: first.url,
      async crashAndRestart() {
        await first.kill('SIGKILL');
        await spawnServer(owner, 'demo', { ...env, PORT: new URL(first.url).port });
      },
    });
    for (const ending of endings) await ending();
  },
});

demoTest(
  'a newcomer accepts an offer and delivers it with photos, and kill -9 loses nothing',
  async ({ page, newPage, server }) => {
    demoTest.slow();
    await page.goto('/app/');
    await demoAccount(page, 'Driver').click();
    await button(page, 'Fits my vehicles').click();
    await offerCard(page).filter({ hasText: 'Flatbed' }).first().click();
    await acceptShownOffer(page);
    await takeStep(page, 'en_route_pickup');
    await takeStep(page, 'loading');
    await addTripPhoto(page, 'loading');
    await takeStep(page, 'in_transit');
    await addTripPhoto(page, 'delivery');
    await button(page, 'Delivered').click();
    await expect(dialog(page)).toContainText('Add the signed delivery document first');
    await button(dialog(page), 'Not yet').click();
    await signForDelivery(page);
    await takeStep(page, 'delivered');
    await expectProofReceived(page);
    await page.getByRole('button', { name: /^Find a load from/ }).click();
    await expect(button(page, 'Fits my vehicles')).toHaveAttribute('aria-pressed', 'true');

    await server.crashAndRestart();
    const driver = await signInClient(server.url, 'test:driver');
    const history = PAST_LOADS.filter(({ owner }) => owner === 'driver');
    const service = await expectDelivered(driver, history.length);
    const newPhone = await newPage();
    await signIn(newPhone, 'driver');
    await openService(newPhone, service, 'History');
    await expectProofReceived(newPhone);
    await expectPhotosDrawn(newPhone);
  },
);

test('a whole trip runs offline, through a restart, and arrives in order', async ({
  page,
  server,
}) => {
  const make = fixturesFor(server);
  const ana = await make.driverWithTruck('ana');
  const service = await make.service(ana);
  await signIn(page, 'ana');
  await openService(page, service);

  await server.setSwitches({ offline: true });
  await takeStep(page, 'en_route_pickup');
  await takeStep(page, 'loading');
  await addTripPhoto(page, 'loading');
  await takeStep(page, 'in_transit');
  await page.reload();
  await openService(page, service);
  await expectStatus(page, 'In transit');
  await addTripPhoto(page, 'delivery');
  await addTripPhoto(page, 'delivery_document');
  await takeStep(page, 'delivered');
  await expect(text(page, '7 updates are waiting to send')).toBeVisible();
  await expect(timelineRow(page, 'Waiting to send')).toHaveCount(4);
  await expectPhotosDrawn(page);
  await button(page, 'Back').click();
  await tab(page, 'History').click();
  await expect(serviceCard(page, service)).toContainText('Waiting to send');

  await server.setSwitches({ offline: false });
  await serviceCard(page, service).click();
  await expectProofReceived(page);
  await expectDelivered(ana);
});

test('a photo that is gone from the phone is taken again, and its step then goes on', async ({
  page,
  server,
}) => {
  const make = fixturesFor(server);
  const ana = await make.driverWithTruck('ana');
  const service = await make.service(ana, 'loading');
  await signIn(page, 'ana');
  await openService(page, service);
  await server.setSwitches({ offline: true });
  await addTripPhoto(page, 'loading');
  await takeStep(page, 'in_transit');
  await page.goto('about:blank');
  await server.setSwitches({ offline: false });
  await page.goto('/health');
  await page.evaluate(
    () =>
      new Promise((done) => (indexedDB.deleteDatabase('freight-photos').onsuccess = () => done())),
  );

  await page.goto('/app/');
  await expect(dialog(page)).toContainText('This photo is no longer on the phone');
  await button(dialog(page), 'Open service').click();
  await expect(button(page, 'Remove')).toHaveCount(0);
  await addPhoto(page, button(page, 'Take it again'));
  await expect
    .poll(() => ana.ok.get(`/services/${service.id}`))
    .toMatchObject({ status: 'in_transit', photos: [{ kind: 'loading' }] });
  await expect(text(page, 'A photo was not received')).toBeHidden();
});

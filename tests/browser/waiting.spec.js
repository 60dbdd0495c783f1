import { fixturesFor, HOUR } from '../support/fixtures.js';
import { SITES } from '../support/sites.js';
import { arriveToLoad, standAt } from '../support/stays.js';
import { button, dialog, signIn, text } from './support/app.js';
import { DESK, expectAccessible, field, openConsole, region } from './support/console.js';
import { acceptPhoto, addSignature, chooseFromGallery } from './support/photos.js';
import { expect, test } from './support/test.js';
import {
  addTripPhoto,
  expectProofReceived,
  openService,
  takeStep,
  timelineRow,
} from './support/trips.js';

/** A service whose truck has left the pickup after five and a half hours there. */
async function afterLongWait(server) {
  const make = fixturesFor(server);
  const { clock } = server;
  clock.advance(-5.5 * HOUR);
  const driver = await make.driverWithTruck('ana');
  const service = await arriveToLoad(make, driver);
  await standAt(SITES.pickupSite, 5.5, { clock, driver, service });
  await make.driveTo(driver, service, 'in_transit');
  return { make, driver, service };
}

test('with no signal, a driver marks the delivery and a receiver signs with remarks', async ({
  page,
  context,
  server,
}) => {
  const { driver, service } = await afterLongWait(server);
  await signIn(page, 'ana');
  await openService(page, service);
  const [pickup, delivery] = ['pickup', 'delivery'].map((stop) => page.getByTestId(`stay-${stop}`));
  await expect(pickup).toContainText(/5 h 30 min.*90.000 proposed.*The track agrees/);

  await context.setOffline(true);
  await button(page, 'Arrived at delivery').dblclick();
  await expect(delivery).toContainText(/0 min so far.*Free hours end/);
  await expect(timelineRow(page, 'Arrived at delivery')).toContainText('Waiting to send');
  await button(page, 'Unloading started').click();

  const add = button(page, 'Add signed document');
  await addSignature(page, add, async () => {
    await expect(page.getByTestId('signed-for')).toContainText(
      /Load #10001 · 8.000 kg.*Acero: Varilla.*Obra Guayabal.*Medellín/,
    );
    await page.getByLabel('Receiver’s name').fill('Nubia Cárdenas');
    await page.getByLabel('Remarks').fill('x'.repeat(1001));
    await button(page, 'Use signature').click();
    await expect(dialog(page).getByRole('alert').last()).toContainText(/Remarks.*1.?000/);
    await page.getByLabel('Remarks').fill('Faltan 2 atados');
  });
  await add.click();
  await chooseFromGallery(page);
  await button(page, 'Receiver’s name and remarks').click();
  await page.getByLabel('Remarks (optional)').fill('Uno mojado');
  await button(page, 'Done').click();
  await acceptPhoto(page);
  await expect(text(page, 'Received by Nubia Cárdenas')).toBeVisible();
  await addTripPhoto(page, 'delivery');
  await takeStep(page, 'delivered');

  await context.setOffline(false);
  await expectProofReceived(page);
  await expect(delivery).toContainText(/Within the free hours.*No positions/);
  const { marks, photos } = await driver.ok.get(`/services/${service.id}`);
  expect(marks.map(({ kind }) => kind)).toEqual(['arrived_delivery', 'unloading_started']);
  expect(photos.filter(({ remarks }) => remarks)).toMatchObject([
    { source: 'signature', receiverName: 'Nubia Cárdenas', remarks: 'Faltan 2 atados' },
    { source: 'gallery', receiverName: null, remarks: 'Uno mojado' },
  ]);
});

test.describe('in the console', () => {
  test.use(DESK);

  test('an agent approves one wait, changes the other, and reads the remarks', async ({
    page,
    server,
  }) => {
    const { make, driver, service } = await afterLongWait(server);
    await driver.ok.post(`/services/${service.id}/marks`, make.markInput('arrived_delivery'));
    await standAt(SITES.pickupSite, 6, { clock: server.clock, driver, service });
    await make.addPhoto(driver, service, 'delivery_document', {
      receiverName: 'Nubia Cárdenas',
      remarks: 'Faltan 2 atados',
    });
    await make.driveTo(driver, service, 'delivered');

    await openConsole(page, `trips/${service.id}`);
    await expect(region(page, 'Receipt')).toContainText(/Nubia Cárdenas.*Faltan 2 atados/);
    const [pickup, delivery] = ['pickup', 'delivery'].map((stop) =>
      region(page, `Waiting at the ${stop}`),
    );
    await button(pickup, 'Approve').click();
    await expect(pickup).toContainText(/The track agrees.*90.000 approved/);
    await expect(delivery).toContainText(/elsewhere for 6 h.*120.000 proposed/);
    await expectAccessible(page);

    await button(delivery, 'Change').click();
    await field(page, 'Amount (COP)').fill('30.000');
    await button(page, 'Save').click();
    await expect(field(page, 'Reason')).toHaveAccessibleDescription(/Say why/);
    await field(page, 'Reason').fill('Acordado por teléfono');
    await button(page, 'Save').click();
    await expect(dialog(page)).toBeHidden();
    await expect(delivery).toContainText(/30.000 approved.*Acordado por teléfono/);
    expect((await driver.ok.get(`/services/${service.id}/account`)).total).toBe('2620000');
  });
});

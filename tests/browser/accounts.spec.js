import { editableIn } from '@freight/domain/edits/editable';
import { fixturesFor } from '../support/fixtures.js';
import { button, dialog, signIn, signOut, tab, text } from './support/app.js';
import {
  addPhotoTo,
  chooseInProfile,
  field,
  fillIn,
  fillVehicle,
  openNewForm,
} from './support/forms.js';
import { expect, test } from './support/test.js';

const vehiclesOf = async (client) => (await client.ok.get('/vehicles')).items;
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function openVehicles(page, name) {
  await signIn(page, name);
  await tab(page, 'Vehicles').click();
}

test('acceptance check 1: a new user sets up a profile and lands on an empty Vehicles', async ({
  page,
  server,
}) => {
  const make = fixturesFor(server);
  const { phone: takenPhone } = (await make.person()).user;
  await signIn(page, 'nora');
  await expect(heading(page, 'Profile setup')).toBeVisible();

  const written = [];
  page.on(
    'request',
    (sent) =>
      sent.method() !== 'GET' &&
      /\/me/.test(sent.url()) &&
      written.push(new URL(sent.url()).pathname),
  );
  await fillIn(page, {
    'Full name': ' Nora  Díaz ',
    'National ID number': '1.020.304.050',
    Phone: takenPhone,
    'Licence number': '1020304050',
    'Licence expiry date': make.dateIn(400),
  });
  await chooseInProfile(page);
  await button(page, 'Save').click();
  await expect(text(page, 'tick the box')).toBeInViewport();
  expect(written).toEqual([]);
  await page.getByRole('checkbox').check();
  await button(page, 'Save').click();
  await expect(text(page, 'Another account has this phone number')).toBeInViewport();

  expect(written).toEqual(['/me/consent', '/media', '/me']);

  await field(page, 'Phone').fill('3001234567');
  await expect(field(page, 'Phone')).toHaveValue('300 123 4567');
  await button(page, 'Save').click();
  await expect(tab(page, 'Vehicles')).toHaveAttribute('aria-selected', 'true');
  await expect(text(page, 'No vehicles yet')).toBeVisible();

  const nora = await server.signIn('nora');
  await expect
    .poll(() => nora.ok.get('/me'))
    .toMatchObject({
      isNew: false,
      fullName: 'Nora Díaz',
      nationalId: '1020304050',
      phone: '+573001234567',
      roles: ['driver', 'owner'],
      licenceCategory: 'C2',
      consents: [{ policyVersion: 'built-in' }],
    });

  await signOut(page);
  await signIn(page, 'nora');
  await expect(tab(page, 'Offers')).toHaveAttribute('aria-selected', 'true');
});

test('acceptance check 3: a capacity of 400 blocks the save', async ({ page, server }) => {
  const make = fixturesFor(server);
  const ana = await make.person('ana');
  await openVehicles(page, 'ana');
  await openNewForm(page, 'Vehicle');
  await fillVehicle(page, make.dateIn(200), { Capacity: '400' });
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a capacity between 500 and 60000 kg')).toBeInViewport();

  await field(page, 'Capacity').fill('10,5');
  await expect(text(page, 'Use whole kilograms')).toBeVisible();
  expect(await vehiclesOf(ana)).toEqual([]);
});

test('acceptance check 4: a saved vehicle is pending review, then a notification says it is approved', async ({
  page,
  server,
}) => {
  const make = fixturesFor(server);
  const ana = await make.person('ana');
  await openVehicles(page, 'ana');
  await openNewForm(page, 'Vehicle');
  await fillVehicle(page, make.dateIn(200));
  await button(page, 'Save').click();

  const card = page.getByRole('button', { name: /ABC123.*Kenworth/ });
  await expect(card).toContainText('Pending review');
  await expect(card).not.toContainText('Waiting to send');
  const [vehicle] = await vehiclesOf(ana);
  expect(vehicle).toMatchObject({ plate: 'ABC123', capacityKg: 10_000, driverId: ana.id });

  await make.approve(vehicle);
  await expect(page.getByRole('status').filter({ hasText: /approved/i })).toContainText('ABC123');
  await expect(card).toContainText('Approved');
});

test('a half-filled form outlives the app, and saved offline it is sent later', async ({
  page,
  context,
  server,
}) => {
  const make = fixturesFor(server);
  const ana = await make.person('ana');
  await openVehicles(page, 'ana');
  await openNewForm(page, 'Trailer');
  await addPhotoTo(page, 'Registration photo');
  await fillIn(page, { 'Trailer plate': 'r-12345', 'Trailer type': 'Plataforma' });
  await button(page, 'Back').click();
  await openNewForm(page, 'Trailer');
  await expect(field(page, 'Trailer type')).toHaveValue('Plataforma');

  await page.reload();
  await tab(page, 'Vehicles').click();
  await openNewForm(page, 'Trailer');
  await expect(field(page, 'Trailer plate')).toHaveValue('R-12345');

  await context.setOffline(true);
  await expect(text(page, 'No connection. You can still save.')).toBeVisible();
  await field(page, 'Capacity').fill('34 000');
  await button(page, 'Save').click();
  const card = page.getByRole('button', { name: /R12345/ });
  await expect(card).toContainText('Waiting to send');

  await context.setOffline(false);
  await expect(card).not.toContainText('Waiting to send');
  const { items } = await ana.ok.get('/trailers');
  expect(items).toMatchObject([{ plate: 'R12345', capacityKg: 34_000, status: 'pending_review' }]);
  await openNewForm(page, 'Trailer');
  await expect(field(page, 'Trailer plate')).toHaveValue('');
});

test('an owner invites a driver by phone, is warned of the review, and sees them agree', async ({
  page,
  newPage,
  server,
}) => {
  const make = fixturesFor(server);
  const ana = await make.driverWithTruck('ana');
  const luis = await make.person('luis', { fullName: 'Luis Pardo Mora', roles: ['driver'] });
  const card = page.getByRole('button', { name: ana.vehicle.plate });
  await openVehicles(page, 'ana');

  await card.click();
  await button(page, 'Save').click();
  await expect(page.getByText('Nothing changed')).toBeVisible();
  await expect(card).toContainText('Approved');

  await card.click();
  await page.getByRole('radio', { name: 'Another driver' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Enter the whole phone number')).toBeVisible();
  await field(page, 'Driver’s phone').fill('300 000 0000');
  await button(page, 'Save').click();
  await expect(text(page, 'No registered driver has this phone number')).toBeVisible();

  await field(page, 'Driver’s phone').fill(luis.user.phone.slice(1));
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('Invite Luis');
  await expect(dialog(page)).not.toContainText('Pardo Mora');
  await button(page, 'Invite driver').click();
  await button(page, 'Save and send to review').click();
  await expect(card).toContainText('Pending review');
  await expect(card).toContainText('Waiting for Luis P. M. to agree');

  const his = await newPage();
  await openVehicles(his, 'luis');
  await expect(text(his, 'Ana María Rojas invites you')).toBeVisible();
  await button(his, 'Agree to drive').click();
  await expect(text(his, 'You drive')).toBeVisible();
  await expect(text(page, 'Waiting for Luis')).toBeHidden();
  await expect.poll(() => vehiclesOf(luis)).toMatchObject([{ driverId: luis.id }]);
});

test('a vehicle’s form merges with another phone’s save, and shows both values of a clash', async ({
  page,
  context,
  server,
}) => {
  const make = fixturesFor(server);
  const ana = await make.person('ana');
  const { id, plate } = await make.vehicle(ana);
  const card = page.getByRole('button', { name: plate });
  const clash = page.getByRole('alert').filter({ hasText: 'Saved now' });
  async function saveElsewhere(changes) {
    const [vehicle] = await vehiclesOf(ana);
    await ana.ok.put(`/vehicles/${id}`, { ...editableIn('vehicle', vehicle), ...changes });
  }
  async function expectSaved(fields) {
    await button(page, 'Save').click();
    await expect.poll(() => vehiclesOf(ana)).toMatchObject([fields]);
    await expect(field(page, 'Brand')).toHaveCount(0);
    await card.click();
  }
  await openVehicles(page, 'ana');

  await card.click();
  await fillIn(page, { Brand: 'Hino' });
  await saveElsewhere({ capacityKg: 12_000 });
  await expectSaved({ brand: 'Hino', capacityKg: 12_000 });

  await fillIn(page, { Brand: 'Mack' });
  await saveElsewhere({ brand: 'Volvo' });
  await button(page, 'Save').click();
  await expect(clash).toContainText(/Volvo.*Mack/);
  await button(page, 'Brand: Use mine').click();
  await expectSaved({ brand: 'Mack' });

  await fillIn(page, { Capacity: '11.000' });
  await button(page, 'Back').click();
  await card.click();
  await expect(text(page, 'We kept the changes')).toBeVisible();
  await saveElsewhere({ capacityKg: 13_000, modelYear: 2020 });
  await page.reload();
  await tab(page, 'Vehicles').click();
  await card.click();
  await expect(clash).toContainText(/13000 kg.*11.000 kg/);
  await expect(field(page, 'Model year')).toHaveValue('2020');
  await button(page, 'Capacity: Use mine').click();
  await expectSaved({ capacityKg: 11_000, modelYear: 2020 });

  await context.setOffline(true);
  await fillIn(page, { 'Insurance expiry date': make.dateIn(100), Brand: 'Foton' });
  await button(page, 'Save').click();
  await expect(card).toContainText('Waiting to send');
  await saveElsewhere({ insuranceExpiry: make.dateIn(200) });
  await context.setOffline(false);
  await expect(card).toContainText('Someone else changed this too');
  await card.click();
  await expect(clash).toBeInViewport();
  await button(page, 'Insurance expiry date: Keep saved').click();
  await expectSaved({ brand: 'Foton', insuranceExpiry: make.dateIn(200) });
  await expect(field(page, 'Brand')).toHaveValue('Foton');
  await expect(text(page, 'We kept the changes')).toBeHidden();
});

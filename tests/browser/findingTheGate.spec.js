import { testCard } from '../support/pictures.js';
import { SITES } from '../support/sites.js';
import { signIn, text } from './support/app.js';
import {
  button,
  expect,
  expectAccessible,
  expectPicture,
  field,
  fillIn,
  link,
  openConsole,
  region,
  tableRows,
  test,
  typedOffer,
} from './support/console.js';
import { IN_BOGOTA, openService } from './support/trips.js';

test('a shipper’s earlier site fills a new offer, and is questioned when its town changes', async ({
  page,
  make,
}) => {
  await make.offer(SITES);
  await openConsole(page, 'offers');
  await link(page, 'New offer').click();
  const { 'Origin town': origin, ...typed } = typedOffer(make.dateIn(2));
  await fillIn(page, typed);
  await fillIn(page, {
    'Load at an earlier site…': 'Bodega Fontibón · Calle 17 # 96-45 · Bogotá',
    'Deliver to an earlier site…': 'Obra Guayabal · Carrera 52 # 10-70 · Medellín',
  });
  await expect(field(page, 'Origin town')).toHaveValue('Bogotá');

  await fillIn(page, { 'Destination town': 'Tunja', 'Advance (COP)': '500 USD' });
  await expect(page.getByText('This site was entered for Medellín')).toBeVisible();
  await button(page, 'Clear site').click();
  await page.getByText('Where to deliver').click();
  await fillIn(page, { 'Delivery address': 'Calle 1 # 2-3', 'Delivery latitude': '5,54' });
  await page.getByText('Where to deliver').click();
  await button(page, 'Publish').click();
  await expect(field(page, 'Advance (COP)')).toHaveAccessibleDescription(/another currency/);
  await expect(page.getByText('Enter both the latitude and the longitude')).toBeVisible();
  await expectAccessible(page);

  await fillIn(page, { 'Advance (COP)': '500.000', 'Delivery longitude': '-73,36' });
  await button(page, 'Publish').click();
  await expect(tableRows(page).first()).toContainText(/Bogotá → Tunja.*Load #10002/);
  expect((await (await make.agent()).ok.get('/ops/offers')).items[0]).toMatchObject({
    pickupSite: SITES.pickupSite,
    deliverySite: { name: null, address: 'Calle 1 # 2-3', lat: 5.54, lng: -73.36 },
    advanceAmount: '500000',
    paymentDays: 5,
  });
});

test('a driver has the gate, the arrival and an attached manifest without signal', async ({
  page,
  newPage,
  make,
}) => {
  const service = await make.service(await make.driverWithTruck('ana'), 'in_transit', SITES);
  await openConsole(page, `trips/${service.id}`);
  await expect(region(page, 'Arrival')).toContainText(/On time.*Estimated at departure/);
  await field(page, 'Pages of the manifest').setInputFiles(
    ['1.jpg', '2.jpg'].map((name) => ({ name, mimeType: 'image/jpeg', buffer: testCard() })),
  );
  await expect(region(page, 'Manifest')).toContainText('Page 2');

  const phone = await newPage({ ...IN_BOGOTA, viewport: { width: 390, height: 844 } });
  await signIn(phone, 'ana');
  await openService(phone, service);
  await expect(text(phone, 'Saved on this phone. It opens without signal.')).toBeVisible();
  await phone.context().setOffline(true);
  await expect(phone.getByTestId('service-summary')).toContainText(
    /Next stop: delivery.*Carrera 52 # 10-70.*Estimated arrivalOn time/,
  );
  await phone.evaluate(() => {
    window.opened = [];
    window.open = (address) => window.opened.push(address);
  });
  await button(phone, 'Navigate to Medellín').click();
  await button(phone, 'Call Nubia Cárdenas').click();
  expect(await phone.evaluate(() => window.opened)).toEqual([
    expect.stringContaining('destination=6.2154,-75.5851'),
    'tel:+573205550177',
  ]);
  await phone.getByRole('button', { name: /Manifest, page 2 of 2/ }).click();
  await expectPicture(phone.getByRole('dialog').locator('img'));
});

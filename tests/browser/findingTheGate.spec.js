import { SITES } from '../support/sites.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  fillIn,
  link,
  openConsole,
  tableRows,
  test,
  typedOffer,
} from './support/console.js';

test('a shipper’s earlier site fills a new offer, and is questioned when its town changes', async ({
  page,
  make,
}) => {
  await make.offer(SITES);
  await openConsole(page);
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

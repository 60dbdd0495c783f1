import { dialog } from './support/app.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  fillIn,
  goTo,
  link,
  loseNextAnswer,
  openConsole,
  search,
  tableRows,
  test,
  typedOffer,
} from './support/console.js';

const storedOffers = async (make) => (await (await make.agent()).ok.get('/ops/offers')).items;

test('an offer is published in the region’s time, then edited and withdrawn', async ({
  page,
  make,
}) => {
  const day = make.dateIn(2);
  await openConsole(page, 'offers');
  await expect(page.getByText('No open offers')).toBeVisible();
  await link(page, 'New offer').click();

  await button(page, 'Publish').click();
  await expect(field(page, 'Origin town')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await fillIn(page, typedOffer(day));
  await expect(field(page, 'Distance (km)')).toHaveValue('');
  await expect(field(page, 'Distance (km)')).toHaveAccessibleDescription(/~439 km, ~13 h 30/);
  const deadline = await field(page, 'Deliver by').inputValue();
  await fillIn(page, { 'Deliver by': `${day}T12:00` });
  await expect(page.getByText('No truck could deliver by then')).toBeVisible();
  await fillIn(page, { 'Deliver by': `${day}T22:00` });
  await expect(page.getByText('The deadline is tight')).toBeVisible();
  await fillIn(page, { 'Deliver by': deadline });

  await field(page, 'Destination town').fill('rionegro');
  await expect(field(page, 'Destination latitude')).toHaveValue('');
  await page.getByRole('option', { name: /Rionegro ?, Santander/ }).click();
  await fillIn(page, { 'Distance (km)': '418,5' });
  await button(page, 'Publish').click();

  await expect(tableRows(page)).toContainText([/Bogotá → Rionegro, Santander.*08:00.*\$2,500,000/]);
  await expectAccessible(page);
  expect(await storedOffers(make)).toMatchObject([
    {
      originCity: 'Bogotá',
      originLat: 4.6097,
      destDepartment: 'Santander',
      distanceKm: 418.5,
      weightKg: 8000,
      payAmount: '2500000',
      shipperPhone: '+573109876543',
      pickupFrom: `${day}T13:00:00.000Z`,
    },
  ]);

  await tableRows(page).getByRole('link').click();
  await expect(field(page, 'Pickup from')).toHaveValue(`${day}T08:00`);
  await expect(field(page, 'Shipper phone')).toHaveValue('+57 310 987 6543');
  await expect(field(page, 'Pay (COP)')).toHaveAccessibleDescription('$2,500,000');
  await fillIn(page, { 'Pay (COP)': '2.700.000' });
  await button(page, 'Save changes').click();
  await expect(tableRows(page)).toContainText(['$2,700,000']);

  await tableRows(page).getByRole('link').click();
  await expect(field(page, 'Pay (COP)')).toHaveValue('2700000');
  await button(page, 'Withdraw').click();
  await button(dialog(page), 'Withdraw offer').click();
  await expect(page.getByText('No open offers')).toBeVisible();
  await button(page, 'Withdrawn').click();
  await expect(tableRows(page)).toHaveCount(1);
});

test('a publish whose answer is lost keeps the form, and a second try makes no second offer', async ({
  page,
  make,
}) => {
  await openConsole(page, 'offers/new');
  await fillIn(page, typedOffer(make.dateIn(2)));
  await loseNextAnswer(page, '**/ops/offers');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('did not answer');

  await goTo(page, 'Benefits');
  await page.goto('/console/offers/new');
  await expect(field(page, 'Pay (COP)')).toHaveValue('$ 2.500.000');
  await button(page, 'Publish').click();
  await expect(page.getByText('Published: Bogotá → Medellín · Load #10001.')).toBeVisible();
  expect(await storedOffers(make)).toHaveLength(1);

  await link(page, 'New offer').click();
  await expect(field(page, 'Pay (COP)')).toHaveValue('');
});

test('an edit that crosses a colleague’s shows their change, and undoes nothing', async ({
  page,
  make,
}) => {
  const offer = await make.offer();
  await openConsole(page, `offers/${offer.id}`);
  await fillIn(page, { 'Pay (COP)': '3000000' });
  await (await make.agent()).ok.patch(`/ops/offers/${offer.id}`, { weightKg: 9000 });

  await button(page, 'Save changes').click();
  await expect(page.getByText('A colleague’s change was kept')).toContainText(
    'Weight: 8,000 kg → 9,000 kg',
  );
  await expect(tableRows(page)).toHaveCount(1);
  expect(await storedOffers(make)).toMatchObject([{ weightKg: 9000, payAmount: '3000000' }]);

  await tableRows(page).getByRole('link').click();
  await fillIn(page, { 'Advance (COP)': '2000000' });
  await (await make.agent()).ok.patch(`/ops/offers/${offer.id}`, { payAmount: '1500000' });
  await button(page, 'Save changes').click();
  await expect(field(page, 'Advance (COP)')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Pay (COP)')).toHaveValue('1500000');
});

test('a draft shows both values of a clash after a reload, and warns that a driver accepted', async ({
  page,
  make,
}) => {
  const { id } = await make.offer();
  const driver = await make.driverWithTruck();
  const clash = page.getByRole('alert');
  await openConsole(page, `offers/${id}`);
  await fillIn(page, { 'Pay (COP)': '2.000.000', 'Cargo type': 'Cemento' });
  const theirs = { payAmount: '2800000', cargoType: 'Arroz' };
  const offer = await (await make.agent()).ok.patch(`/ops/offers/${id}`, theirs);

  await page.reload();
  await expect(clash).toContainText(/Cargo.*Arroz.*Cemento/);
  await expect(clash).toBeInViewport();
  await expect(button(page, 'Save changes')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Keep saved').dblclick();
  await expect(clash).toContainText(/Pay.*2,800,000.*2,000,000/);
  await button(page, 'Use mine').click();
  await expect(field(page, 'Cargo type')).toHaveValue('Arroz');

  const { body: service } = await make.tryAccept(driver, offer);
  const agreed = async () => (await driver.ok.get(`/services/${service.id}`)).offer;
  await button(page, 'Save changes').click();
  await expect(clash).toContainText(/A driver accepted.*2,800,000.*2,000,000/);
  expect(await agreed()).toMatchObject(theirs);
  await page.reload();
  await button(page, 'Keep my change anyway').click();
  await button(page, 'Save changes').click();
  await expect.poll(agreed).toMatchObject({ payAmount: '2000000', cargoType: 'Arroz' });
});

test('the list is paged and searched on the server, and says when it cannot load', async ({
  page,
  make,
}) => {
  await make.offer({ destCity: 'Túquerres' });
  await Promise.all(Array.from({ length: 51 }, () => make.offer()));
  await page.route('**/ops/offers?*', (route) => route.abort());
  await openConsole(page, 'offers');
  await expect(page.getByRole('alert')).toContainText('did not answer');
  await page.unroute('**/ops/offers?*');
  await page.reload();

  await expect(tableRows(page)).toHaveCount(50);
  await button(page, 'Next').click();
  await expect(tableRows(page)).toHaveCount(2);
  const openFirst = () => tableRows(page).getByRole('link').first().click();
  await openFirst();
  await page.goBack();
  await expect(tableRows(page)).toHaveCount(2);
  await goTo(page, 'Offers');
  await expect(tableRows(page)).toHaveCount(50);
  await button(page, 'Next').click();

  await search(page, 'tuquerres');
  await expect(tableRows(page)).toHaveText([/Túquerres/]);
  await openFirst();
  await page.reload();
  await link(page.getByRole('main'), 'Offers').click();
  await expect(tableRows(page)).toHaveText([/Túquerres/]);
  await expect(page.getByRole('searchbox')).toHaveValue('tuquerres');
});

test('a benefit is added, edited and ended', async ({ page, make }) => {
  const driver = await make.person();
  const seenByDriver = async () => (await driver.ok.get('/benefits')).items;
  await openConsole(page, 'benefits');
  await button(page, 'New benefit').click();
  await fillIn(dialog(page), {
    Partner: 'Llantas del Sur',
    Category: 'Tyres',
    Discount: '10% en llantas',
    Code: 'SUR10',
    'Valid until': make.dateIn(-2),
    Instructions: 'Muestra el código.',
  });
  await button(dialog(page), 'Save').click();
  await expect(field(page, 'Valid until')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await button(page, 'New benefit').click();
  await fillIn(dialog(page), { 'Valid until': make.dateIn(30) });
  await button(dialog(page), 'Save').click();
  await button(page, 'Edit').click();
  await fillIn(dialog(page), { Code: 'SUR15' });
  const [added] = await seenByDriver();
  await (
    await make.agent()
  ).ok.put(`/ops/benefits/${added.id}`, { ...added, code: 'SUR12', instructions: 'Sin cita.' });
  await button(dialog(page), 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/Code.*SUR12.*SUR15/);
  await expect(field(page, 'Instructions')).toHaveValue('Sin cita.');
  await button(page, 'Use mine').click();
  await button(dialog(page), 'Save').click();
  await expect(tableRows(page)).toHaveText([/Llantas del Sur.*SUR15/]);
  expect(await seenByDriver()).toMatchObject([{ category: 'tyres', code: 'SUR15' }]);

  await button(page, 'End').click();
  await button(dialog(page), 'End benefit').click();
  await expect(page.getByText('No current benefits')).toBeVisible();
  expect(await seenByDriver()).toEqual([]);
});

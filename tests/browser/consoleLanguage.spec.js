import {
  button,
  expect,
  expectAccessible,
  field,
  fillIn,
  link,
  region,
  search,
  test,
} from './support/console.js';

test.use({ locale: 'es-CO' });

test('the console speaks the browser’s language, until the agent chooses the other', async ({
  page,
  make,
}) => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver);
  await make.person('holder', { phone: '+573001234567', nationalId: '1020304050' });
  await page.goto(`/console/offers/${service.offerId}`);
  await button(page, 'Entrar como agente de prueba').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  await fillIn(page, { 'Peso (kg)': '12.000', 'Pago (COP)': '2.800.000' });
  await button(page, 'Guardar cambios').click();
  await expect(field(page, 'Peso (kg)')).toHaveAccessibleDescription(/supera la capacidad/);
  await expectAccessible(page);

  await button(page, 'English').click();
  await expect(page.getByRole('alert')).toContainText('over this vehicle’s capacity');
  await fillIn(page, { 'Weight (kg)': '8.000' });
  await button(page, 'Save changes').click();
  await expect(region(page, 'Timeline')).toContainText('Pay: $2,500,000 → $2,800,000');
  await page.reload();
  await expect(button(page, 'Sign out')).toBeVisible();

  await button(page, 'Español').click();
  await expect(region(page, 'Línea de tiempo')).toContainText('Pago: $ 2.500.000 → $ 2.800.000');
  await link(page, 'Personas').click();
  await search(page, '1.020.304.050');
  await expect(page.getByRole('main')).toContainText(/Cédula.*\+57 300 123 45671\.020\.304\.050/);
});

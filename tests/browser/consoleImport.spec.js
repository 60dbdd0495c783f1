import { gridOf, loadRow, manyLoads, textOf, workbookOf } from '../support/sheets.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  fillIn,
  link,
  loseNextAnswer,
  openConsole,
  tableRows,
  test,
} from './support/console.js';

const storedOffers = async (make) =>
  (await (await make.agent()).ok.get('/ops/offers?limit=200')).items;
const line = (page, number) => page.getByRole('rowgroup', { name: `Line ${number}`, exact: true });
const chooseFile = (page, name, buffer) =>
  page.locator('input[type=file]').setInputFiles({ name, mimeType: '', buffer });

async function enter(control, text) {
  await control.fill(text);
  await control.press('Enter');
}

test('the good rows of a Windows CSV go ahead, and the others are corrected in place', async ({
  page,
  make,
}) => {
  const rows = [{}, { destCity: 'Rionegro', weightKg: '10,5' }, {}].map((each) =>
    loadRow(make, each),
  );
  await openConsole(page, 'offers');
  await link(page, 'Import loads').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download the template').click();
  expect((await download).suggestedFilename()).toBe('loads.xlsx');

  await chooseFile(page, 'lunes.csv', Buffer.from(textOf(gridOf(rows), ';'), 'latin1'));
  await expect(page.getByRole('alert')).toContainText('The accents on line 2 cannot be read');
  await button(page, 'Read it as Windows Excel').click();
  await expect(line(page, 2)).toContainText(
    /Bogotá → Medellín.*Azúcar.*08:00 – 14:30.*Ingenio Peña/,
  );
  await expect(field(line(page, 3), 'destCity')).toHaveAccessibleDescription(/Several towns/);
  await expectAccessible(page);
  await button(page, 'Publish 2 loads').click();
  await expect(page.getByText('2 loads published.')).toBeVisible();
  await expect(field(page, 'cargoType')).toBeDisabled();

  await enter(field(line(page, 3), 'destCity'), 'Rionegro, Antioquia');
  await enter(field(line(page, 3), 'weightKg'), '10.500');
  await expect(line(page, 3)).toContainText(/10,500 kg.*Ready/);
  await button(page, 'Publish 1 load').click();
  await expect(page.getByText('1 load published. 2 loads were already published.')).toBeVisible();
  await expect(tableRows(page)).toHaveCount(3);
});

test('pasted rows are matched once for their shipper, and a changed one is held back', async ({
  page,
  make,
}) => {
  const { payAmount, shipperName, shipperPhone, ...rest } = loadRow(make);
  async function paste(Flete) {
    await link(page, 'Import loads').click();
    await page
      .getByLabel('Or paste rows')
      .fill(textOf(gridOf([{ ...rest, Flete, Pedido: 'OC-7' }]), '\t'));
    await button(page, 'Preview').click();
    await enter(field(page, 'Shipper name'), shipperName);
  }
  await openConsole(page, 'offers');
  await paste(payAmount);
  await fillIn(page, { Flete: 'Pay (COP)', Pedido: 'Customer reference' });
  await enter(field(page, 'Shipper phone'), shipperPhone);
  await button(page, 'Publish 1 load').click();

  await paste('$ 2.700.000');
  await expect(line(page, 2)).toContainText(/\$2,700,000.*Held back.*already published/);
  await expect(button(page, 'Publish 0 loads')).toBeDisabled();
  await page.getByRole('link', { name: /^Open load/ }).click();
  await page.goBack();
  await field(page, 'Publish line 2').check();
  await button(page, 'Publish 1 load').click();
  await expect(page.getByText('1 load published.')).toBeVisible();
  expect((await storedOffers(make)).map((offer) => offer.payAmount).sort()).toEqual([
    '2500000',
    '2700000',
  ]);
});

test('a dropped workbook is published once, although the first answer is lost', async ({
  page,
  make,
}) => {
  await openConsole(page, 'offers/import');
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'semana.xlsx'));
      return transfer;
    },
    [...workbookOf({ Cargas: gridOf(manyLoads(make, 60)) })],
  );
  await page.getByText('Drop a CSV or XLSX file here').dispatchEvent('drop', { dataTransfer });
  await button(page, 'Next').click();
  await field(page, 'Publish line 61').uncheck();

  await loseNextAnswer(page, '**/ops/offers/import');
  await page.route('**/ops/offers/import', async (route) => {
    await expect(page.getByRole('progressbar', { name: 'Publishing…' })).toBeVisible();
    await route.fallback();
  });
  await button(page, 'Publish 59 loads').click();
  await expect(page.getByText('59 loads were already published.')).toBeVisible();
  expect(await storedOffers(make)).toHaveLength(59);
});

test('an offer is duplicated for several trucks', async ({ page, make }) => {
  const offer = await make.offer({ manifestNumber: 'M-1', pickupSite: { name: 'Bodega 4' } });
  await openConsole(page, `offers/${offer.id}`);
  await link(page, 'Duplicate').click();
  await field(page, 'Trucks').fill('2');
  await button(page, 'Publish').click();
  await expect(page.getByText(/^Published for 2 trucks/)).toBeVisible();
  const kept = ({ pickupSite, manifestNumber }) => [pickupSite.name, manifestNumber];
  expect((await storedOffers(make)).map(kept)).toEqual([
    ['Bodega 4', null],
    ['Bodega 4', null],
    ['Bodega 4', 'M-1'],
  ]);
});

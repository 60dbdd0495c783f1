import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { truckOn } from '../support/desk.js';
import { HOUR } from '../support/fixtures.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  fillIn,
  link,
  loseNextAnswer,
  openConsole,
  region,
  tableRows,
  test,
} from './support/console.js';

const linesOf = (page) =>
  page.getByRole('list', { name: 'What needs an agent' }).getByRole('listitem');

test('the console opens on the queue, where an agent sees a trouble through', async ({
  page,
  context,
  server,
  make,
}) => {
  const truck = await truckOn({ server, make });
  await truck.passes('Honda');
  await make.offer({
    pickupFrom: make.timeIn(3 * HOUR),
    pickupTo: make.timeIn(5 * HOUR),
    shipperName: 'Molinos Sur',
  });
  server.clock.advance(2 * HOUR);
  await openConsole(page);
  const lineOn = (tab) => linesOf(tab).filter({ hasText: truck.vehicle.plate });
  const line = lineOn(page);
  await expect(linesOf(page).first()).toContainText(/Silent truck.*2 h.*Honda/);
  await expect(line.getByRole('link', { name: 'Call' })).toHaveAttribute(
    'href',
    `tel:${truck.driver.user.phone}`,
  );
  await expect(linesOf(page).filter({ hasText: 'Molinos Sur' })).toContainText(
    'Nobody has taken it',
  );
  await expectAccessible(page);

  const otherDesk = await context.newPage();
  await otherDesk.goto('/console/');
  await button(line, 'Take').click();
  await button(line, 'Snooze').click();
  const dialog = page.getByRole('dialog');
  await field(dialog, 'Note (optional)').fill('No contesta');
  await loseNextAnswer(page, '**/ops/queue/*/actions');
  await button(dialog, 'Snooze').click();
  await expect(dialog.getByRole('alert')).toBeVisible();
  await button(dialog, 'Snooze').click();
  await expect(dialog).toBeHidden();
  await expect(lineOn(otherDesk)).toHaveCount(0);

  await button(page, 'Mine (1)').click();
  await expect(line.getByRole('blockquote')).toHaveText(/No contesta/);
  await line.getByRole('link', { name: truck.vehicle.plate }).click();
  await expect(region(page, 'Timeline')).toContainText(
    /Assigned.*Ana María Rojas.*Silent truck: snoozed.*No contesta/,
  );

  await truck.passes('La Dorada');
  await page.goBack();
  await expect(page.getByText('You have taken nothing')).toBeVisible();
});

test('a key finds a load, and the filtered list of services is exported', async ({
  page,
  make,
}) => {
  const { driver } = await make.ownerAndDriver({ plate: 'KLM482' });
  await make.service(driver, 'delivered', { shipperName: 'Café Ñapa', customerReference: 'OC-45' });
  await make.service(driver);
  await openConsole(page);

  await page.keyboard.press('/');
  await page.keyboard.type('mora luis');
  await expect(page.getByRole('option')).toHaveText([/^Luis Pardo Mora/, /Assigned/, /Delivered/]);
  await expectAccessible(page);
  await page.getByRole('combobox').fill('oc45');
  await page.keyboard.press('Enter');
  await expect(region(page, 'People')).toContainText('Café Ñapa');

  await link(page.getByRole('main'), 'Trips').click();
  await button(page, 'Filters').click();
  await fillIn(page, {
    Shipper: 'napa',
    Status: 'Delivered',
    From: make.dateIn(0),
    To: make.dateIn(-1),
  });
  await button(page, 'Apply').click();
  await expect(page.getByText('The last date cannot be before the first')).toBeVisible();
  await field(page, 'To').fill(make.dateIn(2));
  await button(page, 'Apply').click();
  await expect(tableRows(page)).toHaveText([/KLM482.*Delivered/]);

  const downloading = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const file = readFileSync(await (await downloading).path());
  expect(parse(file, { bom: true, delimiter: ';', columns: true })).toMatchObject([
    { Shipper: 'Café Ñapa', Plate: 'KLM482', Balance: '2500000' },
  ]);
});

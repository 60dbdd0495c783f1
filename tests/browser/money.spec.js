import { dialog, signIn, tab, text } from './support/app.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  fillIn,
  loseNextAnswer,
  openConsole,
  region,
  tableRows,
  test,
} from './support/console.js';

test('an agent pays several services once, though another pays too and an answer is lost', async ({
  page,
  make,
}) => {
  const owner = await make.driverWithTruck();
  const [first, second] = [
    await make.service(owner, 'delivered'),
    await make.service(owner, 'delivered'),
  ];
  const accountOf = ({ id }) => owner.ok.get(`/services/${id}/account`);
  await openConsole(page, 'payments');
  await page.getByLabel('Select all on this page').check();
  await expectAccessible(page);
  await button(page, 'Record 2 payments').click();
  await expect(dialog(page)).toContainText('$5,000,000');

  await make.entry(first, 'payment', '500000');
  const record = button(dialog(page), 'Record 2 payments');
  await record.click();
  await expect(dialog(page)).toContainText('The account changed since you saw it');
  await expect(dialog(page)).toContainText('$4,500,000');
  await loseNextAnswer(page, '**/ops/payments');
  await record.click();
  await expect.poll(async () => (await accountOf(second)).balance).toBe('0');
  await record.click();
  await expect(dialog(page)).toBeHidden();
  await expect(page.getByText('Nothing is due')).toBeVisible();
  for (const service of [first, second]) expect((await accountOf(service)).paid).toBe('2500000');

  await page.goto(`/console/trips/${first.id}`);
  const balance = tableRows(region(page, 'Account')).last();
  await button(page, 'Reverse Payment, $500,000').click();
  await field(page, 'Note').fill('The transfer bounced');
  await button(dialog(page), 'Reverse').click();
  await expect(balance).toContainText('$500,000');
  await button(page, 'Add entry').click();
  await fillIn(dialog(page), { Kind: 'Deduction', Amount: '$ 40.000', Note: 'Two broken bags' });
  await button(dialog(page), 'Add entry').click();
  await expect(balance).toContainText('$460,000');

  await button(page, 'Record payment').click();
  await make.entry(first, 'payment', '60000');
  await button(dialog(page), 'Record payment').click();
  await expect(field(page, 'Amount')).toHaveValue('400,000');
  await button(dialog(page), 'Record payment').click();
  await expect(balance).toHaveText('Balance$0');
});

test('an owner is told of a debt before deleting the account, and asks about an entry offline', async ({
  newPage,
  make,
}) => {
  const service = await make.service(await make.driverWithTruck('ana'), 'delivered');
  await make.entry(service, 'deduction', '40000', { note: 'Two broken bags' });
  await make.entry(service, 'payment', '1000000');
  const phone = await newPage({ viewport: { width: 390, height: 844 } });
  await signIn(phone, 'ana');
  await tab(phone, 'Account').click();
  await button(phone, 'Delete account').click();
  await expect(dialog(phone)).toContainText('You are still owed $1,460,000');
  await button(dialog(phone), 'Keep my account').click();

  await expect(text(phone, '$1,460,000 owed to you')).toBeVisible();
  await phone.context().setOffline(true);
  await text(phone, 'Earnings').click();
  await phone
    .getByRole('button', { name: /: Paid\s\$1,000,000 · Not\syet\sdue\s\$1,460,000/ })
    .click();
  await expect(button(phone, 'Show all')).toBeVisible();
  await phone.getByTestId(`account-${service.id}`).click();
  await expect(phone.getByTestId('balance')).toContainText('$1,460,000');
  await text(phone, 'Two broken bags').click();
  await expect(phone.getByTestId('attached-service')).toContainText('Bogotá to Medellín');
  await expect(phone.getByRole('textbox')).toHaveValue(/^About “Deduction”, -\$40,000/);
});

import { screen } from '@testing-library/react-native';
import { launchApp, openTab, see, tap } from './support/app';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

test('an owner goes from the chart to a service’s account, and sees a payment come in', async () => {
  const { make } = server;
  const service = await make.service(await make.driverWithTruck('ana'), 'delivered');
  await make.entry(service, 'deduction', '40000');
  await launchApp(server, { as: 'ana' });
  await openTab('My services');
  await tap('Earnings');
  await tap(/: Not\syet\sdue\s\$\s?2,460,000/);
  await see('Show all');
  await tap(/Bogotá to Medellín/);
  await see('No payment has been recorded yet.');

  await make.entry(service, 'payment', '2460000');
  await see('Total paid');
  expect(screen.getByTestId('balance')).toHaveTextContent(/Paid\$\s?0/);
});

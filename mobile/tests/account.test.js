import { screen } from '@testing-library/react-native';
import { launchApp, openTab, see, tap } from './support/app';
import { hardware } from './support/hardware';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

test('a benefit shows its code and instructions, and the code can be copied', async () => {
  await server.make.person('ana');
  await server.make.benefit();
  await launchApp(server, { as: 'ana' });
  await openTab('Benefits');
  await tap(/menos por galón/);
  await see('Muestra el código antes de tanquear.');
  await tap('Copy code');
  await see('Code copied');
  expect(hardware.clipboard).toBe('RUTA400');
  await tap('Close');
  await openTab('Account');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Stay signed in');
  expect(screen.queryByText('Sign in with Google')).toBeNull();
});

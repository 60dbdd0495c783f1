import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answer, launchApp, openTab, see, tap, type, untilGone } from './support/app';
import { hardware } from './support/hardware';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

test('Benefits goes from failed to empty to a code that can be copied', async () => {
  await server.make.person('ana');
  const app = await launchApp(server, {
    as: 'ana',
    intercept: ({ path }) => (path.startsWith('/benefits') ? { status: 500 } : undefined),
  });
  await openTab('Benefits');
  await see('This did not load');
  app.link.intercept = () => {};
  await see('No benefits available now');

  await server.make.benefit();
  await app.setActive(true);
  await tap(/menos por galón/);
  await see('Muestra el código antes de tanquear.');
  await tap('Copy code');
  await see('Code copied');
  expect(hardware.clipboard).toBe('RUTA400');
});

test('a profile edited offline shows at once, and a refusal keeps the input to correct', async () => {
  const { phone: takenPhone } = (await server.make.person()).user;
  const bea = await server.make.person('bea', { licenceExpiry: server.make.dateIn(30) });
  const app = await launchApp(server, { as: 'bea' });
  await openTab('Account');
  await see(/^Licence expires on/);
  await app.setOffline(true);
  await see(/^No connection/);

  await tap('Edit profile');
  await type('Full name', 'Beatriz Luna');
  await type('Phone', takenPhone);
  await tap('Save');
  await see('Beatriz Luna');
  await see('Waiting to send');

  await app.setOffline(false);
  await see('Your last change was not saved');
  await tap('Edit profile');
  await see(/Another account has this phone number/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Beatriz Luna');
  for (const [text, caret] of [
    ['300 55 0101', 4],
    ['300 555 0101', 5],
  ]) {
    const selection = { start: caret, end: caret };
    fireEvent(screen.getByLabelText('Phone'), 'change', { nativeEvent: { text, selection } });
    await type('Phone', text);
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue(text);
  }
  await tap('Save');
  await waitFor(async () =>
    expect(await bea.ok.get('/me')).toMatchObject({
      fullName: 'Beatriz Luna',
      phone: '+573005550101',
    }),
  );
});

test('signing out asks first, works offline and empties the phone', async () => {
  await server.make.person('cris');
  const app = await launchApp(server, { as: 'cris' });
  await openTab('Account');
  await tap('Sign out');
  await tap('Stay signed in');
  await untilGone('Sign out?');
  expect(hardware.keychain.size).toBe(1);

  await app.setOffline(true);
  await tap('Sign out');
  await answer('Sign out?', 'Sign out');
  await see('Sign in with Google');
  await see(/server cannot be reached/);
  await waitFor(() => expect(hardware.keychain.size).toBe(0));
  expect(hardware.database.all('SELECT * FROM records')).toEqual([]);
});

test('the account cannot be deleted during a service, and can after it', async () => {
  const dora = await server.make.driverWithTruck('dora');
  const service = await server.make.service(dora);
  const app = await launchApp(server, { as: 'dora' });
  const statusOnPhone = () => app.core.store.getState().records.trip?.[service.id]?.status;
  await waitFor(() => expect(statusOnPhone()).toBe('assigned'));
  await openTab('Account');
  await tap('Delete account');
  await see(/Finish or cancel your active services/);
  await tap('OK');
  await untilGone('The account cannot be deleted now');

  await dora.ok.post(`/services/${service.id}/cancel`, server.make.cancelInput());
  await waitFor(() => expect(statusOnPhone()).toBe('cancelled'));
  await tap('Delete account');
  await answer('Delete your account?', 'Delete account');
  await see('Sign in with Google');
  expect((await server.signIn('dora')).isNew).toBe(true);
});

test('a session that the server has ended returns to Sign-in, which says why', async () => {
  const eva = await server.make.person('eva');
  const app = await launchApp(server, { as: 'eva', language: 'es' });
  await openTab('Cuenta');
  await eva.ok.delete('/me');
  await app.setActive(true);
  await see('Se cerró tu sesión');
  expect(screen.queryByText('Ana María Rojas')).toBeNull();
});

import { fixturesFor } from '../support/fixtures.js';
import { rememberRecords } from '../support/restorable.js';
import { button, dialog, signIn, text } from './support/app.js';
import * as desk from './support/console.js';
import { expect, test } from './support/test.js';
import { addTripPhoto, expectStatus, IN_BOGOTA, openService, takeStep } from './support/trips.js';

test.use({ ...IN_BOGOTA, serverOptions: { env: { CANCELLATIONS_PER_DAY: '1' } } });

test('an agent puts back a service that a restore lost, and lifts a limit', async ({
  page: phone,
  newPage,
  server,
}) => {
  const make = fixturesFor(server);
  const [driver, quitter] = [await make.driverWithTruck('ana'), await make.driverWithTruck()];
  await quitter.ok.post(`/services/${(await make.service(quitter)).id}/cancel`, make.cancelInput());
  await make.tryAccept(quitter, await make.offer());
  const agent = await newPage(desk.DESK);
  await Promise.all([signIn(phone, 'ana'), desk.openConsole(agent, 'alerts')]);
  const goBack = await rememberRecords(server);

  const service = await make.service(driver);
  const statusOnServer = async () => (await driver.get(`/services/${service.id}`)).body.status;
  await openService(phone, service);
  await takeStep(phone, 'en_route_pickup');
  await takeStep(phone, 'loading');
  await addTripPhoto(phone, 'loading');
  await takeStep(phone, 'in_transit');
  await expect.poll(statusOnServer).toBe('in_transit');
  await phone.context().setOffline(true);
  await goBack();
  await phone.context().setOffline(false);

  await test.step('the agent sees what the phone holds, and puts it back', async () => {
    const reported = async () =>
      (await (await make.agent()).ok.get('/ops/unplaced')).items[0]?.entries.length;
    await expect.poll(reported).toBe(4);
    await expectStatus(phone, 'In transit');
    await agent.reload();
    const lost = agent.getByRole('region', { name: /Bogotá.*Medellín/ });
    await expect(lost).toContainText('The offer was published after the backup');
    await desk.expectPicture(lost.locator('img'));
    await desk.expectAccessible(agent);
    await button(lost, 'Put it back').click();
    await button(dialog(agent), 'Put it back').click();
    await expect.poll(statusOnServer).toBe('in_transit');
    await expect.poll(reported).toBeUndefined();
  });

  await test.step('the agent lets a driver accept again', async () => {
    await expect(desk.tableRows(agent)).toContainText('Cancellations in 24 hours');
    await button(agent, 'Lift limit').click();
    await button(dialog(agent), 'Lift limit').click();
    await expect(text(agent, 'No account is at a limit')).toBeVisible();
  });

  await test.step('the agent’s sign-out without a connection reaches the server later', async () => {
    const stored = JSON.parse(await agent.evaluate(() => localStorage.getItem('console.session')));
    const refresh = async () => (await server.anonymous.post('/auth/refresh', stored)).status;
    await agent.context().setOffline(true);
    await button(agent, 'Sign out').click();
    expect(await refresh()).toBe(200);
    await agent.context().setOffline(false);
    await expect.poll(refresh).toBe(401);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  selectAsksConsent,
  selectOwesConsent,
} from '../../mobile/app/services/features/accounts/consent.js';
import {
  selectInvitations,
  selectProfile,
  selectVehicles,
} from '../../mobile/app/services/features/accounts/selectors.js';
import { startMarketplace } from '../support/marketplace.js';
import { phoneOf } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { server, make, agent } = await startMarketplace();

async function whileOffline(phone, work) {
  phone.setOffline(true);
  await phone.until((state) => !state.connection.online);
  await work();
  phone.setOffline(false);
  await phone.untilSent();
}

async function listeningPhone(t, person) {
  const phone = await phoneOf(t, person);
  const titles = [];
  phone.commands.notifier.onNotification(({ title }) => titles.push(title));
  return Object.assign(phone, { hear: (title) => waitFor(() => titles.includes(title)) });
}

test('both phones follow an invitation, an agreement made offline, a leaving and a new invitation', async (t) => {
  const [owner, driver] = [await make.person(), await make.person()];
  const [owners, drivers] = await Promise.all(
    [owner, driver].map((person) => listeningPhone(t, person)),
  );
  const vehicle = await make.vehicle(owner, { driverPhone: driver.user.phone });
  const { id, plate } = vehicle;
  const invited = () => drivers.until((state) => selectInvitations(state).length === 1);
  await Promise.all([invited(), drivers.hear(`You are invited to drive ${plate}`)]);

  await whileOffline(drivers, async () => {
    await drivers.commands.accounts.joinVehicle(id);
    assert.deepEqual(
      [selectInvitations(drivers.state)[0].pending, selectVehicles(drivers.state)],
      [true, []],
    );
  });
  assert.equal(selectVehicles(drivers.state)[0].driverId, driver.id);
  await owners.hear(`Your driver agreed to drive ${plate}`);
  await owners.until((state) => selectVehicles(state)[0]?.driverId === driver.id);

  await drivers.commands.accounts.leaveVehicle(id);
  await owners.hear(`The driver of ${plate} left`);
  await owners.until((state) => selectVehicles(state)[0].driverId === null);

  await owner.ok.put(`/vehicles/${id}`, vehicle);
  await invited();
  await whileOffline(drivers, async () => {
    await drivers.commands.accounts.joinVehicle(id);
    await owner.ok.delete(`/vehicles/${id}`);
  });
  await drivers.hear(`The invitation to drive ${plate} was withdrawn`);
  assert.deepEqual([selectInvitations(drivers.state), drivers.state.outbox], [[], []]);

  await agent.ok.post(`/ops/users/${driver.id}/suspend`, { suspended: true, note: 'Call us' });
  await drivers.hear('Your account is suspended');
  await drivers.until((state) => selectProfile(state).suspended);
});

test('a deletion is done only once the server has it', async (t) => {
  const owner = await make.driverWithTruck();
  const other = await make.vehicle(owner);
  const phone = await phoneOf(t, owner);
  const { remove, outcomeOf } = phone.commands.accounts;
  const waits = async ({ id }) =>
    (await outcomeOf(await remove({ kind: 'vehicle', id }))).isWaiting;
  await whileOffline(phone, async () => assert.equal(await waits(other), true));
  const entryId = await remove({ kind: 'vehicle', id: owner.vehicle.id });
  await phone.untilSent();
  assert.deepEqual(await outcomeOf(entryId), { isWaiting: false, refusal: null });
});

test('someone with a profile is asked to authorise once, and not during a trip', async (t) => {
  const driver = await server.signIn('veteran');
  driver.user = await driver.ok.put('/me', await make.profileInput(driver));
  driver.vehicle = await make.approvedVehicle(driver);
  const service = await make.service(driver, 'en_route_pickup');
  const phone = await phoneOf(t, driver);
  const standing = () => [selectOwesConsent(phone.state), selectAsksConsent(phone.state)];
  assert.deepEqual(standing(), [true, false]);
  await make.cancelAsAgent(service);
  await phone.until(selectAsksConsent);

  await phone.commands.accounts.putOffConsent();
  await phone.restart();
  assert.deepEqual(standing(), [true, false]);
  await whileOffline(phone, async () => {
    await phone.commands.accounts.consent();
    assert.deepEqual(standing(), [false, false]);
  });
  assert.deepEqual(standing(), [false, false]);
  assert.equal((await driver.ok.get('/me')).consents.length, 1);
});

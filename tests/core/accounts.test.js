import assert from 'node:assert/strict';
import { test } from 'node:test';

import { messageFor } from '@freight/domain/messages/index';

import {
  selectBenefits,
  selectNeedsProfile,
  selectProfile,
  selectVehicles,
} from '../../mobile/app/services/features/accounts/selectors.js';
import { makeJpeg } from '../support/client.js';
import { DAY } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { phoneOf } from '../support/signedInPhone.js';

const { server, make } = await startMarketplace();

async function goOffline(phone) {
  phone.setOffline(true);
  await phone.until((state) => !state.connection.online);
}

async function goOnline(phone) {
  phone.setOffline(false);
  await phone.untilSent();
}

/** Stands in for a client in the fixtures, so that their photos are taken on the phone. */
const cameraOf = (phone) => ({ upload: () => phone.commands.media.keep(phone.snap(makeJpeg())) });

const saveVehicle = async (phone, overrides, id) =>
  phone.commands.accounts.save({
    kind: 'vehicle',
    id,
    values: await make.vehicleInput(cameraOf(phone), { driverPhone: null, ...overrides }),
  });

const saveProfile = async (phone, overrides) =>
  phone.commands.accounts.save({
    kind: 'profile',
    id: phone.state.session.userId,
    values: await make.profileInput(cameraOf(phone), overrides),
  });

const platesOn = async (client) =>
  (await client.ok.get('/vehicles')).items.map(({ plate }) => plate);

async function someone(t) {
  const client = await make.driverWithTruck();
  return { client, phone: await phoneOf(t, client) };
}

test('a profile and a vehicle saved offline survive a restart, and leave no document on the phone', async (t) => {
  const phone = await phoneOf(t, await server.signIn('newcomer'));
  await goOffline(phone);
  await saveProfile(phone);
  await saveVehicle(phone, { plate: 'OFF123' });
  await phone.restart();

  assert.equal(selectNeedsProfile(phone.state), false);
  const [{ plate, status, pending }] = selectVehicles(phone.state);
  assert.deepEqual([plate, status, pending], ['OFF123', 'pending_review', true]);

  await goOnline(phone);
  assert.deepEqual(await platesOn(await server.signIn('newcomer')), ['OFF123']);
  await phone.until(() => phone.hardware.keptFiles.size === 0);
  assert.equal(phone.hardware.cachedFiles.size, 0);
});

test('a vehicle whose insurance ends while its save waits keeps its input and photos, and says why', async (t) => {
  const phone = await phoneOf(t, await make.person('late'));
  await goOffline(phone);
  const { id } = await saveVehicle(phone, { plate: 'OLD123', insuranceExpiry: make.dateIn(1) });
  server.clock.advance(2 * DAY);
  t.after(() => server.clock.advance(-2 * DAY));
  await goOnline(phone);
  await phone.restart();

  const { refusal } = selectVehicles(phone.state).find((vehicle) => vehicle.id === id);
  assert.deepEqual(refusal.fields, { insuranceExpiry: messageFor('expiry_not_future', 'en') });
  const values = { ...refusal.values, insuranceExpiry: make.dateIn(365) };
  await phone.commands.accounts.save({ kind: 'vehicle', id, values });
  await phone.until((state) => state.outbox.length === 0);
  assert.deepEqual(await platesOn(await server.signIn('late')), ['OLD123']);
});

test('a refused first profile returns to setup with its input, and vehicles wait for the correction', async (t) => {
  const { phone: takenNumber } = (await make.person()).user;
  const phone = await phoneOf(t, await server.signIn('second-claim'));
  await goOffline(phone);
  await saveProfile(phone, { phone: takenNumber, fullName: 'Iván Soto' });
  await saveVehicle(phone, { plate: 'WAI123' });
  phone.setOffline(false);
  await phone.until(selectNeedsProfile);

  const { fields, values } = selectProfile(phone.state).refusal;
  assert.match(fields.phone, /Another account has this phone number/);
  assert.equal(values.fullName, 'Iván Soto');

  const corrected = { ...values, phone: '+573001230000' };
  await phone.commands.accounts.save({
    kind: 'profile',
    id: phone.state.session.userId,
    values: corrected,
  });
  await phone.until((state) => state.outbox.length === 0);
  assert.deepEqual(await platesOn(await server.signIn('second-claim')), ['WAI123']);
});

test('a save whose reply is lost makes one vehicle, and does not undo an approval', async (t) => {
  const { client, phone } = await someone(t);
  let approved;
  phone.link.intercept = async ({ method }) => {
    if (method !== 'PUT') return undefined;
    const stored = (await client.ok.get('/vehicles')).items.find(({ plate }) => plate === 'LOS123');
    if (!stored) return 'dropReply';
    approved = await make.approve(stored);
    return undefined;
  };
  await saveVehicle(phone, { plate: 'LOS123' });
  await phone.untilSent();

  const copies = selectVehicles(phone.state).filter(({ plate }) => plate === 'LOS123');
  assert.deepEqual(
    copies.map(({ id, status }) => [id, status]),
    [[approved.id, 'approved']],
  );
});

test('a refused edit leaves the vehicle as it was, and a later save replaces the refusal', async (t) => {
  const { client, phone } = await someone(t);
  const { id } = client.vehicle;
  await saveVehicle(phone, { brand: 'Hino', driverPhone: '+573000000001' }, id);
  const [vehicle] = await phone.until((state) => state.outbox[0]?.refusal && selectVehicles(state));
  assert.match(vehicle.refusal.fields.driverPhone, /No registered driver/);
  assert.deepEqual(
    [vehicle.status, vehicle.brand, vehicle.refusal.values.brand],
    ['approved', 'Kenworth', 'Hino'],
  );

  const values = { ...vehicle.refusal.values, driverPhone: null };
  await phone.commands.accounts.save({ kind: 'vehicle', id, values });
  await phone.until((state) => state.outbox.length === 0);
  const [saved] = selectVehicles(phone.state);
  assert.deepEqual([saved.status, saved.brand], ['pending_review', 'Hino']);
});

test('a refused save that a later one has already corrected is not shown', async (t) => {
  const { client, phone } = await someone(t);
  await goOffline(phone);
  await saveVehicle(phone, { driverPhone: '+573000000002' }, client.vehicle.id);
  await saveVehicle(phone, { plate: 'FIX123' }, client.vehicle.id);
  await goOnline(phone);
  assert.deepEqual(phone.state.outbox, []);
  assert.deepEqual(await platesOn(client), ['FIX123']);
});

test('a vehicle added and deleted offline is never registered', async (t) => {
  const { client, phone } = await someone(t);
  await goOffline(phone);
  const { id } = await saveVehicle(phone);
  await phone.commands.accounts.remove({ kind: 'vehicle', id });
  await goOnline(phone);
  assert.deepEqual(phone.state.outbox, []);
  assert.deepEqual(
    phone.link.requests.filter(({ method }) => method === 'PUT'),
    [],
  );
  assert.deepEqual(await platesOn(client), [client.vehicle.plate]);
});

test('a delete that meets a service taken meanwhile brings the vehicle back, with the reason', async (t) => {
  const { client, phone } = await someone(t);
  const target = { kind: 'vehicle', id: client.vehicle.id };
  await goOffline(phone);
  await phone.commands.accounts.remove(target);
  assert.deepEqual(selectVehicles(phone.state), []);

  await make.service(client);
  await goOnline(phone);
  const [vehicle] = await phone.until(
    (state) => selectVehicles(state)[0].busy && selectVehicles(state),
  );
  assert.equal(vehicle.refusal.code, 'vehicle_busy');
  await assert.rejects(phone.commands.accounts.remove(target), { code: 'vehicle_busy' });
});

test('a saved benefit is listed through its last day, and not after', async (t) => {
  const { id, validUntil } = await make.benefit({ validUntil: make.dateIn(1) });
  const { phone } = await someone(t);
  await phone.commands.refresh('benefits');
  assert.equal(selectBenefits(phone.state, validUntil)[0].id, id);
  assert.deepEqual(selectBenefits(phone.state, make.dateIn(2)), []);
});

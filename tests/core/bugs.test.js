import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectStuck } from '../../mobile/app/services/features/diagnostics/selectors.js';
import { selectLoad } from '../../mobile/app/services/kernel/sync/slice.js';
import { plantBugs } from '../support/bugs.js';
import { threadOf } from '../support/chat.js';
import { startDrivingPhone } from '../support/drivingPhone.js';
import { startMarketplace } from '../support/marketplace.js';
import { driverOnTrip } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

// Every phone here is below the minimum, which must keep nothing from being sent.
const { server, make, agent } = await startMarketplace({ env: { MIN_APP_VERSION: '9.0.0' } });

const always = () => true;
const stuckOn = (phone) => selectStuck(phone.state).map(({ type }) => type);
const untilLeft = (phone, count) =>
  phone.until(({ outbox }) => outbox.length === count && stuckOn(phone).length > 0);
const firstFaultOf = ({ id }) =>
  waitFor(async () => (await agent.ok.get(`/ops/diagnostics?userId=${id}`)).items[0]);

async function onTrip(t, status) {
  const bugs = plantBugs(t);
  return { bugs, ...(await driverOnTrip(t, make, status)) };
}

for (const part of ['send', 'confirm', 'mustWait']) {
  test(`a bug in a step’s ${part} is kept and reported, and the photo behind it goes`, async (t) => {
    const { bugs, phone, driver, service, onServer } = await onTrip(t, 'en_route_pickup');
    bugs.set(`trip.step ${part}`, always);
    await phone.tap(service, 'loading');
    const { occurredAt } = phone.state.outbox[0].payload;
    await phone.photograph(service, 'loading');
    await untilLeft(phone, 1);
    assert.deepEqual(stuckOn(phone), ['trip.step']);
    assert.equal((await onServer()).photos.length, 1);
    assert.equal(phone.state.connection.online, true);

    const { kind, source, summary, stack, appVersion, model } = await firstFaultOf(driver);
    assert.deepEqual(
      [kind, source, appVersion, model],
      ['stuck', 'trip.step', '1.0.0', 'motorola moto e13'],
    );
    assert.equal(summary, "TypeError: Cannot read properties of undefined (reading 'status')");
    assert.match(stack, /@bugs\.js:\d+:\d+\n/);

    bugs.clear();
    await phone.commands.outbox.retryStuck();
    assert.deepEqual(phone.state.outbox, []);
    assert.equal((await onServer()).events.at(-1).occurredAt, occurredAt);
  });
}

test('stuck work rests through background starts, and goes after an update', async (t) => {
  const { bugs, phone, service, onServer } = await onTrip(t, 'assigned');
  let tries = 0;
  bugs.set('trip.step send', () => (tries += 1));
  await phone.tap(service, 'en_route_pickup');
  await phone.tap(service, 'loading');
  await untilLeft(phone, 2);
  phone.setActive(false);
  await phone.restart();
  await phone.hardware.wakeUps.fire();
  assert.deepEqual([tries, stuckOn(phone)], [1, ['trip.step']]);

  phone.setActive(true);
  await waitFor(() => tries === 2);

  bugs.clear();
  phone.setActive(false);
  phone.hardware.appVersion = '1.0.1';
  await phone.restart();
  await phone.untilSent();
  assert.equal((await onServer()).status, 'loading');
});

test('a stuck upload keeps its photo and holds its step, and the other photo goes', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'in_transit');
  const append = t.mock.method(FormData.prototype, 'append');
  append.mock.mockImplementationOnce(() => null.append());
  await phone.photograph(service, 'delivery');
  await phone.photograph(service, 'delivery_document');
  await phone.tap(service, 'delivered');
  await untilLeft(phone, 2);
  assert.deepEqual(stuckOn(phone), ['trip.addPhoto']);
  assert.deepEqual(phone.requestsTo('/status'), []);

  await phone.restart();
  await phone.untilSent();
  assert.equal((await onServer()).status, 'delivered');
});

test('a stuck removal holds the step that would keep its photo', async (t) => {
  const { bugs, phone, service, onServer } = await onTrip(t, 'loading');
  await phone.photograph(service, 'loading');
  await phone.untilSent();
  bugs.set('trip.removePhoto send', always);
  await phone.commands.trips.removePhoto(service.id, phone.trip(service).photos[0].id);
  const mediaId = await phone.photograph(service, 'loading');
  await phone.tap(service, 'in_transit');
  await untilLeft(phone, 2);

  bugs.clear();
  await phone.commands.outbox.retryStuck();
  const { status, photos } = await onServer();
  assert.deepEqual([status, photos.map((photo) => photo.mediaId)], ['in_transit', [mediaId]]);
});

test('a stuck cancel does not keep another service from starting', async (t) => {
  const { bugs, phone, driver, service, onServer } = await onTrip(t, 'assigned');
  driver.vehicle = await make.approvedVehicle(driver);
  const other = await make.service(driver);
  await phone.commands.refresh('trips');
  bugs.set('trip.cancel send', always);
  await phone.commands.trips.cancel(other.id, { reason: 'personal' });
  await phone.tap(service, 'en_route_pickup');
  await untilLeft(phone, 1);
  assert.equal((await onServer()).status, 'en_route_pickup');
});

test('a stuck save never undoes the save after it', async (t) => {
  const { bugs, phone, driver } = await onTrip(t, 'assigned');
  const values = await make.trailerInput(driver);
  const { save } = phone.commands.accounts;
  bugs.set('account.save send', ({ payload }) => payload.values.capacityKg === 1000);
  phone.setOffline(true);
  await phone.until(({ connection }) => !connection.online);
  const { id } = await save({ kind: 'trailer', values: { ...values, capacityKg: 1000 } });
  await untilLeft(phone, 1);
  await save({ kind: 'trailer', id, values: { ...values, capacityKg: 2000 } });
  phone.setOffline(false);
  await phone.untilSent();
  assert.equal((await driver.ok.get('/trailers')).items[0].capacityKg, 2000);
});

test('a stuck message does not silence support', async (t) => {
  const { bugs, phone, driver } = await onTrip(t, 'assigned');
  bugs.set('chat.message send', ({ payload }) => payload.text === 'One');
  for (const text of ['One', 'Two']) await phone.commands.chat.send({ text });
  await untilLeft(phone, 1);
  assert.deepEqual(
    (await threadOf(agent, driver)).map(({ text }) => text),
    ['Two'],
  );
});

test('a bug in a fetch is not blamed on the signal', async (t) => {
  const { bugs, phone, driver } = await onTrip(t, 'assigned');
  bugs.set('get /me', always);
  await phone.commands.refresh('profile');
  assert.match(selectLoad(phone.state, 'profile').error.message, /an error of its own/);
  assert.equal((await firstFaultOf(driver)).source, 'refresh/profile');
});

test('a bug in showing a saved photo does not lose it', async (t) => {
  const { phone, driver, service, onServer } = await onTrip(t, 'loading');
  const mend = phone.core.store.subscribe(() => null.show());
  await phone.photograph(service, 'loading').finally(mend);
  await phone.commands.outbox.retry();
  await phone.untilSent();
  assert.equal((await onServer()).photos.length, 1);
  assert.equal((await firstFaultOf(driver)).source, 'afterCommit');
});

test('a full disk is logged, and leaves nothing stuck', async (t) => {
  const { phone, driver, service } = await onTrip(t, 'en_route_pickup');
  await phone.tap(service, 'loading');
  phone.hardware.isDiskFull = true;
  assert.equal((await firstFaultOf(driver)).summary, 'Error: database or disk is full');
  assert.deepEqual(stuckOn(phone), []);
  phone.hardware.isDiskFull = false;
  await phone.untilSent();
});

test('pings that meet a bug are kept, shown and reported, and go on request', async (t) => {
  const bugs = plantBugs(t).set('post /pings', always);
  const trip = await startDrivingPhone(t, server, make);
  await trip.drive(trip.road(12));
  assert.deepEqual(stuckOn(trip.phone), ['pings']);
  const { source, count } = await firstFaultOf(trip.driver);
  assert.deepEqual([source, count], ['pings', 1]);

  bugs.clear();
  await trip.phone.commands.outbox.retryStuck();
  assert.deepEqual(stuckOn(trip.phone), []);
  assert.equal((await trip.stored()).length, 12);
});

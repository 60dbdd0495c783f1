import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { allPages, idsOf, startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { server, make, agent, notificationsOf } = await startMarketplace();

const vehiclesOf = async (client, query = '') => (await client.ok.get(`/vehicles${query}`)).items;
const theVehicleOf = async (client) => (await vehiclesOf(client))[0];
const edit = async (owner, changes) => {
  const vehicle = await theVehicleOf(owner);
  return owner.put(`/vehicles/${vehicle.id}`, { ...vehicle, ...changes });
};
const editProfile = async (person, changes) =>
  person.put('/me', { ...(await person.ok.get('/me')), ...changes });
const changesToldTo = async (person) =>
  (await notificationsOf(person)).flatMap(({ data }) => data.change ?? []);
const inQueue = async ({ id }) =>
  (await allPages(agent, '/ops/reviews?limit=200')).find((item) => item.id === id);
const accept = async (person, vehicleId = person.vehicle.id) =>
  make.tryAccept(person, await make.offer(), { vehicleId });

async function invitation() {
  const owner = await make.person(undefined, { fullName: 'Marta Gil' });
  const driver = await make.person(undefined, { fullName: 'Luis Pardo Mora' });
  const vehicle = await make.vehicle(owner, { driverPhone: driver.user.phone });
  return { owner, driver, vehicle, path: `/vehicles/${vehicle.id}` };
}

test('an invited driver drives only by agreeing, and until then the owner learns nothing', async () => {
  const { owner, driver, vehicle, path } = await invitation();
  const submitted = await inQueue(vehicle);
  assert.deepEqual([submitted.driver.id, submitted.isDriverInvited], [driver.id, true]);
  await make.approve(vehicle);
  await make.approvedTrailer(owner);
  await editProfile(driver, { phone: '+573990001111' });

  const waiting = await theVehicleOf(owner);
  assert.deepEqual(
    [waiting.invitedName, waiting.driverPhone, waiting.driverId, waiting.driverLicenceExpiry],
    ['Luis P. M.', driver.user.phone, null, null],
  );
  assert.deepEqual((await edit(owner, {})).body, waiting);
  await assertRefused(accept(owner, vehicle.id), 409, 'no_driver');
  await assertRefused(accept(driver, vehicle.id), 404, 'not_found');
  assert.deepEqual([await vehiclesOf(driver), (await driver.ok.get('/trailers')).items], [[], []]);
  const [offered] = await vehiclesOf(driver, '?withInvitations=true');
  assert.deepEqual([offered.ownerName, offered.registrationPhotoId], ['Marta Gil', null]);

  await assertRefused(owner.post(`${path}/join`), 404, 'invitation_gone');
  const joined = await driver.ok.post(`${path}/join`);
  assert.deepEqual(await driver.ok.post(`${path}/join`), joined);
  assert.equal((await accept(owner, vehicle.id)).body.driverId, driver.id);
  assert.deepEqual(
    [await changesToldTo(driver), await changesToldTo(owner)],
    [['invited'], ['agreed']],
  );
});

const ENDINGS = [
  ['the driver leaves', ({ driver, path }) => driver.post(`${path}/leave`), 'owner'],
  ['the driver drops the role', ({ driver }) => editProfile(driver, { roles: ['owner'] }), 'owner'],
  ['the driver deletes the account', ({ driver }) => driver.delete('/me'), 'owner'],
  ['the owner takes the wheel', ({ owner }) => edit(owner, { driverPhone: null }), 'driver'],
  ['the owner deletes the vehicle', ({ owner, path }) => owner.delete(path), 'driver'],
  ['the owner deletes the account', ({ owner }) => owner.delete('/me'), 'driver'],
];
const TOLD = {
  owner: [['declined'], ['agreed', 'left']],
  driver: [
    ['invited', 'uninvited'],
    ['invited', 'removed'],
  ],
};

for (const [what, end, other] of ENDINGS) {
  test(`when ${what}, before or after the agreement, the ${other} is told`, async () => {
    for (const [hasAgreed, told] of TOLD[other].entries()) {
      const parties = await invitation();
      const { driver, path } = parties;
      if (hasAgreed) await driver.ok.post(`${path}/join`);
      assert.equal((await end(parties)).status, 200);
      assert.deepEqual(await changesToldTo(parties[other]), told);
      assert.deepEqual((await agent.ok.get(`/ops/users/${driver.id}/vehicles`)).items, []);
      assert.notEqual((await driver.post(`${path}/join`)).status, 200);
    }
  });
}

test('during a service, the driver cannot be changed and cannot stop being a driver', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver);
  const { phone } = (await make.person()).user;
  for (const driverPhone of [phone, null]) {
    await assertRefused(edit(owner, { driverPhone }), 409, 'driver_on_service');
  }
  await assertRefused(editProfile(driver, { roles: ['owner'] }), 409, 'role_on_service');
  await assertInvalid(editProfile(driver, { licenceNumber: null }), 'licenceNumber');
  assert.equal((await edit(owner, { brand: 'Hino' })).body.driverId, driver.id);
  assert.equal((await notificationsOf(driver)).at(-1).kind, 'vehicle_in_review');

  await make.driveTo(driver, service, 'delivered');
  assert.equal((await edit(owner, { driverPhone: phone })).status, 200);
});

test('a changed name, ID or licence returns the driver’s vehicles to review, and a phone does not', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver, 'delivered');
  await editProfile(driver, { phone: '+573990002222' });
  await editProfile(owner, { fullName: 'Marta Gil de Ruiz' });
  assert.equal((await theVehicleOf(owner)).status, 'approved');

  for (const changes of [
    { fullName: 'Otro Nombre' },
    { nationalId: '55667788' },
    { licencePhotoId: await driver.upload() },
    { licenceExpiry: make.dateIn(900), licencePhotoId: await driver.upload() },
  ]) {
    assert.equal((await editProfile(driver, changes)).status, 200);
    await assertRefused(accept(driver), 409, 'vehicle_not_approved');
    assert.equal((await notificationsOf(owner)).at(-1).kind, 'vehicle_in_review');
    await make.approve(await inQueue(owner.vehicle));
  }

  assert.equal((await owner.ok.get(`/services/${service.id}`)).driverName, 'Luis Pardo Mora');
  assert.equal(
    (await agent.ok.get(`/ops/services/${service.id}`)).driver.fullName,
    'Luis Pardo Mora',
  );
});

test('no detour gets a changed driver past the reviewer', async () => {
  const { owner, driver, vehicle, path } = await invitation();
  await make.approve(vehicle);
  await editProfile(driver, { fullName: 'Otro Nombre' });
  assert.equal((await driver.ok.post(`${path}/join`)).status, 'pending_review');

  await make.approve((await edit(owner, { driverPhone: null })).body);
  await editProfile(owner, { roles: ['owner'], fullName: 'Otra Persona' });
  await editProfile(owner, { roles: ['driver', 'owner'] });
  await assertRefused(accept(owner, vehicle.id), 409, 'vehicle_not_approved');
});

test('a new licence needs a new photo', async () => {
  const driver = await make.person();
  for (const changes of [
    { licenceNumber: '777' },
    { licenceCategory: 'C2' },
    { licenceExpiry: make.dateIn(900) },
  ]) {
    const { fields } = await assertRefused(
      editProfile(driver, changes),
      409,
      'licence_photo_outdated',
    );
    assert.deepEqual(Object.keys(fields), ['licencePhotoId']);
  }
});

test('a suspended person finishes a trip and chats, and gets no new service through anyone', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver, 'loading');
  const suspend = (person, suspended, note) =>
    agent.post(`/ops/users/${person.id}/suspend`, { suspended, note });
  await assertInvalid(suspend(driver, true), 'note');
  const { body: user } = await suspend(driver, true, 'False papers');
  assert.deepEqual([user.suspended, user.suspensionNote], [true, 'False papers']);
  assert.deepEqual((await suspend(driver, true, 'False papers')).body, user);
  assert.deepEqual((await notificationsOf(driver)).at(-1).data, {
    suspended: true,
    note: 'False papers',
  });

  await make.driveTo(driver, service, 'delivered');
  await driver.ok.post('/chat/messages', { id: randomUUID(), text: '¿Por qué?' });
  await assertRefused(accept(driver), 409, 'account_suspended');
  await assertRefused(accept(owner), 409, 'driver_suspended');
  await suspend(driver, false);
  await suspend(owner, true, 'Debts');
  await assertRefused(accept(driver), 409, 'owner_suspended');
  await suspend(owner, false);
  assert.equal((await accept(driver)).status, 200);
});

test('an agent sees a person’s services and cancellations, and signs out one of their phones', async () => {
  const driver = await make.driverWithTruck('robbed');
  const dropped = await make.service(driver);
  await driver.ok.post(`/services/${dropped.id}/cancel`, make.cancelInput());
  const withdrawn = await make.service(driver);
  await make.cancelAsAgent(withdrawn);
  await make.service(driver);
  const person = `/ops/users/${driver.id}`;
  assert.deepEqual((await agent.ok.get(person)).services, {
    active: 1,
    delivered: 0,
    cancelled: 2,
    cancelledByThem: 1,
  });
  const { items } = await agent.ok.get(`/ops/services?section=cancelled&userId=${driver.id}`);
  assert.deepEqual(idsOf(items), idsOf([withdrawn, dropped]));

  const [stolen] = (await agent.ok.get(`${person}/devices`)).items;
  const spare = await server.signIn('robbed');
  await assertRefused(
    agent.post(`/ops/users/${agent.id}/devices/${stolen.id}/sign-out`),
    404,
    'not_found',
  );
  await agent.ok.post(`${person}/devices/${stolen.id}/sign-out`);
  const { refreshToken } = driver;
  await assertRefused(driver.post('/auth/refresh', { refreshToken }), 401, 'refresh_refused');
  assert.deepEqual([(await driver.get('/me')).status, (await spare.get('/me')).status], [401, 200]);
});

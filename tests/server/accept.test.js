import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { idsOf, startMarketplace } from '../support/marketplace.js';
import { assertRefused } from '../support/refusals.js';

const { server, make, agent, notificationsOf } = await startMarketplace({
  now: '2031-03-10T15:00:00Z',
});

const active = async (client) => (await client.ok.get('/services?section=active')).items;
const pickingUp = (pickupFrom) => ({
  pickupFrom,
  pickupTo: '2031-03-20 12:00',
  deliveryBy: '2031-03-21 12:00',
});

async function assertNotAccepted(client, offer, code, overrides) {
  await assertRefused(
    make.tryAccept(client, offer, overrides),
    code === 'not_found' ? 404 : 409,
    code,
  );
  assert.equal((await client.ok.get(`/offers/${offer.id}`)).status, 'open');
}

test('a flatbed of 10,000 kg takes a load of 8,000 kg, and the next driver is too late', async () => {
  const [first, second] = [await make.driverWithTruck(), await make.driverWithTruck()];
  const offer = await make.offer({ originCity: 'Mompox' });
  const socket = await second.connect();
  const { body: service } = await make.tryAccept(first, offer);
  assert.deepEqual(
    [service.status, service.driverId, service.offer.shipperPhone],
    ['assigned', first.id, offer.shipperPhone],
  );
  assert.deepEqual(await active(first), [service]);

  const { message } = await assertRefused(make.tryAccept(second, offer), 409, 'offer_taken');
  assert.equal(message, 'Offer already taken');
  assert.deepEqual((await second.ok.get('/offers?origin=Mompox')).items, []);
  assert.deepEqual(await socket.waitFor('offer:closed'), { id: offer.id });
  assert.deepEqual(socket.received('service:changed'), []);
  socket.close();
});

test('a retry after a lost reply gets its own service, as it is now', async () => {
  const driver = await make.driverWithTruck();
  const offer = await make.offer();
  const serviceId = randomUUID();
  const { body: service } = await make.tryAccept(driver, offer, { serviceId });
  const retry = async () =>
    (await make.tryAccept(driver, offer, { serviceId: serviceId.toUpperCase() })).body;
  assert.deepEqual(await retry(), service);
  const cancelled = await driver.ok.post(`/services/${serviceId}/cancel`, make.cancelInput());
  assert.deepEqual(await retry(), cancelled);
  assert.equal((await driver.ok.get(`/offers/${offer.id}`)).status, 'open');
});

test('someone else’s service id or vehicle is refused and reveals nothing', async () => {
  const [driver, stranger] = [await make.driverWithTruck(), await make.driverWithTruck()];
  const { id: serviceId, offerId } = await make.service(driver);
  const reply = make.tryAccept(stranger, { id: offerId, version: 1 }, { serviceId });
  assert.deepEqual(Object.keys(await assertRefused(reply, 409, 'id_reused')), ['code', 'message']);
  await assertNotAccepted(driver, await make.offer(), 'id_reused', { serviceId });
  await assertNotAccepted(stranger, await make.offer(), 'not_found', {
    vehicleId: driver.vehicle.id,
  });
});

test('the vehicle must be approved, of the body type, large enough and free', async () => {
  const driver = await make.driverWithTruck();
  const pending = await make.vehicle(driver);
  await assertNotAccepted(driver, await make.offer(), 'vehicle_not_approved', {
    vehicleId: pending.id,
  });
  await assertNotAccepted(driver, await make.offer({ requiredBodyType: 'box' }), 'wrong_body_type');
  await assertNotAccepted(driver, await make.offer({ weightKg: 10_001 }), 'vehicle_too_small');
  const service = await make.service(driver, 'assigned', { weightKg: 10_000 });
  await assertNotAccepted(driver, await make.offer(), 'vehicle_busy');
  await make.driveTo(driver, service, 'delivered');
  await make.service(driver);
});

test('a deleted vehicle, or one without a driver, takes nothing', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  await driver.ok.post(`/vehicles/${owner.vehicle.id}/leave`);
  await assertNotAccepted(owner, await make.offer(), 'no_driver');
  await owner.ok.delete(`/vehicles/${owner.vehicle.id}`);
  await assertNotAccepted(owner, await make.offer(), 'not_found');
});

test('insurance that ends on 15 March covers a pickup at 20:00 in Bogotá, not the 16th', async () => {
  const driver = await make.driverWithTruck(undefined, { insuranceExpiry: '2031-03-15' });
  await assertNotAccepted(
    driver,
    await make.offer(pickingUp('2031-03-16T05:00:00Z')),
    'insurance_expired',
  );
  await make.service(driver, 'assigned', pickingUp('2031-03-16T01:00:00Z'));
});

test('when the owner accepts, it is the driver’s licence and the driver’s service', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  await driver.ok.put('/me', {
    ...driver.user,
    licenceExpiry: '2031-03-15',
    licencePhotoId: await driver.upload(),
  });
  await make.approve((await owner.ok.get('/vehicles')).items[0]);
  await assertNotAccepted(
    owner,
    await make.offer(pickingUp('2031-03-16 06:00')),
    'licence_expired',
  );

  const socket = await driver.connect();
  const { body: service } = await make.tryAccept(owner, await make.offer());
  assert.deepEqual(
    [service.driverId, service.ownerId, service.driverLastHeardAt],
    [driver.id, owner.id, null],
  );
  assert.deepEqual(await socket.waitFor('service:changed'), service);
  socket.close();
  assert.deepEqual(
    [idsOf(await active(driver)), idsOf(await active(owner))],
    [[service.id], [service.id]],
  );
  const data = {
    serviceId: service.id,
    originCity: 'Bogotá',
    destCity: 'Medellín',
    number: service.offer.number,
  };
  assert.deepEqual(
    (await notificationsOf(driver)).filter(({ kind }) => kind === 'service_assigned'),
    [{ kind: 'service_assigned', data }],
  );
});

test('a tractor needs a free, approved, large enough trailer of its own owner', async () => {
  const { owner, driver } = await make.ownerAndDriver({ bodyType: 'tractor', capacityKg: 35_000 });
  const load = () => make.offer({ requiredBodyType: 'tractor', weightKg: 30_000 });
  const offer = await load();
  await assertNotAccepted(driver, offer, 'trailer_required');
  for (const [client, { id: trailerId }, code] of [
    [owner, await make.trailer(owner), 'trailer_not_approved'],
    [driver, await make.approvedTrailer(owner, { capacityKg: 29_999 }), 'trailer_too_small'],
    [driver, await make.approvedTrailer(driver), 'trailer_of_another_owner'],
    [driver, await make.approvedTrailer(await make.person()), 'not_found'],
  ]) {
    await assertNotAccepted(client, offer, code, { trailerId });
  }

  const { id: trailerId, plate } = await make.approvedTrailer(owner);
  const { body: service } = await make.tryAccept(driver, offer, { trailerId });
  assert.deepEqual(service.trailer, { plate, trailerType: 'Plataforma', capacityKg: 34_000 });
  const second = await make.hiredVehicle(owner, driver, {
    bodyType: 'tractor',
    capacityKg: 35_000,
  });
  await assertNotAccepted(owner, await load(), 'trailer_busy', { vehicleId: second.id, trailerId });
});

test('a vehicle that needs no trailer does not tie one up', async () => {
  const driver = await make.driverWithTruck();
  const { id: trailerId } = await make.approvedTrailer(driver);
  assert.equal(
    (await make.tryAccept(driver, await make.offer(), { trailerId })).body.trailerId,
    null,
  );
});

test('changed terms must be seen first, but being taken and reopened is no change', async () => {
  const [first, second] = [await make.driverWithTruck(), await make.driverWithTruck()];
  const seen = await make.offer();
  const edited = await agent.ok.patch(`/ops/offers/${seen.id}`, { payAmount: '100' });
  await assertNotAccepted(first, seen, 'offer_changed');
  await assertNotAccepted(first, { ...edited, version: 99 }, 'offer_changed');

  const { body: service } = await make.tryAccept(first, edited);
  await first.ok.post(`/services/${service.id}/cancel`, make.cancelInput());
  assert.equal((await make.tryAccept(second, edited)).body.offer.payAmount, '100');
});

test('once the window has opened, documents must be valid today', async () => {
  const driver = await make.driverWithTruck(undefined, { insuranceExpiry: '2031-03-12' });
  const offer = await make.offer(pickingUp('2031-03-11 08:00'));
  server.clock.set('2031-03-13T05:00:00Z');
  await assertNotAccepted(driver, offer, 'insurance_expired');
});

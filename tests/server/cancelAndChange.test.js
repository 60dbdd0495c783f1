import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { make, agent, notificationsOf } = await startMarketplace();

const offerStatus = async ({ offerId }) => (await agent.ok.get(`/offers/${offerId}`)).status;
const cancel = (client, { id }, input = make.cancelInput()) =>
  client.post(`/services/${id}/cancel`, input);
const cancelAsAgent = ({ id }, input) =>
  agent.post(`/ops/services/${id}/cancel`, { id: randomUUID(), note: 'Road closed', ...input });
const edit = ({ offerId }, edits) => agent.patch(`/ops/offers/${offerId}`, edits);
const noticesOf = async (client, kind) =>
  (await notificationsOf(client)).filter((notice) => notice.kind === kind);

for (const [role, other, status] of [
  ['driver', 'owner', 'assigned'],
  ['owner', 'driver', 'en_route_pickup'],
]) {
  test(`the ${role} cancels in ${status}: the offer reopens and the ${other} is told`, async () => {
    const people = await make.ownerAndDriver();
    const service = await make.service(people.driver, status);
    const socket = await people[other].connect();
    const { body } = await cancel(people[role], service, make.cancelInput({ note: ' Flat tyre ' }));
    assert.deepEqual(
      [body.status, body.cancelReason, body.cancelNote, body.cancelledBy],
      ['cancelled', 'vehicle_breakdown', 'Flat tyre', role],
    );
    assert.equal(body.driverLastHeardAt === service.driverLastHeardAt, role === 'owner');
    assert.equal(await offerStatus(service), 'open');
    assert.deepEqual(await socket.waitFor('service:changed'), body);
    assert.equal((await socket.waitFor('offer:published')).id, service.offerId);
    socket.close();
    assert.equal((await noticesOf(people[other], 'service_cancelled')).length, 1);
    assert.deepEqual(await noticesOf(people[role], 'service_cancelled'), []);
  });
}

test('a repeated cancel does not take the offer from its next driver', async () => {
  const [first, second] = [await make.driverWithTruck(), await make.driverWithTruck()];
  const service = await make.service(first);
  const input = make.cancelInput();
  const { body: cancelled } = await cancel(first, service, input);
  await make.tryAccept(second, { id: service.offerId, version: 1 });
  await edit(service, { payAmount: '7' });
  assert.deepEqual((await cancel(first, service, input)).body, cancelled);
  await assertRefused(cancel(first, service), 409, 'service_cancelled');
  assert.equal(await offerStatus(service), 'taken');
});

test('from loading on only support cancels, and nobody cancels a delivery', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver);
  await assertInvalid(cancel(driver, service, make.cancelInput({ reason: 'bored' })), 'reason');
  for (const status of ['loading', 'in_transit']) {
    await make.driveTo(driver, service, status);
    const { message } = await assertRefused(cancel(driver, service), 409, 'cancel_needs_support');
    assert.equal(message, 'Contact support to cancel');
  }
  await make.driveTo(driver, service, 'delivered');
  await assertRefused(cancel(driver, service), 409, 'service_delivered');
  await assertRefused(cancelAsAgent(service, { reopen: true }), 409, 'service_delivered');
  await assertRefused(edit(service, { payAmount: '1' }), 409, 'service_delivered');
});

for (const [reopen, status] of [
  [true, 'open'],
  [false, 'withdrawn'],
]) {
  test(`operations cancels a loaded truck, and leaves the offer ${status}`, async () => {
    const driver = await make.driverWithTruck();
    const service = await make.service(driver, 'in_transit');
    const input = { id: randomUUID(), reopen };
    const { body } = await cancelAsAgent(service, input);
    assert.deepEqual([body.cancelledBy, body.cancelNote], ['operations', 'Road closed']);
    assert.deepEqual((await cancelAsAgent(service, input)).body, body);
    assert.equal(await offerStatus(service), status);
    assert.equal((await noticesOf(driver, 'service_cancelled')).length, 1);
  });
}

test('a service cancelled while its driver was offline stays so, and keeps the late proof', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'loading');
  await cancelAsAgent(service, { reopen: true });
  await make.addPhoto(driver, service, 'loading');
  const path = `/services/${service.id}`;
  await assertRefused(
    driver.post(`${path}/status`, make.stepInput('in_transit')),
    409,
    'service_cancelled',
  );
  const { status, photos, endedAt } = await agent.ok.get(path);
  assert.equal(status, 'cancelled');
  assert.ok(photos[0].receivedAt > endedAt);
});

test('changed terms reach the service once, with what changed', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver, 'in_transit');
  const socket = await driver.connect();
  const edits = { payAmount: '2.800.000', weightKg: 8000, deliveryBy: make.timeIn(9e8) };
  await edit(service, edits);
  await edit(service, edits);

  const changed = await driver.ok.get(`/services/${service.id}`);
  assert.deepEqual(await socket.waitFor('service:changed'), changed);
  socket.close();
  assert.deepEqual([changed.offer.payAmount, changed.version], ['2800000', service.version + 1]);
  assert.deepEqual(
    changed.changes.map(({ fields }) => fields),
    [
      {
        payAmount: { from: '2500000', to: '2800000' },
        deliveryBy: { from: service.offer.deliveryBy, to: edits.deliveryBy },
      },
    ],
  );
  for (const person of [driver, owner]) {
    assert.equal((await noticesOf(person, 'service_changed')).length, 1);
  }
});

test('a taken offer is not withdrawn, nor changed into a load that the truck cannot carry', async () => {
  const service = await make.service(await make.driverWithTruck());
  await assertRefused(edit(service, { status: 'withdrawn' }), 409, 'offer_on_service');
  await assertRefused(edit(service, { weightKg: 10_001 }), 409, 'vehicle_too_small');
  await assertRefused(edit(service, { requiredBodyType: 'van' }), 409, 'wrong_body_type');
  assert.deepEqual(await agent.ok.get(`/services/${service.id}`), service);
});

test('an offer keeps its currency for as long as it is taken', async () => {
  const service = await make.service(await make.driverWithTruck());
  await assertRefused(edit(service, { currency: 'USD', payAmount: '900' }), 409, 'currency_fixed');
  assert.deepEqual(await agent.ok.get(`/services/${service.id}`), service);
  assert.equal((await edit(service, { currency: 'cop', payAmount: '9' })).body.payAmount, '9');

  await cancelAsAgent(service, { reopen: true });
  assert.equal((await edit(service, { currency: 'USD' })).body.currency, 'USD');
  assert.equal((await agent.ok.get(`/services/${service.id}`)).offer.currency, 'COP');
});

test('an ended service shows the shipper’s phone to agents only, in its changes too', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver);
  await edit(service, { shipperPhone: '+573205550000' });
  const { body } = await cancel(driver, service);
  assert.doesNotMatch(JSON.stringify(body), /\+57/);
  assert.equal((await agent.ok.get(`/services/${service.id}`)).offer.shipperPhone, '+573205550000');
});

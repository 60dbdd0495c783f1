import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR } from '../support/fixtures.js';
import { idsOf, queuedAbout, startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { server, make, agent, notificationsOf } = await startMarketplace();

const offerStatus = async ({ offerId }) => (await agent.ok.get(`/offers/${offerId}`)).status;
const cancel = (client, { id }, input = make.cancelInput()) =>
  client.post(`/services/${id}/cancel`, input);
const { cancelAsAgent } = make;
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
    assert.deepEqual([body.cancelledBy, body.cancelNote], ['operations', 'Agreed by phone']);
    assert.deepEqual((await cancelAsAgent(service, input)).body, body);
    assert.equal(await offerStatus(service), status);
    assert.equal((await noticesOf(driver, 'service_cancelled')).length, 1);
  });
}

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

test('each change awaits the driver until they acknowledge it, and operations sees which', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver, 'loading');
  const path = `/services/${service.id}`;
  const acknowledge = (client, { id }) => client.post(`${path}/acknowledge`, { changeId: id });
  const waitingSince = async () => (await agent.ok.get(`/ops${path}`)).unacknowledgedSince;
  await edit(service, { destCity: 'Cali' });
  await edit(service, { payAmount: '2000000' });
  await edit(service, { weightKg: 9000 });
  const { changes } = await make.driveTo(driver, service, 'in_transit');
  assert.equal(await waitingSince(), changes[0].occurredAt);
  await assertRefused(acknowledge(owner, changes[0]), 403, 'driver_only');
  await assertRefused(acknowledge(driver, { id: randomUUID() }), 404, 'not_found');

  const { body } = await acknowledge(driver, changes[1]);
  assert.deepEqual(
    body.changes.map((change) => [change.awaitsDriver, change.acknowledgedAt !== null]),
    [
      [false, true],
      [false, true],
      [true, false],
    ],
  );
  assert.deepEqual((await acknowledge(driver, changes[0])).body, body);
  assert.equal(await waitingSince(), changes[2].occurredAt);
  await acknowledge(driver, changes[2]);
  assert.equal(await waitingSince(), null);
});

test('after the pickup window, a cancellation asks operations for new times', async () => {
  const drivers = [await make.driverWithTruck(), await make.driverWithTruck()];
  const closing = { pickupFrom: make.timeIn(), pickupTo: make.timeIn(60_000) };
  const [dropped, calledOff] = await Promise.all(
    drivers.map((driver) => make.service(driver, 'assigned', closing)),
  );
  const waiting = async () => idsOf((await agent.ok.get('/ops/offers?status=needs_times')).items);
  const isListed = async ({ offerId }) =>
    idsOf((await drivers[0].ok.get('/offers?limit=200')).items).includes(offerId);
  server.clock.advance(120_000);

  await cancel(drivers[0], dropped);
  assert.deepEqual(await waiting(), [dropped.offerId]);
  assert.equal((await agent.ok.get('/ops/summary')).needingTimes, 1);
  assert.deepEqual(await queuedAbout(agent, dropped.offerId), ['needs_times']);
  await edit(dropped, { pickupTo: make.timeIn(HOUR) });
  assert.equal(await isListed(dropped), true);

  await assertRefused(
    cancelAsAgent(calledOff, { pickupTo: make.timeIn(-1000) }),
    400,
    'offer_expired',
  );
  await assertInvalid(cancelAsAgent(calledOff, { pickupFrom: make.timeIn(DAY) }), 'pickupTo');
  const { body } = await cancelAsAgent(calledOff, { pickupTo: make.timeIn(HOUR) });
  assert.equal(body.offer.pickupTo, closing.pickupTo);
  assert.deepEqual([await isListed(calledOff), await waiting()], [true, []]);
  const asFirstSeen = { id: calledOff.offerId, version: 1 };
  await assertRefused(make.tryAccept(drivers[0], asFirstSeen), 409, 'offer_changed');
});

test('an agent does not cancel a truck that has loaded since they looked', async () => {
  const driver = await make.driverWithTruck();
  const seen = await make.service(driver, 'en_route_pickup');
  const { version } = await make.driveTo(driver, seen, 'loading');
  await assertRefused(cancelAsAgent(seen, { version: seen.version }), 409, 'service_moved_on');
  assert.equal((await cancelAsAgent(seen, { version })).body.status, 'cancelled');
});

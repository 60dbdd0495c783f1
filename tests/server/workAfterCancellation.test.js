import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TRIP_STATUSES } from '@freight/domain/vocabulary';
import { startCrossedTrips, statusesOf } from '../support/crossedTrips.js';
import { assertRefused } from '../support/refusals.js';

const { make, agent, notificationsOf, tapOffline, edit, offerOf, rowOf, isToSettle } =
  await startCrossedTrips();

const offerStatus = async (service) => (await offerOf(service)).status;
const acceptAgain = async (service) => {
  const driver = await make.driverWithTruck();
  return { driver, reply: await make.tryAccept(driver, await offerOf(service)) };
};

/** The driver departs and delivers without signal, and operations cancels and reopens. */
async function deliveredUnheard() {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'loading');
  const queue = tapOffline(driver, service, ['in_transit', 'delivered']);
  await make.cancelAsAgent(service);
  return { driver, service, ...queue };
}

test('steps that come after a cancellation keep their times, and the load leaves the board', async () => {
  const { driver, service, steps, send } = await deliveredUnheard();
  const socket = await driver.connect();
  assert.equal(await offerStatus(service), 'open');

  const late = await send();
  assert.deepEqual([late.status, statusesOf(late)], ['cancelled', TRIP_STATUSES]);
  assert.deepEqual(
    late.events.slice(3, 5).map(({ at, isDoubtful }) => [at, isDoubtful]),
    steps.map(({ occurredAt }) => [occurredAt, false]),
  );
  assert.deepEqual(await send(), late);
  assert.equal((await socket.waitFor('offer:closed')).id, service.offerId);
  socket.close();
  await assertRefused((await acceptAgain(service)).reply, 409, 'offer_taken');
  await assertRefused(edit(service, { payAmount: '1' }), 409, 'offer_unsettled');
  assert.equal((await offerOf(service)).unsettledServiceId, service.id);
  assert.deepEqual([await isToSettle(service), (await rowOf(service)).hasLateProof], [true, true]);
  assert.equal((await agent.ok.get('/ops/summary')).unsettled, 1);

  const { body } = await make.deliverAsAgent(service);
  assert.deepEqual(
    [body.status, body.deliveredBy, body.statusChangedAt, statusesOf(body).slice(-2)],
    ['delivered', 'operations', steps[1].occurredAt, ['cancelled', 'delivered']],
  );
  assert.deepEqual([await isToSettle(service), await offerStatus(service)], [false, 'taken']);
});

test('a second driver who got there first is cancelled, and the first has the load on their own terms', async () => {
  const { service, send } = await deliveredUnheard();
  await edit(service, { payAmount: '3000000' });
  const second = (await acceptAgain(service)).reply.body;
  await send();
  assert.deepEqual(
    [(await rowOf(service)).rival.id, (await rowOf(second)).rival.id],
    [second.id, service.id],
  );
  await assertRefused(make.deliverAsAgent(service), 409, 'second_service');

  await make.cancelAsAgent(second);
  assert.equal(await offerStatus(service), 'taken');
  const { body } = await make.deliverAsAgent(service);
  const offer = await offerOf(service);
  assert.deepEqual(
    [body.offer.payAmount, offer.payAmount, offer.serviceId],
    ['2500000', '2500000', service.id],
  );
});

test('a load is not delivered twice', async () => {
  const { service, send } = await deliveredUnheard();
  const { driver, reply } = await acceptAgain(service);
  await make.driveTo(driver, reply.body, 'delivered');
  await send();
  await assertRefused(make.deliverAsAgent(service), 409, 'delivered_by_another');
  await make.settle(service, 'stays_cancelled', { reopen: true });
  assert.deepEqual(
    [await isToSettle(service), (await offerOf(service)).serviceId],
    [false, reply.body.id],
  );
  assert.equal(await offerStatus(service), 'taken');
});

test('after the owner cancels, only work that shows loading holds the offer, each time that it comes', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver);
  await owner.ok.post(`/services/${service.id}/cancel`, make.cancelInput());
  await tapOffline(driver, service, ['en_route_pickup']).send();
  await make.addPhoto(driver, service, 'incident');
  const skipping = driver.post(`/services/${service.id}/status`, make.stepInput('in_transit'));
  await assertRefused(skipping, 409, 'step_out_of_order');
  await assertRefused(make.settle(service, 'stays_cancelled'), 409, 'nothing_to_settle');
  assert.equal(await offerStatus(service), 'open');

  const { version } = await tapOffline(driver, service, ['loading']).send();
  assert.equal(await offerStatus(service), 'taken');
  assert.equal((await notificationsOf(owner)).at(-1).kind, 'work_after_cancellation');
  await assertRefused(make.settle(service, 'terms_kept'), 409, 'nothing_to_settle');
  const decision = { id: randomUUID(), reopen: true, version };
  const stale = make.settle(service, 'stays_cancelled', { ...decision, version: version - 1 });
  await assertRefused(stale, 409, 'service_moved_on');
  await make.settle(service, 'stays_cancelled', decision);
  assert.equal(await offerStatus(service), 'open');

  await make.addPhoto(driver, service, 'loading');
  assert.equal((await make.settle(service, 'stays_cancelled', decision)).status, 200);
  assert.deepEqual([await isToSettle(service), await offerStatus(service)], [true, 'taken']);
  await make.settle(service, 'stays_cancelled');
  assert.equal(await offerStatus(service), 'withdrawn');
});

test('after a driver’s own cancellation, only their other phone can report loading', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'en_route_pickup');
  await driver.ok.post(`/services/${service.id}/cancel`, make.cancelInput());
  const step = driver.post(`/services/${service.id}/status`, make.stepInput('loading'));
  await assertRefused(step, 409, 'service_cancelled');
  await make.addPhoto(driver, service, 'loading');
  assert.equal(await offerStatus(service), 'open');

  await driver.signInAgain();
  await tapOffline(driver, service, ['loading']).send();
  assert.equal(await offerStatus(service), 'taken');
});

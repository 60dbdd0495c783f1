// The embedded database runs one transaction at a time, so these race only on PostgreSQL.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { needsPostgres, query } from '../support/database.js';
import { startMarketplace } from '../support/marketplace.js';
import { tally } from '../support/refusals.js';
import { waitFor } from '../support/waitFor.js';

const { server, make, agent, notificationsOf } = await startMarketplace();

const times = (count, work) => Promise.all(Array.from({ length: count }, () => work()));
const race = async (...requests) => tally(await Promise.all(requests));

/** Runs a race several times, since either side can win. It must end in one of the allowed ways. */
async function assertEndsIn(allowed, round) {
  for (let count = 0; count < 5; count += 1) {
    const replies = await Promise.all(await round());
    const outcome = replies.map(({ body }) => body.code ?? 'ok').join(' ');
    assert.ok(allowed.includes(outcome), outcome);
  }
}

test('twenty drivers accept one offer at once, and one gets it', async () => {
  const drivers = await times(20, make.driverWithTruck);
  const offer = await make.offer();
  const accepts = drivers.map((driver) => make.tryAccept(driver, offer));
  assert.deepEqual(await race(...accepts), { ok: 1, offer_taken: 19 });
});

test('one truck accepts many offers at once, and gets one', async () => {
  const driver = await make.driverWithTruck();
  const offers = await times(8, make.offer);
  const accepts = offers.map((offer) => make.tryAccept(driver, offer));
  assert.deepEqual(await race(...accepts), { ok: 1, vehicle_busy: 7 });
  const after = await Promise.all(offers.map(({ id }) => driver.ok.get(`/offers/${id}`)));
  assert.equal(after.filter(({ status }) => status === 'open').length, 7);
});

test('several tractors ask for one trailer at once, and one gets it', async () => {
  const owner = await make.person();
  const { id: trailerId } = await make.approvedTrailer(owner);
  const tractors = await times(4, () => make.approvedVehicle(owner, { bodyType: 'tractor' }));
  const offers = await times(4, () => make.offer({ requiredBodyType: 'tractor' }));
  const accepts = offers.map((offer, index) =>
    make.tryAccept(owner, offer, { vehicleId: tractors[index].id, trailerId }),
  );
  assert.deepEqual(await race(...accepts), { ok: 1, trailer_busy: 3 });
});

test('every write that races its own copies succeeds, and happens once', async () => {
  async function once(send) {
    const replies = await times(6, send);
    assert.deepEqual(tally(replies), { ok: 6 });
    for (const { body } of replies) assert.deepEqual(body, replies[0].body);
    return replies[0].body;
  }
  const driver = await make.person();
  const copies = (client, verb, path, body) => once(() => client[verb](path, body));

  const renamed = { ...driver.user, fullName: 'Ana Gil', saveId: randomUUID() };
  assert.equal((await copies(driver, 'put', '/me', renamed)).version, driver.user.version + 1);
  const truck = `/vehicles/${randomUUID()}`;
  await copies(driver, 'put', truck, await make.vehicleInput(driver));
  driver.vehicle = await copies(agent, 'post', `/ops${truck}/review`, {
    status: 'approved',
    version: 1,
  });
  const offer = await copies(agent, 'post', '/ops/offers', make.offerInput());
  const serviceId = randomUUID();
  await once(() => make.tryAccept(driver, offer, { serviceId }));
  const path = `/services/${serviceId}`;
  await copies(driver, 'post', `${path}/status`, make.stepInput('en_route_pickup'));
  const photo = await copies(
    driver,
    'post',
    `${path}/photos`,
    await make.photoInput(driver, 'incident'),
  );
  await copies(driver, 'delete', `${path}/photos/${photo.id}`);
  await copies(agent, 'patch', `/ops/offers/${offer.id}`, { payAmount: '3000000' });
  const cancelled = await copies(driver, 'post', `${path}/cancel`, make.cancelInput());
  await copies(driver, 'delete', truck);

  assert.equal(cancelled.version, 6);
  assert.equal((await notificationsOf(driver)).length, 2);
});

test('a driver who starts two services at once runs one', async () => {
  const driver = await make.driverWithTruck();
  const first = await make.service(driver);
  driver.vehicle = await make.approvedVehicle(driver);
  const second = await make.service(driver);
  const start = ({ id }) =>
    driver.post(`/services/${id}/status`, make.stepInput('en_route_pickup'));
  assert.deepEqual(await race(start(first), start(second)), { ok: 1, driver_busy: 1 });
});

test('photos sent at once do not pass the cap', async () => {
  const driver = await make.driverWithTruck();
  const { id } = await make.service(driver);
  const photos = await times(12, () => make.photoInput(driver, 'incident'));
  const posts = photos.map((photo) => driver.post(`/services/${id}/photos`, photo));
  assert.deepEqual(await race(...posts), { ok: 7, photo_limit: 5 });
});

test('an accept races the deletion of the vehicle, and one wins', () =>
  assertEndsIn(['ok vehicle_busy', 'not_found ok'], async () => {
    const [driver, offer] = [await make.driverWithTruck(), await make.offer()];
    return [make.tryAccept(driver, offer), driver.delete(`/vehicles/${driver.vehicle.id}`)];
  }));

test('an accept races the deletion of the driver’s account, and one wins', () =>
  assertEndsIn(['ok account_on_service', 'no_driver ok'], async () => {
    const [{ owner, driver }, offer] = [await make.ownerAndDriver(), await make.offer()];
    return [make.tryAccept(owner, offer), driver.delete('/me')];
  }));

test('an accept races a withdrawal, and one wins', () =>
  assertEndsIn(['ok offer_on_service', 'offer_withdrawn ok'], async () => {
    const [driver, offer] = [await make.driverWithTruck(), await make.offer()];
    return [
      make.tryAccept(driver, offer),
      agent.patch(`/ops/offers/${offer.id}`, { status: 'withdrawn' }),
    ];
  }));

test('a step, a cancel and a change of terms race without a deadlock', () =>
  assertEndsIn(['ok cancel_needs_support ok', 'ok ok ok', 'ok ok offer_unsettled'], async () => {
    const { owner, driver } = await make.ownerAndDriver();
    const { id, offerId } = await make.service(driver, 'en_route_pickup');
    return [
      driver.post(`/services/${id}/status`, make.stepInput('loading')),
      owner.post(`/services/${id}/cancel`, make.cancelInput()),
      agent.patch(`/ops/offers/${offerId}`, { payAmount: '3000000' }),
    ];
  }));

test('a late step races a second accept, and the load is off the board either way', () =>
  assertEndsIn(['ok ok', 'ok offer_taken'], async () => {
    const [first, second] = await times(2, () => make.driverWithTruck());
    const { id, offerId } = await make.service(first, 'en_route_pickup');
    await make.cancelAsAgent({ id });
    const step = first.post(`/services/${id}/status`, make.stepInput('loading'));
    const isOffTheBoard = async (reply) => {
      assert.equal((await agent.ok.get(`/offers/${offerId}`)).status, 'taken');
      return reply;
    };
    return [step.then(isOffTheBoard), make.tryAccept(second, { id: offerId, version: 1 })];
  }));

test('two owners hire each other at once without a deadlock', () =>
  assertEndsIn(['ok ok'], async () => {
    const pair = await times(2, make.person);
    const inputs = await Promise.all(
      pair.map((owner, index) =>
        make.vehicleInput(owner, { driverPhone: pair[1 - index].user.phone }),
      ),
    );
    return pair.map((owner, index) => owner.put(`/vehicles/${randomUUID()}`, inputs[index]));
  }));

test('a trip begins after the end of the one that it waited for', needsPostgres, async () => {
  const driver = await make.driverWithTruck();
  const earlier = await make.service(driver);
  const offer = await make.offer();
  const blocked = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;

  let accepting;
  await server.context.db.transaction(async (tx) => {
    await tx.execute(sql`select from vehicles where id = ${driver.vehicle.id} for no key update`);
    accepting = make.tryAccept(driver, offer);
    await waitFor(async () => (await query(server.databaseUrl, blocked)).length > 0);
    server.clock.advance(1000);
    await driver.ok.post(`/services/${earlier.id}/cancel`, make.cancelInput());
  });

  const { acceptedAt } = (await accepting).body;
  const { endedAt } = await driver.ok.get(`/services/${earlier.id}`);
  assert.ok(acceptedAt >= endedAt, `accepted at ${acceptedAt}, before ${endedAt}`);
});

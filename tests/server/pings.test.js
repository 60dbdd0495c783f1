import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createClient } from '../support/client.js';
import { needsPostgres } from '../support/database.js';
import { DAY, fixturesFor, HOUR } from '../support/fixtures.js';
import { startServer } from '../support/server.js';
import { BOGOTA, MINUTE, north, northbound, pingOf, storedPings } from '../support/tracks.js';

let server, make;
before(async () => {
  server = await startServer();
  make = fixturesFor(server);
});
after(() => server.stop());

async function startTrip(status = 'in_transit') {
  const { owner, driver } = await make.ownerAndDriver();
  const { id } = await make.service(driver, status);
  const path = `/services/${id}/pings`;
  const send = (pings, more) => driver.ok.post(path, { pings, ...more });
  return { id, path, owner, driver, send };
}

const now = () => server.context.now();
const road = (count) =>
  northbound({ startAt: now() - 2 * HOUR, count, everyMs: 10_000, kmh: 72 }).map(pingOf);
const pingAt = (time) => pingOf({ ...BOGOTA, time });

test('a bad ping is rejected by its id, and the others are stored', async () => {
  const { id, driver, send } = await startTrip();
  const pings = road(50);
  pings[6].lat = 999;
  pings[20].recordedAt = '0000-01-01T00:00:00.000Z';

  assert.deepEqual(await send(pings), {
    rejected: [
      { id: pings[6].id, code: 'latitude_invalid' },
      { id: pings[20].id, code: 'instant_invalid' },
    ],
    serviceStatus: 'in_transit',
  });
  assert.equal((await storedPings(driver, id)).length, 48);
});

test("no value in one driver's batch fails the batches that share its statement", async () => {
  const [odd, plain] = [await startTrip(), await startTrip()];
  const kept = [
    { speedKmh: 1e300, accuracyM: -1 },
    { speedKmh: 1e-60, accuracyM: 1e-60 },
    { speedKmh: 'fast', mocked: 'yes' },
    { lat: 5e-324, lng: -0 },
    { recordedAt: '2999-12-31T23:59:59.999999999+14:00' },
    { recordedAt: '1970-01-01T00:00:00Z' },
    { id: randomUUID().toUpperCase(), code: 'mine' },
  ].map((fields) => ({ ...pingAt(now()), ...fields }));
  const refused = [
    { id: '},{"' },
    { lng: '1,2' },
    { lat: null },
    { recordedAt: '2027-02-30T10:00:00Z' },
  ].map((fields) => ({ ...pingAt(now()), ...fields }));

  const [reply] = await Promise.all([
    odd.send([...kept, kept[0], ...refused, null, 7], { sentAt: 'noon' }),
    plain.send(road(5)),
  ]);

  assert.deepEqual(
    reply.rejected.map((rejection) => rejection.id),
    [...refused.map((ping) => ping.id), null, null],
  );
  assert.equal((await storedPings(odd.driver, odd.id)).length, kept.length);
  assert.ok((await odd.driver.ok.get(`/services/${odd.id}/track`)).latest);
  assert.equal((await storedPings(plain.driver, plain.id)).length, 5);
});

test('a resent batch is stored once, with its own times', async () => {
  const { id, driver, send } = await startTrip();
  const pings = road(50);
  const replies = await Promise.all([send(pings), send(pings.toReversed())]);
  replies.push(await send(pings));

  for (const reply of replies) assert.deepEqual(reply.rejected, []);
  const essentials = ({ id, lat, lng, recordedAt }) => ({ id, lat, lng, recordedAt });
  assert.deepEqual((await storedPings(driver, id)).map(essentials), pings.map(essentials));
});

test('a batch of 51 is refused whole, naming the limit', async () => {
  const { id, path, driver } = await startTrip();
  const { status, body } = await driver.post(path, { pings: road(51) });
  assert.equal(status, 400);
  assert.equal(body.fields.pings, 'A batch holds at most 50 pings');
  assert.deepEqual(await storedPings(driver, id), []);
});

test('only the driver sends pings, and only the driver, the owner and agents read them', async () => {
  const { id, path, owner, driver, send } = await startTrip();
  const [agent, stranger] = [await make.agent(), await make.person()];
  const statusesOf = (call) =>
    Promise.all(
      [driver, owner, agent, stranger, server.anonymous].map(
        async (who) => (await call(who)).status,
      ),
    );

  assert.deepEqual(
    await statusesOf((who) => who.post(path, { pings: road(1) })),
    [200, 403, 403, 404, 401],
  );
  await send([]);
  assert.equal((await storedPings(agent, id)).length, 1);
  for (const part of ['pings', 'track', 'position']) {
    const statuses = await statusesOf((who) => who.get(`/services/${id}/${part}`));
    assert.deepEqual(statuses, [200, 200, 200, 404, 401]);
  }
  assert.equal((await driver.post(`/services/${randomUUID()}/pings`, { pings: [] })).status, 404);
});

test('pings may arrive before a queued Start', async () => {
  const { send } = await startTrip('assigned');
  assert.deepEqual(await send(road(3)), { rejected: [], serviceStatus: 'assigned' });
});

for (const status of ['delivered', 'cancelled']) {
  test(`pings count until five minutes after the driver's own tap of ${status}`, async () => {
    const { id, driver, send } = await startTrip(
      status === 'delivered' ? 'in_transit' : 'assigned',
    );
    const tappedAt = now() - HOUR;
    const occurredAt = new Date(tappedAt).toISOString();
    if (status === 'delivered') {
      await make.addPhoto(driver, { id }, 'delivery');
      await make.addPhoto(driver, { id }, 'delivery_document');
      await driver.ok.post(`/services/${id}/status`, make.stepInput(status, { occurredAt }));
    } else {
      await driver.ok.post(`/services/${id}/cancel`, make.cancelInput({ occurredAt }));
    }
    const pings = [-MINUTE, 5 * MINUTE, 5 * MINUTE + 1].map((ms) => pingAt(tappedAt + ms));

    assert.deepEqual(await send(pings), {
      rejected: [{ id: pings[2].id, code: 'recorded_after_end' }],
      serviceStatus: status,
    });
    assert.equal((await storedPings(driver, id)).length, 2);
  });
}

test("pings recorded after someone else's cancellation are for operations only", async () => {
  const { id, owner, driver, send } = await startTrip('en_route_pickup');
  const agent = await make.agent();
  await owner.ok.post(`/services/${id}/cancel`, make.cancelInput());
  const cancelledAt = now();
  server.clock.advance(10 * MINUTE);
  const [ownerSocket, agentSocket] = [await owner.connect(), await agent.connect()];

  // The phone's clock is slow, which must not pass the later ping off as an earlier one.
  const pings = [
    pingOf({ ...BOGOTA, time: cancelledAt - MINUTE - DAY / 2 }),
    pingOf({ ...north(3000), time: cancelledAt + 9 * MINUTE - DAY / 2, mocked: true }),
  ];
  const reply = await send(pings, { sentAt: make.timeIn(-DAY / 2) });
  assert.deepEqual(reply, { rejected: [], serviceStatus: 'cancelled' });

  for (const viewer of [owner, driver]) {
    assert.equal((await storedPings(viewer, id)).length, 1);
    const track = await viewer.ok.get(`/services/${id}/track`);
    assert.deepEqual([track.path, track.mockedPings], [[BOGOTA], undefined]);
    assert.equal((await viewer.ok.get(`/services/${id}/position`)).latest.lat, BOGOTA.lat);
  }
  const track = await agent.ok.get(`/services/${id}/track`);
  assert.deepEqual([track.distanceKm, track.pingsAfterCancellation, track.mockedPings], [3, 1, 1]);
  const isOfTrip = ({ serviceId }) => serviceId === id;
  await agentSocket.waitFor('service:position', isOfTrip);
  await ownerSocket.emitWithAck('service:watch', {});
  assert.deepEqual(ownerSocket.received('service:position'), []);
  for (const socket of [ownerSocket, agentSocket]) socket.close();
});

test("a batch tells the owner when the driver's phone was last heard from", async () => {
  const { id, owner, driver, send } = await startTrip();
  driver.vehicle = await make.hiredVehicle(owner, driver);
  const next = await make.service(driver);
  server.clock.advance(HOUR);
  const sentAfter = now();
  await send(road(1));

  for (const serviceId of [id, next.id]) {
    const { driverLastHeardAt } = await owner.ok.get(`/services/${serviceId}`);
    assert.ok(Date.parse(driverLastHeardAt) >= sentAfter, driverLastHeardAt);
  }
});

test("a position reaches the trip's people and the agents who watch, and nobody else", async () => {
  const { id, owner, driver, send } = await startTrip();
  const [agent, stranger] = [await make.agent(), await make.person()];
  const hearing = await Promise.all([driver, owner, agent, agent].map((who) => who.connect()));
  const deaf = await Promise.all([stranger, agent].map((who) => who.connect()));
  await hearing[3].emitWithAck('service:watch', { serviceId: id });
  await deaf[0].emitWithAck('service:watch', { serviceId: id });
  await deaf[1].emitWithAck('service:watch', { serviceId: null });

  const ping = pingAt(now() - 15 * MINUTE);
  await send([ping]);

  const isOfTrip = ({ serviceId }) => serviceId === id;
  for (const socket of hearing) {
    const position = await socket.waitFor('service:position', isOfTrip);
    assert.deepEqual([position.lat, position.seenAt], [ping.lat, ping.recordedAt]);
    assert.ok(position.ageSeconds >= 900);
  }
  for (const socket of deaf) {
    await socket.emitWithAck('service:watch', {});
    assert.deepEqual(socket.received('service:position').filter(isOfTrip), []);
  }
  for (const socket of [...hearing, ...deaf]) socket.close();
});

test('two servers store each ping once and agree on the position', needsPostgres, async (t) => {
  const second = await startServer({ now: now(), env: { DATABASE_URL: server.databaseUrl } });
  t.after(() => second.stop());
  const trips = await Promise.all(Array.from({ length: 4 }, () => startTrip()));
  const watcher = await createClient(second.url, {
    accessToken: trips[0].owner.accessToken,
  }).connect();
  t.after(() => watcher.close());
  const pings = road(40);

  await Promise.all(
    [server.url, second.url].flatMap((url, side) =>
      (side ? trips.toReversed() : trips).flatMap(({ path, driver }) => {
        const client = createClient(url, { accessToken: driver.accessToken });
        const ordered = side ? pings.toReversed() : pings;
        return ordered.map((ping) => client.ok.post(path, { pings: [ping] }));
      }),
    ),
  );

  for (const { id, driver } of trips) {
    assert.equal((await storedPings(driver, id)).length, 40);
    const { latest } = await driver.ok.get(`/services/${id}/position`);
    assert.equal(latest.recordedAt, pings.at(-1).recordedAt);
  }
  const next = pingAt(now());
  await trips[0].send([next]);
  await watcher.waitFor('service:position', ({ recordedAt }) => recordedAt === next.recordedAt);
});

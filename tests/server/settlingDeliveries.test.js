import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { tripChanges, tripEvents, tripSettlements } from '../../server/db/schema/trips.js';
import { startCrossedTrips, statusesOf } from '../support/crossedTrips.js';
import { DAY } from '../support/fixtures.js';
import { queuedAbout } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { server, make, agent, notificationsOf, pause, tapOffline, edit, offerOf, isToSettle } =
  await startCrossedTrips();

const AGREED = ['Medellín', '2600000'];
const EDITED = ['Cali', '2000000'];
const gist = ({ destCity, payAmount }) => [destCity, payAmount];

/** A truck at the gate with its proof sent, whose pay was raised on the way. */
async function atTheGate() {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'loading');
  await edit(service, { payAmount: '2600000' });
  pause();
  const { changes } = await make.driveTo(driver, service, 'in_transit');
  for (const kind of ['delivery', 'delivery_document']) await make.addPhoto(driver, service, kind);
  return { driver, service, raise: changes[0] };
}

async function redirect(service) {
  await edit(service, { destCity: 'Cali' });
  await edit(service, { payAmount: '2000000' });
}

for (const [outcome, final] of [
  ['terms_kept', AGREED],
  ['terms_changed', EDITED],
]) {
  test(`the terms at the Delivered tap stand until an agent decides: ${outcome}`, async () => {
    const { driver, service } = await atTheGate();
    const { send } = tapOffline(driver, service, ['delivered']);
    const atTheTap = (await agent.ok.get(`/services/${service.id}`)).offer;
    await redirect(service);

    assert.equal((await send()).status, 'delivered');
    assert.deepEqual((await agent.ok.get(`/services/${service.id}`)).offer, atTheTap);
    assert.deepEqual([gist(await offerOf(service)), await isToSettle(service)], [AGREED, true]);
    assert.deepEqual(await queuedAbout(agent, service.id), ['missed_change']);

    const id = randomUUID();
    const { body } = await make.settle(service, outcome, { id });
    assert.deepEqual([gist(body.offer), gist(await offerOf(service))], [final, final]);
    assert.deepEqual((await make.settle(service, outcome, { id })).body, body);
    await assertRefused(make.settle(service, 'terms_changed'), 409, 'nothing_to_settle');
    assert.ok((await notificationsOf(driver)).some(({ data }) => data.outcome === outcome));
  });
}

test('an edit before the tap holds, unless the phone says that it never had it', async () => {
  for (const saysWhatItHad of [false, true]) {
    const { driver, service, raise } = await atTheGate();
    await redirect(service);
    const had = saysWhatItHad ? { lastChangeId: raise.id } : {};
    const { offer } = await tapOffline(driver, service, ['delivered'], had).send();
    assert.deepEqual(
      [gist(offer), await isToSettle(service)],
      [saysWhatItHad ? AGREED : EDITED, saysWhatItHad],
    );
  }
});

test('an edit that a doubtful Delivered may have preceded goes to an agent', async () => {
  const { driver, service } = await atTheGate();
  await redirect(service);
  const wrongClock = { occurredAt: make.timeIn(2 * DAY) };
  const { offer } = await tapOffline(driver, service, ['delivered'], wrongClock).send();
  assert.deepEqual([gist(offer), await isToSettle(service)], [AGREED, true]);
});

test('a service edited and then cancelled after its delivery has both settled, each with its author', async () => {
  const { driver, service } = await atTheGate();
  const { send } = tapOffline(driver, service, ['delivered']);
  await redirect(service);
  await make.cancelAsAgent(service, { reopen: false });
  await send();
  const { body } = await make.deliverAsAgent(service);
  assert.deepEqual([gist(body.offer), await isToSettle(service)], [AGREED, true]);
  assert.deepEqual(gist((await make.settle(service, 'terms_changed')).body.offer), EDITED);

  const byAgent = async (table, name) => {
    const rows = await server.context.db
      .select()
      .from(table)
      .where(eq(table.serviceId, service.id));
    return rows
      .filter(({ authorId }) => authorId === agent.id)
      .map((row) => row[name])
      .sort();
  };
  assert.deepEqual(await byAgent(tripChanges, 'cause'), ['edit', 'edit', 'edit', 'settlement']);
  assert.deepEqual(await byAgent(tripEvents, 'status'), ['cancelled']);
  assert.deepEqual(await byAgent(tripSettlements, 'outcome'), ['delivered', 'terms_changed']);
});

test('an agent records the delivery of a truck whose phone is lost, marked as theirs', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver, 'loading');
  const onLostPhone = tapOffline(driver, service, ['in_transit', 'delivered']);
  const mediaId = await agent.upload();
  await assertInvalid(make.deliverAsAgent(service, { note: ' ' }), 'note');
  const stolen = { mediaIds: [driver.user.licencePhotoId] };
  await assertRefused(make.deliverAsAgent(service, stolen), 409, 'media_missing');

  const record = { id: randomUUID(), occurredAt: make.timeIn(), mediaIds: [mediaId, mediaId] };
  const { body } = await make.deliverAsAgent(service, record);
  assert.deepEqual((await make.deliverAsAgent(service, record)).body, body);
  await assertRefused(make.deliverAsAgent(service), 409, 'service_delivered');
  const seen = await owner.ok.get(`/services/${service.id}`);
  assert.deepEqual(
    [seen.status, seen.deliveredBy, seen.statusChangedAt, statusesOf(seen).slice(-2)],
    ['delivered', 'operations', record.occurredAt, ['loading', 'delivered']],
  );
  assert.deepEqual(
    seen.settlements.map(({ note, authorName }) => [note, authorName]),
    [['Agreed by phone', 'Andrea']],
  );
  assert.deepEqual(
    seen.photos.map(({ source }) => source),
    ['operations'],
  );
  assert.equal((await owner.get(`/media/${mediaId}`)).status, 200);
  assert.equal((await make.service(driver, 'en_route_pickup')).status, 'en_route_pickup');

  const found = await onLostPhone.send();
  assert.deepEqual(
    [found.deliveredBy, found.events[3].at],
    ['operations', onLostPhone.steps[0].occurredAt],
  );
});

test('the terms at the tap stand also when an agent has recorded a later delivery', async () => {
  const { driver, service } = await atTheGate();
  const { send } = tapOffline(driver, service, ['delivered']);
  await redirect(service);
  pause();
  assert.deepEqual(gist((await make.deliverAsAgent(service)).body.offer), EDITED);

  const found = await send();
  assert.deepEqual([gist(found.offer), found.deliveredBy], [AGREED, 'operations']);
  assert.ok(await isToSettle(service));
  assert.deepEqual(await send(), found);

  await make.settle(service, 'terms_changed');
  assert.deepEqual([gist((await send()).offer), await isToSettle(service)], [EDITED, false]);
});

test('a photo keeps its source, and one from the gallery has no place', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'loading');
  const stored = [];
  for (const sent of ['camera', 'gallery', undefined]) {
    const { source, lat } = await make.addPhoto(driver, service, 'loading', {
      source: sent,
      lat: 4.6,
      lng: -74.1,
    });
    stored.push([source, lat]);
  }
  assert.deepEqual(stored, [
    ['camera', 4.6],
    ['gallery', null],
    [null, 4.6],
  ]);
  const forged = await make.photoInput(driver, 'loading', { source: 'operations' });
  await assertInvalid(driver.post(`/services/${service.id}/photos`, forged), 'source');
});

test('a recorded delivery gives the owner the positions up to it, and operations the later ones', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver, 'in_transit');
  const path = `/services/${service.id}/pings`;
  const countFor = async (client) => (await client.ok.get(path)).items.length;
  async function pingLater() {
    server.clock.advance(6 * 60_000);
    const pings = [{ id: randomUUID(), lat: 4.6, lng: -74.1, recordedAt: make.timeIn() }];
    assert.deepEqual((await driver.ok.post(path, { pings })).rejected, []);
  }
  await make.cancelAsAgent(service);
  await pingLater();
  assert.equal(await countFor(owner), 0);
  await make.deliverAsAgent(service);
  await pingLater();
  assert.deepEqual([await countFor(owner), await countFor(agent)], [1, 2]);
});

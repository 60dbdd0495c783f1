import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inArray } from 'drizzle-orm';
import { offers } from '../../server/db/schema/offers.js';
import { placeStoredOffers } from '../../server/subjects/offers/placeStored.js';
import { DAY, HOUR } from '../support/fixtures.js';
import { between } from '../support/loadBoard.js';
import { allPages, idsOf, startMarketplace } from '../support/marketplace.js';

const { server, make, agent } = await startMarketplace();
const lookUp = (query) => agent.get(`/ops/routes?${new URLSearchParams(query)}`);
const publish = (terms) => agent.post('/ops/offers', make.offerInput(terms));
const edit = ({ id }, edits) => agent.patch(`/ops/offers/${id}`, edits);
const distanceOf = ({ distanceKm, isDistanceApproximate }) => [distanceKm, isDistanceApproximate];
const found = async (query) =>
  idsOf(await allPages(agent, `/offers?${new URLSearchParams(query)}`));

async function assertSays(asked, field, words) {
  const { status, body } = await asked;
  assert.equal(status, 400);
  assert.match(body.fields[field], words);
  assert.equal(body.message, body.fields[field]);
}

test('a route is looked up by names or codes, and a doubtful name gets the choices', async () => {
  const { body } = await lookUp({ origin: 'bogota', destination: '05001' });
  const medellin = { code: '05001', name: 'Medellín', department: 'Antioquia' };
  assert.deepEqual(body.destination, { ...medellin, ...body.path.at(-1) });
  assert.deepEqual([body.distanceKm, body.source], [438.5, 'listed']);
  assert.ok(body.path.length > 8 && body.drivingMinutes > 10 * 60);
  assert.equal(body.path.find(({ name }) => name === 'Guaduas').code, '25320');

  const armenia = { origin: 'Armenia', destination: 'Cali' };
  await assertSays(lookUp(armenia), 'origin', /Armenia, Quindío; Armenia, Antioquia/);
  assert.equal(
    (await lookUp({ ...armenia, originDepartment: 'quindio' })).body.origin.code,
    '63001',
  );
  await assertSays(lookUp({ origin: 'Cali', destination: 'Medelin' }), 'destination', /Medellín/);

  const { body: none } = await lookUp({ origin: 'Cali', destination: 'Leticia' });
  assert.deepEqual(
    [none.source, none.distanceKm, none.message],
    ['no_road', null, 'No road reaches Leticia'],
  );
});

test('two towns are enough, and the distance follows them until one is entered', async () => {
  const input = make.offerInput(between('Bogotá D.C.', 'medellin'));
  const offer = await agent.ok.post('/ops/offers', input);
  assert.deepEqual(await agent.ok.post('/ops/offers', input), offer);
  assert.deepEqual([offer.destLat, ...distanceOf(offer)], [6.2518, 438.5, true]);

  const after = async (edits) => (await edit(offer, edits)).body;
  const moved = await after({ destCity: 'Santiago de Cali' });
  assert.deepEqual(
    [moved.destCity, moved.destLat, ...distanceOf(moved)],
    ['Cali', 3.4372, 460.6, true],
  );
  assert.deepEqual(distanceOf(await after({ distanceKm: 470 })), [470, false]);
  assert.deepEqual(distanceOf(await after({ destCity: 'Medellín' })), [470, false]);
  assert.deepEqual(distanceOf(await after({ distanceKm: '' })), [438.5, true]);
  await assertSays(edit(offer, { destCity: 'Rionegro' }), 'destCity', /Antioquia.*Santander/);
  await after({ destCity: 'Rionegro', destDepartment: 'Antioquia' });
  assert.equal((await after({ destDepartment: 'Santander' })).destLat, 7.2646);
});

test('a place that is not listed works with coordinates, and keeps its name', async () => {
  const hamlet = { ...between('Santa Rita', 'Bogotá'), originLat: 4.2, originLng: -73.3 };
  const offer = await make.offer(hamlet);
  assert.deepEqual([offer.originCity, offer.originDepartment], ['Santa Rita', null]);
  assert.ok(offer.distanceKm > 130 && offer.distanceKm < 220, String(offer.distanceKm));
  assert.ok((await found({ origin: 'santa rita' })).includes(offer.id));
  assert.equal((await edit(offer, { originCity: 'Finca El Hato' })).body.originLat, 4.2);
  await assertSays(publish(between('Xanadú', 'Cali')), 'originCity', /coordinates/);
  await assertSays(publish({ ...hamlet, originLng: null }), 'originLng', /both/);
});

test('an impossible offer is refused with its reason, and a tight one gets a warning', async () => {
  const within = (hours) => ({ deliveryBy: make.timeIn(DAY + hours * HOUR) });
  await assertSays(publish({ distanceKm: 41.5 }), 'distanceKm', /245 km apart/);
  await assertSays(publish(within(5)), 'deliveryBy', /at least 8 h/);
  await assertSays(publish(between('Cali', 'Leticia')), 'distanceKm', /No road/);
  await assertSays(publish(between('Cali', 'Cali')), 'distanceKm', /same place/);

  const tight = await make.offer(within(14));
  assert.match(tight.warnings.deliveryBy, /tight/);
  await assertSays(edit(tight, within(2)), 'deliveryBy', /No truck/);
  await assertSays(edit(tight, { destCity: 'Riohacha' }), 'distanceKm', /too short/);
  assert.equal((await edit(tight, within(48))).body.warnings, undefined);
});

test('a service carries its road, which follows a change of town', async () => {
  const driver = await make.driverWithTruck();
  const { id, offer, road } = await make.service(driver, 'assigned', between('Bogotá', 'Medellín'));
  assert.deepEqual(road.line.at(-1), [6.2518, -75.5636, 438.5, road.drivingMinutes]);
  await edit(offer, { destCity: 'Cali' });
  const changed = await driver.ok.get(`/services/${id}`);
  assert.deepEqual(changed.road.line.at(-1).slice(0, 3), [3.4372, -76.5225, 460.6]);
  assert.deepEqual(changed.changes[0].fields.distanceKm, { from: 438.5, to: 460.6 });
});

test('a filter finds a town under each of its names, and its neighbours within a radius', async () => {
  const destination = 'Sahagún';
  const ids = {};
  for (const town of [
    'Santiago de Cali',
    'Bogotá',
    'Funza',
    '25473',
    'Tunja',
    'La Paz, Cesar',
    'La Paz, Santander',
  ]) {
    ids[town] = (
      await make.offer({
        ...between(town, destination),
        pickupFrom: make.timeIn(Object.keys(ids).length * HOUR),
      })
    ).id;
  }
  const assertFinds = async (query, ...towns) =>
    assert.deepEqual(
      await found({ ...query, destination }),
      towns.map((town) => ids[town]),
    );
  for (const origin of ['Cali', 'santiago de cali', '76001'])
    await assertFinds({ origin }, 'Santiago de Cali');
  await assertFinds({ originDepartment: 'Valle' }, 'Santiago de Cali');
  await assertFinds({ origin: 'Robles' }, 'La Paz, Cesar');
  await assertFinds({ origin: 'Bogotá', originDepartment: 'Cundinamarca' }, 'Bogotá');
  await assertFinds({ origin: 'Bogotá', originRadiusKm: 30 }, 'Bogotá', 'Funza', '25473');
  const inConsole = await allPages(agent, '/ops/offers?search=Santiago+de+Cali');
  assert.ok(idsOf(inConsole).includes(ids['Santiago de Cali']));
  await assertSays(agent.get('/offers?origin=La+Paz&originRadiusKm=30'), 'origin', /Several/);
});

test('stored offers get their towns, and a straight line becomes the road while they are open', async () => {
  const driver = await make.driverWithTruck();
  const toCali = { destCity: 'Cali', destLat: 3.4372, destLng: -76.5225, distanceKm: 300 };
  const [straight, entered] = [
    await make.offer(toCali),
    await make.offer({ ...toCali, distanceKm: 480 }),
  ];
  const service = await make.service(driver, 'assigned', toCali);
  const { db } = server.context;
  await db
    .update(offers)
    .set({ destCity: 'Santiago de Cali', destKey: 'santiago de cali', isDistanceApproximate: null })
    .where(inArray(offers.id, idsOf([straight, entered, service.offer])));
  await placeStoredOffers(db);

  const read = async ({ id }) => distanceOf(await driver.ok.get(`/offers/${id}`));
  assert.deepEqual(await read(straight), [460.6, true]);
  assert.deepEqual(await read(entered), [480, false]);
  await agent.ok.patch(`/ops/offers/${service.offer.id}`, { deliveryBy: make.timeIn(4 * DAY) });
  assert.deepEqual(await read(service.offer), [300, true]);
  assert.ok((await found({ destination: 'Cali' })).includes(entered.id));

  const cancel = { id: randomUUID(), reason: 'personal', occurredAt: make.timeIn() };
  assert.equal(
    (await driver.ok.post(`/services/${service.id}/cancel`, cancel)).offer.distanceKm,
    300,
  );
  assert.deepEqual(await read(service.offer), [460.6, true]);
});

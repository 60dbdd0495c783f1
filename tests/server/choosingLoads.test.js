import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { townsNamed } from '@freight/domain/atlas/search';
import { withRests } from '@freight/domain/roads/feasibility';
import fc from 'fast-check';
import { DAY, HOUR } from '../support/fixtures.js';
import { between } from '../support/loadBoard.js';
import { allPages, idsOf, startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { make, agent } = await startMarketplace();
const at = ({ lat, lng }) => `lat=${lat}&lng=${lng}`;
const inTown = (name) => at(townsNamed(name)[0]);

test('loads for the way back are those that the road lets the truck reach in time', async () => {
  const driver = await make.driverWithTruck();
  const trip = await make.service(driver, 'in_transit', between('Bogotá', 'Medellín'));
  const arrival = withRests(trip.road.drivingMinutes) * 60_000;
  const load = (origin, destination, terms) =>
    make.offer({
      ...between(origin, destination),
      pickupFrom: make.timeIn(),
      pickupTo: make.timeIn(2 * DAY),
      ...terms,
    });
  const closing = (wait) => ({ pickupTo: make.timeIn(arrival + wait) });
  const elsewhere = await load('Medellín', 'Cartagena', closing(HOUR));
  const homewards = await load('Yarumal', 'Funza');
  await load('Yarumal', 'Bogotá', closing(HOUR));
  await load('Medellín', 'Bogotá', closing(-HOUR));
  await load('Medellín', 'Bogotá', { weightKg: 10_001 });
  await load('Medellín', 'Bogotá', { requiredBodyType: 'van' });
  // 130 km away in a straight line, and 200 by road.
  await load('Manizales', 'Bogotá');

  const { items } = await driver.ok.get(`/services/${trip.id}/way-back`);
  const road = await agent.ok.get('/ops/routes?origin=Medellin&destination=Yarumal');
  assert.deepEqual(items, [
    { ...items[0], id: homewards.id, emptyKm: road.distanceKm },
    { ...items[1], id: elsewhere.id, emptyKm: 0 },
  ]);
});

test('net pay per km ranks the whole board by the empty road too, from anywhere and at any page size', async () => {
  const terms = fc.record({
    origin: fc.constantFrom(
      'Bogotá',
      'Bogotá',
      'Funza',
      'Chía',
      'Tunja',
      'Cali',
      'Riohacha',
      'Leticia',
    ),
    payAmount: fc.constantFrom('900000', '4000000', '4000000.50', '12000000'),
    distanceKm: fc.constantFrom(1400, 1500.5, 2500),
    requiredBodyType: fc.constantFrom('van', 'dump'),
  });
  for (const { origin, ...rest } of fc.sample(terms, { numRuns: 50, seed: 17 })) {
    await make.offer({ ...between(origin, 'Honda'), ...rest, deliveryBy: make.timeIn(9 * DAY) });
  }
  const farm = { lat: 4.2, lng: -73.3 };
  const atFarm = await make.offer({
    ...between('Finca El Hato', 'Honda'),
    originLat: 4.2,
    originLng: -73.3,
  });

  const net = ({ payAmount, distanceKm, emptyKm }) =>
    payAmount / (distanceKm + (emptyKm ?? Infinity));
  for (const from of [inTown('Bogotá'), inTown('Pasto'), inTown('Mitú'), at(farm)]) {
    for (const query of [from, `${from}&bodyType=van`, `${from}&destination=Honda`]) {
      const expected = (await allPages(agent, `/offers?${query}`)).sort((a, b) => net(b) - net(a));
      for (const limit of [4, 200]) {
        const ranked = await allPages(agent, `/offers?sort=netPerKm&limit=${limit}&${query}`);
        assert.deepEqual(ranked.map(net), expected.map(net), query);
        assert.deepEqual(idsOf(ranked).sort(), idsOf(expected).sort(), query);
      }
    }
  }

  const fromMitu = async (sort) =>
    idsOf(await allPages(agent, `/offers?sort=${sort}&${inTown('Mitú')}`));
  assert.deepEqual(await fromMitu('netPerKm'), await fromMitu('payPerKm'));
  assert.deepEqual(await fromMitu('netPerKm&withinKm=50'), []);

  const emptyKm = async (from, origin) =>
    (await agent.ok.get(`/offers?${from}&origin=${origin}`)).items[0].emptyKm;
  assert.equal(await emptyKm(inTown('Medellín'), 'Bogota'), 438.5);
  assert.equal(await emptyKm(inTown('Bogotá'), 'Leticia'), null);
  assert.equal(await emptyKm(at(farm), atFarm.originCity), 0);
});

test('a few lanes are kept, each once, for their user alone', async () => {
  const driver = await make.driverWithTruck();
  const save = (lane, id = randomUUID()) => driver.put(`/lanes/${id}`, lane);
  const id = randomUUID();
  const { body } = await save({ origin: 'Cali' }, id);
  assert.deepEqual((await save({ origin: 'Cali' }, id)).body, body);
  assert.deepEqual((await save({ origin: 'CALI' })).body, body);
  assert.deepEqual((await agent.ok.delete(`/lanes/${id}`)).items, []);
  assert.deepEqual(idsOf((await driver.ok.get('/lanes')).items), [id]);

  await driver.ok.delete(`/lanes/${id}`);
  assert.deepEqual((await save({ origin: 'Cali' }, id)).body.items, []);
  for (const destination of ['Cali', 'Pasto', 'Neiva', 'Tunja', 'Yopal'])
    await save({ destination });
  await assertRefused(save({ origin: 'Honda' }), 409, 'too_many_lanes');
  await assertInvalid(save({}), 'origin');
});

test('new offers are announced by body type, unless that is limited to saved lanes', async () => {
  const driver = await make.driverWithTruck();
  const { checkpoint } = await driver.ok.get('/notifications');
  const onLane = await make.offer(between('Funza', 'Santiago de Cali'));
  await make.offer({ ...between('Funza', 'Cali'), requiredBodyType: 'van' });
  await make.offer(between('Tunja', 'Cali'));
  await make.offer(between('Bogotá', 'Neiva'));
  const news = async () => (await driver.ok.get(`/notifications?since=${checkpoint}`)).newOffers;

  await driver.ok.patch('/lanes', { limitsNotifications: true });
  assert.equal((await news()).count, 3);
  await driver.ok.put(`/lanes/${randomUUID()}`, {
    origin: 'Bogotá',
    originRadiusKm: 30,
    destination: 'Cali',
  });
  const { count, offerId } = await news();
  assert.deepEqual([count, offerId], [1, onLane.id]);
  await driver.ok.put(`/lanes/${randomUUID()}`, { destination: 'Neiva' });
  assert.equal((await news()).count, 2);
  await driver.ok.patch('/lanes', { limitsNotifications: false });
  assert.equal((await news()).count, 3);
});

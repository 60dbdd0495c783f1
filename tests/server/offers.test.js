import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { metresBetween, originOf } from '@freight/domain/distance';
import { BODY_TYPES } from '@freight/domain/vocabulary';
import fc from 'fast-check';
import { HOUR } from '../support/fixtures.js';
import { allPages, idsOf, startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { server, make, agent } = await startMarketplace({ now: '2031-03-10T15:00:00Z' });
const driver = await make.driverWithTruck();

/** Offers to a town of their own, so that a search finds only them. */
function board() {
  const destCity = randomUUID();
  const search = (query = '', client = driver) =>
    allPages(client, `/offers?destination=${destCity}&${query}`);
  return {
    search,
    publish: (overrides) => make.offer({ destCity, ...overrides }),
    assertFinds: async (query, expected, client) =>
      assert.deepEqual(idsOf(await search(query, client)).sort(), idsOf(expected).sort(), query),
  };
}

const bothEndsAt = (lat, lng) => ({ originLat: lat, originLng: lng, destLat: lat, destLng: lng });

test('an offer is read as typed, on the region’s clock, and names no shipper', async () => {
  const { publish, search } = board();
  const published = await publish({
    cargoDescription: 'Tubos de 2" <b>\\\n🚚',
    payAmount: '$ 2.500.000,50',
    weightKg: '8.000 kg',
    pickupFrom: '2031-03-11T06:00',
  });
  const { shipperName, shipperPhone, pickupSite, deliverySite, ...unnamed } = published;
  const { customerReference, manifestNumber, ...offer } = unnamed;
  assert.deepEqual(
    [offer.payAmount, offer.weightKg, offer.pickupFrom],
    ['2500000.50', 8000, '2031-03-11T11:00:00.000Z'],
  );
  assert.deepEqual(await search(), [offer]);
  const { road, ...read } = await driver.ok.get(`/offers/${offer.id}`);
  assert.deepEqual(read, offer);
});

test('publishing again changes nothing, even after an edit', async () => {
  const input = make.offerInput();
  const offer = await agent.ok.post('/ops/offers', input);
  assert.deepEqual(await agent.ok.post('/ops/offers', input), offer);
  await assertRefused(agent.post('/ops/offers', { ...input, weightKg: 1 }), 409, 'id_reused');
  const edited = await agent.ok.patch(`/ops/offers/${offer.id}`, { payAmount: '9' });
  assert.deepEqual(await agent.ok.post('/ops/offers', input), edited);
});

test('an edit changes only what it names, once, and keeps the dates in order', async () => {
  const offer = await make.offer({ destDepartment: 'Antioquia', currency: 'USD' });
  const patch = (edits) => agent.patch(`/ops/offers/${offer.id}`, edits);
  const raised = { ...offer, payAmount: '3000000', version: 2 };
  assert.deepEqual((await patch({ payAmount: '3.000.000', version: 1 })).body, raised);
  assert.deepEqual((await patch({ payAmount: '3.000.000', version: 1 })).body, raised);
  await assertRefused(patch({ payAmount: '1', version: 1 }), 409, 'record_changed');
  await assertInvalid(patch({ pickupTo: make.timeIn(HOUR) }), 'pickupTo');
  await assertInvalid(patch({ status: 'taken' }), 'status');
  assert.equal((await patch({ destCity: 'Cali' })).body.destDepartment, 'Valle del Cauca');
});

test('phones hear of an offer that is published, changed or withdrawn, and it leaves the list', async () => {
  const { publish, assertFinds } = board();
  const socket = await driver.connect();
  const { id } = await publish();
  const hint = await socket.waitFor('offer:published');
  assert.deepEqual([hint.id, hint.requiredBodyType], [id, 'flatbed']);
  await agent.ok.patch(`/ops/offers/${id}`, { payAmount: '2600000' });
  const changed = await socket.waitFor('offer:changed');
  assert.deepEqual([changed.payAmount, changed.shipperName], ['2600000', undefined]);
  const withdraw = () => agent.ok.patch(`/ops/offers/${id}`, { status: 'withdrawn' });
  assert.deepEqual(await withdraw(), await withdraw());
  assert.deepEqual(await socket.waitFor('offer:closed'), { id });
  socket.close();
  await assertFinds('', []);
  assert.equal((await driver.ok.get(`/offers/${id}`)).status, 'withdrawn');
  await assertRefused(agent.patch(`/ops/offers/${id}`, { weightKg: 1 }), 409, 'offer_withdrawn');
});

test('a known town is published as it is spelt, and another place as typed', async () => {
  const offer = await make.offer({ originCity: ' BOGOTA ', destCity: 'Finca la Esperanza' });
  assert.deepEqual([offer.originCity, offer.destCity], ['Bogotá', 'Finca la Esperanza']);
  const edited = await agent.ok.patch(`/ops/offers/${offer.id}`, { destCity: 'ibague' });
  assert.equal(edited.destCity, 'Ibagué');
});

test('towns match whole, without case or accents, and by department', async () => {
  const { publish, assertFinds } = board();
  const bogota = await publish({ originCity: 'Bogotá' });
  const quindio = await publish({ originCity: 'Armenia', originDepartment: 'Quindío' });
  const antioquia = await publish({ originCity: 'Armenia', originDepartment: 'Antioquia' });
  for (const typed of ['bogota', ' BOGOTÁ ', 'Bogota\u0301', 'Bogotá, D.C.']) {
    await assertFinds(`origin=${encodeURIComponent(typed)}`, [bogota]);
  }
  await assertFinds('origin=armenia', [quindio, antioquia]);
  await assertFinds('origin=armenia&originDepartment=quindio', [quindio]);
  await assertFinds('originDepartment=antioquia', [antioquia]);
  await assertFinds('origin=bogota&originDepartment=Bogota', [bogota]);
  for (const typed of ['%', 'bog', "' or 1=1 --", '.']) {
    await assertFinds(`origin=${encodeURIComponent(typed)}`, []);
  }
  await assertFinds('origin=&bodyType=&date=', [bogota, quindio, antioquia]);
});

test('the date filter uses the region’s days, and an open window counts as today', async () => {
  const { publish, assertFinds } = board();
  const at = (pickupFrom) =>
    publish({ pickupFrom, pickupTo: '2031-03-20 12:00', deliveryBy: '2031-03-21 12:00' });
  const [sinceYesterday, evening, midnight] = await Promise.all(
    ['2031-03-09 08:00', '2031-03-15 23:59', '2031-03-16 00:00'].map(at),
  );
  await assertFinds('date=2031-03-09', []);
  await assertFinds('date=2031-03-10', [sinceYesterday]);
  await assertFinds('date=2031-03-15', [evening]);
  await assertFinds('date=16/3/2031', [midnight]);
});

test('"fits my vehicles" needs approval, the body type and both capacities', async () => {
  const { publish, assertFinds } = board();
  const owner = await make.driverWithTruck();
  await make.approvedVehicle(owner, { bodyType: 'tractor', capacityKg: 35_000 });
  await make.vehicle(owner, { bodyType: 'box' });
  const full = await publish({ weightKg: 10_000 });
  const towed = await publish({ requiredBodyType: 'tractor', weightKg: 30_000 });
  const boxed = await publish({ requiredBodyType: 'box' });
  await publish({ weightKg: 10_001 });
  await publish({ requiredBodyType: 'tractor', weightKg: 30_001 });

  await assertFinds('bodyType=box', [boxed]);
  await assertFinds('fitsMyVehicles=true', [], agent);
  await assertFinds('fitsMyVehicles=true', [full], owner);
  await make.approvedTrailer(owner, { capacityKg: 30_000 });
  await assertFinds('fitsMyVehicles=true', [full, towed], owner);
});

test('every sort gives each offer once and in order, whatever the page size', async () => {
  const { publish, search } = board();
  const places = [
    [4.6, -74.08],
    [4.7, -74.2],
    [6.2, -75.6],
    [11, -74.8],
    [-17, 179.9],
    [89, 10],
  ];
  const terms = fc.record({
    place: fc.constantFrom(...places),
    hours: fc.integer({ min: 1, max: 4 }),
    payAmount: fc.constantFrom('900000', '1000000', '1000000.50', '12000000'),
    distanceKm: fc.constantFrom(3, 70.5, 415),
    requiredBodyType: fc.constantFrom(...BODY_TYPES),
  });
  const offers = [];
  for (const { place, hours, ...rest } of fc.sample(terms, { numRuns: 30, seed: 7 })) {
    const pickupFrom = `2031-03-11 0${hours}:00`;
    offers.push(await publish({ ...bothEndsAt(...place), pickupFrom, ...rest }));
  }

  const kmFrom = (lat, lng) => (offer) => metresBetween({ lat, lng }, originOf(offer)) / 1000;
  const byPickup = (offer) => Date.parse(offer.pickupFrom);
  const searches = [
    ['sort=pickup', byPickup],
    ['sort=pay', (offer) => -offer.payAmount],
    ['sort=payPerKm', (offer) => -offer.payAmount / offer.distanceKm],
    ['sort=nearest&lat=4.6&lng=-74.08', kmFrom(4.6, -74.08)],
    ['sort=nearest&lat=-17&lng=-179.9', kmFrom(-17, -179.9)],
    ['sort=nearest&lat=4.6&lng=-74&withinKm=300', kmFrom(4.6, -74), kmFrom(4.6, -74)],
    ['lat=-17&lng=-179.9&withinKm=300', byPickup, kmFrom(-17, -179.9)],
    ['lat=89.5&lng=-170&withinKm=300', byPickup, kmFrom(89.5, -170)],
  ];
  for (const [query, rank, kmTo = () => 0] of searches) {
    const expected = offers.filter((offer) => kmTo(offer) <= 300).sort((a, b) => rank(a) - rank(b));
    assert.ok(expected.length > 0, query);
    for (const limit of [1, 7, 200]) {
      const found = await search(`${query}&limit=${limit}`);
      assert.deepEqual(found.map(rank), expected.map(rank), query);
      assert.deepEqual(idsOf(found).sort(), idsOf(expected).sort(), query);
    }
  }
});

test('nearest first, with no place named, pages through offers that share a pickup', async () => {
  // Two points are equally far, and the last two lie beyond the first circles that are searched.
  const offers = [];
  for (const [originLat, originLng] of [
    [50, 0.1],
    [50, -0.1],
    [50.1, 0],
    [50.9, 0],
    [46, 0],
  ]) {
    for (const requiredBodyType of ['van', 'dump', 'van', 'van']) {
      offers.push(await make.offer({ ...bothEndsAt(originLat, originLng), requiredBodyType }));
    }
  }
  await agent.ok.patch(`/ops/offers/${offers.shift().id}`, { status: 'withdrawn' });

  const metresTo = (offer) => metresBetween({ lat: 50, lng: 0 }, originOf(offer));
  offers.sort((a, b) => metresTo(a) - metresTo(b) || (a.id < b.id ? -1 : 1));
  for (const [query, expected] of [
    ['withinKm=1000', offers],
    ['withinKm=50', offers.slice(0, 11)],
    ['withinKm=1000&bodyType=van', offers.filter((offer) => offer.requiredBodyType === 'van')],
  ]) {
    for (const limit of [1, 3, 200]) {
      const path = `/offers?sort=nearest&lat=50&lng=0&${query}&limit=${limit}`;
      assert.deepEqual(idsOf(await allPages(driver, path)), idsOf(expected), path);
    }
  }
});

test('an offer that leaves the first page does not shift the second', async () => {
  const { publish } = board();
  const [first, second] = [await publish({ payAmount: 2 }), await publish({ payAmount: 1 })];
  const path = `/offers?destination=${first.destCity}&sort=pay&limit=1`;
  const { nextCursor } = await driver.ok.get(path);
  await agent.ok.patch(`/ops/offers/${first.id}`, { status: 'withdrawn' });
  const page = await driver.ok.get(`${path}&cursor=${nextCursor}`);
  assert.deepEqual([idsOf(page.items), page.nextCursor], [[second.id], null]);
  await assertInvalid(driver.get(`/offers?sort=pickup&cursor=${nextCursor}`), 'cursor');
});

test('a search that cannot be run names its field', async () => {
  await assertInvalid(driver.get('/offers?limit=201'), 'limit');
  await assertInvalid(driver.get('/offers?cursor=x'), 'cursor');
  await assertInvalid(driver.get('/offers?sort=nearest'), 'lat', 'lng');
  await assertInvalid(driver.get('/offers?sort=netPerKm'), 'lat', 'lng');
  await assertInvalid(driver.get('/offers?date=0000-01-01'), 'date');
  await assertInvalid(driver.get('/offers?origin=a%00b'), 'origin');
  await assertInvalid(driver.get('/offers?origin=a&origin=b'), 'origin');
});

test('an offer is hidden and refused once its pickup window has passed', async () => {
  const { publish, assertFinds } = board();
  const offer = await publish({ pickupFrom: make.timeIn(-HOUR), pickupTo: make.timeIn(HOUR) });
  await assertFinds('', [offer]);
  server.clock.advance(HOUR + 1);
  await assertFinds('', []);
  await assertRefused(make.tryAccept(driver, offer), 409, 'offer_expired');
});

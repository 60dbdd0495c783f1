import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from '@freight/domain/edits/merge';
import { startMarketplace } from '../support/marketplace.js';
import { SITES } from '../support/sites.js';

const { make, agent } = await startMarketplace();
const publish = (overrides) => agent.post('/ops/offers', make.offerInput(overrides));
const edit = ({ id, offerId = id }, changes) => agent.patch(`/ops/offers/${offerId}`, changes);
const refusedFields = ({ status, body }) => [status, ...Object.keys(body.fields ?? {})];
const conditionsOf = (offer) => [
  offer.paymentDays,
  offer.freeWaitingHours,
  offer.waitingRatePerHour,
];

test('each offer has a short number of its own, through a repeat, an edit and its service', async () => {
  const input = make.offerInput({ ...SITES, number: 7 });
  const [first, second] = [await agent.ok.post('/ops/offers', input), await make.offer()];
  assert.match(String(first.number), /^\d{5}$/);
  assert.notEqual(second.number, first.number);
  assert.deepEqual(await agent.ok.post('/ops/offers', input), first);
  const { body: edited } = await edit(first, { number: 8, weightKg: 7000 });
  const { body: service } = await make.tryAccept(await make.driverWithTruck(), edited);
  assert.equal(service.offer.number, first.number);
});

test('terms left out are the operator’s, and a rate in pesos never becomes one in dollars', async () => {
  const driver = await make.person();
  const seen = async (terms) =>
    conditionsOf(await driver.ok.get(`/offers/${(await make.offer(terms)).id}`));
  assert.deepEqual(await seen(), [5, 4, '60000']);
  assert.deepEqual(await seen({ currency: 'usd', payAmount: '900' }), [5, 4, null]);
  assert.deepEqual(await seen({ paymentDays: 0, freeWaitingHours: null, waitingRatePerHour: '' }), [
    0,
    null,
    null,
  ]);
  assert.deepEqual(
    await seen({
      paymentDays: '8 días hábiles',
      freeWaitingHours: '1,5 h',
      waitingRatePerHour: '$ 0',
    }),
    [8, 1.5, '0'],
  );
});

test('an amount is read in its offer’s currency, when published and when edited', async () => {
  const cases = {
    USD: [
      ['900 USD', 'usd900', 'US$ 900', '$900', '900 dólares'],
      ['900 COP', '900 pesos', '€900'],
    ],
    COP: [
      ['$900 pesos', 'COP 900,00', '$ 900 m/cte.'],
      ['900 USD', 'US$900', '900 dollars'],
    ],
    EUR: [['900 €', '900 euros'], ['$900']],
  };
  for (const [currency, [own, others]] of Object.entries(cases)) {
    const offer = await make.offer({ currency });
    const both = (payAmount) =>
      Promise.all([publish({ currency, payAmount }), edit(offer, { payAmount })]);
    for (const typed of own) {
      for (const { body } of await both(typed)) assert.equal(body.payAmount, '900', typed);
    }
    for (const typed of others) {
      for (const { body } of await both(typed))
        assert.match(body.fields.payAmount, /another currency/);
    }
  }
  const unnamed = await publish({ currency: undefined, advanceAmount: '90 USD', weightKg: 0 });
  assert.deepEqual(refusedFields(unnamed), [400, 'weightKg', 'advanceAmount']);
});

test('a new currency keeps no optional amount that was set in the old one', async () => {
  const offer = await make.offer({ advanceAmount: '1.000.000' });
  const { body } = await edit(offer, { currency: 'USD', payAmount: '700 USD' });
  assert.deepEqual(
    [body.payAmount, body.advanceAmount, body.waitingRatePerHour],
    ['700', null, null],
  );
});

test('an advance is never more than the pay', async () => {
  assert.deepEqual(refusedFields(await publish({ advanceAmount: '2.500.001' })), [
    400,
    'advanceAmount',
  ]);
  const offer = await make.offer({ advanceAmount: '2.500.000' });
  assert.deepEqual(refusedFields(await edit(offer, { payAmount: '900000' })), [
    400,
    'advanceAmount',
  ]);
});

test('sites and references come with the service, and their phones only while it is active', async () => {
  const driver = await make.driverWithTruck();
  const offer = await make.offer(SITES);
  for (const path of ['/offers?limit=200', `/offers/${offer.id}`, '/notifications']) {
    assert.doesNotMatch(JSON.stringify(await driver.ok.get(path)), /Site|Fontib|OC-4471|0098123/);
  }
  const { body: service } = await make.tryAccept(driver, offer);
  assert.deepEqual(pick(service.offer, Object.keys(SITES)), SITES);

  await edit(offer, { deliverySite: { ...SITES.deliverySite, contactPhone: '320 555 0188' } });
  const delivered = await make.driveTo(driver, service, 'delivered');
  assert.equal(delivered.offer.deliverySite.address, SITES.deliverySite.address);
  assert.doesNotMatch(JSON.stringify(delivered), /\+57/);
});

test('saving the same site again changes nothing, and half a point is refused', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'assigned', SITES);
  assert.equal((await edit(service, SITES)).status, 200);
  assert.deepEqual(await driver.ok.get(`/services/${service.id}`), service);
  const half = await edit(service, { pickupSite: { lat: 4.6 } });
  assert.deepEqual(refusedFields(half), [400, 'pickupSite.lng']);
});

test('a site stays through a move to the next town, but not to a distant one', async () => {
  const offer = await make.offer({ ...SITES, distanceKm: null });
  const { body } = await edit(offer, { originCity: 'Funza', destCity: 'Cali' });
  assert.deepEqual([body.pickupSite, body.deliverySite], [SITES.pickupSite, null]);
});

test('a site’s point far from its town is a warning', async () => {
  const { warnings } = await make.offer({ pickupSite: { lat: 4.67, lng: 74.14 } });
  assert.match(warnings['pickupSite.lat'], /km from Bogotá, so the driver is not sent to it/);
});

test('a shipper’s earlier sites come once each, as last written, however the name is typed', async () => {
  const { pickupSite, deliverySite } = SITES;
  const corrected = { ...pickupSite, address: 'calle 17 #96 - 45', notes: 'Portería 3' };
  await make.offer({ shipperName: 'Café Andino S.A.S.', pickupSite, deliverySite });
  await make.offer({ shipperName: 'CAFE ANDINO SAS', pickupSite: corrected });
  await make.offer({ shipperName: 'Café del Sur', pickupSite: { name: 'Trilladora' } });
  const { items } = await agent.ok.get('/ops/sites?shipper=cafe andino s.a.s');
  assert.deepEqual(
    items.map(({ city, site }) => [city, site]),
    [
      ['Bogotá', corrected],
      ['Medellín', deliverySite],
    ],
  );
});

test('an offer is found by its number', async () => {
  const { id, number } = await make.offer();
  for (const typed of [number, `#${number}`, `Carga ${number.toLocaleString('es-CO')}`]) {
    const { items } = await agent.ok.get(`/ops/offers?search=${encodeURIComponent(typed)}`);
    assert.deepEqual(
      items.map((offer) => offer.id),
      [id],
    );
  }
});

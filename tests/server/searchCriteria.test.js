import assert from 'node:assert/strict';
import { test } from 'node:test';
import { belongsInSearch } from '@freight/domain/offerSearch';
import fc from 'fast-check';
import { DAY, HOUR } from '../support/fixtures.js';
import { between, from } from '../support/loadBoard.js';
import { startMarketplace } from '../support/marketplace.js';
import { waitFor } from '../support/waitFor.js';

const { make } = await startMarketplace();

const samples = (count, choices) =>
  fc
    .sample(fc.tuple(...choices.map((each) => fc.constantFrom(...each))), {
      seed: 15,
      numRuns: count,
      unbiased: true,
    })
    .map((parts) => Object.assign({}, ...parts));

const startingIn = (ms) => ({
  pickupFrom: make.timeIn(ms),
  pickupTo: make.timeIn(3 * DAY),
  deliveryBy: make.timeIn(6 * DAY),
});

const OFFERS = [
  [
    between('Bogotá', 'Medellín'),
    between('Funza', 'Cali'),
    between('Santiago de Cali', 'Envigado'),
    { ...between('Barbosa', 'Cali'), originDepartment: 'Santander' },
    { ...between('Barbosa', 'Cali'), originDepartment: 'Antioquia' },
    { ...between('', 'Medellín'), ...from('Bodega Siberia', 4.76, -74.16) },
  ],
  [-DAY, HOUR, DAY].map(startingIn),
  [{}, { weightKg: 10_000 }, { weightKg: 10_001 }, { requiredBodyType: 'van' }],
];

const SEARCHES = [
  [
    {},
    { origin: 'bogota' },
    { origin: 'Bogotá', originRadiusKm: 30 },
    { origin: 'cali' },
    { origin: 'Barbosa' },
    { origin: 'Barbosa', originDepartment: 'Santander' },
    { origin: 'Bodega Siberia', originDepartment: 'Cundinamarca' },
    { originDepartment: 'Cundinamarca' },
    { lat: 6.2, lng: -75.5, withinKm: 100 },
  ],
  [{}, {}, { destination: 'Santiago de Cali' }, { destDepartment: 'Antioquia' }],
  [{}, {}, {}, ...[-1, 0, 1].map((days) => ({ date: make.dateIn(days) }))],
  [{}, {}, { bodyType: 'van' }, { fitsMyVehicles: true }],
];

test('a hint belongs in a search exactly when that search lists its offer', async (t) => {
  const driver = await make.driverWithTruck();
  const socket = await driver.connect();
  t.after(() => socket.close());
  const hints = [];
  socket.on('offer:published', (hint) => hints.push(hint));
  const offers = await Promise.all(samples(40, OFFERS).map((terms) => make.offer(terms)));
  await waitFor(() => hints.length === offers.length);

  const idsOf = (listed) => listed.map(({ id }) => id).sort();
  let fruitful = 0;
  for (const search of samples(120, SEARCHES)) {
    const query = new URLSearchParams({ ...search, withCriteria: true });
    const { items, criteria } = await driver.ok.get(`/offers?${query}`);
    const belonging = hints.filter((hint) => belongsInSearch(hint, criteria));
    assert.deepEqual(idsOf(belonging), idsOf(items), String(query));
    if (items.length > 0) fruitful += 1;
  }
  assert.ok(fruitful > 40, `only ${fruitful} searches found anything`);
});

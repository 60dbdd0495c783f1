import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { offers } from '../../server/db/schema/offers.js';
import { opsLog } from '../../server/db/schema/opsLog.js';
import { sheetLayouts } from '../../server/db/schema/sheetLayouts.js';
import { rowKeys } from '../../server/subjects/imports/rowKeys.js';
import { idsOf, startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';
import { csvOf, loadRow, manyLoads, sheetForm } from '../support/sheets.js';

const { server, make, agent } = await startMarketplace();
const IMPORT = '/ops/offers/import';
const publish = (rows, choices) => agent.ok.post(IMPORT, sheetForm(csvOf(rows), choices));
const preview = (rows, choices) =>
  agent.ok.post(`${IMPORT}?preview=true`, sheetForm(csvOf(rows), choices));
const statesOf = ({ rows }) => rows.map(({ state }) => state);
const countOf = (table) => server.context.db.$count(table);

/** Makes the rows of a shipper whom no other test has. */
function rowMaker() {
  const shipperName = `Ingenio ${randomUUID()}`;
  return (overrides) => loadRow(make, { shipperName, ...overrides });
}

test('a preview stores nothing, and shows each row as it is then published', async () => {
  const rows = [
    rowMaker()({
      'Pickup address': 'Calle "13" # 68-20',
      'pickupSite.contactPhone': '300 123 4567',
    }),
  ];
  const counts = () => Promise.all([offers, opsLog, sheetLayouts].map(countOf));
  const before = await counts();
  const seen = await preview(rows, { matches: { 'pickupaddress#1': 'pickupSite.address' } });
  assert.deepEqual([seen.created, statesOf(seen), await counts()], [0, ['ready'], before]);

  const [{ offer }] = (await publish(rows)).rows;
  assert.deepEqual({ ...offer, ...seen.rows[0].offer }, offer);
  const stored = await agent.ok.get(`/ops/offers/${offer.id}`);
  assert.deepEqual({ ...stored, ...offer }, stored);
  assert.equal(stored.pickupSite.contactPhone, '+573001234567');
  assert.equal((await make.tryAccept(await make.driverWithTruck(), offer)).status, 200);
});

test('good rows go ahead, equal rows are trucks, and nothing is published twice', async () => {
  const row = rowMaker();
  const before = await countOf(offers);
  const first = await publish([row(), row({ weightKg: 'mucho' }), row()]);
  assert.deepEqual([first.created, statesOf(first)], [2, ['created', 'invalid', 'created']]);
  await agent.ok.patch(`/ops/offers/${first.rows[0].offer.id}`, { payAmount: '2600000' });
  await agent.ok.patch(`/ops/offers/${first.rows[2].offer.id}`, { status: 'withdrawn' });

  const respelt = row({ originCity: 'BOGOTA', weightKg: '8.000', requiredBodyType: 'Planchón' });
  const second = await publish([row({ weightKg: 9000 }), respelt, row(), row()]);
  assert.deepEqual(statesOf(second), ['created', 'unchanged', 'unchanged', 'created']);
  assert.deepEqual([second.unchanged, second.rows[2].offer.status], [2, 'withdrawn']);
  assert.equal(await countOf(offers), before + 4);
});

test('a change in the operator’s defaults makes no row new', async (t) => {
  const rows = [rowMaker()()];
  await publish(rows);
  const { defaultTerms } = server.context.region;
  const { paymentDays } = defaultTerms;
  t.after(() => Object.assign(defaultTerms, { paymentDays }));
  defaultTerms.paymentDays = 44;
  assert.deepEqual(statesOf(await publish(rows)), ['unchanged']);
});

test('tries that cross publish each row once', async () => {
  const rows = manyLoads(make, 40, { shipperName: randomUUID() });
  const replies = await Promise.all([rows, rows.toReversed(), rows].map((each) => publish(each)));
  assert.deepEqual(replies.map(({ created }) => created).sort(), [0, 0, 40]);
});

test('a changed row whose reference is published waits until it is confirmed', async () => {
  const row = rowMaker();
  const [sent, changed] = [2500000, 2700000].map((payAmount) =>
    row({ payAmount, customerReference: 'OC-77' }),
  );
  const { id, number } = (await publish([sent])).rows[0].offer;

  const [held] = (await publish([changed])).rows;
  assert.deepEqual([held.state, held.earlier], ['held', { id, number }]);
  assert.match(held.errors.customerReference, new RegExp(`already published .* #${number}`));

  const [, added] = (await preview([sent, changed])).rows;
  assert.deepEqual([added.state, added.warnings], ['ready', held.errors]);
  const [another] = (await preview([{ ...changed, shipperName: 'Otro' }])).rows;
  assert.deepEqual([another.state, another.warnings], ['ready', undefined]);
  assert.deepEqual(statesOf(await publish([changed], { confirmed: [2] })), ['created']);
});

test('rows are corrected and left out by their lines', async () => {
  const row = rowMaker();
  const past = { pickupFrom: `${make.dateIn(-2)} 08:00`, pickupTo: '12:00' };
  const rows = [row({ destCity: 'Rionegro' }), row(), row(past)];
  const reply = await publish(rows, {
    corrections: { 2: { destCity: 'Rionegro, Santander' } },
    skipped: [3],
  });
  assert.deepEqual(statesOf(reply), ['created', 'skipped', 'invalid']);
  assert.equal(reply.rows[0].offer.destDepartment, 'Santander');
  assert.match(reply.rows[2].errors.pickupTo, /has passed/);
  assert.deepEqual(statesOf(await publish([row({ destCity: 'rionegro santander' })])), [
    'unchanged',
  ]);
});

test('unknown headers are matched once, and remembered for that shipper alone', async () => {
  const { payAmount, pickupFrom, shipperName, shipperPhone, ...rest } = rowMaker()();
  const [Fecha, Hora] = pickupFrom.split(' ');
  const theirs = { ...rest, Hora, Fecha, Flete: payAmount, Cliente: shipperName, Vendedor: 'Ana' };
  const refusal = await assertRefused(
    agent.post(IMPORT, sheetForm(csvOf([theirs]))),
    400,
    'columns_missing',
  );
  assert.match(refusal.message, /Pickup from \(pickupFrom\), Pay/);

  const matches = {
    'flete#1': 'payAmount',
    'cliente#1': 'shipperName',
    'fecha#1': 'pickupFrom',
    'hora#1': 'pickupFrom',
    'vendedor#1': null,
  };
  const [{ offer }] = (await publish([theirs], { matches, common: { shipperPhone } })).rows;
  assert.equal(offer.pickupFrom, `${Fecha}T13:00:00.000Z`);

  const next = await preview([{ ...theirs, Flete: 900000 }]);
  assert.deepEqual([next.rememberedFor, next.rows[0].offer.payAmount], [shipperName, '900000']);
  assert.ok(next.columns.every(({ isMatched }) => isMatched));
  const { Cliente, ...unsigned } = theirs;
  assert.deepEqual(
    statesOf(await preview([unsigned], { common: { shipperName: Cliente.toUpperCase() } })),
    ['unchanged'],
  );
  assert.deepEqual(statesOf(await preview([{ ...theirs, Cliente: 'Otro' }])), ['invalid']);
  assert.deepEqual((await agent.ok.get(`${IMPORT}/shippers`)).items, [{ name: shipperName }]);
});

test('a thousand rows are one event for each body type, and one line of each feed', async (t) => {
  const driver = await make.driverWithTruck();
  const socket = await driver.connect();
  t.after(() => socket.close());
  const { checkpoint } = await driver.ok.get('/notifications');
  const { created, rows } = await publish(manyLoads(make, 1000));
  assert.deepEqual([created, rows.at(-1).offer.number - rows[0].offer.number], [1000, 999]);

  const feed = await driver.ok.get(`/notifications?since=${checkpoint}`);
  assert.deepEqual([feed.items, feed.newOffers.count], [[], 143]);
  const last = await make.offer();
  await socket.waitFor('offer:published', ({ id }) => id === last.id);
  assert.equal(socket.received('offer:published').length, 7 + 1);
});

test('an offer for several trucks is an offer each, once however often it is sent', async () => {
  const input = make.offerInput({ trucks: 3, manifestNumber: 'M-1' });
  const before = await countOf(offers);
  const [first, again] = await Promise.all(
    [input, input].map((body) => agent.ok.post('/ops/offers', body)),
  );
  assert.deepEqual(again, first);
  const copies = await Promise.all(
    idsOf(first.copies).map((id) => agent.ok.get(`/ops/offers/${id}`)),
  );
  assert.deepEqual(
    [first, ...copies].map(({ payAmount, manifestNumber }) => [payAmount, manifestNumber]),
    [
      ['2500000', 'M-1'],
      ['2500000', null],
      ['2500000', null],
    ],
  );
  for (const trucks of [1, 4]) {
    await assertRefused(agent.post('/ops/offers', { ...input, trucks }), 409, 'id_reused');
  }
  await assertInvalid(agent.post('/ops/offers', make.offerInput({ trucks: 51 })), 'trucks');
  assert.equal(await countOf(offers), before + 3);
});

test('a row keeps the key that stored offers know it by', () => {
  const texts = { shipperName: 'Peña S.A.S.', weightKg: '8.000' };
  const terms = { ...texts, weightKg: 8000, currency: 'COP', paymentDays: 5 };
  assert.equal(rowKeys()({ terms, texts }), 'VutzVrTe6z8h6dlReuhoq8jzRBpVQ2OXQfpgxrTLdqE');
});

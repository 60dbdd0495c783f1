import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { addOrdinaryTrips, truckOn } from '../support/desk.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';

const market = await startMarketplace({ now: '2030-03-10T12:00:00Z' });
const { server, make, agent } = market;

const download = (query, language = 'es') =>
  agent.get(`/ops/services.csv?${query}`, undefined, { 'accept-language': language });
const rowsOf = ({ body }) => parse(body, { bom: true, delimiter: ';', columns: true });

test('a service is one row, with the region’s times, its waits, its distance and its money', async () => {
  const trip = await truckOn(market, 'en_route_pickup', {
    shipperName: 'Peña; Muñoz & "Cía", S.A.',
    pickupFrom: '2030-03-10T12:00:00Z',
    distanceKm: 415.5,
    payAmount: '1250.75',
    currency: 'USD',
    paymentDays: 5,
    freeWaitingHours: 4,
  });
  server.clock.set('2030-03-10T13:00:00Z');
  await make.driveTo(trip.driver, trip, 'loading');
  server.clock.advance(5 * HOUR);
  await make.driveTo(trip.driver, trip, 'in_transit');
  server.clock.set('2030-03-11T03:00:00Z');
  await trip.passes('Medellín');
  const mark = { id: randomUUID(), kind: 'arrived_delivery', occurredAt: make.timeIn() };
  await trip.driver.ok.post(`/services/${trip.id}/marks`, mark);
  server.clock.advance(1.5 * HOUR);
  await make.driveTo(trip.driver, trip, 'delivered');
  for (const [kind, amount] of [
    ['payment', '1250.75'],
    ['deduction', '20.5'],
  ]) {
    await agent.ok.post(`/ops/services/${trip.id}/account`, {
      id: randomUUID(),
      kind,
      amount,
      note: 'Acordado',
    });
  }

  const reply = await download('status=delivered');
  assert.equal(reply.headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.match(reply.body.toString(), /^\uFEFFNúmero de carga;Estado;.*\r\n.*\r\n$/);
  const [row] = rowsOf(reply);
  assert.deepEqual(row, {
    ...row,
    Remitente: 'Peña; Muñoz & "Cía", S.A.',
    Estado: 'Entregado',
    'Llegada al cargue': '2030-03-10 08:00',
    Entrega: '2030-03-10 23:30',
    Cancelación: '',
    'Espera en el cargue (min)': '300',
    'Espera en el descargue (min)': '90',
    'Exceso sobre las horas libres (min)': '60',
    'Distancia (km)': '415,5',
    'Recorrido (km)': '1,67',
    Total: '1230,25',
    Saldo: '-20,50',
    Vencimiento: '2030-03-15',
  });
  assert.equal(rowsOf(await download('status=delivered', 'en'))[0].Status, 'Delivered');
  assert.deepEqual(rowsOf(await download('shipper=nadie')), []);
  assert.equal((await download('from=ayer')).status, 400);
});

test('typed text never becomes a formula, a date or another number', async () => {
  const { offerId } = await truckOn(market, 'assigned');
  const exported = async (text) => {
    await agent.ok.patch(`/ops/offers/${offerId}`, { customerReference: text, shipperName: text });
    const [row] = rowsOf(await download('status=assigned'));
    assert.equal(row.Remitente, row['Referencia del cliente']);
    return row.Remitente;
  };
  for (const text of [
    '=1+1',
    '+A1',
    '-2+3',
    '@SUM(A1)',
    '＝1',
    '000123',
    '1234567890123456',
    '3-4',
    '12E4',
  ]) {
    assert.equal(await exported(text), `'${text}`);
  }
  for (const text of ['OC-45', '4500123', 'a;=1', 'a",=1'])
    assert.equal(await exported(text), text);
});

test('a long list is streamed, with each service once', async () => {
  await addOrdinaryTrips(server, await truckOn(market), 260);
  const reply = await download('status=in_transit', 'en');
  assert.equal(reply.headers.get('transfer-encoding'), 'chunked');
  const ids = rowsOf(reply).map((row) => row['Service id']);
  assert.deepEqual([ids.length, new Set(ids).size], [261, 261]);
});

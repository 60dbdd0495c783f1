import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { trips } from '../../server/db/schema/trips.js';
import { mentions } from '../../server/ops/mentions.js';
import { serviceText } from '../../server/ops/serviceFilters.js';
import { allPages, idsOf, startMarketplace } from '../support/marketplace.js';

const { server, make, agent } = await startMarketplace({ now: '2030-03-10T15:00:00Z' });

const { owner, driver } = await make.ownerAndDriver({ plate: 'KLM482' });
const coffee = await make.service(driver, 'delivered', {
  shipperName: 'Café Ñapa del Huila S.A.S.',
  shipperPhone: '+573204451290',
  customerReference: 'OC-0045',
  // Late on the 11th in Bogotá, and already the 12th in UTC.
  pickupFrom: '2030-03-12T04:30:00Z',
  pickupTo: '2030-03-12T06:00:00Z',
});
const placed = (destCity) => ({ destCity, destLat: null, destLng: null, distanceKm: null });
const toCali = await make.service(driver, 'assigned', placed('Cali'));
const toCalima = await make.service(await make.driverWithTruck(), 'assigned', {
  ...placed('Calima'),
  pickupFrom: '2030-03-12T05:00:00Z',
  pickupTo: '2030-03-12T06:00:00Z',
});
const untaken = await make.offer({ customerReference: 'PED 7781/B', shipperName: 'Škoda' });

async function found(search) {
  const groups = await agent.ok.get(`/ops/search?${new URLSearchParams({ search })}`);
  return Object.values(groups).flatMap(({ items }) => idsOf(items));
}
const listed = async (filters) =>
  idsOf(await allPages(agent, `/ops/services?${new URLSearchParams({ limit: 1, ...filters })}`));

test('one search finds a number, a reference, a plate, a phone, a shipper or a person', async () => {
  const { number } = coffee.offer;
  const theirs = [toCali.id, coffee.id];
  for (const [searches, expected] of [
    [[`${number}`, `#${number}`, `carga ${number.toLocaleString('es-CO')}`], [coffee.id]],
    [['OC-0045', 'oc0045', 'oc 45', 'OC–0045'], [coffee.id]],
    [['huila cafe', 'NAPA medellin', '320 445 1290', '+57 3204451290'], [coffee.id]],
    [['huila sas', 'Huila S.A.S'], [coffee.id]],
    [['7781/b ped', 'Škoda', `${untaken.number}`], [untaken.id]],
    [
      ['klm 482', 'KLM-482', 'klm482'],
      [...theirs, owner.vehicle.id],
    ],
    [
      ['luis mora', 'MORA Luis', driver.user.phone.slice(3)],
      [...theirs, driver.user.id],
    ],
    [
      ['gil marta', owner.user.nationalId],
      [...theirs, owner.user.id],
    ],
    [['luis gil', 'oc 445', '...', '.*', '%', '\\'], []],
  ]) {
    for (const search of searches) assert.deepEqual(await found(search), expected, search);
  }
});

test('a first name with one surname finds someone who has a middle name', async () => {
  const { items } = await agent.ok.get('/ops/users?search=rojas+ana');
  assert.deepEqual(idsOf(items), [toCalima.driverId]);
  assert.deepEqual(await listed({ search: 'ana rojas' }), [toCalima.id]);
});

test('services filter by state, shipper, route and the region’s dates', async () => {
  for (const [filters, expected] of [
    [{ section: 'all' }, [toCalima, toCali, coffee]],
    [{ status: 'delivered' }, [coffee]],
    [{ section: 'active', status: 'delivered' }, []],
    [{ shipper: 'napa CAFE' }, [coffee]],
    [{ shipper: 'medellin' }, []],
    [{ origin: 'bogota', destination: 'Santiago de Cali' }, [toCali]],
    [{ destination: 'cali' }, [toCali]],
    [{ destination: 'Valle del Cauca' }, [toCalima, toCali]],
    [{ from: '2030-03-11', to: '11/3/2030' }, [toCali, coffee]],
    [{ from: '2030-03-12' }, [toCalima]],
    [{ dateOf: 'end', from: '2030-03-10', to: '2030-03-10' }, [coffee]],
  ]) {
    assert.deepEqual(await listed(filters), idsOf(expected), JSON.stringify(filters));
  }
  const { status, body } = await agent.get('/ops/services?from=2030-03-12&to=2030-03-11');
  assert.deepEqual(
    [status, body.fields],
    [400, { to: 'The last date cannot be before the first' }],
  );
});

test('the search of services is written as its index is', async () => {
  await server.context.db.transaction(async (tx) => {
    await tx.execute(sql`set local enable_seqscan = off`);
    const isMentioned = mentions('atlantis', serviceText);
    const { rows } = await tx.execute(sql`explain select from ${trips} where ${isMentioned}`);
    assert.match(JSON.stringify(rows), /trips_by_text/);
  });
});

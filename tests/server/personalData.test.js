import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getTableColumns, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { unzipSync } from 'fflate';
import * as schema from '../../server/db/schema/index.js';
import { HOLDINGS, holdingsTo } from '../../server/workflows/personalData/holdings.js';
import { applyRetention } from '../../server/workflows/retention.js';
import { DAY } from '../support/fixtures.js';
import { idsOf, startMarketplace } from '../support/marketplace.js';
import { assertRefused } from '../support/refusals.js';

const env = { PRIVACY_POLICY_URL: 'https://example.com/política', PRIVACY_POLICY_VERSION: '7' };
const { server, make, agent } = await startMarketplace({ env });
const { db } = server.context;
const TABLES = Object.keys(schema).filter((name) => is(schema[name], PgTable));
const PLACE = { lat: 4.612345, lng: -74.054321 };

/** The tables in which any of these texts stands, in any column. */
async function tablesWith(...texts) {
  const found = [];
  for (const name of TABLES) {
    const { rows } = await db.execute(sql`select each::text from ${schema[name]} each`);
    if (rows.some(({ each }) => texts.some((text) => each.includes(text)))) found.push(name);
  }
  return found;
}

async function download(person) {
  const response = await fetch(server.url + (await person.ok.post('/me/data')).url);
  const entries = Object.entries(unzipSync(new Uint8Array(await response.arrayBuffer())));
  const read = ([name, bytes]) => [
    name,
    name.endsWith('.json') ? JSON.parse(Buffer.from(bytes)) : Buffer.from(bytes),
  ];
  return Object.fromEntries(entries.map(read));
}

/** A hired driver who has left a trace of every kind, each with `word` in it where it can have one. */
async function busyDriver(word) {
  const owner = await make.person();
  const driver = await make.person(word, { fullName: `Luis ${word}` });
  const device = { model: `Moto ${word}` };
  await driver.ok.post('/auth/refresh', { refreshToken: driver.refreshToken, device });
  driver.vehicle = await make.hiredVehicle(owner, driver);
  const cancelled = await make.service(driver);
  await driver.ok.post(`/services/${cancelled.id}/cancel`, make.cancelInput({ note: word }));
  const service = await make.service(driver, 'in_transit');
  const path = `/services/${service.id}`;
  await driver.ok.post(`${path}/pings`, {
    pings: [{ id: randomUUID(), ...PLACE, recordedAt: make.timeIn() }],
  });
  const proof = await make.addPhoto(driver, service, 'delivery', PLACE);
  await make.driveTo(driver, service, 'delivered');
  await driver.ok.post('/chat/messages', { id: randomUUID(), text: word });
  const reply = await agent.ok.post(`/ops/threads/${driver.id}/messages`, {
    id: randomUUID(),
    text: word,
    mediaId: await agent.upload(),
  });
  await driver.ok.post('/diagnostics', { lines: [make.logLine({ summary: word })] });
  await driver.ok.put(`/lanes/${randomUUID()}`, { origin: 'Cali' });
  await agent.ok.post(`/ops/users/${driver.id}/suspend`, { suspended: true, note: word });
  return { owner, driver, cancelled, service, path, proof, reply };
}

test('every table says what a download and a deletion do with it', () => {
  assert.deepEqual(
    Object.keys(HOLDINGS).sort(),
    TABLES.toSorted(),
    'give each table an entry in server/workflows/personalData/holdings.js',
  );
  for (const [name, { download, erase }] of Object.entries(HOLDINGS)) {
    assert.ok(download && erase, `${name} must say both`);
  }
  const erased = holdingsTo('erase').map(({ name }) => name);
  const forgotten = TABLES.filter(
    (name) => getTableColumns(schema[name]).userId && !erased.includes(name),
  );
  assert.deepEqual(forgotten, []);
});

test('a download has a person’s own data and photos, and nothing that they may not see', async () => {
  const { owner, driver, cancelled, service, proof } = await busyDriver('Quintero');
  const at = new Date();
  const ping = { serviceId: service.id, ...PLACE, at, recordedAt: at, receivedAt: at };
  await db
    .insert(schema.pings)
    .values(Array.from({ length: 1999 }, () => ({ id: randomUUID(), ...ping })));

  const files = await download(driver);
  assert.equal(files['users.json'][0].nationalId, driver.user.nationalId);
  assert.equal(files['users.json'][0].consents[0].policyVersion, '7');
  assert.deepEqual(idsOf(files['trips.json']), idsOf([cancelled, service]).sort());
  assert.deepEqual(
    [files['pings.json'].length, new Set(idsOf(files['pings.json'])).size],
    [2000, 2000],
  );
  for (const name of ['sessions', 'logLines', 'chatMessages', 'notifications']) {
    assert.match(JSON.stringify(files[`${name}.json`]), /Quintero/, name);
  }
  assert.match(JSON.stringify(files['savedLanes.json']), /Cali/);
  assert.deepEqual(
    files[`photos/${proof.mediaId}.jpg`],
    await driver.ok.get(`/media/${proof.mediaId}`),
  );

  const leaks = (given, secrets) =>
    secrets.filter((secret) => JSON.stringify(given).includes(secret));
  assert.deepEqual(
    leaks(files, [
      'refreshToken',
      owner.user.nationalId,
      driver.vehicle.insurancePhotoId,
      service.offer.shipperPhone,
    ]),
    [],
  );
  const owners = await download(owner);
  assert.deepEqual(leaks(owners, [driver.user.nationalId, driver.user.licencePhotoId]), []);
  assert.deepEqual([owners['pings.json'], owners['chatMessages.json']], [[], []]);
});

test('the address of a download ends after some minutes, or with its sign-in', async () => {
  const person = await make.person();
  const address = async () => (await person.ok.post('/me/data')).url;
  const assertEnded = (url) => assertRefused(server.anonymous.get(url), 401, 'download_expired');
  const early = await address();
  server.clock.advance(11 * 60_000);
  await assertEnded(early);
  await assertEnded(early.replace(/\.\d+\./, '.9999999999999.'));
  const late = await address();
  await person.ok.post('/auth/sign-out', { refreshToken: person.refreshToken });
  await assertEnded(late);
});

test('the app’s link to the policy leads to the operator’s', async () => {
  const { headers } = await fetch(`${server.url}/privacy`, { redirect: 'manual' });
  assert.equal(headers.get('location'), 'https://example.com/pol%C3%ADtica');
});

test('neither the driver nor the owner can delete their account during a service', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  await make.service(driver);
  await assertRefused(driver.delete('/me'), 409, 'account_on_service');
  await assertRefused(owner.delete('/me'), 409, 'account_on_service');
  assert.deepEqual(await driver.ok.get('/me'), driver.user);
});

test('deleting an owner erases the documents and frees the plate, phone and sign-in', async () => {
  const owner = await make.driverWithTruck('leaver');
  const trailer = await make.approvedTrailer(owner);
  await owner.ok.delete('/me');
  assert.deepEqual(await tablesWith(owner.vehicle.plate, trailer.plate), []);
  assert.deepEqual(await tablesWith(owner.id), ['sessions', 'trailers', 'users', 'vehicles']);

  const { phone, nationalId } = owner.user;
  const again = await make.person('leaver', { phone, nationalId });
  assert.notEqual(again.id, owner.id);
  assert.deepEqual((await again.ok.get('/vehicles')).items, []);
  await make.approvedVehicle(again, { plate: owner.vehicle.plate });
});

test('a deleted driver’s name and track stay on the owner’s proof for 30 days, and then go', async () => {
  const { owner, driver, cancelled, path, proof, reply } = await busyDriver('Zuleta');
  server.clock.advance(DAY);
  await driver.ok.delete('/me');

  const { refreshToken, user } = driver;
  await assertRefused(driver.post('/auth/refresh', { refreshToken }), 401, 'refresh_refused');
  assert.deepEqual(
    await tablesWith(user.phone, `,${user.nationalId},`, user.licencePhotoId, reply.mediaId),
    [],
  );
  assert.deepEqual(await tablesWith('Zuleta'), ['trips']);
  assert.equal((await owner.ok.get(`/services/${cancelled.id}`)).cancelNote, null);
  assert.equal((await owner.ok.get('/vehicles')).items[0].driverId, null);

  server.clock.advance(28.9 * DAY);
  await applyRetention(server.context);
  const kept = await owner.ok.get(path);
  assert.equal(kept.driverName, 'Luis Zuleta');
  assert.equal((await owner.ok.get(`${path}/track`)).latest.lat, PLACE.lat);

  server.clock.advance(0.2 * DAY);
  await applyRetention(server.context);
  const lapsed = await owner.ok.get(path);
  assert.deepEqual([lapsed.status, lapsed.version > kept.version], ['delivered', true]);
  assert.deepEqual(await tablesWith('Zuleta'), []);
  assert.deepEqual(
    lapsed.photos.map(({ lat }) => lat),
    [null, null, null],
  );
  assert.deepEqual((await agent.ok.get(`${path}/pings`)).items, []);
  assert.equal((await owner.ok.get(`${path}/track`)).latest, null);
  assert.equal((await owner.get(`/media/${proof.mediaId}`)).status, 200);
});

test('a service that ended over 30 days ago loses them at the deletion, and never before it', async () => {
  const { owner, driver, path } = await busyDriver('Ospina');
  server.clock.advance(31 * DAY);
  await applyRetention(server.context);
  assert.equal((await owner.ok.get(path)).driverName, 'Luis Ospina');
  await driver.ok.delete('/me');
  assert.deepEqual(await tablesWith('Ospina'), []);
  assert.equal((await owner.ok.get(`${path}/track`)).latest, null);
});

import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { buildTrack } from '@freight/domain/tracking/track';
import { parse } from 'csv-parse/sync';
import { selectOwnTracking } from '../../mobile/app/services/features/tracking/selectors.js';
import { selectTrip } from '../../mobile/app/services/features/trips/selectors.js';
import { MIGRATIONS } from '../../mobile/app/services/kernel/storage/migrations.js';
import { linesOn } from '../support/chat.js';
import { startPhone } from '../support/phone.js';
import {
  readRecordedJson,
  RELEASED,
  releasedHardware,
  startUpgradedServer,
} from '../support/release.js';
import { storedPings } from '../support/tracks.js';
import { waitFor } from '../support/waitFor.js';

const { answers, pings, photos } = readRecordedJson('contents.json');
const { deliveredOnPhone, cancelledOnPhone, startedOnPhone } = RELEASED.services;

const server = await startUpgradedServer();
after(() => server.stop());
const agent = await server.signIn('agent');

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const describePing = ({ recordedAt, lat, lng }) => `${recordedAt} ${lat} ${lng}`;
const pingsOf = async (serviceId) => (await storedPings(agent, serviceId)).map(describePing);

/** `value` without the fields that `model` lacks, since later releases add their own. */
function cutTo(model, value) {
  if (!(model instanceof Object && value instanceof Object)) return value;
  if (Array.isArray(value)) return value.map((item, index) => cutTo(model[index], item));
  return Object.fromEntries(Object.keys(model).map((key) => [key, cutTo(model[key], value[key])]));
}

test('its services are found by their towns’ present names, and exported with their distances', async () => {
  const exported = async (query) =>
    parse(await agent.ok.get(`/ops/services.csv?${query}`), {
      bom: true,
      delimiter: ';',
      columns: true,
    });
  const origins = (await exported('origin=bogota')).map((row) => row.Origin);
  assert.deepEqual(origins, ['Bogotá', 'Santa Fe de Bogotá']);
  const first = (await exported('status=delivered')).at(-1);
  const { distanceKm } = await agent.ok.get(`/services/${first['Service id']}/track`);
  assert.ok(distanceKm > 0);
  assert.equal(Number(first['Driven (km)'].replace(',', '.')), distanceKm);
});

test('the released migrations never change', () => {
  const read = (name) =>
    readFileSync(new URL(`../../server/db/migrations/${name}`, import.meta.url));
  const released = readRecordedJson('migrations.json');
  const entries = JSON.parse(read('meta/_journal.json')).entries.slice(0, released.server.length);

  assert.deepEqual(
    entries.map(({ tag, when }) => ({ tag, when, sha256: sha256(read(`${tag}.sql`)) })),
    released.server,
  );
  assert.deepEqual(MIGRATIONS.slice(0, released.phone.length).map(sha256), released.phone);
});

test('the server still has every record that the release stored', async () => {
  for (const [name, replies] of Object.entries(answers)) {
    const client = await server.signIn(name);
    for (const [path, recorded] of Object.entries(replies)) {
      const reply = cutTo(recorded, await client.ok.get(path));
      assert.deepEqual({ name, path, reply }, { name, path, reply: recorded });
    }
  }
});

test('a stored service has an account if it was under way, or once an agent opens it', async () => {
  const { delivered, inTransit } = RELEASED.services;
  const payOf = async (id) => (await agent.ok.get(`/services/${id}`)).offer.payAmount;
  const accountOf = (id) => agent.ok.get(`/services/${id}/account`);

  assert.equal((await accountOf(inTransit)).balance, await payOf(inTransit));
  const { isOpen, balance, entries } = await accountOf(delivered);
  assert.deepEqual([isOpen, balance, entries], [false, '0', []]);
  assert.deepEqual((await agent.ok.get('/ops/accounts')).items, []);

  const opened = await agent.ok.post(`/ops/services/${delivered}/account/open`);
  assert.deepEqual([opened.balance, opened.dueOn], [await payOf(delivered), null]);
  assert.deepEqual(await agent.ok.post(`/ops/services/${delivered}/account/open`), opened);
});

test('stored offers and services get a number, and no term that nobody agreed to', async () => {
  const numbers = new Map();
  for (const id of Object.values(RELEASED.services)) {
    const { offer } = await agent.ok.get(`/services/${id}`);
    for (const copy of [offer, await agent.ok.get(`/offers/${offer.id}`)]) {
      const { number, advanceAmount, paymentDays, freeWaitingHours, waitingRatePerHour } = copy;
      assert.equal(number, offer.number);
      assert.equal(advanceAmount ?? paymentDays ?? freeWaitingHours ?? waitingRatePerHour, null);
    }
    numbers.set(offer.id, offer.number);
  }
  assert.equal(new Set(numbers.values()).size, numbers.size);
});

test('stored offers have the road in place of a straight line, and are found by their towns', async () => {
  const { straightLine, roadDistance, withdrawn, longNames, namesakesWithoutDepartment } =
    RELEASED.offers;
  const distanceOf = async (id) => (await agent.ok.get(`/offers/${id}`)).distanceKm;
  assert.deepEqual(
    await Promise.all([straightLine, roadDistance, withdrawn].map(distanceOf)),
    [438.5, 462, 181],
  );
  const found = async (query) => (await agent.ok.get(`/offers?${query}`)).items.map(({ id }) => id);
  assert.deepEqual(await found('origin=Cartagena&destination=Cucuta'), [longNames]);
  assert.deepEqual(await found('origin=Barbosa&originDepartment=Antioquia'), [
    namesakesWithoutDepartment,
  ]);
});

test('the server still has every ping and photo that the release stored', async () => {
  for (const [id, recorded] of Object.entries(pings)) assert.deepEqual(await pingsOf(id), recorded);
  for (const [id, hash] of Object.entries(photos)) {
    assert.equal(sha256(await agent.ok.get(`/media/${id}`)), hash);
  }
});

test('a stored trip gets its track and its figures', async () => {
  const id = RELEASED.services.inTransit;
  const points = (await storedPings(agent, id)).map((ping) => ({
    ...ping,
    time: Date.parse(ping.at),
  }));
  const { distanceKm, path } = buildTrack(points);
  const track = await agent.ok.get(`/services/${id}/track`);
  const position = await agent.ok.get(`/services/${id}/position`);
  assert.ok(distanceKm > 0);
  assert.deepEqual(
    [track.path, track.distanceKm, position.distanceKm],
    [path, distanceKm, distanceKm],
  );
});

test('a phone that is updated with its queue full', async (t) => {
  const hardware = releasedHardware(server.clock.now);
  const bodiesOf = (...query) => hardware.database.all(...query).map((row) => JSON.parse(row.body));
  const queue = bodiesOf('SELECT body FROM outbox ORDER BY seq');
  const queuedPings = [deliveredOnPhone, startedOnPhone].map((id) => [
    id,
    bodiesOf('SELECT body FROM pings WHERE serviceId = ? ORDER BY seq', id).map(describePing),
  ]);
  const [{ odometer }] = bodiesOf('SELECT body FROM trackLogs WHERE serviceId = ?', startedOnPhone);
  const files = new Map(hardware.keptFiles);
  const phone = await startPhone(server.url, { hardware, isOffline: true });
  t.after(phone.stop);
  const luis = await server.signIn('luis');
  const trips = [deliveredOnPhone, cancelledOnPhone, startedOnPhone];
  const statuses = ['delivered', 'cancelled', 'en_route_pickup'];
  const written = ['Hay un derrumbe antes de Paipa, voy despacio.', 'Así está la vía'];

  await t.test('shows offline what it showed before', async () => {
    assert.deepEqual(
      trips.map((id) => selectTrip(phone.state, id).status),
      statuses,
    );
    assert.deepEqual(linesOn(phone), [
      'Buenos días, ¿hay báscula en la planta?: sent',
      'Sí, junto a la portería 2.: sent',
      'Gracias 👍: sent',
      ...written.map((text) => `${text}: queued`),
    ]);
    const { position, distanceKm } = selectOwnTracking(phone.state);
    assert.deepEqual(
      [position, distanceKm],
      [odometer.latest, Math.round(odometer.metres / 10) / 100],
    );
    const cachedIds = phone.state.offers.lists.flatMap(({ offers }) => offers.map(({ id }) => id));
    assert.ok(cachedIds.includes(RELEASED.offers.straightLine));
    assert.equal((await phone.commands.drafts.read('vehicle:new')).brand, 'Hino');
  });

  await t.test('sends everything without a refusal or a new sign-in', async () => {
    phone.setOffline(false);
    await phone.untilSent();
    await waitFor(() => !hardware.database.get('SELECT 1 FROM pings'));
    assert.deepEqual(phone.state.outbox, []);
  });

  await t.test('gives the server each step, photo and ping with its own time', async () => {
    const services = await Promise.all(trips.map((id) => luis.ok.get(`/services/${id}`)));
    assert.deepEqual(
      services.map(({ status }) => status),
      statuses,
    );
    for (const service of services) {
      const payloads = queue.filter(({ subject }) => subject === service.id).map((e) => e.payload);
      const taps = payloads.flatMap(({ occurredAt }) => occurredAt ?? []);
      const taken = payloads.filter(({ takenAt }) => takenAt);
      assert.deepEqual(
        service.events.map(({ occurredAt }) => occurredAt).slice(-taps.length),
        taps,
      );
      assert.deepEqual(cutTo(taken, service.photos), taken);
    }
    for (const [id, queued] of queuedPings) {
      assert.deepEqual(await pingsOf(id), [...pings[id], ...queued]);
    }
    for (const id of queue.flatMap(({ mediaIds }) => mediaIds)) {
      assert.equal(sha256(await agent.ok.get(`/media/${id}`)), photos[id] ?? sha256(files.get(id)));
    }
  });

  await t.test('gives the server its forms and messages', async () => {
    const listed = async (path, field) => (await luis.ok.get(path)).items.map((row) => row[field]);
    assert.equal((await luis.ok.get('/me')).phone, '+573155550142');
    // He has added the box truck, and left the van.
    assert.deepEqual((await listed('/vehicles', 'bodyType')).sort(), [
      'box',
      'flatbed',
      'flatbed',
      'flatbed',
    ]);
    // His new trailer and Marta's, without the one that he deleted.
    assert.deepEqual((await listed('/trailers', 'plate')).sort(), ['R48215', 'R70777']);
    assert.deepEqual(await listed('/chat/messages?after=4', 'text'), written);
  });

  await t.test('keeps the message that was being written, with its photo', async () => {
    const { text, mediaIds } = await phone.commands.drafts.read('chat');
    assert.equal(text, 'Ya voy para Sogam');
    await waitFor(() => Object.keys(phone.state.uploads).length <= 1);
    assert.deepEqual(Object.keys(phone.state.uploads), mediaIds);
    assert.ok(hardware.keptFiles.has(mediaIds[0]));
  });
});

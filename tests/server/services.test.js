import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { loadingMinutes } from '@freight/domain/tripFlow';
import { TRIP_ORDER } from '@freight/domain/vocabulary';
import { makeJpeg } from '../support/client.js';
import { HOUR } from '../support/fixtures.js';
import { allPages, idsOf, startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { server, make, agent } = await startMarketplace();

const step = (client, { id }, status, overrides) =>
  client.post(`/services/${id}/status`, make.stepInput(status, overrides));
const postPhoto = async (client, { id }, kind) =>
  client.post(`/services/${id}/photos`, await make.photoInput(client, kind));

async function onTheRoad(status) {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, status);
  return { driver, service, path: `/services/${service.id}` };
}

test('no state is skipped or repeated, and the photos gate their steps', async () => {
  const { driver, service } = await onTheRoad('assigned');
  for (const status of ['assigned', 'loading', 'delivered', 'cancelled']) {
    await assertRefused(step(driver, service, status), 409, 'step_out_of_order');
  }
  await make.driveTo(driver, service, 'loading');
  await make.addPhoto(driver, service, 'incident');
  await assertRefused(step(driver, service, 'in_transit'), 409, 'loading_photo_required');
  await make.driveTo(driver, service, 'in_transit');
  await assertRefused(step(driver, service, 'delivered'), 409, 'delivery_photo_required');
  await make.addPhoto(driver, service, 'delivery');
  await assertRefused(step(driver, service, 'delivered'), 409, 'delivery_document_photo_required');

  const { events, offer } = await make.driveTo(driver, service, 'delivered');
  assert.deepEqual(
    events.map(({ status }) => status),
    TRIP_ORDER,
  );
  assert.deepEqual([offer.shipperName, offer.shipperPhone], ['Aceros del Altiplano', undefined]);
});

test('a repeated step succeeds and changes nothing, however far the service has gone', async () => {
  const { driver, service } = await onTheRoad('assigned');
  const id = randomUUID();
  const { body: started } = await step(driver, service, 'en_route_pickup', { id });
  assert.deepEqual((await step(driver, service, 'en_route_pickup', { id })).body, started);
  await assertRefused(step(driver, service, 'loading', { id }), 409, 'id_reused');
  const delivered = await make.driveTo(driver, service, 'delivered');
  assert.deepEqual((await step(driver, service, 'en_route_pickup', { id })).body, delivered);
});

test('a driver holds several services and runs one at a time', async () => {
  const { driver, service: running } = await onTheRoad('en_route_pickup');
  driver.vehicle = await make.approvedVehicle(driver);
  const waiting = await make.service(driver);
  await assertRefused(step(driver, waiting, 'en_route_pickup'), 409, 'driver_busy');
  await make.driveTo(driver, running, 'delivered');
  await make.driveTo(driver, waiting, 'en_route_pickup');
});

test('owners and agents watch, and strangers find nothing', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const stranger = await make.person();
  const { service, id: photoId } = await make.addPhoto(
    driver,
    await make.service(driver),
    'incident',
  );
  const path = `/services/${service.id}`;
  for (const [client, ...refusal] of [
    [owner, 403, 'driver_only'],
    [agent, 403, 'driver_only'],
    [stranger, 404, 'not_found'],
  ]) {
    await assertRefused(step(client, service, 'en_route_pickup'), ...refusal);
    await assertRefused(postPhoto(client, service, 'loading'), ...refusal);
    await assertRefused(client.delete(`${path}/photos/${photoId}`), ...refusal);
  }
  assert.deepEqual(await owner.ok.get(path), service);
  assert.deepEqual(await agent.ok.get(path), service);
  await assertRefused(stranger.get(path), 404, 'not_found');
  await assertRefused(stranger.post(`${path}/cancel`, make.cancelInput()), 404, 'not_found');
  await assertRefused(agent.post(`${path}/cancel`, make.cancelInput()), 403, 'driver_only');
  assert.deepEqual((await stranger.ok.get('/services')).items, []);
});

test('a running service keeps its vehicle and driver as they were', async () => {
  const { driver, service } = await onTheRoad('loading');
  await driver.ok.put(
    `/vehicles/${service.vehicleId}`,
    await make.vehicleInput(driver, { brand: 'Hino' }),
  );
  const delivered = await make.driveTo(driver, service, 'delivered');
  assert.deepEqual([delivered.vehicle, delivered.driverId], [service.vehicle, driver.id]);
});

test('taps at 08:00 and 13:30 that arrive at 16:00 show 5 h 30 min of loading', async () => {
  const { driver, service } = await onTheRoad('en_route_pickup');
  const day = make.dateIn(1);
  server.clock.set(`${day}T16:00:00-05:00`);
  await step(driver, service, 'loading', { occurredAt: `${day}T08:00:00-05:00` });
  await make.addPhoto(driver, service, 'loading');
  const { body } = await step(driver, service, 'in_transit', {
    occurredAt: `${day}T13:30:00-05:00`,
  });
  assert.equal(loadingMinutes(body.events, server.clock.now()), 330);
  assert.equal(body.events[2].occurredAt, `${day}T13:00:00.000Z`);
  assert.ok(body.events[2].receivedAt.startsWith(`${day}T21:0`));
});

test('a phone whose clock was never set still advances, in order', async () => {
  const { driver, service } = await onTheRoad('assigned');
  const start = (occurredAt) => step(driver, service, 'en_route_pickup', { occurredAt });
  await assertInvalid(start('0000-01-01T00:00:00Z'), 'occurredAt');
  const { body } = await start('1970-01-01T00:05:00Z');
  assert.deepEqual(
    body.events.map(({ status }) => status),
    ['assigned', 'en_route_pickup'],
  );
});

test('after a delivery, operations opens every photo', async () => {
  const { driver, service, path } = await onTheRoad('loading');
  const sent = [];
  for (const kind of ['loading', 'incident', 'delivery', 'delivery_document']) {
    sent.push(makeJpeg());
    await make.addPhoto(driver, service, kind, { mediaId: await driver.upload(sent.at(-1)) });
  }
  await make.driveTo(driver, service, 'delivered');
  const { photos } = await agent.ok.get(path);
  assert.deepEqual(
    await Promise.all(photos.map(({ mediaId }) => agent.ok.get(`/media/${mediaId}`))),
    sent,
  );
});

test('a photo is stored once, with its time and place, and only from its uploader', async () => {
  const { driver, service, path } = await onTheRoad('loading');
  const input = await make.photoInput(driver, 'loading', { lat: 4.6097, lng: -74.0817 });
  const added = await driver.ok.post(`${path}/photos`, input);
  assert.deepEqual({ ...added, ...input }, added);
  assert.equal(added.service.version, service.version + 1);
  assert.deepEqual(await driver.ok.post(`${path}/photos`, input), added);

  const other = await onTheRoad('assigned');
  const attach = (photo) => other.driver.post(`${other.path}/photos`, photo);
  await assertRefused(attach({ ...input, id: randomUUID() }), 409, 'media_missing');
  await assertRefused(attach({ ...input, mediaId: await other.driver.upload() }), 409, 'id_reused');
  await other.driver.ok.delete(`${other.path}/photos/${input.id}`);
  assert.deepEqual(await driver.ok.get(path), added.service);
});

test('a removed photo stays removed, whichever request arrives first', async () => {
  const { driver, path } = await onTheRoad('loading');
  for (const arrivesFirst of [true, false]) {
    const input = await make.photoInput(driver, 'loading');
    if (arrivesFirst) await driver.ok.post(`${path}/photos`, input);
    const removed = await driver.ok.delete(`${path}/photos/${input.id}`);
    assert.deepEqual(removed.photos, []);
    assert.deepEqual((await driver.ok.post(`${path}/photos`, input)).service, removed);
    assert.deepEqual(await driver.ok.delete(`${path}/photos/${input.id}`), removed);
  }
});

test('a photo cannot be removed once its step is tapped', async () => {
  const { driver, service, path } = await onTheRoad('in_transit');
  await assertRefused(driver.delete(`${path}/photos/${service.photos[0].id}`), 409, 'photo_locked');
});

test('the cap of 10 photos keeps places for a delivery', async () => {
  const { driver, service } = await onTheRoad('assigned');
  for (let count = 0; count < 7; count += 1) await make.addPhoto(driver, service, 'incident');
  await assertRefused(postPhoto(driver, service, 'incident'), 409, 'photo_limit');
  assert.equal((await make.driveTo(driver, service, 'delivered')).photos.length, 10);
  await assertRefused(postPhoto(driver, service, 'delivery'), 409, 'photo_limit');
});

test('History holds the ended services, the last to end first', async () => {
  const { driver, service: first } = await onTheRoad('assigned');
  driver.vehicle = await make.approvedVehicle(driver);
  const second = await make.service(driver, 'delivered');
  server.clock.advance(HOUR);
  await driver.ok.post(`/services/${first.id}/cancel`, make.cancelInput());
  const third = await make.service(driver);
  const list = async (query) => idsOf(await allPages(driver, `/services?limit=1&${query}`));
  assert.deepEqual(await list('section=history'), idsOf([first, second]));
  assert.deepEqual(await list('section=active'), [third.id]);
  assert.deepEqual(await list(''), idsOf([third, second, first]));
});

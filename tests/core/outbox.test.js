import assert from 'node:assert/strict';
import { test } from 'node:test';

import { loadingMinutes } from '@freight/domain/tripFlow';

import { selectUpload } from '../../mobile/app/services/kernel/media/slice.js';
import { selectTripRefusals } from '../../mobile/app/services/features/trips/selectors.js';
import { makeJpeg } from '../support/client.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { refuseSteps } from '../support/refusals.js';
import { driverOnTrip } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { server, make } = await startMarketplace();

const onTrip = (t, status) => driverOnTrip(t, make, status);
const kindsOf = (service) => service.photos.map((photo) => photo.kind).sort();
const statusesOf = (service) => service.events.map((event) => event.status);

async function deliver(phone, service) {
  await phone.photograph(service, 'delivery');
  await phone.photograph(service, 'delivery_document');
  await phone.tap(service, 'delivered');
}

test('a trip run offline, through restarts, arrives in order with its tap times', async (t) => {
  server.clock.advance(-8 * HOUR);
  const { phone, service, onServer } = await driverOnTrip(t, make, 'assigned', {
    now: server.clock.now,
  });
  phone.setOffline(true);

  await phone.tap(service, 'en_route_pickup');
  await phone.tap(service, 'loading');
  await phone.photograph(service, 'loading');
  await phone.restart();
  server.clock.advance(5.5 * HOUR);
  await phone.tap(service, 'in_transit');
  server.clock.advance(2.5 * HOUR);
  await deliver(phone, service);
  await phone.restart();
  assert.equal(phone.trip(service).status, 'delivered');
  assert.equal(phone.trip(service).unsent, 7);

  phone.setOffline(false);
  await phone.untilSent();
  const stored = await onServer();
  assert.deepEqual(statusesOf(stored), statusesOf(phone.trip(service)));
  assert.equal(stored.status, 'delivered');
  assert.deepEqual(kindsOf(stored), ['delivery', 'delivery_document', 'loading']);
  assert.equal(loadingMinutes(stored.events), 330);
  await phone.until(({ uploads }) => Object.keys(uploads).length === 0);
  assert.equal(phone.hardware.keptFiles.size, stored.photos.length);
});

test('a failed upload shows as failed, is stored once, and Delivered follows it', async (t) => {
  const { phone, service, driver, onServer } = await onTrip(t, 'in_transit');
  const fates = [{ status: 500 }, 'dropReply'];
  phone.link.intercept = ({ path }) => (path === '/media' ? fates.shift() : undefined);
  const states = new Set();
  phone.core.store.subscribe(() =>
    Object.values(phone.state.uploads).forEach(({ uploadState }) => states.add(uploadState)),
  );

  const jpeg = makeJpeg();
  const mediaId = await phone.photograph(service, 'delivery', jpeg);
  await phone.photograph(service, 'delivery_document');
  await phone.tap(service, 'delivered');
  await phone.untilSent();

  assert.deepEqual([...states], ['queued', 'uploading', 'failed', 'done']);
  const stored = await onServer();
  assert.equal(stored.status, 'delivered');
  assert.deepEqual(kindsOf(stored), ['delivery', 'delivery_document', 'loading']);
  assert.deepEqual(await driver.ok.get(`/media/${mediaId}`), jpeg);
});

test('a queued photo outlives the cache', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'loading');
  phone.setOffline(true);
  await phone.photograph(service, 'loading');
  phone.hardware.cachedFiles.clear();
  phone.hardware.cameraRoll.clear();
  await phone.restart();

  phone.setOffline(false);
  await phone.untilSent();
  assert.deepEqual(kindsOf(await onServer()), ['loading']);
});

test('a photo that is really gone holds its step until a retake', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'loading');
  phone.setOffline(true);
  await phone.photograph(service, 'loading');
  await phone.tap(service, 'in_transit');
  const tappedAt = phone.trip(service).statusChangedAt;
  phone.hardware.keptFiles.clear();
  await phone.restart();
  phone.setOffline(false);

  const lost = await phone.until((state) => selectTripRefusals(state)[0]);
  assert.equal(lost.refusal.code, 'photo_lost');
  await phone.commands.outbox.retry();
  assert.equal((await onServer()).status, 'loading');

  await phone.commands.trips.retakePhoto(lost.id, phone.snap(makeJpeg()));
  await phone.untilSent();
  const stored = await onServer();
  assert.deepEqual([stored.status, stored.statusChangedAt], ['in_transit', tappedAt]);
  assert.deepEqual(phone.state.outbox, []);
});

test('the queue empties although the system says that it is offline', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'assigned');
  phone.hardware.events.emit('network', false);
  await phone.tap(service, 'en_route_pickup');
  await phone.untilSent();
  assert.equal((await onServer()).status, 'en_route_pickup');
  assert.equal(phone.state.connection.online, true);
});

test('a captive portal’s 200 confirms nothing', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'loading');
  const portal = { status: 200, headers: { 'content-type': 'text/html' }, body: '<h1>Wi-Fi</h1>' };
  phone.link.intercept = () => portal;
  const mediaId = await phone.photograph(service, 'loading');
  await waitFor(() => phone.requestsTo('/media').length >= 2);
  assert.notEqual(selectUpload(phone.state, mediaId).uploadState, 'done');

  phone.link.intercept = () => {};
  await phone.untilSent();
  assert.deepEqual(kindsOf(await onServer()), ['loading']);
});

test('a double tap advances once', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'assigned');
  await Promise.all([phone.tap(service, 'en_route_pickup'), phone.tap(service, 'en_route_pickup')]);
  await phone.untilSent();
  assert.deepEqual(statusesOf(await onServer()), ['assigned', 'en_route_pickup']);
  assert.deepEqual(phone.state.outbox, []);
});

test('a refused step sets the later ones aside, and the photos still arrive', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'loading');
  phone.setOffline(true);
  await phone.photograph(service, 'loading');
  await phone.tap(service, 'in_transit');
  await deliver(phone, service);
  phone.link.intercept = refuseSteps;

  phone.setOffline(false);
  await phone.untilSent();
  await phone.restart();

  const [refused, ...others] = selectTripRefusals(phone.state);
  assert.deepEqual(others, []);
  assert.equal(refused.refusal.message, 'Not today');
  assert.equal(refused.setAside[0].payload.status, 'delivered');
  assert.equal(phone.trip(service).status, 'loading');
  assert.deepEqual(kindsOf(await onServer()), ['delivery', 'delivery_document', 'loading']);

  await phone.commands.trips.dismissRefusal(refused.id);
  assert.deepEqual(phone.state.outbox, []);
});

test('a refused photo is kept, and offered again at the next start', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'loading');
  await server.setSwitches({ refuse: true });
  await phone.photograph(service, 'loading');
  await phone.until((state) => selectTripRefusals(state)[0]);
  await server.setSwitches({ refuse: false });

  await phone.restart();
  await phone.until((state) => state.outbox.length === 0);
  assert.deepEqual(kindsOf(await onServer()), ['loading']);
});

test('a stuck incident photo holds back no step', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'en_route_pickup');
  phone.link.intercept = ({ path }) => (path === '/media' ? { status: 502 } : undefined);
  await phone.photograph(service, 'incident');
  await phone.tap(service, 'loading');
  await phone.until((state) => state.outbox.length === 1);
  assert.equal(phone.state.outbox[0].payload.kind, 'incident');
  assert.equal((await onServer()).status, 'loading');
});

test('a photo removed while its reply is on the way does not stay on the server', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'loading');
  phone.link.intercept = ({ path }) => (path.endsWith('/photos') ? 'dropReply' : undefined);
  await phone.photograph(service, 'loading');
  const [photo] = await waitFor(async () => {
    const { photos } = await onServer();
    return photos.length > 0 && photos;
  });

  await phone.commands.trips.removePhoto(service.id, photo.id);
  await phone.untilSent();
  assert.deepEqual((await onServer()).photos, []);
  assert.deepEqual(phone.trip(service).photos, []);
});

test('the cap keeps places for the delivery’s photos', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'in_transit');
  for (let count = 0; count < 7; count += 1) await phone.photograph(service, 'incident');
  await assert.rejects(phone.photograph(service, 'incident'), { code: 'photo_limit' });
  await deliver(phone, service);
  await phone.untilSent();
  const stored = await onServer();
  assert.deepEqual([stored.status, stored.photos.length], ['delivered', 10]);
});

test('on a full disk nothing is shown as saved', async (t) => {
  const { phone, service } = await onTrip(t, 'en_route_pickup');
  phone.hardware.isDiskFull = true;
  await assert.rejects(phone.tap(service, 'loading'), { code: 'not_saved' });
  await assert.rejects(phone.photograph(service, 'incident'), { code: 'not_saved' });
  assert.deepEqual([phone.trip(service).status, phone.trip(service).photos], [service.status, []]);

  phone.hardware.isDiskFull = false;
  await phone.tap(service, 'loading');
  assert.equal(phone.trip(service).status, 'loading');
});

test('a late reply never overwrites a newer one', async (t) => {
  const { phone, service, driver } = await onTrip(t, 'assigned');
  let release;
  const holdReply = new Promise((resolve) => (release = resolve));
  phone.link.intercept = ({ path }) => (path.endsWith(service.id) ? { holdReply } : undefined);
  const reloading = phone.commands.trips.reloadTrip(service.id);
  await waitFor(() => phone.requestsTo(service.id).length > 0);

  await make.driveTo(driver, service, 'loading');
  await phone.commands.refresh('trips');
  release();
  await reloading;
  assert.equal(phone.trip(service).status, 'loading');
});

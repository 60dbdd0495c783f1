import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { driverOnTrip } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { server, make } = await startMarketplace();

const onTrip = (t, status) => driverOnTrip(t, make, status);
const isRefresh = ({ path }) => path === '/auth/refresh';
const signedOutBecause = (phone, notice) => phone.until(({ session }) => session.notice === notice);

/** Starts the app again in the background, where it fetches nothing by itself, with these tokens. */
function restartWithTokens(phone, tokens) {
  phone.kill();
  Object.assign(phone.hardware.keychain, tokens);
  phone.hardware.isActive = false;
  return phone.launch();
}

function everythingStored({ hardware }) {
  const { database, keychain, cache, keptFiles, cachedFiles } = hardware;
  const tables = database.all("SELECT name FROM sqlite_master WHERE type = 'table'");
  return [
    ...tables.flatMap(({ name }) => database.all(`SELECT * FROM ${name}`)),
    ...(keychain ? [keychain] : []),
    ...[cache, keptFiles, cachedFiles].flatMap((map) => [...map.keys()]),
  ];
}

test('a refresh that fails without the server’s word signs nobody out', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'loading');
  const portal = { status: 401, headers: { 'content-type': 'text/html' }, body: '<h1>Wi-Fi</h1>' };
  const fates = ['dropRequest', portal, { ...portal, status: 200 }, { status: 503 }];
  phone.setOffline(true);
  for (let count = 0; count < 3; count += 1) await phone.photograph(service, 'loading');
  await restartWithTokens(phone, { accessToken: 'expired' });

  phone.link.intercept = (request) => (isRefresh(request) ? fates.shift() : undefined);
  phone.setOffline(false);
  await phone.untilSent();

  assert.deepEqual(fates, []);
  assert.equal(phone.state.session.status, 'signedIn');
  assert.equal((await onServer()).photos.length, 3);
});

test('five 401s share one refresh, and a lost refresh reply ends nothing', async (t) => {
  const { phone, service } = await onTrip(t, 'assigned');
  await restartWithTokens(phone, { accessToken: 'expired' });
  const fiveCalls = () =>
    Promise.allSettled(
      Array.from({ length: 5 }, () => phone.commands.trips.reloadTrip(service.id)),
    );

  phone.link.intercept = (request) => (isRefresh(request) ? 'dropReply' : undefined);
  for (const { reason } of await fiveCalls()) assert.equal(reason.code, 'no_answer');

  phone.link.intercept = () => {};
  phone.link.requests.length = 0;
  for (const { value } of await fiveCalls()) assert.equal(value, true);
  assert.equal(phone.link.requests.filter(isRefresh).length, 1);
});

test('after hours without signal, a photo is not first sent with the expired token', async (t) => {
  const { phone, service } = await onTrip(t, 'loading');
  phone.setOffline(true);
  const mediaId = await phone.photograph(service, 'loading');
  phone.kill();
  server.clock.advance(3 * HOUR);
  t.after(() => server.clock.advance(-3 * HOUR));
  Object.assign(phone.hardware, { now: server.clock.now, isActive: false });

  phone.setOffline(false);
  await phone.launch();
  await phone.untilSent();
  assert.equal(phone.requestsTo('/media').length, 1);
  assert.equal(phone.trip(service).photos[0].mediaId, mediaId);
});

test('a locked keychain delays sending and wipes nothing', async (t) => {
  const { phone, service, onServer } = await onTrip(t, 'assigned');
  phone.hardware.isKeychainLocked = true;
  await phone.restart();
  await phone.tap(service, 'en_route_pickup');
  assert.equal(await phone.commands.sendBeforeSignOut(), 1);

  phone.hardware.isKeychainLocked = false;
  await phone.untilSent();
  assert.equal((await onServer()).status, 'en_route_pickup');
});

test('a refused refresh wipes the phone and says why', async (t) => {
  const { phone, service } = await onTrip(t, 'loading');
  phone.setOffline(true);
  await phone.photograph(service, 'loading');
  const { refreshToken } = phone.hardware.keychain;
  await server.anonymous.ok.post('/auth/sign-out', { refreshToken });
  await restartWithTokens(phone, { accessToken: 'expired' });

  phone.setOffline(false);
  await signedOutBecause(phone, 'refresh_refused');
  await waitFor(() => everythingStored(phone).length === 0);
});

async function lockedWithQueuedPhoto(t) {
  const trip = await onTrip(t, 'loading');
  const { phone, service } = trip;
  phone.setOffline(true);
  await phone.photograph(service, 'loading');
  await restartWithTokens(phone, { accessToken: 'expired', refreshToken: 'x'.repeat(43) });
  phone.setOffline(false);
  await signedOutBecause(phone, 'refresh_unknown');
  assert.deepEqual([phone.state.records, phone.state.outbox], [{}, []]);
  return trip;
}

test('an unknown refresh token hides the queue, and the same person gets it back', async (t) => {
  const { phone, name, onServer } = await lockedWithQueuedPhoto(t);
  await phone.restart();
  await signedOutBecause(phone, 'refresh_unknown');
  await phone.signIn(name);
  await phone.untilSent();
  assert.equal((await onServer()).photos.length, 1);
});

test('after an unknown refresh token, another person finds nothing of the first', async (t) => {
  const { phone, service, onServer } = await lockedWithQueuedPhoto(t);
  await phone.signIn(randomUUID());
  assert.doesNotMatch(JSON.stringify([phone.state, everythingStored(phone)]), RegExp(service.id));
  assert.equal(phone.hardware.keptFiles.size, 0);
  assert.deepEqual((await onServer()).photos, []);
});

test('a reply in flight at sign-out, and an old screen’s command, land nowhere', async (t) => {
  const { phone, service } = await onTrip(t, 'loading');
  let release;
  const holdReply = new Promise((resolve) => (release = resolve));
  phone.link.intercept = ({ path }) => (path.endsWith('/photos') ? { holdReply } : undefined);
  await phone.photograph(service, 'loading');
  await waitFor(() => phone.requestsTo('/photos').length === 1);
  const oldCommands = phone.commands;

  await phone.core.signOut();
  await waitFor(() => everythingStored(phone).length === 0);
  await phone.signIn(randomUUID());
  release();
  await assert.rejects(oldCommands.drafts.write('note', service.id), { code: 'session_closed' });
  await phone.commands.refresh('trips');
  assert.doesNotMatch(JSON.stringify([phone.state, everythingStored(phone)]), RegExp(service.id));
});

test('a wipe cut short at any write finishes at the next start', async (t) => {
  const { phone, name, service } = await onTrip(t, 'loading');
  let wasCut = true;
  // The first three writes forget the account; before them, the sign-out has not happened.
  for (let cutAt = 4; wasCut; cutAt += 1) {
    phone.setOffline(true);
    await phone.photograph(service, 'loading');
    await phone.commands.sendBeforeSignOut();
    const token = phone.hardware.keychain.signOutToken;
    let writes = 0;
    const cut = new Promise((resolve) => {
      phone.hardware.beforeWrite = () => (writes += 1) === cutAt && resolve((phone.kill(), true));
    });
    wasCut = await Promise.race([cut, phone.core.signOut()]);
    phone.hardware.beforeWrite = () => {};

    await phone.restart();
    assert.equal(phone.state.session.status, 'signedOut');
    assert.deepEqual(everythingStored(phone), [{ token }]);
    phone.setOffline(false);
    await waitFor(() => everythingStored(phone).length === 0);
    await phone.signIn(name);
    await phone.commands.refresh('trips');
  }
});

test('tokens that outlived a reinstall are cleared', async (t) => {
  const { phone } = await onTrip(t, 'assigned');
  phone.kill();
  phone.hardware.database.exec('DELETE FROM account');
  await phone.launch();
  assert.deepEqual([phone.state.session.status, phone.hardware.keychain], ['signedOut', null]);
});

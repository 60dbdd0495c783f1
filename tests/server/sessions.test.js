import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { LIMITS } from '@freight/domain/limits';
import { sessions } from '../../server/db/schema/users.js';
import { connectSocket, createClient } from '../support/client.js';
import { fixturesFor } from '../support/fixtures.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const SIGNING_KEY = 'one key that the operator gave to both servers';

describe('sessions', () => {
  let server;
  const refresh = ({ refreshToken }, at = server) =>
    at.anonymous.post('/auth/refresh', { refreshToken });
  const statusWith = async ({ accessToken }, at = server) =>
    (await createClient(at.url, { accessToken }).get('/me')).status;
  const signOut = ({ refreshToken }) =>
    server.anonymous.ok.post('/auth/sign-out', { refreshToken });

  before(async () => (server = await startServer({ env: { SIGNING_KEY } })));
  after(() => server.stop());

  test('a test token always gives the same user, and only test:agent is an agent', async () => {
    const [ana, again, agent] = await Promise.all(['ana', 'ana', 'agent'].map(server.signIn));
    assert.equal(again.id, ana.id);
    assert.deepEqual([ana.user.isAgent, agent.user.isAgent], [false, true]);
  });

  test('an access token lasts 15 minutes', async () => {
    const ana = await server.signIn('ana');
    server.clock.advance(14 * MINUTE);
    assert.equal(await statusWith(ana), 200);
    server.clock.advance(MINUTE);
    assert.equal(await statusWith(ana), 401);
    assert.equal(await statusWith((await refresh(ana)).body), 200);
  });

  test('an access token with another user’s claims is refused', async () => {
    const [ana, agent] = await Promise.all(['ana', 'agent'].map(server.signIn));
    const [header, , signature] = ana.accessToken.split('.');
    const accessToken = [header, agent.accessToken.split('.')[1], signature].join('.');
    assert.equal(await statusWith({ accessToken }), 401);
    assert.equal(await statusWith({ accessToken: ana.refreshToken }), 401);
  });

  test('a refresh token can be used again, also five times at once', async () => {
    const ana = await server.signIn('ana');
    const replies = await Promise.all(Array.from({ length: 5 }, () => refresh(ana)));
    for (const { body } of replies) assert.equal(await statusWith(body), 200);
  });

  test('a session ends 90 days after its last use', async () => {
    const ana = await server.signIn('ana');
    for (let use = 0; use < 2; use += 1) {
      server.clock.advance(89 * DAY);
      assert.equal((await refresh(ana)).status, 200);
    }
    server.clock.advance(90 * DAY);
    const { status, body } = await refresh(ana);
    assert.deepEqual([status, body.code], [401, 'refresh_refused']);
  });

  test('a session that may hold proof lasts until it is used after the service’s end', async () => {
    const make = fixturesFor(server);
    const inDrawer = await server.signIn('hauler');
    server.clock.advance(2 * DAY);
    const driver = await make.driverWithTruck('hauler');
    const { id } = await make.service(driver, 'in_transit');

    server.clock.advance(91 * DAY);
    assert.equal((await refresh(driver)).status, 200);
    assert.equal((await refresh(inDrawer)).body.code, 'refresh_refused');

    server.clock.advance(MINUTE);
    const cancellation = { id: crypto.randomUUID(), note: 'No word', reopen: false };
    await (await server.signIn('agent')).ok.post(`/ops/services/${id}/cancel`, cancellation);
    server.clock.advance(400 * DAY);
    assert.equal((await refresh(driver)).status, 200);
    server.clock.advance(91 * DAY);
    assert.equal((await refresh(driver)).body.code, 'refresh_refused');
  });

  test('a sign-out token ends its own session, and does nothing else', async () => {
    const [ana, luis] = await Promise.all(['ana', 'luis'].map(server.signIn));
    const { signOutToken } = ana;
    assert.equal((await refresh({ refreshToken: signOutToken })).status, 401);
    assert.equal(await statusWith({ accessToken: signOutToken }), 401);

    const mixed = `${luis.signOutToken.split('.')[0]}.${signOutToken.split('.')[1]}`;
    for (const token of [mixed, 'junk', signOutToken]) {
      await server.anonymous.ok.post('/auth/sign-out', { signOutToken: token });
    }
    assert.deepEqual([(await refresh(ana)).status, (await refresh(luis)).status], [401, 200]);
  });

  test('an account’s sockets are capped, and closing one makes room', async () => {
    const { accessToken } = await server.signIn('many');
    const open = () => connectSocket(server.url, accessToken).catch(({ data }) => data.code);
    const outcomes = await Promise.all(Array.from({ length: LIMITS.socketsPerAccount + 5 }, open));
    const sockets = outcomes.filter((outcome) => outcome !== 'too_many_sockets');
    assert.equal(sockets.length, LIMITS.socketsPerAccount);
    (await (await server.signIn('ana')).connect()).close();

    sockets[0].close();
    await waitFor(async () => (await open()).connected);
  });

  test('refresh tokens are stored only as hashes', async () => {
    const ana = await server.signIn('ana');
    const stored = JSON.stringify(await server.context.db.select().from(sessions));
    assert.ok(stored.includes(ana.id) && !stored.includes(ana.refreshToken));
  });

  test('signing out ends that device’s tokens and socket, and no other’s', async () => {
    const [phone, tablet] = await Promise.all(['ana', 'ana'].map(server.signIn));
    const [phoneSocket, tabletSocket] = await Promise.all([phone.connect(), tablet.connect()]);
    await signOut(phone);
    await signOut(phone);

    await waitFor(() => phoneSocket.disconnected);
    assert.equal((await refresh(phone)).body.code, 'refresh_refused');
    assert.deepEqual([await statusWith(phone), await statusWith(tablet)], [401, 200]);
    await assert.rejects(connectSocket(server.url, phone.accessToken), /sign_in_required/);
    assert.ok(tabletSocket.connected);
  });

  test('a socket is closed when its token expires', async () => {
    const ana = await server.signIn('ana');
    server.clock.advance(15 * MINUTE - 3000);
    const socket = await connectSocket(server.url, ana.accessToken);
    assert.equal(
      await new Promise((done) => socket.on('disconnect', done)),
      'io server disconnect',
    );
  });

  test('a server on the wrong database honours no token, and does not say to wipe', async (t) => {
    const other = await startServer({ env: { SIGNING_KEY }, now: server.clock.now() });
    t.after(other.stop);
    const ana = await server.signIn('ana');

    assert.equal(await statusWith(ana, other), 401);
    const { status, body } = await refresh(ana, other);
    assert.deepEqual([status, body.code], [401, 'refresh_unknown']);
  });
});

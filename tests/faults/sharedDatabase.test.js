import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createClient, signIn } from '../support/client.js';
import { createDatabase, needsPostgres, POSTGRES_URL, query, S3_ENV } from '../support/database.js';
import { fixturesFor } from '../support/fixtures.js';
import { spawnServer, temporaryFolder } from '../support/process.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

const LISTENERS = `select from pg_stat_activity where datname = $1 and query like 'LISTEN%'`;
const untilListening = ({ name }, servers) =>
  waitFor(async () => (await query(POSTGRES_URL, LISTENERS, [name])).length === servers);

test(
  'two servers: the driver’s is killed in mid-trip, and the trip ends on the other',
  needsPostgres,
  async (t) => {
    const database = await createDatabase();
    t.after(database.drop);
    // Without an S3 store, one folder stands in for it.
    const photos = S3_ENV.S3_BUCKET_URL ? S3_ENV : { DATA_DIR: temporaryFolder() };
    const start = () => spawnServer(t, 'stand-in', { DATABASE_URL: database.url, ...photos });
    const [doomed, survivor] = await Promise.all([start(), start()]);
    const migrations = await query(database.url, 'select hash from drizzle.__drizzle_migrations');
    assert.equal(migrations.length, new Set(migrations.map(({ hash }) => hash)).size);
    await untilListening(database, 2);

    const make = fixturesFor(survivor);
    const agent = await make.agent();
    const driver = Object.assign(await make.driverWithTruck('ana'), { url: doomed.url });
    const [agentSocket, driverSocket] = await Promise.all([agent.connect(), driver.connect()]);
    const service = await make.service(driver, 'in_transit');
    await agentSocket.waitFor('service:changed', ({ status }) => status === 'in_transit');

    // More bytes than one NOTIFY can carry.
    const text = '€'.repeat(4000);
    await agent.ok.post(`/ops/threads/${driver.id}/messages`, { id: randomUUID(), text });
    assert.equal((await driverSocket.waitFor('message:new')).text, text);

    const path = `/services/${service.id}/pings`;
    const newPing = () => ({ id: randomUUID(), lat: 4.6, lng: -74.1, recordedAt: make.timeIn() });
    const first = newPing();
    await driver.ok.post(path, { pings: [first] });
    await agentSocket.waitFor('service:position', ({ serviceId }) => serviceId === service.id);

    const acknowledged = [first.id];
    const unanswered = [];
    async function sendUntilKilled() {
      for (;;) {
        const ping = newPing();
        const reply = await driver.post(path, { pings: [ping] }).catch(() => null);
        if (!reply) return unanswered.push(ping);
        assert.deepEqual(reply.body.rejected, []);
        if (acknowledged.push(ping.id) === 40) doomed.kill();
      }
    }
    await Promise.all([sendUntilKilled(), sendUntilKilled(), sendUntilKilled()]);

    driver.url = survivor.url;
    await driver.ok.post(path, { pings: unanswered });
    const delivered = await make.driveTo(driver, service, 'delivered');

    const { items } = await agent.ok.get(`${path}?limit=200`);
    const sent = [...acknowledged, ...unanswered.map(({ id }) => id)];
    assert.deepEqual(items.map(({ id }) => id).sort(), sent.sort());
    assert.deepEqual(delivered.events.slice(0, -1), service.events);
    assert.equal(delivered.photos.length, 3);
    for (const { mediaId } of delivered.photos) await agent.ok.get(`/media/${mediaId}`);
  },
);

test('signing out on one server closes the session on another', needsPostgres, async (t) => {
  const first = await startServer({ env: { LOG_LEVEL: 'silent' } });
  const second = await startServer({ env: { DATABASE_URL: first.databaseUrl } });
  t.after(() => second.stop().then(first.stop));
  const ana = await second.signIn('ana');
  const socket = await ana.connect();

  await first.anonymous.ok.post('/auth/sign-out', { refreshToken: ana.refreshToken });
  await waitFor(() => socket.disconnected);
  assert.equal((await ana.get('/me')).status, 401);
});

test(
  'a database outage is a 503, never a 401, and the server recovers',
  needsPostgres,
  async (t) => {
    const database = await createDatabase();
    const env = { DATABASE_URL: database.url, DATABASE_POOL_SIZE: '2', LOG_LEVEL: 'silent' };
    const server = await startServer({ env });
    t.after(() => server.stop().then(database.drop));
    const ana = await signIn(server.url, 'test:ana');
    const socket = await ana.connect();
    const { refreshToken } = ana;
    const allow = (isAllowed) =>
      query(POSTGRES_URL, `alter database ${database.name} allow_connections ${isAllowed}`);
    const cutConnections = () =>
      query(
        POSTGRES_URL,
        'select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1',
        [database.name],
      );
    const write = () => ({ id: randomUUID(), threadId: ana.id, text: 'Hola' });

    // More outages than the pool has connections, so that losing one each time would show.
    for (let outage = 0; outage < 3; outage += 1) {
      await untilListening(database, 1);
      const interrupted = server.context.db.transaction(async (tx) => {
        await allow(false);
        await cutConnections();
        await tx.execute(sql`select 1`);
      });
      await assert.rejects(interrupted);

      for (const { status, headers } of [
        await ana.get('/health'),
        await ana.get('/me'),
        await ana.post('/chat/messages', write()),
        await createClient(server.url).post('/auth/refresh', { refreshToken }),
      ]) {
        assert.deepEqual([status, headers.get('retry-after')], [503, '5']);
      }
      assert.equal((await socket.emitWithAck('message:send', write())).error.status, 503);

      await allow(true);
      await ana.ok.get('/health');
      assert.equal((await ana.ok.post('/chat/messages', write())).seq, outage + 1);
    }
  },
);

test(
  'notifications that were restored from another PostgreSQL are still listed',
  needsPostgres,
  async (t) => {
    const original = await startServer();
    const ana = await fixturesFor(original).driverWithTruck('ana');
    await query(original.databaseUrl, `update notifications set inserted_in = '9000000000000'`);

    const restored = await startServer({ env: { DATABASE_URL: original.databaseUrl } });
    t.after(() => restored.stop().then(original.stop));
    ana.url = restored.url;
    const { items } = await ana.ok.get('/notifications');
    assert.deepEqual(
      items.map(({ kind }) => kind),
      ['vehicle_reviewed'],
    );
  },
);

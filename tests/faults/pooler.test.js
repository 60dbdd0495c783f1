import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createDatabase, POSTGRES_URL, query } from '../support/database.js';
import { fixturesFor } from '../support/fixtures.js';
import { temporaryFolder } from '../support/process.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

const PROGRAM = process.env.TEST_PGBOUNCER;
const needsPooler = {
  skip: !(POSTGRES_URL && PROGRAM) && 'needs TEST_DATABASE_URL and TEST_PGBOUNCER',
};

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A new database behind a real PgBouncer, which has its own defaults but for the mode. */
async function startPooler(mode) {
  const database = await createDatabase();
  const url = new URL(database.url);
  const target = `host=${url.hostname} port=${url.port || 5432} user=${url.username}`;
  url.host = `127.0.0.1:${await freePort()}`;
  const file = path.join(temporaryFolder(), 'pgbouncer.ini');
  writeFileSync(
    file,
    `[databases]
    * = ${target} ${url.password && `password=${decodeURIComponent(url.password)}`}
    [pgbouncer]
    listen_addr = 127.0.0.1
    listen_port = ${url.port}
    unix_socket_dir =
    auth_type = any
    pool_mode = ${mode}`,
  );
  // It refuses to run as root.
  const asUser = process.getuid() === 0 ? ['--user', 'nobody'] : [];
  const pooler = spawn(PROGRAM, [...asUser, file], { stdio: 'ignore' });
  process.once('exit', () => pooler.kill('SIGKILL'));
  pooler.unref();
  await waitFor(() => query(url.href, 'select 1').catch(() => false));
  return { env: { DATABASE_URL: url.href }, drop: database.drop };
}

test('two servers run a trip through PgBouncer in session mode', needsPooler, async (t) => {
  const { env, drop } = await startPooler('session');
  const [first, second] = await Promise.all([startServer({ env }), startServer({ env })]);
  t.after(() => Promise.all([first.stop(), second.stop()]).then(drop));

  const socket = await (await second.signIn('agent')).connect();
  const make = fixturesFor(first);
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'in_transit');
  const ping = { id: randomUUID(), lat: 4.6, lng: -74.1, recordedAt: make.timeIn() };
  await driver.ok.post(`/services/${service.id}/pings`, { pings: [ping] });
  await make.driveTo(driver, service, 'delivered');

  await socket.waitFor('service:changed', ({ status }) => status === 'delivered');
  assert.equal((await driver.ok.get(`/services/${service.id}/pings`)).items[0].id, ping.id);
  const { rows } = await first.context.db.execute(sql`show idle_in_transaction_session_timeout`);
  assert.deepEqual(Object.values(rows[0]), ['1min']);
});

test('a pooler in transaction mode stops the start, and is named', needsPooler, async (t) => {
  const { env, drop } = await startPooler('transaction');
  t.after(drop);
  await assert.rejects(startServer({ env }), /DATABASE_URL.*pool_mode to session/);
});

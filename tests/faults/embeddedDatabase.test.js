import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { describe, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { openDatabase } from '../../server/platform/database/open.js';
import { readSettings } from '../../server/platform/settings.js';
import { createClient, makeJpeg, signIn } from '../support/client.js';
import { needsEmbedded } from '../support/database.js';
import { fixturesFor } from '../support/fixtures.js';
import { PRODUCTION_ENV } from '../support/google.js';
import { runCommand, spawnServer, temporaryFolder } from '../support/process.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

// The tests share a folder, since making the database takes seconds.
const env = { DATA_DIR: path.join(temporaryFolder(), 'datos de prueba') };

describe('the embedded database', needsEmbedded, () => {
  test('a crash while the database is being made leaves a folder that still starts', async (t) => {
    const first = runCommand(t, ['demo'], env);
    await waitFor(() => fs.existsSync(path.join(env.DATA_DIR, 'database.partial')));
    await first.kill();

    const { url } = await spawnServer(t, 'demo', env);
    assert.ok((await (await signIn(url, 'test:driver')).ok.get('/offers')).items.length > 0);
  });

  test('kill -9 loses nothing that was acknowledged, and signs nobody out or back in', async (t) => {
    const first = await spawnServer(t, 'demo', env);
    const make = fixturesFor(first);
    const driver = await make.driverWithTruck('ana');
    const service = await make.service(driver, 'delivered');
    const { accessToken, refreshToken } = await signIn(first.url, 'test:luis');
    await driver.ok.post('/auth/sign-out', { refreshToken });

    const acknowledged = new Map();
    async function uploadUntilKilled() {
      for (;;) {
        const [id, jpeg] = [randomUUID(), makeJpeg()];
        const reply = await driver.postMedia(id, jpeg).catch(() => null);
        if (!reply) return;
        acknowledged.set(reply.body.id, jpeg);
        if (acknowledged.size === 30) first.kill();
      }
    }
    await Promise.all([uploadUntilKilled(), uploadUntilKilled(), uploadUntilKilled()]);
    await first.exited;

    const { url } = await spawnServer(t, 'demo', env);
    const again = createClient(url, { accessToken: driver.accessToken });
    assert.deepEqual(await again.ok.get(`/services/${service.id}`), service);
    for (const [id, jpeg] of acknowledged)
      assert.deepEqual(await again.ok.get(`/media/${id}`), jpeg);
    assert.equal((await createClient(url, { accessToken }).get('/me')).status, 401);
  });

  test('a second server on the folder stops, and the first goes on', async (t) => {
    const first = await spawnServer(t, 'demo', env);
    const { code, output } = await runCommand(t, ['demo'], env).exited;
    assert.equal(code, 1);
    assert.match(output, /^The folder .* is in use by another server/);
    await signIn(first.url, 'test:ana');
    assert.equal((await first.kill('SIGTERM')).code, 0);
  });

  test('every commit is synced to the disk', async (t) => {
    const server = await startServer({ env });
    t.after(server.stop);
    const fsync = t.mock.method(fs, 'fsyncSync');
    syncBuiltinESMExports();
    for (let commits = 1; commits <= 20; commits += 1) {
      await server.signIn('ana');
      assert.ok(fsync.mock.callCount() >= commits);
    }
  });

  test('the database is vacuumed and checkpointed while it runs', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const { db, close } = await openDatabase(readSettings('demo', env), console);
    t.after(close);
    async function readProgress() {
      const { rows } = await db.execute(sql`
      select checkpoint_lsn::text as checkpoint, vacuum_count::int as vacuums
      from pg_control_checkpoint(), pg_stat_user_tables where relname = 'sessions'`);
      return rows[0];
    }
    const before = await readProgress();
    t.mock.timers.tick(10 * 60_000);
    t.mock.timers.reset();

    await waitFor(async () => (await readProgress()).checkpoint !== before.checkpoint);
    assert.equal((await readProgress()).vacuums, before.vacuums + 1);
  });

  test('a copy of the stopped folder is a working backup', async (t) => {
    const copy = { DATA_DIR: path.join(temporaryFolder(), 'restored') };
    fs.cpSync(env.DATA_DIR, copy.DATA_DIR, { recursive: true });
    const server = await startServer({ env: copy });
    t.after(server.stop);

    const ana = await server.signIn('ana');
    const { items } = await ana.ok.get('/services?section=history');
    assert.equal(items[0].photos.length, 3);
    for (const { mediaId } of items[0].photos) await ana.ok.get(`/media/${mediaId}`);
  });

  test('serve refuses the demo’s folder, and its database even without the folder’s mark', async (t) => {
    const serve = () => runCommand(t, ['serve'], { ...env, ...PRODUCTION_ENV }).exited;
    assert.match((await serve()).output, /^The folder .* holds demo data/);
    fs.rmSync(path.join(env.DATA_DIR, 'kind'));
    assert.deepEqual(await serve(), {
      code: 1,
      output: 'The database holds demo data and cannot be used for production.\n',
    });
  });
});

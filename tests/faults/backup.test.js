import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { media } from '../../server/db/schema/media.js';
import { connectDatabase } from '../../server/platform/database/open.js';
import { readSettings } from '../../server/platform/settings.js';
import { diskStore, keyOf } from '../../server/subjects/media/photoStores.js';
import { backUp } from '../../server/workflows/backup/backUp.js';
import { restore } from '../../server/workflows/backup/restore.js';
import { createDatabase, needsPostgres, POSTGRES_URL, S3_ENV } from '../support/database.js';
import { fixturesFor } from '../support/fixtures.js';
import { runCommand, temporaryFolder } from '../support/process.js';
import { RELEASED, unpackDataFolder } from '../support/release.js';
import { startServer } from '../support/server.js';

// One deployment, which the tests take through its life in order.
const database = POSTGRES_URL ? await createDatabase() : undefined;
after(() => database?.drop());
const env = {
  DATABASE_URL: database?.url,
  ...(database && S3_ENV.S3_BUCKET_URL ? S3_ENV : { DATA_DIR: temporaryFolder() }),
};
const settings = readSettings('backup', env);
const [ofRelease, underLoad] = [temporaryFolder(), path.join(temporaryFolder(), 'copia de hoy')];

async function serve(t, place = env) {
  const server = await startServer({ env: place, now: RELEASED.storedAt });
  t.after(server.stop);
  return server;
}

/** Every row of every table that the database itself lists. */
async function contentsOf(place) {
  const { db, close } = await connectDatabase(place, console);
  const contents = {};
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local timezone = 'UTC'`);
    const tables = await tx.execute(sql`
      select relname from pg_class
      where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p'`);
    for (const { relname } of tables.rows) {
      const { rows } = await tx.execute(
        sql`select to_jsonb(t)::text as json from ${sql.identifier(relname)} t`,
      );
      contents[relname] = rows.map((row) => row.json).sort();
    }
  });
  await close();
  return contents;
}

async function assertHasEveryPhoto({ context: { db, photoStore } }) {
  const photos = await db.select().from(media);
  assert.ok(photos.length > 20);
  for (const photo of photos)
    assert.equal((await photoStore.get(keyOf(photo))).length, photo.bytes);
}

test('the first release’s folder is backed up as it is, and restored up to date', async (t) => {
  const backup = await runCommand(t, ['backup', ofRelease], { DATA_DIR: unpackDataFolder() })
    .exited;
  assert.match(backup.output, /^Backed up \d+ records and \d+ photos to .*\n$/);
  const restored = await runCommand(t, ['restore', ofRelease], env).exited;
  assert.match(restored.output, /^Restored \d+ records and \d+ photos, as of 20.*\n$/);
  assert.deepEqual([backup.code, restored.code], [0, 0]);
});

test('a backup of a busy server holds one moment, and replaces records only when told to', async (t) => {
  const server = await serve(t);
  const writer = await fixturesFor(server).person('writer');
  const write = async () => {
    const message = { id: randomUUID(), threadId: writer.id, mediaId: await writer.upload() };
    return writer.ok.post('/chat/messages', { ...message, text: '"Sí", (a\\b)\n🚚 {}' });
  };
  const first = await write();
  let isDone = false;
  const backup = runCommand(t, ['backup', underLoad, '--reuse', ofRelease], env).exited;
  backup.then(() => (isDone = true));
  for (let count = 0; !isDone && count < 250; count += 1) await write();
  assert.equal((await backup).code, 0);
  const last = await write();

  const [old] = await server.context.db.select().from(media).orderBy(media.createdAt).limit(1);
  assert.equal(statSync(diskStore(underLoad).fileOf(keyOf(old))).nlink, 2);
  await assert.rejects(backUp(settings, console, underLoad), /is not empty/);
  await assert.rejects(restore(settings, console, underLoad, { overwrite: true }), /is in use/);
  await server.stop();
  await assert.rejects(restore(settings, console, underLoad), /already holds records/);

  await restore(settings, console, underLoad, { overwrite: true });
  const restored = await serve(t);
  writer.url = restored.url;
  const { items, thread } = await writer.ok.get('/chat/messages?newest=true&limit=1');
  assert.ok(items[0].seq === thread.lastSeq && thread.lastSeq < last.seq);
  assert.deepEqual((await writer.ok.get('/chat/messages?limit=1')).items, [first]);
  await assertHasEveryPhoto(restored);
  // The agents' log is numbered by a sequence, which must go on from where it was.
  await fixturesFor(restored).offer();
});

test(
  'a damaged backup changes nothing, and a damaged photo costs only itself',
  needsPostgres,
  async () => {
    const before = await contentsOf(settings);
    const damaged = temporaryFolder();
    const restoreDamaged = () => restore(settings, console, damaged, { overwrite: true });
    await assert.rejects(restoreDamaged(), /is not a finished backup/);

    cpSync(ofRelease, damaged, { recursive: true });
    truncateSync(path.join(damaged, 'tables', 'users.gz'), 200);
    await assert.rejects(restoreDamaged(), /The backup is damaged.*users/);
    assert.deepEqual(await contentsOf(settings), before);

    cpSync(underLoad, damaged, { recursive: true });
    const photo = JSON.parse(before.media[0]);
    writeFileSync(diskStore(damaged).fileOf(keyOf(photo)), 'rot');
    assert.deepEqual((await restoreDamaged()).photos.missingIds, [photo.id]);
  },
);

test('a backup with the wrong settings fails, says which, and leaves nothing', async (t) => {
  const folder = temporaryFolder();
  const run = (place) => runCommand(t, ['backup', folder], place).exited;
  assert.deepEqual(await run({}), { code: 1, output: 'DATABASE_URL or DATA_DIR must be set\n' });
  const { code, output } = await run({ DATABASE_URL: database?.url, DATA_DIR: temporaryFolder() });
  assert.equal(code, 1);
  assert.match(output, database ? /None of the photos was found/ : /holds no database/);
  assert.deepEqual(readdirSync(folder), []);
});

test('PostgreSQL goes back into an embedded database, row for row', needsPostgres, async (t) => {
  const [folder, place] = [temporaryFolder(), { DATA_DIR: temporaryFolder() }];
  const embedded = readSettings('restore', place);
  await backUp(settings, console, folder);
  await restore(embedded, console, folder);

  assert.deepEqual(await contentsOf(embedded), await contentsOf(settings));
  await assertHasEveryPhoto(await serve(t, place));
});

test(
  'a folder that was outgrown is not backed up in place of PostgreSQL',
  needsPostgres,
  async (t) => {
    const before = { DATA_DIR: unpackDataFolder() };
    const since = { ...before, DATABASE_URL: database.url };
    const backUpWith = (place) =>
      backUp(readSettings('backup', place), console, temporaryFolder(), { photos: false });
    await serve(t, since);

    await assert.rejects(backUpWith(before), /also had DATABASE_URL/);
    assert.ok((await backUpWith(since)).rowCounts.users > 0);
  },
);

import assert from 'node:assert/strict';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { offers } from '../../server/db/schema/offers.js';
import { users } from '../../server/db/schema/users.js';
import { mentions } from '../../server/ops/mentions.js';
import { searchedText } from '../../server/ops/offers.js';
import { emptySnapshot, needsEmbedded } from '../support/database.js';
import { fixturesFor } from '../support/fixtures.js';
import { temporaryFolder } from '../support/process.js';
import { startServer } from '../support/server.js';

const MIGRATIONS = fileURLToPath(new URL('../../server/db/migrations', import.meta.url));

function firstMigrationOnly() {
  const folder = temporaryFolder();
  cpSync(MIGRATIONS, folder, { recursive: true });
  const file = path.join(folder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(file));
  writeFileSync(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  return folder;
}

/** A database with no extensions and one user, migrated as far as the folder goes. */
async function databaseOf(t, migrationsFolder) {
  const client = await PGlite.create({ loadDataDir: await emptySnapshot() });
  t.after(() => client.close());
  const db = drizzle(client, { casing: 'snake_case' });
  await migrate(db, { migrationsFolder });
  await db.execute(
    sql`insert into users (id, full_name, created_at) values (gen_random_uuid(), 'Íñigo Muñoz', now())`,
  );
  return db;
}

test('a database of the first release opens whole', needsEmbedded, async (t) => {
  const earlier = await databaseOf(t, firstMigrationOnly());
  const memorySnapshot = await earlier.$client.dumpDataDir('none');
  const server = await startServer({ settings: { memorySnapshot } });
  t.after(() => server.stop());

  const { items } = await (await server.signIn('agent')).ok.get('/ops/users?search=munoz');
  assert.deepEqual(
    items.map(({ fullName }) => fullName),
    ['Íñigo Muñoz'],
  );
});

test('a database that lacks pg_trgm still migrates and searches', needsEmbedded, async (t) => {
  const db = await databaseOf(t, MIGRATIONS);
  assert.equal(await db.$count(users, mentions('munoz', users.fullName)), 1);
});

test('a search by its index finds a name whatever the accents, case and punctuation', async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  await fixturesFor(server).person('inigo', { fullName: "ÍÑIGO D'Ángelo Muñoz-Peña" });

  await server.context.db.transaction(async (tx) => {
    await tx.execute(sql`set local enable_seqscan = off`);
    const searches = ['inigo', 'd angelo', 'MUÑOZ PEÑA', 'oz pena', 'eñ', 'pardo'];
    const found = [];
    for (const search of searches) {
      const isMentioned = mentions(search, users.fullName);
      const { rows } = await tx.execute(sql`explain select from ${users} where ${isMentioned}`);
      assert.match(JSON.stringify(rows), /users_by_name/);
      if (await tx.$count(users, isMentioned)) found.push(search);
    }
    assert.deepEqual(found, ['inigo', 'd angelo', 'MUÑOZ PEÑA', 'oz pena', 'eñ']);
  });
});

test('the text index of offers serves the console’s search, and never a driver’s', async (t) => {
  const server = await startServer();
  t.after(() => server.stop());

  await server.context.db.transaction(async (tx) => {
    await tx.execute(sql`set local enable_seqscan = off`);
    const planOf = async (condition) =>
      JSON.stringify(
        (await tx.execute(sql`explain select from ${offers} where ${condition}`)).rows,
      );
    assert.match(await planOf(mentions('atlantis', searchedText)), /offers_by_text/);
    assert.doesNotMatch(await planOf(eq(offers.originKey, 'cali')), /offers_by_text/);
  });
});

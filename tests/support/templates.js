// Databases that are made once and then copied, which takes a fraction of the time.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fingerprint } from '../../scripts/lib/fingerprint.js';
import { root } from '../../scripts/lib/run.js';
import { writeDurably } from '../../server/platform/files.js';
import { createDatabase, POSTGRES_URL, query } from './database.js';

const MIGRATIONS = 'server/db/migrations';
const migrationsFolder = path.join(root, MIGRATIONS);
// package.json pins PGlite's version.
const KEY = fingerprint([MIGRATIONS, 'package.json', 'tests/support/templates.js']).slice(0, 16);

async function keptSnapshot(name, options, fill) {
  const file = path.join(root, 'node_modules/.cache/freight', `${name}-${KEY}.tar`);
  if (!existsSync(file)) {
    const { PGlite } = await import('@electric-sql/pglite');
    const client = await PGlite.create(await options());
    await fill(client);
    await client.exec('checkpoint');
    await writeDurably(file, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    await client.close();
  }
  // Read at once: another process that found it missing may replace the file.
  return new Blob([readFileSync(file)]);
}

/** An empty PGlite. A short log and no template databases leave a quarter as much to load. */
export const emptySnapshot = () =>
  keptSnapshot(
    'empty',
    () => ({ initDbStartParams: ['--wal-segsize=1'] }),
    async (client) => {
      for (const name of ['template0', 'template1']) {
        await client.exec(`alter database ${name} is_template false`);
        await client.exec(`drop database ${name}`);
      }
    },
  );

/** A PGlite on which every migration has run. */
export const migratedSnapshot = () =>
  keptSnapshot(
    'migrated',
    async () => ({
      loadDataDir: await emptySnapshot(),
      extensions: (await import('../../server/platform/database/embedded.js')).extensions,
    }),
    async (client) => {
      const { drizzle } = await import('drizzle-orm/pglite');
      const { migrate } = await import('drizzle-orm/pglite/migrator');
      await migrate(drizzle(client), { migrationsFolder });
    },
  );

const TEMPLATE = `freight_template_${KEY}`;

const hasTemplate = async () =>
  (await query(POSTGRES_URL, 'select from pg_database where datname = $1', [TEMPLATE])).length > 0;

// Made under another name, so that nobody copies it half migrated.
async function makeTemplate() {
  const { drizzle } = await import('drizzle-orm/node-postgres');
  const { migrate } = await import('drizzle-orm/node-postgres/migrator');
  const draft = await createDatabase();
  try {
    const db = drizzle(draft.url);
    await migrate(db, { migrationsFolder }).finally(() => db.$client.end());
    await query(POSTGRES_URL, `alter database ${draft.name} rename to ${TEMPLATE}`);
  } catch (error) {
    await draft.drop();
    // Another process may have been quicker.
    if (!(await hasTemplate())) throw error;
  }
}

/** As `createDatabase`, with every migration run. */
export async function createMigratedDatabase() {
  if (!(await hasTemplate())) await makeTemplate();
  return createDatabase(TEMPLATE);
}

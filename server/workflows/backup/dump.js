import { sql } from 'drizzle-orm';
import { readMeta } from '../../platform/database/marks.js';
import { listTables, readLevel } from '../../platform/database/migrations.js';
import { photoListIn, tableIn, writeBatches } from './folder.js';

const FETCH = sql`fetch 2000 from dumped`;

async function* batchesOf(tx, query) {
  await tx.execute(sql`declare dumped no scroll cursor for ${query}`);
  for (
    let { rows } = await tx.execute(FETCH);
    rows.length > 0;
    { rows } = await tx.execute(FETCH)
  ) {
    yield { count: rows.length, json: JSON.stringify(rows.map((row) => row.value)) };
  }
  await tx.execute(sql`close dumped`);
}

async function dump(tx, folder) {
  // A row is kept in PostgreSQL's own text, which is exact for every type under these settings.
  await tx.execute(sql`set local datestyle = iso`);
  await tx.execute(sql`set local extra_float_digits = 3`);
  await tx.execute(sql`set local statement_timeout = 0`);

  const rowCounts = {};
  for (const name of await listTables(tx)) {
    const rows = sql`select (whole.*)::text as value from ${sql.identifier(name)} whole`;
    rowCounts[name] = await writeBatches(tableIn(folder, name), batchesOf(tx, rows));
  }
  const photos = sql`select json_build_object('id', id, 'hash', hash) as value from media`;
  await writeBatches(photoListIn(folder), batchesOf(tx, photos));

  const { rows: sequences } = await tx.execute(sql`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  return { kind: await readMeta(tx, 'kind'), level: await readLevel(tx), rowCounts, sequences };
}

/** Writes every table as it was at one moment, holding nobody up. Gives what the manifest needs. */
export const dumpDatabase = (db, folder) =>
  db.transaction((tx) => dump(tx, folder), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });

import { sql } from 'drizzle-orm';
import { listMigrations, listTables, namesEverMade } from '../../platform/database/migrations.js';
import { StartError } from '../../platform/errors.js';
import { readBatches, tableIn } from './folder.js';

const DROPPED = { tables: sql`table`, sequences: sql`sequence`, enums: sql`type` };

async function runAll(tx, statements) {
  for (const statement of statements) await tx.execute(sql.raw(statement));
}

async function dropEverything(tx) {
  for (const [part, kind] of Object.entries(DROPPED)) {
    for (const name of namesEverMade(part)) {
      await tx.execute(sql`drop ${kind} if exists ${sql.identifier(name)} cascade`);
    }
  }
}

// Without foreign keys the tables load in any order, and an index is built faster than it is fed.
async function setAsideKeysAndIndexes(tx, tables) {
  const { rows } = await tx.execute(sql`
    select format('drop index %s', indexrelid::regclass) as away, pg_get_indexdef(indexrelid) as back
    from pg_index where indrelid::regclass::text in ${tables} and not indisunique
    union all
    select format('alter table %s drop constraint %I', conrelid::regclass, conname),
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where conrelid::regclass::text in ${tables} and contype = 'f'`);
  await runAll(
    tx,
    rows.map(({ away }) => away),
  );
  return () =>
    runAll(
      tx,
      rows.map(({ back }) => back),
    );
}

async function loadTable(tx, folder, name, expected) {
  const table = sql.identifier(name);
  const { rows } = await tx.execute(sql`
    select attname from pg_attribute
    where attrelid = to_regclass(${name}) and attnum > 0 and not attisdropped and attgenerated = ''`);
  const columns = sql.join(
    rows.map(({ attname }) => sql.identifier(attname)),
    sql`, `,
  );

  for await (const batch of readBatches(tableIn(folder, name))) {
    await tx.execute(sql`
      insert into ${table} (${columns}) overriding system value select ${columns}
      from unnest(array(select json_array_elements_text(${batch}::text::json)::${table}))`);
  }
  const loaded = await tx.$count(sql`${table}`);
  if (loaded !== expected) {
    throw new StartError(`The backup is damaged: ${name} has ${loaded} rows of ${expected}.`);
  }
}

/**
 * Replaces the database's contents with a backup's, wholly or not at all. The rows go into the
 * schema that they were taken from, which is then migrated as any database is.
 */
export function loadDatabase(db, folder, { level, rowCounts, sequences }) {
  const statementsOf = (isWanted) =>
    listMigrations()
      .filter(isWanted)
      .flatMap((one) => one.statements);

  return db.transaction(async (tx) => {
    await tx.execute(sql`set local statement_timeout = 0`);
    await dropEverything(tx);
    await runAll(
      tx,
      statementsOf((migration) => migration.level <= level),
    );

    const tables = await listTables(tx);
    const putBack = await setAsideKeysAndIndexes(tx, tables);
    for (const name of tables) await loadTable(tx, folder, name, rowCounts[name]);
    await putBack();
    for (const { name, value } of sequences) {
      await tx.execute(sql`select setval(to_regclass(${name}), ${value}::text::bigint)`);
    }
    for (const name of tables) await tx.execute(sql`analyze ${sql.identifier(name)}`);

    await runAll(
      tx,
      statementsOf((migration) => migration.level > level),
    );
  });
}

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

export const migrationsFolder = fileURLToPath(new URL('../../db/migrations', import.meta.url));

/** A schema's level is the time of its last migration. Oldest first: `{level, statements}`. */
export const listMigrations = () =>
  readMigrationFiles({ migrationsFolder }).map((file) => ({
    level: file.folderMillis,
    statements: file.sql,
  }));

export const isKnownLevel = (level) => listMigrations().some((known) => known.level === level);

/** Null for a database that no server has used. */
export async function readLevel(db) {
  const journal = 'drizzle.__drizzle_migrations';
  const found = await db.execute(sql`select to_regclass(${journal}) as name`);
  if (!found.rows[0].name) return null;
  const { rows } = await db.execute(
    sql.raw(`select max(created_at)::float8 as level from ${journal}`),
  );
  return rows[0].level;
}

/** The names of the 'tables', 'sequences' or 'enums' that any migration has made. */
export function namesEverMade(part) {
  const folder = path.join(migrationsFolder, 'meta');
  const names = readdirSync(folder)
    .filter((file) => file.endsWith('_snapshot.json'))
    .flatMap((file) => Object.values(JSON.parse(readFileSync(path.join(folder, file)))[part]))
    .map(({ name }) => name);
  return [...new Set(names)];
}

/** The product's tables that this database has. */
export async function listTables(db) {
  const { rows } = await db.execute(sql`
    select tablename from pg_tables
    where tablename in ${namesEverMade('tables')} and schemaname = current_schema() order by 1`);
  return rows.map((row) => row.tablename);
}

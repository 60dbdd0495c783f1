// What release 0.1.0 stored, opened by today's code. docs/testing.md says what is in it.
import { execFileSync } from 'node:child_process';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import sqlite from 'node-sqlite3-wasm';
import { createDatabase, POSTGRES_URL, query } from './database.js';
import { createHardware } from './phoneHardware.js';
import { temporaryFolder } from './process.js';
import { startServer } from './server.js';

const fileOf = (name) => new URL(`../upgrade/0.1.0/${name}`, import.meta.url);

export const readRecorded = (name) => readFileSync(fileOf(name));
export const readRecordedJson = (name) => JSON.parse(readRecorded(name));

/** `storedAt`, and the ids of the stored `people`, `services` and `offers` by name. */
export const RELEASED = readRecordedJson('names.json');

export function unpackDataFolder(part = '.') {
  const folder = temporaryFolder();
  const input = brotliDecompressSync(readRecorded('data-folder.tar.br'));
  execFileSync('tar', ['-xf', '-', part], { cwd: folder, input });
  return folder;
}

async function restoreDump() {
  const database = await createDatabase();
  await query(database.url, String(brotliDecompressSync(readRecorded('postgres.sql.br'))));
  return database;
}

/** As `startServer`, on a copy of the release's data and from the moment when that was stored. */
export async function startUpgradedServer({ env, ...options } = {}) {
  const database = POSTGRES_URL ? await restoreDump() : undefined;
  const place = database
    ? { DATABASE_URL: database.url, DATA_DIR: unpackDataFolder('./photos') }
    : { DATA_DIR: unpackDataFolder() };
  const server = await startServer({
    now: RELEASED.storedAt,
    ...options,
    env: { ...place, ...env },
  });
  return { ...server, stop: () => server.stop().finally(database?.drop) };
}

function photosIn(folder) {
  const entryOf = (name) => [path.parse(name).name, readRecorded(`${folder}/${name}`)];
  return new Map(readdirSync(fileOf(folder)).map(entryOf));
}

/** Luis's phone as the release left it, for `startPhone(url, {hardware})`. */
export function releasedHardware(now) {
  const file = path.join(temporaryFolder(), 'database.sqlite');
  copyFileSync(fileOf('phone/database.sqlite'), file);
  return Object.assign(createHardware(), {
    database: new sqlite.Database(file),
    keychain: readRecordedJson('phone/keychain.json'),
    cache: new Map(Object.entries(readRecordedJson('phone/cache.json'))),
    keptFiles: photosIn('phone/kept'),
    cachedFiles: photosIn('phone/cached'),
    now,
  });
}

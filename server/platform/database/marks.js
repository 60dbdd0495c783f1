import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import { StartError } from '../errors.js';
import { writeDurably } from '../files.js';
import { meta } from '../../db/schema/meta.js';

// Anyone can sign in to a demo, so its accounts and keys must never meet real ones.
const kindOf = (settings) => (settings.isDemo ? 'demo' : 'production');

function checkMark(place, mark, settings) {
  if (mark === kindOf(settings)) return;
  const user = settings.isDemo ? 'a demo or a test' : 'production';
  throw new StartError(`${place} holds ${mark} data and cannot be used for ${user}.`);
}

const markFile = ({ dataDir }) => path.join(dataDir, 'kind');

/** Refuses a data folder of the other kind. */
export async function checkFolderMark(settings) {
  if (!existsSync(markFile(settings))) return;
  const mark = await readFile(markFile(settings), 'utf8');
  checkMark(`The folder ${settings.dataDir}`, mark.trim(), settings);
}

export async function markFolder(settings) {
  if (!existsSync(markFile(settings)))
    await writeDurably(markFile(settings), `${kindOf(settings)}\n`);
}

// Each of these leaves a part of the folder behind, where it still looks like the real thing.
const OUTSIDE_STORES = { DATABASE_URL: 'databaseUrl', S3_BUCKET_URL: 's3' };
const storesFile = ({ dataDir }) => path.join(dataDir, 'used-with');

const outsideStoresOf = (settings) =>
  Object.keys(OUTSIDE_STORES).filter((name) => settings[OUTSIDE_STORES[name]]);

const readOutsideStores = async (settings) =>
  existsSync(storesFile(settings)) ? JSON.parse(await readFile(storesFile(settings))) : [];

/** Notes in the folder what its server keeps elsewhere. */
export async function markOutsideStores(settings) {
  const stores = outsideStoresOf(settings);
  if (!isDeepStrictEqual(stores, await readOutsideStores(settings)))
    await writeDurably(storesFile(settings), `${JSON.stringify(stores)}\n`);
}

/** Refuses settings that would read what the folder's server no longer uses. */
export async function checkOutsideStores(settings, { photos }) {
  const given = outsideStoresOf({ ...settings, s3: settings.s3 || !photos });
  const missing = (await readOutsideStores(settings)).filter((name) => !given.includes(name));
  if (missing.length === 0) return;
  throw new StartError(
    `The last server to start on ${settings.dataDir} also had ${missing.join(' and ')}. Give the server’s own settings.`,
  );
}

export async function readMeta(db, key) {
  const [row] = await db.select().from(meta).where(eq(meta.key, key));
  return row?.value;
}

/** The value kept under a key, which is `candidate` only the first time. */
export async function keepOnce(db, key, candidate) {
  await db.insert(meta).values({ key, value: candidate }).onConflictDoNothing();
  return readMeta(db, key);
}

/** Refuses a database of the other kind. It only reads, so it can run before the migrations. */
export async function checkDatabaseMark(db, settings) {
  const { rows } = await db.execute(sql`select to_regclass('meta') is not null as found`);
  const mark = rows[0].found && (await readMeta(db, 'kind'));
  if (mark) checkMark('The database', mark, settings);
}

export async function markDatabase(db, settings) {
  checkMark('The database', await keepOnce(db, 'kind', kindOf(settings)), settings);
}

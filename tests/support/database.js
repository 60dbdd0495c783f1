import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { writeDurably } from '../../server/platform/files.js';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
/** Options for a test that cannot run on the embedded database. */
export const needsPostgres = { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL' };
/** Options for a test that is about the embedded database itself. */
export const needsEmbedded = { skip: Boolean(POSTGRES_URL) && 'runs on the embedded database' };

export async function query(connectionString, text, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database beside TEST_DATABASE_URL's, which is itself never written to. */
export async function createDatabase() {
  const name = `freight_test_${randomUUID().replaceAll('-', '')}`;
  await query(POSTGRES_URL, `create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => query(POSTGRES_URL, `drop database if exists ${name} with (force)`),
  };
}

/** An empty PGlite, made once: loading it takes a fraction of the time that making one does. */
export async function emptySnapshot() {
  const { dependencies } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
  const file = path.join(tmpdir(), `freight-pglite-${dependencies['@electric-sql/pglite']}.tar`);
  if (!existsSync(file)) {
    const { PGlite } = await import('@electric-sql/pglite');
    const empty = await PGlite.create();
    await writeDurably(file, Buffer.from(await (await empty.dumpDataDir('none')).arrayBuffer()));
    await empty.close();
  }
  // Read at once: another process that found it missing may replace the file.
  return new Blob([readFileSync(file)]);
}

/** The settings of the S3 store that TEST_S3_* names. */
export const S3_ENV = {
  S3_BUCKET_URL: process.env.TEST_S3_BUCKET_URL,
  S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
};
export const needsS3 = { skip: !S3_ENV.S3_BUCKET_URL && 'needs TEST_S3_BUCKET_URL' };

import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
/** Options for a test that cannot run on the embedded database. */
export const needsPostgres = { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL' };
/** Options for a test that is about the embedded database itself. */
export const needsEmbedded = { skip: Boolean(POSTGRES_URL) && 'runs on the embedded database' };
/** Options for a test to which the database makes no difference, in a suite that CI runs on both. */
export const runsOnce = { skip: Boolean(process.env.SECOND_PASS) && 'ran in the first pass' };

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
export async function createDatabase(template = 'template1') {
  const name = `freight_test_${randomUUID().replaceAll('-', '')}`;
  await query(POSTGRES_URL, `create database ${name} template ${template}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => query(POSTGRES_URL, `drop database if exists ${name} with (force)`),
  };
}

/** The settings of the S3 store that TEST_S3_* names. */
export const S3_ENV = {
  S3_BUCKET_URL: process.env.TEST_S3_BUCKET_URL,
  S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
};
export const needsS3 = { skip: !S3_ENV.S3_BUCKET_URL && 'needs TEST_S3_BUCKET_URL' };

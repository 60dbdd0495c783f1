// Waits for the test store to start, and leaves it with a bucket that takes writes.
import process from 'node:process';
import { setTimeout } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';

const ATTEMPTS = 90;

const bucket = process.env.TEST_S3_BUCKET_URL;
const store = new AwsClient({
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
  service: 's3',
  region: 'us-east-1',
  retries: 0,
});

const put = (url, body) =>
  store.fetch(url, { method: 'PUT', body, signal: AbortSignal.timeout(5000) });

async function takesWrites() {
  await put(bucket);
  return (await put(`${bucket}/ready`, 'ready')).ok;
}

for (let attempt = 1; !(await takesWrites().catch(() => false)); attempt += 1) {
  if (attempt === ATTEMPTS) throw new Error('The S3 store did not start.');
  await setTimeout(1000);
}

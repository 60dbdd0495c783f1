// Makes the tests' bucket, and fails unless the store takes a write to it.
import process from 'node:process';
import { AwsClient } from 'aws4fetch';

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

await put(bucket);
if (!(await put(`${bucket}/ready`, 'ready')).ok) process.exitCode = 1;

import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { Outage, StartError } from '../../platform/errors.js';
import { writeDurably } from '../../platform/files.js';

const S3_TIMEOUT_MS = 10_000;
// A new store may allocate its space on the first write.
const S3_FIRST_WRITE_MS = 60_000;

function memoryStore() {
  const photos = new Map();
  return {
    put: async (key, bytes) => void photos.set(key, bytes),
    get: async (key) => photos.get(key) ?? null,
    remove: async (key) => void photos.delete(key),
  };
}

function diskStore(folder) {
  const fileOf = (key) => path.join(folder, key.slice(0, 2), key);
  return {
    put: (key, bytes) => writeDurably(fileOf(key), bytes),
    get: (key) =>
      readFile(fileOf(key)).catch((error) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (key) => rm(fileOf(key), { force: true }),
  };
}

async function s3Store({ bucketUrl, ...credentials }) {
  const { AwsClient } = await import('aws4fetch');
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function send(method, key, body, timeoutMs = S3_TIMEOUT_MS) {
    try {
      const response = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${key}`, {
        method,
        body,
        headers: body && { 'content-type': 'image/jpeg' },
        signal: AbortSignal.timeout(timeoutMs),
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.ok) return bytes;
      if (response.status === 404 && method !== 'PUT') return null;
      throw new Error(`The photo store answered ${method} with ${response.status}`);
    } catch (cause) {
      throw new Outage('The photo store failed', { cause });
    }
  }

  // Wrong keys or a missing bucket should stop the start, not a driver's first upload.
  await send('PUT', 'write-check', Buffer.from('ok'), S3_FIRST_WRITE_MS).catch(({ cause }) => {
    const reason = cause.cause?.code ?? cause.message;
    throw new StartError(`Cannot write to the bucket at S3_BUCKET_URL: ${reason}`);
  });

  return {
    put: (key, bytes) => send('PUT', key, bytes),
    get: (key) => send('GET', key),
    remove: (key) => send('DELETE', key),
  };
}

/** `put(key, bytes)` resolves once the bytes are durable; `get(key)` gives them or null; `remove(key)`. */
export async function openPhotoStore({ s3, dataDir }) {
  if (s3) return s3Store(s3);
  return dataDir ? diskStore(path.join(dataDir, 'photos')) : memoryStore();
}

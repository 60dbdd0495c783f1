import { createHash } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { Outage } from '../../platform/errors.js';
import { writeDurably } from '../../platform/files.js';

const S3_TIMEOUT_MS = 10_000;

/** What the server writes to learn whether it can. */
export const CHECK_KEY = 'write-check';

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

// With the hash in the key, no upload can replace the bytes of another, whoever wins a race for an id.
export const keyOf = ({ id, hash }) => `${id}-${hash}.jpg`;

function memoryStore() {
  const photos = new Map();
  return {
    put: async (key, bytes) => void photos.set(key, bytes),
    get: async (key) => photos.get(key) ?? null,
    remove: async (key) => void photos.delete(key),
  };
}

export function diskStore(dataDir) {
  const fileOf = (key) => path.join(dataDir, 'photos', key.slice(0, 2), key);
  return {
    fileOf,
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
      if (await meansAbsent(method, key, response.status)) return null;
      throw new Error(`The photo store answered ${method} with ${response.status}`);
    } catch (cause) {
      throw new Outage('The photo store failed', { cause });
    }
  }

  // To keys that may not list the bucket, AWS answers 403 for a missing object. Reading one that is
  // known to be there tells that from keys that no longer work.
  async function meansAbsent(method, key, status) {
    if (status === 404) return method !== 'PUT';
    return status === 403 && method === 'GET' && key !== CHECK_KEY && send('GET', CHECK_KEY);
  }

  return {
    put: (key, bytes, timeoutMs) => send('PUT', key, bytes, timeoutMs),
    get: (key) => send('GET', key),
    remove: (key) => send('DELETE', key),
  };
}

/** `put(key, bytes)` resolves once the bytes are durable; `get(key)` gives them or null; `remove(key)`. */
export async function openPhotoStore({ s3, dataDir }) {
  if (s3) return s3Store(s3);
  return dataDir ? diskStore(dataDir) : memoryStore();
}

import { createHash } from 'node:crypto';
import { keepOnce, readMeta } from '../../platform/database/marks.js';
import { Outage, rootCause, StartError } from '../../platform/errors.js';
import { repeat } from '../../platform/repeat.js';
import { CHECK_KEY, openPhotoStore } from './photoStores.js';

const CHECK_INTERVAL_MS = 30_000;
// A new store may allocate its space on the first write.
const FIRST_WRITE_MS = 60_000;

// Wrong keys or a missing bucket should stop the start, not a driver's first upload. A store that
// has worked before is only down, which must not keep pings and steps out.
async function requireProven(db, { s3, dataDir }, check) {
  const digest = createHash('sha256')
    .update(JSON.stringify(s3 ?? dataDir ?? null))
    .digest('hex');
  const mark = `photo_store:${digest.slice(0, 16)}`;
  const isProven = await readMeta(db, mark);
  try {
    await check(isProven ? undefined : FIRST_WRITE_MS);
  } catch (error) {
    if (isProven) return;
    const { code, message } = rootCause(error);
    const place = s3 ? 'the bucket at S3_BUCKET_URL' : `DATA_DIR ${dataDir}`;
    throw new StartError(`Cannot write to ${place}: ${code ?? message}`);
  }
  await keepOnce(db, mark, 'proven');
}

/** The photo store, which also knows whether it `isFailing()`. `stop()` ends its periodic check. */
export async function openWatchedStore({ db, settings, log }) {
  const store = await openPhotoStore(settings);
  // The size of the write that failed. A nearly full disk still takes a smaller one.
  let failedBytes = 0;

  async function watch(size, write) {
    try {
      await write();
    } catch (cause) {
      if (!failedBytes) log.error({ err: cause }, 'photos cannot be stored');
      failedBytes = size;
      throw new Outage('The photo store failed', { cause });
    }
    if (failedBytes) log.warn('photos can be stored again');
    failedBytes = 0;
  }

  function check(timeoutMs) {
    const bytes = Buffer.alloc(failedBytes || 1);
    return watch(bytes.length, async () => {
      await store.put(CHECK_KEY, bytes, timeoutMs);
      await store.get(CHECK_KEY);
    });
  }

  await requireProven(db, settings, check);
  return {
    ...store,
    put: (key, bytes) => watch(bytes.length, () => store.put(key, bytes)),
    check,
    isFailing: () => failedBytes > 0,
    stop: repeat('checking the photo store', CHECK_INTERVAL_MS, log, () => check()),
  };
}

// A backup is a folder: `backup.json`, which is written last, `tables/`, `photos.gz` and `photos/`.
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { StartError } from '../../platform/errors.js';
import { makeFolder, syncToDisk, writeDurably } from '../../platform/files.js';

const manifestIn = (folder) => path.join(folder, 'backup.json');
export const tableIn = (folder, name) => path.join(folder, 'tables', `${name}.gz`);
export const photoListIn = (folder) => path.join(folder, 'photos.gz');

export const writeManifest = (folder, manifest) =>
  writeDurably(manifestIn(folder), `${JSON.stringify(manifest, null, 2)}\n`);

export async function readManifest(folder) {
  try {
    return JSON.parse(await readFile(manifestIn(folder)));
  } catch (error) {
    const reason = error.code ?? error.message;
    throw new StartError(
      `${folder} is not a finished backup. Cannot read its backup.json: ${reason}`,
    );
  }
}

export async function removeUnfinished(folder) {
  if (existsSync(manifestIn(folder))) return;
  for (const part of ['tables', 'photos.gz', 'photos'])
    await rm(path.join(folder, part), { recursive: true, force: true });
}

/** Writes batches of `{count, json}` as gzipped lines. Gives the sum of their counts. */
export async function writeBatches(file, batches) {
  let total = 0;
  async function* lines() {
    for await (const { count, json } of batches) {
      total += count;
      yield `${json}\n`;
    }
  }
  await makeFolder(path.dirname(file));
  await pipeline(lines, createGzip({ level: 3 }), createWriteStream(file, { mode: 0o600 }));
  await Promise.all([file, path.dirname(file)].map(syncToDisk));
  return total;
}

/** The JSON of each batch. Gzip's checksum makes it throw for a file that is damaged or cut. */
export async function* readBatches(file) {
  try {
    const lines = split();
    // A failure anywhere also ends `lines` with it.
    pipeline(createReadStream(file), createGunzip(), lines).catch(() => {});
    yield* lines;
  } catch (error) {
    throw new StartError(`The backup is damaged. Cannot read ${file}: ${error.message}`);
  }
}

import { copyFile, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

const LOG = 'pg_wal';

export const clusterIn = (dataDir) => path.join(dataDir, 'database');

function unlessVanished(error) {
  if (error.code !== 'ENOENT') throw error;
}

async function copyFolder(from, to, except) {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    if (entry.name === except) continue;
    const copy = entry.isDirectory() ? copyFolder : copyFile;
    await copy(path.join(from, entry.name), path.join(to, entry.name)).catch(unlessVanished);
  }
}

/**
 * Copies an embedded database that a server may be writing to, as PostgreSQL's base backup does.
 * The log goes last, so replaying it from the last checkpoint mends every page that changed during
 * the copy. A new checkpoint may have dropped some of that log, and then the copy is made again.
 */
export async function copyEmbedded(dataDir, toDataDir) {
  const [from, to] = [dataDir, toDataDir].map(clusterIn);
  const readCheckpoint = () => readFile(path.join(from, 'global', 'pg_control'));
  let checkpoint;
  do {
    await rm(to, { recursive: true, force: true });
    checkpoint = await readCheckpoint();
    await copyFolder(from, to, LOG);
    await copyFolder(path.join(from, LOG), path.join(to, LOG));
  } while (!checkpoint.equals(await readCheckpoint()));
}

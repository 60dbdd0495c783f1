import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Forces a file's bytes, or a folder's entries, onto the disk. */
export async function syncToDisk(target) {
  // Windows can flush neither a folder nor a file that is open only for reading.
  if (process.platform === 'win32') return;
  const handle = await open(target, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Makes a private folder, and its parents, that a power cut will not undo. */
export async function makeFolder(folder) {
  const topmost = await mkdir(folder, { recursive: true, mode: 0o700 });
  for (let made = folder; made.length >= topmost?.length; made = path.dirname(made)) {
    await syncToDisk(path.dirname(made));
  }
}

/** After a crash the file is either whole or absent. Once this resolves it is whole. */
export async function writeDurably(file, bytes) {
  const partial = `${file}.${randomUUID()}.partial`;
  await makeFolder(path.dirname(file));
  try {
    await writeFile(partial, bytes, { mode: 0o600, flush: true });
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
  await syncToDisk(path.dirname(file));
}

import { existsSync } from 'node:fs';
import { link, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { version } from '../../platform/about.js';
import { clusterIn, copyEmbedded } from '../../platform/database/embeddedCopy.js';
import { checkOutsideStores } from '../../platform/database/marks.js';
import { isKnownLevel, readLevel } from '../../platform/database/migrations.js';
import { connectDatabase } from '../../platform/database/open.js';
import { StartError } from '../../platform/errors.js';
import { makeFolder } from '../../platform/files.js';
import { diskStore, openPhotoStore } from '../../subjects/media/photoStores.js';
import { dumpDatabase } from './dump.js';
import { readManifest, removeUnfinished, writeManifest } from './folder.js';
import { copyPhoto, copyPhotos } from './photos.js';

async function dumpFrom(settings, log, folder) {
  const database = await connectDatabase(settings, log);
  try {
    const level = await readLevel(database.db);
    if (!level)
      throw new StartError('No server has used this database, so there is nothing to back up.');
    if (!isKnownLevel(level))
      throw new StartError('A later version has used this database. Back it up with that one.');
    return await database.exclusively('backup', (db) => dumpDatabase(db, folder));
  } finally {
    await database.close();
  }
}

// Only one process can open the embedded database, so a copy of it is read.
async function dumpEmbedded({ dataDir }, log, folder) {
  if (!existsSync(clusterIn(dataDir))) {
    throw new StartError(`DATA_DIR ${dataDir} holds no database. Give the server’s own settings.`);
  }
  const scratch = path.join(folder, 'scratch');
  try {
    await copyEmbedded(dataDir, scratch);
    return await dumpFrom({ dataDir: scratch }, log, folder);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

/** A store that is filled with hard links to the files of another. */
const linking = (from, to) => ({
  async put(key) {
    await makeFolder(path.dirname(to.fileOf(key)));
    await link(from.fileOf(key), to.fileOf(key));
  },
});

async function savePhotos(settings, folder, earlierFolder) {
  const [live, saved] = [await openPhotoStore(settings), diskStore(folder)];
  const earlier = earlierFolder && diskStore(earlierFolder);
  const photos = await copyPhotos(folder, async (photo) => {
    const isLinked = earlier && (await copyPhoto(photo, earlier, linking(earlier, saved)));
    return isLinked || copyPhoto(photo, live, saved);
  });
  if (photos.copied === 0 && photos.missingIds.length > 0) {
    throw new StartError(
      'None of the photos was found. Give the server’s own DATA_DIR or S3 settings.',
    );
  }
  return photos;
}

async function fill(settings, log, folder, { photos, reuse }) {
  const takenAt = new Date().toISOString();
  const records = await (settings.databaseUrl ? dumpFrom : dumpEmbedded)(settings, log, folder);
  // A photo is stored before the record that names it, so in this order each record has its photo.
  const manifest = {
    version,
    takenAt,
    ...records,
    photos: photos ? await savePhotos(settings, folder, reuse) : null,
  };
  await writeManifest(folder, manifest);
  return manifest;
}

/** Backs up into a new or empty folder, and gives the manifest. A server may be running. */
export async function backUp(settings, log, folder, { photos = true, reuse } = {}) {
  if (settings.dataDir) await checkOutsideStores(settings, { photos });
  if (reuse) await readManifest(reuse);
  await makeFolder(folder);
  if ((await readdir(folder)).length > 0) {
    throw new StartError(`${folder} is not empty. Each backup needs a folder of its own.`);
  }
  try {
    return await fill(settings, log, folder, { photos, reuse });
  } catch (error) {
    // Half a backup would keep a full disk full, and stand in the way of the next try.
    await removeUnfinished(folder);
    throw error;
  }
}

import { getTableName, sql } from 'drizzle-orm';
import { meta, serverRuns } from '../../db/schema/meta.js';
import { checkDatabaseMark, checkFolderMark, markFolder } from '../../platform/database/marks.js';
import { isKnownLevel, listTables, readLevel } from '../../platform/database/migrations.js';
import { connectDatabase } from '../../platform/database/open.js';
import { StartError } from '../../platform/errors.js';
import { diskStore, openPhotoStore } from '../../subjects/media/photoStores.js';
import { readManifest } from './folder.js';
import { loadDatabase } from './load.js';
import { copyPhoto, copyPhotos } from './photos.js';

// What a server writes just by starting.
const HOUSEKEEPING = [meta, serverRuns].map(getTableName);

async function holdsRecords(db) {
  for (const name of await listTables(db)) {
    const { rows } = await db.execute(sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0 && !HOUSEKEEPING.includes(name)) return true;
  }
  return false;
}

async function isServed(db) {
  const { rows } = await db.execute(sql`
    select 1 from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%socket.io%'`);
  return rows.length > 0;
}

async function requireReplaceable(db, overwrite) {
  const level = await readLevel(db);
  if (level && !isKnownLevel(level)) {
    throw new StartError('A later version has used this database. Restore into an empty one.');
  }
  if (!overwrite && (await holdsRecords(db))) {
    throw new StartError(
      'The database already holds records. Restore into an empty one, or add --overwrite to replace them.',
    );
  }
  if (await isServed(db)) throw new StartError('The database is in use. Stop every server first.');
}

async function restorePhotos(settings, folder, neverSaved) {
  const [saved, live] = [diskStore(folder), await openPhotoStore(settings)];
  const { copied, missingIds } = await copyPhotos(folder, (photo) => copyPhoto(photo, saved, live));
  return { copied, missingIds: missingIds.filter((id) => !neverSaved.includes(id)) };
}

/** Restores a backup into the settings' database and photo store. Gives its manifest, as restored. */
export async function restore(given, log, folder, { photos = true, overwrite = false } = {}) {
  const manifest = await readManifest(folder);
  if (!isKnownLevel(manifest.level)) {
    throw new StartError(
      `Version ${manifest.version} made this backup. Restore it with that one or a later one.`,
    );
  }
  const settings = { ...given, isDemo: manifest.kind === 'demo' };
  if (settings.dataDir) await checkFolderMark(settings);

  const database = await connectDatabase(settings, log);
  try {
    // No server can start meanwhile.
    return await database.exclusively('start', async (db) => {
      await checkDatabaseMark(db, settings);
      await requireReplaceable(db, overwrite);
      // First, so that a restore which is cut short leaves no record without its photo.
      const restored =
        photos &&
        manifest.photos &&
        (await restorePhotos(settings, folder, manifest.photos.missingIds));
      await database.migrate(db);
      await loadDatabase(db, folder, manifest);
      if (settings.dataDir) await markFolder(settings);
      return { ...manifest, photos: restored || null };
    });
  } finally {
    await database.close();
  }
}

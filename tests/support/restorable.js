import { dumpDatabase } from '../../server/workflows/backup/dump.js';
import { loadDatabase } from '../../server/workflows/backup/load.js';
import { temporaryFolder } from './process.js';

/** Backs up a running server's records. Returns `goBack()`, which puts them back under it. */
export async function rememberRecords({ context: { db, runs } }) {
  const folder = temporaryFolder();
  await runs.beat();
  const manifest = await dumpDatabase(db, folder);
  return async () => {
    await runs.beat();
    await loadDatabase(db, folder, manifest);
    await runs.beat();
  };
}

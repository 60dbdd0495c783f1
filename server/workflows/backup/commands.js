import path from 'node:path';
import { rootCause, StartError } from '../../platform/errors.js';
import { createLog } from '../../platform/log.js';
import { readSettings } from '../../platform/settings.js';
import { backUp } from './backUp.js';
import { restore } from './restore.js';

const IDS_SHOWN = 20;

// A full disk or a lost connection is the operator's to mend, and needs no stack.
async function attempt(command, work, folder, options) {
  const settings = readSettings(command, process.env);
  try {
    return await work(settings, createLog(settings), path.resolve(folder), options);
  } catch (error) {
    if (error instanceof StartError || error instanceof TypeError) throw error;
    throw new StartError(`The ${command} failed: ${rootCause(error).message}`);
  }
}

function contentsOf({ rowCounts, photos }) {
  const records = Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
  return `${records} records and ${photos?.copied ?? 'no'} photos`;
}

const listed = (ids) => `${ids.length} (${ids.slice(0, IDS_SHOWN).join(', ')})`;

export async function runBackup(folder, options) {
  const backup = await attempt('backup', backUp, folder, options);
  console.log(`Backed up ${contentsOf(backup)} to ${folder}.`);
  if (!backup.photos?.missingIds.length) return;
  console.error(
    `Photos that were deleted meanwhile, lost or damaged: ${listed(backup.photos.missingIds)}`,
  );
}

export async function runRestore(folder, options) {
  const backup = await attempt('restore', restore, folder, options);
  console.log(`Restored ${contentsOf(backup)}, as of ${backup.takenAt}.`);
  if (!backup.photos?.missingIds.length) return;
  throw new StartError(
    `Photos that are lost or damaged in the backup: ${listed(backup.photos.missingIds)}`,
  );
}

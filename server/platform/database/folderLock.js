import { closeSync, openSync } from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { StartError } from '../errors.js';

/** Takes the operating system's lock on a folder, which ends with the process. Returns the unlock. */
export function lockFolder(folder) {
  const descriptor = openSync(path.join(folder, 'lock'), 'a');
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new StartError(
      `The folder ${folder} is in use by another server. Stop that one, or set DATA_DIR to another folder.`,
    );
  }
  return () => closeSync(descriptor);
}

const DISK_FULL = /ENOSPC|no space left|enough space|out of space|disk is full|quota/i;

/** Why a photo could not be taken. `code` is a key of the texts under `photos.problems`. */
export class PhotoProblem extends Error {
  constructor(code, cause) {
    super(code, { cause });
    this.code = code;
  }
}

/** A `catch` handler that names a library's error: a full disk, or else `code`. */
export const failAs = (code) => (error) => {
  if (error instanceof PhotoProblem) throw error;
  throw new PhotoProblem(DISK_FULL.test(error?.message) ? 'storageFull' : code, error);
};

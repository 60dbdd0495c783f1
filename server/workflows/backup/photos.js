import pMap from 'p-map';
import { hashOf, keyOf } from '../../subjects/media/photoStores.js';
import { photoListIn, readBatches } from './folder.js';

const AT_ONCE = 16;

/** Whether the store had the photo, byte for byte. If so, it is now in the other too. */
export async function copyPhoto(photo, from, to) {
  const bytes = await from.get(keyOf(photo));
  if (!bytes || hashOf(bytes) !== photo.hash) return false;
  await to.put(keyOf(photo), bytes);
  return true;
}

/** Calls `copy(photo)` for each that a backup's records name. Gives `{copied, missingIds}`. */
export async function copyPhotos(folder, copy) {
  const outcome = { copied: 0, missingIds: [] };
  async function copyOne(photo) {
    if (await copy(photo)) outcome.copied += 1;
    else outcome.missingIds.push(photo.id);
  }
  for await (const batch of readBatches(photoListIn(folder))) {
    await pMap(JSON.parse(batch), copyOne, { concurrency: AT_ONCE });
  }
  return outcome;
}

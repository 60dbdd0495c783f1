import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const EXTENSION = '.jpg';

// Where the picker, the camera and the manipulator leave their output.
const LEFTOVER_FOLDERS = ['ImagePicker', 'Camera', 'ImageManipulator'];

// Paths are worked out at each use, because iOS moves the app's folders on an update.
const keptFolder = () => new Directory(Paths.document, 'photos');
const cacheFolder = () => new Directory(Paths.cache, 'photos');
const sharedFolder = () => new Directory(Paths.cache, 'shared');
const fileIn = (folder, id) => new File(folder, id + EXTENSION);
const copiesOf = (id) => [fileIn(keptFolder(), id), fileIn(cacheFolder(), id)];
const find = (id) => copiesOf(id).find((file) => file.exists);

function discard(entry) {
  if (entry.exists) entry.delete();
}

/** Fills a file under another name first, so that a photo is either whole or absent. */
async function place(folder, id, fill) {
  const partName = `${id}.part`;
  folder.create({ intermediates: true, idempotent: true });
  try {
    await fill(new File(folder, partName));
    await new File(folder, partName).move(fileIn(folder, id), { overwrite: true });
  } finally {
    discard(new File(folder, partName));
  }
}

const moveFrom = (source) => (target) => source.move(target, { overwrite: true });
const writeOf = (arrayBuffer) => (target) => target.write(new Uint8Array(arrayBuffer));

export const files = {
  async keep(id, uri) {
    await place(keptFolder(), id, moveFrom(new File(uri)));
    return fileIn(keptFolder(), id).size;
  },

  async keptIds() {
    if (!keptFolder().exists) return [];
    return keptFolder()
      .list()
      .filter((entry) => entry.name.endsWith(EXTENSION))
      .map((entry) => entry.name.slice(0, -EXTENSION.length));
  },

  uriOf: async (id) => find(id)?.uri ?? null,

  async uploadPart(id) {
    const file = find(id);
    return file ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },

  async release(id) {
    const kept = fileIn(keptFolder(), id);
    if (kept.exists) await place(cacheFolder(), id, moveFrom(kept));
  },

  cacheDownload: (id, arrayBuffer) => place(cacheFolder(), id, writeOf(arrayBuffer)),

  keepDownload: (id, arrayBuffer) => place(keptFolder(), id, writeOf(arrayBuffer)),

  /** A file for another app to take. It may read it later, so the file stays until sign-out. */
  async putShared(name, arrayBuffer) {
    sharedFolder().create({ intermediates: true, idempotent: true });
    const file = new File(sharedFolder(), name);
    await writeOf(arrayBuffer)(file);
    return file;
  },

  remove: async (id) => copiesOf(id).forEach(discard),

  async wipe() {
    const leftovers = LEFTOVER_FOLDERS.map((name) => new Directory(Paths.cache, name));
    [keptFolder(), cacheFolder(), sharedFolder(), ...leftovers].forEach(discard);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

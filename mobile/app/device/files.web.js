import { clear, delMany, get, keys, promisifyRequest, set } from 'idb-keyval';

const STORE = 'photos';
const KEPT = 'kept/';
const CACHED = 'cached/';
const JPEG = { type: 'image/jpeg' };

const objectUrls = new Map();
let connection;

function connect() {
  const request = indexedDB.open('freight-photos');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  return promisifyRequest(request).then((database) => {
    database.onclose = () => (connection = undefined);
    return database;
  });
}

// idb-keyval's own store reports a write before it is on disk.
async function store(mode, work) {
  const database = await (connection ??= connect());
  return work(database.transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE));
}

const read = async (id) => (await get(KEPT + id, store)) ?? (await get(CACHED + id, store));

function forgetUrl(id) {
  URL.revokeObjectURL(objectUrls.get(id));
  objectUrls.delete(id);
}

export const files = {
  async keep(id, uri) {
    const bytes = await (await fetch(uri)).arrayBuffer();
    await set(KEPT + id, bytes, store);
    URL.revokeObjectURL(uri);
    return bytes.byteLength;
  },

  keptIds: async () =>
    (await keys(store)).filter((key) => key.startsWith(KEPT)).map((key) => key.slice(KEPT.length)),

  async uriOf(id) {
    const bytes = await read(id);
    if (!bytes) return null;
    if (!objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(new Blob([bytes], JPEG)));
    return objectUrls.get(id);
  },

  async uploadPart(id) {
    const bytes = await read(id);
    return bytes ? new File([bytes], `${id}.jpg`, JPEG) : null;
  },

  release: (id) =>
    store('readwrite', (photos) => {
      photos.get(KEPT + id).onsuccess = ({ target }) => {
        if (!target.result) return;
        photos.put(target.result, CACHED + id);
        photos.delete(KEPT + id);
      };
      return promisifyRequest(photos.transaction);
    }),

  cacheDownload: (id, arrayBuffer) => set(CACHED + id, arrayBuffer, store),

  keepDownload: (id, arrayBuffer) => set(KEPT + id, arrayBuffer, store),

  putShared: async (name, arrayBuffer, type) => new File([arrayBuffer], name, { type }),

  async remove(id) {
    await delMany([KEPT + id, CACHED + id], store);
    forgetUrl(id);
  },

  async wipe() {
    await clear(store);
    [...objectUrls.keys()].forEach(forgetUrl);
  },
};

import { expect } from './test.js';

/**
 * Everything that the browser holds for the app's address: `text` is all of it in one string, the
 * database's raw bytes included, and `photos` counts the stored pictures.
 */
export async function readStorage(page) {
  let stored;
  // The browser refuses to read a file that SQLite has written since the reading began.
  await expect(async () => (stored = await readOnce(page))).toPass({ timeout: 20_000 });
  return stored;
}

function readOnce(page) {
  return page.evaluate(async () => {
    const asText = (bytes) => new TextDecoder('latin1').decode(bytes);
    const answerOf = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const parts = [document.cookie, JSON.stringify([{ ...localStorage }, { ...sessionStorage }])];
    let photos = 0;

    for (const { name } of await indexedDB.databases()) {
      const database = await answerOf(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all(
          [store.getAllKeys(), store.getAll()].map(answerOf),
        );
        photos += values.filter(
          (value) => value instanceof ArrayBuffer || value instanceof Blob,
        ).length;
        parts.push(JSON.stringify([keys, values]));
      }
      database.close();
    }

    async function readFolder(folder) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await readFolder(entry);
        else parts.push(asText(await (await entry.getFile()).arrayBuffer()));
      }
    }
    await readFolder(await navigator.storage.getDirectory());

    for (const name of await caches.keys()) {
      const requests = await (await caches.open(name)).keys();
      parts.push(...requests.map((request) => request.url));
    }
    return { text: parts.join('\n'), photos };
  });
}

/** Whether the browser's HTTP cache would answer for that path without asking the server. */
export const isInHttpCache = (page, path) =>
  page.evaluate(
    (url) =>
      fetch(url, { cache: 'only-if-cached', mode: 'same-origin' }).then(
        (reply) => reply.ok,
        () => false,
      ),
    path,
  );

import { recordRemoved, recordsSaved, selectRecords } from './slice.js';

/** What the server has confirmed, by kind and id: on disk for a cold start, in the store for screens. */
export async function openRecords({ db, store }) {
  const rows = await db.all('SELECT kind, body FROM records');
  store.dispatch(recordsSaved(rows.map(({ kind, body }) => ({ kind, body: JSON.parse(body) }))));

  // A list that was asked for before a record's last write knows nothing about that write.
  let writes = 0;
  const lastWrites = new Map();
  const noteWrite = (kind, id) => lastWrites.set(`${kind}/${id}`, (writes += 1));

  const get = (kind, id) => selectRecords(store.getState(), kind)[id];
  const list = (kind) => Object.values(selectRecords(store.getState(), kind));

  /** Versions only rise: a late reply never overwrites a newer one. */
  async function put(tx, kind, ...bodies) {
    const saved = [];
    for (const body of bodies) {
      const known = get(kind, body.id);
      const text = JSON.stringify(body);
      if (known?.version > body.version || JSON.stringify(known) === text) continue;
      await putRecordRow(tx, kind, body.id, text);
      noteWrite(kind, body.id);
      saved.push({ kind, body });
    }
    if (saved.length > 0) tx.afterCommit(() => store.dispatch(recordsSaved(saved)));
  }

  async function remove(tx, kind, id) {
    await tx.run('DELETE FROM records WHERE kind = ? AND id = ?', [kind, id]);
    noteWrite(kind, id);
    tx.afterCommit(() => store.dispatch(recordRemoved({ kind, id })));
  }

  /** Makes a kind match the server's whole list, except for what was written while it was fetched. */
  async function replaceAll(kind, fetchAll) {
    const askedAt = writes;
    const bodies = await fetchAll();
    const isFresher = (id) => lastWrites.get(`${kind}/${id}`) > askedAt;
    await db.transaction(async (tx) => {
      const listed = new Set(bodies.map((body) => body.id));
      const gone = list(kind).filter(({ id }) => !listed.has(id) && !isFresher(id));
      const current = bodies.filter(
        ({ id, version }) => !isFresher(id) || version > get(kind, id)?.version,
      );
      for (const { id } of gone) await remove(tx, kind, id);
      await put(tx, kind, ...current);
    });
  }

  const save = (kind, ...bodies) => db.transaction((tx) => put(tx, kind, ...bodies));

  return { get, list, put, remove, save, replaceAll };
}

export const putRecordRow = (tx, kind, id, text) =>
  tx.run('INSERT OR REPLACE INTO records VALUES (?, ?, ?)', [kind, id, text]);

import { recordRemoved, recordsSaved, selectRecords } from './slice.js';

/** What the server has confirmed, by kind and id: on disk for a cold start, in the store for screens. */
export async function openRecords({ db, store }) {
  const rows = await db.all('SELECT kind, body FROM records');
  store.dispatch(recordsSaved(rows.map(({ kind, body }) => ({ kind, body: JSON.parse(body) }))));

  // An answer that was asked for before a record's last write knows nothing about that write.
  let writes = 0;
  const lastWrites = new Map();
  const noteWrite = (kind, id) => lastWrites.set(`${kind}/${id}`, (writes += 1));

  const get = (kind, id) => selectRecords(store.getState(), kind)[id];
  const list = (kind) => Object.values(selectRecords(store.getState(), kind));

  async function write(tx, kind, bodies) {
    const changed = bodies.filter(
      (body) => JSON.stringify(get(kind, body.id)) !== JSON.stringify(body),
    );
    if (changed.length === 0) return;
    await putRecordRows(tx, kind, changed);
    for (const { id } of changed) noteWrite(kind, id);
    tx.afterCommit(() => store.dispatch(recordsSaved(changed.map((body) => ({ kind, body })))));
  }

  /** A late reply or event never overwrites a higher version. */
  function put(tx, kind, ...bodies) {
    const isOutdated = ({ id, version }) => get(kind, id)?.version > version;
    const current = bodies.filter((body) => !isOutdated(body));
    return write(tx, kind, current);
  }

  async function remove(tx, kind, id) {
    await tx.run('DELETE FROM records WHERE kind = ? AND id = ?', [kind, id]);
    noteWrite(kind, id);
    tx.afterCommit(() => store.dispatch(recordRemoved({ kind, id })));
  }

  /**
   * Saves and returns what `fetchBodies` gives. It overrules whatever was held when it was asked
   * for, even a higher version, which means that the server was restored from a backup.
   * With `isWholeList`, records that it leaves out are removed.
   */
  async function refetch(kind, fetchBodies, { isWholeList = false } = {}) {
    const askedAt = writes;
    const bodies = await fetchBodies();
    const isFresher = (id) => lastWrites.get(`${kind}/${id}`) > askedAt;
    await db.transaction(async (tx) => {
      const listed = new Set(bodies.map((body) => body.id));
      const gone = list(kind).filter(({ id }) => isWholeList && !listed.has(id) && !isFresher(id));
      const current = bodies.filter(
        ({ id, version }) => !isFresher(id) || version > get(kind, id)?.version,
      );
      for (const { id } of gone) await remove(tx, kind, id);
      await write(tx, kind, current);
    });
    return bodies;
  }

  const save = (kind, ...bodies) => db.transaction((tx) => put(tx, kind, ...bodies));

  return { get, list, put, remove, save, refetch };
}

// One statement for a whole list, since each one is several trips to the database's thread.
export const putRecordRows = (tx, kind, bodies) =>
  tx.run("INSERT OR REPLACE INTO records SELECT ?, value ->> 'id', value FROM json_each(?)", [
    kind,
    JSON.stringify(bodies),
  ]);

/** What the user has typed or begun but not sent, as JSON by key. A draft keeps the photos it names. */
export function createDrafts(db) {
  return {
    async read(key) {
      const [row] = await db.all('SELECT value FROM drafts WHERE key = ?', [key]);
      return row ? JSON.parse(row.value) : null;
    },
    write: (key, value) =>
      db.transaction((tx) =>
        tx.run('INSERT OR REPLACE INTO drafts VALUES (?, ?)', [key, JSON.stringify(value)]),
      ),
    remove: (key) => db.transaction((tx) => removeDraft(tx, key)),
  };
}

/** For dropping a draft in the transaction that sends it. */
export const removeDraft = (tx, key) => tx.run('DELETE FROM drafts WHERE key = ?', [key]);

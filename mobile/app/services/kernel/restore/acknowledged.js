import { LIMITS } from '@freight/domain/limits';

const KEPT_MS = LIMITS.acknowledgedDays * 24 * 3_600_000;
const SHED_AT_ONCE = 3;

const SURPLUS = `SELECT seq FROM (
  SELECT seq, at, sum(bytes) OVER (ORDER BY at DESC ROWS UNBOUNDED PRECEDING) AS total FROM acknowledged
) WHERE at < ? OR total > ?`;
const WITH_PHOTOS = 'SELECT mediaIds FROM acknowledged WHERE mediaIds IS NOT NULL';

const photosOf = (rows) => rows.flatMap((row) => JSON.parse(row.mediaIds) ?? []);

/** Work that the server has acknowledged, kept for a while in case a restore loses it. */
export function createAcknowledged({ db, files, memory, log }) {
  async function trim(tx) {
    const bounds = [memory.heardAt() - KEPT_MS, LIMITS.acknowledgedBytes];
    const [{ isOver }] = await tx.all(
      'SELECT min(at) < ? OR sum(bytes) > ? AS isOver FROM acknowledged',
      bounds,
    );
    if (!isOver) return;
    const dropped = await tx.all(
      `DELETE FROM acknowledged WHERE seq IN (${SURPLUS}) RETURNING mediaIds`,
      bounds,
    );
    tx.afterCommit(() => {
      for (const id of photosOf(dropped)) files.release(id).catch(log.noting('media/release'));
    });
  }

  return {
    /** Call in the transaction that saves the acknowledgement. The photos' files stay with it. */
    async keep(tx, { id, kind, body, mediaIds = [], at = memory.heardAt() }) {
      const text = JSON.stringify(body);
      const photos = mediaIds.length > 0 ? JSON.stringify(mediaIds) : null;
      await tx.run(
        `INSERT OR IGNORE INTO acknowledged (id, kind, at, mediaIds, body, bytes)
         SELECT ?, ?, ?, ?, ?, ? + total(bytes) FROM media WHERE id IN (SELECT value FROM json_each(?))`,
        [id, kind, at, photos, text, text.length, photos],
      );
      await trim(tx);
    },

    /** `giveBack(tx, bodies)` gets those of a kind that the server may have lost, oldest first. */
    define: (kind, giveBack) =>
      memory.onLoss(async (tx, from) => {
        const lost = 'FROM acknowledged WHERE kind = ? AND at >= ?';
        const rows = await tx.all(`SELECT body ${lost} ORDER BY seq`, [kind, from]);
        await tx.run(`DELETE ${lost}`, [kind, from]);
        await giveBack(
          tx,
          rows.map((row) => JSON.parse(row.body)),
        );
      }),

    photoIds: async (tx) => photosOf(await tx.all(WITH_PHOTOS)),

    /** On a full phone, new work matters more than spare photos. Tells whether any was there to go. */
    async makeRoom() {
      const present = await files.keptIds();
      const spare = photosOf(await db.all(`${WITH_PHOTOS} ORDER BY seq`));
      const oldest = spare.filter((id) => present.includes(id)).slice(0, SHED_AT_ONCE);
      for (const id of oldest) await files.remove(id);
      return oldest.length > 0;
    },
  };
}

const NO_ROOM = /disk is full|ENOSPC|no space|enough space|out of space|quota/i;

/** The same `write`, which on a full phone is tried again in the room of some spare photos. */
export const withRoom =
  (write, makeRoom) =>
  (...details) =>
    write(...details).catch(async (error) => {
      if (!NO_ROOM.test(error.cause ?? error) || !(await makeRoom())) throw error;
      return write(...details);
    });

import { NoAnswer } from '../errors.js';
import { putRecordRows } from '../records/records.js';

const KIND = 'serverTime';
// The server allows for a time that is this much out of date.
const SAVED_EVERY_MS = 15_000;

/**
 * When the server last answered, by its own clock. Every request says so, and a server whose
 * database has forgotten that time takes none of them until the phone has heard what was lost.
 */
export function openMemory({ db, records, log }) {
  let { heardAt = 0, squaredAt = 0 } = records.get(KIND, 'own') ?? {};
  let savedAt = heardAt;
  let losses = 0;
  const listeners = [];
  const save = (tx, times) =>
    putRecordRows(tx, KIND, [{ id: 'own', heardAt, squaredAt, ...times }]);

  return {
    heardAt: () => heardAt,

    hear(time) {
      heardAt = Math.max(time, squaredAt);
      if (Math.abs(heardAt - savedAt) < SAVED_EVERY_MS) return;
      savedAt = heardAt;
      db.transaction(save).catch((error) => {
        savedAt = 0;
        log.error('serverTime/save', error);
      });
    },

    /** `listener(tx, from)` queues again what was acknowledged since that time. */
    onLoss: (listener) => void listeners.push(listener),

    squareWith: ({ from, to }) =>
      db.transaction(async (tx) => {
        tx.afterCommit(() => {
          heardAt = squaredAt = savedAt = to;
          losses += 1;
        });
        for (const listener of listeners) await listener(tx, from);
        await save(tx, { heardAt: to, squaredAt: to });
      }),

    /** Returns a check that throws if a loss has come to light since, so that older work goes first. */
    watch() {
      const known = losses;
      return () => {
        if (losses !== known) throw new NoAnswer();
      };
    },
  };
}

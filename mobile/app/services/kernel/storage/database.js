import { Mutex } from 'async-mutex';

import { NotSaved } from '../errors.js';
import { MIGRATIONS } from './migrations.js';

async function inTransaction(connection, work) {
  const write = (promise) => promise.catch((error) => Promise.reject(asNotSaved(error)));
  const committed = [];
  await write(connection.exec('BEGIN IMMEDIATE'));
  let result;
  try {
    result = await work({
      run: (sql, params = []) => write(connection.run(sql, params)),
      all: (sql, params = []) => connection.all(sql, params),
      afterCommit: (show) => committed.push(show),
    });
    await write(connection.exec('COMMIT'));
  } catch (error) {
    // SQLite has already rolled back after some errors, a full disk among them.
    await connection.exec('ROLLBACK').catch(() => {});
    throw error;
  }
  for (const show of committed) show();
  return result;
}

const asNotSaved = (error) => Object.assign(new NotSaved(error), { reopen: error.reopen });

async function connect(device) {
  const connection = await device.openDatabase();
  try {
    await connection.exec(`
      PRAGMA busy_timeout = 5000;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;`);
    const [{ user_version: version }] = await connection.all('PRAGMA user_version', []);
    for (let next = version; next < MIGRATIONS.length; next += 1) {
      await inTransaction(connection, () =>
        connection.exec(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1};`),
      );
    }
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * The phone's database. Callers take turns, because a query would otherwise join whichever
 * transaction is open on the shared connection.
 *
 * `transaction(work)` gives `work` `{run, all, afterCommit}`. The `afterCommit` callbacks update the
 * store before the next turn, so inside a transaction the store always matches the disk.
 */
export function createDatabase(device) {
  const turns = new Mutex();
  let connection = null;

  const takeTurn = (work) =>
    turns.runExclusive(async () => {
      connection ??= await connect(device);
      try {
        return await work(connection);
      } catch (error) {
        if (!error.reopen) throw error;
        await connection.close().catch(() => {});
        connection = null;
        connection = await connect(device);
        return work(connection);
      }
    });

  return {
    all: (sql, params = []) => takeTurn((open) => open.all(sql, params)),
    transaction: (work) => takeTurn((open) => inTransaction(open, work)),
    /** Rewrites the file, so that deleted rows cannot be read from its free pages or its log. */
    shred: () => takeTurn((open) => open.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
  };
}

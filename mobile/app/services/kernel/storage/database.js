import { Mutex } from 'async-mutex';

import { NotSaved } from '../errors.js';
import { MIGRATIONS } from './migrations.js';

// SQLite's words for a statement that is wrong, however much room the phone has.
const WRONG_STATEMENT =
  /constraint failed|syntax error|no such (table|column|function)|has no column|values were supplied|datatype mismatch|malformed JSON|too many SQL variables/i;

function blameStorage(error) {
  if (WRONG_STATEMENT.test(error.message)) throw error;
  throw Object.assign(new NotSaved(error), { reopen: error.reopen });
}

async function inTransaction(connection, log, work) {
  const committed = [];
  await connection.exec('BEGIN IMMEDIATE').catch(blameStorage);
  let result;
  try {
    result = await work({
      run: (sql, params = []) => connection.run(sql, params).catch(blameStorage),
      all: (sql, params = []) => connection.all(sql, params).catch(blameStorage),
      afterCommit: (show) => committed.push(show),
    });
    await connection.exec('COMMIT').catch(blameStorage);
  } catch (error) {
    // SQLite has already rolled back after some errors, a full disk among them.
    await connection.exec('ROLLBACK').catch(() => {});
    throw error;
  }
  // It is saved, so a failure to show it must neither look like a failed save nor hide the rest.
  for (const show of committed) log.shielded('afterCommit', show)();
  return result;
}

async function connect(device, log) {
  const connection = await device.openDatabase();
  try {
    await connection.exec(`
      PRAGMA busy_timeout = 5000;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;`);
    const [{ user_version: version }] = await connection.all('PRAGMA user_version', []);
    for (let next = version; next < MIGRATIONS.length; next += 1) {
      await inTransaction(connection, log, () =>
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
export function createDatabase(device, log) {
  const turns = new Mutex();
  let connection = null;

  const takeTurn = (work) =>
    turns.runExclusive(async () => {
      connection ??= await connect(device, log);
      try {
        return await work(connection);
      } catch (error) {
        if (!error.reopen) throw error;
        log.error('database/reopen', error);
        // Its handle is lost already.
        await connection.close().catch(() => {});
        connection = null;
        connection = await connect(device, log);
        return work(connection);
      }
    });

  return {
    all: (sql, params = []) => takeTurn((open) => open.all(sql, params).catch(blameStorage)),
    transaction: (work) => takeTurn((open) => inTransaction(open, log, work)),
    /** Rewrites the file, so that deleted rows cannot be read from its free pages or its log. */
    shred: () => takeTurn((open) => open.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
  };
}

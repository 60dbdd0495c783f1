import { openDatabaseAsync } from 'expo-sqlite';

const FILE_NAME = 'freight.db';

// Android can close the native handle under a live connection (expo/expo#48999).
const LOST_HANDLE = /NullPointerException|closed resource|already released/i;

function askToReopenOnLostHandle(error) {
  if (LOST_HANDLE.test(error.message)) error.reopen = true;
  throw error;
}

export async function connect() {
  // A shared connection would be closed for everyone when any one wrapper is collected.
  const database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true });
  return {
    exec: (sql) => database.execAsync(sql).catch(askToReopenOnLostHandle),
    run: (sql, params = []) => database.runAsync(sql, params).catch(askToReopenOnLostHandle),
    all: (sql, params = []) => database.getAllAsync(sql, params).catch(askToReopenOnLostHandle),
    close: () => database.closeAsync(),
  };
}

import sqlite from 'node-sqlite3-wasm';
import { hardware } from '../hardware';

/** expo-sqlite's asynchronous API over real SQLite. */
export async function openDatabaseAsync() {
  const database = (hardware.database ??= new sqlite.Database());
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params),
    closeAsync: async () => {},
  };
}

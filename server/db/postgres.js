import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { StartError } from '../errors.js';

export { migrate } from 'drizzle-orm/node-postgres/migrator';

const START_LOCK = 7_340_211;

// Drizzle's own transaction never returns a connection on which BEGIN failed, so a few outages
// would empty the pool for good.
function leakProofTransactions(pool, options) {
  const handles = new WeakMap();
  return async (work, config) => {
    const client = await pool.connect();
    try {
      if (!handles.has(client)) handles.set(client, drizzle(client, options));
      return await handles.get(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
}

export async function connect(settings, options, log) {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    connectionTimeoutMillis: 5000,
    idleTimeoutMillis: 5 * 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that vanishes in mid-transaction must not hold its row locks against the others.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection is also an 'error' event, which ends the process if nobody listens.
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new StartError(`Cannot use the database at DATABASE_URL: ${error.message || error.code}`);
  }

  const db = drizzle(pool, options);
  db.transaction = leakProofTransactions(pool, options);

  return {
    db,
    pool,
    /** Servers that start together take turns. */
    async exclusively(work) {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [START_LOCK]);
        return await work();
      } finally {
        // Closing the connection frees the lock.
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
}

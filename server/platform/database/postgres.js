import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { StartError, toRefusal } from '../errors.js';

export { migrate } from 'drizzle-orm/node-postgres/migrator';

// Under the app's own 15 s, so that a phone hears "try later" from a database that has gone silent.
const QUERY_TIMEOUT_MS = 10_000;

// A lost connection also emits 'error', which ends the process if nobody listens. Whoever was using
// the connection learns of it from their query.
const ignoreErrorEvents = (client) => client.on('error', () => {});

// Drizzle's own transaction never returns a connection on which BEGIN failed, so a few outages
// would empty the pool. It also returns one whose ROLLBACK timed out, still inside the transaction.
function safeTransactions(pool, options) {
  const handles = new WeakMap();
  return async (work, config) => {
    const client = await pool.connect();
    let isSuspect = false;
    try {
      if (!handles.has(client)) handles.set(client, drizzle(client, options));
      return await handles.get(client).transaction(work, config);
    } catch (error) {
      isSuspect = toRefusal(error).statusCode === 503;
      throw error;
    } finally {
      client.release(isSuspect);
    }
  };
}

// A pooler in transaction mode lends a second client the connection that the first has just used.
// Locks, prepared statements and LISTEN would then fail, now and then and without a word.
async function requireOwnSessions(pool) {
  const processOf = async (client) => (await client.query('select pg_backend_pid() id')).rows[0].id;
  const first = await pool.connect();
  try {
    if ((await processOf(first)) !== (await processOf(pool))) return;
    throw new Error(
      'its pooler shares connections. Set pool_mode to session, or connect directly.',
    );
  } finally {
    first.release();
  }
}

export async function connect(settings, options, log) {
  const connection = {
    connectionString: settings.databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({
    ...connection,
    max: settings.databasePoolSize,
    idleTimeoutMillis: 5 * 60_000,
    query_timeout: QUERY_TIMEOUT_MS,
    // A server that vanishes in mid-transaction must not hold its row locks against the others.
    // PgBouncer refuses this as a parameter of the connection.
    onConnect: (client) => client.query(`set idle_in_transaction_session_timeout = '60s'`),
  });
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', ignoreErrorEvents);

  /** A connection outside the pool, with no time limit on its queries. The caller ends it. */
  async function connectAlone() {
    const client = ignoreErrorEvents(new pg.Client(connection));
    await client.connect();
    return client;
  }

  try {
    await requireOwnSessions(pool);
  } catch (error) {
    await pool.end();
    throw new StartError(`Cannot use the database at DATABASE_URL: ${error.message || error.code}`);
  }

  const db = drizzle(pool, options);
  db.transaction = safeTransactions(pool, options);

  return {
    db,
    pool,
    connectAlone,
    prepareStatement: (name, text) => async (values) =>
      (await pool.query({ name, text, values })).rows,
    async exclusively(name, work) {
      const client = await connectAlone();
      try {
        await client.query('select pg_advisory_lock(hashtext($1))', [`freight-driver:${name}`]);
        return await work(drizzle(client, options));
      } finally {
        // The lock ends with the connection.
        await client.end();
      }
    },
    close: () => pool.end(),
  };
}

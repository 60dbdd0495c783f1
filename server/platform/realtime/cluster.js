import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'drizzle-orm';
import { repeat } from '../repeat.js';

const REVOCATION_POLL_MS = 5000;
const FORWARD_DELAY_MS = 50;

// The adapter's own table, for events too large for NOTIFY. It holds each for half a minute.
const CREATE_ATTACHMENTS = sql`create unlogged table if not exists socket_io_attachments (
  id bigserial unique, created_at timestamptz default now(), payload bytea)`;

// The adapter never releases a listening connection that was lost, so each outage would take one
// from the pool for good. It gets a connection of its own instead.
function adapterPool({ pool, connectAlone }) {
  let listener;
  let isClosed = false;
  return {
    query: (...query) => pool.query(...query),
    async connect() {
      listener = connectAlone();
      await listener.catch(() => {});
      // After closing, the adapter must get neither a connection nor a failure that it would retry.
      if (isClosed) return new Promise(() => {});
      return Object.assign(await listener, { release() {} });
    },
    async close() {
      isClosed = true;
      const client = await listener.catch(() => null);
      await client?.removeAllListeners('end').end();
    },
  };
}

// One NOTIFY for each event would cost a ping more than storing it does.
function forwardInBatches(realtime) {
  let waiting = [];
  let timer;
  function flush() {
    clearTimeout(timer);
    // As bytes, which the adapter copies. Text it would encode a character at a time.
    if (waiting.length > 0)
      realtime.io.serverSideEmit('hints', Buffer.from(JSON.stringify(waiting)));
    waiting = [];
  }
  realtime.forwardWith((hint) => {
    if (waiting.push(hint) === 1) timer = setTimeout(flush, FORWARD_DELAY_MS);
  });
  realtime.io.on('hints', (batch) => JSON.parse(batch).forEach(realtime.deliver));
  return flush;
}

/** Joins the servers that share a PostgreSQL: events reach every server's sockets. Returns a stop. */
export async function joinCluster(database, { realtime, sessions, log }) {
  const { io } = realtime;
  await database.exclusively('start', (db) => db.execute(CREATE_ATTACHMENTS));
  const errorHandler = (err) => log.warn({ err }, 'could not pass an event between servers');
  const pool = adapterPool(database);
  io.adapter(createAdapter(pool, { errorHandler }));
  const flush = forwardInBatches(realtime);

  // The hint makes a sign-out take effect at once. The poll covers a hint that is lost.
  sessions.onRevoked(() => io.serverSideEmit('sessions:revoked'));
  io.on('sessions:revoked', () => sessions.loadRevocations().catch(errorHandler));
  const stopPolling = repeat(
    'reading revocations',
    REVOCATION_POLL_MS,
    log,
    sessions.loadRevocations,
  );

  return async () => {
    flush();
    realtime.forwardWith(undefined);
    await stopPolling();
    await pool.close();
  };
}

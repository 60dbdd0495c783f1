import { createAdapter } from '@socket.io/postgres-adapter';
import { repeat } from '../repeat.js';

const REVOCATION_POLL_MS = 5000;

/** Joins the servers that share a PostgreSQL: events reach every server's sockets. Returns a stop. */
export async function joinCluster({ pool, exclusively }, { realtime: { io }, sessions, log }) {
  // The adapter's own table, for events too large for NOTIFY. It holds each for half a minute.
  await exclusively(() =>
    pool.query(`create unlogged table if not exists socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea)`),
  );
  const errorHandler = (err) => log.warn({ err }, 'could not pass an event between servers');
  io.adapter(createAdapter(pool, { errorHandler }));

  // The hint makes a sign-out take effect at once. The poll covers a hint that is lost.
  sessions.onRevoked(() => io.serverSideEmit('sessions:revoked'));
  io.on('sessions:revoked', () => sessions.loadRevocations().catch(errorHandler));
  return repeat('reading revoked sessions', REVOCATION_POLL_MS, log, sessions.loadRevocations);
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, POSTGRES_URL } from '../../support/database.js';
import { startServer } from '../../support/server.js';

/** A server for many seeds. Its database, photos and clock outlive a restart. */
export async function startBackend() {
  const folder = await mkdtemp(path.join(tmpdir(), 'freight-simulation-'));
  const database = POSTGRES_URL ? await createDatabase() : undefined;
  const env = { DATA_DIR: folder, DATABASE_URL: database?.url, RATE_LIMIT_PER_MINUTE: '1000000' };

  const backend = {
    server: await startServer({ env }),
    now: () => backend.server.clock.now(),
    passTime: (ms) => backend.server.clock.advance(ms),
    async restart() {
      await backend.server.stop();
      backend.server = await startServer({ env, now: backend.now() });
    },
    async stop() {
      await backend.server.stop();
      await Promise.all([database?.drop(), rm(folder, { recursive: true })]);
    },
  };
  return backend;
}

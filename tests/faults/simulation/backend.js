import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signIn } from '../../support/client.js';
import { createDatabase, POSTGRES_URL } from '../../support/database.js';
import { AGENT_EMAIL, PRODUCTION_ENV, startGoogle } from '../../support/google.js';
import { startServer } from '../../support/server.js';

const NO_RATE_LIMIT = { RATE_LIMIT_PER_MINUTE: '1000000', CANCELLATIONS_PER_DAY: '1000' };
const ENV = { ...NO_RATE_LIMIT, ...PRODUCTION_ENV };

// A storage gives the options for a first start, and from a running server those for its next.
async function onPostgres() {
  const folder = await mkdtemp(path.join(tmpdir(), 'freight-simulation-'));
  const database = await createDatabase();
  const options = { env: { ...ENV, DATA_DIR: folder, DATABASE_URL: database.url } };
  return {
    options,
    carryOver: () => options,
    remove: () => Promise.all([database.drop(), rm(folder, { recursive: true })]),
  };
}

// On disk, the embedded database holds up the whole process at every commit.
function inMemory() {
  const options = { env: ENV };
  return {
    options,
    carryOver({ context }) {
      const client = context.db.$client;
      // The copy is taken as the database closes, when the last request has ended.
      const close = client.close.bind(client);
      const next = {
        ...options,
        prepare: ({ photoStore }) => Object.assign(photoStore, context.photoStore),
      };
      client.close = async () => {
        next.settings = { memorySnapshot: await client.dumpDataDir('none') };
        await close();
      };
      return next;
    },
    remove: () => {},
  };
}

/** A server for many seeds. Its database, photos and clock outlive a restart. */
export async function startBackend() {
  const storage = POSTGRES_URL ? await onPostgres() : inMemory();
  // Test sign-in has one agent, so the second comes through Google's stand-in.
  const google = await startGoogle();
  const server = await startServer({
    ...storage.options,
    settings: { googleKeysUrl: google.keysUrl },
  });
  const secondAgent = await signIn(server.url, await google.idToken({ email: AGENT_EMAIL }));
  google.stop();

  const backend = {
    server,
    secondAgent,
    now: () => backend.server.clock.now(),
    passTime: (ms) => backend.server.clock.advance(ms),
    async restart() {
      const options = storage.carryOver(backend.server);
      await backend.server.stop();
      const next = await startServer({ ...options, now: backend.now() });
      // Time may have been passed while it started.
      next.clock.set(backend.now());
      backend.server = next;
    },
    async stop() {
      await backend.server.stop();
      await storage.remove();
    },
  };
  return backend;
}

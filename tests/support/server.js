import { readSettings } from '../../server/platform/settings.js';
import { start } from '../../server/start.js';
import { createClient, signIn } from './client.js';
import { collectBreaches } from './contract.js';
import { POSTGRES_URL } from './database.js';
import { createMigratedDatabase, migratedSnapshot } from './templates.js';

function createClock(startAt) {
  let offset = startAt === undefined ? 0 : new Date(startAt) - Date.now();
  return {
    now: () => Date.now() + offset,
    advance: (ms) => void (offset += ms),
    set: (instant) => void (offset = new Date(instant) - Date.now()),
  };
}

/**
 * The real server on a free port, on PGlite in memory or on a new database of TEST_DATABASE_URL.
 *
 * Options: `now` (the instant that its running clock starts at), `env` (settings as an operator
 * gives them), `settings` (laid over the parsed ones), `command`, and `prepare(context)`.
 * `stop()` fails if any reply or event broke the contract, unless `failsOnBreach` is false.
 * Its clock moves with `clock.advance(ms)` and `clock.set(instant)`.
 */
export async function startServer({
  now,
  env,
  settings,
  command = 'stand-in',
  prepare,
  failsOnBreach = true,
} = {}) {
  const isPlaced = env?.DATABASE_URL || env?.DATA_DIR;
  const database = POSTGRES_URL && !isPlaced ? await createMigratedDatabase() : undefined;
  const variables = {
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    DATABASE_URL: database?.url,
    ...env,
  };
  const memorySnapshot = database || isPlaced ? undefined : await migratedSnapshot();
  const clock = createClock(now);
  const breaches = collectBreaches();
  const server = await start(
    { ...readSettings(command, variables), memorySnapshot, ...settings },
    { now: clock.now, prepare, onBreach: failsOnBreach ? breaches.report : undefined },
  ).catch(async (error) => {
    await database?.drop();
    throw error;
  });
  const anonymous = createClient(server.url);

  return {
    ...server,
    clock,
    anonymous,
    databaseUrl: variables.DATABASE_URL,
    /** A client for `test:<name>`; see client.js. */
    signIn: (name) => signIn(server.url, `test:${name}`),
    setSwitches: (switches) => anonymous.ok.post('/stand-in/switches', switches),
    async stop() {
      await server.stop();
      await database?.drop();
      breaches.assertNone();
    },
  };
}

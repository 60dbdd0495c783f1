import { randomBytes } from 'node:crypto';
import { buildApp } from './app.js';
import { createAccessTokens } from './subjects/auth/accessTokens.js';
import { createSessions } from './subjects/auth/sessions.js';
import {
  checkFolderMark,
  keepOnce,
  markFolder,
  markOutsideStores,
} from './platform/database/marks.js';
import { createCapacity } from './platform/capacity.js';
import { openDatabase } from './platform/database/open.js';
import { startRun } from './platform/database/runs.js';
import { StartError } from './platform/errors.js';
import { createLog } from './platform/log.js';
import { openWatchedStore } from './subjects/media/watchedStore.js';
import { placeStoredOffers } from './subjects/offers/placeStored.js';
import { createRealtime } from './platform/realtime/realtime.js';
import { createPrinter } from './workflows/proof/printer.js';
import { scheduleRetention } from './workflows/retention.js';
import { createSeals } from './platform/seals.js';
import { createSwitches } from './platform/switches.js';

// A phone sends again whatever is cut off, so stopping need not wait for a slow upload.
const STOP_GRACE_MS = 8000;
const UNUSABLE_FOLDER_CODES = ['EACCES', 'EPERM', 'EROFS', 'ENOTDIR', 'EEXIST', 'ENOSPC'];

async function createContext({ settings, database, now, log, onBreach }, teardown) {
  const { db, pool, prepareStatement } = database;
  // Always partly the database's own, so that a token is worth nothing against another database,
  // a demo's included, even under the same SIGNING_KEY.
  const kept = await keepOnce(db, 'signing_key', randomBytes(32).toString('hex'));
  const key = kept + (settings.signingKey ?? '');
  const accessTokens = createAccessTokens({ key, opsEmails: settings.opsEmails, now });
  const seals = createSeals(key);
  const sessions = createSessions({ db, now, accessTokens, seals });
  await sessions.loadRevocations();

  const runs = await startRun({ db, now, log });
  teardown.push(runs.stop);
  const switches = settings.isDemo ? createSwitches() : undefined;
  const capacity = createCapacity(settings);
  const realtime = createRealtime({ sessions, runs, capacity, switches, now, log, onBreach });
  const photoStore = await openWatchedStore({ db, settings, log });
  teardown.push(photoStore.stop);
  const printer = createPrinter();
  teardown.push(printer.stop);
  return {
    capacity,
    db,
    pool,
    prepareStatement,
    region: settings.region,
    now,
    settings,
    log,
    onBreach,
    photoStore,
    printer,
    realtime,
    runs,
    seals,
    sessions,
    switches,
  };
}

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new StartError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${error.code}`,
    );
  }
  const hostname = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${hostname.includes(':') ? `[${hostname}]` : hostname}:${app.server.address().port}`;
}

async function closeApp(app, realtime) {
  const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  // A connection that was busy when closing began stays open after its reply, unless it is swept.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const closed = app.close();
  realtime.dropConnections();
  await closed;
  await realtime.io.close();
  clearTimeout(deadline);
  clearInterval(sweep);
}

/**
 * Starts a server and gives `{url, app, context, stop}`. `prepare(context)` runs before it listens,
 * while no other server on the database is starting. `onBreach(text)` hears of each reply or event
 * that breaks the contract. Without it, a demo logs them, and production checks nothing.
 */
export async function start(settings, { now = Date.now, prepare, onBreach } = {}) {
  const log = createLog(settings);
  if (settings.isDemo) onBreach ??= (breach) => log.error({ breach }, 'the contract was broken');
  const teardown = [];
  async function stop() {
    while (teardown.length > 0) await teardown.pop()();
  }

  try {
    if (settings.dataDir) await checkFolderMark(settings);
    const database = await openDatabase(settings, log);
    teardown.push(database.close);
    if (settings.dataDir) await markFolder(settings);
    await placeStoredOffers(database.db);

    const context = await createContext({ settings, database, now, log, onBreach }, teardown);
    const app = await buildApp(context);
    teardown.push(() => closeApp(app, context.realtime));

    if (database.pool) {
      const { joinCluster } = await import('./platform/realtime/cluster.js');
      teardown.push(await joinCluster(database, context));
    }
    if (prepare) await database.exclusively('start', () => prepare(context));
    teardown.push(scheduleRetention(database, context));
    const url = await listen(app, settings);
    if (settings.dataDir) await markOutsideStores(settings);
    return { url, app, context, stop };
  } catch (error) {
    await stop();
    const isFolderUnusable = settings.dataDir && UNUSABLE_FOLDER_CODES.includes(error.code);
    if (!isFolderUnusable) throw error;
    throw new StartError(`Cannot write to DATA_DIR ${settings.dataDir}: ${error.code}`);
  }
}

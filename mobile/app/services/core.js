import { Mutex } from 'async-mutex';

import { FEATURES as features } from './features/index.js';
import { createHttp } from './kernel/api/http.js';
import { NotSaved } from './kernel/errors.js';
import { createLog } from './kernel/log/log.js';
import {
  disownAccount,
  lockAccount,
  readAccount,
  saveAccount,
  wipeAccount,
} from './kernel/session/account.js';
import { openSession } from './kernel/session/openSession.js';
import { createScope } from './kernel/session/scope.js';
import { startSignOuts } from './kernel/session/signOuts.js';
import {
  configLoaded,
  sessionOpening,
  signedIn,
  signedOut,
  storageFailed,
} from './kernel/session/slice.js';
import { createDatabase } from './kernel/storage/database.js';
import { createStore } from './kernel/store.js';
import { DEFAULT_TIMING } from './kernel/timing.js';

/**
 * The app without its screens. The screens, the background tasks and the tests all use this.
 * `ready` resolves once what was on disk is in the store.
 */
export function createCore({ device, config: given }) {
  const config = { ...given, timing: { ...DEFAULT_TIMING, ...given.timing } };
  const store = createStore(features);
  const log = createLog({ device, config });
  const database = createDatabase(device, log);
  const storage = { database, device, features, log };
  const sendSignedOut = createHttp({ config, language: device.language });
  const identify = () => ({ appVersion: config.version, ...device.identify() });
  const lifetime = createScope();
  const signOuts = startSignOuts({ ...storage, config, scope: lifetime, send: sendSignedOut });
  // Starting, signing in and signing out never overlap.
  const transitions = new Mutex();
  let scope = null;
  let commands = null;

  async function loadConfig(send = sendSignedOut, cache = device.cache) {
    const serverConfig = await send({ url: '/config' });
    store.dispatch(configLoaded(serverConfig));
    await cache.write('config', serverConfig).catch(log.noting('config/save'));
  }

  async function open(userId) {
    const own = (scope = createScope());
    const onEnded = (notice) => transitions.runExclusive(() => scope === own && end(notice));
    store.dispatch(sessionOpening(userId));
    try {
      const parts = {
        device,
        config,
        features,
        store,
        database,
        log,
        identify,
        loadConfig,
        onEnded,
      };
      commands = await openSession({ userId, scope, ...parts });
    } catch (error) {
      await close(storageFailed(error.code ?? 'not_saved'));
      throw error;
    }
    store.dispatch(signedIn(userId));
  }

  function close(ending) {
    const closing = scope?.close();
    scope = commands = null;
    if (ending) store.dispatch(ending);
    return closing;
  }

  async function end(notice) {
    await close(signedOut(notice));
    const isKept = notice === 'refresh_unknown';
    if (!isKept) await log.forget();
    // The next start or sign-in does again whatever fails here.
    await (isKept ? lockAccount : wipeAccount)(storage).catch(log.noting('session/end'));
  }

  async function start() {
    try {
      const [account, lastConfig] = await Promise.all([
        readAccount(database),
        device.cache.read('config').catch(log.noting('config/read')),
      ]);
      if (lastConfig) store.dispatch(configLoaded(lastConfig));
      if (!account) await end(null);
      else if (account.isLocked) await end('refresh_unknown');
      else await open(account.id);
    } catch (error) {
      log.error('session/start', error);
      store.dispatch(storageFailed(error.code ?? 'not_saved'));
    }
  }

  async function signIn(idToken) {
    if (scope) return;
    const { user, accessToken, refreshToken, signOutToken } = await sendSignedOut({
      method: 'post',
      url: '/auth/google',
      data: { idToken, device: identify() },
    });
    try {
      const account = await readAccount(database);
      if (account?.authSubject !== user.authSubject) {
        // What went wrong on the way to signing in is still worth telling.
        if (account) await log.forget();
        await wipeAccount(storage);
      }
      await device.secrets.write({ accessToken, refreshToken, signOutToken });
      await saveAccount(database, user);
    } catch (cause) {
      throw new NotSaved(cause);
    }
    await open(user.id);
  }

  async function signOut() {
    const tokens = await device.secrets.read().catch(log.noting('tokens/read'));
    // Before Sign-in shows: whoever closes the app at that sight must leave no account or token.
    await disownAccount(database, (tx) => tokens && signOuts.keep(tx, tokens)).catch(
      log.noting('session/end'),
    );
    await device.secrets.clear().catch(log.noting('session/end'));
    await end(null);
    if (tokens) signOuts.send(tokens);
  }

  return {
    store,
    log,
    version: config.version,
    ready: transitions.runExclusive(start),
    /** The signed-in session's commands, by feature; null when signed out. */
    commands: () => commands,
    loadConfig: () => loadConfig(),
    signIn: (idToken) => transitions.runExclusive(() => signIn(idToken)),
    signOut: () => transitions.runExclusive(signOut),
    /** Tries the storage again after it failed to open. */
    restart: () => transitions.runExclusive(() => !scope && start()),
    /** Stops all work and keeps what is stored, for a program that ends. */
    stop() {
      lifetime.close();
      return close();
    },
  };
}

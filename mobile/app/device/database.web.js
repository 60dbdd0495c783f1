import { Problem } from '../services/kernel/errors';
import { connect } from './sqlite';

const LOCK = 'freight.database';
const FROZEN_TAB_WAIT_MS = 15_000;
const WORKER_EXIT_WAIT_MS = 500;
const FILES_STILL_OPEN = /NoModificationAllowedError|Access Handle/i;

const failure = (code) => Object.assign(new Problem(code), { code });
const never = () => new Promise(() => {});

let holdsLock = false;

/**
 * Takes the database for as long as this page lives. The page before a reload may hold the lock a
 * moment longer, so a busy lock proves nothing: only a holder that answers is another tab.
 */
function takeLock() {
  const tabs = new BroadcastChannel(LOCK);
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(), FROZEN_TAB_WAIT_MS);
  tabs.onmessage = ({ data }) => {
    if (holdsLock && data === 'who-holds-it') tabs.postMessage('held');
    if (!holdsLock && data === 'held') giveUp.abort();
  };
  tabs.postMessage('who-holds-it');

  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, { signal: giveUp.signal }, () => {
        clearTimeout(timer);
        holdsLock = true;
        resolve();
        return never();
      })
      .catch(() => {
        clearTimeout(timer);
        tabs.close();
        reject(failure('database_in_use'));
      });
  });
}

export async function openDatabase() {
  if (!window.isSecureContext) throw failure('insecure_address');
  if (!holdsLock) await takeLock();
  try {
    return await connect();
  } catch (error) {
    if (!FILES_STILL_OPEN.test(error.message)) throw error;
    // The last page's worker has not let go yet, and expo-sqlite's worker gets only one try.
    setTimeout(() => window.location.reload(), WORKER_EXIT_WAIT_MS);
    return never();
  }
}

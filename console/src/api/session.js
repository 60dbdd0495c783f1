import { Problem } from '../language';
import { clearDrafts } from './drafts';
import { takeGoogleAnswer } from './googleSignIn';
import { clearReplies } from './replyStore';
import { request } from './request';
import { revoke, sendSignOuts } from './signOuts';
import { texts } from './texts';

const STORAGE_KEY = 'console.session';
const UPLOAD_TIMEOUT_MS = 120_000;

// Each tab keeps its own drafts, so each has to hear of a sign-out.
const signOuts = new BroadcastChannel('console.signOut');
const listeners = new Set();
let state = { status: 'starting' };

function publish(next) {
  state = next;
  for (const listener of listeners) listener();
}

export const getSessionState = () => state;

export function subscribeToSession(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const post = (url, data) => request({ method: 'POST', url, data });

/** One agent's access to the API. Calls that outlive it cannot affect the next session. */
function openSession({ agent, refreshToken, accessToken, signOutToken }) {
  let token = accessToken && Promise.resolve(accessToken);

  function end(reason) {
    if (state.session !== session) return;
    localStorage.removeItem(STORAGE_KEY);
    publish({ status: 'signedOut', problem: reason && new Problem(reason) });
  }

  async function refresh() {
    try {
      const renewed = await post('/auth/refresh', { refreshToken });
      signOutToken = renewed.signOutToken;
      return renewed.accessToken;
    } catch (error) {
      token = null;
      if (error.status === 401) end(texts.sessionEnded);
      throw error;
    }
  }

  /** Runs `attempt(accessToken)`, and once more if that token has expired. Callers share a refresh. */
  async function withToken(attempt) {
    const used = (token ??= refresh());
    const accessToken = await used;
    try {
      return await attempt(accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
      if (token === used) token = null;
      return attempt(await (token ??= refresh()));
    }
  }

  async function call(options) {
    try {
      return await withToken((accessToken) =>
        request({ ...options, headers: { Authorization: `Bearer ${accessToken}` } }),
      );
    } catch (error) {
      if (error.status === 403 && options.url.startsWith('/ops/')) end(texts.notAnAgent);
      throw error;
    }
  }

  const session = {
    agent,
    upload(id, jpeg) {
      const data = new FormData();
      data.append('id', id);
      data.append('file', jpeg, 'photo.jpg');
      return call({ method: 'POST', url: '/media', data, timeout: UPLOAD_TIMEOUT_MS });
    },
    renewToken: () => (token = refresh()),
    get: (url, options) => call({ url, ...options }),
    send: (method, url, data, options) => call({ method, url, data, ...options }),
    signOut() {
      end();
      clearDrafts();
      clearReplies(agent);
      signOuts.postMessage(null);
      revoke({ refreshToken, signOutToken });
    },
  };
  publish({ status: 'signedIn', session });
}

export async function signIn(idToken) {
  publish({ status: 'starting' });
  try {
    const { user, accessToken, refreshToken, signOutToken } = await post('/auth/google', {
      idToken,
    });
    if (!user.isAgent) {
      revoke({ refreshToken, signOutToken });
      throw new Problem(texts.notAnAgent);
    }
    const agent = { id: user.id, email: user.email };
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ agent, refreshToken, signOutToken }));
    openSession({ agent, refreshToken, accessToken, signOutToken });
  } catch (error) {
    publish({ status: 'signedOut', problem: error });
  }
}

function adoptStoredSession(problem) {
  const stored = JSON.parse(localStorage.getItem(STORAGE_KEY));
  if (stored) openSession(stored);
  else publish({ status: 'signedOut', problem });
}

/** Called once, at start. From then on every tab follows a sign-in or sign-out in another. */
export function resumeSession() {
  addEventListener('storage', ({ key }) => key === STORAGE_KEY && adoptStoredSession());
  signOuts.addEventListener('message', clearDrafts);
  addEventListener('online', sendSignOuts);
  sendSignOuts();
  const answer = takeGoogleAnswer();
  if (answer?.idToken) signIn(answer.idToken);
  else adoptStoredSession(answer?.problem);
}

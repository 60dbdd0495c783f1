import { request } from './request';

const PREFIX = 'console.signOut.';
const RETRY_MS = 30_000;

let retry;

/** Tells the server of the sign-outs that it has not heard of. */
export async function sendSignOuts() {
  clearTimeout(retry);
  try {
    for (const key of Object.keys(localStorage).filter((name) => name.startsWith(PREFIX))) {
      await request({
        method: 'POST',
        url: '/auth/sign-out',
        data: { signOutToken: key.slice(PREFIX.length) },
      });
      localStorage.removeItem(key);
    }
  } catch {
    retry = setTimeout(sendSignOuts, RETRY_MS);
  }
}

/** Ends a session on the server, now or once it is in reach. What is kept signs nobody in. */
export function revoke({ refreshToken, signOutToken }) {
  if (signOutToken) localStorage.setItem(PREFIX + signOutToken, '');
  request({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } }).then(
    () => localStorage.removeItem(PREFIX + signOutToken),
    sendSignOuts,
  );
}

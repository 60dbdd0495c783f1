import { Problem } from '../language';
import { texts } from './texts';

const AUTHORIZE_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const ATTEMPT_KEY = 'console.signInAttempt';

/** Leaves for Google, which comes back to the console with an ID token in the URL's fragment. */
export function leaveForGoogle(clientId) {
  const attempt = {
    state: crypto.randomUUID(),
    nonce: crypto.randomUUID(),
    returnTo: location.pathname + location.search,
  };
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: new URL(import.meta.env.BASE_URL, location.origin),
    response_type: 'id_token',
    scope: 'openid email',
    prompt: 'select_account',
    state: attempt.state,
    nonce: attempt.nonce,
  });
  location.assign(`${AUTHORIZE_URL}?${query}`);
}

// The server checks the signature. The nonce only ties the token to this tab's attempt.
function nonceOf(idToken) {
  try {
    return JSON.parse(atob(idToken.split('.')[1].replaceAll('-', '+').replaceAll('_', '/'))).nonce;
  } catch {
    return null;
  }
}

/** Google's answer as `{idToken}` or `{problem}`, or null when the page was not opened by one. */
export function takeGoogleAnswer() {
  const answer = new URLSearchParams(location.hash.slice(1));
  if (!answer.has('id_token') && !answer.has('error')) return null;

  const attempt = JSON.parse(sessionStorage.getItem(ATTEMPT_KEY));
  sessionStorage.removeItem(ATTEMPT_KEY);
  history.replaceState(null, '', attempt?.returnTo ?? location.pathname);

  if (answer.has('error')) return { problem: new Problem(texts.googleRefused) };
  const idToken = answer.get('id_token');
  const isOurs = answer.get('state') === attempt?.state && nonceOf(idToken) === attempt.nonce;
  return isOurs ? { idToken } : { problem: new Problem(texts.startedElsewhere) };
}

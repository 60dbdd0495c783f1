import { AuthRequest, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { claimsOf } from '../services/kernel/api/claimsOf';

export const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/**
 * Shows Google's account chooser and resolves to an ID token, or to null if the user backs out.
 * `readIdToken(params, request)` turns Google's answer into the token.
 */
export async function askGoogle(options, readIdToken) {
  const nonce = randomUUID();
  const request = new AuthRequest({
    ...options,
    scopes: ['openid', 'profile', 'email'],
    // Phones are shared, so the last account is never reused without asking.
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE);
  if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const idToken = await readIdToken(result.params, request);
  // The library sends a nonce but never checks it.
  if (claimsOf(idToken).nonce !== nonce) throw new Error('Google answered another sign-in request');
  return idToken;
}

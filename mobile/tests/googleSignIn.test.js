import { createHash } from 'node:crypto';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { signInWithGoogle } from '../app/device/googleSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      android: { package: 'co.example.android' },
      ios: { bundleIdentifier: 'co.example.ios' },
    },
  },
}));

const tokenWith = (claims) =>
  `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;

/** Google, as the system browser and the token endpoint show it. It checks the PKCE proof. */
function google({ reply = { code: 'one-time' }, claims } = {}) {
  const seen = {};
  openAuthSessionAsync.mockImplementation(async (url) => {
    Object.assign(seen, Object.fromEntries(new URL(url).searchParams));
    const query = new URLSearchParams({ state: seen.state, ...reply });
    return { type: 'success', url: `${seen.redirect_uri}?${query}` };
  });
  exchangeCodeAsync.mockImplementation(async ({ code, extraParams }) => {
    const proof = createHash('sha256').update(extraParams.code_verifier).digest('base64url');
    if (code !== 'one-time' || proof !== seen.code_challenge) throw new Error('invalid_grant');
    return { idToken: tokenWith({ name: 'Íñigo Peña ~~~???', nonce: seen.nonce, ...claims }) };
  });
  return seen;
}

test('Google’s code comes back to this app, and is exchanged with its PKCE proof', async () => {
  const seen = google();
  const idToken = await signInWithGoogle('phone-client');
  expect(idToken).toBe(tokenWith({ name: 'Íñigo Peña ~~~???', nonce: seen.nonce }));
  expect(seen).toMatchObject({
    client_id: 'phone-client',
    redirect_uri: `co.example.${Platform.OS}:/oauthredirect`,
    response_type: 'code',
    prompt: 'select_account',
  });
});

test('closing the browser or declining is a cancellation', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  expect(await signInWithGoogle('phone-client')).toBeNull();
  google({ reply: { error: 'access_denied' } });
  expect(await signInWithGoogle('phone-client')).toBeNull();
});

test('an answer to another request is refused', async () => {
  google({ reply: { code: 'one-time', state: 'forged' } });
  await expect(signInWithGoogle('phone-client')).rejects.toThrow(/verification failed/);
  google({ claims: { nonce: 'replayed' } });
  await expect(signInWithGoogle('phone-client')).rejects.toThrow(/another sign-in request/);
});

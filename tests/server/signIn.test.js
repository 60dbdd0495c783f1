import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { signIn } from '../support/client.js';
import { AGENT_EMAIL, CLIENT_IDS, PRODUCTION_ENV, startGoogle } from '../support/google.js';
import { startServer } from '../support/server.js';

describe('signing in with Google', () => {
  let google;
  let server;
  const attempt = (idToken) => server.anonymous.post('/auth/google', { idToken });
  const signInWith = async (claims) => signIn(server.url, await google.idToken(claims));

  before(async () => {
    google = await startGoogle();
    server = await startServer({
      env: { ...PRODUCTION_ENV, OPS_EMAILS: `${AGENT_EMAIL},desk@gmail.com`, LOG_LEVEL: 'silent' },
      settings: { googleKeysUrl: google.keysUrl, isDemo: false },
    });
  });
  after(async () => {
    await server.stop();
    google.stop();
  });

  test('Google being out of reach is "try later", not a refusal', async () => {
    google.isDown = true;
    const { status, body } = await attempt(await google.idToken());
    google.isDown = false;
    assert.deepEqual([status, body.code], [503, 'unavailable']);
  });

  test('a user is known by subject, through any of our clients and under a new address', async () => {
    const first = await signInWith({ sub: '42' });
    const again = await signInWith({
      sub: '42',
      aud: CLIENT_IDS[1],
      iss: 'accounts.google.com',
      email: 'renamed@example.com',
    });
    const sameAddress = await signInWith({ sub: '43' });

    assert.deepEqual(
      [first.isNew, first.user.authSubject, first.user.isAgent],
      [true, '42', false],
    );
    assert.equal(again.id, first.id);
    assert.notEqual(again.refreshToken, first.refreshToken);
    assert.notEqual(sameAddress.id, first.id);
  });

  test('a token that Google did not issue to this app for now is refused', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const tokens = {
      'another app': await google.idToken({ aud: 'other.apps.example' }),
      'another issuer': await google.idToken({ iss: 'https://accounts.example.com' }),
      expired: await google.idToken({ exp: Math.floor(Date.now() / 1000) - 600 }),
      'no expiry': await google.idToken({ exp: undefined }),
      'no subject': await google.idToken({ sub: undefined }),
      'another key': await google.idToken({}, { key: privateKey }),
      'an unknown key': await google.idToken({}, { key: privateKey, kid: 'key-2' }),
      'a shared secret': await google.idToken({}, { key: new Uint8Array(32), alg: 'HS256' }),
      unsigned: new UnsecuredJWT({ sub: '1', aud: CLIENT_IDS[0] }).encode(),
      'a test token': 'test:agent',
    };
    for (const [kind, token] of Object.entries(tokens)) {
      const { status, body } = await attempt(token);
      assert.deepEqual([status, body.code], [401, 'sign_in_failed'], kind);
    }
  });

  test('an agent is a listed address that Google vouches for', async () => {
    const isAgent = async (claims) => (await signInWith(claims)).user.isAgent;
    assert.equal(await isAgent({ email: AGENT_EMAIL.toUpperCase() }), true);
    assert.equal(await isAgent({ email: 'Desk@GMail.com', hd: undefined }), true);
    assert.equal(await isAgent({ email: AGENT_EMAIL, email_verified: false }), false);
    assert.equal(await isAgent({ email: AGENT_EMAIL, hd: undefined }), false);
  });
});

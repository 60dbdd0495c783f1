import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

export const CLIENT_IDS = ['web.apps.example', 'android.apps.example'];
export const AGENT_EMAIL = 'ops@example.com';
/** What `serve` requires, apart from a place for its data. */
export const PRODUCTION_ENV = { GOOGLE_CLIENT_IDS: CLIENT_IDS.join(), OPS_EMAILS: AGENT_EMAIL };

/** Stands in for Google: publishes a key at `keysUrl`, and signs ID tokens of Google's shape. */
export async function startGoogle() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'key-1', alg: 'RS256', use: 'sig' }];
  const google = { isDown: false };
  const server = createServer((request, response) => {
    response.statusCode = google.isDown ? 500 : 200;
    response.end(JSON.stringify({ keys }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(google, {
    keysUrl: `http://127.0.0.1:${server.address().port}/certs`,
    idToken: (claims, { key = privateKey, ...header } = {}) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: CLIENT_IDS[0],
        sub: '1001',
        email: 'ana@example.com',
        email_verified: true,
        hd: 'example.com',
        exp: Math.floor(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'key-1', ...header })
        .sign(key),
    stop: () => server.close().closeAllConnections(),
  });
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { MESSAGES } from '@freight/domain/messages/index';
import { sql } from 'drizzle-orm';
import { connectSocket } from '../support/client.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

const AS_JSON = { 'content-type': 'application/json' };
const outcome = ({ status, body }) => [status, body.code];

test('every message exists in English and Spanish', () => {
  for (const [code, { en, es }] of Object.entries(MESSAGES)) assert.ok(en && es, code);
});

describe('every request', () => {
  const logged = [];
  let server;
  let ana;

  before(async () => {
    server = await startServer({
      env: { LOG_LEVEL: 'info', SUPPORT_EMAIL: 'ayuda@example.com' },
      settings: { logStream: { write: (line) => logged.push(line) } },
    });
    ana = await server.signIn('ana');
  });
  after(() => server.stop());

  test('errors are English unless Spanish is preferred', async () => {
    const messages = {
      '*': 'Not found',
      'es-CO': 'No se encontró',
      'en-US,es;q=0.9': 'Not found',
      'pt-BR, en;q=0.4, ES;q=0.8': 'No se encontró',
      'es;q=0': 'Not found',
      est: 'Not found',
    };
    for (const [header, message] of Object.entries(messages)) {
      const { body } = await ana.get('/nowhere', undefined, { 'accept-language': header });
      assert.deepEqual(body, { code: 'not_found', message }, header);
    }
  });

  test('a bad field is named, in the reader’s language', async () => {
    const { status, body } = await ana.post('/auth/refresh', {}, { 'accept-language': 'es' });
    assert.equal(status, 400);
    assert.deepEqual(body, {
      code: 'invalid_input',
      message: 'Algunos datos no son válidos',
      fields: { refreshToken: 'Este dato es obligatorio' },
    });
  });

  test('what cannot be read gets the same error shape', async () => {
    const post = (...rest) => ana.post('/auth/refresh', ...rest);
    const cases = [
      [post('{"refreshToken":', AS_JSON), 400, 'malformed_json'],
      [post('{"__proto__":{"isAgent":true}}', AS_JSON), 400, 'malformed_json'],
      [post('refreshToken=1'), 400, 'malformed_json'],
      [post('null', AS_JSON), 400, 'invalid_input'],
      [post('['.repeat(100_000) + ']'.repeat(100_000), AS_JSON), 400, 'invalid_input'],
      [post(), 400, 'invalid_input'],
      [ana.get('/media/%zz'), 400, 'malformed_request'],
      [ana.get('/media/7'), 404, 'not_found'],
      [ana.get(`/me?${'x'.repeat(20_000)}`), 400, 'malformed_request'],
    ];
    for (const [reply, ...expected] of cases) assert.deepEqual(outcome(await reply), expected);
  });

  test('a body over 256 KB is refused with the limit named', async () => {
    for (const length of [256 * 1024, 1e6, 20e6]) {
      const { status, body } = await ana.post('/auth/refresh', {
        refreshToken: 'x'.repeat(length),
      });
      assert.deepEqual([status, body.message], [413, 'The request is over the limit of 256 KB']);
    }
  });

  test('a content type with no body is taken as no body', async () => {
    const { status } = await ana.delete(`/vehicles/${randomUUID()}`, undefined, AS_JSON);
    assert.notEqual(status, 400);
  });

  test('a handshake of the wrong shape is refused', async () => {
    for (const auth of [{}, { token: 7 }, { token: {}, language: { toString: 1 } }]) {
      await assert.rejects(connectSocket(server.url, null, { auth }), /sign_in_required/);
    }
  });

  test('replies carry security headers, and pages allow what the web app needs', async () => {
    const api = (await server.anonymous.get('/me')).headers;
    assert.equal(api.get('x-content-type-options'), 'nosniff');
    assert.equal(api.get('cache-control'), 'no-store');
    assert.match(api.get('content-security-policy'), /default-src 'none'/);

    const page = (await server.anonymous.get('/delete-account')).headers;
    assert.equal(page.get('x-frame-options'), 'SAMEORIGIN');
    assert.match(page.get('content-security-policy'), /script-src 'self' 'wasm-unsafe-eval'/);
    assert.doesNotMatch(page.get('content-security-policy'), /upgrade-insecure-requests/);
  });

  test('a long reply is compressed for a client that can take it', async () => {
    const text = 'Carga lista. '.repeat(300).trim();
    await ana.ok.post('/chat/messages', { id: randomUUID(), text });
    const read = (encoding) =>
      ana.get('/chat/messages', undefined, { 'accept-encoding': encoding });

    // A busy server sends it plain, and one that has just started is busy.
    const compressed = await waitFor(async () => {
      const reply = await read('gzip');
      return reply.headers.get('content-encoding') === 'gzip' && reply;
    });
    assert.ok(compressed.headers.get('content-length') < 1000);
    assert.equal(compressed.body.items[0].text, text);
    for (const encoding of ['identity', 'gzip;q=0']) {
      assert.equal((await read(encoding)).headers.get('content-encoding'), null);
    }
  });

  test('anyone can read how to delete an account', async () => {
    const page = await server.anonymous.get('/delete-account', undefined, {
      'accept-language': 'es',
    });
    assert.match(String(page.body), /toca Eliminar cuenta.*mailto:ayuda@example\.com/s);
  });

  test('the OpenAPI page describes every route', async () => {
    const { paths } = await server.anonymous.ok.get('/docs/json');
    for (const { method, url } of server.app.routeTable) {
      const operation = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
      assert.ok(operation.summary, `${method} ${url} needs a summary`);
    }
    const { schema } = paths['/auth/google'].post.requestBody.content['application/json'];
    assert.deepEqual(schema.required, ['idToken']);
    assert.match(String(await server.anonymous.ok.get('/docs')), /swagger-ui/);
  });

  test('logs hold routes and causes, and no token, query string or value', async () => {
    const { db, realtime } = server.context;
    const phone = '3001234567';
    realtime.onRequest('message:send', ({ text }) => db.execute(sql`select ${text}, 1 from gone`));
    await ana.get(`/drivers/lookup?phone=${phone}`);
    await ana.get(`/nowhere/${phone}`);
    const { error } = await (
      await ana.connect()
    ).emitWithAck('message:send', { id: '1', text: phone });

    assert.deepEqual([error.status, error.code], [500, 'server_error']);
    const lines = logged.map((line) => JSON.parse(line));
    assert.ok(lines.some(({ route, status }) => route === '/auth/google' && status === 200));
    assert.ok(lines.some(({ err }) => err?.code === '42P01'));
    for (const secret of [phone, ana.accessToken, ana.refreshToken, 'test:ana', '127.0.0.1"']) {
      assert.ok(!logged.join().includes(secret), secret);
    }
  });
});

test('a user past the rate limit is told when to retry, and slows nobody else', async (t) => {
  const server = await startServer({ env: { RATE_LIMIT_PER_MINUTE: '10' } });
  t.after(server.stop);
  const [ana, luis] = await Promise.all(['ana', 'luis'].map(server.signIn));
  const socket = await ana.connect();
  for (let sent = 0; sent < 10; sent += 1) await ana.ok.get('/me');

  const refused = await ana.get('/me');
  assert.deepEqual(outcome(refused), [429, 'rate_limited']);
  assert.match(refused.headers.get('retry-after'), /^[1-9]\d?$/);
  assert.equal((await socket.emitWithAck('message:send', {})).error.status, 429);
  assert.equal((await luis.get('/me')).status, 200);
});

test('failed sign-ins from one address are limited, and lock no valid token out', async (t) => {
  const server = await startServer({ env: { RATE_LIMIT_PER_MINUTE: '10' } });
  t.after(server.stop);
  const post = (route, body) => server.anonymous.post(`/auth/${route}`, body);
  for (let sent = 0; sent < 10; sent += 1) await post('refresh', { refreshToken: `bad ${sent}` });
  assert.equal((await post('refresh', { refreshToken: 'bad' })).status, 429);
  assert.equal((await post('google', { idToken: 'bad' })).status, 429);

  const { refreshToken } = await server.signIn('ana');
  assert.equal((await post('refresh', { refreshToken })).status, 200);
  assert.equal((await post('sign-out', { refreshToken })).status, 200);
});

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { version } from '../../server/platform/about.js';
import { offers, users } from '../../server/db/schema/index.js';
import { createClient, signIn } from '../support/client.js';
import { createDatabase, POSTGRES_URL, runsOnce } from '../support/database.js';
import { AGENT_EMAIL, PRODUCTION_ENV, startGoogle } from '../support/google.js';
import { runCommand, spawnServer, temporaryFolder } from '../support/process.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

const database = POSTGRES_URL ? await createDatabase() : undefined;
test.after(() => database?.drop());
const place = { DATA_DIR: temporaryFolder(), DATABASE_URL: database?.url };
const env = { ...PRODUCTION_ENV, ...place };

test('the command has help and a version, and names what it cannot use', runsOnce, async (t) => {
  const run = (args, settings) => runCommand(t, args, settings).exited;
  const file = path.join(temporaryFolder(), 'file');
  writeFileSync(file, '');

  assert.deepEqual(await run(['--version']), { code: 0, output: `${version}\n` });
  assert.match((await run(['--help'])).output, /demo.*stand-in.*serve.*DATABASE_URL/s);
  assert.deepEqual(await run(['serve'], { ...env, OPS_EMAILS: '' }), {
    code: 1,
    output: 'OPS_EMAILS must be set\n',
  });
  assert.match((await run(['demo'], { DATA_DIR: file })).output, /^Cannot write to DATA_DIR/);
});

test('serve has no test sign-in, switches or sample data, and stops cleanly', async (t) => {
  const server = await spawnServer(t, 'serve', { ...env, NODE_ENV: 'test' });
  const client = createClient(server.url);
  assert.equal((await client.ok.get('/config')).testSignIn, false);
  assert.equal((await client.post('/auth/google', { idToken: 'test:agent' })).status, 401);
  assert.equal((await client.post('/stand-in/switches', { offline: true })).status, 404);

  // The 100 Continue shows that the server has the request, whose body is still to come.
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const underWay = request(`${server.url}/auth/sign-out`, { method: 'POST', headers });
  await once(underWay, 'continue');
  const exited = server.kill('SIGTERM');
  await waitFor(() =>
    client.get('/health').then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(underWay.end('{"refreshToken":"x"}'), 'response');
  assert.equal(response.resume().statusCode, 200);

  const { code, output } = await exited;
  assert.equal(code, 0);
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.ok(lines.some(({ route, status }) => route === '/auth/sign-out' && status === 200));

  const { context, stop } = await startServer({ command: 'serve', env });
  t.after(stop);
  assert.deepEqual([await context.db.$count(users), await context.db.$count(offers)], [0, 0]);
});

test('the demo, the stand-in and the tests refuse what serve made', async (t) => {
  const refusal = /holds production data/;
  for (const command of ['demo', 'stand-in']) {
    const { code, output } = await runCommand(t, [command], place).exited;
    assert.equal(code, 1);
    assert.match(output, refusal);
  }
  await assert.rejects(startServer({ env: place }), refusal);

  if (database) {
    const DATA_DIR = temporaryFolder();
    await assert.rejects(startServer({ env: { ...place, DATA_DIR } }), refusal);
    assert.deepEqual(readdirSync(DATA_DIR), []);
  }
});

test('taking an address off OPS_EMAILS ends its access, also with tokens it holds', async (t) => {
  const google = await startGoogle();
  t.after(google.stop);
  const settings = { googleKeysUrl: google.keysUrl };
  const serve = (OPS_EMAILS) =>
    startServer({ command: 'serve', env: { ...env, OPS_EMAILS }, settings });

  const first = await serve(AGENT_EMAIL);
  t.after(first.stop);
  const agent = await signIn(first.url, await google.idToken({ email: AGENT_EMAIL }));
  await agent.ok.get('/ops/threads');
  await first.stop();

  const second = await serve('someone.else@example.com');
  t.after(second.stop);
  agent.url = second.url;
  assert.equal((await agent.get('/ops/threads')).status, 403);
  Object.assign(agent, await agent.ok.post('/auth/refresh', { refreshToken: agent.refreshToken }));
  assert.equal((await agent.get('/ops/threads')).status, 403);
});

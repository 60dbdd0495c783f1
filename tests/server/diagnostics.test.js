import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../../server/platform/settings.js';
import { applyRetention } from '../../server/workflows/retention.js';
import { DAY } from '../support/fixtures.js';
import { allPages, startMarketplace } from '../support/marketplace.js';
import { assertInvalid } from '../support/refusals.js';

const env = { MIN_APP_VERSION: ' v1.4 ', APP_UPDATE_URL: 'https://example.com/app' };
const { server, make, agent } = await startMarketplace({ env });

const report = (person, ...lines) => person.ok.post('/diagnostics', { lines });
const linesOf = ({ id }, section = 'all', reader = agent) =>
  allPages(reader, `/ops/diagnostics?section=${section}&userId=${id}&limit=20`);
const devicesOf = async ({ id }) =>
  (await agent.ok.get(`/ops/users/${id}/devices`)).items.map(({ appVersion, model, system }) => [
    appVersion,
    model,
    system,
  ]);

test('the operator’s minimum is served, and one that is no version stops the start', async () => {
  const { minAppVersion, appUpdateUrl } = await server.anonymous.ok.get('/config');
  assert.deepEqual([minAppVersion, appUpdateUrl], ['1.4', env.APP_UPDATE_URL]);
  assert.throws(() => readSettings('demo', { MIN_APP_VERSION: 'latest' }), /MIN_APP_VERSION must/);
});

test('each sign-in keeps what its app last said of itself, and no such words refuse it', async () => {
  const { post } = server.anonymous.ok;
  const device = { appVersion: '1.0.0', model: 'Xiaomi Redmi 9A', system: 'Android 10' };
  const { user, refreshToken } = await post('/auth/google', { idToken: 'test:two', device });
  server.clock.advance(1000);
  await post('/auth/google', { idToken: 'test:two' });

  await post('/auth/refresh', { refreshToken, device: { appVersion: '1.1.0', model: 'a\0b' } });
  for (const odd of [undefined, null, 7, { revokedAt: make.timeIn() }]) {
    await post('/auth/refresh', { refreshToken, device: odd });
  }
  assert.deepEqual(await devicesOf(user), [
    [null, null, null],
    ['1.1.0', 'Xiaomi Redmi 9A', 'Android 10'],
  ]);

  const person = await server.signIn('two');
  await report(person, make.logLine());
  await person.ok.delete('/me');
  assert.deepEqual(await linesOf(user), []);
  assert.deepEqual(new Set((await devicesOf(user)).flat()), new Set([null]));
});

test('a line is stored once, its count only rises, and its id is its sender’s own', async () => {
  const [ana, luis] = await Promise.all([make.person(), make.person()]);
  const line = make.logLine();
  await report(ana, line, line);
  await report(ana, { ...line, count: 5 });
  const stored = await linesOf(ana);
  await report(ana, line);
  await report(luis, { ...line, count: 9 });

  assert.deepEqual(await linesOf(ana), stored);
  assert.deepEqual(
    stored.map(({ count, fullName }) => [count, fullName]),
    [[5, ana.user.fullName]],
  );
});

test('an oversized report is refused, naming what is too long', async () => {
  const person = await make.person();
  const post = (lines) => person.post('/diagnostics', { lines });
  await assertInvalid(post(Array.from({ length: 21 }, () => make.logLine())), 'lines');
  await assertInvalid(post([make.logLine({ stack: 'x'.repeat(801) })]), 'lines.0.stack');
});

test('a person’s log is bounded by kind and by age', async () => {
  const person = await make.person();
  await report(person, make.logLine({ kind: 'crash' }));
  for (let batch = 0; batch < 4; batch += 1) {
    await report(person, ...Array.from({ length: 20 }, () => make.logLine({ kind: 'start' })));
  }
  assert.equal((await linesOf(person)).length, 51);
  assert.equal((await linesOf(person, 'faults')).length, 1);

  for (const [days, left] of [
    [29, 51],
    [2, 0],
  ]) {
    server.clock.advance(days * DAY);
    await applyRetention(server.context);
    assert.equal((await linesOf(person, 'all', await server.signIn('agent'))).length, left);
  }
});

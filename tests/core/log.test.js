import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeError } from '../../mobile/app/services/kernel/log/describeError.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { phoneOf } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { make, agent } = await startMarketplace();

async function inBackground(t) {
  const person = await make.person();
  const clock = { now: Date.now() };
  const phone = await phoneOf(t, person, { now: () => clock.now });
  phone.setActive(false);
  const onServer = async () =>
    (await agent.ok.get(`/ops/diagnostics?section=all&userId=${person.id}`)).items;
  return { phone, clock, onServer, wake: () => phone.hardware.wakeUps.fire() };
}

test('tokens, messages and positions do not get into the log, however an error quotes them', () => {
  const secrets = [
    'Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhbmEifQ.c2lnbmF0dXJl',
    'kQzXwVuTsRqPoNmLkJiHgFeDcBaZyXwVuTsRqPoNmLk',
    'Me robaron\ncerca de Honda',
    'Thieves followed me',
    'Marta',
    'geo:5.20461,-74.73598',
    '{"lat":5.20461,"lng":-74.73598}',
    'marta@example.com',
    'llego\n    at Guaduas:51:57',
  ];
  const wordings = [
    (secret) => secret,
    (secret) => new Error(secret),
    (secret) => new TypeError(`Cannot send ${secret} of undefined`),
    (secret) => new SyntaxError(`Unexpected token, "${secret}" is not valid JSON`),
    (secret) => ({ message: secret, config: { data: secret } }),
  ];
  for (const secret of secrets) {
    for (const wording of wordings) {
      const logged = JSON.stringify(describeError(wording(secret)));
      for (const word of secret.match(/\w{4,}/g)) assert.ok(!logged.includes(word), logged);
    }
  }
});

test('an error keeps its engine’s words and its places in the bundle', () => {
  const message = "Cannot read property 'offer' of undefined";
  const stack = `TypeError: ${message}
    at confirm (address at index.android.bundle:1:481516)
    at apply (native)
    at anonymous (address at /var/containers/Bundle/Application/4F2A/Freight.app/main.jsbundle:1:23)
    at async https://example.com:8443/app/index.js?token=abc:7:42
send@https://example.com/app/index.js:8:15`;
  assert.deepEqual(describeError({ name: 'TypeError', message, stack }), {
    summary: `TypeError: ${message}`,
    stack: [
      'confirm@index.android.bundle:1:481516',
      'anonymous@main.jsbundle:1:23',
      'anonymous@index.js:7:42',
      'send@index.js:8:15',
    ].join('\n'),
  });
});

test('background starts are counted across restarts, and told in one request an hour', async (t) => {
  const { phone, clock, onServer, wake } = await inBackground(t);
  for (let start = 0; start < 4; start += 1) {
    await phone.restart();
    await wake();
    clock.now += HOUR / 4;
  }
  assert.deepEqual(phone.requestsTo('/diagnostics'), []);
  await wake();
  const counts = (await onServer()).map(({ source, count }) => `${source} ${count}`);
  assert.deepEqual(counts.sort(), ['task/wakeUp 1', 'task/wakeUp 4']);
  assert.equal(phone.requestsTo('/diagnostics').length, 1);
});

for (const [outcome, fate] of [
  ['arrive', undefined],
  ['fail', { status: 500 }],
]) {
  test(`a storm of errors stays bounded on disk and on the wire, when reports ${outcome}`, async (t) => {
    const { phone, clock, wake } = await inBackground(t);
    phone.link.intercept = ({ path }) => (path === '/diagnostics' ? fate : undefined);
    await phone.core.log.error('screen', new TypeError(), 'crash');
    for (let minute = 0; minute < 50; minute += 1) {
      clock.now += 60_000;
      await phone.restart();
      await phone.core.log.error(`place ${minute}`, new RangeError('out of range'));
      await wake();
    }
    const { lines } = JSON.parse(phone.hardware.cache.get('log'));
    const countOf = (kind) => lines.filter((line) => line.kind === kind).length;
    assert.deepEqual(['crash', 'error', 'start'].map(countOf), [1, 30, 1]);
    const reports = phone.requestsTo('/diagnostics');
    const bytes = reports.reduce((sum, { body }) => sum + body.length + 1000, 0);
    assert.ok(bytes > 5000 && bytes < 8000, `${bytes} bytes`);
  });
}

test('an error met offline arrives later, and never under the next account', async (t) => {
  const { phone, onServer } = await inBackground(t);
  const logOffline = async (source) => {
    phone.setOffline(true);
    await phone.core.log.error(source, new TypeError());
  };
  await logOffline('first');
  await phone.restart();
  phone.setOffline(false);
  await waitFor(async () => (await onServer()).length === 1);

  await logOffline('second');
  await phone.core.signOut();
  phone.setOffline(false);
  await phone.signIn('next');
  assert.deepEqual((await phone.core.log.read()).lines, []);
  assert.equal(phone.hardware.cache.has('log'), false);
});

import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { selectMessages, selectThread } from '../../mobile/app/services/features/chat/selectors.js';
import { replyTo, threadOf } from '../support/chat.js';
import { createDatabase, POSTGRES_URL } from '../support/database.js';
import { fixturesFor } from '../support/fixtures.js';
import { startServer } from '../support/server.js';
import { phoneOf } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const EACH_WAY = 500;
const SERVER_RESTARTS_AT = [130, 260, 390];

const rolls = (seed) => fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: EACH_WAY });
const numbered = (prefix) => Array.from({ length: EACH_WAY }, (_, index) => `${prefix} ${index}`);

async function lastingStorage() {
  const folder = await mkdtemp(path.join(tmpdir(), 'freight-chat-'));
  const database = POSTGRES_URL ? await createDatabase() : undefined;
  return {
    env: { DATA_DIR: folder, DATABASE_URL: database?.url, RATE_LIMIT_PER_MINUTE: '1000000' },
    remove: () => Promise.all([database?.drop(), rm(folder, { recursive: true })]),
  };
}

test('500 messages each way arrive once and in one order, through drops and restarts', async (t) => {
  const { env, remove } = await lastingStorage();
  const boot = () => startServer({ command: 'demo', env });
  let server = await boot();
  t.after(() => server.stop().then(remove));
  const make = fixturesFor(server);
  const [ana, agent] = [await make.person(), await make.agent()];
  const phone = await phoneOf(t, ana, { timing: { firstRetry: 2, longestRetry: 20 } });

  const fates = rolls(2);
  let turn = 0;
  let dropped = 0;
  const drops = () => fates[turn++ % fates.length] < 8 && (dropped += 1);
  phone.link.filterSocketData = (direction) => direction === 'up' || !drops();
  phone.link.intercept = () => (drops() ? 'dropReply' : undefined);

  for (const [index, roll] of rolls(1).entries()) {
    await phone.commands.chat.send({ text: `driver ${index}` });
    const answer = () => replyTo(agent, ana, `agent ${index}`, { id: `reply-${index}` });
    await answer();

    if (SERVER_RESTARTS_AT.includes(index)) {
      await server.stop();
      server = await boot();
      agent.url = phone.link.serverUrl = server.url;
    }
    if (roll < 4) await phone.restart();
    else if (roll < 7) phone.setOffline(true);
    else if (roll < 27) phone.setOffline(false);
    else if (roll < 31) phone.link.cutConnections();
    else if (roll < 36) await answer();
  }

  phone.setOffline(false);
  const isInStep = () => selectThread(phone.state).syncedSeq === 2 * EACH_WAY;
  await waitFor(isInStep, { timeoutMs: 180_000 });
  await phone.untilSent();
  phone.setOffline(true);
  phone.commands.chat.open();
  while (selectMessages(phone.state)[0].seq > 1) await phone.commands.chat.loadOlder();

  const stored = await threadOf(agent, ana);
  const textsBy = (isAgent) => stored.filter((m) => m.fromAgent === isAgent).map((m) => m.text);
  assert.deepEqual(textsBy(false), numbered('driver'));
  assert.deepEqual(textsBy(true), numbered('agent'));
  assert.deepEqual(selectMessages(phone.state), stored);
  assert.ok(dropped > 20, `only ${dropped} answers were dropped`);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, describe, test } from 'node:test';
import { makeJpeg } from '../support/client.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

describe('the stand-in’s switches', () => {
  let server;
  let ana;
  let agent;
  const opsWrite = () => agent.patch(`/ops/offers/${randomUUID()}`, { status: 'withdrawn' });

  before(async () => {
    server = await startServer();
    [ana, agent] = await Promise.all(['ana', 'agent'].map(server.signIn));
  });
  afterEach(() => server.setSwitches({ slow: 0, offline: false, refuse: false }));
  after(() => server.stop());

  test('slow holds back the app’s answers, and not those of operations or pages', async () => {
    await server.setSwitches({ slow: 600_000 });
    const giveUp = new AbortController();
    const held = fetch(`${server.url}/config`, { signal: giveUp.signal });
    assert.equal((await opsWrite()).status, 404);
    assert.equal((await server.anonymous.get('/delete-account')).status, 200);
    giveUp.abort();
    await assert.rejects(held, { name: 'AbortError' });

    await server.setSwitches({ slow: 50 });
    assert.equal((await ana.get('/me')).status, 200);
  });

  test('offline drops requests and sockets, which come back by themselves', async (t) => {
    const socket = await ana.connect({ reconnection: true, reconnectionDelay: 20 });
    t.after(() => socket.close());
    await server.setSwitches({ offline: true });

    await assert.rejects(ana.get('/me'), /fetch failed/);
    await new Promise((done) => socket.io.once('reconnect_error', done));
    assert.equal((await opsWrite()).status, 404);
    assert.equal((await server.anonymous.get('/delete-account')).status, 200);

    await server.setSwitches({ offline: false });
    await waitFor(() => socket.connected);
  });

  test('refuse answers 409 to every write but sign-in and refresh', async () => {
    await server.setSwitches({ refuse: true });
    const luis = await server.signIn('luis');
    const socket = await luis.connect();
    const id = randomUUID();

    const { status, body } = await luis.postMedia(id, makeJpeg(600, 600));
    assert.deepEqual([status, body.code], [409, 'stand_in_refusal']);
    assert.equal((await luis.get(`/media/${id}`)).status, 404);
    const ack = await socket.emitWithAck('message:send', { id, threadId: luis.id, text: 'Hola' });
    assert.equal(ack.error.code, 'stand_in_refusal');
    assert.equal((await opsWrite()).status, 404);
  });

  test('a misspelt switch is an error', async () => {
    const { status } = await server.anonymous.post('/stand-in/switches', { ofline: true });
    assert.equal(status, 400);
  });
});

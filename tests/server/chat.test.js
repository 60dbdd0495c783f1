import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { connectSocket } from '../support/client.js';
import { needsPostgres } from '../support/database.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { startServer } from '../support/server.js';

const { server, make, agent } = await startMarketplace();

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const seqsOf = (page) => page.items.map((message) => message.seq);
const withId = (fields) => ({ id: randomUUID(), ...fields });
const reply = (user, fields) => agent.post(`/ops/threads/${user.id}/messages`, withId(fields));

/** A person with an open `socket`, and `send(fields)`, which gives the acknowledgement. */
async function online(person = make.person()) {
  const user = await person;
  user.socket = await user.connect();
  user.send = (fields) =>
    user.socket.emitWithAck('message:send', withId({ threadId: user.id, ...fields }));
  return user;
}

test('a message is numbered, and reaches the agents and the user’s other phone only', async () => {
  const [ana, stranger] = await Promise.all([online(), online()]);
  const [otherPhone, desk] = await Promise.all([ana.connect(), agent.connect()]);
  const { message } = await ana.send({ id: 'first', text: 'Hola' });

  assert.deepEqual(message, {
    ...{ id: 'first', threadId: ana.id, seq: 1, senderId: ana.id, senderName: 'Ana María Rojas' },
    ...{ fromAgent: false, text: 'Hola', mediaId: null, serviceId: null, service: null },
    ...{ sentAt: message.sentAt, writtenAt: null, state: 'sent' },
  });
  assert.deepEqual(await otherPhone.waitFor('message:new'), message);
  assert.deepEqual(await desk.waitFor('message:new'), message);

  const own = await stranger.send({ id: 'first', text: 'Mine' });
  assert.deepEqual(stranger.socket.received('message:new'), [own.message]);
  assert.deepEqual((await stranger.ok.get('/chat/messages')).items, [own.message]);
});

test('a repeated id is stored and announced once, by socket or by HTTP', async () => {
  const ana = await online();
  const fields = withId({ text: 'Once' });
  const answers = await Promise.all([
    ana.send(fields).then(({ message }) => message),
    ana.send(fields).then(({ message }) => message),
    ana.ok.post('/chat/messages', fields),
  ]);
  const { items } = await ana.ok.get('/chat/messages?after=0');
  assert.deepEqual(answers, [items[0], items[0], items[0]]);
  await ana.send({ text: 'Next' });
  assert.deepEqual(seqsOf({ items: ana.socket.received('message:new') }), [1, 2]);
  assert.equal((await reply(ana, fields)).body.code, 'message_id_taken');
});

test('markup, emoji, accents and line breaks arrive as typed', async () => {
  const ana = await online();
  const texts = [
    '<script>alert("x")</script> <b>&amp;</b>',
    '  Peaje de Chusacá\n\nllegó mañana\r\n\t',
    "🚚👨‍👩‍👧 e\u0301 '; drop table users; -- %{name} $1",
    '🚚'.repeat(4000),
  ];
  for (const text of texts) {
    await ana.send({ text });
    await reply(ana, { text });
  }
  const { items } = await agent.ok.get(`/ops/threads/${ana.id}/messages`);
  assert.deepEqual(
    items.map((message) => message.text),
    texts.flatMap((text) => [text, text]),
  );
});

test('a bad message is refused with its cause, and takes no number', async () => {
  const [ana, luis] = await Promise.all([online(), online(make.driverWithTruck())]);
  const refusals = [
    [{}, 'message_empty'],
    [{ text: ' \n ' }, 'message_empty'],
    [{ text: 'a'.repeat(4001) }, 'message_too_long'],
    [{ text: 'a\0b' }, 'text_unreadable'],
    [{ text: 7 }, 'invalid_input'],
    [{ id: '', text: 'Hi' }, 'invalid_input'],
    [{ text: 'Hi', threadId: luis.id }, 'not_found'],
    [{ mediaId: await luis.upload() }, 'media_missing'],
    [{ text: 'Hi', serviceId: (await make.service(luis)).id }, 'message_service_unknown'],
  ];
  for (const [fields, code] of refusals) assert.equal((await ana.send(fields)).error.code, code);
  assert.equal((await ana.socket.emitWithAck('message:send', null)).error.status, 400);

  assert.equal((await ana.send({ text: 'Hi' })).message.seq, 1);
  assert.deepEqual((await luis.ok.get('/chat/messages')).items, []);
  assert.equal((await ana.get(`/ops/threads/${luis.id}/messages`)).status, 403);
});

test('photos go both ways, and only the thread’s two sides can see them', async () => {
  const [ana, stranger] = await Promise.all([online(), make.person()]);
  const [hers, theirs] = await Promise.all([ana.upload(), agent.upload()]);
  await ana.send({ mediaId: hers });
  await reply(ana, { mediaId: theirs });
  const statuses = (client) =>
    Promise.all([hers, theirs].map(async (id) => (await client.get(`/media/${id}`)).status));
  assert.deepEqual(await statuses(ana), [200, 200]);
  assert.deepEqual(await statuses(agent), [200, 200]);
  assert.deepEqual(await statuses(stranger), [404, 404]);
});

test('a message carries its service’s route, and when it was written', async () => {
  const ana = await online(make.driverWithTruck());
  const { id: serviceId, offer } = await make.service(ana);
  const writtenAt = make.timeIn(-3 * HOUR);
  const { message } = await ana.send({ text: 'Varado', serviceId, writtenAt });
  assert.deepEqual(message.service, {
    originCity: 'Bogotá',
    destCity: 'Medellín',
    number: offer.number,
  });
  assert.equal(message.writtenAt, writtenAt);

  const ahead = (await ana.send({ text: 'Hi', writtenAt: make.timeIn(HOUR) })).message;
  assert.equal(ahead.writtenAt, ahead.sentAt);
  assert.equal((await ana.send({ text: 'Hi', writtenAt: 'never' })).message.writtenAt, null);
  assert.equal((await agent.ok.get(`/ops/threads/${ana.id}`)).serviceId, serviceId);
});

test('pages run forwards and backwards, oldest first within each', async () => {
  const ana = await online();
  for (const number of range(1, 7)) await ana.send({ text: `${number}` });

  async function walk(query) {
    const pages = [];
    let cursor = '';
    do {
      const page = await ana.ok.get(`/chat/messages?${query}&limit=3&cursor=${cursor}`);
      pages.push(seqsOf(page).join(''));
      cursor = page.nextCursor;
    } while (cursor);
    return pages;
  }
  assert.deepEqual(await walk(''), ['123', '456', '7']);
  assert.deepEqual(await walk('after=1'), ['234', '567']);
  assert.deepEqual(await walk('newest=true'), ['567', '234', '1']);
  assert.deepEqual(await walk('before=5'), ['234', '1']);
  assert.equal((await ana.get('/chat/messages?after=-1')).status, 400);
});

test('read marks only rise, stop at the last message, and reach the other side', async () => {
  const ana = await online();
  await ana.send({ text: 'One' });
  await ana.send({ text: 'Two' });
  const read = (seq) => agent.ok.post(`/ops/threads/${ana.id}/read`, { seq });

  await read(1);
  const marks = { id: ana.id, lastSeq: 2, userReadSeq: 0, agentReadSeq: 1 };
  assert.deepEqual(await ana.socket.waitFor('thread:changed'), marks);
  assert.equal((await agent.ok.get(`/ops/threads/${ana.id}`)).unreadCount, 1);
  assert.deepEqual(await read(0), marks);
  assert.equal((await read(99)).agentReadSeq, 2);
  assert.equal((await ana.ok.post('/chat/read', { seq: 99 })).userReadSeq, 2);
});

test('an agent can write first, and signs with a first name', async () => {
  const ana = await make.person();
  const empty = await agent.ok.get(`/ops/threads/${ana.id}`);
  assert.deepEqual(
    [empty.userName, empty.lastSeq, empty.lastMessage],
    ['Ana María Rojas', 0, null],
  );
  const { body } = await reply(ana, { text: '¿Todo bien?' });
  assert.deepEqual([body.seq, body.fromAgent, body.senderName], [1, true, 'Andrea']);
  assert.equal((await reply({ id: randomUUID() }, { text: 'Hi' })).status, 404);

  await ana.ok.delete('/me');
  assert.equal((await reply(ana, { text: 'Hi' })).status, 404);
});

test('the inbox lists the longest wait first, then answered threads by their last message', async () => {
  const people = await Promise.all(range(0, 3).map(() => online()));
  const [first, second, answered, thanked] = people;
  for (const user of [thanked, answered, first, second, first]) {
    server.clock.advance(1000);
    await user.send({ text: 'Help' });
  }
  await reply(answered, { text: 'Done' });
  await agent.ok.post(`/ops/threads/${thanked.id}/resolve`, { seq: 1 });

  const listed = [];
  let cursor = '';
  do {
    const page = await agent.ok.get(`/ops/threads?limit=2&cursor=${cursor}`);
    listed.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(listed, (await agent.ok.get('/ops/threads')).items);
  assert.deepEqual(
    listed
      .filter((thread) => people.some(({ id }) => id === thread.id))
      .map(({ id, unreadCount, lastMessage }) => [id, unreadCount, lastMessage.text]),
    [
      [first.id, 2, 'Help'],
      [second.id, 1, 'Help'],
      [answered.id, 0, 'Done'],
      [thanked.id, 0, 'Help'],
    ],
  );
});

test('resolving leaves a message that the agent has not seen waiting', async () => {
  const ana = await online();
  await ana.send({ text: 'Gracias' });
  server.clock.advance(1000);
  const { message } = await ana.send({ text: 'Otra cosa' });
  await agent.ok.post(`/ops/threads/${ana.id}/resolve`, { seq: 1 });
  assert.equal((await agent.ok.get(`/ops/threads/${ana.id}`)).unansweredSince, message.sentAt);
});

test('a reply neither reads nor answers what came after the last message that its author saw', async () => {
  const ana = await online();
  async function standing() {
    const thread = await agent.ok.get(`/ops/threads/${ana.id}`);
    return [thread.agentReadSeq, thread.unreadCount, thread.unansweredSince];
  }
  await ana.send({ text: 'Hello' });
  server.clock.advance(1000);
  const { message } = await ana.send({ text: 'Accident at km 40' });
  await reply(ana, { text: 'Good morning', seenSeq: 1 });
  assert.deepEqual(await standing(), [1, 1, message.sentAt]);
  await reply(ana, { text: 'Help is coming', seenSeq: 2 });
  assert.deepEqual(await standing(), [2, 0, null]);
});

test(
  'numbers have no gaps when both sides send at once on two servers',
  needsPostgres,
  async (t) => {
    const second = await startServer({ env: { DATABASE_URL: server.databaseUrl } });
    t.after(second.stop);
    const ana = await online();
    const sockets = [ana.socket, await connectSocket(second.url, ana.accessToken)];

    // Each message goes to both servers, as a resend does.
    await Promise.all(
      range(1, 40).flatMap((number) => [
        ...sockets.map((socket) =>
          socket.emitWithAck('message:send', { id: `m${number}`, text: 'a' }),
        ),
        reply(ana, { text: 'b' }),
      ]),
    );
    assert.deepEqual(seqsOf(await ana.ok.get('/chat/messages?limit=200')), range(1, 80));
  },
);

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import {
  selectHasOlderMessages,
  selectMessages,
  selectThread,
  selectUnreadCount,
} from '../../mobile/app/services/features/chat/selectors.js';
import { fillThread, linesOn, replyTo, threadOf } from '../support/chat.js';
import { makeJpeg } from '../support/client.js';
import { fixturesFor, HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { startServer } from '../support/server.js';
import { phoneOf } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { server, make, agent } = await startMarketplace();

async function setUp(t, options) {
  const ana = await make.person();
  return { ana, phone: await phoneOf(t, ana, options) };
}

const textsOnServer = async (person) => (await threadOf(agent, person)).map(({ text }) => text);
const untilShown = (phone, lines) => waitFor(() => String(linesOn(phone)) === String(lines));
const seqsOn = (phone) => selectMessages(phone.state).map((message) => message.seq);
const keepPhoto = (phone) => phone.commands.media.keep(phone.snap(makeJpeg()));

test('a dropped acknowledgement and a reply while offline leave one copy of each, in one order', async (t) => {
  const { ana, phone } = await setUp(t);
  phone.link.filterSocketData = (direction) => {
    if (direction === 'down') phone.setOffline(true);
    return true;
  };
  await phone.commands.chat.send({ text: 'Flat tyre' });
  await waitFor(() => phone.link.isOffline);
  await replyTo(agent, ana, 'Where are you?');
  await phone.commands.chat.send({ text: 'Km 40' });
  assert.deepEqual(linesOn(phone), ['Flat tyre: queued', 'Km 40: queued']);

  phone.link.filterSocketData = () => true;
  phone.setOffline(false);
  await untilShown(phone, ['Flat tyre: sent', 'Where are you?: sent', 'Km 40: sent']);
  assert.deepEqual(await textsOnServer(ana), ['Flat tyre', 'Where are you?', 'Km 40']);
});

test('with no acknowledgement in time, a message stays queued and is sent again', async (t) => {
  const { ana, phone } = await setUp(t, { timing: { acknowledgement: 50 } });
  t.after(() => server.setSwitches({ slow: 0 }));
  await server.setSwitches({ slow: 600_000 });
  const states = new Set();
  phone.core.store.subscribe(() => linesOn(phone).forEach((line) => states.add(line)));
  phone.link.intercept = () => 'dropRequest';

  await phone.commands.chat.send({ text: 'Hello' });
  await phone.until((state) => !state.connection.online);
  await server.setSwitches({ slow: 0 });
  phone.link.intercept = () => {};
  await phone.untilSent();
  assert.deepEqual([...states], ['Hello: queued', 'Hello: sent']);
  assert.deepEqual(await textsOnServer(ana), ['Hello']);
});

test('the queue and the draft survive a restart, and sending clears the draft', async (t) => {
  const { phone } = await setUp(t);
  phone.setOffline(true);
  await phone.commands.drafts.write('chat', { text: 'One' });
  await phone.commands.chat.send({ text: 'One' });
  assert.equal(await phone.commands.drafts.read('chat'), null);
  const draft = { text: 'Tw', mediaIds: [await keepPhoto(phone)] };
  await phone.commands.drafts.write('chat', draft);

  await phone.restart();
  assert.deepEqual(linesOn(phone), ['One: queued']);
  assert.deepEqual(await phone.commands.drafts.read('chat'), draft);
  await phone.commands.chat.send(draft);
  phone.setOffline(false);
  await untilShown(phone, ['One: sent', 'Tw: sent']);
});

test('a message that cannot be saved, or breaks a rule, is not shown', async (t) => {
  const { phone } = await setUp(t);
  const { send } = phone.commands.chat;
  await assert.rejects(send({ text: ' ' }), { code: 'message_empty' });
  await assert.rejects(send({ text: 'a'.repeat(4001) }), { code: 'message_too_long' });
  phone.hardware.isDiskFull = true;
  await assert.rejects(send({ text: 'Hi' }), { code: 'not_saved' });
  assert.deepEqual(linesOn(phone), []);
});

test('a refused message says why, holds nothing back, and can be retried or deleted', async (t) => {
  const { ana, phone } = await setUp(t);
  const { chat } = phone.commands;
  await server.setSwitches({ refuse: true });
  await chat.send({ text: 'Retried' });
  await chat.send({ text: 'Deleted' });
  await untilShown(phone, ['Retried: failed', 'Deleted: failed']);
  await server.setSwitches({ refuse: false });
  const [retried, deleted] = selectMessages(phone.state);
  assert.equal(retried.refusal.message, 'The test server is set to refuse every change');

  await chat.send({ text: 'Later' });
  await phone.untilSent();
  await chat.discard(deleted.id);
  await chat.retry(retried.id);
  await untilShown(phone, ['Later: sent', 'Retried: sent']);
  assert.deepEqual(await textsOnServer(ana), ['Later', 'Retried']);
});

test('over the rate limit, messages wait and none fails', async (t) => {
  const strict = await startServer({ env: { RATE_LIMIT_PER_MINUTE: '30' } });
  t.after(strict.stop);
  const phone = await phoneOf(t, await fixturesFor(strict).person());
  let refusals = 0;
  phone.link.filterSocketData = (direction, chunk) => {
    if (chunk.includes('rate_limited')) refusals += 1;
    return true;
  };
  for (let count = 0; count < 35; count += 1) await phone.commands.chat.send({ text: 'Hi' });
  await waitFor(() => refusals >= 2);
  assert.deepEqual([...new Set(linesOn(phone))], ['Hi: sent', 'Hi: queued']);
});

test('photos go before their message, the text with the last, and come back to view', async (t) => {
  const { ana, phone } = await setUp(t);
  const mediaIds = [await keepPhoto(phone), await keepPhoto(phone)];
  await phone.commands.chat.send({ text: 'The tyre', mediaIds });
  await phone.untilSent();
  assert.deepEqual(
    (await threadOf(agent, ana)).map(({ text, mediaId }) => [text, mediaId]),
    [
      [null, mediaIds[0]],
      ['The tyre', mediaIds[1]],
    ],
  );

  const jpeg = makeJpeg();
  const { mediaId } = await replyTo(agent, ana, null, { mediaId: await agent.upload(jpeg) });
  await phone.commands.media.uriOf(mediaId);
  assert.deepEqual(phone.hardware.cachedFiles.get(mediaId), jpeg);
});

test('a photo that will not upload can be deleted, which frees the text behind it', async (t) => {
  const { ana, phone } = await setUp(t);
  phone.link.intercept = ({ path }) => (path === '/media' ? 'dropRequest' : undefined);
  await phone.commands.chat.send({ mediaIds: [await keepPhoto(phone)] });
  await phone.commands.chat.send({ text: 'Urgent' });
  await phone.commands.chat.discard(selectMessages(phone.state)[0].id);
  await untilShown(phone, ['Urgent: sent']);
  assert.deepEqual(await textsOnServer(ana), ['Urgent']);
  await waitFor(() => phone.hardware.keptFiles.size === 0);
});

test('the text of a photo that will not upload can go alone, in its place', async (t) => {
  const { ana, phone } = await setUp(t);
  const { chat } = phone.commands;
  phone.link.intercept = ({ path }) => (path === '/media' ? 'dropRequest' : undefined);
  await chat.send({ text: 'Accident at km 40', mediaIds: [await keepPhoto(phone)] });
  await chat.send({ text: 'Nobody is hurt' });
  await chat.sendWithoutPhoto(selectMessages(phone.state)[0].id);
  await untilShown(phone, ['Accident at km 40: sent', 'Nobody is hurt: sent']);
  assert.deepEqual(await textsOnServer(ana), ['Accident at km 40', 'Nobody is hurt']);
  await waitFor(() => phone.hardware.keptFiles.size === 0);
});

test('a message typed in a tunnel goes out from a background start, with its own time', async (t) => {
  server.clock.advance(-2 * HOUR);
  const { ana, phone } = await setUp(t, { now: server.clock.now });
  phone.setOffline(true);
  const writtenAt = server.clock.now();
  phone.hardware.now = () => writtenAt;
  await phone.commands.chat.send({ text: 'In the tunnel' });
  phone.setActive(false);
  phone.kill();

  server.clock.advance(2 * HOUR);
  phone.link.setOffline(false);
  await phone.launch();
  await phone.untilSent();
  const [message] = await threadOf(agent, ana);
  assert.deepEqual([message.text, Date.parse(message.writtenAt)], ['In the tunnel', writtenAt]);
});

test('two phones show one thread, and reading on one clears the other’s badge', async (t) => {
  const { ana, phone } = await setUp(t);
  const other = await phoneOf(t, ana);
  await phone.commands.chat.send({ text: 'Hello' });
  await phone.untilSent();
  await replyTo(agent, ana, 'Hi');
  await replyTo(agent, ana, 'How can I help?');
  for (const each of [phone, other]) {
    await untilShown(each, ['Hello: sent', 'Hi: sent', 'How can I help?: sent']);
    await each.until((state) => selectThread(state).agentReadSeq === 3);
    assert.equal(selectUnreadCount(each.state), 2);
  }

  phone.setOffline(true);
  await phone.commands.chat.markRead();
  await phone.restart();
  assert.equal(selectUnreadCount(phone.state), 0);
  phone.setOffline(false);
  await other.until((state) => selectUnreadCount(state) === 0);
});

test('replies still arrive after the token has expired', async (t) => {
  const { ana, phone } = await setUp(t);
  server.clock.advance(HOUR);
  await phone.commands.chat.send({ text: 'Still here' });
  await phone.untilSent();
  await replyTo(agent, ana, 'So are we');
  await untilShown(phone, ['Still here: sent', 'So are we: sent']);
});

test('a thread of 10,000 messages opens with one page, and pages back, offline too', async (t) => {
  const ana = await make.person();
  await fillThread(server.context, ana, agent, 10_000);
  const phone = await phoneOf(t, ana);
  const ends = () => [seqsOn(phone)[0], seqsOn(phone).at(-1), seqsOn(phone).length];
  assert.deepEqual(ends(), [9951, 10_000, 50]);

  const close = phone.commands.chat.open();
  await phone.commands.chat.loadOlder();
  assert.deepEqual(ends(), [9901, 10_000, 100]);
  close();
  assert.deepEqual(ends(), [9951, 10_000, 50]);

  phone.setOffline(true);
  await phone.restart();
  assert.deepEqual(ends(), [9951, 10_000, 50]);
  phone.commands.chat.open();
  await phone.commands.chat.loadOlder();
  assert.deepEqual(ends(), [9901, 10_000, 100]);
  await assert.rejects(phone.commands.chat.loadOlder(), { code: 'no_answer' });
  assert.ok(selectHasOlderMessages(phone.state));
});

test('after the server is restored from a backup, the phone shows the server’s thread', async (t) => {
  const { ana, phone } = await setUp(t);
  for (const text of ['Kept', 'Lost']) await replyTo(agent, ana, text);
  await untilShown(phone, ['Kept: sent', 'Lost: sent']);
  phone.setOffline(true);
  const { db } = server.context;
  await db.execute(sql`delete from chat_messages where thread_id = ${ana.id} and seq = 2`);
  await db.execute(sql`update chat_threads set last_seq = 1 where id = ${ana.id}`);
  await replyTo(agent, ana, 'New');

  phone.setOffline(false);
  await untilShown(phone, ['Kept: sent', 'New: sent']);
});

test('the next account on the phone sees none of the messages, and sends none of them', async (t) => {
  const { ana, phone } = await setUp(t);
  await replyTo(agent, ana, 'For Ana');
  await untilShown(phone, ['For Ana: sent']);
  phone.setOffline(true);
  await phone.commands.chat.send({ text: 'From Ana' });
  await phone.core.signOut();

  phone.setOffline(false);
  const luis = await make.person();
  await phone.core.signIn(luis.user.authSubject);
  await phone.commands.chat.send({ text: 'From Luis' });
  await untilShown(phone, ['From Luis: sent']);
  assert.deepEqual(await textsOnServer(ana), ['For Ana']);
  assert.deepEqual(await textsOnServer(luis), ['From Luis']);
});

import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import {
  file,
  integer,
  listOf,
  mapOf,
  shape,
  text,
  variants,
} from '@freight/domain/contract/shapes';
import Fastify from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../server/platform/errors.js';
import { applyConventions, schemaController } from '../../server/platform/http/conventions.js';
import { declareReplies } from '../../server/platform/http/replies.js';
import { createWire } from '../../server/platform/realtime/wire.js';

/** What a route with that declared reply and that handler answers, and the breaches that it makes. */
async function answerOf(reply, handler) {
  const app = Fastify({ schemaController });
  const breaches = [];
  applyConventions(app);
  declareReplies(app, (breach) => breaches.push(breach));
  app.get('/it', { schema: { reply } }, handler);
  const { statusCode, body } = await app.inject('/it');
  return { statusCode, body, breach: breaches.join() };
}

test('a route must say what its reply holds', async () => {
  await assert.rejects(answerOf(undefined, Object), /GET \/it must declare/);
  for (const open of [z.any(), z.looseObject({}), z.union([shape({}), text])]) {
    await assert.rejects(answerOf(shape({ open }), Object), /does not say what it holds/);
  }
});

test('a missing or mistyped field is a breach, also in JSON that the route wrote itself', async () => {
  const reply = shape({ items: listOf(shape({ kg: integer })) });
  for (const item of [{}, { kg: '8' }, { kg: null }, { kg: NaN }]) {
    const page = { items: [item] };
    const asText = (request, answer) => answer.type('application/json').send(JSON.stringify(page));
    for (const handler of [() => page, asText]) {
      assert.match((await answerOf(reply, handler)).breach, /^GET \/it: items\.0\.kg: /);
    }
  }
});

test('undeclared fields are dropped at every depth, and an unknown variant keeps only its kind', async () => {
  const reply = mapOf(listOf(variants('kind', { load: shape({ kg: integer }) }).nullable()));
  const items = [{ kind: 'load', kg: 8, pin: 1 }, null, { kind: 'later', pin: 1 }];
  const { body } = await answerOf(reply, () => ({ items }));
  assert.deepEqual(JSON.parse(body), { items: [{ kind: 'load', kg: 8 }, null, { kind: 'later' }] });
});

test('a file is sent as it is, in a declared type, and can still be refused in JSON', async () => {
  const csv = file('text/csv');
  const sending = (type, content) => (request, reply) => reply.type(type).send(content);
  for (const content of ['a,b', Buffer.from('a,b'), Readable.from(['a,', 'b'])]) {
    const answer = await answerOf(csv, sending('text/csv; charset=utf-8', content));
    assert.deepEqual(answer, { statusCode: 200, body: 'a,b', breach: '' });
  }
  assert.match((await answerOf(csv, sending('text/html', ''))).breach, /not declare text\/html/);

  const refused = await answerOf(csv, () => Promise.reject(new Refusal(404, 'not_found')));
  assert.deepEqual([refused.statusCode, refused.breach], [404, '']);
  const row = await answerOf(csv, () => ({ pin: 4471 }));
  assert.deepEqual([row.statusCode, row.body.includes('4471')], [500, false]);
});

test('a socket emits and takes only declared events, and its answers are trimmed too', () => {
  const breaches = [];
  const wire = createWire((breach) => breaches.push(breach));
  assert.throws(() => wire.event('service:renamed', {}), /not declare the event service:renamed/);
  assert.throws(() => wire.request('service:changed'), /not declare the event service:changed/);
  assert.deepEqual(wire.request('service:watch').write({ pin: 4471 }), {});
  assert.deepEqual(breaches, ['the answer to service:watch: Unrecognized key: "pin"']);
});

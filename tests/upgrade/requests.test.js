import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRecorded, readRecordedJson, startUpgradedServer } from '../support/release.js';
import { createReplay } from './replay.js';

const REQUESTS = String(readRecorded('requests.jsonl'))
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

// The release also listed an offer between these towns' namesakes, which named no departments.
const RIGHT_COUNTS = { 139: 1 };

test('the released app’s requests get the answers and events that it expects', async (t) => {
  const server = await startUpgradedServer();
  const replay = createReplay(server.url);
  t.after(replay.stop);
  t.after(server.stop);

  for (const request of REQUESTS) {
    if (Date.parse(request.at) > server.clock.now()) server.clock.set(request.at);
    const { status, body } = await replay.send(request);
    const exchange = `Request ${request.n} gave ${status} ${JSON.stringify(body)}`;
    assert.equal(status, request.status, exchange);
    if (request.code) assert.equal(body.code, request.code, exchange);
    else if (request.n in RIGHT_COUNTS) assert.equal(body.items.length, RIGHT_COUNTS[request.n]);
    else if (request.listsAtLeast) assert.ok(body.items.length >= request.listsAtLeast, exchange);
    else if (request.body?.pings) assert.deepEqual(body.rejected, [], exchange);
  }

  const lostFields = Object.entries(readRecordedJson('fields.json')).flatMap(([name, fields]) =>
    fields.filter((field) => !replay.hasSeen(name, field)).map((field) => `${name} ${field}`),
  );
  assert.deepEqual(lostFields, []);
});

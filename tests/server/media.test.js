import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import { isWholeJpeg } from '../../server/subjects/media/jpeg.js';
import { openPhotoStore } from '../../server/subjects/media/photoStores.js';
import { makeJpeg } from '../support/client.js';
import { needsS3, S3_ENV } from '../support/database.js';
import { temporaryFolder } from '../support/process.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

const MB = 1024 * 1024;
const padded = (length) => Buffer.concat([makeJpeg()], length);
const outcome = ({ status, body }) => [status, body.code];

test('a JPEG that is cut off at any byte is not whole', () => {
  const jpeg = makeJpeg(32, 32);
  // A camera's thumbnail has an end marker of its own, inside a segment.
  const thumbnail = makeJpeg();
  const segment = Buffer.from([0xff, 0xe1, (thumbnail.length + 2) >> 8, thumbnail.length + 2]);
  const photo = Buffer.concat([jpeg.subarray(0, 2), segment, thumbnail, jpeg.subarray(2)]);

  assert.ok(isWholeJpeg(photo));
  for (let length = 0; length < photo.length; length += 1) {
    assert.equal(isWholeJpeg(photo.subarray(0, length)), false, `cut at ${length}`);
  }
});

test('the disk store keeps whole files and nothing else', async () => {
  const dataDir = temporaryFolder();
  const store = await openPhotoStore({ dataDir });
  const jpeg = makeJpeg();
  await Promise.all([store.put('ab.jpg', jpeg), store.put('ab.jpg', jpeg)]);

  assert.deepEqual(readdirSync(path.join(dataDir, 'photos', 'ab')), ['ab.jpg']);
  assert.deepEqual(await store.get('ab.jpg'), jpeg);
  await store.remove('ab.jpg');
  assert.equal(await store.get('ab.jpg'), null);
});

test('an S3 store keeps, serves and removes photos, and refuses wrong keys', needsS3, async (t) => {
  const server = await startServer({ env: S3_ENV });
  t.after(server.stop);
  const ana = await server.signIn('ana');
  const jpeg = makeJpeg(640, 480);
  assert.deepEqual(await ana.ok.get(`/media/${await ana.upload(jpeg)}`), jpeg);

  const { photoStore } = server.context;
  const key = `${randomUUID()}.jpg`;
  await photoStore.put(key, jpeg);
  await photoStore.remove(key);
  assert.equal(await photoStore.get(key), null);

  await assert.rejects(startServer({ env: { ...S3_ENV, S3_SECRET_ACCESS_KEY: 'wrong' } }), {
    message: /S3_BUCKET_URL.*403/,
  });
});

describe('uploads', () => {
  let server;
  let ana;
  let luis;

  before(async () => {
    server = await startServer({ env: { LOG_LEVEL: 'silent' } });
    [ana, luis] = await Promise.all(['ana', 'luis'].map(server.signIn));
  });
  after(() => server.stop());

  /** An upload whose bytes the test writes itself, with no declared length. */
  async function openUpload(id, jpeg) {
    const form = new FormData();
    form.append('id', id);
    form.append('file', new Blob([jpeg]), 'photo.jpg');
    const encoded = new Response(form);
    const headers = {
      authorization: `Bearer ${ana.accessToken}`,
      'content-type': encoded.headers.get('content-type'),
    };
    const upload = request(`${server.url}/media`, { method: 'POST', headers, agent: false });
    const reply = once(upload, 'response').then(async ([response]) => ({
      status: response.statusCode,
      body: await json(response),
    }));
    return { upload, reply, bytes: Buffer.from(await encoded.arrayBuffer()) };
  }

  test('a photo comes back byte for byte, and sending it again changes nothing', async () => {
    const [id, jpeg] = [randomUUID(), makeJpeg()];
    const replies = await Promise.all(
      [id, id, id.toUpperCase()].map((as) => ana.postMedia(as, jpeg)),
    );
    for (const { body } of replies) assert.deepEqual(body, { id, remoteUrl: `/media/${id}` });

    const { body, headers } = await ana.get(`/media/${id}`);
    assert.deepEqual(body, jpeg);
    assert.equal(headers.get('content-type'), 'image/jpeg');
    assert.equal(headers.get('cache-control'), 'no-store');
  });

  test('an id is never overwritten, or claimed by another user', async () => {
    const jpeg = makeJpeg();
    const id = await ana.upload(jpeg);
    for (const [user, bytes] of [
      [ana, makeJpeg()],
      [luis, makeJpeg()],
      [luis, jpeg],
    ]) {
      assert.deepEqual(outcome(await user.postMedia(id, bytes)), [409, 'media_id_taken']);
    }
    assert.deepEqual(await ana.ok.get(`/media/${id}`), jpeg);
    assert.equal((await luis.get(`/media/${id}`)).status, 404);
  });

  test('of two users who race for an id, the winner keeps their own bytes', async () => {
    const id = randomUUID();
    const racers = [ana, luis].map((user) => ({ user, jpeg: makeJpeg() }));
    const replies = await Promise.all(racers.map(({ user, jpeg }) => user.postMedia(id, jpeg)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    const { user, jpeg } = racers[replies.findIndex(({ status }) => status === 200)];
    assert.deepEqual(await user.ok.get(`/media/${id}`), jpeg);
  });

  test('anything but a whole JPEG is refused, and leaves its id free', async () => {
    const id = randomUUID();
    const jpeg = makeJpeg();
    const markersOnly = Buffer.concat([jpeg.subarray(0, 20), randomBytes(99), jpeg.subarray(-2)]);
    const enormous = Buffer.from(jpeg);
    enormous.writeUInt32BE(0xea60ea60, jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5);

    for (const bytes of [
      '',
      '<svg onload="go()"/>',
      jpeg.subarray(0, -10),
      markersOnly,
      enormous,
    ]) {
      assert.deepEqual(outcome(await ana.postMedia(id, bytes)), [400, 'not_a_jpeg']);
    }
    assert.equal((await ana.postMedia(id, jpeg)).status, 200);
  });

  test('a form that is wrong says how', async () => {
    const onlyId = new FormData();
    onlyId.append('id', randomUUID());
    assert.deepEqual(Object.keys((await ana.post('/media', onlyId)).body.fields), ['file']);
    assert.deepEqual(Object.keys((await ana.postMedia('../../kind', makeJpeg())).body.fields), [
      'id',
    ]);
    assert.deepEqual(outcome(await ana.post('/media', { id: 1 })), [400, 'malformed_upload']);

    const { upload, reply, bytes } = await openUpload(randomUUID(), makeJpeg());
    upload.end(bytes.subarray(0, -100));
    assert.deepEqual(outcome(await reply), [400, 'malformed_upload']);
  });

  test('5 MB is taken, and more is refused with the limit named', async () => {
    assert.equal((await ana.postMedia(randomUUID(), padded(5 * MB))).status, 200);
    for (const length of [5 * MB + 1, 30 * MB]) {
      const { status, body } = await ana.postMedia(randomUUID(), padded(length));
      assert.deepEqual([status, body.message], [413, 'The photo is over the limit of 5 MB']);
    }
  });

  test('an upload that trickles in past its token’s expiry is still stored', async () => {
    const [id, jpeg] = [randomUUID(), makeJpeg(200, 200)];
    const { upload, reply, bytes } = await openUpload(id, jpeg);
    const arrived = once(server.app.server, 'request');
    upload.write(bytes.subarray(0, 500));
    await arrived;
    assert.equal((await ana.get(`/media/${id}`)).status, 404);

    server.clock.advance(16 * 60_000);
    upload.end(bytes.subarray(500));
    assert.equal((await reply).status, 200);
    assert.deepEqual(await ana.ok.get(`/media/${id}`), jpeg);
  });

  test('an upload that is cut off stores nothing, and can be sent again', async () => {
    const [id, jpeg] = [randomUUID(), makeJpeg(200, 200)];
    const { upload, reply, bytes } = await openUpload(id, jpeg);
    const arrived = once(server.app.server, 'request');
    upload.write(bytes.subarray(0, -500));
    const [incoming] = await arrived;
    upload.destroy();
    await assert.rejects(reply);
    await waitFor(() => incoming.destroyed);

    assert.equal((await ana.get(`/media/${id}`)).status, 404);
    assert.equal((await ana.postMedia(id, jpeg)).status, 200);
  });

  test('a photo that the store could not take is not acknowledged', async (t) => {
    const id = randomUUID();
    const diskFull = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    t.mock.method(server.context.photoStore, 'put', () => Promise.reject(diskFull), { times: 1 });
    assert.deepEqual(outcome(await ana.postMedia(id, makeJpeg())), [503, 'unavailable']);
    assert.equal((await ana.postMedia(id, makeJpeg())).status, 200);
  });
});

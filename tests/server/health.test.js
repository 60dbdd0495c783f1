import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { Outage } from '../../server/platform/errors.js';
import { openWatchedStore } from '../../server/subjects/media/watchedStore.js';
import { createClient, makeJpeg } from '../support/client.js';
import { fixturesFor } from '../support/fixtures.js';
import { temporaryFolder } from '../support/process.js';
import { startServer } from '../support/server.js';

const METRICS_TOKEN = 'a-token-for-prometheus';

// Answers as AWS documents that it does to keys without s3:ListBucket.
const bucket = { objects: new Map(), areKeysRevoked: false };
const aws = createServer(async (request, response) => {
  const body = await buffer(request);
  if (bucket.areKeysRevoked) return response.writeHead(403).end();
  if (request.method === 'PUT') bucket.objects.set(request.url, body);
  const object = bucket.objects.get(request.url);
  response.writeHead(object ? 200 : 403).end(object);
});
await once(aws.listen(0, '127.0.0.1'), 'listening');

const server = await startServer({
  env: {
    METRICS_TOKEN,
    LOG_LEVEL: 'silent',
    S3_BUCKET_URL: `http://127.0.0.1:${aws.address().port}/photos`,
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  },
});
after(() => server.stop().then(() => aws.close().closeAllConnections()));
const { context, anonymous } = server;
const make = fixturesFor(server);
const prometheus = createClient(server.url, { accessToken: METRICS_TOKEN });
const scrape = async () => String(await prometheus.ok.get('/metrics'));

function revokeKeys(t) {
  bucket.areKeysRevoked = true;
  t.after(() => (bucket.areKeysRevoked = false));
}

test('a 403 from the bucket means a missing photo only while the keys still read', async (t) => {
  assert.equal(await context.photoStore.get('absent.jpg'), null);
  revokeKeys(t);
  await assert.rejects(context.photoStore.get('absent.jpg'), Outage);
});

test('while no photo can be stored the operator is told, and pings and steps flow', async (t) => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'en_route_pickup');
  revokeKeys(t);
  assert.equal((await driver.postMedia(randomUUID(), makeJpeg())).status, 503);

  assert.deepEqual(await anonymous.ok.get('/health'), { status: 'degraded', failing: ['photos'] });
  assert.match(await scrape(), /^freight_photo_store_up 0$/m);
  assert.equal((await (await make.agent()).ok.get('/ops/summary')).arePhotosFailing, true);
  const ping = { id: randomUUID(), lat: 4.6, lng: -74.1, recordedAt: make.timeIn() };
  await driver.ok.post(`/services/${service.id}/pings`, { pings: [ping] });
  await make.driveTo(driver, service, 'loading');

  bucket.areKeysRevoked = false;
  await context.photoStore.check();
  assert.deepEqual(await anonymous.ok.get('/health'), { status: 'ok' });
});

test('a failing store stops a start only if it has never worked', async () => {
  const open = (dataDir) => openWatchedStore({ ...context, settings: { dataDir } });
  const [proven, untried] = [temporaryFolder(), temporaryFolder()];
  await (await open(proven)).stop();
  for (const dataDir of [proven, untried]) {
    rmSync(path.join(dataDir, 'photos'), { recursive: true, force: true });
    writeFileSync(path.join(dataDir, 'photos'), '');
  }

  const store = await open(proven);
  await store.stop();
  assert.equal(store.isFailing(), true);
  await assert.rejects(open(untried), /Cannot write to DATA_DIR .*ENOTDIR/);
});

test('metrics count requests by route, name nobody, and need their own token', async () => {
  const agent = await make.agent();
  const socket = await agent.connect();
  const id = randomUUID();
  await agent.get(`/services/${id}`);

  const metrics = await scrape();
  assert.match(metrics, /_count\{method="GET",route="\/services\/:id",status="404"\} 1$/m);
  assert.match(metrics, /^freight_refusals_total\{code="not_found"\} 1$/m);
  assert.match(metrics, /^freight_sockets 1$/m);
  assert.match(metrics, /^nodejs_eventloop_lag_seconds /m);
  assert.ok(!metrics.includes(id));
  for (const client of [anonymous, agent]) assert.equal((await client.get('/metrics')).status, 401);
  socket.close();
});

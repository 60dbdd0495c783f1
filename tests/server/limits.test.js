import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@freight/domain/limits';
import { and, eq, gt } from 'drizzle-orm';
import {
  appliedSaves,
  media,
  notifications,
  removedTripPhotos,
} from '../../server/db/schema/index.js';
import { applyRetention } from '../../server/workflows/retention.js';
import { makeJpeg } from '../support/client.js';
import { DAY } from '../support/fixtures.js';
import { queuedAbout, startMarketplace } from '../support/marketplace.js';
import { assertRefused, tally } from '../support/refusals.js';

const { server, make, agent } = await startMarketplace({ env: { ACCOUNT_STORAGE_MB: '1' } });
const { db } = server.context;

const largeJpeg = () => Buffer.concat([makeJpeg()], 300_000);
const tryUpload = (client) => client.postMedia(randomUUID(), largeJpeg());
const times = (count, make) => Promise.all(Array.from({ length: count }, make));
const hitsOf = async ({ id }) =>
  (await agent.ok.get('/ops/limits')).items.filter(({ person }) => person.id === id);

test('uploads stop at the quota, also when sent at once, until an agent lifts it', async () => {
  const stranger = await server.signIn('stranger');
  const [id, jpeg] = [randomUUID(), largeJpeg()];
  await stranger.postMedia(id, jpeg);
  const { ok } = tally(await times(12, () => tryUpload(stranger)));
  assert.ok(ok <= 2);
  for (let count = ok; count < 2; count += 1) await stranger.upload(largeJpeg());
  await assertRefused(tryUpload(stranger), 413, 'storage_full');
  assert.equal((await stranger.postMedia(id, jpeg)).status, 200);

  const [hit] = await hitsOf(stranger);
  assert.equal(hit.kind, 'storage');
  await agent.ok.post(`/ops/limits/${hit.id}/lift`);
  assert.equal((await tryUpload(stranger)).status, 200);
  assert.deepEqual(tally(await times(5, () => tryUpload(agent))), { ok: 5 });
});

test('a full account still delivers with its proof, and a service is no way round the quota', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'loading');
  const sendToChat = async () =>
    driver.post('/chat/messages', { id: randomUUID(), mediaId: await driver.upload(largeJpeg()) });
  const replies = [];
  for (let count = 0; count < 25; count += 1) replies.push(await sendToChat());
  assert.deepEqual(tally(replies), { ok: 4, storage_full: 21 });
  const isLarge = and(eq(media.uploaderId, driver.id), gt(media.bytes, 100_000));
  assert.equal(await db.$count(media, isLarge), 4 + LIMITS.photosPerTrip + 1);

  for (const kind of ['loading', 'delivery', 'delivery_document']) {
    await make.addPhoto(driver, service, kind, { mediaId: await driver.upload(largeJpeg()) });
  }
  const { photos } = await make.driveTo(driver, service, 'delivered');
  for (const { mediaId } of photos)
    assert.equal((await agent.ok.get(`/media/${mediaId}`)).length, 300_000);
});

test('approved documents take none of the quota', async () => {
  const owner = await make.person();
  for (let count = 0; count < 4; count += 1) {
    await make.approvedVehicle(owner, { insurancePhotoId: await owner.upload(largeJpeg()) });
  }
  assert.equal((await tryUpload(owner)).status, 200);
});

test('five cancellations stop the accepts for a day, and operations is shown', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  async function acceptAndCancel(count, cancel) {
    for (let done = 0; done < count; done += 1) await cancel(await make.service(owner));
  }
  const asDriver = ({ id }) => driver.ok.post(`/services/${id}/cancel`, make.cancelInput());
  const tryAccept = async (client) => make.tryAccept(client, await make.offer());

  const { limited } = await agent.ok.get('/ops/summary');
  await acceptAndCancel(1, (service) => make.cancelAsAgent(service));
  await acceptAndCancel(5, asDriver);
  for (const client of [owner, owner, driver]) {
    await assertRefused(tryAccept(client), 409, 'too_many_cancellations');
  }
  const [hit, ...others] = await hitsOf(owner);
  assert.deepEqual([hit.kind, hit.count, others], ['cancellations', 2, []]);
  assert.equal((await agent.ok.get('/ops/summary')).limited, limited + 2);
  assert.deepEqual(await queuedAbout(agent, hit.id), ['limited']);

  await agent.ok.post(`/ops/limits/${hit.id}/lift`);
  await acceptAndCancel(1, asDriver);
  assert.deepEqual(await hitsOf(owner), []);
  server.clock.advance(DAY);
  assert.equal((await tryAccept(driver)).status, 200);
});

test('asking whether a phone or ID is taken shares the limit of driver look-ups', async () => {
  const [known, asker] = await times(2, () => make.person());
  const tryAs = (changes) => asker.put('/me', { ...asker.user, ...changes });
  const replies = await times(50, (_, index) => {
    const field = index % 2 ? 'phone' : 'nationalId';
    return tryAs({ [field]: known.user[field] });
  });
  assert.equal(tally(replies).too_many_lookups, 10);
  await assertRefused(asker.get('/drivers/lookup?phone=3105550101'), 429, 'too_many_lookups');
  assert.equal((await tryAs({ fullName: 'Otro Nombre' })).status, 200);
});

test('what stops a replay is pruned only once no phone can send one', async () => {
  const away = await make.driverWithTruck('away');
  const service = await make.service(away, 'loading');
  const photo = await make.photoInput(away, 'incident');
  await away.ok.delete(`/services/${service.id}/photos/${photo.id}`);
  const save = { ...away.user, phone: '+573105550111', saveId: randomUUID() };
  await away.ok.put('/me', save);
  const other = await server.signIn('away');
  await other.ok.put('/me', { ...save, phone: '+573105550122', saveId: randomUUID() });
  await other.ok.post('/auth/sign-out', { refreshToken: other.refreshToken });
  const prune = async () => {
    await applyRetention(server.context);
    return Promise.all(
      [appliedSaves, removedTripPhotos, notifications].map((table) => db.$count(table)),
    );
  };

  server.clock.advance(400 * DAY);
  assert.deepEqual(await prune(), [2, 1, 0]);
  assert.equal((await away.ok.put('/me', save)).phone, '+573105550122');
  assert.deepEqual(
    (await away.ok.post(`/services/${service.id}/photos`, photo)).service.photos,
    [],
  );
  assert.deepEqual(await prune(), [0, 0, 0]);
});

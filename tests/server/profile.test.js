import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import {
  chatMessages,
  chatThreads,
  media,
  pings,
  users,
  vehicles,
} from '../../server/db/schema/index.js';
import { startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { server, make, agent, notificationsOf } = await startMarketplace();
const { db } = server.context;
const newcomer = () => server.signIn(randomUUID());

test('a user is new until the profile is saved, with typed values made clean', async () => {
  const ana = await server.signIn('ana');
  assert.equal((await ana.ok.get('/me')).isNew, true);
  const input = await make.profileInput(ana, {
    fullName: '  Ana   Rojas ',
    nationalId: '1.020.304.050',
    phone: '300 123 4567',
  });
  const saved = await ana.ok.put('/me', input);
  assert.deepEqual(
    [saved.fullName, saved.nationalId, saved.phone, saved.isNew],
    ['Ana Rojas', '1020304050', '+573001234567', false],
  );
  assert.deepEqual(await ana.ok.put('/me', input), saved);
  assert.equal((await server.signIn('ana')).isNew, false);
});

test('a driver needs a licence, and an owner who does not drive needs none', async () => {
  const user = await newcomer();
  const { fullName, nationalId, phone } = await make.profileInput(user);
  await assertInvalid(
    user.put('/me', { fullName, nationalId, phone, roles: ['driver'] }),
    ...['licenceNumber', 'licenceCategory', 'licenceExpiry', 'licencePhotoId'],
  );
  const saved = await user.ok.put('/me', { fullName, nationalId, phone, roles: ['owner'] });
  assert.equal(saved.licenceExpiry, null);
});

test('a late copy of an earlier save does not undo a newer one', async () => {
  const user = await newcomer();
  const first = await make.profileInput(user, { saveId: randomUUID(), fullName: 'Before' });
  await user.ok.put('/me', first);
  const newer = await user.ok.put('/me', { ...first, saveId: randomUUID(), fullName: 'After' });
  assert.deepEqual(await user.ok.put('/me', first), newer);
});

test('a refused save can be sent again under its saveId', async () => {
  const user = await newcomer();
  const input = await make.profileInput(user, { saveId: randomUUID() });
  const withAnothersPhoto = { ...input, licencePhotoId: await agent.upload() };
  await assertRefused(user.put('/me', withAnothersPhoto), 409, 'media_missing');
  assert.equal((await user.ok.put('/me', input)).isNew, false);
});

for (const [field, code] of [
  ['phone', 'phone_taken'],
  ['nationalId', 'national_id_taken'],
]) {
  test(`a ${field} has one holder, until an agent releases it`, async () => {
    const [claimant, rightful] = [await make.person(), await newcomer()];
    const claim = { [field]: claimant.user[field] };
    const input = await make.profileInput(rightful, claim);
    const { fields } = await assertRefused(rightful.put('/me', input), 409, code);
    assert.deepEqual(Object.keys(fields), [field]);

    const release = () => agent.ok.post(`/ops/users/${claimant.id}/release`, claim);
    await release();
    await rightful.ok.put('/me', input);
    await release();
    assert.equal((await rightful.ok.get('/me'))[field], claim[field]);
    assert.deepEqual(await claimant.ok.get('/me'), { ...claimant.user, [field]: null, version: 3 });
  });
}

test('neither the driver nor the owner can delete their account during a service', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  await make.service(driver);
  await assertRefused(driver.delete('/me'), 409, 'account_on_service');
  await assertRefused(owner.delete('/me'), 409, 'account_on_service');
  assert.deepEqual(await driver.ok.get('/me'), driver.user);
});

test('deleting a driver erases their data, and leaves the owner the past services', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const cancelled = await make.service(driver);
  await driver.ok.post(`/services/${cancelled.id}/cancel`, make.cancelInput({ note: 'I am ill' }));
  const { id: serviceId } = await make.service(driver, 'delivered');
  const proof = await make.addPhoto(driver, { id: serviceId }, 'incident', { lat: 4.6, lng: -74 });
  const at = new Date();
  const place = { lat: 4.6, lng: -74, at, recordedAt: at, receivedAt: at };
  await db.insert(pings).values({ id: randomUUID(), serviceId, ...place });
  const screenshot = await agent.upload();
  await db.insert(chatThreads).values({ id: driver.id, lastSeq: 1, lastMessageAt: at });
  const reply = { id: 'a', seq: 1, senderId: agent.id, mediaId: screenshot, sentAt: at };
  await db.insert(chatMessages).values({ threadId: driver.id, ...reply });

  await driver.ok.delete('/me');

  const [{ id, version, createdAt, deletedAt, roles, ...personal }] = await db
    .select()
    .from(users)
    .where(eq(users.id, driver.id));
  assert.deepEqual(Object.values(personal).filter(Boolean), []);
  assert.equal(await db.$count(pings, eq(pings.serviceId, serviceId)), 0);
  assert.equal(await db.$count(chatThreads, eq(chatThreads.id, driver.id)), 0);
  for (const mediaId of [driver.user.licencePhotoId, screenshot]) {
    assert.equal(await db.$count(media, eq(media.id, mediaId)), 0);
  }
  const { refreshToken } = driver;
  await assertRefused(driver.post('/auth/refresh', { refreshToken }), 401, 'refresh_refused');

  const service = await owner.ok.get(`/services/${serviceId}`);
  assert.deepEqual([service.status, service.driverName], ['delivered', null]);
  assert.deepEqual(
    service.photos.map(({ lat }) => lat),
    [null, null, null, null],
  );
  assert.ok(service.version > proof.service.version);
  assert.equal((await owner.get(`/media/${proof.mediaId}`)).status, 200);
  assert.equal((await owner.ok.get(`/services/${cancelled.id}`)).cancelNote, null);
  assert.equal((await owner.ok.get('/vehicles')).items[0].driverId, null);
});

test('deleting an owner erases the documents and frees the plate, phone and sign-in', async () => {
  const owner = await make.driverWithTruck('leaver');
  await make.approvedTrailer(owner);
  await owner.ok.delete('/me');
  assert.equal(await db.$count(media, eq(media.uploaderId, owner.id)), 0);
  assert.equal(await db.$count(vehicles, eq(vehicles.plate, owner.vehicle.plate)), 0);
  assert.deepEqual(await notificationsOf(owner), []);

  const { phone, nationalId } = owner.user;
  const again = await make.person('leaver', { phone, nationalId });
  assert.notEqual(again.id, owner.id);
  assert.deepEqual((await again.ok.get('/vehicles')).items, []);
  await make.approvedVehicle(again, { plate: owner.vehicle.plate });
});

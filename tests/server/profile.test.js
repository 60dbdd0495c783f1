import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { server, make, agent } = await startMarketplace();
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
    assert.deepEqual(await claimant.ok.get('/me'), {
      ...claimant.user,
      [field]: null,
      version: claimant.user.version + 1,
    });
  });
}

test('a phone and a national ID that are both taken are both named', async () => {
  const [one, other, user] = [await make.person(), await make.person(), await newcomer()];
  const input = await make.profileInput(user, {
    phone: one.user.phone,
    nationalId: other.user.nationalId,
  });
  assert.deepEqual(Object.keys((await user.put('/me', input)).body.fields), [
    'nationalId',
    'phone',
  ]);
});

test('an authorisation is stored once for each version of the policy, with its time', async () => {
  const user = await newcomer();
  assert.deepEqual((await user.ok.put('/me', await make.profileInput(user))).consents, []);
  const { policyVersion } = await user.ok.get('/config');
  const asked = make.timeIn();
  const { consents } = await user.ok.post('/me/consent', { policyVersion });
  assert.ok(consents[0].givenAt >= asked && consents[0].givenAt <= make.timeIn());
  await user.ok.post('/me/consent', {});
  const [first, ...later] = (await user.ok.post('/me/consent', { policyVersion: '2031' })).consents;
  assert.deepEqual([first, later.map((given) => given.policyVersion)], [consents[0], ['2031']]);
});

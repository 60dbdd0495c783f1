import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editableIn } from '@freight/domain/edits/editable';
import { pick } from '@freight/domain/edits/merge';
import { startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused, tally } from '../support/refusals.js';

const { make } = await startMarketplace();
const agent = await make.agent();

/** Saves changes from a form that was opened on `record`, however old that is by now. */
function formOn(client, kind, path, record) {
  const seen = editableIn(kind, record);
  return (changes) => client.put(path, { ...seen, seen, ...changes });
}

async function fleetForm(kind) {
  const owner = await make.person();
  const record = await make[kind](owner);
  return formOn(owner, kind, `/${kind}s/${record.id}`, record);
}

const profileForm = (person) => formOn(person, 'profile', '/me', person.user);

async function offerForm({ id }) {
  const seen = await agent.ok.get(`/ops/offers/${id}`);
  return (changes) => agent.patch(`/ops/offers/${id}`, { seen, ...changes });
}

// Each opens a form, and gives two changes of one field and a change of another.
const FORMS = {
  profile: async () => [
    profileForm(await make.person()),
    { fullName: 'Ana Paz' },
    { fullName: 'Ana Gil' },
    { roles: ['driver'] },
  ],
  vehicle: async () => [
    await fleetForm('vehicle'),
    { capacityKg: 12_000 },
    { capacityKg: 11_000 },
    { brand: 'Hino' },
  ],
  async benefit() {
    const benefit = await make.benefit();
    const save = formOn(agent, 'benefit', `/ops/benefits/${benefit.id}`, benefit);
    return [save, { code: 'SUR15' }, { code: 'SUR20' }, { validUntil: make.dateIn(60) }];
  },
  offer: async () => [
    await offerForm(await make.offer()),
    { payAmount: '2600000' },
    { payAmount: '2400000' },
    { weightKg: 9000 },
  ],
  trailer: async () => [
    await fleetForm('trailer'),
    { capacityKg: 30_000 },
    { capacityKg: 31_000 },
    { trailerType: 'Tanque' },
  ],
};

for (const [kind, open] of Object.entries(FORMS)) {
  test(`edits of one ${kind} merge by field, and a clash says what is there now`, async () => {
    const [save, first, rival, other] = await open();
    const [[name, value]] = Object.entries(first);
    await save(first);

    const { fields } = await assertRefused(save({ ...rival, ...other }), 409, 'edit_clash');
    assert.deepEqual(Object.keys(fields), [name]);
    assert.ok(fields[name].includes(value));

    const both = { ...first, ...other };
    assert.deepEqual(pick((await save(other)).body, Object.keys(both)), both);
    assert.deepEqual(pick((await save(first)).body, Object.keys(both)), both);
    assert.equal((await save({ ...rival, seen: undefined })).body[name], rival[name]);
    await assertInvalid(save({ seen: 'all of it' }), 'seen');
  });

  test(`of two clashing edits of one ${kind} sent at once, one is refused`, async () => {
    const [save, first, rival] = await open();
    assert.deepEqual(tally(await Promise.all([first, rival].map(save))), { ok: 1, edit_clash: 1 });
  });
}

test('an old form neither brings back a driver who left, nor seats the owner instead', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  await profileForm(owner)({ roles: ['driver', 'owner'] });
  const path = `/vehicles/${owner.vehicle.id}`;
  await driver.ok.post(`${path}/leave`);
  const { body } = await formOn(owner, 'vehicle', path, owner.vehicle)({ brand: 'Hino' });
  assert.deepEqual([body.brand, body.driverId], ['Hino', null]);
});

test('an old form does not claim again a phone that an agent released', async () => {
  const person = await make.person();
  await agent.ok.post(`/ops/users/${person.id}/release`, { phone: person.user.phone });
  await assertInvalid(profileForm(person)({ fullName: 'Ana Gil' }), 'phone');
});

test('two edits of a profile cannot add up to a driver without a licence', async () => {
  const save = profileForm(await make.person(undefined, { roles: ['owner'] }));
  await save({ licencePhotoId: null });
  await assertInvalid(save({ roles: ['driver'] }), 'licencePhotoId');
});

test('a verdict is refused once a name, ID or licence that was shown with it has changed', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const review = (kind, { id, version }) =>
    agent.post(`/ops/${kind}s/${id}/review`, { status: 'approved', version });
  const outcomes = async (person, changes) => {
    const vehicle = await make.vehicle(owner, { driverPhone: driver.user.phone });
    const trailer = await make.trailer(owner);
    assert.equal((await profileForm(person)(changes)).status, 200);
    const replies = [await review('vehicle', vehicle), await review('trailer', trailer)];
    return replies.map(({ body }) => body.code ?? body.status);
  };

  const [refused, approved] = ['record_changed', 'approved'];
  assert.deepEqual(await outcomes(driver, { licencePhotoId: await driver.upload() }), [
    refused,
    approved,
  ]);
  assert.deepEqual(await outcomes(driver, { nationalId: '79000111' }), [refused, approved]);
  assert.deepEqual(await outcomes(owner, { fullName: 'Marta Paz' }), [refused, refused]);
  assert.deepEqual(await outcomes(owner, { licencePhotoId: await owner.upload() }), [
    approved,
    approved,
  ]);
});

test('an edit made before an offer was taken, or reopened, is not applied after', async () => {
  const offer = await make.offer();
  const driver = await make.driverWithTruck();
  const cut = { payAmount: '2000000' };
  const whileOpen = await offerForm(offer);
  const { body: service } = await make.tryAccept(driver, offer);

  const { fields } = await assertRefused(whileOpen(cut), 409, 'edit_clash');
  assert.deepEqual(Object.keys(fields), ['serviceId']);
  await assertRefused(
    whileOpen({ ...cut, seen: null, version: offer.version }),
    409,
    'record_changed',
  );
  assert.equal((await driver.ok.get(`/services/${service.id}`)).offer.payAmount, '2500000');

  const whileTaken = await offerForm(offer);
  assert.equal((await whileTaken(cut)).body.payAmount, '2000000');
  await driver.ok.post(`/services/${service.id}/cancel`, make.cancelInput());
  assert.equal((await whileTaken(cut)).status, 200);
  await assertRefused(whileTaken({ weightKg: 7000 }), 409, 'edit_clash');
});

test('a distance is not merged into another route, nor an amount into another currency', async () => {
  const save = await offerForm(await make.offer({ distanceKm: null }));
  await save({ destCity: 'Cali', currency: 'USD' });
  for (const edit of [{ distanceKm: 450 }, { destLat: 6.25 }, { payAmount: '2600000' }]) {
    await assertRefused(save(edit), 409, 'edit_clash');
  }
  const { body } = await save({ originCity: 'Ibagué' });
  assert.deepEqual([body.originCity, body.destCity], ['Ibagué', 'Cali']);
});

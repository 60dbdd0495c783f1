import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { allPages, idsOf, startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused, tally } from '../support/refusals.js';

const { make, agent, notificationsOf } = await startMarketplace();

for (const kind of ['vehicle', 'trailer']) {
  describe(`a ${kind}`, () => {
    const list = async (client) => (await client.ok.get(`/${kind}s`)).items;

    async function register(overrides) {
      const owner = await make.person();
      const path = `/${kind}s/${randomUUID()}`;
      const input = await make[`${kind}Input`](owner, overrides);
      const review = (body) => agent.post(`/ops${path}/review`, body);
      return { owner, path, input, review, record: await owner.ok.put(path, input) };
    }

    test('waits for review, and its owner is told once of the approval', async () => {
      const { owner, record } = await register({ capacityKg: '10.000' });
      assert.deepEqual([record.status, record.capacityKg], ['pending_review', 10_000]);
      const socket = await owner.connect();
      const approved = await make.approve(record);
      await socket.waitFor('notification:new');
      socket.close();
      assert.deepEqual(await make.approve(record), approved);
      assert.deepEqual(await list(owner), [approved]);
      const data = { id: record.id, plate: record.plate, status: 'approved', rejectReason: null };
      assert.deepEqual(await notificationsOf(owner), [{ kind: `${kind}_reviewed`, data }]);
    });

    test('stays approved when saved unchanged, and returns to review when edited', async () => {
      const { owner, path, input, record } = await register();
      const approved = await make.approve(record);
      const retyped = { ...input, plate: input.plate.toLowerCase(), saveId: randomUUID() };
      assert.deepEqual(await owner.ok.put(path, retyped), approved);
      const edited = await owner.ok.put(path, { ...input, capacityKg: 9000 });
      assert.deepEqual([edited.status, edited.version], ['pending_review', 3]);
    });

    test('is not approved in a version that the agent did not see', async () => {
      const { owner, path, input, review } = await register();
      await owner.ok.put(path, { ...input, capacityKg: 60_000 });
      await assertRefused(review({ status: 'approved', version: 1 }), 409, 'record_changed');
    });

    test('is rejected with a reason, and resubmitted by a new save but not by a replay', async () => {
      const { owner, path, input, review } = await register({ saveId: randomUUID() });
      await assertInvalid(review({ status: 'rejected', version: 1 }), 'rejectReason');
      await review({ status: 'rejected', rejectReason: 'Blurred photo', version: 1 });
      for (const saveId of [input.saveId, undefined]) {
        const { status, rejectReason } = await owner.ok.put(path, { ...input, saveId });
        assert.deepEqual([status, rejectReason], ['rejected', 'Blurred photo']);
      }
      const { status, rejectReason } = await owner.ok.put(path, { ...input, saveId: randomUUID() });
      assert.deepEqual([status, rejectReason], ['pending_review', null]);
    });

    test('keeps its newer values and approval when an old save arrives late', async () => {
      const { owner, path, input } = await register({ saveId: randomUUID() });
      const newer = { ...input, saveId: randomUUID(), capacityKg: 9000 };
      const approved = await make.approve(await owner.ok.put(path, newer));
      assert.deepEqual(await owner.ok.put(path, input), approved);
    });

    test('shares its plate with pending records only', async () => {
      const falseClaim = await register();
      const real = await register({ plate: falseClaim.input.plate });
      await make.approve(real.record);
      const approval = { status: 'approved', version: 1 };
      await assertRefused(falseClaim.review(approval), 409, 'plate_taken');
      await real.owner.ok.delete(real.path);
      assert.equal((await falseClaim.review(approval)).status, 200);
    });

    test('holds its plate while it is back in review, until it is rejected', async () => {
      const { owner, path, input, review, record } = await register();
      await make.approve(record);
      await owner.ok.put(path, { ...input, capacityKg: 9000 });
      const { version } = await owner.ok.put(path, { ...input, capacityKg: 9500 });
      const rival = await register({ plate: input.plate });
      const approval = { status: 'approved', version: 1 };
      await assertRefused(rival.review(approval), 409, 'plate_taken');
      const queue = await allPages(agent, '/ops/reviews?limit=200');
      assert.deepEqual(
        queue.filter(({ plate }) => plate === input.plate).map((item) => item.plateHolderId),
        [null, owner.id],
      );
      await review({ status: 'rejected', rejectReason: 'Sold', version });
      await owner.ok.put(path, input);
      assert.equal((await rival.review(approval)).status, 200);
    });

    test('gets no hold on a plate by changing to it', async () => {
      const { owner, path, input, record } = await register();
      await make.approve(record);
      const real = await register();
      await owner.ok.put(path, { ...input, plate: real.input.plate });
      assert.equal((await make.approve(real.record)).status, 'approved');
    });

    test('cannot repeat a plate that its owner has', async () => {
      const { owner, path, input } = await register();
      const retyped = { ...input, plate: input.plate.toLowerCase() };
      const paths = [randomUUID(), (await make[kind](owner)).id].map((id) => `/${kind}s/${id}`);
      for (const other of paths)
        await assertRefused(owner.put(other, retyped), 409, 'plate_repeated');
      await owner.ok.delete(path);
      await owner.ok.put(paths[0], retyped);
    });

    test('stays deleted, however often it is deleted or saved', async () => {
      const { owner, path, input, review } = await register();
      await owner.ok.delete(path);
      await owner.ok.delete(path);
      await assertRefused(owner.put(path, input), 409, 'record_deleted');
      await assertRefused(review({ status: 'approved', version: 2 }), 404, 'not_found');
      assert.deepEqual(await list(owner), []);
    });

    test('is out of a stranger’s reach, and so are its photos', async () => {
      const { owner, path, input, record } = await register();
      const stranger = await make.person();
      const own = await make[`${kind}Input`](stranger);
      await assertRefused(stranger.put(path, own), 404, 'not_found');
      await assertRefused(stranger.delete(path), 404, 'not_found');
      await assertRefused(stranger.put(`/${kind}s/${randomUUID()}`, input), 409, 'media_missing');
      assert.deepEqual(await list(stranger), []);
      assert.deepEqual(await list(owner), [record]);
    });

    test('is listed once when the list is paged', async () => {
      const { owner, record } = await register();
      const others = [await make[kind](owner), await make[kind](owner)];
      const listed = await allPages(owner, `/${kind}s?limit=1`);
      assert.deepEqual(idsOf(listed), idsOf([record, ...others]));
    });
  });
}

test('a vehicle of 400 kg is refused with a capacity error, in the user’s language', async () => {
  const owner = await make.person();
  const input = await make.vehicleInput(owner, { capacityKg: 400 });
  const reply = owner.put(`/vehicles/${randomUUID()}`, input, { 'accept-language': 'es' });
  const { capacityKg } = await assertInvalid(reply, 'capacityKg');
  assert.equal(capacityKg, 'Escribe una capacidad entre 500 y 60000 kg');
});

test('the server alone sets the status, the owner and the need for a trailer', async () => {
  const owner = await make.person();
  const wishes = { status: 'approved', ownerId: agent.id, needsTrailer: false };
  const tractor = await make.vehicle(owner, { bodyType: 'tractor', ...wishes });
  assert.deepEqual(
    [tractor.status, tractor.ownerId, tractor.needsTrailer],
    ['pending_review', owner.id, true],
  );
  assert.equal((await make.vehicle(owner, { needsTrailer: true })).needsTrailer, false);
});

test('a hired driver sees the vehicle and approved trailers, but no documents', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const trailer = await make.approvedTrailer(owner);
  await make.trailer(owner);
  const [vehicle] = (await driver.ok.get('/vehicles')).items;
  assert.deepEqual(
    [vehicle.driverId, vehicle.registrationPhotoId, vehicle.insurancePhotoId],
    [driver.id, null, null],
  );
  assert.deepEqual((await driver.ok.get('/trailers')).items, [
    { ...trailer, registrationPhotoId: null },
  ]);

  const path = `/vehicles/${vehicle.id}`;
  await assertRefused(driver.put(path, await make.vehicleInput(driver)), 403, 'owner_only');
  await assertRefused(driver.delete(path), 403, 'owner_only');
});

test('a phone number reveals only a shortened name, and only a driver’s', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const lookUp = (phone) => driver.get(`/drivers/lookup?phone=${encodeURIComponent(phone)}`);
  assert.deepEqual((await lookUp(driver.user.phone.slice(3))).body, { name: 'Luis P. M.' });
  const [vehicle] = (await owner.ok.get('/vehicles')).items;
  assert.deepEqual([vehicle.driverName, vehicle.driverPhone], ['Luis P. M.', driver.user.phone]);

  for (const driverPhone of [owner.user.phone, '+573990000000']) {
    await assertRefused(lookUp(driverPhone), 404, 'driver_unknown');
    const input = await make.vehicleInput(driver, { driverPhone });
    await assertInvalid(driver.put(`/vehicles/${randomUUID()}`, input), 'driverPhone');
  }
});

test('look-ups and assignments share one limit, which spares the present driver', async () => {
  const [owner, driver] = [await make.person(), await make.person()];
  const path = `/vehicles/${randomUUID()}`;
  const input = await make.vehicleInput(owner, { driverPhone: driver.user.phone });
  await owner.ok.put(path, input);
  const lookUps = Array.from({ length: 41 }, () => owner.get('/drivers/lookup?phone=3990000000'));
  assert.deepEqual(tally(await Promise.all(lookUps)), { driver_unknown: 39, too_many_lookups: 2 });

  const guess = await owner.put(path, { ...input, driverPhone: '3990000000' });
  await assertRefused(guess, 429, 'too_many_lookups');
  assert.ok(guess.headers.get('retry-after') > 0);
  await owner.ok.put(path, { ...input, brand: 'Hino' });
});

test('an owner drives their own vehicle only with the driver role', async () => {
  const owner = await make.person(undefined, { roles: ['owner'] });
  assert.equal((await make.vehicle(owner)).driverId, null);
  await owner.ok.put('/me', { ...owner.user, roles: ['owner', 'driver'] });
  assert.equal((await owner.ok.get('/vehicles')).items[0].driverId, owner.id);
});

test('a vehicle and trailer on a service cannot be deleted or left until it ends', async () => {
  const { owner, driver } = await make.ownerAndDriver({ bodyType: 'tractor' });
  const trailer = await make.approvedTrailer(owner);
  const offer = await make.offer({ requiredBodyType: 'tractor' });
  const { body: service } = await make.tryAccept(driver, offer, { trailerId: trailer.id });
  const path = `/vehicles/${owner.vehicle.id}`;
  assert.equal((await owner.ok.get('/trailers')).items[0].busy, true);
  await assertRefused(owner.delete(path), 409, 'vehicle_busy');
  await assertRefused(owner.delete(`/trailers/${trailer.id}`), 409, 'trailer_busy');
  await assertRefused(driver.post(`${path}/leave`), 409, 'vehicle_busy');

  await make.driveTo(driver, service, 'delivered');
  await agent.ok.post(`${path}/leave`);
  assert.equal((await driver.ok.get('/vehicles')).items.length, 1);
  await driver.ok.post(`${path}/leave`);
  await driver.ok.post(`${path}/leave`);
  assert.deepEqual((await driver.ok.get('/vehicles')).items, []);
  assert.deepEqual((await driver.ok.get('/trailers')).items, []);
  const [{ driverId, status }] = (await owner.ok.get('/vehicles')).items;
  assert.deepEqual([driverId, status], [null, 'approved']);
  await owner.ok.delete(path);
  assert.equal((await driver.ok.get(`/services/${service.id}`)).vehicle.plate, owner.vehicle.plate);
});

test('a roadworthiness date may be past, stays when it is left out, and goes when blank', async () => {
  const owner = await make.person();
  const [path, input] = [`/vehicles/${randomUUID()}`, await make.vehicleInput(owner)];
  const saved = [];
  for (const roadworthinessExpiry of [undefined, '2020-05-01', undefined, '']) {
    saved.push((await owner.ok.put(path, { ...input, roadworthinessExpiry })).roadworthinessExpiry);
  }
  assert.deepEqual(saved, [null, '2020-05-01', '2020-05-01', null]);
  const { body } = await owner.put(path, { ...input, roadworthinessExpiry: '2030-02-30' });
  assert.deepEqual(Object.keys(body.fields), ['roadworthinessExpiry']);
});

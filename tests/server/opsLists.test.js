import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';

const MINUTE = 60_000;
const { server, make, agent } = await startMarketplace();

/** Every row of a list, read two at a time so that the cursor is used. */
async function readAll(path, filters = {}) {
  const rows = [];
  let cursor = '';
  do {
    const query = new URLSearchParams({ ...filters, limit: 2, cursor });
    const page = await agent.ok.get(`${path}?${query}`);
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

const idsOf = (rows) => rows.map(({ id }) => id);
const listed = async (path, filters) => idsOf(await readAll(path, filters));

const ping = (driver, service, fields) =>
  driver.ok.post(`/services/${service.id}/pings`, {
    pings: [{ id: randomUUID(), lat: 4.7, lng: -74.2, recordedAt: make.timeIn(), ...fields }],
  });

async function runningTruck(status = 'en_route_pickup') {
  const driver = await make.driverWithTruck();
  return { driver, service: await make.service(driver, status) };
}

const cancel = (service) =>
  agent.ok.post(`/ops/services/${service.id}/cancel`, {
    id: randomUUID(),
    note: 'The shipper called it off',
    reopen: false,
  });

test('silent trucks come first, longest silent on top, and the rest keep their places', async () => {
  const neverSeen = await runningTruck();
  const wentQuiet = await runningTruck();
  const reporting = await runningTruck();
  const notStarted = await runningTruck('assigned');
  server.clock.advance(5 * MINUTE);
  await ping(wentQuiet.driver, wentQuiet.service);
  server.clock.advance(14 * MINUTE);
  assert.equal((await agent.ok.get('/ops/summary')).silent, 2);
  await ping(reporting.driver, reporting.service, { lat: 6.2, lng: -75.5 });
  server.clock.advance(2 * MINUTE);

  const rows = await readAll('/ops/services');
  const expected = [neverSeen, wentQuiet, notStarted, reporting].map(({ service }) => service);
  assert.deepEqual(idsOf(rows), idsOf(expected));
  assert.deepEqual(
    rows.map((row) => [
      row.isSilent,
      row.positionAgeSeconds && Math.floor(row.positionAgeSeconds / 60),
    ]),
    [
      [true, null],
      [true, 16],
      [false, null],
      [false, 2],
    ],
  );

  const groupsIn = async (view) =>
    (await agent.ok.get(`/ops/trucks?${new URLSearchParams(view)}`)).groups;
  const [everyone] = await groupsIn({ south: -90, north: 90, west: -180, east: 180 });
  assert.deepEqual([everyone.count, everyone.silent], [2, 1]);
  assert.deepEqual(everyone.serviceIds, [wentQuiet.service.id, reporting.service.id]);
  const [alone, ...others] = await groupsIn({ south: 6, north: 7, west: -76, east: -75 });
  assert.deepEqual([alone.plates, alone.lat, others], [[reporting.driver.vehicle.plate], 6.2, []]);
  assert.deepEqual(await groupsIn({ south: 7, north: 6, west: -75, east: -76 }), []);
});

test('mocked positions, and proof that follows a cancellation, are flagged', async () => {
  const mocked = await runningTruck();
  await ping(mocked.driver, mocked.service, { mocked: true });
  const [latePhoto, latePing, clean] = [
    await runningTruck('loading'),
    await runningTruck(),
    await runningTruck('in_transit'),
  ];
  for (const { service } of [latePhoto, latePing, clean]) {
    server.clock.advance(MINUTE);
    await cancel(service);
  }
  server.clock.advance(10 * MINUTE);
  await make.addPhoto(latePhoto.driver, latePhoto.service, 'loading');
  await ping(latePing.driver, latePing.service);

  const flagged = await readAll('/ops/services', { section: 'flagged' });
  assert.deepEqual(
    flagged.map((row) => [row.id, row.hasMockedPositions, row.hasLateProof]),
    [
      [latePing.service.id, false, true],
      [latePhoto.service.id, false, true],
      [mocked.service.id, true, false],
    ],
  );
  assert.deepEqual(
    await listed('/ops/services', { section: 'history' }),
    [clean, latePing, latePhoto].map(({ service }) => service.id),
  );
});

test('a service is found by its plate or its driver, as people type them', async () => {
  const driver = await make.person(undefined, { fullName: 'Íñigo Muñoz' });
  driver.vehicle = await make.approvedVehicle(driver, { plate: 'ZZQ123' });
  const { id } = await make.service(driver);
  for (const search of ['zzq 123', 'ZZQ-123', 'inigo munoz', ' MUÑOZ ']) {
    assert.deepEqual(await listed('/ops/services', { search }), [id], search);
  }
  assert.equal((await agent.ok.get(`/ops/services/${id}`)).driver.phone, driver.user.phone);
});

test('offers are listed by status, newest first, and one whose window passed is expired', async () => {
  const publish = (overrides) => {
    server.clock.advance(MINUTE);
    return make.offer({ shipperName: 'Café Ñapa (100%) S.A.', ...overrides });
  };
  const soon = { pickupFrom: make.timeIn(), pickupTo: make.timeIn(HOUR) };
  const [expired, withdrawn, taken] = [await publish(soon), await publish(), await publish()];
  const open = [await publish(), await publish(), await publish({ destCity: 'Túquerres' })];
  await agent.ok.patch(`/ops/offers/${withdrawn.id}`, { status: 'withdrawn' });
  const service = (await make.tryAccept(await make.driverWithTruck(), taken)).body;
  server.clock.advance(2 * HOUR);

  const expected = {
    open: open.toReversed(),
    expired: [expired],
    withdrawn: [withdrawn],
    taken: [taken],
  };
  for (const [status, offers] of Object.entries(expected)) {
    assert.deepEqual(await listed('/ops/offers', { status, search: 'cafe napa' }), idsOf(offers));
  }
  assert.deepEqual(await listed('/ops/offers', { search: 'TUQUERRES' }), [open[2].id]);
  assert.equal((await listed('/ops/offers', { search: '(100%)' })).length, 6);
  assert.equal((await agent.ok.get(`/ops/offers/${taken.id}`)).serviceId, service.id);
  assert.equal((await agent.ok.get(`/ops/offers/${expired.id}`)).isExpired, true);
});

test('a search is text, never a pattern', async () => {
  for (const search of ['.*', '[a-z]+', '\\', 'a{1', '***=', '^', 'a|b', '(?i)', '😀', '__']) {
    assert.deepEqual(await listed('/ops/offers', { search }), [], search);
  }
});

test('vehicles and trailers wait in one queue, oldest first, with the driver’s licence', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const waiting = [];
  for (const submit of [
    () => make.trailer(owner),
    () => make.vehicle(owner, { driverPhone: driver.user.phone }),
    () => make.trailer(owner),
    () => make.vehicle(driver, { plate: owner.vehicle.plate }),
  ]) {
    server.clock.advance(MINUTE);
    waiting.push(await submit());
  }
  await owner.ok.delete(`/vehicles/${(await make.vehicle(owner)).id}`);

  const rows = await readAll('/ops/reviews');
  assert.deepEqual(idsOf(rows), idsOf(waiting));
  assert.equal(rows[1].driver.licencePhotoId, driver.user.licencePhotoId);
  assert.deepEqual(
    rows.map((row) => row.plateHolder),
    [null, null, null, 'Marta Gil'],
  );
  assert.equal((await agent.ok.get('/ops/summary')).waiting, 4);
});

test('a person is found by phone, national ID or name', async () => {
  const profile = { fullName: 'Yésica Peña', phone: '3001234567', nationalId: '1020304050' };
  const { id } = await make.person(undefined, profile);
  for (const search of ['300 123 4567', '+57 300 1234567', '1.020.304.050', 'yesica pena']) {
    assert.deepEqual(await listed('/ops/users', { search }), [id], search);
  }
});

test('benefits that ran out or were ended are past', async () => {
  const runsOut = await make.benefit({ validUntil: make.dateIn(1) });
  const [ended, current] = [await make.benefit(), await make.benefit()];
  await agent.ok.delete(`/ops/benefits/${ended.id}`);
  server.clock.advance(48 * HOUR);
  assert.deepEqual(await listed('/ops/benefits'), [current.id]);
  assert.deepEqual(
    (await listed('/ops/benefits', { section: 'past' })).sort(),
    idsOf([runsOut, ended]).sort(),
  );
});

test('a cursor of another list is refused', async () => {
  const { nextCursor } = await agent.ok.get('/ops/offers?limit=1');
  const { status, body } = await agent.get(`/ops/services?cursor=${nextCursor}`);
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['cursor']]);
});

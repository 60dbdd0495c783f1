import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadingMinutes } from '@freight/domain/tripFlow';
import { applyRetention } from '../../server/workflows/retention.js';
import { iso, startClockedTrip } from '../support/clockedTrip.js';
import { DAY, HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { MINUTE, northbound, pingOf, storedPings } from '../support/tracks.js';

const { server, make, agent } = await startMarketplace();
const { clock } = server;

const startTrip = (status) => startClockedTrip(server, make, status);
const road = (km) =>
  northbound({ startAt: clock.now() + 1000, count: km + 1, everyMs: MINUTE, kmh: 60 });
const eventOf = ({ events }, status) => events.find((event) => event.status === status);
const assertAbout = (instant, time) =>
  assert.ok(Math.abs(Date.parse(instant) - time) < MINUTE, `${instant} is not ${iso(time)}`);

for (const [clockName, aheadMs] of [
  ['an hour ahead', HOUR],
  ['5 h ahead', 5 * HOUR],
  ['an hour behind', -HOUR],
  ['25 h ahead', 25 * HOUR],
  ['two years behind', -730 * DAY],
]) {
  for (const hasGpsTime of [true, false]) {
    const fixTime = hasGpsTime ? 'GPS time' : 'that clock';
    test(`with a clock ${clockName} and fixes on ${fixTime}, the owner sees the truck until cancelling`, async () => {
      const trip = await startTrip('en_route_pickup');
      const phone = Object.assign(trip.phone, { aheadMs, hasGpsTime });
      const fixes = road(130);
      await phone.drive(fixes.slice(0, 21));
      const row = await agent.ok.get(`/ops/services/${trip.id}`);
      assert.deepEqual([row.isSilent, row.positionAgeSeconds < 60], [false, true]);

      phone.record(fixes.slice(21, 31));
      clock.advance(MINUTE / 2);
      await trip.owner.ok.post(`${trip.path}/cancel`, make.cancelInput());
      phone.record(fixes.slice(31));
      await phone.flush();
      await applyRetention(server.context);

      const { distanceKm, latest, isDoubtful } = await trip.track();
      assert.deepEqual([distanceKm, isDoubtful], [30, false]);
      assertAbout(latest.seenAt, fixes[30].time);
      assert.equal((await storedPings(trip.owner, trip.id)).length, 31);
      assert.equal((await storedPings(agent, trip.id)).length, 131);
    });
  }
}

for (const [name, aheadMs] of [
  ['fast', 40 * MINUTE],
  ['slow', -40 * MINUTE],
]) {
  for (const [signal, send] of [
    ['with signal', 'drive'],
    ['with no signal', 'record'],
  ]) {
    test(`a clock 40 min ${name}, put right halfway ${signal}, costs no distance and invents no stop`, async () => {
      const trip = await startTrip();
      const phone = Object.assign(trip.phone, { aheadMs });
      const fixes = road(120);
      await phone.drive(fixes.slice(0, 5));
      await phone[send](fixes.slice(5, 60));
      phone.aheadMs = 0;
      await phone[send](fixes.slice(60));
      await phone.flush();

      const { distanceKm, stops } = await trip.track();
      assert.deepEqual([distanceKm, stops], [120, []]);
      assert.equal((await trip.marker()).lat, fixes.at(-1).lat);
    });
  }
}

test('pings with an impossible date and no word of the clock are kept, and flagged', async () => {
  const trip = await startTrip();
  const pings = road(3).map((fix) => pingOf({ ...fix, time: fix.time - 730 * DAY }));
  await trip.driver.ok.post(`${trip.path}/pings`, { pings });
  await applyRetention(server.context);
  const { latest, isDoubtful } = await trip.track();
  assert.deepEqual([latest, isDoubtful], [null, true]);
  assert.equal((await storedPings(trip.owner, trip.id)).length, 4);
});

test('a clock set 5 h back just before Delivered leaves History in order', async () => {
  const trip = await startTrip();
  const { phone, driver, owner } = trip;
  clock.advance(8 * HOUR);
  await phone.drive(road(3));
  driver.vehicle = await make.hiredVehicle(owner, driver);
  const other = await make.service(driver);
  await driver.ok.post(`/services/${other.id}/cancel`, make.cancelInput());
  clock.advance(MINUTE);

  phone.aheadMs = -5 * HOUR;
  for (const kind of ['delivery', 'delivery_document']) await phone.photograph(kind);
  const service = await phone.step('delivered');
  assert.equal(eventOf(service, 'delivered').isDoubtful, true);
  assertAbout(service.statusChangedAt, clock.now());
  const { items } = await driver.ok.get('/services?section=history');
  assert.deepEqual([items[0].id, items[1].id], [trip.id, other.id]);
});

test('taps and photos that waited for signal are corrected by the clock that the pings showed', async () => {
  const trip = await startTrip('assigned');
  const phone = Object.assign(trip.phone, { aheadMs: -5 * HOUR });
  clock.advance(DAY);
  const startedAt = clock.now();
  await phone.step('en_route_pickup');
  await phone.drive(road(3));
  const [arrivedAt, arrival] = [clock.now(), phone.shown()];
  clock.advance(5.5 * HOUR);
  const departure = phone.shown();
  clock.advance(2.5 * HOUR);

  await phone.step('loading', arrival);
  const photo = await make.addPhoto(trip.driver, trip, 'loading', { takenAt: arrival });
  const service = await phone.step('in_transit', departure);
  assert.equal(loadingMinutes(service.events), 330);
  assertAbout(eventOf(service, 'en_route_pickup').at, startedAt);
  assertAbout(eventOf(service, 'loading').at, arrivedAt);
  assertAbout(photo.at, arrivedAt);
  assert.deepEqual([eventOf(service, 'loading').occurredAt, photo.takenAt], [arrival, arrival]);
});

for (const [name, before, aheadMs] of [
  ['set back just after the accept', () => {}, -6 * HOUR],
  ['set ahead', () => {}, 6 * HOUR],
  ['set back after hours in touch', (phone) => phone.drive(road(420), 50), -6 * HOUR],
]) {
  test(`a clock ${name} for one tap gives no loading time`, async () => {
    const { phone } = await startTrip('en_route_pickup');
    await before(phone);
    await phone.step('loading', iso(clock.now() + aheadMs));
    await phone.photograph('loading');
    const { events } = await phone.step('in_transit');

    assert.equal(loadingMinutes(events), null);
    assert.deepEqual(
      events.map((event) => event.isDoubtful),
      [false, false, true, false],
    );
    const times = events.map((event) => event.at);
    assert.deepEqual(times, times.toSorted());
  });
}

test("a phone's own word on a tap is taken, unless it is impossible", async () => {
  const { phone } = await startTrip('assigned');
  clock.advance(3 * HOUR);
  const at = make.timeIn(-HOUR);
  await phone.step('en_route_pickup', make.timeIn(-DAY), { at });
  const service = await phone.step('loading', make.timeIn(), { at: make.timeIn(-2 * HOUR) });
  const [, start, arrival] = service.events;
  assert.deepEqual([start.at, start.isDoubtful, arrival.isDoubtful], [at, false, true]);
});

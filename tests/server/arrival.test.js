import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { outcomeOf } from '@freight/domain/arrival/outcome';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { SITES } from '../support/sites.js';
import { MINUTE, northbound, pingOf } from '../support/tracks.js';

const { server, make, agent } = await startMarketplace();
const TUNJA = { lat: 5.5353, lng: -73.3678 };
const arrivalFor = (client, { id }) => client.ok.get(`/services/${id}/arrival`);

async function stand(driver, { id }, from, minutes) {
  const fixes = northbound({
    startAt: server.clock.now(),
    count: minutes + 1,
    everyMs: MINUTE,
    from,
  });
  server.clock.advance(minutes * MINUTE);
  await driver.ok.post(`/services/${id}/pings`, { pings: fixes.map(pingOf) });
  return fixes.map(({ time }) => new Date(time).toISOString());
}

test('owner and operations get the arrival at the pickup, with its way and its position’s time', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const window = { pickupFrom: make.timeIn(), pickupTo: make.timeIn(2 * HOUR) };
  const service = await make.service(driver, 'en_route_pickup', { ...SITES, ...window });
  assert.deepEqual(await arrivalFor(owner, service), { estimate: null, line: null });

  const [seenAt] = await stand(driver, service, TUNJA, 0);
  const { estimate, line } = await arrivalFor(owner, service);
  const road = await agent.ok.get('/ops/routes?origin=Tunja&destination=Bogotá');
  assert.deepEqual(
    [estimate.stop, estimate.punctuality, estimate.basisAt, estimate.remainingKm],
    ['pickup', 'late', seenAt, Math.round(road.distanceKm)],
  );
  assert.deepEqual(line.at(-1).slice(0, 2), [SITES.pickupSite.lat, SITES.pickupSite.lng]);
  const { items } = await agent.ok.get(`/ops/services?search=${service.offer.number}`);
  assert.deepEqual(
    items.map((row) => [row.id, row.arrival.likeliest]),
    [[service.id, estimate.likeliest]],
  );
});

test('a departure sent hours late keeps the estimate of its own time, beside the real arrival', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'loading', SITES);
  await make.addPhoto(driver, service, 'loading');
  const tap = make.stepInput('in_transit');
  server.clock.advance(3 * HOUR);
  const { departureEstimate } = await driver.ok.post(`/services/${service.id}/status`, tap);
  assert.equal(departureEstimate.madeAt, tap.occurredAt);

  server.clock.set(Date.parse(departureEstimate.likeliest) + 45 * MINUTE);
  const [cameAt] = await stand(driver, service, SITES.deliverySite, 40);
  const { estimate } = await arrivalFor(driver, service);
  assert.deepEqual([estimate.isThere, estimate.likeliest], [true, cameAt]);

  const delivered = await make.driveTo(driver, service, 'delivered');
  assert.deepEqual(delivered.departureEstimate, departureEstimate);
  const { stops } = await agent.ok.get(`/services/${service.id}/track`);
  assert.equal(outcomeOf(delivered, stops).arrival.errorMinutes, 45);
  assert.equal((await arrivalFor(driver, service)).estimate, null);
});

test('a marked arrival ends the estimate for owner, operations and customer, whatever was seen before', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver, 'in_transit', SITES);
  await stand(driver, service, TUNJA, 0);
  server.clock.advance(10 * MINUTE);
  const mark = make.markInput('unloading_started');
  await driver.ok.post(`/services/${service.id}/marks`, mark);

  const { estimate } = await arrivalFor(owner, service);
  assert.deepEqual(
    [estimate.isThere, estimate.basis, estimate.latest, estimate.remainingKm],
    [true, 'mark', mark.occurredAt, 0],
  );
  const { items } = await agent.ok.get(`/ops/services?search=${service.offer.number}`);
  assert.deepEqual(items[0].arrival, estimate);
  const { url } = await owner.ok.post(`/services/${service.id}/links`, { id: randomUUID() });
  assert.match(await (await fetch(url)).text(), /<dt>(Arrival|Llegada)</);
});

test('a service’s road runs from gate to gate, and its offer’s gives neither away', async () => {
  const driver = await make.driverWithTruck();
  const { road, offerId } = await make.service(driver, 'assigned', SITES);
  const offer = await driver.ok.get(`/offers/${offerId}`);
  const endsOf = ({ line }) => [line[0][0], line.at(-1)[0]];
  assert.deepEqual(endsOf(road), [SITES.pickupSite.lat, SITES.deliverySite.lat]);
  assert.deepEqual(endsOf(offer.road), [offer.originLat, offer.destLat]);
});

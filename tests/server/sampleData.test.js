import assert from 'node:assert/strict';
import { test } from 'node:test';
import { completeTerms, warningsOf } from '@freight/domain/roads/offerRoute';
import { offerSchema } from '@freight/domain/schemas/offer';
import jpeg from 'jpeg-js';
import { seedDemo } from '../../server/demo/index.js';
import { termsOf } from '../../server/subjects/offers/present.js';
import { loadOffer } from '../../server/subjects/offers/records.js';
import { DAY } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';

const { server, make, agent } = await startMarketplace({ prepare: seedDemo });
const [driver, owner, walker] = await Promise.all(
  ['driver', 'owner', 'no-vehicle'].map(server.signIn),
);
const items = async (client, path) => (await client.ok.get(path)).items;
const allOffers = () => items(driver, '/offers?limit=200');

test('both sample owners have earnings, and agents have something overdue and overpaid', async () => {
  for (const client of [driver, owner]) {
    const [{ owed, paid, months }] = (await client.ok.get('/earnings')).currencies;
    assert.ok(owed > 0 && paid > 0 && months.length > 1);
    assert.deepEqual(await items(client, '/notifications'), []);
    assert.deepEqual(await items(client, '/services?section=active'), []);
  }
  const due = await agent.ok.get('/ops/accounts');
  assert.deepEqual([due.items.length, due.sums[0].overdue], [3, due.items[0].balance]);
  assert.equal((await items(agent, '/ops/accounts?section=overpaid')).length, 1);
  const { gaps, stops } = await agent.ok.get(`/services/${due.items[0].id}/track`);
  assert.deepEqual([gaps.length, stops.length], [0, 2]);
});

test('the sample fleet has two trucks between towns, just seen and with an arrival', async () => {
  const fleet = await server.signIn('fleet');
  const sightings = await items(fleet, '/fleet/positions');
  assert.equal(sightings.length, 2);
  for (const { id, seenAt } of sightings) {
    const { estimate } = await fleet.ok.get(`/services/${id}/arrival`);
    assert.deepEqual([estimate.basisAt, estimate.isThere], [seenAt, false]);
    assert.ok(server.clock.now() - Date.parse(seenAt) < 10 * 60_000);
  }
});

test('there are 60 valid offers, and the sample driver can take the first', async () => {
  const offers = await allOffers();
  assert.equal(offers.length, 60);
  for (const { id } of offers) {
    const { number, ...terms } = termsOf(await loadOffer(server.context.db, id));
    const typed = offerSchema(server.context).parse({ ...terms, distanceKm: null });
    assert.deepEqual(completeTerms(typed), { terms });
    assert.deepEqual(warningsOf(terms), {});
  }
  [driver.vehicle] = await items(driver, '/vehicles');
  assert.equal((await make.tryAccept(driver, offers[0])).body.status, 'assigned');
});

test('the owner has a mixed fleet, with documents that open, and a tractor that can work', async () => {
  assert.deepEqual([walker.isNew, await items(walker, '/vehicles')], [false, []]);
  const vehicles = await items(owner, '/vehicles');
  assert.deepEqual(
    vehicles.map(({ status }) => status),
    ['approved', 'approved', 'pending_review', 'rejected'],
  );
  assert.equal(
    jpeg.decode(await agent.ok.get(`/media/${vehicles[2].insurancePhotoId}`)).width,
    480,
  );

  const [{ id: trailerId }] = await items(owner, '/trailers');
  const [offer] = await items(owner, '/offers?bodyType=tractor');
  const { body } = await make.tryAccept(owner, offer, { vehicleId: vehicles[0].id, trailerId });
  assert.equal(body.driverId, (await server.signIn('hired-driver')).id);
});

test('a later start tops up offers and benefits, and undoes nobody’s changes', async () => {
  const [, spare] = await items(owner, '/vehicles');
  await owner.ok.delete(`/vehicles/${spare.id}`);
  await driver.ok.put('/me', { ...driver.user, fullName: 'My Own Name' });
  for (const days of [0, 3, 80]) {
    server.clock.advance(days * DAY);
    await seedDemo(server.context);
    assert.equal((await allOffers()).length, 60);
    assert.equal((await items(driver, '/benefits')).length, 6);
  }
  assert.equal((await items(owner, '/vehicles')).length, 3);
  assert.equal((await items(agent, '/ops/services?section=history')).length, 10);
  assert.equal((await driver.ok.get('/me')).fullName, 'My Own Name');
});

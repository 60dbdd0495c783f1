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
  assert.equal((await driver.ok.get('/me')).fullName, 'My Own Name');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectAcceptOutcomes } from '../../mobile/app/services/features/trips/selectors.js';
import { startMarketplace } from '../support/marketplace.js';
import { phoneOf } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { make } = await startMarketplace();

async function driverBeforeOffer(t) {
  const driver = await make.driverWithTruck();
  const offer = await make.offer();
  const phone = await phoneOf(t, driver);
  const choice = { offerId: offer.id, offerVersion: offer.version, vehicleId: driver.vehicle.id };
  return {
    phone,
    offer,
    accept: () => phone.commands.trips.accept(choice),
    services: async () => (await driver.ok.get('/services?section=active')).items,
    outcome: () => selectAcceptOutcomes(phone.state)[0]?.outcome,
  };
}

test('when the winner’s reply is lost, the app finds its service', async (t) => {
  const { phone, accept, services, outcome } = await driverBeforeOffer(t);
  phone.link.intercept = ({ path }) => (path.endsWith('/accept') ? 'dropReply' : undefined);
  const trip = await accept();
  assert.deepEqual(await services(), [trip]);
  assert.equal(outcome(), undefined);
  assert.equal(phone.requestsTo('/accept').length, 1);
});

test('a second try gets the first one’s service, never "Offer already taken"', async (t) => {
  const { phone, accept, services, outcome } = await driverBeforeOffer(t);
  phone.link.filterSocketData = () => false;
  phone.link.intercept = () => 'dropReply';
  await assert.rejects(accept(), { code: 'no_answer' });
  assert.equal(outcome(), 'unknown');

  phone.link.intercept = ({ path }) => (path.endsWith('/accept') ? undefined : 'dropRequest');
  const trip = await accept();
  assert.deepEqual(await services(), [trip]);
});

test('an accept that never arrived is not sent later, and the app says so', async (t) => {
  const { phone, offer, accept, services, outcome } = await driverBeforeOffer(t);
  phone.setOffline(true);
  await assert.rejects(accept(), { code: 'no_answer' });
  await phone.commands.trips.dismissAcceptOutcome(offer.id);
  assert.equal(outcome(), undefined);

  phone.setOffline(false);
  await waitFor(() => outcome() === 'not_accepted');
  assert.deepEqual(await services(), []);
});

test('an accept cut off by a kill is looked up at the next start', async (t) => {
  const { phone, accept, services, outcome } = await driverBeforeOffer(t);
  const holdReply = new Promise(() => {});
  phone.link.filterSocketData = () => false;
  phone.link.intercept = () => ({ holdReply });
  accept().catch(() => {});
  await waitFor(async () => (await services()).length === 1);

  phone.link.intercept = () => {};
  await phone.restart();
  await waitFor(() => outcome() === 'accepted');
  assert.equal(phone.requestsTo('/accept').length, 1);
});

test('a double tap on Accept sends one request', async (t) => {
  const { phone, accept } = await driverBeforeOffer(t);
  const [first, second] = await Promise.all([accept(), accept()]);
  assert.equal(first.id, second.id);
  assert.equal(phone.requestsTo('/accept').length, 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_REGION } from '@freight/domain/region';
import { vehicleChoices } from '../../mobile/app/services/features/offers/choices.js';
import { payPerKm } from '../../mobile/app/services/features/offers/figures.js';
import { selectOffer, selectWayBack } from '../../mobile/app/services/features/offers/slice.js';
import { selectTrip } from '../../mobile/app/services/features/trips/selectors.js';
import { DAY, HOUR } from '../support/fixtures.js';
import { from, FROM_CALI, openLoadBoard } from '../support/loadBoard.js';

const to = (destCity, destLat, destLng) => ({ destCity, destLat, destLng });
const FROM_MEDELLIN = from('Medellín', 6.245, -75.5715);

test('a watched offer follows its fate, and one that does not exist is told apart', async (t) => {
  const { make, phone, signIn, offers } = await openLoadBoard(t);
  const offer = await make.offer();
  await signIn();
  offers().watch(offer.id);
  const rival = await make.driverWithTruck();
  const { body: service } = await make.tryAccept(rival, offer);
  await phone.until((state) => selectOffer(state, offer.id).status === 'taken');
  await rival.ok.post(`/services/${service.id}/cancel`, make.cancelInput());
  await phone.until((state) => selectOffer(state, offer.id).status === 'open');

  offers().watch(service.id);
  assert.equal(selectOffer(phone.state, service.id), undefined);
  await phone.until((state) => selectOffer(state, service.id) === null);
});

test('an offer that the server finds expired leaves the list', async (t) => {
  const { server, make, ana, signIn, offers, listed } = await openLoadBoard(t);
  const offer = await make.offer();
  await signIn();
  server.clock.advance(2 * DAY);
  await assert.rejects(offers().accept(offer, { vehicleId: ana.vehicle.id }), {
    code: 'offer_expired',
  });
  assert.deepEqual(listed(), []);
});

test('loads for the way back fit the truck, can be reached, and lead home first', async (t) => {
  const { make, ana, phone, signIn, offers } = await openLoadBoard(t);
  const { id } = await make.service(ana);
  const later = { pickupFrom: make.timeIn(2 * DAY), pickupTo: make.timeIn(2 * DAY + HOUR) };
  const load = (terms) => make.offer({ ...FROM_MEDELLIN, ...later, ...terms });
  const away = await load(to('Cartagena', 10.3997, -75.5144));
  const home = await load({ ...from('Rionegro', 6.1551, -75.3737), ...to('Soacha', 4.58, -74.22) });
  await load({ weightKg: 10_001 });
  await load({ requiredBodyType: 'tanker' });
  await load(FROM_CALI);
  await load({ pickupFrom: make.timeIn(DAY), pickupTo: make.timeIn(DAY + 5 * HOUR) });
  await signIn();
  await phone.until((state) => selectTrip(state, id));

  await offers().loadWayBack(id);
  assert.deepEqual(
    selectWayBack(phone.state, id).map((offer) => offer.id),
    [home.id, away.id],
  );
});

test('each vehicle has its reason, and a tractor is judged by its best trailer', () => {
  const offer = {
    requiredBodyType: 'tractor',
    weightKg: 30_000,
    pickupFrom: '2030-03-15T15:00:00Z',
  };
  const truck = (id, changes) => ({
    ...{ id, ownerId: 'me', driverId: 'hired', status: 'approved', bodyType: 'tractor' },
    ...{ needsTrailer: true, capacityKg: 35_000 },
    ...{ driverLicenceExpiry: '2031-01-01', insuranceExpiry: '2031-01-01', ...changes },
  });
  const trailer = (id, capacityKg) => ({ id, ownerId: 'me', status: 'approved', capacityKg });
  const choices = vehicleChoices({
    offer,
    vehicles: [
      truck('uninsured', { insuranceExpiry: '2030-03-14' }),
      truck('borrowed', { ownerId: 'other' }),
      truck('hired'),
      truck('mine', { driverId: 'me' }),
    ],
    trailers: [trailer('small', 20_000), trailer('big', 34_000)],
    ...{ userId: 'me', now: 0, region: DEFAULT_REGION },
  });
  assert.deepEqual(
    choices.map(({ vehicle, refusal }) => [vehicle.id, refusal]),
    [
      ['mine', null],
      ['hired', null],
      ['uninsured', 'insurance_expired'],
      ['borrowed', 'trailer_required'],
    ],
  );
  assert.deepEqual(
    choices[0].trailers.map((choice) => [choice.trailer.id, choice.refusal]),
    [
      ['big', null],
      ['small', 'trailer_too_small'],
    ],
  );
});

test('pay per km keeps cents only where they matter', () => {
  assert.equal(payPerKm({ payAmount: '2500000', distanceKm: 415 }), 6024);
  assert.equal(payPerKm({ payAmount: '1000.50', distanceKm: 415 }), 2.41);
});

import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import { vehicleChoices } from '../../mobile/app/services/offers/choices.js';
import { emptyKm, payPerKm } from '../../mobile/app/services/offers/figures.js';
import { NO_FILTERS } from '../../mobile/app/services/offers/search.js';
import {
  selectHasNewOffers,
  selectOffer,
  selectOfferList,
  selectPosition,
  selectSavedSearch,
  selectSearch,
  selectWayBack,
} from '../../mobile/app/services/offers/slice.js';
import { selectLoad } from '../../mobile/app/services/sync/slice.js';
import { selectTrip } from '../../mobile/app/services/trips/selectors.js';
import { DAY, fixturesFor, HOUR } from '../support/fixtures.js';
import { startPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

const from = (originCity, originLat, originLng) => ({ originCity, originLat, originLng });
const to = (destCity, destLat, destLng) => ({ destCity, destLat, destLng });
const FROM_CALI = from('Cali', 3.4372, -76.5225);
const FROM_MEDELLIN = from('Medellín', 6.245, -75.5715);

let server, make, phone, ana;

beforeEach(async () => {
  server = await startServer();
  make = fixturesFor(server);
  ana = await make.driverWithTruck('ana');
  phone = await startPhone(server.url);
});

afterEach(async () => {
  phone.stop();
  await server.stop();
});

const offers = () => phone.commands.offers;
const listed = () => selectOfferList(phone.state)?.offers.map((offer) => offer.id);
const untilIdle = () => phone.until((state) => !selectLoad(state, 'offers').loading);

async function signIn(name = 'ana') {
  await phone.signIn(name);
  await phone.until(selectOfferList);
  await untilIdle();
}

/** Holds back the answer to the next request that matches, which the server has already written. */
function holdNextReply(pattern) {
  const held = { isWritten: false };
  const released = new Promise((resolve) => (held.release = resolve));
  phone.link.intercept = ({ path }) => {
    if (!pattern.test(path)) return undefined;
    phone.link.intercept = () => {};
    return {
      get holdReply() {
        held.isWritten = true;
        return released;
      },
    };
  };
  return held;
}

test('pages add up to every offer once, in order, and a refresh keeps them all', async () => {
  const ids = [];
  for (let n = 0; n < 45; n++) ids.unshift((await make.offer({ payAmount: `${1e6 + n}` })).id);
  await signIn();
  await offers().changeSearch({ sort: 'pay' });
  assert.deepEqual(listed(), ids.slice(0, 20));

  await Promise.all([offers().loadMore(), offers().loadMore()]);
  assert.deepEqual(listed(), ids.slice(0, 40));
  await phone.commands.refresh('offers');
  assert.deepEqual(listed(), ids.slice(0, 40));
  await offers().loadMore();
  assert.deepEqual(listed(), ids);
  assert.equal(selectOfferList(phone.state).nextCursor, null);
});

test('a page that a refresh has overtaken is asked for again from the new end', async () => {
  const ids = [];
  const publish = async (hours) => (await make.offer({ pickupFrom: make.timeIn(hours * HOUR) })).id;
  for (let hours = 2; hours < 24; hours++) ids.push(await publish(hours));
  await signIn();
  const slow = holdNextReply(/cursor=/);
  const loading = offers().loadMore();
  await waitFor(() => slow.isWritten);
  ids.unshift(await publish(1));
  await phone.commands.refresh('offers');
  slow.release();
  await loading;
  assert.deepEqual(listed(), ids);
});

test('a slow answer neither delays nor replaces a newer search', async () => {
  const [bogota, cali] = [await make.offer(), await make.offer(FROM_CALI)];
  await signIn();
  const slow = holdNextReply(/origin=Cali/);
  offers().changeSearch({ origin: { name: 'Cali' } });
  await waitFor(() => slow.isWritten);
  assert.equal(listed(), undefined);

  await offers().changeSearch({ origin: { name: 'bogota' } });
  assert.deepEqual(listed(), [bogota.id]);
  slow.release();
  await phone.until((state) => state.offers.lists[0].offers[0].id === cali.id);
  assert.deepEqual(listed(), [bogota.id]);
});

test('a taken offer leaves the list, and a slow answer does not bring it back', async () => {
  const [taken, left] = [await make.offer(), await make.offer(FROM_CALI)];
  await signIn();
  const slow = holdNextReply(/^\/offers/);
  const refreshing = phone.commands.refresh('offers');
  await waitFor(() => slow.isWritten);

  await make.tryAccept(await make.driverWithTruck(), taken);
  await waitFor(() => listed().length === 1);
  slow.release();
  await refreshing;
  assert.deepEqual(listed(), [left.id]);
});

test('a new offer is announced without moving the list, unless its body type is filtered out', async () => {
  const first = await make.offer();
  await signIn();
  await offers().changeSearch({ bodyType: 'flatbed' });
  await make.offer({ requiredBodyType: 'tanker' });
  await make.tryAccept(await make.driverWithTruck(), first);
  await waitFor(() => listed().length === 0);
  assert.equal(selectHasNewOffers(phone.state), false);

  const fresh = await make.offer();
  await phone.until(selectHasNewOffers);
  assert.deepEqual(listed(), []);
  await phone.commands.refresh('offers');
  assert.deepEqual(listed(), [fresh.id]);
  assert.equal(selectHasNewOffers(phone.state), false);
});

test('offer hints stop for a trip, also after a reconnection, and the list catches up at its end', async () => {
  const trip = await make.service(ana, 'en_route_pickup');
  const taken = await make.offer();
  await signIn();
  const { io } = server.context.realtime;
  const isHinted = async () => {
    const [socket] = await io.local.in(`user:${ana.id}`).fetchSockets();
    return socket?.rooms.has('market');
  };
  await waitFor(async () => (await isHinted()) === false);
  server.context.realtime.dropConnections();
  await waitFor(async () => (await isHinted()) === false);
  await phone.until(({ loads }) => Object.values(loads).every((load) => !load.loading));

  await make.tryAccept(await make.driverWithTruck(), taken);
  const fresh = await make.offer();
  await phone.commands.refresh('notifications');
  assert.deepEqual([listed(), selectHasNewOffers(phone.state)], [[taken.id], true]);

  await phone.commands.trips.cancel(trip.id, { reason: 'personal' });
  await waitFor(() => listed().includes(fresh.id));
  assert.equal(listed().includes(taken.id), false);
  await make.tryAccept(await make.driverWithTruck(), fresh);
  await waitFor(() => !listed().includes(fresh.id));
});

test('a cold start offline has the last search and its list, and no list for another', async () => {
  await make.offer();
  const cali = await make.offer(FROM_CALI);
  await signIn();
  await offers().changeSearch({ origin: { name: 'Cali' } });
  phone.setOffline(true);
  await phone.restart();
  assert.deepEqual(selectSearch(phone.state).origin, { name: 'Cali' });
  assert.deepEqual(listed(), [cali.id]);
  assert.equal(selectOffer(phone.state, cali.id).originCity, 'Cali');

  await offers().changeSearch({ bodyType: 'tanker' });
  assert.equal(listed(), undefined);
  assert.equal(selectSavedSearch(phone.state).bodyType, null);
  phone.setOffline(false);
  await waitFor(listed);
  assert.deepEqual(listed(), []);
});

test('a date filter that has passed is dropped at the next start', async () => {
  await signIn();
  await offers().changeSearch({ date: make.dateIn(0), bodyType: 'van' });
  phone.hardware.now = () => Date.now() + DAY;
  await phone.restart();
  assert.equal(selectSearch(phone.state).date, null);
  assert.equal(selectSearch(phone.state).bodyType, 'van');
});

test('the next account gets neither the filters nor the lists of the last', async () => {
  await make.offer();
  await make.person('beto');
  await signIn();
  await offers().changeSearch({ fitsMyVehicles: true });
  await phone.core.signOut();
  assert.equal(phone.hardware.cache.has('offers'), false);

  await signIn('beto');
  assert.deepEqual(selectSearch(phone.state), { ...NO_FILTERS, sort: 'pickup' });
  await offers().changeSearch({ fitsMyVehicles: true });
  assert.deepEqual(listed(), []);
});

test('a full disk costs only the offline copy', async () => {
  await signIn();
  phone.hardware.isDiskFull = true;
  const { id } = await make.offer();
  await phone.commands.refresh('offers');
  assert.deepEqual(listed(), [id]);
});

test('only the nearest sort asks for location, and it sends a rough position', async () => {
  const [bogota, cali] = [await make.offer(), await make.offer(FROM_CALI)];
  const { gps } = phone.hardware;
  Object.assign(gps, {
    access: 'notAsked',
    answer: 'denied',
    place: { lat: 3.5394, lng: -76.3036 },
  });
  await signIn();
  assert.equal(gps.access, 'notAsked');
  assert.equal(await offers().sortBy('nearest'), false);
  assert.equal(selectSearch(phone.state).sort, 'pickup');

  gps.access = 'granted';
  assert.equal(await offers().sortBy('nearest'), true);
  await waitFor(listed);
  assert.deepEqual(listed(), [cali.id, bogota.id]);
  assert.ok(phone.link.requests.some(({ path }) => path.includes('lat=3.54&lng=-76.3&')));
  assert.equal(Math.round(emptyKm(cali, selectPosition(phone.state))), 27);

  gps.access = 'denied';
  await phone.commands.refresh('offers');
  assert.equal(selectSearch(phone.state).sort, 'pickup');
  assert.equal(selectPosition(phone.state), null);
});

test('a watched offer follows its fate, and one that does not exist is told apart', async () => {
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

test('an offer that the server finds expired leaves the list', async () => {
  const offer = await make.offer();
  await signIn();
  server.clock.advance(2 * DAY);
  await assert.rejects(offers().accept(offer, { vehicleId: ana.vehicle.id }), {
    code: 'offer_expired',
  });
  assert.deepEqual(listed(), []);
});

test('loads for the way back fit the truck, can be reached, and lead home first', async () => {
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
    ...{ userId: 'me', now: 0, region: server.context.region },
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

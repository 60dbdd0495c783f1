import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectLanes } from '../../mobile/app/services/features/offers/savedLanes.js';
import { NO_FILTERS } from '../../mobile/app/services/features/offers/search.js';
import {
  selectEmptyKm,
  selectHasNewOffers,
  selectOffer,
  selectSavedSearch,
  selectSearch,
} from '../../mobile/app/services/features/offers/slice.js';
import { DAY } from '../support/fixtures.js';
import { FROM_CALI, openLoadBoard } from '../support/loadBoard.js';
import { csvOf, loadRow, sheetForm } from '../support/sheets.js';
import { waitFor } from '../support/waitFor.js';

test('a cold start offline has the last search and its list, and no list for another', async (t) => {
  const { make, phone, signIn, offers, listed } = await openLoadBoard(t);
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

test('a date filter that has passed is dropped at the next start', async (t) => {
  const { make, phone, signIn, offers } = await openLoadBoard(t);
  await signIn();
  await offers().changeSearch({ date: make.dateIn(0), bodyType: 'van' });
  phone.hardware.now = () => Date.now() + DAY;
  await phone.restart();
  assert.equal(selectSearch(phone.state).date, null);
  assert.equal(selectSearch(phone.state).bodyType, 'van');
});

test('the next account gets neither the filters nor the lists of the last', async (t) => {
  const { make, phone, signIn, offers, listed } = await openLoadBoard(t);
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

test('a full disk costs only the offline copy', async (t) => {
  const { make, phone, signIn, listed } = await openLoadBoard(t);
  await signIn();
  phone.hardware.isDiskFull = true;
  const { id } = await make.offer();
  await phone.commands.refresh('offers');
  assert.deepEqual(listed(), [id]);
});

test('only a sort by position asks for location, and it sends a rough position', async (t) => {
  const { make, phone, signIn, offers, listed } = await openLoadBoard(t);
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
  assert.equal(selectEmptyKm(phone.state, cali.id), 33.5);

  gps.access = 'denied';
  await phone.commands.refresh('offers');
  assert.equal(selectSearch(phone.state).sort, 'pickup');
  assert.equal(selectEmptyKm(phone.state, cali.id), undefined);
});

test('lanes that are changed offline show at once, and reach the server in order', async (t) => {
  const { server, ana, phone, signIn, offers } = await openLoadBoard(t);
  await signIn();
  const lanes = () => selectLanes(phone.state);
  await server.setSwitches({ offline: true });
  await offers().saveLane({ origin: { name: 'Cali' } });
  await offers().saveLane({ origin: { name: 'Bogotá', radiusKm: 30 }, destination: null });
  await offers().removeLane(lanes().items[0].id);
  await offers().limitNotificationsToLanes(true);
  const shown = ({ items, limitsNotifications }) => [
    items.map((lane) => [lane.origin, lane.originRadiusKm]),
    limitsNotifications,
  ];
  assert.deepEqual(shown(lanes()), [[['Bogotá', 30]], true]);

  await offers().saveLane({ origin: { name: 'Xanadú', radiusKm: 30 } });
  await server.setSwitches({ offline: false });
  await phone.until(() => !lanes().isWaiting);
  assert.equal(lanes().refusal.code, 'town_unknown');
  assert.deepEqual(shown(lanes()), [[['Bogotá', 30]], true]);
  assert.deepEqual(shown(await ana.ok.get('/lanes')), shown(lanes()));
});

test('a filtered list hears of a sheet whose one event describes another load', async (t) => {
  const { make, phone, signIn, offers } = await openLoadBoard(t);
  await signIn();
  await offers().changeSearch({ origin: { name: 'Cali' } });
  const loads = [loadRow(make), loadRow(make, { originCity: 'Cali' })];
  await (await make.agent()).ok.post('/ops/offers/import', sheetForm(csvOf(loads)));
  await phone.until(selectHasNewOffers);
  assert.deepEqual(
    phone.state.offers.news.map(({ originKey }) => originKey),
    ['bogota'],
  );
});

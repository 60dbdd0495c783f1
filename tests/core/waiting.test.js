import assert from 'node:assert/strict';
import { test } from 'node:test';

import { receiptOf } from '@freight/domain/receipt';
import { staysOf } from '@freight/domain/waiting/stays';

import { selectTripRefusals } from '../../mobile/app/services/features/trips/selectors.js';
import { selectUnmarkedArrival } from '../../mobile/app/services/features/waiting/selectors.js';
import { makeJpeg } from '../support/client.js';
import { startDrivingPhone } from '../support/drivingPhone.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { refuseSteps } from '../support/refusals.js';
import { driverOnTrip } from '../support/signedInPhone.js';
import { SITES } from '../support/sites.js';
import { MINUTE } from '../support/tracks.js';
import { waitFor } from '../support/waitFor.js';

const { server, make, agent } = await startMarketplace();
const { clock } = server;

test('marks and a receipt made offline, on a slow clock, arrive with their true times', async (t) => {
  const now = () => clock.now() - 3 * HOUR;
  const { phone, service, onServer } = await driverOnTrip(t, make, 'loading', { now });
  const mark = (kind) => phone.commands.trips.mark(service.id, kind);
  const receipt = { receiverName: 'Nubia Cárdenas', remarks: 'Faltan 2 atados' };
  phone.setOffline(true);

  await phone.photograph(service, 'loading');
  await phone.tap(service, 'in_transit');
  clock.advance(9 * HOUR);
  await Promise.all([mark('arrived_delivery'), mark('arrived_delivery')]);
  clock.advance(5 * HOUR);
  await phone.restart();
  assert.equal(staysOf(phone.trip(service), clock.now())[1].overMinutes, 60);
  await phone.photograph(service, 'delivery');
  const document = { ...phone.snap(makeJpeg()), receipt };
  await phone.commands.trips.addPhoto(service.id, 'delivery_document', document);
  await phone.tap(service, 'delivered');

  phone.link.intercept = ({ path }) => (path.endsWith('/marks') ? { status: 500 } : undefined);
  phone.setOffline(false);
  await waitFor(() => phone.trip(service).unsent === 1);
  assert.equal((await onServer()).status, 'delivered');
  phone.link.intercept = () => undefined;
  await phone.commands.outbox.retry();
  await phone.untilSent();

  const stored = await onServer();
  assert.equal(staysOf(stored)[1].minutes, 300);
  assert.deepEqual(receiptOf(stored), receipt);
});

test('a refused step sets aside the marks that follow it, and no others', async (t) => {
  const { phone, service, onServer } = await driverOnTrip(t, make, 'loading', { now: clock.now });
  phone.setOffline(true);
  await phone.commands.trips.mark(service.id, 'loading_started');
  await phone.photograph(service, 'loading');
  await phone.tap(service, 'in_transit');
  await phone.commands.trips.mark(service.id, 'arrived_delivery');
  phone.link.intercept = refuseSteps;
  phone.setOffline(false);
  await waitFor(() => phone.trip(service).unsent === 0);

  const [refused, ...others] = selectTripRefusals(phone.state);
  const setAside = refused.setAside.map(({ payload }) => payload.kind);
  assert.deepEqual([setAside, others], [['arrived_delivery'], []]);
  assert.deepEqual(
    (await onServer()).marks.map(({ kind }) => kind),
    ['loading_started'],
  );
  await phone.commands.trips.dismissRefusal(refused.id);
  assert.deepEqual(phone.state.outbox, []);
});

test('a truck that stops at the site is reminded to tap "arrived", with no signal', async (t) => {
  const { id, phone, drive } = await startDrivingPhone(t, server, make);
  const { deliverySite } = SITES;
  await agent.ok.patch(`/ops/offers/${phone.trip({ id }).offerId}`, { deliverySite });
  await waitFor(() => phone.trip({ id }).offer.deliverySite);
  phone.setOffline(true);
  function stand(minutes, kmShort) {
    const place = { lat: deliverySite.lat - kmShort / 111, lng: deliverySite.lng, accuracyM: 8 };
    const fixAt = (_, minute) => ({ ...place, time: clock.now() + (4 + minute) * MINUTE });
    return drive(Array.from({ length: minutes }, fixAt));
  }
  const reminder = () => phone.hardware.tray.get('arrivalReminder');

  await stand(8, 3);
  await stand(2, 0.2);
  assert.equal(selectUnmarkedArrival(phone.state), null);
  await stand(6, 0.2);
  await waitFor(reminder);
  assert.equal(reminder().title, 'Have you arrived at the delivery?');

  await phone.commands.trips.mark(id, 'arrived_delivery');
  assert.equal(selectUnmarkedArrival(phone.state), null);
  await waitFor(() => !reminder());
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { unacknowledgedChanges } from '../../mobile/app/services/features/trips/progress.js';
import {
  selectCancelledMeanwhile,
  selectChangedTrips,
  selectTripRefusals,
} from '../../mobile/app/services/features/trips/selectors.js';
import { startCrossedTrips } from '../support/crossedTrips.js';
import { driverOnTrip } from '../support/signedInPhone.js';

const { server, make, edit, offerOf } = await startCrossedTrips();

async function deliver(phone, service) {
  for (const kind of ['delivery', 'delivery_document']) await phone.photograph(service, kind);
  await phone.tap(service, 'delivered');
}

test('changes outlast steps and restarts, and an acknowledgement covers only those that were shown', async (t) => {
  const { phone, service, onServer } = await driverOnTrip(t, make, 'en_route_pickup');
  const unseen = () => unacknowledgedChanges(phone.trip(service));
  phone.setOffline(true);
  await edit(service, { destCity: 'Cali' });
  await edit(service, { payAmount: '2000000' });
  await phone.tap(service, 'loading');
  phone.setOffline(false);
  await phone.untilSent();
  phone.setOffline(true);
  await phone.restart();
  assert.equal(unseen().length, 2);

  await edit(service, { weightKg: 9000 });
  await phone.commands.trips.acknowledge(service.id, unseen()[1].id);
  assert.deepEqual(selectChangedTrips(phone.state), []);
  phone.setOffline(false);
  await phone.untilSent();
  assert.deepEqual(
    unseen().map(({ fields }) => Object.keys(fields)),
    [['weightKg']],
  );
  assert.deepEqual(
    (await onServer()).changes.map(({ awaitsDriver }) => awaitsDriver),
    [false, false, true],
  );
});

test('a delivery never reads as made under terms that the phone did not have', async (t) => {
  const { phone, service, onServer } = await driverOnTrip(t, make, 'in_transit');
  const shown = new Set();
  phone.core.store.subscribe(() => shown.add(phone.trip(service).offer.destCity));
  phone.setOffline(true);
  await edit(service, { destCity: 'Cali' });
  await deliver(phone, service);
  await edit(service, { destCity: 'Pasto' });
  phone.setOffline(false);
  await phone.untilSent();

  const { offer, unsettledSince } = await onServer();
  assert.deepEqual([[...shown], offer.destCity], [['Medellín'], 'Medellín']);
  assert.ok(unsettledSince);
});

test('steps that meet a cancellation are kept, and the driver is told once', async (t) => {
  const { phone, service, onServer } = await driverOnTrip(t, make, 'loading');
  phone.setOffline(true);
  await phone.photograph(service, 'loading');
  await phone.tap(service, 'in_transit');
  await deliver(phone, service);
  const tapsOf = ({ events }) => events.slice(3, 5).map(({ id, occurredAt }) => [id, occurredAt]);
  const taps = tapsOf(phone.trip(service));
  await make.cancelAsAgent(service);
  phone.setOffline(false);
  await phone.untilSent();
  await phone.restart();

  assert.deepEqual(tapsOf(await onServer()), taps);
  assert.deepEqual([phone.state.outbox, (await offerOf(service)).status], [[], 'taken']);
  assert.deepEqual(selectCancelledMeanwhile(phone.state), [phone.trip(service)]);
  await phone.commands.trips.dismissCancellation(service.id);
  assert.deepEqual(selectCancelledMeanwhile(phone.state), []);
});

test('a place is kept for an incident, and a refused photo takes none', async (t) => {
  const { phone, service } = await driverOnTrip(t, make, 'loading');
  await server.setSwitches({ refuse: true });
  await phone.photograph(service, 'loading');
  await phone.until((state) => selectTripRefusals(state)[0]);
  await server.setSwitches({ refuse: false });
  phone.setOffline(true);

  for (let count = 0; count < 7; count += 1) await phone.photograph(service, 'loading');
  await assert.rejects(phone.photograph(service, 'loading'), { code: 'photo_limit' });
  await phone.tap(service, 'in_transit');
  await phone.restart();
  await phone.photograph(service, 'incident');
  await deliver(phone, service);
  assert.equal(phone.trip(service).photos.filter(({ refusal }) => !refusal).length, 10);
});

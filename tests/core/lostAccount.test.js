import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  selectProfile,
  selectVehicles,
} from '../../mobile/app/services/features/accounts/selectors.js';
import { makeJpeg } from '../support/client.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { rememberRecords } from '../support/restorable.js';
import { phoneOf } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { server, make, agent } = await startMarketplace();

test('someone who signed up after the backup sets up again, and an agent puts their delivery back', async (t) => {
  const offer = await make.offer();
  const goBack = await rememberRecords(server);
  const authSubject = 'test:newcomer';
  const newcomer = { url: server.url, user: { authSubject } };
  const phone = await phoneOf(t, newcomer, { now: server.clock.now });
  const camera = { upload: () => phone.commands.media.keep(phone.snap(makeJpeg())) };
  const vehicleId = crypto.randomUUID();
  async function setUp() {
    const { save } = phone.commands.accounts;
    const id = phone.state.session.userId;
    await save({ kind: 'profile', id, values: await make.profileInput(camera) });
    const values = await make.vehicleInput(camera, { plate: 'NEW123', driverPhone: null });
    await save({ kind: 'vehicle', id: vehicleId, values });
    const isSaved = ({ status, pending }) => status === 'pending_review' && !pending;
    await make.approve(await waitFor(() => selectVehicles(phone.state).find(isSaved)));
  }

  await phone.commands.accounts.consent();
  await setUp();
  const request = { offerId: offer.id, offerVersion: offer.version, vehicleId };
  const service = await phone.commands.trips.accept(request);
  for (const status of ['en_route_pickup', 'loading']) await phone.tap(service, status);
  await phone.photograph(service, 'loading');
  await phone.tap(service, 'in_transit');
  await phone.commands.chat.send({ text: 'Salí' });
  await phone.untilSent();

  phone.setOffline(true);
  server.clock.advance(HOUR);
  await goBack();
  phone.setOffline(false);
  await phone.until(({ session }) => session.notice === 'refresh_unknown');
  await phone.core.signIn(authSubject);
  const { values, fields } = await waitFor(() => selectProfile(phone.state).refusal);
  assert.equal(values.fullName, 'Ana María Rojas');
  assert.match(fields.licencePhotoId, /Take it again/);
  await setUp();
  for (const kind of ['delivery', 'delivery_document']) await phone.photograph(service, kind);
  await phone.tap(service, 'delivered');

  const { userId } = phone.state.session;
  await agent.ok.post(`/ops/unplaced/${service.id}/reinstate`, { userId });
  await phone.until(({ outbox }) => outbox.length === 0);
  const { status, driverId, photos } = await agent.ok.get(`/services/${service.id}`);
  assert.deepEqual([status, driverId, photos.length], ['delivered', userId, 3]);
  const { items } = await agent.ok.get(`/ops/threads/${userId}/messages`);
  assert.deepEqual(
    items.map(({ text }) => text),
    ['Salí'],
  );
});

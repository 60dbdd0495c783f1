import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectWay } from '../../mobile/app/services/features/roadside/ways.js';
import { isPinned } from '../../mobile/app/services/kernel/media/slice.js';
import { startDrivingPhone } from '../support/drivingPhone.js';
import { startMarketplace } from '../support/marketplace.js';
import { driverOnTrip } from '../support/signedInPhone.js';
import { SITES } from '../support/sites.js';
import { MINUTE } from '../support/tracks.js';
import { waitFor } from '../support/waitFor.js';

const { server, make, agent } = await startMarketplace();
const attach = ({ id }, mediaIds) => agent.ok.post(`/ops/services/${id}/manifest`, { mediaIds });

test('the manifest opens offline after a restart and an emptied cache, and goes with the service', async (t) => {
  const { driver, service, phone } = await driverOnTrip(t, make, 'assigned');
  const pages = [await agent.upload(), await agent.upload()];
  phone.link.intercept = ({ path }) => (path.endsWith(pages[0]) ? { status: 503 } : undefined);
  await attach(service, pages);
  await phone.until((state) => isPinned(state, pages[1]));
  phone.link.intercept = () => {};
  await phone.until((state) => isPinned(state, pages[0]));

  const { keptFiles, cachedFiles } = phone.hardware;
  phone.setOffline(true);
  cachedFiles.clear();
  await phone.restart();
  for (const page of pages) {
    const bytes = await agent.ok.get(`/media/${page}`);
    assert.ok(await phone.commands.media.uriOf(page));
    assert.deepEqual(keptFiles.get(page), bytes);
  }

  await make.driveTo(driver, service, 'delivered');
  phone.setOffline(false);
  await waitFor(() => keptFiles.size === 0);
});

test('a phone in a pocket fetches a new address and the manifest before the signal ends', async (t) => {
  const trip = await startDrivingPhone(t, server, make);
  const { phone } = trip;
  phone.setActive(false);
  await phone.restart();
  const page = await agent.upload();
  await attach(trip, [page]);
  await agent.ok.patch(`/ops/offers/${phone.trip(trip).offerId}`, SITES);
  assert.deepEqual(phone.trip(trip).manifestPages, []);

  await trip.drive(trip.road(2, 10 * MINUTE));
  await phone.until((state) => isPinned(state, page));
  assert.deepEqual(phone.trip(trip).offer.deliverySite, SITES.deliverySite);
});

test('the way to the pickup stays on the phone', async (t) => {
  const trip = await startDrivingPhone(t, server, make, { status: 'en_route_pickup' });
  const { phone, id } = trip;
  await trip.drive(trip.road(2, 30 * MINUTE));
  await trip.reconnect();
  await phone.commands.roadside.loadWay(id);
  phone.setOffline(true);
  await phone.restart();
  assert.deepEqual(
    selectWay(phone.state, id),
    (await agent.ok.get(`/services/${id}/arrival`)).line,
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { selectMessages } from '../../mobile/app/services/features/chat/selectors.js';
import { makeJpeg } from '../support/client.js';
import { DAY, HOUR } from '../support/fixtures.js';
import { queuedAbout, startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';
import { rememberRecords } from '../support/restorable.js';
import { driverOnTrip, phoneOf } from '../support/signedInPhone.js';
import { northbound, storedPings } from '../support/tracks.js';
import { waitFor } from '../support/waitFor.js';

const { server, make, agent } = await startMarketplace();
const { clock } = server;
const onServerTime = { now: clock.now };

const rowsIn = ({ hardware }, table) => hardware.database.all(`SELECT * FROM ${table}`);
const untilDrained = (phone) =>
  waitFor(() => phone.state.outbox.length + rowsIn(phone, 'pings').length === 0);
const caseOf = async ({ id }) =>
  (await agent.ok.get('/ops/unplaced')).items.find((one) => one.id === id);

async function withPhone(t) {
  const driver = await make.driverWithTruck();
  const phone = await phoneOf(t, driver, onServerTime);
  const accept = ({ id, version }) =>
    phone.commands.trips.accept({
      offerId: id,
      offerVersion: version,
      vehicleId: driver.vehicle.id,
    });
  return { driver, phone, accept };
}

async function load(phone, service) {
  await phone.tap(service, 'en_route_pickup');
  await waitFor(() => phone.hardware.gps.isStarted);
  for (const fix of northbound({
    startAt: clock.now() + 1000,
    count: 5,
    everyMs: 60_000,
    kmh: 60,
  })) {
    clock.set(fix.time);
    await phone.hardware.gps.deliver([fix]);
  }
  await phone.tap(service, 'loading');
  await phone.photograph(service, 'loading');
  await phone.tap(service, 'in_transit');
}

async function deliver(phone, service) {
  for (const kind of ['delivery', 'delivery_document']) await phone.photograph(service, kind);
  await phone.tap(service, 'delivered');
}

/** Takes a backup. Returns `restore(phone, meanwhile?)`, after which the phone has noticed. */
async function backUp() {
  const goBack = await rememberRecords(server);
  return async (phone, meanwhile) => {
    phone.setActive(true);
    await untilDrained(phone);
    phone.setOffline(true);
    clock.advance(HOUR);
    await goBack();
    await meanwhile?.();
    const squaredAt = () =>
      JSON.parse(rowsIn(phone, "records WHERE kind = 'serverTime'")[0].body).squaredAt;
    const before = squaredAt();
    phone.setOffline(false);
    await waitFor(() => squaredAt() > before || phone.state.session.notice);
  };
}

/** What money and disputes hang on. */
async function recordOf({ id }) {
  const { status, acceptedAt, offer, events, photos } = await agent.ok.get(`/services/${id}`);
  const timed = ({ id, at, isDoubtful }) => ({ id, at, isDoubtful });
  return {
    ...{
      status,
      acceptedAt,
      pay: offer.payAmount,
      events: events.map(timed),
      photos: photos.map(timed),
    },
    jpegs: await Promise.all(photos.map(({ mediaId }) => agent.ok.get(`/media/${mediaId}`))),
    pings: (await storedPings(agent, id)).map((ping) => [ping.id, ping.recordedAt]),
    km: (await agent.ok.get(`/services/${id}/track`)).distanceKm,
  };
}

test('deliveries that a restore lost come back whole, also one accepted after the backup', async (t) => {
  const { phone, accept } = await withPhone(t);
  const [first, offer] = [await accept(await make.offer()), await make.offer()];
  const restore = await backUp();
  await load(phone, first);
  await deliver(phone, first);
  await untilDrained(phone);
  const second = await accept(offer);
  await load(phone, second);
  await deliver(phone, second);
  await untilDrained(phone);
  const before = await Promise.all([first, second].map(recordOf));
  assert.deepEqual([before[1].pings.length, before[1].jpegs.length], [5, 3]);

  phone.hardware.cachedFiles.clear();
  await phone.restart();
  const shown = new Set();
  phone.core.store.subscribe(() =>
    [first, second].forEach((trip) => shown.add(phone.trip(trip)?.status)),
  );
  for (const wait of [3 * DAY, 0]) {
    await restore(phone, () => clock.advance(wait));
    await untilDrained(phone);
    assert.deepEqual(await Promise.all([first, second].map(recordOf)), before);
  }
  assert.deepEqual([...shown], ['delivered']);
  assert.equal((await agent.ok.get('/ops/summary')).unplaced, 0);
});

test('a conversation comes back with support’s replies, ahead of what was written since', async (t) => {
  const { driver, phone } = await withPhone(t);
  const thread = `/ops/threads/${driver.id}/messages`;
  const texts = (messages) => messages.map(({ text, fromAgent }) => [text, fromAgent]);
  const restore = await backUp();
  const jpeg = makeJpeg();
  const mediaId = await phone.commands.media.keep(phone.snap(jpeg));
  await phone.commands.chat.send({ text: 'Pinché', mediaIds: [mediaId] });
  await phone.untilSent();
  await agent.ok.post(thread, { id: randomUUID(), text: 'Va una grúa' });
  await phone.until((state) => selectMessages(state).length === 2);

  await restore(phone, () => phone.commands.chat.send({ text: 'Gracias' }));
  await untilDrained(phone);
  const expected = [
    ['Pinché', false],
    ['Va una grúa', true],
    ['Gracias', false],
  ];
  const { items } = await agent.ok.get(thread);
  assert.deepEqual(texts(items), expected);
  assert.deepEqual(await agent.ok.get(`/media/${mediaId}`), jpeg);
  await phone.commands.refresh('chat');
  assert.deepEqual(texts(selectMessages(phone.state)), expected);
  await assertRefused(
    driver.post('/chat/replies', { ...items[1], id: 'x', text: 'Te pagamos el doble' }),
    404,
    'not_found',
  );
});

test('a second phone notices that a message has come back under its old number', async (t) => {
  const { driver, phone } = await withPhone(t);
  const message = { id: randomUUID(), threadId: driver.id, text: 'Llegué' };
  const write = () => driver.ok.post('/chat/messages', message);
  const restore = await backUp();
  await write();
  await phone.commands.refresh('chat');

  let again;
  await restore(phone, async () => (again = await write()));
  await phone.until((state) => selectMessages(state)[0]?.sentAt === again.sentAt);
});

test('a load published after the backup goes on, and an agent puts it back', async (t) => {
  const { driver, phone, accept } = await withPhone(t);
  const restore = await backUp();
  const service = await accept(await make.offer({ payAmount: '3100000' }));
  await load(phone, service);
  await restore(phone);
  await deliver(phone, service);
  await phone.commands.chat.send({ text: 'Entregado', serviceId: service.id });
  await phone.until(({ outbox }) => outbox.every((entry) => entry.isHandedOver));
  assert.equal(phone.trip(service).status, 'delivered');

  const { copies, entries, hasService } = await caseOf(service);
  assert.deepEqual(
    [hasService, copies[0].reason, entries.length],
    [false, 'The offer was published after the backup', 7],
  );
  for (const id of entries.flatMap((entry) => entry.mediaIds)) await agent.ok.get(`/media/${id}`);

  const url = `/ops/unplaced/${service.id}/reinstate`;
  await assertInvalid(agent.post(url, { userId: driver.id, shipperPhone: '12' }), 'shipperPhone');
  for (let click = 0; click < 2; click += 1) await agent.ok.post(url, { userId: driver.id });
  await untilDrained(phone);
  const { status, acceptedAt, pay, jpegs, pings } = await recordOf(service);
  assert.deepEqual(
    [status, acceptedAt, pay, jpegs.length, pings.length],
    ['delivered', service.acceptedAt, '3100000', 3, 5],
  );
  assert.equal(await caseOf(service), undefined);
});

test('a load that another truck took after the restore is left to an agent', async (t) => {
  const [{ driver, phone, accept }, rival, offer] = await Promise.all([
    withPhone(t),
    make.driverWithTruck(),
    make.offer(),
  ]);
  const restore = await backUp();
  const service = await accept(offer);
  await load(phone, service);
  await deliver(phone, service);
  await restore(phone, () => make.tryAccept(rival, offer));
  await phone.until(({ outbox }) => outbox.every((entry) => entry.isHandedOver));

  const { copies, lastReceivedAt } = await caseOf(service);
  assert.equal(copies[0].reason, 'Offer already taken');
  assert.deepEqual(await queuedAbout(agent, service.id), ['unplaced']);
  const url = `/ops/unplaced/${service.id}`;
  await assertRefused(agent.post(`${url}/reinstate`, { userId: driver.id }), 409, 'offer_taken');
  await agent.ok.post(`${url}/close`, { lastReceivedAt });
  await untilDrained(phone);
  await phone.until(() => !phone.trip(service));
  await waitFor(() => phone.hardware.notifications.some(({ title }) => /cancelled/i.test(title)));
});

test('a service whose case is closed early leaves the phone after its proof, and the driver is told', async (t) => {
  const { phone, accept } = await withPhone(t);
  const restore = await backUp();
  const service = await accept(await make.offer());
  let timesShown = 0;
  phone.link.intercept = ({ path }) => {
    if (path.endsWith('/copy')) timesShown += 1;
    return path === '/unplaced' ? 'dropRequest' : undefined;
  };
  await restore(phone, () => load(phone, service));

  const { lastReceivedAt } = await waitFor(() => caseOf(service));
  timesShown = 0;
  await agent.ok.post(`/ops/unplaced/${service.id}/close`, { lastReceivedAt });
  await waitFor(() => phone.hardware.notifications.some(({ title }) => /cancelled/i.test(title)));
  await waitFor(() => timesShown > 0);
  assert.ok(phone.trip(service));

  phone.link.intercept = () => {};
  await phone.until(() => !phone.trip(service));
  const { entries } = await caseOf(service);
  assert.equal(entries.flatMap((entry) => entry.mediaIds).length, 1);
});

test('an agent is shown a change of pay that the restore undid', async (t) => {
  const { phone, service } = await driverOnTrip(t, make, 'assigned', onServerTime);
  const restore = await backUp();
  await agent.ok.patch(`/ops/offers/${service.offerId}`, { payAmount: '2900000' });
  await phone.until(() => phone.trip(service).offer.payAmount === '2900000');
  await restore(phone);

  const { hasService, copies } = await waitFor(() => caseOf(service));
  assert.deepEqual([hasService, copies[0].offer.payAmount], [true, '2900000']);
  await phone.until(() => phone.trip(service).offer.payAmount === '2500000');
});

test('a phone that signed in after the backup gives back once it has signed in again', async (t) => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver);
  const restore = await backUp();
  const phone = await phoneOf(t, driver, onServerTime);
  await load(phone, service);
  await deliver(phone, service);
  await untilDrained(phone);
  const before = await recordOf(service);

  await restore(phone);
  assert.equal(phone.state.session.notice, 'refresh_unknown');
  await phone.core.signIn(driver.user.authSubject);
  await waitFor(async () => (await recordOf(service)).status === 'delivered');
  await untilDrained(phone);
  assert.deepEqual(await recordOf(service), before);
});

test('a sign-out made offline ends the token on reconnecting, and keeps nothing that signs in', async (t) => {
  const { driver, phone } = await withPhone(t);
  const { refreshToken } = phone.hardware.keychain;
  const refresh = (token) => server.anonymous.post('/auth/refresh', { refreshToken: token });
  phone.setOffline(true);
  const keptAtSignIn = new Set();
  phone.core.store.subscribe(
    () => phone.state.session.status === 'signedOut' && keptAtSignIn.add(phone.hardware.keychain),
  );
  await phone.core.signOut();
  assert.deepEqual([...keptAtSignIn], [null]);
  await phone.restart();

  const [{ token }] = rowsIn(phone, 'signOuts');
  assert.ok(phone.hardware.keychain === null && !token.includes(driver.id));
  assert.deepEqual(
    [(await refresh(token)).status, (await refresh(refreshToken)).status],
    [401, 200],
  );
  phone.setOffline(false);
  await waitFor(() => rowsIn(phone, 'signOuts').length === 0);
  await assertRefused(refresh(refreshToken), 401, 'refresh_refused');
});

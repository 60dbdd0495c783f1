import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { replyTo } from '../support/chat.js';
import { FROM_CALI } from '../support/loadBoard.js';
import { startMarketplace } from '../support/marketplace.js';
import { csvOf, manyLoads, sheetForm } from '../support/sheets.js';
import { phoneOf } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { make, agent } = await startMarketplace();

const shownOn = (phone) =>
  phone.hardware.notifications.map(({ title, body }) => `${title} | ${body}`);
const untilCount = (phone, count) => waitFor(() => shownOn(phone).length >= count);
const poll = (phone) => phone.commands.refresh('notifications');
const named = ({ number }) => `Bogotá to Medellín · Load #${number}`;
const lastTarget = (phone) => phone.hardware.notifications.at(-1).data.target;

test('review results, changes to a service and replies each show once', async (t) => {
  const ana = await make.driverWithTruck();
  const service = await make.service(ana);
  const [vehicle, trailer] = [await make.vehicle(ana), await make.trailer(ana)];
  const phone = await phoneOf(t, ana);
  const heard = [];
  phone.commands.notifier.onNotification(({ kind }) => heard.push(kind));
  const rejection = { status: 'rejected', rejectReason: 'Blurred card', version: trailer.version };
  const cancellation = { id: randomUUID(), note: 'No cargo', reopen: false };
  const manifest = { mediaIds: [await agent.upload()] };
  const ofService = { screen: 'TripDetail', params: { serviceId: service.id } };

  const events = [
    [() => make.approve(vehicle), { screen: 'Vehicles' }],
    [() => agent.ok.post(`/ops/trailers/${trailer.id}/review`, rejection), { screen: 'Vehicles' }],
    [() => agent.ok.patch(`/ops/offers/${service.offerId}`, { payAmount: '2600000' }), ofService],
    [() => agent.ok.post(`/ops/services/${service.id}/manifest`, manifest), ofService],
    [() => agent.ok.post(`/ops/services/${service.id}/cancel`, cancellation), ofService],
    [() => replyTo(agent, ana, 'On our way'), { screen: 'Chat' }],
  ];
  for (const [index, [cause, target]] of events.entries()) {
    await cause();
    await untilCount(phone, index + 1);
    assert.deepEqual(lastTarget(phone), target);
  }
  await poll(phone);
  await phone.restart();
  await poll(phone);

  assert.deepEqual(shownOn(phone), [
    `Vehicle ${vehicle.plate} approved | It can now be used to take offers.`,
    `Trailer ${trailer.plate} rejected | Blurred card`,
    `Your service has changed | ${named(service.offer)}`,
    `Your manifest is ready | ${named(service.offer)}`,
    `Your service was cancelled | ${named(service.offer)}`,
    'Andrea from support replied | On our way',
  ]);
  assert.equal(heard.length, 6);
});

test('a hired driver hears of a service taken for them; the owner who took it does not', async (t) => {
  const { owner, driver } = await make.ownerAndDriver();
  const offer = await make.offer();
  const [owners, drivers] = [await phoneOf(t, owner), await phoneOf(t, driver)];
  await make.tryAccept(owner, offer);
  await untilCount(drivers, 1);
  await poll(owners);
  assert.deepEqual(shownOn(drivers), [`You have a new service | ${named(offer)}`]);
  assert.deepEqual(shownOn(owners), []);
});

test('a sheet of loads is one notification', async (t) => {
  const ana = await make.driverWithTruck(undefined, { bodyType: 'dump' });
  const phone = await phoneOf(t, ana, { timing: { offerBurst: 10 } });
  const loads = manyLoads(make, 60, { requiredBodyType: 'dump' });
  await agent.ok.post('/ops/offers/import', sheetForm(csvOf(loads)));
  await untilCount(phone, 1);
  await poll(phone);
  assert.equal(shownOn(phone).length, 1);
  assert.match(shownOn(phone)[0], /^60 new offers/);
});

test('a matching offer is announced by its socket event, and opens that offer', async (t) => {
  const ana = await make.driverWithTruck(undefined, { bodyType: 'van' });
  const phone = await phoneOf(t, ana, { timing: { offerBurst: 10 } });
  await make.offer({ requiredBodyType: 'tanker' });
  const offer = await make.offer({ requiredBodyType: 'van' });
  await untilCount(phone, 1);
  assert.deepEqual(shownOn(phone), [`New offer for your vehicle | ${named(offer)} · $2,500,000`]);
  assert.deepEqual(lastTarget(phone), { screen: 'OfferDetail', params: { offerId: offer.id } });
});

test('a burst of offers is one notification', async (t) => {
  const phone = await phoneOf(t, await make.driverWithTruck(), { timing: { offerBurst: 600_000 } });
  for (let count = 0; count < 11; count += 1) await make.offer();
  const latest = await make.offer();
  await poll(phone);
  assert.deepEqual(shownOn(phone), [
    `12 new offers for your vehicles | ${named(latest)} · $2,500,000, and more`,
  ]);
  assert.deepEqual(lastTarget(phone), { screen: 'Offers' });
});

test('old news is not shown at the first sign-in, but what came while closed is', async (t) => {
  const ana = await make.driverWithTruck();
  await make.offer();
  await replyTo(agent, ana, 'Old');
  const phone = await phoneOf(t, ana);
  assert.deepEqual(shownOn(phone), []);

  phone.kill();
  await replyTo(agent, ana, 'New');
  await phone.launch();
  await untilCount(phone, 1);
  const heard = [];
  phone.commands.notifier.onNotification(({ body }) => heard.push(body));
  await waitFor(() => heard.length > 0);
  assert.deepEqual([shownOn(phone), heard], [['Andrea from support replied | New'], ['New']]);
});

test('nothing shows for the screen in view, unless the app is in the background', async (t) => {
  const ana = await make.person();
  const phone = await phoneOf(t, ana);
  phone.commands.notifier.setScreenInView({ screen: 'Chat' });
  await replyTo(agent, ana, 'Seen');
  await poll(phone);
  assert.deepEqual(shownOn(phone), []);

  phone.setActive(false);
  await replyTo(agent, ana, 'Unseen');
  await untilCount(phone, 1);
  assert.deepEqual([...phone.hardware.tray.keys()], ['chat']);
  phone.setActive(true);
  await waitFor(() => phone.hardware.tray.size === 0);
});

test('Offers holds back a notice only when its search has room for the offers', async (t) => {
  const phone = await phoneOf(t, await make.driverWithTruck(), { timing: { offerBurst: 600_000 } });
  const { notifier, offers } = phone.commands;
  async function noticesAfter(...published) {
    for (const terms of published) await make.offer(terms);
    await poll(phone);
    return shownOn(phone).length;
  }
  notifier.setScreenInView({ screen: 'Offers' });
  assert.equal(await noticesAfter({}, FROM_CALI), 0);

  await offers.changeSearch({ origin: { name: 'Cali' } });
  assert.equal(await noticesAfter(FROM_CALI), 0);
  assert.equal(await noticesAfter({}, FROM_CALI), 1);
  assert.equal(await noticesAfter({}), 2);
  notifier.setScreenInView({ screen: 'Offers' });
  await offers.changeSearch({ origin: { name: 'Bogotá' } });
  assert.deepEqual([...phone.hardware.tray.keys()], ['offers']);
  notifier.setScreenInView({ screen: 'Offers' });
  await waitFor(() => phone.hardware.tray.size === 0);
});

test('a load that is too heavy is announced, but not as one for the user’s vehicle', async (t) => {
  const phone = await phoneOf(t, await make.driverWithTruck(), { timing: { offerBurst: 600_000 } });
  const heavy = { weightKg: 30_000, payAmount: '7000000' };
  const offers = [];
  for (const burst of [[heavy], [heavy, heavy], [{}, heavy]]) {
    for (const terms of burst) offers.push(await make.offer(terms));
    await poll(phone);
  }
  assert.deepEqual(shownOn(phone), [
    `New offer, above your capacity | ${named(offers[0])} · 30,000 kg · $7,000,000`,
    `2 new offers, above your capacity | ${named(offers[2])} · 30,000 kg · $7,000,000, and more`,
    `2 new offers, 1 within your capacity | ${named(offers[3])} · $2,500,000, and more`,
  ]);
});

test('a background start has no socket, and polls at most once a minute', async (t) => {
  const ana = await make.person();
  const phone = await phoneOf(t, ana);
  phone.setActive(false);
  await phone.restart();
  await replyTo(agent, ana, 'First');
  await phone.commands.notifier.pollIfDue();
  await replyTo(agent, ana, 'Second');
  await phone.commands.notifier.pollIfDue();
  assert.deepEqual(shownOn(phone), ['Andrea from support replied | First']);

  phone.hardware.now = () => Date.now() + 60_000;
  await phone.commands.notifier.pollIfDue();
  assert.equal(shownOn(phone)[1], 'Andrea from support replied | Second');
});

test('sign-out empties the tray, and a tap meant for one account does nothing in the next', async (t) => {
  const [ana, luis] = [await make.person(), await make.person()];
  const phone = await phoneOf(t, ana);
  await replyTo(agent, ana, 'For Ana');
  await untilCount(phone, 1);
  await phone.core.signOut();
  assert.equal(phone.hardware.tray.size, 0);

  await phone.core.signIn(luis.user.authSubject);
  const opened = [];
  phone.commands.notifier.onTap((target) => opened.push(target));
  phone.hardware.events.emit('tap', phone.hardware.notifications[0].data);
  phone.hardware.events.emit('tap', { userId: luis.id, target: { screen: 'Vehicles' } });
  assert.deepEqual(opened, [{ screen: 'Vehicles' }]);
});

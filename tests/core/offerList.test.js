import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  selectHasNewOffers,
  selectOfferList,
} from '../../mobile/app/services/features/offers/slice.js';
import { HOUR } from '../support/fixtures.js';
import { FROM_CALI, openLoadBoard } from '../support/loadBoard.js';
import { waitFor } from '../support/waitFor.js';

test('pages add up to every offer once, in order, and a refresh keeps them all', async (t) => {
  const { make, phone, signIn, offers, listed } = await openLoadBoard(t);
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

test('a page that a refresh has overtaken is asked for again from the new end', async (t) => {
  const { make, phone, signIn, offers, listed, holdNextReply } = await openLoadBoard(t);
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

test('a slow answer neither delays nor replaces a newer search', async (t) => {
  const { make, phone, signIn, offers, listed, holdNextReply } = await openLoadBoard(t);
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

test('a taken offer leaves the list, and a slow answer does not bring it back', async (t) => {
  const { make, phone, signIn, listed, holdNextReply } = await openLoadBoard(t);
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

test('a new offer is announced without moving the list, unless its body type is filtered out', async (t) => {
  const { make, phone, signIn, offers, listed } = await openLoadBoard(t);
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

test('offer hints stop for a trip, also after a reconnection, and the list catches up at its end', async (t) => {
  const { server, make, ana, phone, signIn, listed } = await openLoadBoard(t);
  const trip = await make.service(ana, 'en_route_pickup');
  await ana.signInAgain();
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

test('an edit reaches a loaded list without a request, and moves offers into and out of its search', async (t) => {
  const { make, phone, signIn, offers, listed, holdNextReply } = await openLoadBoard(t);
  const agent = await make.agent();
  const edit = ({ id }, terms) => agent.ok.patch(`/ops/offers/${id}`, terms);
  const pay = () => selectOfferList(phone.state).offers[0]?.payAmount;
  const offer = await make.offer();
  await signIn();
  await offers().changeSearch({ origin: { name: 'Bogotá' }, fitsMyVehicles: true });

  const asked = () => phone.link.requests.filter(({ path }) => path.startsWith('/offers')).length;
  const askedBefore = asked();
  const heavy = await make.offer({ weightKg: 30_000 });
  await make.offer(FROM_CALI);
  await edit(offer, { payAmount: '2100000' });
  await waitFor(() => pay() === '2100000');
  assert.deepEqual([selectHasNewOffers(phone.state), asked()], [false, askedBefore]);

  const slow = holdNextReply(/^\/offers/);
  const refreshing = phone.commands.refresh('offers');
  await waitFor(() => slow.isWritten);
  await edit(offer, { payAmount: '2200000' });
  await waitFor(() => pay() === '2200000');
  slow.release();
  await refreshing;
  assert.equal(pay(), '2200000');

  await edit(offer, { weightKg: 12_000 });
  await waitFor(() => listed().length === 0);
  await edit(heavy, { weightKg: 9000 });
  await phone.until(selectHasNewOffers);
  await edit(heavy, { status: 'withdrawn' });
  await phone.until((state) => !selectHasNewOffers(state));
});

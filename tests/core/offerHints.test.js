import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectOffer, selectOfferList } from '../../mobile/app/services/features/offers/slice.js';
import { FROM_CALI } from '../support/loadBoard.js';
import { startMarketplace } from '../support/marketplace.js';
import { phoneOf } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { server, make, agent } = await startMarketplace();
const edit = ({ id }, changes) => agent.ok.patch(`/ops/offers/${id}`, changes);
const withdraw = (offer) => edit(offer, { status: 'withdrawn' });

test('a phone hears only of the offers that change its list, its detail or its notices', async (t) => {
  const ana = await make.driverWithTruck();
  const tanker = { ...FROM_CALI, requiredBodyType: 'tanker' };
  const [listed, opened] = [await make.offer(FROM_CALI), await make.offer(tanker)];
  const phone = await phoneOf(t, ana);
  await phone.commands.offers.changeSearch({ origin: { name: 'Cali' }, fitsMyVehicles: true });
  assert.equal(selectOfferList(phone.state).offers.length, 1);
  phone.commands.offers.watch(opened.id);
  const [socket] = server.context.realtime.io.sockets.sockets.values();
  await waitFor(() => socket.data.interest?.offerIds.includes(opened.id));
  const heard = [];
  socket.onAnyOutgoing((event, { id }) => heard.push([event, id]));

  await withdraw(await make.offer(tanker));
  const elsewhere = await make.offer();
  await edit(elsewhere, { payAmount: '3000000' });
  await withdraw(elsewhere);
  await edit(listed, { weightKg: 30_000 });
  await withdraw(listed);
  await withdraw(opened);

  assert.deepEqual(heard, [
    ['offer:published', elsewhere.id],
    ['offer:changed', listed.id],
    ['offer:closed', opened.id],
  ]);
  await phone.until((state) => selectOffer(state, opened.id)?.status === 'withdrawn');
  assert.deepEqual(selectOfferList(phone.state).offers, []);
});

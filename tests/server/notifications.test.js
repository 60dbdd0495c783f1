import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { placeKey } from '@freight/domain/typed';
import { eq } from 'drizzle-orm';
import { notifications } from '../../server/db/schema/notifications.js';
import { offers } from '../../server/db/schema/offers.js';
import { transact } from '../../server/platform/database/transact.js';
import { recordNotification } from '../../server/subjects/notifications/record.js';
import { needsPostgres } from '../support/database.js';
import { startMarketplace } from '../support/marketplace.js';

const { server, make, agent } = await startMarketplace();

/** Returns a function that gives the user's news since it was last called. */
async function follow(user) {
  let { checkpoint } = await user.ok.get('/notifications');
  return async () => {
    const feed = await user.ok.get(`/notifications?since=${checkpoint}`);
    checkpoint = feed.checkpoint;
    return feed;
  };
}

const kindsOf = (feed) => feed.items.map((item) => item.kind);
const textsOf = (feed) => feed.items.map((item) => item.data.text);
const record = (tx, user, text) =>
  recordNotification(tx, server.context, {
    userIds: [user.id],
    kind: 'support_reply',
    data: { seq: 1, senderName: null, text },
  });
const reply = (user, text) =>
  agent.ok.post(`/ops/threads/${user.id}/messages`, { id: randomUUID(), text });

test('news is given once, and only to its user', async () => {
  const [ana, stranger] = await Promise.all([make.person(), make.person()]);
  const news = await follow(ana);
  const { id, plate } = await make.approvedVehicle(ana);

  const { items, bodyTypes } = await news();
  assert.deepEqual(
    items.map(({ kind, data }) => ({ kind, data })),
    [{ kind: 'vehicle_reviewed', data: { id, plate, status: 'approved', rejectReason: null } }],
  );
  assert.deepEqual(bodyTypes, ['flatbed']);
  assert.deepEqual(kindsOf(await news()), []);
  assert.deepEqual(kindsOf(await stranger.ok.get('/notifications')), []);
});

test('new offers are counted for the user’s approved body types, while they are open', async () => {
  const ana = await make.driverWithTruck();
  await make.vehicle(ana, { bodyType: 'tanker' });
  await make.offer();
  const news = await follow(ana);

  await make.offer();
  server.clock.advance(1000);
  const latest = await make.offer({ destCity: 'Cali' });
  await make.offer({ requiredBodyType: 'tanker' });
  await agent.ok.patch(`/ops/offers/${(await make.offer()).id}`, { status: 'withdrawn' });

  assert.deepEqual((await news()).newOffers, {
    ...{ count: 2, offerId: latest.id, number: latest.number },
    ...{ originCity: 'Bogotá', destCity: 'Cali' },
    ...{ payAmount: '2500000', currency: 'COP', requiredBodyType: 'flatbed' },
    ...{ fitCount: 2, weightKg: 8000, pickupFrom: latest.pickupFrom },
    ...{ originLat: latest.originLat, originLng: latest.originLng },
    ...{ originKey: placeKey('Bogotá'), originDepartmentKey: placeKey(latest.originDepartment) },
    ...{ destKey: placeKey('Cali'), destDepartmentKey: null },
  });
  assert.equal((await news()).newOffers, null);
});

test('publishing an offer writes nothing for the users that it suits', async () => {
  await make.driverWithTruck();
  const countRows = () => server.context.db.$count(notifications);
  const rows = await countRows();
  await make.offer();
  assert.equal(await countRows(), rows);
});

test('only the latest reply is news, and not once it has been read', async () => {
  const ana = await make.person();
  await reply(ana, 'One');
  await reply(ana, 'Two');
  const { items } = await ana.ok.get('/notifications');
  assert.deepEqual(
    items.map((item) => item.data.text),
    ['Two'],
  );
  await ana.ok.post('/chat/read', { seq: 2 });
  assert.deepEqual(kindsOf(await ana.ok.get('/notifications')), []);
});

test('the pages of one reading stop at its checkpoint, and the next reading goes on from there', async () => {
  const ana = await make.person();
  async function add(text) {
    server.clock.advance(1000);
    await transact(server.context, (tx) => record(tx, ana, text));
  }
  for (const text of 'abc') await add(text);
  const { checkpoint, nextCursor, items } = await ana.ok.get('/notifications?limit=2');
  await add('d');

  const rest = await ana.ok.get(`/notifications?limit=2&until=${checkpoint}&cursor=${nextCursor}`);
  const next = await ana.ok.get(`/notifications?since=${checkpoint}`);
  assert.deepEqual([{ items }, rest, next].map(textsOf), [['a', 'b'], ['c'], ['d']]);
});

test('a checkpoint that is not one is refused', async () => {
  const ana = await make.person();
  for (const since of ['yesterday', '9:1:', '0:0:']) {
    assert.equal((await ana.get(`/notifications?since=${since}`)).body.code, 'invalid_input');
  }
});

test('a notification or an offer that commits late is not skipped', needsPostgres, async () => {
  const ana = await make.driverWithTruck();
  const model = await make.offer();
  const news = await follow(ana);

  await transact(server.context, async (tx) => {
    await record(tx, ana, 'slow');
    await tx.insert(offers).values({ ...(await copyOfOffer(tx, model.id)), destCity: 'Pasto' });
    await transact(server.context, (other) => record(other, ana, 'quick'));
    await make.offer();
    const meanwhile = await news();
    assert.deepEqual([textsOf(meanwhile), meanwhile.newOffers.count], [['quick'], 1]);
  });

  const { newOffers, ...late } = await news();
  assert.deepEqual([textsOf(late), newOffers.count, newOffers.destCity], [['slow'], 1, 'Pasto']);
});

async function copyOfOffer(tx, id) {
  const [{ insertedIn, number, payPerKm, ...row }] = await tx
    .select()
    .from(offers)
    .where(eq(offers.id, id));
  return { ...row, id: randomUUID() };
}

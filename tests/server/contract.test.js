import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { CLIENT_EVENTS, SERVER_EVENTS } from '@freight/domain/contract/index';
import { getTableColumns, getTableName, is, sql } from 'drizzle-orm';
import { pgTable, PgTable, text } from 'drizzle-orm/pg-core';
import * as schema from '../../server/db/schema/index.js';
import { recordNotification } from '../../server/subjects/notifications/record.js';
import { signIn } from '../support/client.js';
import { fixturesFor } from '../support/fixtures.js';
import { PRODUCTION_ENV, startGoogle } from '../support/google.js';

const UNASKED = 'for the server alone';

// Every table gets a column, as from a later migration, before the server's queries are built.
// Two are spared, since they are written before a test can alter them.
const SPARED = [schema.meta, schema.serverRuns];
const tables = Object.values(schema).filter(
  (table) => is(table, PgTable) && !SPARED.includes(table),
);
for (const table of tables) {
  const { unasked } = pgTable(getTableName(table), { unasked: text('unasked').default(UNASKED) });
  table.unasked = getTableColumns(table).unasked = unasked;
}
const { startServer } = await import('../support/server.js');

/** A server that treats a breach as it would outside the tests. `logged()` takes those that it told. */
async function startLogging({ env, settings } = {}) {
  const lines = [];
  const column = sql.raw(`unasked text default '${UNASKED}'`);
  const server = await startServer({
    env,
    settings: { ...settings, logStream: { write: (line) => lines.push(JSON.parse(line)) } },
    failsOnBreach: false,
    async prepare({ db }) {
      for (const table of tables) await db.execute(sql`alter table ${table} add ${column}`);
    },
  });
  return { ...server, logged: () => lines.splice(0).map(({ breach, msg }) => breach ?? msg) };
}

/** Stores a notification with a field too many, and holds that neither event nor reply has it. */
async function assertExtraFieldIsDropped({ context }, user) {
  const socket = await user.connect();
  const data = { seq: 1, senderName: null, text: 'Hola' };
  const news = { userIds: [user.id], kind: 'support_reply', data: { ...data, extra: UNASKED } };
  (await recordNotification(context.db, context, news))();

  assert.deepEqual((await socket.waitFor('notification:new')).data, data);
  assert.deepEqual((await user.ok.get('/notifications')).items[0].data, data);
}

test('production sends only what is declared, and checks nothing', async (t) => {
  const google = await startGoogle();
  t.after(google.stop);
  const settings = { googleKeysUrl: google.keysUrl, isDemo: false };
  const server = await startLogging({ env: PRODUCTION_ENV, settings });
  t.after(server.stop);
  const ana = await signIn(server.url, await google.idToken());

  assert.ok(!JSON.stringify(ana.user).includes(UNASKED));
  await assertExtraFieldIsDropped(server, ana);
  assert.deepEqual(server.logged(), []);
});

describe('the stand-in', () => {
  let server;
  before(async () => (server = await startLogging()));
  after(() => server.stop());

  test('drops an undeclared field too, and logs where it was', async () => {
    await assertExtraFieldIsDropped(server, await server.signIn('ana'));
    assert.deepEqual(server.logged(), [
      'notification:new: data: Unrecognized key: "extra"',
      'GET /notifications: items.0.data: Unrecognized key: "extra"',
    ]);
  });

  test('sends no table’s new column to anyone, and finds no breach in it', async () => {
    const make = fixturesFor(server);
    const [driver, agent] = await Promise.all([make.driverWithTruck(), make.agent()]);
    const socket = await driver.connect();
    const { id, offerId } = await make.service(driver, 'in_transit');
    const ping = { id: randomUUID(), lat: 4.6, lng: -74.1, recordedAt: make.timeIn() };
    const sent = [
      await make.trailer(driver),
      await make.vehicle(driver),
      await make.benefit(),
      await make.offer(),
      await agent.ok.patch(`/ops/offers/${offerId}`, { payAmount: '2600000' }),
      await driver.ok.post(`/services/${id}/pings`, { pings: [ping] }),
      await socket.emitWithAck('message:send', { id: randomUUID(), text: 'Hola' }),
      await driver.ok.get('/me'),
      await driver.ok.get(`/services/${id}/track`),
    ];
    const lists = [
      [driver, ['vehicles', 'trailers', 'offers', 'services', `services/${id}/pings`]],
      [driver, ['benefits', 'chat/messages', 'notifications']],
      [agent, ['ops/offers', 'ops/reviews', 'ops/users?search=ana', 'ops/services']],
      [agent, ['ops/benefits', 'ops/threads']],
    ];
    for (const [reader, paths] of lists) {
      for (const path of paths) {
        sent.push(await reader.ok.get(`/${path}`));
        assert.ok(sent.at(-1).items.length > 0, path);
      }
    }
    for (const event of ['service:changed', 'service:position', 'message:new']) {
      sent.push(await socket.waitFor(event));
    }

    const [stored] = await server.context.db.select().from(schema.trips);
    assert.equal(stored.unasked, UNASKED);
    assert.ok(!JSON.stringify(sent).includes(UNASKED));
    assert.deepEqual(server.logged(), []);
  });

  test('describes every reply and event on its OpenAPI page', async () => {
    const { paths, components } = await server.anonymous.ok.get('/docs/json');
    const contentOf = (operation) => operation.responses['2XX'].content;
    for (const operation of Object.values(paths).flatMap(Object.values)) {
      const [{ schema: reply }] = Object.values(contentOf(operation));
      const isDeclaredEmpty = JSON.stringify(reply.properties) === '{}';
      assert.ok(
        reply.required?.length > 0 || isDeclaredEmpty || reply.format === 'binary',
        operation.summary,
      );
    }
    assert.deepEqual(Object.keys(contentOf(paths['/media/{id}'].get)), ['image/jpeg']);

    const fieldsOf = (path) => contentOf(paths[path].get)['application/json'].schema.properties;
    assert.equal(fieldsOf('/offers/{id}').shipperPhone, undefined);
    assert.equal(fieldsOf('/services/{id}').offer.properties.shipperPhone.type, 'string');

    const titles = Object.values(components.schemas).map(({ title }) => title);
    for (const event in SERVER_EVENTS) assert.ok(titles.includes(`Server emits ${event}`), event);
    for (const event in CLIENT_EVENTS) assert.ok(titles.includes(`Client emits ${event}`), event);
    assert.ok(titles.includes('Server answers message:send'));
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { needsPostgres } from '../support/database.js';
import { fixturesFor } from '../support/fixtures.js';
import { startServer } from '../support/server.js';
import { waitFor } from '../support/waitFor.js';

test(
  'an overloaded server turns away reads, then writes, and keeps steps and chat',
  needsPostgres,
  async (t) => {
    const server = await startServer({ env: { MAX_REQUESTS_IN_HAND: '2' } });
    t.after(server.stop);
    const { db } = server.context;
    const make = fixturesFor(server);
    const driver = await make.driverWithTruck();
    const agent = await make.agent();
    const service = await make.service(driver);
    const statusOf = async (reply) => (await reply).status;
    const slow = [];

    async function pileUp(ask) {
      slow.push(ask(), ask());
      const waiting = sql`select from pg_locks where relation = 'benefits'::regclass and not granted
      and database = (select oid from pg_database where datname = current_database())`;
      await waitFor(async () => (await db.execute(waiting)).rowCount === slow.length);
    }

    await db.transaction(async (tx) => {
      await tx.execute(sql`lock table benefits`);
      await pileUp(() => driver.get('/benefits'));
      const refused = await driver.get('/offers');
      assert.deepEqual([refused.status, refused.body.code], [503, 'unavailable']);
      assert.ok(refused.headers.get('retry-after') >= 1);
      assert.equal(await statusOf(driver.post('/me/consent', {})), 200);

      await pileUp(() => agent.put(`/ops/benefits/${randomUUID()}`, make.benefitInput()));
      assert.equal(await statusOf(driver.post('/me/consent', {})), 503);
      await driver.ok.post(`/services/${service.id}/status`, make.stepInput('en_route_pickup'));
      await driver.ok.post('/chat/messages', { id: randomUUID(), text: 'Voy en camino' });
    });

    assert.deepEqual(await Promise.all(slow.map(statusOf)), [200, 200, 200, 200]);
    assert.equal(await statusOf(driver.get('/offers')), 200);
  },
);

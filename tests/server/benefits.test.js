import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allPages, idsOf, startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { server, make, agent } = await startMarketplace({ now: '2031-03-10T15:00:00Z' });
const driver = await server.signIn('driver');
const listed = () => allPages(driver, '/benefits?limit=1');

test('an agent adds, edits and ends a benefit, and a late save does not bring it back', async () => {
  const { id } = await make.benefit();
  const path = `/ops/benefits/${id}`;
  const input = make.benefitInput({ code: 'NEW10' });
  await agent.ok.put(path, input);
  assert.deepEqual(await listed(), [{ id, ...input }]);
  await assertInvalid(agent.put(path, { ...input, validUntil: '2031-03-09' }), 'validUntil');

  assert.deepEqual(await agent.ok.delete(path), await agent.ok.delete(path));
  await assertRefused(agent.put(path, input), 409, 'record_deleted');
  assert.deepEqual(await listed(), []);
});

test('a benefit is listed through its last day in the region', async () => {
  const later = await make.benefit({ validUntil: '2031-03-16' });
  const sooner = await make.benefit({ validUntil: '2031-03-15' });
  server.clock.set('2031-03-15T23:50:00-05:00');
  assert.deepEqual(idsOf(await listed()), [sooner.id, later.id]);
  server.clock.set('2031-03-16T00:00:00-05:00');
  assert.deepEqual(idsOf(await listed()), [later.id]);
});

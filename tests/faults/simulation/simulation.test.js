import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runsOnce } from '../../support/database.js';
import { seedsFrom, simulate } from './simulate.js';

const hasViolations = ({ violations }) => violations.length > 0;

test('nothing is lost, doubled, stuck, leaked or untrue in a quick set of seeds', async () => {
  // Seeds 10 and 12 restart the server.
  const results = await simulate(seedsFrom(8, 5));
  assert.deepEqual(results.filter(hasViolations), []);
  for (const kind of ['delivered', 'cancelled', 'marks', 'photos', 'pings', 'messages']) {
    assert.ok(
      results.some(({ stored }) => stored[kind] > 0),
      `no ${kind} in any seed`,
    );
  }
});

// A search ends at its first finding, which usually takes one to four seeds.
for (const [mutant, finding] of [
  ['no-deduplication', /^doubled: message/],
  ['show-before-save', /^lost: /],
  ['trust-the-clock', /^untrue: /],
  ['every-phone-tracks', /^wrong phone: /],
]) {
  test(`the simulation catches ${mutant}`, runsOnce, async () => {
    const isCaught = ({ violations }) => violations.some((violation) => finding.test(violation));
    const results = await simulate(seedsFrom(1, 50), { mutant, onResult: isCaught });
    assert.ok(results.some(isCaught));
  });
}

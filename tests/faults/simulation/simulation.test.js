import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedsFrom, simulate } from './simulate.js';

const hasViolations = ({ violations }) => violations.length > 0;

test('nothing is lost, doubled, stuck or leaked in a quick set of seeds', async () => {
  // Seed 9 restarts the server.
  const results = await simulate(seedsFrom(6, 5));
  assert.deepEqual(results.filter(hasViolations), []);
  for (const kind of ['trips', 'cancelled', 'photos', 'pings', 'messages']) {
    assert.ok(
      results.some(({ stored }) => stored[kind] > 0),
      `no ${kind} in any seed`,
    );
  }
});

// Each search starts at a seed that has the fault which exposes its mutant, and so ends at once.
for (const [mutant, finding, firstSeed] of [
  ['no-deduplication', /^doubled: message/, 1],
  ['show-before-save', /^lost: /, 514],
]) {
  test(`the simulation catches ${mutant}`, async () => {
    const isCaught = ({ violations }) => violations.some((violation) => finding.test(violation));
    const results = await simulate(seedsFrom(firstSeed, 100), { mutant, onResult: isCaught });
    assert.ok(results.some(isCaught));
  });
}

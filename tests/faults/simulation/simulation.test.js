import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runsOnce } from '../../support/database.js';
import { hasRestore } from './scenario.js';
import { seedsFrom, simulate } from './simulate.js';

const hasViolations = ({ violations }) => violations.length > 0;

test('nothing is lost, doubled, stuck, leaked or untrue in a quick set of seeds', async () => {
  // Seed 10 restores the server from a backup, and 12 restarts it.
  const results = await simulate(seedsFrom(8, 5));
  assert.deepEqual(results.filter(hasViolations), []);
  for (const kind of [
    'delivered',
    'cancelled',
    'marks',
    'photos',
    'pings',
    'messages',
    'entries',
  ]) {
    assert.ok(
      results.some(({ stored }) => stored[kind] > 0),
      `no ${kind} in any seed`,
    );
  }
});

// A search ends at its first finding, which usually takes one to four seeds.
for (const [mutant, finding, isWorthPlaying = () => true] of [
  ['no-deduplication', /^doubled: message/],
  ['show-before-save', /^lost: /],
  ['trust-the-clock', /^untrue: /],
  ['every-phone-tracks', /^wrong phone: /],
  ['lost-service-dropped', /^not given back: /, hasRestore],
]) {
  test(`the simulation catches ${mutant}`, runsOnce, async () => {
    const isCaught = ({ violations }) => violations.some((violation) => finding.test(violation));
    const seeds = seedsFrom(1, 50).filter(isWorthPlaying);
    const results = await simulate(seeds, { mutant, onResult: isCaught });
    assert.ok(results.some(isCaught));
  });
}

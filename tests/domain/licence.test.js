import assert from 'node:assert/strict';
import { test } from 'node:test';
import { missingCategory } from '@freight/domain/licence';
import { DEFAULT_REGION } from '@freight/domain/region';

const VEHICLES = [
  { bodyType: 'van', capacityKg: 1500 },
  { bodyType: 'flatbed', capacityKg: 10_000 },
  { bodyType: 'tractor', capacityKg: 35_000 },
];

test('a category is too low below the one that the vehicle calls for, and an unknown one never is', () => {
  for (const [held, missing] of [
    ['C3', [null, null, null]],
    ['b3, c-2', [null, null, 'C3']],
    ['C1', [null, 'C2', 'C3']],
    ['B3', ['C1', 'C2', 'C3']],
    ['SEXTA', [null, null, null]],
    [null, [null, null, null]],
  ]) {
    assert.deepEqual(
      VEHICLES.map((vehicle) => missingCategory(held, vehicle, DEFAULT_REGION)),
      missing,
    );
  }
  assert.equal(missingCategory('C1', VEHICLES[2], { country: 'EC' }), null);
});

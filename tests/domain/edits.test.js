import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editableIn } from '@freight/domain/edits/editable';
import { isSame, mergeEdit } from '@freight/domain/edits/merge';
import { catchUp, settleClash } from '@freight/domain/edits/openForm';
import { DEFAULT_REGION } from '@freight/domain/region';
import { benefitSchema } from '@freight/domain/schemas/benefit';
import { profileSchema } from '@freight/domain/schemas/profile';
import { trailerSchema } from '@freight/domain/schemas/trailer';
import { vehicleSchema } from '@freight/domain/schemas/vehicle';
import fc from 'fast-check';

const context = { region: DEFAULT_REGION, now: Date.now };

test('a merge keeps both sides’ changes, or names every field where it cannot', () => {
  const value = fc.constantFrom(null, 1, 2, ['driver'], { name: 'Gate' });
  const record = fc.record({ a: value, b: value, c: value });
  const holds = fc.property(record, record, record, (seen, mine, current) => {
    const { values, clashes } = mergeEdit({ seen, mine, current: structuredClone(current) });
    for (const name of Object.keys(seen)) {
      const changes = new Set([mine[name], current[name]].filter((each) => each !== seen[name]));
      assert.equal(clashes.flat().includes(name), changes.size === 2);
      assert.deepEqual(values[name], [...changes, seen[name]][0]);
    }
  });
  fc.assert(holds, { seed: 15, numRuns: 500 });
});

test('values are compared whatever the order of their keys, and a missing one is null', () => {
  assert.ok(isSame({ a: 1, b: [2], c: null }, { b: [2], a: 1 }));
  assert.ok(!isSame(['driver'], ['driver', 'owner']));
  assert.ok(!isSame(0, null));
});

test('fields that mean one thing are not merged, and an edit does not outlive its premise', () => {
  const rules = { together: [['lat', 'lng']], premises: ['taker'] };
  const seen = { lat: 1, lng: 1, taker: null };
  const clashesOf = (mine, theirs) =>
    mergeEdit({ seen, mine, current: { ...seen, ...theirs } }, rules).clashes;
  assert.deepEqual(clashesOf({ lat: 2 }, { lng: 2 }), [['lat', 'lng']]);
  assert.deepEqual(clashesOf({ lat: 2, lng: 2 }, { lng: 2 }), []);
  assert.deepEqual(clashesOf({ lat: 2 }, { taker: 'Ana' }), [['taker']]);
  assert.deepEqual(clashesOf({ lat: 2 }, { lat: 2, taker: 'Ana' }), []);
});

test('an open form takes what it left alone, and stays behind on a clash until it is settled', () => {
  const rules = {
    schema: trailerSchema(context).pick({ trailerType: true, capacityKg: true }),
    valuesOf: ({ trailerType, capacityKg }) => ({ trailerType, capacityKg: String(capacityKg) }),
  };
  const seen = { trailerType: 'Tanque', capacityKg: 30_000 };
  const form = { seen, typed: { trailerType: 'Tanque', capacityKg: '32.000' } };
  assert.deepEqual(catchUp(form, { ...seen, capacityKg: 32_000 }, rules).clashes, []);

  const latest = { trailerType: 'Cisterna', capacityKg: 34_000 };
  const clashing = catchUp(form, latest, rules);
  assert.deepEqual(clashing, {
    seen: { trailerType: 'Cisterna', capacityKg: 30_000 },
    typed: { trailerType: 'Cisterna', capacityKg: '32.000' },
    clashes: [['capacityKg']],
  });
  assert.deepEqual(catchUp(clashing, latest, rules), clashing);

  for (const [keepsMine, capacityKg] of [
    [true, '32.000'],
    [false, '34000'],
  ]) {
    assert.deepEqual(settleClash(clashing, { names: ['capacityKg'], keepsMine }, latest, rules), {
      seen: latest,
      typed: { trailerType: 'Cisterna', capacityKg },
      clashes: [],
    });
  }
});

test('every field that a form saves is one that it merges', () => {
  const schemas = {
    profile: profileSchema,
    vehicle: vehicleSchema,
    trailer: trailerSchema,
    benefit: benefitSchema,
  };
  for (const [kind, schemaIn] of Object.entries(schemas)) {
    const saved = Object.keys(schemaIn(context).shape).filter(
      (name) => !/^(saveId|seen)$/.test(name),
    );
    assert.deepEqual(Object.keys(editableIn(kind)).sort(), saved.sort());
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signatureProblem } from '../../mobile/app/components/photos/ink.js';

const stroke = (path) => ({
  points: path.split(' ').map((point) => {
    const [x, y] = point.split(',').map(Number);
    return { x, y };
  }),
});

for (const [name, paths, problem] of [
  ['nothing', [], 'empty'],
  ['one tap', ['80,80'], 'tooLittle'],
  ['taps far apart', ['10,10', '300,40', '150,200'], 'tooLittle'],
  ['a slip of the finger', ['80,80 125,90'], 'tooLittle'],
  ['a thumb rubbed on one spot', [Array(20).fill('80,80 92,86').join(' ')], 'tooLittle'],
  ['two small initials', ['50,50 50,85 70,85', '85,85 85,50 100,58 85,68'], null],
  ['one flourish', ['40,200 90,90 140,210 260,150'], null],
]) {
  test(`${name} is ${problem ? 'no' : 'a'} signature`, () => {
    assert.equal(signatureProblem(paths.map(stroke)), problem);
  });
}

import fc from 'fast-check';
import { formatWithMask } from 'react-native-mask-input';
import { nationalIdMask, phoneMask, plateMask } from '../app/components/forms/masks';

const shown = (mask, text) => formatWithMask({ mask, text }).masked;

test.each([
  [plateMask, 'abc-123', 'abc 123'],
  [plateMask, 'ABC1234', 'ABC1234'],
  [phoneMask, '3001234567', '300 123 4567'],
  [phoneMask, '573001234567', '573001234567'],
  [phoneMask, '+57 300 1234567', '+57 300 1234567'],
  [nationalIdMask, '1020304050', '1.020.304.050'],
  [nationalIdMask, '1.0203', '10.203'],
])('%#: a mask groups what has its shape, and leaves the rest', (mask, text, expected) => {
  expect(shown(mask, text)).toBe(expected);
});

test('no mask drops or adds a letter or a digit', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'aB33601 .-+,'), maxLength: 16 });
  const essence = (text) => text.replace(/[ .-]/g, '');
  const keepsAll = (mask, text) => essence(shown(mask, text)) === essence(text);
  const masks = fc.constantFrom(plateMask, phoneMask, nationalIdMask);
  fc.assert(fc.property(masks, typing, keepsAll), { seed: 6, numRuns: 3000 });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readPhone } from '@freight/domain/phone';
import { DEFAULT_REGION as region } from '@freight/domain/region';
import { createFormat } from '@freight/domain/text/format';
import { LANGUAGES } from '@freight/domain/text/translate';
import { readNationalId, readWholeNumber } from '@freight/domain/typed';
import { readAmount } from '@freight/domain/typedMoney';
import fc from 'fast-check';

const [english, spanish] = LANGUAGES.map((language) => createFormat({ language, region }));

test('without a clock, as in a document, a time has its whole date', () => {
  assert.equal(english.dateTime('2030-01-16T01:00:00Z'), '15 Jan 2030, 20:00');
  assert.equal(spanish.dateTime('2030-01-16T01:00:00Z'), '15 ene 2030, 20:00');
  assert.equal(english.day(Date.now()), english.date(Date.now()));
});

test('phones and national IDs are grouped as the forms group them', () => {
  assert.equal(english.phone('+573001234567'), '+57 300 123 4567');
  assert.equal(english.phone('+593991234567'), '+593991234567');
  assert.equal(english.nationalId('1020304050'), '1.020.304.050');
  assert.equal(spanish.nationalId('123456'), '123.456');
});

test('a value copied from a screen is read back as itself', () => {
  const digits = fc.integer({ min: 10_000, max: 999_999_999_999 });
  fc.assert(
    fc.property(fc.constantFrom(english, spanish), digits, (format, number) => {
      const [amount, phone] = [`${number}.05`, `+57300${String(number).padEnd(7, 0).slice(0, 7)}`];
      assert.equal(readAmount(format.money(amount), region), amount);
      assert.equal(readWholeNumber(format.weight(number)), number);
      assert.equal(readNationalId(format.nationalId(String(number))), String(number));
      assert.equal(readPhone(format.phone(phone), region), phone);
    }),
    { seed: 13 },
  );
});

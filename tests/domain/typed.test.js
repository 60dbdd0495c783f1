import assert from 'node:assert/strict';
import { test } from 'node:test';
import { messageRefusal } from '@freight/domain/chat';
import { readPhone } from '@freight/domain/phone';
import { DEFAULT_REGION } from '@freight/domain/region';
import { note } from '@freight/domain/schemas/fields';
import { readRegionTime } from '@freight/domain/schemas/offer';
import * as typed from '@freight/domain/typed';
import { readAmount } from '@freight/domain/typedMoney';
import fc from 'fast-check';

const READERS = { ...typed, readAmount, readPhone, readRegionTime };
const read = (name, value) => READERS[name](value, DEFAULT_REGION);
const holds = (...property) => fc.assert(fc.property(...property), { seed: 11, numRuns: 300 });

// For each reader: a clean value, then ways of typing it. Null stands for a refusal.
const SPELLINGS = {
  readPlate: [
    ['ABC123', 'abc 123', 'ABC-123', ' a.b.c·123\n', 'ＡＢＣ１２３', '\u200eABC–123'],
    [null, 'AB1234', 'ABC12', 'ABC1234', 'ÑBC123', '123ABC', ''],
  ],
  readTrailerPlate: [
    ['R12345', 'r-12345', 'R 12.345'],
    [null, 'T12345', 'R1234', 'ABC123'],
  ],
  readNationalId: [
    [
      '1020304050',
      '1.020.304.050',
      '1 020 304 050',
      '1,020,304,050',
      'C.C. 1’020.304.050',
      1020304050,
    ],
    ['01234', '01234'],
    [null, '1234', '1234567890123', '12345x', 1e21],
  ],
  readPhone: [
    [
      '+573001234567',
      '300 123 4567',
      '+57 300 1234567',
      '573001234567',
      '(300) 123-4567',
      '0057 300 123 4567',
      '\u202a+57 300\u00a01234567\u202c',
      3001234567,
    ],
    ['+584121234567', '+58 412 1234567'],
    [null, '300 123 456', '300 123 45678', 'call me', ''],
  ],
  readWholeNumber: [
    [
      10_000,
      '10.000',
      '10,000',
      '10 000',
      '10\u202f000',
      "10'000",
      '10000 kg',
      '10.000,00',
      '010000',
      10_000,
    ],
    [
      null,
      '10,5',
      '10.5',
      10.5,
      10.125,
      '1.00.000',
      '0.500',
      '10 t',
      '-500',
      '1e4',
      '0x10',
      1e21,
      '',
    ],
  ],
  readAmount: [
    ['2500000', '$ 2.500.000', '2’500.000', 'COP 2,500,000.00', '$2500000 pesos', 2_500_000],
    ['2500000.50', '2.500.000,5', '2,500,000.50', 2_500_000.5],
    [null, '2.500.00', '2500.000', '2,500.000', 'USD 2500', '-2500', '2.5 millones'],
  ],
  readKilometres: [
    [1020.5, '1.020,5 km', '1020.5', 1020.5],
    [415.125, 415.125],
  ],
  readDegrees: [
    [-74.081, '-74,081', '−74.081°', -74.081],
    [null, 'NaN', '4.6.1', ''],
  ],
  readDate: [
    ['2032-02-29', '2032-02-29', '29/2/2032', '29-02-2032', '2032/2/29'],
    [null, '2031-02-29', '2031-13-01', '0000-01-01', '1/2/31', '2031-03', 'tomorrow'],
  ],
  readRegionTime: [
    [
      '2031-03-16T01:00:00.000Z',
      '2031-03-15T20:00',
      '15/3/2031 20:00',
      '2031-03-15T20:00:00-05:00',
      '2031-03-16 01:00:00+00:00',
      '15/03/2031 8:00:00\u00a0p.\u202fm.',
      '15/03/31 8 PM',
      '15-mar-2031 20:00 h',
      'sábado, 15 de marzo de 2031, 8:00 p.m.',
      'Mar 15, 2031 8:00 PM',
    ],
    ['2031-03-15T05:30:00.000Z', '15/03/2031 12:30 a. m.', '15/03/2031 0:30'],
    ['2031-03-15T17:00:29.967Z', '15/03/2031 12:00:29,967 p. m.'],
    [null, '3/15/2031 20:00', '15/03/2031 13:00 a. m.', '15/03/2031 8', '8:00', '47922.83'],
    [null, '2031-03-15', '2031-03-15 24:00', '2031-02-30T08:00:00Z', '0000-01-01T00:00:00Z'],
  ],
  placeKey: [['bogota', 'bogota', ' BOGOTÁ ', 'Bogotá D.C.', 'Bogota\u0301, DC']],
  readLine: [['José Peña', ' Jose\u0301 \t Peña\u200b\n']],
  readNote: [['Gate 2\n\tDock 4', ' Gate 2\n\tDock 4\n']],
};

for (const [name, groups] of Object.entries(SPELLINGS)) {
  test(`${name} gives one value for every spelling, and leaves that value alone`, () => {
    for (const [clean, ...spellings] of groups) {
      for (const spelling of spellings) assert.equal(read(name, spelling), clean, String(spelling));
      if (clean !== null) assert.equal(read(name, clean), clean);
    }
    const unit = fc.constantFrom(...'0123456789 .,-/+$:Rabcé\u0301\u200b\0');
    holds(fc.string({ unit }), (text) => {
      const value = read(name, text);
      if (value !== null) assert.equal(read(name, value), value);
    });
  });
}

// Unicode's own lists, so that the readers are not held only to the characters that they name.
const INVISIBLES = Array.from({ length: 0xe1000 }, (_, code) => String.fromCodePoint(code)).filter(
  (character) => /[\p{Default_Ignorable_Code_Point}\p{Format}]/u.test(character),
);

test('a character that cannot be seen changes no value, wherever it is pasted', () => {
  assert.equal(read('readPhone', '310\ufe0d 555 0142'), '+573105550142');
  for (const unseen of [...INVISIBLES, '\x02', '\x7f', '\ufffc']) {
    assert.equal(typed.readLine(`Pe${unseen}ña${unseen}`), 'Peña');
  }
  const unseen = fc.constantFrom(
    ...INVISIBLES.filter((character) => /\p{Assigned}/u.test(character)),
  );
  for (const [name, [[clean, spelling]]] of Object.entries(SPELLINGS)) {
    holds(unseen, fc.nat(spelling.length), (character, at) => {
      assert.equal(read(name, spelling.slice(0, at) + character + spelling.slice(at)), clean);
    });
  }
});

test('text that shows nothing is blank, and an emoji stays whole', () => {
  assert.equal(note.safeParse('\u3164\u2800\ufe0f').error.issues[0].message, 'required');
  assert.equal(messageRefusal({ text: '\u200b\u3164' }), 'message_empty');
  const emoji = '⚠\ufe0f 👷🏽\u200d♀\ufe0f';
  assert.equal(typed.readNote(`${emoji}\u200b`), emoji);
});

test('an amount reads back from the way that any of these countries prints it', () => {
  const locale = fc.constantFrom('es-CO', 'en-US', 'fr-FR', 'de-CH');
  holds(fc.nat(2e9), locale, (cents, language) => {
    const printed = (cents / 100).toLocaleString(language);
    assert.equal(Number(read('readAmount', printed)), cents / 100);
  });
});

test('text can be stored unless it has a NUL or half of a surrogate pair', () => {
  const unit = fc.constantFrom('a', 'ñ', '\0', '\ud83d', '\ude9a');
  holds(fc.string({ unit, maxLength: 4 }), (text) => {
    assert.equal(typed.isStorableText(text), text.isWellFormed() && !text.includes('\0'));
  });
});

test('a point is read as a map or a messenger gives it', () => {
  const copies = [
    '4.6697, -74.1441',
    '(4,6697; −74,1441)',
    '4.6697 -74.1441',
    'https://maps.example/?q=4.6697%2C-74.1441&z=17',
  ];
  for (const copy of copies)
    assert.deepEqual(typed.readPoint(copy), { lat: 4.6697, lng: -74.1441 });
  for (const half of ['4,6697', '-74.1441', '']) assert.equal(typed.readPoint(half), null);
});

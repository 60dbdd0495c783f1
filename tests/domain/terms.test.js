import assert from 'node:assert/strict';
import { test } from 'node:test';

import { foldText } from '@freight/domain/foldText';
import { DEFAULT_REGION as region } from '@freight/domain/region';
import { record } from '@freight/domain/schemas/fields';
import { termFields } from '@freight/domain/schemas/offer';
import { changesSeenWith, termsSeenWith } from '@freight/domain/terms/access';
import { describeChange, describeDifferences, describeTerms } from '@freight/domain/terms/describe';
import { fieldsOf, TERM_FIELDS } from '@freight/domain/terms/fields';
import { AMOUNT, LINE, PHONE } from '@freight/domain/terms/kinds';
import { TERM_GROUPS, TERMS } from '@freight/domain/terms/table';
import { createFormat } from '@freight/domain/text/format';
import { LANGUAGES } from '@freight/domain/text/translate';

const [english, spanish] = LANGUAGES.map((language) => createFormat({ language, region }));
const plain = (lines) => lines.map((line) => line.replace(/\s/g, ' '));

test('every term says who sees it and where, under names that no other has', () => {
  const owners = new Map();
  for (const { name, seenWith, group, label, formLabel = label } of TERM_FIELDS) {
    assert.ok(['offer', 'service', 'activeService', 'agent'].includes(seenWith), name);
    assert.ok(TERM_GROUPS.includes(group), name);
    for (const text of LANGUAGES.flatMap((language) => [label[language], formLabel[language]])) {
      assert.equal(owners.get(foldText(text)) ?? name, name);
      owners.set(foldText(text), name);
    }
  }
});

test('each past change shows its amounts in the currency that they had', () => {
  const changes = [
    { payAmount: { from: '2500000', to: '2800000' } },
    { currency: { from: 'COP', to: 'USD' }, payAmount: { from: '2800000', to: '700' } },
    { payAmount: { from: '700', to: '750.50' } },
    { currency: { from: 'USD', to: 'EUR' } },
  ].map((fields, id) => ({ id, fields }));
  const service = { offer: { payAmount: '750.50', currency: 'EUR' }, changes };
  assert.deepEqual(
    changes.map((change) => plain(describeChange(service, change, english))),
    [
      ['Pay: $2,500,000 → $2,800,000'],
      ['Pay: $2,800,000 → USD 700', 'Currency: COP → USD'],
      ['Pay: USD 700 → USD 750.50'],
      ['Pay: USD 750.50 → EUR 750.50', 'Currency: USD → EUR'],
    ],
  );
});

test('a change of any one term is told', () => {
  const samples = {
    text: ['COP', 'USD'],
    integer: [8000, 8001],
    number: [41.2, 41.4],
    decimal: ['900', '900.01'],
    instant: ['2030-03-15T13:00:00Z', '2030-03-15T13:01:00Z'],
  };
  for (const { name, type, choices = samples[type], changeNote } of TERM_FIELDS) {
    const holding = (value) => name.split('.').reduceRight((part, key) => ({ [key]: part }), value);
    const lines = describeDifferences(holding(choices[0]), holding(choices[1]), spanish);
    assert.equal(lines.length, 1, name);
    if (changeNote) assert.equal(lines[0], changeNote.es);
    else assert.notEqual(...lines[0].replace(/^.*?: /, '').split(' → '));
  }
});

test('a point that moves is told once, and not at all when its town changes', () => {
  const before = { destCity: 'Cali', destLat: 3.4, destLng: -76.5 };
  const moved = { ...before, destLat: 3.5, destLng: -76.4 };
  assert.deepEqual(describeDifferences(before, moved, english), [
    'The delivery point moved on the map',
  ]);
  assert.deepEqual(describeDifferences(before, { ...moved, destCity: 'Yumbo' }, english), [
    'Destination: Cali → Yumbo',
  ]);
});

const label = (en) => ({ en, es: en });
const table = {
  currency: TERMS.currency,
  advance: { ...AMOUNT, seenWith: 'offer', isOptional: true, label: label('Advance') },
  site: {
    type: 'object',
    seenWith: 'service',
    isOptional: true,
    parts: {
      address: { ...LINE, label: label('Address') },
      phone: { ...PHONE, seenWith: 'activeService', isOptional: true, label: label('Site phone') },
    },
  },
};
const site = { address: 'Calle 13', phone: '+573001234567' };

test('a term with parts is read as typed, and is null when all of them are empty', () => {
  const schema = record(termFields(region, table));
  const empty = { currency: 'COP', advance: null, site: null };
  assert.deepEqual(schema.parse({}), empty);
  assert.deepEqual(schema.parse({ advance: '', site: { address: ' ', phone: '' } }), empty);
  assert.deepEqual(schema.parse({ site: { ...site, phone: '300 123 4567' } }).site, site);
  const { issues } = schema.safeParse({ site: { phone: site.phone } }).error;
  assert.deepEqual([issues[0].path, issues[0].message], [['site', 'address'], 'required']);
});

test('a part is kept from whoever may not see it, in the changes too', () => {
  const seen = (access) => termsSeenWith(access, { currency: 'COP', site }, table);
  assert.deepEqual(seen('offer'), { currency: 'COP', advance: null });
  assert.deepEqual(seen('service').site, { address: site.address });
  assert.deepEqual(seen('activeService').site, site);

  const changes = [
    { fields: { site: { from: null, to: site } } },
    { fields: { site: { from: site, to: { ...site, phone: null } } } },
  ];
  assert.deepEqual(changesSeenWith('agent', changes, table), changes);
  assert.deepEqual(changesSeenWith('service', changes, table), [
    { fields: { site: { from: null, to: { address: site.address } } } },
  ]);
});

test('a record stored before a term existed has no row for it, and gains one as a change', () => {
  const options = { fields: fieldsOf(table) };
  const [stored, edited] = [{ currency: 'USD' }, { currency: 'USD', advance: '90', site }];
  assert.deepEqual(describeTerms(stored, english, options), []);
  assert.equal(describeTerms(edited, english, { ...options, except: ['site'] }).length, 1);
  assert.deepEqual(plain(describeDifferences(stored, edited, english, options)), [
    'Advance: USD 90',
    'Address: Calle 13',
    'Site phone: +57 300 123 4567',
  ]);
});

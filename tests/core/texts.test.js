import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { MESSAGES } from '@freight/domain/messages/index';
import { LABELS } from '@freight/domain/text/labels';
import { inLanguage } from '@freight/domain/text/translate';
import * as vocabulary from '@freight/domain/vocabulary';

import { AREAS } from '../../mobile/app/content/index.js';

const APP = new URL('../../mobile/app/', import.meta.url);

function flatten(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));
}

const ALL = { ...AREAS, labels: LABELS, messages: MESSAGES };

const textsIn = (language) =>
  new Map(Object.entries(inLanguage(ALL, language)).flatMap(([name, area]) => flatten(area, name)));

const english = textsIn('en');
const spanish = textsIn('es');

const placeholdersOf = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();

test('every text exists in both languages, with the same placeholders', () => {
  assert.deepEqual([...spanish.keys()].sort(), [...english.keys()].sort());
  for (const [key, text] of english) {
    assert.ok(text?.trim() && spanish.get(key)?.trim(), `${key} is empty`);
    // A singular may spell its count out.
    if (key.endsWith('.one')) continue;
    assert.deepEqual(placeholdersOf(spanish.get(key)), placeholdersOf(text), key);
  }
});

/** The first argument of t(), and any other string that begins like a key. */
function keysIn(source) {
  const areas = Object.keys(ALL).join('|');
  const usage = new RegExp(
    `\\bt\\(\\s*['\`]([\\w*.]+)['\`]|['\`]((?:${areas})\\.[\\w*.]+)['\`]`,
    'g',
  );
  const code = source
    // Outbox entry types look like keys.
    .replace(/const [A-Z_]+ = '[^']*';/g, '')
    .replace(/\$\{[^{}`]*\}/g, '*');
  return [...code.matchAll(usage)].map((match) => match[1] ?? match[2]);
}

test('every key that the app uses exists', () => {
  const known = [...english.keys()];
  const files = readdirSync(APP, { recursive: true }).filter((name) => name.endsWith('.js'));
  const used = files.flatMap((file) =>
    keysIn(readFileSync(new URL(file, APP), 'utf8')).map((key) => ({ file, key })),
  );
  const missing = used.filter(({ key }) => {
    // A key may name a group, as that of a text with a singular and a plural does.
    const pattern = new RegExp(`^${key.replaceAll('.', '\\.').replaceAll('*', '.*')}(\\.|$)`);
    return !known.some((candidate) => pattern.test(candidate));
  });
  assert.ok(used.length > 100, 'the search found the keys');
  assert.deepEqual(missing, []);
});

test('every value of the vocabulary has a label', () => {
  const groups = {
    bodyType: vocabulary.BODY_TYPES,
    status: [
      ...['pending_review', 'approved', 'rejected'],
      ...vocabulary.OFFER_STATUSES,
      ...vocabulary.TRIP_STATUSES,
    ],
    photoKind: vocabulary.PHOTO_KINDS,
    cancelReason: vocabulary.CANCEL_REASONS,
    shipperType: vocabulary.SHIPPER_TYPES,
    role: vocabulary.ROLES,
    benefitCategory: vocabulary.BENEFIT_CATEGORIES,
  };
  for (const [group, values] of Object.entries(groups)) {
    for (const value of values) assert.ok(english.has(`labels.${group}.${value}`), value);
  }
});

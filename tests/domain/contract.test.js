import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { CLIENT_EVENTS, OUTBOX_PAYLOADS, SERVER_EVENTS } from '@freight/domain/contract/index';
import { ENTRIES } from '@freight/domain/contract/names/entries';
import { EVENTS } from '@freight/domain/contract/names/events';
import { NEWS } from '@freight/domain/contract/names/news';
import { gather } from '@freight/domain/contract/subjects';

const NAMES = { ENTRIES, EVENTS, NEWS };

const sources = ['server', 'mobile/app', 'console/src'].flatMap((program) => {
  const folder = new URL(`../../${program}/`, import.meta.url);
  return readdirSync(folder, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name))
    .map((name) => [`${program}/${name}`, readFileSync(new URL(name, folder), 'utf8')]);
});

test('every name has one declaration, and every declaration a name', () => {
  const declared = {
    ENTRIES: Object.keys(OUTBOX_PAYLOADS),
    EVENTS: [...Object.keys(SERVER_EVENTS), ...Object.keys(CLIENT_EVENTS)],
    // New offers are counted at each reading, and so come beside the feed's stored items.
    NEWS: [...Object.keys(gather('news')), NEWS.newOffers],
  };
  for (const [table, names] of Object.entries(NAMES)) {
    assert.deepEqual(declared[table].sort(), Object.values(names).sort());
  }
});

test('the programs use only names that exist, and spell no event themselves', () => {
  for (const [file, source] of sources) {
    for (const [use, table, key] of source.matchAll(/\b(ENTRIES|EVENTS|NEWS)\.(\w+)/g)) {
      assert.ok(Object.hasOwn(NAMES[table], key), `${file} uses ${use}`);
    }
    for (const name of Object.values(EVENTS)) {
      assert.ok(!source.includes(`'${name}'`), `${file} spells ${name}`);
    }
  }
});

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { test } from 'node:test';

import { LABELS } from '@freight/domain/text/labels';
import { texts as sharedTexts } from '@freight/domain/text/texts';
import { LANGUAGES, translator } from '@freight/domain/text/translate';

const CONSOLE = new URL('../../console/src/', import.meta.url);

function flatten(tree, path = []) {
  if (Object.values(tree).some((value) => typeof value === 'string')) {
    return [[path.join('.'), tree]];
  }
  return Object.entries(tree).flatMap(([name, branch]) => flatten(branch, [...path, name]));
}

/** A pattern for each `t('key')` and `texts.key`. A key may name a text with a singular and a plural. */
function usesIn(file) {
  const source = readFileSync(new URL(file, CONSOLE), 'utf8');
  const uses = source.matchAll(/\bt\(\s*['`]([^'`]+)['`]|\btexts\.(?!js\b)([\w.]+)/g);
  return [...uses].map(([, key = '', path = key]) => {
    const pattern = path.replaceAll('.', '\\.').replace(/\$\{.*?\}/g, '\\w+');
    return new RegExp(`^${pattern}(\\.one|\\.other)?$`);
  });
}

const files = readdirSync(CONSOLE, { recursive: true }).filter((name) => /\.jsx?$/.test(name));
const folders = await Promise.all(
  files
    .filter((file) => basename(file) === 'texts.js')
    .map(async (file) => ({
      file,
      texts: flatten((await import(new URL(file, CONSOLE))).texts),
      uses: files.filter((other) => dirname(other) === dirname(file)).flatMap(usesIn),
    })),
);

const placeholdersOf = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();

test('every text of the console exists in both languages, with the same placeholders', () => {
  const shared = flatten({ ...LABELS, ...sharedTexts });
  for (const [key, text] of [...shared, ...folders.flatMap(({ texts }) => texts)]) {
    assert.deepEqual(Object.keys(text), LANGUAGES, key);
    assert.ok(text.en.trim() && text.es.trim(), `${key} is empty`);
    assert.deepEqual(placeholdersOf(text.es), placeholdersOf(text.en), key);
  }
});

test('each folder of the console has the texts that it uses, and no others', () => {
  assert.ok(folders.flatMap(({ uses }) => uses).length > 100, 'the search found the keys');
  for (const { file, texts, uses } of folders) {
    const keys = texts.map(([key]) => key);
    const missing = uses.filter((use) => !keys.some((key) => use.test(key)));
    const unused = keys.filter((key) => !uses.some((use) => use.test(key)));
    assert.deepEqual({ file, missing, unused }, { file, missing: [], unused: [] });
  }
});

test('what a person typed goes into a text as it is', () => {
  const t = translator({ greet: { en: '%{name}: %{plate}', es: '' } }, 'en');
  assert.equal(t('greet', { name: '$& %{plate}', plate: 'ABC123' }), '$& %{plate}: ABC123');
});

import { townsNamed } from '@freight/domain/atlas/search';
import { foldText } from '@freight/domain/foldText';
import { readPhone } from '@freight/domain/phone';
import { readSymbols } from '@freight/domain/typed';
import { and, or, sql } from 'drizzle-orm';

// Latin-1 alone: with more spellings to a letter, a pattern has too many trigrams to use an index.
const ACCENTED = Array.from({ length: 0x100 - 0xc0 }, (_, at) => String.fromCharCode(0xc0 + at));
const ANY_GAP = `[\\s.,;:()'’"-]*`;
const LETTER_MEETS_DIGIT = /(?<=[a-z])(?=\d)|(?<=\d)(?=[a-z])/;
// Otherwise the 45 of "OC-45" would be found in the middle of many a phone.
const START_OF_NUMBER = '(^|\\D)0*';
// A company is as often an S.A.S. as an SAS.
const MAY_BE_INITIALS = /^[a-z]{2,3}$/;

function patternFor(character, letters) {
  if (/[!-/:-@[-`{-~]/.test(character)) return `\\${character}`;
  const spellings = letters.filter((accented) => foldText(accented) === character);
  return spellings.length > 0 ? `[${character}${spellings.join('')}]` : character;
}

function wordPattern(word, letters) {
  const parts = word
    .split(LETTER_MEETS_DIGIT)
    .map((part) => [...part].map((character) => patternFor(character, letters)).join(''));
  if (MAY_BE_INITIALS.test(word)) return `${parts[0]}|${[...word].join('\\.')}`;
  return (/^\d/.test(word) ? START_OF_NUMBER : '') + parts.join(ANY_GAP);
}

/**
 * True where the column contains every typed word, in any order, whatever its accents, case or
 * punctuation. They are patterns because the `unaccent` extension is not on every database.
 * Where `pg_trgm` is, they use its indexes.
 */
export function mentions(text, column) {
  const typed = readSymbols(text);
  const letters = [...ACCENTED, ...(typed.match(/[^\0-\xff]/gu) ?? [])];
  const words = new Set(foldText(typed).split(' '));
  return and(...[...words].map((word) => sql`${column} ~* ${wordPattern(word, letters)}`));
}

/** Values as one text, written as their index has it. No word matches across the separator. */
export const textOf = (values) =>
  sql`(${sql.join(
    values.map((value) => sql`coalesce(${value}, '')`),
    sql` || chr(1) || `,
  )})`;

/** `mentions`, for a load: it holds a town under one of its names, and a phone in one spelling. */
export function mentionsLoad(search, column, region) {
  const phone = readPhone(search, region);
  const texts = [search, ...townsNamed(search).map(({ name }) => name), ...(phone ? [phone] : [])];
  return or(...[...new Set(texts)].map((text) => mentions(text, column)));
}

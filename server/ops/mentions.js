import { foldText } from '@freight/domain/foldText';
import { sql } from 'drizzle-orm';

const ACCENTED = Array.from({ length: 0x180 - 0xc0 }, (_, at) => String.fromCharCode(0xc0 + at));
const ANY_GAP = `[\\s.,;:()'’"-]*`;

function patternFor(character) {
  if (character === ' ') return ANY_GAP;
  if (/[!-/:-@[-`{-~]/.test(character)) return `\\${character}`;
  const spellings = ACCENTED.filter((accented) => foldText(accented) === character);
  return spellings.length > 0 ? `[${character}${spellings.join('')}]` : character;
}

/**
 * True where the column contains the typed text, whatever its accents, case or
 * punctuation. It is a pattern because the `unaccent` extension is not on every database.
 * Where `pg_trgm` is, the pattern uses the indexes of migration 0001.
 */
export function mentions(text, column) {
  const pattern = [...foldText(text)].map(patternFor).join('');
  return sql`${column} ~* ${pattern}`;
}

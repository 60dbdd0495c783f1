// Values as people type or paste them. Each reader gives the clean value, or null when the text is
// not one, and leaves its own result unchanged.
import { foldText } from './foldText.js';
import { withoutInvisible } from './invisible.js';
import { LIMITS } from './limits.js';

const DASHES = /[\u2010-\u2015\u2212]/g;
const APOSTROPHES = /[’´`]/g;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** False for what PostgreSQL cannot hold: a NUL, or half of a surrogate pair. */
export function isStorableText(text) {
  return !text.includes('\0') && !/[\ud800-\udfff]/.test(text.replace(SURROGATE_PAIRS, ''));
}

/** A name or a label: one line, with single spaces. */
export const readLine = (text) =>
  withoutInvisible(text).normalize('NFC').replace(/\s+/g, ' ').trim();

/** Free text, which keeps its lines. */
export const readNote = (text) => withoutInvisible(text).trim();

/** The two kinds of free text, for the schemas and for screens that load none. */
export const TEXT_RULES = {
  line: { read: readLine, longest: LIMITS.lineCharacters, tooLong: 'line_too_long' },
  note: { read: readNote, longest: LIMITS.noteCharacters, tooLong: 'note_too_long' },
};

/** A code or a number, with look-alike digits, dashes and apostrophes made plain. */
export const readSymbols = (value) =>
  readLine(String(value).replace(APOSTROPHES, "'").normalize('NFKC').replace(DASHES, '-'));

/** What all spellings of one place share, with or without the capital's "D.C.". */
export const placeKey = (name) => foldText(readSymbols(name)).replace(/( d ?c)+$/, '');

function readCode(value, pattern) {
  const code = readSymbols(value)
    .replace(/[\s.·•_-]/g, '')
    .toUpperCase();
  return pattern.test(code) ? code : null;
}

export const readPlate = (value) => readCode(value, /^[A-Z]{3}\d{3}$/);

export const readTrailerPlate = (value, region) =>
  readCode(value, new RegExp(region.trailerPlatePattern));

export const readLicenceNumber = (value) => readCode(value, /^[A-Z\d]{1,30}$/);

export function readNationalId(value) {
  const digits = readSymbols(value).replace(/^c\.? ?c\.?:?|[,']/gi, '');
  return readCode(digits, /^\d{5,12}$/);
}

// Three digits after a separator are thousands; one or two are decimals.
const NUMBER = /^(\d+|[1-9]\d{0,2}(?:[.,' ]\d{3})+)(?:([.,])(\d{1,2}))?$/;

/** `1.234,5` or `1,234.5` as the decimal string `1234.50`. `unit` matches what may stand around it. */
export function readDecimal(value, unit) {
  // A JSON number has no thousands separator, so 10.125 must not be read as 10125.
  if (typeof value === 'number' && /\.\d{3}/.test(String(value))) return null;
  const match = NUMBER.exec(readSymbols(value).replace(unit, '').trim());
  if (!match) return null;
  const [, grouped, mark, decimals = ''] = match;
  // `2.500.00` is a digit short of two and a half million, more likely than it is 2,500.
  if (mark && grouped.includes(mark)) return null;
  if (grouped.includes('.') && grouped.includes(',')) return null;
  const whole = grouped.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
  return Number(decimals) === 0 ? whole : `${whole}.${decimals.padEnd(2, '0')}`;
}

export function readWholeNumber(value) {
  const decimal = readDecimal(value, /(kgs?|kilos?|kilogramo?s?)\.?$/i);
  return decimal === null || decimal.includes('.') ? null : Number(decimal);
}

export function readKilometres(value) {
  if (typeof value === 'number') return value;
  const decimal = readDecimal(value, /kms?\.?$/i);
  return decimal === null ? null : Number(decimal);
}

/** Degrees have no thousands, so a comma is a decimal mark. */
export function readDegrees(value) {
  if (typeof value === 'number') return value;
  const text = readSymbols(value).replace(',', '.').replace(/ ?°$/, '');
  return /^[+-]?\d+(\.\d+)?(e[+-]?\d\d?)?$/i.test(text) ? Number(text) : null;
}

/** `{lat, lng}` from a pair as a map copies it, `4.6697, -74.1441`, or a shared location's link. */
export function readPoint(value) {
  const pair =
    /(?:^\(?|[?&](?:q|ll|query)=)(-?\d+[.,]\d+)(?:[,;] ?| |%2C)(-?\d+[.,]\d+)(?:\)?$|&)/i;
  const [, lat, lng] = pair.exec(readSymbols(value)) ?? [];
  return lat ? { lat: readDegrees(lat), lng: readDegrees(lng) } : null;
}

/** `2027-03-15`, or day first as in `15/3/2027`, as `YYYY-MM-DD`. */
export function readDate(value) {
  const parts = readSymbols(value).split(/ ?[-/.] ?| /);
  const ordered = parts[0].length === 4 ? parts : parts.reverse();
  const date = ordered.map((part) => part.padStart(2, '0')).join('-');
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(date)) return null;
  const midnight = new Date(`${date}T00:00:00Z`);
  return midnight.getUTCDate() === Number(date.slice(8)) ? date : null;
}

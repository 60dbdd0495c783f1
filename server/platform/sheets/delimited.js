import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'csv-parse/sync';
import { refusalOf } from '../errors.js';

const DELIMITERS = [';', '\t', ',', '|'];
// How programs keep a spreadsheet from taking a code for a number.
const QUOTED_FORMULA = /^="(.*)"$/;

function decode(bytes, encoding) {
  const text = legacyHookDecode(bytes, encoding).replace(/\r+\n?/g, '\n');
  if (text.includes('\0')) throw refusalOf({ file: { code: 'sheet_unreadable' } });
  const lostAt = text.indexOf('\ufffd');
  if (lostAt < 0) return text;
  const line = text.slice(0, lostAt).split('\n').length;
  throw refusalOf({ file: { code: 'sheet_not_utf8', line } });
}

function rowsOf(text, delimiter, most) {
  const lineOf = (progress) => progress.records + progress.empty_lines;
  // A quote that was left open runs on to the next quoted cell, and the parser then keeps it.
  const hasSwallowedRows = (cell) =>
    cell.startsWith('"') && cell.includes('\n') && cell.includes(`${delimiter}"`);
  const rows = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      to: most,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      on_record(record, progress) {
        const cells = record.map((cell) => cell.trim().replace(QUOTED_FORMULA, '$1'));
        rows.push({ line: lineOf(progress), cells });
      },
    });
    const merged = rows.find(({ cells }) => cells.some(hasSwallowedRows));
    return { rows, problem: merged && { code: 'sheet_quote_open', line: merged.line } };
  } catch (error) {
    if (!error.code?.startsWith('CSV_')) throw error;
    return { rows, problem: { code: 'sheet_quote_open', line: lineOf(error) + 1 } };
  }
}

/** A text as each separator would split it. See `readTable` for the form of a grid. */
export function delimitedGrids(bytes, encoding) {
  // Excel writes the separators of every empty row that was ever formatted.
  const lines = decode(bytes, encoding).split('\n');
  const text = lines.slice(0, lines.findLastIndex((line) => /[^\s;,|]/.test(line)) + 1).join('\n');
  return DELIMITERS.map((delimiter) => ({
    name: null,
    read: (most) => rowsOf(text, delimiter, most),
  }));
}

import { LIMITS } from '@freight/domain/limits';
import { isEmptyCell } from '@freight/domain/sheets/cells';
import { refusalOf } from '../errors.js';
import { delimitedGrids } from './delimited.js';
import { openWorkbook } from './workbook.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
const HEADER_WITHIN_ROWS = 50;
// Rows of nothing but separators count for this, and not for `mostRows`.
const READ_PER_ROW = 3;
// Room for some empty rows and totals.
const TOP_LINES_PER_ROW = 1.2;
const TOTAL = /^((sub|gran |grand )?total(es|s)?( general)?|suma?):?$/i;

const refuse = (problem) => refusalOf({ file: problem });
const filledIn = ({ cells }) =>
  cells.slice(0, LIMITS.sheetColumns).filter((cell) => !isEmptyCell(cell));
const knownIn = (row, isKnown) => filledIn(row).filter((cell) => isKnown(String(cell))).length;
const firstOf = ({ cells }) => cells.find((cell) => !isEmptyCell(cell));

/** The likeliest header of a grid, as `{line, cells, known, width}`, or none. */
function headerOf(grid, isKnown) {
  const candidates = grid.read(HEADER_WITHIN_ROWS).rows.map((row) => {
    const known = knownIn(row, isKnown);
    // One known word may as well be a value.
    return { ...row, known: known > 1 ? known : 0, width: filledIn(row).length };
  });
  const widest = Math.max(1, ...candidates.map(({ width }) => width));
  const untitled = candidates.filter(({ width }) => width > widest / 2);
  return untitled.sort((a, b) => b.known - a.known)[0];
}

function rowsUnder({ header, grid }, { isKnown, mostRows }) {
  const mostRead = HEADER_WITHIN_ROWS + mostRows * READ_PER_ROW;
  const { rows: all, problem } = grid.read(mostRead);
  if (problem) throw refuse(problem);
  const isHeader = ({ cells }) => header.cells.every((cell, at) => cell === (cells[at] ?? ''));
  // A load may start with a company called Total, but has more words after it.
  const isTotal = (row) =>
    TOTAL.test(firstOf(row)) &&
    filledIn(row)
      .slice(1)
      .every((cell) => !/[a-z]{4}/i.test(cell));
  const rows = all.filter(
    (row) =>
      row.line > header.line && firstOf(row) !== undefined && !isTotal(row) && !isHeader(row),
  );
  if (rows.length > mostRows || all.length === mostRead) {
    throw refuse({ code: 'too_many_rows', most: mostRows });
  }
  const second = rows.find(
    (row) => isKnown(String(firstOf(row))) && knownIn(row, isKnown) > header.width / 2,
  );
  if (second) throw refuse({ code: 'sheet_second_header', line: second.line });
  return rows;
}

/** Every grid that has a header, the `best` of them, and the one `chosen`. */
function tablesIn(grids, { isKnown, sheet }) {
  const tables = grids
    .map((grid) => ({ grid, header: headerOf(grid, isKnown) }))
    .filter(({ header }) => header);
  const [best] = tables.toSorted(
    ({ header: a }, { header: b }) => b.known - a.known || b.width - a.width,
  );
  return { tables, best, chosen: tables.find(({ grid }) => grid.name === sheet) ?? best };
}

// The top of a table that is far too long is enough to refuse it. A long sheet may also be a price
// list beside a short table, so its length alone refuses nothing.
async function workbookGrids(bytes, options) {
  const workbook = await openWorkbook(bytes);
  const topLines = HEADER_WITHIN_ROWS + Math.ceil(options.mostRows * TOP_LINES_PER_ROW);
  if (workbook.roughRows > topLines) {
    const { chosen } = tablesIn(await workbook.grids(topLines), options);
    if (chosen) rowsUnder(chosen, options);
  }
  return workbook.grids();
}

const widthOf = ({ cells }) => cells.findLastIndex((cell) => !isEmptyCell(cell)) + 1;

// In a text, a separator inside a value moves every later cell. Some programs end each row with one.
function markTooWide(rows, header) {
  const narrowest = rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const usual = Math.max(header.cells.length, narrowest);
  for (const row of rows) {
    row.isTooWide = row.cells.length > usual || widthOf(row) > header.cells.length;
  }
}

/**
 * The table in a CSV or XLSX file: `{headers, rows, sheet, sheets}`. A row is `{line, cells}`, and
 * may be `isHidden` or `isTooWide`. Titles, empty rows, repeated headers and totals are left out.
 *
 * A file offers several grids, each `{name, read(most)}`: a workbook's sheets, or a text as each
 * separator splits it. The table is in the `sheet` asked for, or where `isKnown(header)` holds most.
 */
export async function readTable(bytes, { encoding, ...options }) {
  const isWorkbook = bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE;
  const grids = isWorkbook ? await workbookGrids(bytes, options) : delimitedGrids(bytes, encoding);
  const { tables, best, chosen } = tablesIn(grids, options);
  const rows = chosen ? rowsUnder(chosen, options) : [];
  if (rows.length === 0) throw refuse({ code: 'sheet_empty' });

  const { grid, header } = chosen;
  const width = rows.reduce((most, row) => Math.max(most, widthOf(row)), widthOf(header));
  if (width > LIMITS.sheetColumns) throw refuse({ code: 'too_many_columns' });
  if (!isWorkbook) markTooWide(rows, header);

  const alike = tables.filter(
    (table) => table.header.width > best.header.width / 2 || table.header.known,
  );
  return {
    headers: Array.from({ length: width }, (_, at) => String(header.cells[at] ?? '')),
    rows,
    sheet: grid.name,
    sheets: isWorkbook ? alike.map((table) => table.grid.name) : [],
  };
}

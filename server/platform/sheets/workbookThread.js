// Runs in a thread of its own: see workbook.js.
import { read, SSF, utils, write } from '@e965/xlsx';
import { LIMITS } from '@freight/domain/limits';

const DAY_SECONDS = 86_400;
// A format's own words, such as the "t" of tonnes, a currency or a percent sign.
const NAMED_UNIT = /%|"[^"]*[a-z€][^"]*"|\\[a-z€]|\[\$[^\]-]*[a-z€]/i;
// A code that is stored as a number and shown with its zeros, such as 000045.
const ZERO_PADDED = /^00+$/;

const two = (number) => String(number).padStart(2, '0');

// A date cell has no zone, so it becomes the text that a person would type.
function dateText({ v, z }, date1904) {
  const serial = Math.round(v * DAY_SECONDS) / DAY_SECONDS;
  // A tenth of a second keeps 08:00 from being a hair under it.
  const parts = SSF.parse_date_code(serial + 0.1 / DAY_SECONDS, { date1904 });
  if (!parts) return '#####';
  const day = `${parts.y}-${two(parts.m)}-${two(parts.d)}`;
  const clock = [parts.H, parts.M, ...(parts.S ? [parts.S] : [])].map(two).join(':');
  if (serial < 1) return clock;
  return Number.isInteger(serial) && !/h/i.test(z) ? day : `${day} ${clock}`;
}

function valueOf(cell, date1904) {
  if (cell.t === 'e') return utils.format_cell(cell) ?? '#N/A';
  // A formula that was saved without its result.
  if (cell.f && (cell.t === 'z' || cell.v === undefined)) return '#N/A';
  if (cell.t === 'z' || cell.v === undefined) return '';
  if (cell.t !== 'n') return String(cell.v).replace(/\r\n?/g, '\n').trim();
  if (SSF.is_date(cell.z ?? '')) return dateText(cell, date1904);
  const saysMore =
    NAMED_UNIT.test(cell.z) || (ZERO_PADDED.test(cell.z) && Number.isInteger(cell.v));
  return saysMore ? utils.format_cell(cell).trim() : Number(cell.v.toPrecision(15));
}

function rowsOf(sheet, date1904) {
  const rows = new Map();
  sheet['!data']?.forEach((stored, index) => {
    const cells = [];
    stored.forEach((cell, column) => {
      const value = valueOf(cell, date1904);
      if (value !== '') cells[column] = value;
    });
    const isHidden = Boolean(sheet['!rows']?.[index]?.hidden);
    if (cells.length > 0) rows.set(index, { line: index + 1, cells, isHidden });
  });
  // A cell that is merged over several rows speaks for each of them.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const value = rows.get(start.r)?.cells[start.c];
    for (let index = start.r + 1; value !== undefined && index <= end.r; index += 1) {
      if (rows.has(index)) rows.get(index).cells[start.c] = value;
    }
  }
  return [...rows.values()];
}

// One long text can be stored once and stand in every cell.
const charactersIn = (sheets) =>
  sheets
    .flatMap(({ rows }) => rows)
    .reduce((sum, { cells }) => cells.reduce((own, cell) => own + (cell.length ?? 0), sum), 0);

/** The visible sheets down to `lastLine`, as `{name, rows}`, or null if they hold too much. */
export function readSheets({ bytes, lastLine }) {
  const { SheetNames, Sheets, Workbook } = read(Buffer.from(bytes), {
    sheetRows: lastLine,
    dense: true,
    cellNF: true,
    cellStyles: true,
    cellText: false,
    cellHTML: false,
  });
  const sheets = SheetNames.filter((_, index) => !Workbook.Sheets[index].Hidden).map((name) => ({
    name,
    rows: rowsOf(Sheets[name], Workbook.WBProps.date1904),
  }));
  return charactersIn(sheets) > LIMITS.unpackedBytes ? null : sheets;
}

/** A workbook of texts, from each sheet's rows by its name. */
export function writeSheets(sheets) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = utils.aoa_to_sheet(rows);
    sheet['!cols'] = rows[0].map((_, column) => ({
      wch: Math.max(16, ...rows.map((row) => row[column].length)) + 2,
    }));
    utils.book_append_sheet(workbook, sheet, name);
  }
  return write(workbook, { type: 'buffer', compression: true, bookSST: true });
}

import { readFile } from 'node:fs/promises';
import { DEFAULT_REGION } from '@freight/domain/region';
import { latitude, longitude } from '@freight/domain/schemas/fields';
import { readRegionTime } from '@freight/domain/schemas/offer';
import { saysNothing } from '@freight/domain/sheets/cells';
import { headerKey } from '@freight/domain/sheets/headers';
import { readDegrees } from '@freight/domain/typed';
import { errorBody, Refusal } from '../../server/platform/errors.js';
import { readTable } from '../../server/platform/sheets/readTable.js';

// Over two days of a fix each second.
const MOST_FIXES = 200_000;

const readTime = (cell) => Date.parse(readRegionTime(cell, DEFAULT_REGION));
const by = (schema) => (cell) => schema.safeParse(cell).data;

// Like degrees, a GPS's other figures have any number of decimals and no thousands.
const COLUMNS = [
  { name: 'time', header: 'time', read: readTime },
  { name: 'lat', header: 'lat', read: by(latitude) },
  { name: 'lng', header: 'lng', read: by(longitude) },
  { name: 'speedMps', header: 'speed_mps', read: readDegrees, isOptional: true },
  { name: 'accuracyM', header: 'accuracy_m', read: readDegrees, isOptional: true },
];

const columnCalled = (text) => COLUMNS.find(({ header }) => headerKey(header) === headerKey(text));

async function tableIn(file) {
  try {
    return await readTable(await readFile(file), { isKnown: columnCalled, mostRows: MOST_FIXES });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Error(`${file}: ${errorBody(error, 'en').message}.`, { cause: error });
  }
}

/** Reads a CSV or XLSX file with the columns `time,lat,lng` and, optionally, `speed_mps,accuracy_m`. */
export async function readFixes(file) {
  const { headers, rows } = await tableIn(file);
  const columns = headers.map(columnCalled);
  for (const column of COLUMNS) {
    const count = columns.filter((each) => each === column).length;
    if (count > 1 || (count === 0 && !column.isOptional)) {
      throw new Error(`${file} needs one column called ${column.header}, and has ${count}.`);
    }
  }

  return rows.map(({ line, cells, isTooWide }) => {
    if (isTooWide) throw new Error(`Line ${line} of ${file} has more cells than the header.`);
    const values = COLUMNS.map((column) => {
      const cell = cells[columns.indexOf(column)] ?? '';
      if (column.isOptional && saysNothing(cell)) return [column.name, undefined];
      const value = column.read(cell);
      if (Number.isFinite(value)) return [column.name, value];
      throw new Error(`Line ${line} of ${file}: cannot read "${cell}" as its ${column.header}.`);
    });
    return Object.fromEntries(values);
  });
}

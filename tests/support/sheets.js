import { utils, write } from '@e965/xlsx';
import { BODY_TYPES } from '@freight/domain/vocabulary';

const TOWNS = [
  ...['Bogotá', 'Medellín', 'Cali', 'Barranquilla', 'Cúcuta', 'Bucaramanga', 'Ibagué', 'Pasto'],
  ...['Neiva', 'Montería', 'Villavicencio', 'Manizales', 'Tunja', 'Yopal', 'Buenaventura'],
];

/** A row of a clean sheet, by the names of its fields. `make` is from `fixturesFor`. */
export const loadRow = (make, overrides) => ({
  originCity: 'Bogotá',
  destCity: 'Medellín',
  pickupFrom: `${make.dateIn(2)} 08:00`,
  pickupTo: `${make.dateIn(2)} 14:30`,
  deliveryBy: `${make.dateIn(6)} 18:00`,
  cargoType: 'Azúcar',
  weightKg: 8000,
  requiredBodyType: 'flatbed',
  cargoDescription: 'Caña, en bultos de 50 kg',
  payAmount: 2500000,
  shipperName: 'Ingenio Peña',
  shipperType: 'company',
  shipperPhone: '3109876543',
  ...overrides,
});

/** Rows that all differ, over 210 routes and every body type. */
export const manyLoads = (make, length, overrides) =>
  Array.from({ length }, (_, index) =>
    loadRow(make, {
      originCity: TOWNS[index % 15],
      destCity: TOWNS[(index + 1 + (index % 14)) % 15],
      requiredBodyType: BODY_TYPES[index % BODY_TYPES.length],
      customerReference: `OC-${index}`,
      ...overrides,
    }),
  );

export const gridOf = (rows) => [Object.keys(rows[0]), ...rows.map(Object.values)];

export function textOf(grid, separator = ',') {
  const quoted = (cell) =>
    /["\n]/.test(cell) || cell.includes(separator) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return grid.map((cells) => cells.map(String).map(quoted).join(separator)).join('\r\n');
}

export const csvOf = (rows) => textOf(gridOf(rows));

/** An XLSX file, from each sheet's grid. `change(workbook)` may add what a grid cannot say. */
export function workbookOf(grids, change) {
  const workbook = utils.book_new();
  for (const [name, grid] of Object.entries(grids)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(grid), name);
  }
  change?.(workbook);
  return write(workbook, { type: 'buffer', compression: true, bookSST: true });
}

export function sheetForm(file, choices) {
  const form = new FormData();
  if (choices) form.append('choices', JSON.stringify(choices));
  form.append('file', new Blob([file]), 'loads');
  return form;
}

import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import { LIMITS } from '@freight/domain/limits';
import { DEFAULT_REGION } from '@freight/domain/region';
import { offerHeaders } from '@freight/domain/sheets/headers';
import { TERM_FIELDS } from '@freight/domain/terms/fields';
import { unzipSync, zipSync } from 'fflate';
import { readFixes } from '../../scripts/lib/readFixes.js';
import { readTable } from '../../server/platform/sheets/readTable.js';
import { startMarketplace } from '../support/marketplace.js';
import { temporaryFolder } from '../support/process.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';
import { csvOf, gridOf, loadRow, sheetForm, textOf, workbookOf } from '../support/sheets.js';

const { make, agent } = await startMarketplace({ now: '2031-03-13T15:00:00Z' });
const send = (file, choices) =>
  agent.post('/ops/offers/import?preview=true', sheetForm(file, choices));
const preview = (file, choices) =>
  agent.ok.post('/ops/offers/import?preview=true', sheetForm(file, choices));
const outcomesOf = async (...sent) =>
  (await preview(...sent)).rows.map((row) => row.errors ?? row.offer);

const ROW = loadRow(make);
const [CLEAN] = await outcomesOf(csvOf([ROW]));
const IN_SPANISH = {
  ORIGEN: ' BOGOTA D.C. ',
  'destino ': 'medellin',
  'Cargue desde': '15/03/2031 8:00 a.\u00a0m.',
  'Cargue hasta': '2:30:00 p. m.',
  'ENTREGA MAXIMA': '19/03/31 18:00',
  'Tipo de carga': 'Azúcar',
  'Peso (kg)': '8.000',
  Carrocería: 'PLANCHON',
  Descripción: 'Caña, en bultos de 50 kg',
  Pago: ' $ 2.500.000 ',
  Anticipo: '-',
  Remitente: 'Ingenio Peña',
  'Tipo de remitente': 'Empresa',
  'Teléfono del remitente': '3.109.876.543,00',
};
const TITLED = [
  ['Cargas, semana 11, planta Yumbo'],
  [],
  ['', ''],
  ...gridOf([IN_SPANISH]),
  [],
  ['Total', 8000],
];
const dated = (v, z = 'dd/mm/yyyy hh:mm') => ({ t: 'n', v, z });

test('a clean row reads as the same offer that the form would publish', async () => {
  const { id, number, status, version, createdAt, ...terms } = await agent.ok.post(
    '/ops/offers',
    ROW,
  );
  assert.deepEqual(CLEAN, terms);
  assert.deepEqual([CLEAN.pickupTo, CLEAN.payAmount], ['2031-03-15T19:30:00.000Z', '2500000']);
});

test('a text as people save it gives the same offer as a clean one', async () => {
  const saved = [';', '\t', ','].map((separator) => `\ufeff${textOf(TITLED, separator)}`);
  for (const file of [...saved, Buffer.from(saved[1], 'utf16le')]) {
    const { rows } = await preview(file);
    assert.deepEqual(
      rows.map(({ line, offer, errors }) => [line, errors ?? offer]),
      [[5, CLEAN]],
    );
  }
});

test('Windows text is refused by its cause, and read with its accents when the agent says so', async () => {
  const file = Buffer.from(textOf(TITLED, ';').replace('50 kg', '\x9350\x94 \x96 \x80'), 'latin1');
  const { message } = await assertRefused(send(file), 400, 'sheet_not_utf8');
  assert.match(message, /accents on line 4 .* “CSV UTF-8” or XLSX/);
  assert.deepEqual(await outcomesOf(file, { encoding: 'windows-1252' }), [
    { ...CLEAN, cargoDescription: 'Caña, en bultos de “50” – €' },
  ]);
});

test('a workbook’s date cells are the region’s times, in either of Excel’s calendars', async () => {
  for (const date1904 of [false, true]) {
    const day = 47922 - (date1904 ? 1462 : 0);
    const times = {
      pickupFrom: dated(day + 0.33333333),
      pickupTo: dated(14.5 / 24, 'h:mm AM/PM'),
      deliveryBy: dated(day + 4.75),
    };
    const Loads = [['Semana 11'], [], ...gridOf([{ ...ROW, ...times, shipperPhone: 3109876543 }])];
    const file = workbookOf({ Notes: [['Léame']], Loads }, (workbook) => {
      workbook.Workbook = { WBProps: { date1904 } };
    });
    assert.deepEqual(await outcomesOf(file), [CLEAN]);
  }
});

test('a workbook’s merged cells, hidden rows and other sheets are not passed over', async () => {
  const Monday = gridOf([ROW, { ...ROW, originCity: null }, ROW]);
  const file = workbookOf({ Monday, Tuesday: gridOf([ROW]) }, ({ Sheets }) => {
    Sheets.Monday['!merges'] = [utils.decode_range('A2:A3')];
    Sheets.Monday['!rows'] = [{}, {}, {}, { hidden: true }];
  });
  const hidden = { row: 'This row is hidden or filtered out in the workbook' };
  assert.deepEqual(await outcomesOf(file), [CLEAN, CLEAN, hidden]);
  const { sheet, sheets, rows } = await preview(file, { sheet: 'Tuesday' });
  assert.deepEqual([sheet, sheets, rows.length], ['Tuesday', ['Monday', 'Tuesday'], 1]);
});

test('what cannot be read for certain is an error that names its column and its cause', async () => {
  const cases = [
    ['destCity', 'Rionegro', /Rionegro, Antioquia; Rionegro, Santander/],
    ['weightKg', '10,5', /whole kilograms/],
    ['weightKg', 10.125, /whole kilograms/],
    ['weightKg', { t: 'n', v: 8, z: '0 "t"' }, /whole kilograms/],
    ['payAmount', { t: 'n', v: 900, z: '[$USD] #,##0' }, /another currency/],
    ['advanceAmount', { t: 'n', v: 0.5, z: '0%' }, /Enter an amount/],
    ['advanceAmount', { t: 'e', v: 0x2a }, /shows #N\/A/],
    ['advanceAmount', { t: 'n', f: 'J2/2' }, /shows #N\/A/],
    ['deliveryBy', dated(47926, 'dd/mm/yyyy'), /Add the time of day/],
    ['deliveryBy', 47926.75, /saved as a plain number/],
    ['requiredBodyType', 'Estacas', /“Estacas” is not one of: Box, Flatbed/],
    ['cargoType', 'AzÃºcar', /accents were garbled/],
    ['cargoType', 'Az£car', /accents were garbled/],
    ['shipperName', 'Ingenio Pe?a', /accents were garbled/],
    ['customerReference', '4,50012E+11', /shortened this number/],
  ];
  const whole = { ...ROW, advanceAmount: '', customerReference: '' };
  const Loads = gridOf(cases.map(([name, cell]) => ({ ...whole, [name]: cell })));
  const outcomes = await outcomesOf(workbookOf({ Loads }));
  for (const [index, [name, , message]] of cases.entries()) {
    assert.deepEqual(Object.keys(outcomes[index]), [name], String(message));
    assert.match(outcomes[index][name], message);
  }
});

test('noon, a code’s zeros and a real question mark are read as they are shown', async () => {
  for (const [pickupTo, cargoDescription] of [
    ['15/03/2031 12:00 m.', '¿Carpa?Sí'],
    ['12 M', 'Carpa? Ver example.com/ficha?id=4'],
  ]) {
    const customerReference = { t: 'n', v: 45, z: '000000' };
    const Loads = gridOf([{ ...ROW, pickupTo, cargoDescription, customerReference }]);
    assert.deepEqual(await outcomesOf(workbookOf({ Loads })), [
      {
        ...CLEAN,
        pickupTo: '2031-03-15T17:00:00.000Z',
        cargoDescription,
        customerReference: '000045',
      },
    ]);
  }
});

test('one date with its month first puts in doubt those that could be either', async () => {
  const days = ['3/19/2031', '4/5/2031', '19/3/2031'];
  const rows = days.map((day) => ({ ...ROW, deliveryBy: `${day} 18:00` }));
  const [first, second, third] = await outcomesOf(csvOf(rows));
  assert.match(first.deliveryBy, /has its month first/);
  assert.match(second.deliveryBy, /may have its month first, as on line 2/);
  assert.deepEqual(third, CLEAN);

  const [alone] = (await preview(csvOf([rows[1]]))).rows;
  assert.equal(alone.offer.deliveryBy, '2031-05-04T23:00:00.000Z');
  assert.match(alone.warnings.deliveryBy, /read with its day first/);
});

test('tonnes are never taken for kilograms', async () => {
  const { weightKg, ...rest } = ROW;
  const [bare] = await outcomesOf(csvOf([{ ...rest, Peso: 34 }]));
  assert.deepEqual(bare, { weightKg: '34 may be tonnes. Write 34000, or 34 kg' });
  const matches = { 'pesoton#1': 'weightKg' };
  const [headed] = await outcomesOf(csvOf([{ ...rest, 'Peso (ton)': 34 }]), { matches });
  assert.match(headed.weightKg, /whole kilograms/);
});

test('a separator or a quotation mark too many moves and loses nothing unseen', async () => {
  const row = { ...ROW, customerReference: 'OC-1' };
  const [, wide] = await outcomesOf(`${csvOf([row, row])}, urgente`);
  assert.match(wide.row, /more cells than the header/);
  for (const file of [csvOf([row]).replace('kg"', 'kg'), csvOf([row, row]).replace('kg"', 'kg')]) {
    assert.match((await assertRefused(send(file), 400, 'sheet_quote_open')).message, /line 2/);
  }
});

test('a shipper called Total is no total, and a second table is not read by the first’s header', async () => {
  const { shipperName, ...rest } = ROW;
  const total = { shipperName: 'Total', ...rest };
  assert.deepEqual(await outcomesOf(csvOf([total])), [{ ...CLEAN, shipperName: 'Total' }]);
  assert.deepEqual(await outcomesOf(`${csvOf([ROW])}\n\n${csvOf([ROW])}`), [CLEAN, CLEAN]);
  const swapped = `${csvOf([ROW])}\n\n${csvOf([{ destCity: '', ...ROW }])}`;
  assert.match((await assertRefused(send(swapped), 400, 'sheet_second_header')).message, /Line 4/);
});

test('what is too large, or no table, is refused by its cause', async () => {
  const tooMany = csvOf(Array(LIMITS.sheetRows + 1).fill(ROW));
  assert.match((await assertRefused(send(tooMany), 400, 'too_many_rows')).message, /5000 rows/);
  await assertRefused(send(Buffer.alloc(LIMITS.uploadBytes + 1, 'a')), 413, 'sheet_too_large');

  const workbook = workbookOf({ Loads: gridOf([ROW]) });
  const padding = new Uint8Array(LIMITS.unpackedBytes + 1);
  const swollen = Buffer.from(zipSync({ ...unzipSync(workbook), padding }, { level: 1 }));
  await assertRefused(send(swollen), 413, 'workbook_too_large');
  // The last part now declares 100 bytes.
  swollen.writeUInt32LE(100, swollen.lastIndexOf('PK\x01\x02') + 24);

  for (const file of [
    swollen,
    workbook.subarray(0, 900),
    zipSync({ a: Buffer.from('b') }),
    'a\0b',
  ]) {
    await assertRefused(send(file), 400, 'sheet_unreadable');
  }
  for (const file of ['', 'Origen;Destino\n;\n'])
    await assertRefused(send(file), 400, 'sheet_empty');
  await assertRefused(agent.post('/ops/offers/import', {}), 400, 'malformed_sheet_upload');
  await assertInvalid(send(csvOf([ROW]), { skipped: 'all' }), 'choices.skipped');
});

test('a long workbook is refused by its top, and a long sheet beside the table cuts no row off', async () => {
  const options = { isKnown: offerHeaders(DEFAULT_REGION), mostRows: 10 };
  // Read whole, these last rows would be refused as too much text.
  const unread = Array(800).fill(['a'.repeat(32_767)]);
  const long = workbookOf({ Loads: [...gridOf(Array(99).fill(ROW)), ...unread] });
  await assert.rejects(readTable(long, options), { code: 'too_many_rows' });

  const Prices = Array.from({ length: 200 }, (_, index) => [index, 2500]);
  const Loads = [...gridOf([ROW]), ...Array(99).fill([]), Object.values(ROW)];
  const { rows } = await readTable(workbookOf({ Prices, Loads }), options);
  assert.deepEqual(
    rows.map(({ line }) => line),
    [2, 102],
  );
});

test('every label of a field names that field and no other', () => {
  const fieldCalled = offerHeaders(DEFAULT_REGION);
  for (const { name, label, formLabel = {} } of TERM_FIELDS) {
    for (const header of [name, ...Object.values(label), ...Object.values(formLabel)]) {
      assert.equal(fieldCalled(header.toUpperCase()), name);
    }
  }
});

test('the template, filled in, needs no matching in either language', async () => {
  for (const [language, origin] of [
    ['en', 'Origin town'],
    ['es', 'Municipio de origen'],
  ]) {
    const asked = { 'accept-language': language };
    const template = read(await agent.ok.get('/ops/offers/import/template.xlsx', undefined, asked));
    const [[headers], Guide] = Object.values(template.Sheets).map((sheet) =>
      utils.sheet_to_json(sheet, { header: 1 }),
    );
    const fields = headers.map(offerHeaders(DEFAULT_REGION));
    assert.deepEqual([headers[0], fields.includes(undefined)], [origin, false]);
    const Loads = [headers, fields.map((name) => ROW[name])];
    const { rows, sheets } = await preview(workbookOf({ Loads, Guide }));
    assert.deepEqual([rows[0].offer, sheets], [CLEAN, ['Loads']]);
  }
});

test('a recorded track is read by the same reader', async () => {
  const file = path.join(temporaryFolder(), 'track.csv');
  const rows =
    '"Time";"Lat";"Lng";speed_mps\n"2031-03-15T13:00:01.5Z";4,61;-74,08;\n\n15/03/2031 8:01;4,6;-74;12,125';
  writeFileSync(file, rows);
  assert.deepEqual((await readFixes(file)).map(Object.values), [
    [Date.parse('2031-03-15T13:00:01.500Z'), 4.61, -74.08, undefined, undefined],
    [Date.parse('2031-03-15T13:01:00Z'), 4.6, -74, 12.125, undefined],
  ]);
  writeFileSync(file, rows.replace('-74;', 'west;'));
  await assert.rejects(readFixes(file), /Line 4 of .*"west" as its lng/);
});

import { setImmediate as letOthersRun } from 'node:timers/promises';
import { pick } from '@freight/domain/edits/merge';
import { LIMITS } from '@freight/domain/limits';
import { matchColumns, missingFrom, rowTexts } from '@freight/domain/sheets/columns';
import { offerHeaders } from '@freight/domain/sheets/headers';
import { hasMonthFirst, offerReader } from '@freight/domain/sheets/offerRows';
import { readTable } from '../../platform/sheets/readTable.js';
import { recallLayout } from './layouts.js';
import { rowKeys } from './rowKeys.js';

const ROWS_AT_A_TIME = 100;

async function layOut(db, table, fieldCalled, choices) {
  const remembered = await recallLayout(db, { table, fieldCalled, choices });
  const matches = { ...remembered?.matches, ...choices.matches };
  const common = { ...remembered?.common, ...choices.common };
  const columns = matchColumns(table, fieldCalled, matches);
  const missing = missingFrom(columns);
  return {
    columns,
    missing,
    matches: pick(
      matches,
      columns.map(({ key }) => key).filter((key) => key in matches),
    ),
    common: pick(
      common,
      missing.filter((name) => common[name]),
    ),
    rememberedFor: remembered?.shipperName ?? null,
  };
}

/**
 * A file as `{layout, sheet, sheets, rows}`. A row has its `line` and `texts`, and then `errors`,
 * or `terms`, `warnings` and the `key` by which it is known.
 */
export async function readOffers({ db, region, now }, { file, choices, language }) {
  const fieldCalled = offerHeaders(region);
  const { encoding, sheet } = choices;
  const table = await readTable(file, {
    isKnown: fieldCalled,
    mostRows: LIMITS.sheetRows,
    encoding,
    sheet,
  });
  const layout = await layOut(db, table, fieldCalled, choices);

  const textsOf = rowTexts(layout.columns);
  const rows = table.rows.map(({ cells, ...row }) => {
    const { texts, clashes } = textsOf(cells);
    const corrected = choices.corrections[row.line] ?? {};
    return {
      ...row,
      hasMonthFirst: hasMonthFirst(texts),
      texts: { ...layout.common, ...texts, ...corrected },
      clashes: clashes.filter((name) => !(name in corrected)),
    };
  });

  const monthFirstLine = rows.find((row) => row.hasMonthFirst)?.line;
  const read = offerReader({ region, now: now(), language, monthFirstLine });
  const keyOf = rowKeys();
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_AT_A_TIME === 0) await letOthersRun();
    Object.assign(row, read(row.texts, row.clashes));
    if (row.terms) row.key = keyOf(row);
    for (const name of layout.missing.filter((each) => !row.texts[each])) {
      row.errors[name] = { code: 'column_missing' };
    }
  }
  return { layout, sheet: table.sheet, sheets: table.sheets, rows };
}

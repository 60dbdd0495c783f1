import { randomUUID } from 'node:crypto';
import { messageFor } from '@freight/domain/messages/index';
import { termField } from '@freight/domain/terms/fields';
import { sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { insertMany } from '../../platform/database/insertMany.js';
import { isEmpty, transact } from '../../platform/database/transact.js';
import { refusalOf } from '../../platform/errors.js';
import { announceOffers } from '../offers/hints.js';
import { presentOfferToAgent } from '../offers/present.js';
import { openingColumns } from '../offers/publish.js';
import { judgeRows } from './judgeRows.js';
import { rememberLayout } from './layouts.js';
import { readOffers } from './readOffers.js';

function requireColumns({ layout, rows }, language) {
  const absent = layout.missing.filter((name) => !rows.some(({ texts }) => texts[name]));
  const names = absent.map((name) => `${termField(name).label[language]} (${name})`).join(', ');
  if (names) throw refusalOf({ file: { code: 'columns_missing', names } });
}

async function insertRows(tx, context, rows) {
  const created = rows.map(({ terms, key }) => ({
    ...openingColumns(context, terms),
    id: randomUUID(),
    version: 1,
    importKey: key,
  }));
  const inserted = await tx.execute(sql`${insertMany(offers, created)} returning id, number`);
  const numbers = new Map(inserted.rows.map(({ id, number }) => [id, number]));
  return created.map((offer) => Object.assign(offer, { number: numbers.get(offer.id) }));
}

// One commit, so that a failure publishes nothing and each driver's feed finds the rows together.
const publish = (context, { layout, rows: read }, choices) =>
  transact(context, async (tx, afterCommit) => {
    // A second try may arrive while the first is still being written.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('freight-driver:import'))`);
    const rows = await judgeRows(tx, read, { choices, now: context.now() });
    const ready = rows.filter(({ state }) => state === 'ready');
    if (ready.length > 0) {
      const created = await insertRows(tx, context, ready);
      ready.forEach((row, at) => Object.assign(row, { state: 'created', offer: created[at] }));
      afterCommit(() => announceOffers(context, created));
    }
    const shippers = new Set(
      rows.filter(({ offer }) => offer).map(({ terms }) => terms.shipperName),
    );
    await rememberLayout(tx, [...shippers], layout);
    return rows;
  });

function presentRow({ line, state, offer, terms, errors, warnings, earlier }, language) {
  const say = ([name, problem]) => [name, messageFor(problem.code, language, problem)];
  const inWords = (problems = {}) =>
    isEmpty(problems) ? undefined : Object.fromEntries(Object.entries(problems).map(say));
  const shown = state === 'invalid' ? undefined : (offer ?? terms);
  return {
    line,
    state,
    offer: shown && presentOfferToAgent(shown),
    errors: inWords(errors),
    warnings: inWords(warnings),
    earlier,
  };
}

/** Publishes the good rows of a spreadsheet that are not published yet, or only says what it would. */
export async function importOffers(context, { file, choices, isPreview, language }) {
  const read = await readOffers(context, { file, choices, language });
  if (!isPreview) requireColumns(read, language);
  const rows = isPreview
    ? await judgeRows(context.db, read.rows, { choices, now: context.now() })
    : await publish(context, read, choices);

  const count = (wanted) => rows.filter(({ state }) => state === wanted).length;
  const { columns, missing, common, rememberedFor } = read.layout;
  return {
    created: count('created'),
    unchanged: count('unchanged'),
    rows: rows.map((row) => ({
      ...presentRow(row, language),
      ...(isPreview && { cells: row.texts }),
    })),
    columns: columns.map(({ index, ...column }) => column),
    missing,
    common,
    rememberedFor,
    sheet: read.sheet,
    sheets: read.sheets,
  };
}

// How each shipper's columns were matched, so that an agent does it once.
import { pick } from '@freight/domain/edits/merge';
import { LIMITS } from '@freight/domain/limits';
import { matchColumns } from '@freight/domain/sheets/columns';
import { inArray, sql } from 'drizzle-orm';
import { sheetLayouts } from '../../db/schema/sheetLayouts.js';
import { insertMany } from '../../platform/database/insertMany.js';
import { isEmpty } from '../../platform/database/transact.js';
import { shipperKey } from '../offers/records.js';

const SHIPPERS_OWN = ['shipperType', 'shipperPhone'];
const MOST_LISTED = 1000;

/** The layout of the shipper whom the agent named, or whom the first row names. */
export async function recallLayout(db, { table, fieldCalled, choices }) {
  const [{ cells }] = table.rows;
  const names = [choices.common.shipperName, ...cells].filter(
    (name) => name && name.length <= LIMITS.lineCharacters,
  );
  const candidates = await db
    .select()
    .from(sheetLayouts)
    .where(inArray(sheetLayouts.shipperKey, names.map(shipperKey)));
  // Which column holds the shipper may itself be one of the things remembered.
  return candidates.find((layout) => {
    const columns = matchColumns(table, fieldCalled, { ...layout.matches, ...choices.matches });
    const column = columns.find(({ field }) => field === 'shipperName');
    const name = column ? cells[column.index] : choices.common.shipperName;
    return shipperKey(String(name)) === layout.shipperKey;
  });
}

export async function rememberLayout(tx, shipperNames, { matches, common }) {
  const own = pick(
    common,
    SHIPPERS_OWN.filter((name) => common[name]),
  );
  if (shipperNames.length === 0 || (isEmpty(matches) && isEmpty(own))) return;
  const named = new Map(shipperNames.map((name) => [shipperKey(name), name]));
  const layouts = [...named].map(([key, shipperName]) => ({
    shipperKey: key,
    shipperName,
    matches,
    common: own,
  }));
  await tx.execute(sql`${insertMany(sheetLayouts, layouts)} on conflict (shipper_key) do update set
    matches = ${sheetLayouts.matches} || excluded.matches,
    common = ${sheetLayouts.common} || excluded.common`);
}

export async function listRememberedShippers(db) {
  const items = await db
    .select({ name: sheetLayouts.shipperName })
    .from(sheetLayouts)
    .orderBy(sheetLayouts.shipperKey)
    .limit(MOST_LISTED);
  return { items, nextCursor: null };
}

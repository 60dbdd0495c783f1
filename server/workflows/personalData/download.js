import { and, eq, gte, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { media } from '../../db/schema/media.js';
import { streamZip } from '../../platform/zip.js';
import { keyOf } from '../../subjects/media/photoStores.js';
import { holdingsTo } from './holdings.js';

const ROWS_AT_ONCE = 500;

function primaryKeyOf(table) {
  const [composite] = getTableConfig(table).primaryKeys;
  return composite?.columns.map(({ name }) => name) ?? ['id'];
}

/** A person's rows of one table as a JSON array, a row a line, read a page at a time. */
async function* jsonOf(db, user, { table, rows, select, present = (row) => row }) {
  const key = primaryKeyOf(table);
  const columns = key.map((name) => table[name]);
  // The first condition is the one that lets a join start where the last page ended.
  const after = (row) =>
    and(gte(columns[0], row[key[0]]), sql`${columns} > ${key.map((name) => row[name])}`);
  yield '[';
  let page = [];
  do {
    const last = page.at(-1);
    page = await (select?.(db) ?? db.select().from(table))
      .where(and(rows(table, user.id), last && after(last)))
      .orderBy(...columns)
      .limit(ROWS_AT_ONCE);
    const lines = page.map((row) => `\n${JSON.stringify(present(row, user))}`);
    if (lines.length > 0) yield `${last ? ',' : ''}${lines}`;
  } while (page.length === ROWS_AT_ONCE);
  yield '\n]\n';
}

async function* bytesOf(photoStore, photo) {
  const bytes = await photoStore.get(keyOf(photo));
  if (bytes) yield bytes;
}

/** A stream of a ZIP with all that is held about a person. Each file is read when its turn comes. */
export async function zipOwnData({ db, photoStore, now }, userId) {
  const photos = await db.select().from(media).where(eq(media.uploaderId, userId));
  const tables = holdingsTo('download').map((holding) => ({
    name: `${holding.name}.json`,
    content: jsonOf(db, { id: userId }, holding),
    compress: true,
  }));
  const pictures = photos.map((photo) => ({
    name: `photos/${photo.id}.jpg`,
    content: bytesOf(photoStore, photo),
    compress: false,
  }));
  return streamZip([...tables, ...pictures], new Date(now()));
}

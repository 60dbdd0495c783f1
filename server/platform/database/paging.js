import { id, instant } from '@freight/domain/schemas/fields';
import { desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Refusal } from '../errors.js';

// A cursor holds the last row's sort value and id, so rows that come or go shift no page.

/** The `[value, id]` in a cursor, or null for the first page. `valueSchema` checks the value. */
export function readCursor(cursor, valueSchema = instant) {
  if (cursor === null) return null;
  try {
    return z.tuple([valueSchema, id]).parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new Refusal(400, 'invalid_input', { cursor: 'cursor_invalid' });
  }
}

/** The condition and order that continue a list after a cursor's `[value, id]`. */
export function keyset(column, idColumn, after, { descending = false } = {}) {
  const beyond = sql.raw(descending ? '<' : '>');
  return {
    where: after ? sql`(${column}, ${idColumn}) ${beyond} (${after[0]}, ${after[1]})` : undefined,
    orderBy: descending ? [desc(column), desc(idColumn)] : [column, idColumn],
  };
}

/** A page from up to `limit + 1` rows, sorted by their field `sortedBy`. */
export function toPage(rows, { limit, sortedBy, present }) {
  const last = rows.length > limit && rows[limit - 1];
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: last
      ? Buffer.from(JSON.stringify([last[sortedBy], last.id])).toString('base64url')
      : null,
  };
}

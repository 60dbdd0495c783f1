import { sql } from 'drizzle-orm';
import { boolean, customType, integer, timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, like JavaScript's dates, so that a value survives the trip through a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** When a tap was really made, whatever its phone's clock showed. */
export const trueTime = () => ({
  at: instant().notNull(),
  isDoubtful: boolean().notNull().default(false),
});

export const version = () => integer().notNull().default(1);

const transactionId = customType({ dataType: () => 'xid8' });

/** The transaction that inserted the row, which tells whether an earlier reader could see it. */
export const insertedIn = () =>
  transactionId()
    .notNull()
    .default(sql`pg_current_xact_id()`);

/** `column in (...)` with the values written out, as a partial index needs them to be. */
export const isOneOf = (column, values) =>
  sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;

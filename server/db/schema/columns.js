import { sql } from 'drizzle-orm';
import { integer, timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, like JavaScript's dates, so that a value survives the trip through a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const version = () => integer().notNull().default(1);

/** `column in (...)` with the values written out, as a partial index needs them to be. */
export const isOneOf = (column, values) =>
  sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;

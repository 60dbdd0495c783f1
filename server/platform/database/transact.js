import { isSame } from '@freight/domain/edits/merge';
import { eq } from 'drizzle-orm';
import { Refusal } from '../errors.js';

const UNIQUE_VIOLATION = '23505';

/**
 * Runs `work(tx, afterCommit)` in a transaction, then the effects that it handed to `afterCommit`.
 * `conflicts` maps the name of a unique index to the arguments of the 409 that breaking it means.
 *
 * So that transactions never wait for each other in a circle, all of them lock rows in one order:
 * users, offers, vehicles, trailers, trips.
 */
export async function transact({ db }, work, conflicts = {}) {
  const effects = [];
  let result;
  try {
    result = await db.transaction((tx) => work(tx, (effect) => effects.push(effect)));
  } catch (error) {
    const conflict = error.cause?.code === UNIQUE_VIOLATION && conflicts[error.cause.constraint];
    throw conflict ? new Refusal(409, ...conflict) : error;
  }
  for (const effect of effects) await effect();
  return result;
}

/** Locks and returns the rows that match. Other rows can still come to refer to them. */
export const lockRows = (tx, table, condition) =>
  tx.select().from(table).where(condition).orderBy(table.id).for('no key update');

const asJson = (value) => (value instanceof Date ? value.toJSON() : value);

/** The entries of `values` that differ from `row`, in which `jsonb` has reordered any keys. */
export function differences(row, values) {
  const differs = ([name, value]) => !isSame(asJson(value), asJson(row[name]));
  return Object.fromEntries(Object.entries(values).filter(differs));
}

export const isEmpty = (object) => Object.keys(object).length === 0;

/** Changes a locked row and raises its version. */
export async function revise(tx, table, row, values) {
  const [revised] = await tx
    .update(table)
    .set({ ...values, version: row.version + 1 })
    .where(eq(table.id, row.id))
    .returning();
  return revised;
}

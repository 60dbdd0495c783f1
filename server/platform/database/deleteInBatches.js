import { sql } from 'drizzle-orm';

const ROWS_PER_STATEMENT = 20_000;

/**
 * Deletes the rows that match, without one long statement, and gives how many. `afterBatch` gets
 * the values that `column` had in each batch.
 */
export async function deleteInBatches(
  db,
  table,
  condition,
  { signal, column = sql`1`, afterBatch },
) {
  let total = 0;
  while (!signal?.aborted) {
    const { rows } = await db.execute(sql`
      with deleted as (
        delete from ${table}
        where ctid = any(array(select ctid from ${table} where ${condition} limit ${ROWS_PER_STATEMENT}))
        returning ${column} as value
      ) select count(*)::int as count, json_agg(distinct value) as values from deleted`);
    if (rows[0].values) await afterBatch?.(rows[0].values);
    total += rows[0].count;
    if (rows[0].count < ROWS_PER_STATEMENT) break;
    // The embedded database runs on this thread, so requests get a turn between statements.
    await new Promise(setImmediate);
  }
  return total;
}

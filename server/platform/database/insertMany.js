import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/**
 * An insert of any number of rows, which all have the same keys, with one parameter. The query
 * builder takes one for each value, and a statement holds 65,535.
 */
export function insertMany(table, rows) {
  const names = Object.keys(rows[0]).map((key) => [key, toSnakeCase(key)]);
  const columns = sql.join(
    names.map(([, column]) => sql.identifier(column)),
    sql`, `,
  );
  const records = rows.map((row) =>
    Object.fromEntries(names.map(([key, column]) => [column, row[key]])),
  );
  return sql`insert into ${table} (${columns}) select ${columns}
    from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)`;
}

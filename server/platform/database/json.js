import { sql } from 'drizzle-orm';

function onTheWire(column) {
  if (column.dataType === 'date') {
    return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return column.getSQLType() === 'numeric' ? sql`${column}::text` : column;
}

/** `{name: column}` as a JSON object that the database writes, the same as JavaScript would. */
export function jsonObject(columns) {
  const fields = Object.entries(columns).map(
    ([name, column]) => sql`${onTheWire(column)} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(wire.*) from (select ${sql.join(fields, sql`, `)}) wire)`;
}

import { sql } from 'drizzle-orm';

/**
 * Returns `run(db, values)`. Building a statement costs more than running it, so `build(db,
 * placeholders)` is called once for each combination of values that are not null.
 */
export function prepared(name, build) {
  const statementsOf = new WeakMap();
  return (db, values) => {
    const isGiven = (key) => values[key] !== null && values[key] !== undefined;
    const keys = Object.keys(values);
    const shape = `${name}_${keys.map((key) => Number(isGiven(key))).join('')}`;
    const statements = statementsOf.get(db) ?? statementsOf.set(db, new Map()).get(db);
    if (!statements.has(shape)) {
      const placeholders = keys.filter(isGiven).map((key) => [key, sql.placeholder(key)]);
      statements.set(shape, build(db, Object.fromEntries(placeholders)).prepare(shape));
    }
    return statements.get(shape).execute(values);
  };
}

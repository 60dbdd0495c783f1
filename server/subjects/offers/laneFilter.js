import { and, or, sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { circleAround, startsWithin } from './nearby.js';

function valuesOfPlace({ key, departmentKey }, index) {
  if (key === null) return [['department', departmentKey]];
  return [[index, key], ...(departmentKey ? [[`${index}.department`, departmentKey]] : [])];
}

function valuesOfEnd(end, { places = [], circle } = {}) {
  const around = circle ? Object.entries(circleAround(circle, circle.radiusKm)) : [];
  const values = [...places.flatMap(valuesOfPlace), ...around];
  return values.map(([name, value]) => [`${end}.${name}`, value]);
}

/** The two ends in some criteria, as the named values that `isOnLane` compares with. */
export const laneValues = ({ origin, dest }) =>
  Object.fromEntries([...valuesOfEnd('origin', origin), ...valuesOfEnd('dest', dest)]);

function isAtEnd(end, values, sqlOf) {
  const [key, department] = [offers[`${end}Key`], offers[`${end}DepartmentKey`]];
  if (`${end}.department` in values) return sql`${department} = ${sqlOf(`${end}.department`)}`;
  const towns = [];
  for (let place = 0; `${end}.${place}` in values; place += 1) {
    const inDepartment = `${end}.${place}.department`;
    towns.push(
      and(
        sql`${key} = ${sqlOf(`${end}.${place}`)}`,
        // A place without a department is taken to be in the one asked for.
        inDepartment in values
          ? sql`(${department} = ${sqlOf(inDepartment)} or ${department} is null)`
          : undefined,
      ),
    );
  }
  return or(...towns);
}

/** The condition for `laneValues`. `sqlOf(name)` gives a placeholder, or the value itself. */
export function isOnLane(values, sqlOf = (name) => values[name]) {
  const isNearOrigin =
    'origin.radiusKm' in values
      ? sql`(${startsWithin((part) => sql`${sqlOf(`origin.${part}`)}::float8`)})`
      : undefined;
  return and(or(isAtEnd('origin', values, sqlOf), isNearOrigin), isAtEnd('dest', values, sqlOf));
}

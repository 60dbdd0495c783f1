import { departmentKey, identitiesNamed, locate } from '@freight/domain/atlas/places';
import { and, or, sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { refusalOf } from '../../platform/errors.js';
import { circleAround, startsWithin } from './nearby.js';

function valuesOfEnd(end, { name, department }) {
  if (!name) return department ? [[`${end}.department`, departmentKey(department)]] : [];
  return identitiesNamed({ name, department }).flatMap((identity, place) => [
    [`${end}.${place}`, identity.key],
    ...(identity.departmentKey ? [[`${end}.${place}.department`, identity.departmentKey]] : []),
  ]);
}

function valuesOfCircle(place, radiusKm) {
  if (!place.name || !radiusKm) return [];
  const centre = locate(place);
  if (centre.problem) throw refusalOf({ origin: centre.problem });
  return Object.entries(circleAround(centre, radiusKm)).map(([part, value]) => [
    `origin.${part}`,
    value,
  ]);
}

/** The places of a search or a saved lane, as the named values that `isOnLane` compares with. */
export function laneValues(lane) {
  const origin = { name: lane.origin, department: lane.originDepartment };
  return Object.fromEntries([
    ...valuesOfEnd('origin', origin),
    ...valuesOfCircle(origin, lane.originRadiusKm),
    ...valuesOfEnd('dest', { name: lane.destination, department: lane.destDepartment }),
  ]);
}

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

import { TZDate } from '@date-fns/tz';
import { departmentKey, identitiesNamed, locate } from '@freight/domain/atlas/places';
import { regionDate } from '@freight/domain/region';
import { refusalOf } from '../../platform/errors.js';
import { heaviestLoads } from './fit.js';

const circleOf = ({ lat, lng }, radiusKm) => ({ lat, lng, radiusKm });

function endOf(place, radiusKm) {
  const { name, department } = place;
  if (!name && !department) return undefined;
  if (!name) return { places: [{ key: null, departmentKey: departmentKey(department) }] };
  const places = identitiesNamed(place);
  if (!radiusKm) return { places };
  const centre = locate(place);
  if (centre.problem) throw refusalOf({ origin: centre.problem });
  return { places, circle: circleOf(centre, radiusKm) };
}

/** The `origin` and `dest` criteria of a search or a saved lane. */
export const laneCriteria = (lane) => ({
  origin: endOf({ name: lane.origin, department: lane.originDepartment }, lane.originRadiusKm),
  dest: endOf({ name: lane.destination, department: lane.destDepartment }),
});

/** The bounds of `pickupFrom` for a pickup date. A window that has already opened counts as today's. */
function pickupBounds(date, { now, region }) {
  const today = regionDate(now(), region);
  if (date < today) return { dayEnd: new Date(0).toISOString() };
  const [year, month, day] = date.split('-').map(Number);
  const startOf = (dayOfMonth) =>
    new Date(+new TZDate(year, month - 1, dayOfMonth, region.timeZone)).toISOString();
  return { ...(date > today && { dayStart: startOf(day) }), dayEnd: startOf(day + 1) };
}

/** A user's search as the `Criteria` that both its SQL and `belongsInSearch` go by. */
export async function criteriaOf(context, userId, query) {
  return {
    ...laneCriteria(query),
    ...(query.withinKm && { within: circleOf(query, query.withinKm) }),
    ...(query.bodyType && { bodyType: query.bodyType }),
    ...(query.date && pickupBounds(query.date, context)),
    ...(query.fitsMyVehicles && { heaviestKg: await heaviestLoads(context.db, userId) }),
  };
}

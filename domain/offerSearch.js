import { kmBetween, originOf } from './distance.js';

function isAtEnd(offer, end, places) {
  const [key, department] = [offer[`${end}Key`], offer[`${end}DepartmentKey`]];
  return places.some((place) => {
    const isInDepartment = place.departmentKey === department;
    if (place.key === null) return isInDepartment;
    // A place without a department is taken to be in the one asked for.
    return place.key === key && (isInDepartment || !place.departmentKey || !department);
  });
}

const startsIn = (offer, circle) => kmBetween(circle, originOf(offer)) <= circle.radiusKm;

const MEETS = {
  origin: (offer, { places, circle }) =>
    isAtEnd(offer, 'origin', places) || Boolean(circle && startsIn(offer, circle)),
  dest: (offer, { places }) => isAtEnd(offer, 'dest', places),
  within: startsIn,
  bodyType: (offer, bodyType) => offer.requiredBodyType === bodyType,
  dayStart: (offer, start) => new Date(offer.pickupFrom) >= new Date(start),
  dayEnd: (offer, end) => new Date(offer.pickupFrom) < new Date(end),
  heaviestKg: (offer, heaviest) => offer.weightKg <= heaviest[offer.requiredBodyType],
};
const TESTS = Object.entries(MEETS);

/**
 * Whether a search lists an offer that is on the board. The offer is an `OfferHint` or a stored row,
 * and the search is its `Criteria`, in which the server has resolved towns, dates and vehicles.
 */
export function belongsInSearch(offer, search) {
  // All that such a hint tells of the others is their body type.
  const criteria = offer.standsForOthers ? { bodyType: search.bodyType } : search;
  return TESTS.every(([name, meets]) => !criteria[name] || meets(offer, criteria[name]));
}

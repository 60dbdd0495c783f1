// A place is what someone typed for one end of a route: `{name, department?, lat?, lng?}`.
import { kmBetween } from '../distance.js';
import { placeKey } from '../typed.js';
import { departmentNamed, findTowns, townsAnsweringTo, townsNamed } from './search.js';

// A point further than this from a town of its name may be a hamlet that is called the same.
const SAME_PLACE_KM = 40;
const SUGGESTIONS = 5;

const hasPoint = ({ lat, lng }) => lat != null && lng != null;
const listed = (towns) => towns.map(({ name, department }) => `${name}, ${department}`).join('; ');
const only = (towns) => (towns.length === 1 ? towns[0] : undefined);

/** The listed town that a place is, if any. Its point decides between namesakes. */
export function townOf(place) {
  if (!hasPoint(place)) return only(townsNamed(place.name, place.department));
  return townsAnsweringTo(place.name, place.department)
    .filter((town) => kmBetween(town, place) <= SAME_PLACE_KM)
    .sort((a, b) => kmBetween(a, place) - kmBetween(b, place))[0];
}

function whyNoTown({ name, department }) {
  const namesakes = townsNamed(name, department);
  if (namesakes.length > 1) return { code: 'town_ambiguous', choices: listed(namesakes) };
  // A slip is seldom in the first letters.
  const [similar] = [name, name.slice(0, 4)]
    .map((text) => findTowns(text, SUGGESTIONS))
    .filter((towns) => towns.length > 0);
  return similar ? { code: 'town_misspelt', choices: listed(similar) } : { code: 'town_unknown' };
}

/**
 * A place as `{code, name, department, lat, lng}`, or `{problem}`. A listed town gets the atlas's
 * name and department, and its point unless one was given. Any other place needs a point.
 */
export function locate(place) {
  const town = townOf(place);
  if (!town && !hasPoint(place)) return { problem: whyNoTown(place) };
  const { lat, lng } = hasPoint(place) ? place : town;
  if (town) return { code: town.code, name: town.name, department: town.department, lat, lng };
  const isSpeltSo = ({ name, code }) => [placeKey(name), code].includes(placeKey(place.name));
  const { name } = townsNamed(place.name).find(isSpeltSo) ?? place;
  return { code: null, name, department: place.department ?? null, lat, lng };
}

export const departmentKey = (department) => placeKey(departmentNamed(department) ?? department);

/** What every name of one town comes to, for storing: `{key, departmentKey}`. */
export function identityOf(place) {
  const town = townOf(place);
  const { department } = town ?? place;
  const { name } = town ?? only(townsNamed(place.name, department)) ?? place;
  return { key: placeKey(name), departmentKey: department ? departmentKey(department) : null };
}

/**
 * The identities that a filter finds: the towns that its name means, and any unlisted place that is
 * called so. A null `departmentKey` stands for every department.
 */
export function identitiesNamed({ name, department }) {
  const asTyped = {
    key: placeKey(name),
    departmentKey: department ? departmentKey(department) : null,
  };
  const towns = townsNamed(name, department).map((town) => ({
    key: placeKey(town.name),
    departmentKey: placeKey(town.department),
  }));
  const isCovered = (town) =>
    town.key === asTyped.key && [null, town.departmentKey].includes(asTyped.departmentKey);
  return [asTyped, ...towns.filter((town) => !isCovered(town))];
}

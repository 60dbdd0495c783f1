import { identityOf, locate, townOf } from '../atlas/places.js';
import { townsNamed } from '../atlas/search.js';
import { destinationOf, originOf } from '../distance.js';
import { remembering } from '../remembering.js';
import { siteDoubts } from '../stops.js';
import { lapsedBy } from '../terms/lapsing.js';
import { doubts, drivingMinutesFor, impossibilities } from './feasibility.js';
import { roadBetween } from './road.js';
import { toTenths } from './unmapped.js';

const ENDS = ['origin', 'dest'];
const POINTS = ENDS.flatMap((end) => [`${end}Lat`, `${end}Lng`]);
const JUDGED = [...POINTS, 'pickupFrom', 'deliveryBy'];

/** The place at an offer's `origin` or `dest`. */
export const placeAt = (terms, end) => ({
  name: terms[`${end}City`],
  department: terms[`${end}Department`],
  lat: terms[`${end}Lat`],
  lng: terms[`${end}Lng`],
});

const asTerms = (end, { name, department, lat, lng }) => ({
  [`${end}City`]: name,
  [`${end}Department`]: department,
  [`${end}Lat`]: lat,
  [`${end}Lng`]: lng,
});

const knownRoad = remembering(roadBetween);
const roadOf = (terms) => knownRoad(originOf(terms), destinationOf(terms));
const hasAny = (findings) => Object.keys(findings).length > 0;

/** Gives `{terms}` with those ends located, or `{problems}` by field. */
function withPlaces(typed, ends) {
  const terms = { ...typed };
  const problems = {};
  for (const end of ends) {
    const place = placeAt(typed, end);
    const missing = ['Lat', 'Lng'].filter((part) => typed[end + part] == null);
    const located = locate(place);
    if (missing.length === 1) problems[end + missing[0]] = { code: 'point_incomplete' };
    else if (located.problem) problems[`${end}City`] = located.problem;
    else Object.assign(terms, asTerms(end, located));
  }
  return hasAny(problems) ? { problems } : { terms };
}

function judged(terms, road) {
  const problems = impossibilities(terms, road);
  return hasAny(problems) ? { problems } : { terms };
}

function withDistance(terms) {
  const road = roadOf(terms);
  const isDistanceApproximate = terms.distanceKm == null;
  if (isDistanceApproximate && !road.distanceKm) {
    const code = road.source === 'no_road' ? 'distance_no_road' : 'distance_same_place';
    return { problems: { distanceKm: { code } } };
  }
  const distanceKm = terms.distanceKm ?? road.distanceKm;
  return judged({ ...terms, distanceKm, isDistanceApproximate }, road);
}

/**
 * Terms that passed `offerSchema`, with their towns identified and the points and distance that
 * were left out filled in. Gives `{terms}`, or `{problems}` by field.
 */
export function completeTerms(typed) {
  const { terms, problems } = withPlaces(typed, ENDS);
  return problems ? { problems } : withDistance(terms);
}

/** What an end keeps through an edit. A new town keeps nothing; an unlisted place may be renamed. */
function keptOf(before, edits, end) {
  const was = placeAt(before, end);
  const { name = was.name, department = was.department } = placeAt(edits, end);
  const renamed = { ...was, name, department };
  const [old, now] = [was, renamed].map(identityOf);
  const isSameDepartment = [null, now.departmentKey].includes(old.departmentKey);
  if (old.key === now.key && isSameDepartment) return was;
  const staysUnlisted = !townOf(was) && townsNamed(name, edits[`${end}Department`]).length === 0;
  return { ...was, department: null, ...(!staysUnlisted && { lat: null, lng: null }) };
}

/** As `completeTerms`, for an edit. What the edit leaves alone is not judged again. */
export function editTerms(before, edits) {
  const ends = ENDS.filter((end) =>
    Object.values(placeAt(edits, end)).some((v) => v !== undefined),
  );
  const kept = ends.map((end) => asTerms(end, keptOf(before, edits, end)));
  const { terms, problems } = withPlaces(Object.assign({}, before, ...kept, edits), ends);
  if (problems) return { problems };
  Object.assign(terms, lapsedBy(edits, before, terms));

  const hasChanged = (name) => terms[name] !== before[name];
  if (hasChanged('distanceKm')) return withDistance(terms);
  if (before.isDistanceApproximate && POINTS.some(hasChanged)) {
    return withDistance({ ...terms, distanceKm: null });
  }
  return JUDGED.some(hasChanged) ? judged(terms, roadOf(terms)) : { terms };
}

/** An approximate distance as the road now gives it. An entered one stands. */
export const distanceByRoad = (terms) =>
  (terms.isDistanceApproximate && roadOf(terms).distanceKm) || terms.distanceKm;

export const warningsOf = (terms) => ({ ...doubts(terms, roadOf(terms)), ...siteDoubts(terms) });

/** `{drivingMinutes, line}` of an offer, stretched to an entered distance. Null without a road. */
export function roadOfOffer(terms) {
  const road = roadOf(terms);
  if (road.source === 'no_road') return null;
  if (terms.isDistanceApproximate !== false) {
    return { drivingMinutes: road.drivingMinutes, line: road.line };
  }
  const drivingMinutes = Math.round(drivingMinutesFor(terms.distanceKm, road));
  // Within one town, the line is two points with nothing between them.
  const shareOf = (part, whole, step) => (whole ? part / whole : step);
  const line = road.line.map(([lat, lng, km, minutes], step) => [
    lat,
    lng,
    toTenths(shareOf(km, road.distanceKm, step) * terms.distanceKm),
    Math.round(shareOf(minutes, road.drivingMinutes, step) * drivingMinutes),
  ]);
  return { drivingMinutes, line };
}

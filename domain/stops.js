// A service's two stops, `pickup` and `delivery`.
import { kmBetween } from './distance.js';

/** The terms of each stop. Those of its town begin with `end`. */
export const STOPS = {
  pickup: { end: 'origin', site: 'pickupSite', dueBy: 'pickupTo' },
  delivery: { end: 'dest', site: 'deliverySite', dueBy: 'deliveryBy' },
};

// The oil fields of Puerto Gaitán are nearly this far from their town.
const FURTHEST_SITE_KM = 150;
const USUAL_SITE_KM = 40;

export const townPointOf = (offer, kind) => ({
  lat: offer[`${STOPS[kind].end}Lat`],
  lng: offer[`${STOPS[kind].end}Lng`],
});

function kmFromTown(offer, kind) {
  const site = offer[STOPS[kind].site];
  return site?.lat == null || site.lng == null ? NaN : kmBetween(site, townPointOf(offer, kind));
}

/**
 * `{kind, town, department, site, point, isExact, dueBy}`. The point is the site's, unless it has
 * none or one that cannot be in its town, as when a minus sign was dropped.
 */
export function stopFor(offer, kind) {
  const { end, dueBy } = STOPS[kind];
  const site = offer[STOPS[kind].site] ?? null;
  const isExact = kmFromTown(offer, kind) <= FURTHEST_SITE_KM;
  return {
    kind,
    town: offer[`${end}City`],
    department: offer[`${end}Department`],
    site,
    point: isExact ? { lat: site.lat, lng: site.lng } : townPointOf(offer, kind),
    isExact,
    dueBy: offer[dueBy],
  };
}

/** Warnings, by field, of sites whose points are far from their towns. */
export function siteDoubts(offer) {
  const found = {};
  for (const [kind, { site }] of Object.entries(STOPS)) {
    const km = Math.round(kmFromTown(offer, kind));
    const { town, isExact } = stopFor(offer, kind);
    const code = isExact ? 'site_far' : 'site_too_far';
    if (km > USUAL_SITE_KM) found[`${site}.lat`] = { code, km, town };
  }
  return found;
}

/** Whether a site of the town at one point can be one of the other's, as with Bogotá and Funza. */
export const isSameArea = (one, other) => kmBetween(one, other) <= USUAL_SITE_KM;

/** Whether a truck at `place` may be at the stop's gate, or in a yard that serves it. */
export const mayBeAt = ({ point, isExact }, place) =>
  kmBetween(point, place) <= (isExact ? USUAL_SITE_KM : FURTHEST_SITE_KM);

const NEXT_STOP = {
  assigned: 'pickup',
  en_route_pickup: 'pickup',
  loading: 'delivery',
  in_transit: 'delivery',
};

/** The stop that a service has yet to reach, or null once it has ended. */
export const nextStop = ({ status, offer }) =>
  NEXT_STOP[status] ? stopFor(offer, NEXT_STOP[status]) : null;

/**
 * What a maps app is given: `{lat, lng}`, and an `address` to look for where the point is only the
 * town's. A place with no department is in no list, so someone entered its point.
 */
export function directionsTo({ point, isExact, site, town, department }) {
  const isSought = site?.address && department && !isExact;
  return { ...point, address: isSought ? `${site.address}, ${town}, ${department}` : null };
}

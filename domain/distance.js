const EARTH_RADIUS_M = 6371008.8;

export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two `{lat, lng}` points. */
export function metresBetween(from, to) {
  const northward = Math.sin(radians(to.lat - from.lat) / 2);
  const eastward = Math.sin(radians(to.lng - from.lng) / 2);
  const chord =
    northward ** 2 + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export const kmBetween = (from, to) => metresBetween(from, to) / 1000;
/** Metres `east` and `north` from one point to another nearby, as on a flat map. */
export function offsetBetween(from, to) {
  const eastward = ((to.lng - from.lng + 540) % 360) - 180;
  return {
    east: EARTH_RADIUS_M * radians(eastward) * Math.cos(radians(from.lat)),
    north: EARTH_RADIUS_M * radians(to.lat - from.lat),
  };
}

export const originOf = (offer) => ({ lat: offer.originLat, lng: offer.originLng });
export const destinationOf = (offer) => ({ lat: offer.destLat, lng: offer.destLng });

import { regionDate } from './region.js';

export const needsTrailer = (bodyType) => bodyType === 'tractor';

/** The day on which documents must be valid: the pickup's first day, or today if that has passed. */
function pickupDate(offer, now, region) {
  return regionDate(Math.max(new Date(offer.pickupFrom).getTime(), now), region);
}

/** Why the offer can no longer be accepted, as a message code, or null. */
export function offerRefusal(offer, now) {
  if (offer.status === 'taken') return 'offer_taken';
  if (offer.status === 'withdrawn') return 'offer_withdrawn';
  return new Date(offer.pickupTo).getTime() < now ? 'offer_expired' : null;
}

/** Why the trailer cannot follow this vehicle on this load, or null. */
export function trailerRefusal({ offer, vehicle, trailer }) {
  if (!trailer) return 'trailer_required';
  if (trailer.ownerId !== vehicle.ownerId) return 'trailer_of_another_owner';
  if (trailer.status !== 'approved') return 'trailer_not_approved';
  if (trailer.capacityKg < offer.weightKg) return 'trailer_too_small';
  return trailer.busy ? 'trailer_busy' : null;
}

/**
 * Why the vehicle cannot take the load, or null. `vehicle` and `trailer` are as the API returns
 * them, with `busy` and `driverLicenceExpiry`.
 */
export function vehicleRefusal({ offer, vehicle, trailer, now, region }) {
  const day = pickupDate(offer, now, region);
  if (vehicle.status !== 'approved') return 'vehicle_not_approved';
  if (vehicle.bodyType !== offer.requiredBodyType) return 'wrong_body_type';
  if (vehicle.capacityKg < offer.weightKg) return 'vehicle_too_small';
  if (!vehicle.driverId) return 'no_driver';
  if (!vehicle.driverLicenceExpiry || vehicle.driverLicenceExpiry < day) return 'licence_expired';
  if (vehicle.insuranceExpiry < day) return 'insurance_expired';
  if (vehicle.busy) return 'vehicle_busy';
  return vehicle.needsTrailer ? trailerRefusal({ offer, vehicle, trailer }) : null;
}

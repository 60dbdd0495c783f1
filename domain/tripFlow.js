import { LIMITS } from './limits.js';
import { atOf } from './time/trueTime.js';
import { ACTIVE_STATUSES, RUNNING_STATUSES, TRIP_ORDER } from './vocabulary.js';

// The status that a photo kind unlocks. The loading photo gates leaving `loading`.
const UNLOCKS = { loading: 'in_transit', delivery: 'delivered', delivery_document: 'delivered' };
const REQUIRED_KINDS = Object.keys(UNLOCKS);

export const isActive = (status) => ACTIVE_STATUSES.includes(status);
export const isRunning = (status) => RUNNING_STATUSES.includes(status);
export const isRequiredKind = (kind) => REQUIRED_KINDS.includes(kind);

export function nextStatus(status) {
  return isActive(status) ? TRIP_ORDER[TRIP_ORDER.indexOf(status) + 1] : null;
}

/** Whether the step has been taken, on whichever phone. Tapped again, it counts as done. */
export const isStepTaken = ({ events }, status) =>
  TRIP_ORDER.indexOf(status) > 0 && events.some((event) => event.status === status);

const hasKind = (photos, kind) => photos.some((photo) => photo.kind === kind);

/** The photo kinds that entering `status` still lacks. */
export function missingPhotoKinds(status, photos) {
  return REQUIRED_KINDS.filter((kind) => UNLOCKS[kind] === status && !hasKind(photos, kind));
}

/**
 * Why the trip (`{status, photos}`) cannot enter `status`, as a message code, or null.
 * `driverIsOnAnotherTrip` matters only for the first step.
 */
export function stepRefusal(trip, status, { driverIsOnAnotherTrip = false } = {}) {
  if (trip.status === 'cancelled') return 'service_cancelled';
  if (nextStatus(trip.status) !== status) return 'step_out_of_order';
  if (status === 'en_route_pickup' && driverIsOnAnotherTrip) return 'driver_busy';
  const [missing] = missingPhotoKinds(status, trip.photos);
  return missing ? `${missing}_photo_required` : null;
}

/** Why the driver or owner cannot cancel, or null. Operations may cancel any active trip. */
export function cancelRefusal(trip) {
  if (trip.status === 'cancelled') return 'service_cancelled';
  if (trip.status === 'delivered') return 'service_delivered';
  return ['assigned', 'en_route_pickup'].includes(trip.status) ? null : 'cancel_needs_support';
}

/** Places are kept for the required kinds still missing, so the cap never prevents a delivery. */
export function addPhotoRefusal(trip, kind) {
  const keptPlaces = REQUIRED_KINDS.filter(
    (required) => required !== kind && !hasKind(trip.photos, required),
  ).length;
  return trip.photos.length + keptPlaces < LIMITS.photosPerTrip ? null : 'photo_limit';
}

/** A photo is proof, and stays, once its step is tapped or the trip has ended. */
export function removePhotoRefusal(trip, photo) {
  const stepTapped = TRIP_ORDER.indexOf(trip.status) >= TRIP_ORDER.indexOf(UNLOCKS[photo.kind]);
  const locked = !isActive(trip.status) || (isRequiredKind(photo.kind) && stepTapped);
  return locked ? 'photo_locked' : null;
}

/** Time at the dock, still counting while loading. Null before arrival, or if a tap is doubtful. */
export function loadingMinutes(events, now) {
  const place = events.findIndex((event) => event.status === 'loading');
  const [arrival, departure] = [events[place], events[place + 1]];
  if (!arrival || arrival.isDoubtful || departure?.isDoubtful) return null;
  const until = departure ? Date.parse(atOf(departure)) : now;
  return Math.max(0, Math.round((until - Date.parse(atOf(arrival))) / 60_000));
}

import { LIMITS } from './limits.js';
import { atOf } from './time/trueTime.js';
import { ACTIVE_STATUSES, PHOTO_KINDS, RUNNING_STATUSES, TRIP_ORDER } from './vocabulary.js';

// The status that a photo kind unlocks. The loading photo gates leaving `loading`.
const UNLOCKS = { loading: 'in_transit', delivery: 'delivered', delivery_document: 'delivered' };
const REQUIRED_KINDS = Object.keys(UNLOCKS);

export const isActive = (status) => ACTIVE_STATUSES.includes(status);
export const isRunning = (status) => RUNNING_STATUSES.includes(status);
export const isRequiredKind = (kind) => REQUIRED_KINDS.includes(kind);

export function nextStatus(status) {
  return isActive(status) ? TRIP_ORDER[TRIP_ORDER.indexOf(status) + 1] : null;
}

export const eventOf = ({ events }, status) => events.find((event) => event.status === status);

/** Whether the step has been taken, on whichever phone. Tapped again, it counts as done. */
export const isStepTaken = (trip, status) =>
  TRIP_ORDER.indexOf(status) > 0 && Boolean(eventOf(trip, status));

/** Whether someone else ended the trip, so that a driver without signal may have gone on. */
export const wasEndedByOthers = ({ status, cancelledBy, deliveredBy }) =>
  ['owner', 'operations'].includes(status === 'cancelled' ? cancelledBy : deliveredBy);

/** Whether the truck has the load or is to get it, which a cancellation that came late may not change. */
export const mayHaveLoad = ({ status, unsettledSince }) =>
  isActive(status) || (status === 'cancelled' && Boolean(unsettledSince));

/** Whether a step or a kind of photo shows that the truck has begun to take the load. */
export const showsLoading = ({ status, kind }) =>
  isRequiredKind(kind) || TRIP_ORDER.indexOf(status) >= TRIP_ORDER.indexOf('loading');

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

/** A step that comes after others ended the trip only reports what happened, so it needs no photo. */
export function lateStepRefusal(trip, status) {
  return eventOf(trip, TRIP_ORDER[TRIP_ORDER.indexOf(status) - 1]) ? null : 'step_out_of_order';
}

/** Why the driver or owner cannot cancel, or null. Operations may cancel any active trip. */
export function cancelRefusal(trip) {
  if (trip.status === 'cancelled') return 'service_cancelled';
  if (trip.status === 'delivered') return 'service_delivered';
  return ['assigned', 'en_route_pickup'].includes(trip.status) ? null : 'cancel_needs_support';
}

function roomRefusal(photos, kind, keptKinds) {
  const keptPlaces = keptKinds.filter((kept) => kept !== kind && !hasKind(photos, kept)).length;
  return photos.length + keptPlaces < LIMITS.photosPerTrip ? null : 'photo_limit';
}

/** Places are kept for the required kinds still missing, so the cap never prevents a delivery. */
export const addPhotoRefusal = ({ photos }, kind) => roomRefusal(photos, kind, REQUIRED_KINDS);

/** On a phone, those that were neither lost nor refused. */
export const soundPhotos = ({ photos }) => photos.filter((photo) => !photo.refusal);

/**
 * The app also keeps a place for an incident, except from proof that is missing. The server does
 * not, since by then the photo has been taken.
 */
export function takePhotoRefusal(trip, kind) {
  const photos = soundPhotos(trip);
  return roomRefusal(photos, kind, hasKind(photos, kind) ? PHOTO_KINDS : REQUIRED_KINDS);
}

/** Whether a photo's time is only that of adding it. */
export const wasTakenElsewhere = ({ source }) => source === 'gallery' || source === 'operations';

/** A photo is proof, and stays, once its step is tapped or the trip has ended. */
export function removePhotoRefusal(trip, photo) {
  const stepTapped = TRIP_ORDER.indexOf(trip.status) >= TRIP_ORDER.indexOf(UNLOCKS[photo.kind]);
  const locked = !isActive(trip.status) || (isRequiredKind(photo.kind) && stepTapped);
  return locked ? 'photo_locked' : null;
}

/** Time at the dock, still counting while loading. Null before arrival, or if either end is unsure. */
export function loadingMinutes(events, now) {
  const [arrival, departure, delivery, cancellation] = [
    'loading',
    'in_transit',
    'delivered',
    'cancelled',
  ].map((status) => eventOf({ events }, status));
  const end = departure ?? cancellation;
  if (!arrival || arrival.isDoubtful || end?.isDoubtful || (delivery && !departure)) return null;
  const ms = (end ? Date.parse(atOf(end)) : now) - Date.parse(atOf(arrival));
  return ms < 0 && end && !departure ? null : Math.max(0, Math.round(ms / 60_000));
}

// What a truck's position, `{lat, lng, time, stoppedSince}`, says of tapping "arrived".
import { standsAt } from '../arrival/estimate.js';
import { isSameArea, nextStop } from '../stops.js';
import { SILENT_AFTER_MS } from '../tracking/sampling.js';
import { nextMark } from './marks.js';

const hasYetToArrive = (trip) =>
  trip.status === 'en_route_pickup' || nextMark(trip) === 'arrived_delivery';

/** The stop at which the truck stands without its driver having said so, or null. */
export function unmarkedArrival(trip, position) {
  if (!position || !hasYetToArrive(trip)) return null;
  const stop = nextStop(trip);
  return standsAt(stop, position, trip.offer) ? stop : null;
}

/** Whether the truck was just seen so far from its next stop that "arrived" is likely a slip. */
export const isFarFromArriving = (trip, position, now) =>
  hasYetToArrive(trip) &&
  now - position?.time < SILENT_AFTER_MS &&
  !isSameArea(position, nextStop(trip).point);

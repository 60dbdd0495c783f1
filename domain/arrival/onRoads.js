// The estimate with the roads at hand, so for the server.
import { roadOfOffer } from '../roads/offerRoute.js';
import { roadBetween } from '../roads/road.js';
import { nextStop, stopFor } from '../stops.js';
import { isRunning } from '../tripFlow.js';
import { estimateArrival } from './estimate.js';

/** A service's `road`: its offer's, from gate to gate where the sites have points. */
export function roadOfService(offer) {
  const [from, to] = ['pickup', 'delivery'].map((kind) => stopFor(offer, kind).point);
  const gates = { originLat: from.lat, originLng: from.lng, destLat: to.lat, destLng: to.lng };
  return roadOfOffer({ ...offer, ...gates }) ?? roadOfOffer(offer);
}

/**
 * `{estimate, line}`, as from `estimateArrival` but never guessed. `line` is the road from the
 * position, where that had to be found. The service may lack its `road`.
 */
export function estimateOnRoads({ road, ...trip }, { position, now }) {
  if (!isRunning(trip.status)) return { estimate: null, line: null };
  const service = { ...trip, road: road ?? roadOfService(trip.offer) };
  const estimate = estimateArrival(service, { position, now });
  if (!estimate?.isGuessed || estimate.basis !== 'position') return { estimate, line: null };
  const { source, line } = roadBetween(position, nextStop(service).point);
  if (source === 'no_road') return { estimate: null, line: null };
  return { estimate: estimateArrival(service, { position, line, now }), line };
}

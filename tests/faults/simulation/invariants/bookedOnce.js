import { isDeepStrictEqual } from 'node:util';
import { TRIP_ORDER } from '@freight/domain/vocabulary';

const PROOF = { in_transit: ['loading'], delivered: ['delivery', 'delivery_document'] };

// By the server's clock. A delivered trip frees its truck, and never its offer.
function heldUntil(trip, field) {
  const isKept = !trip.endedAt || (field === 'offerId' && trip.status === 'delivered');
  return isKept ? Infinity : Date.parse(trip.endedAt);
}

function* checkBookings(trips, field) {
  const overlaps = (a, b) => Date.parse(a.acceptedAt) < heldUntil(b, field);
  for (const [index, trip] of trips.entries()) {
    const rivals = trips.slice(0, index).filter((other) => other[field] === trip[field]);
    if (trip[field] && rivals.some((other) => overlaps(trip, other) && overlaps(other, trip))) {
      yield `booked twice: ${field} ${trip[field]}`;
    }
  }
}

function* checkStates({ status, events, photos }) {
  const entered = events.map((event) => event.status);
  const isCancelled = status === 'cancelled';
  const expected = isCancelled
    ? [...TRIP_ORDER.slice(0, Math.min(entered.length, TRIP_ORDER.length) - 1), status]
    : TRIP_ORDER.slice(0, TRIP_ORDER.indexOf(status) + 1);
  const arrivals = events.map(({ receivedAt }) => receivedAt);
  if (!isDeepStrictEqual(entered, expected) || !isDeepStrictEqual(arrivals, arrivals.toSorted())) {
    yield `skipped: a ${status} trip went through ${entered.join(', ')}`;
  }
  for (const kind of entered.flatMap((state) => PROOF[state] ?? [])) {
    if (!photos.some((photo) => photo.kind === kind)) yield `skipped: the ${kind} photo`;
  }
}

/** No offer, vehicle or trailer was ever booked twice at once, and no state was skipped. */
export function* bookedOnce(trips) {
  for (const field of ['offerId', 'vehicleId', 'trailerId']) yield* checkBookings(trips, field);
  for (const trip of trips) yield* checkStates(trip);
}

import { isDeepStrictEqual } from 'node:util';
import { eventOf } from '@freight/domain/tripFlow';
import { TRIP_ORDER } from '@freight/domain/vocabulary';
import { wasLost } from './givenBack.js';

const PROOF = { in_transit: ['loading'], delivered: ['delivery', 'delivery_document'] };

// By the server's clock. A delivered trip frees its truck, and never its offer. One that an agent
// recorded as delivered after its cancellation held nothing in between.
function spellsOf({ acceptedAt, endedAt, status, events }, field) {
  const freedAt = eventOf({ events }, 'cancelled')?.receivedAt ?? endedAt;
  const spells = [[Date.parse(acceptedAt), freedAt ? Date.parse(freedAt) : Infinity]];
  if (field === 'offerId' && status === 'delivered') spells.push([Date.parse(endedAt), Infinity]);
  return spells;
}

function* checkBookings(trips, field) {
  const overlap = (a, b) =>
    spellsOf(a, field).some(([from, to]) =>
      spellsOf(b, field).some(([start, end]) => from < end && start < to),
    );
  for (const [index, trip] of trips.entries()) {
    const rivals = trips.slice(0, index).filter((other) => other[field] === trip[field]);
    if (trip[field] && rivals.some((other) => overlap(trip, other))) {
      yield `booked twice: ${field} ${trip[field]}`;
    }
  }
}

function* checkStates({ status, events, photos, settlements }) {
  const isDecision = (event) =>
    event.status === 'cancelled' || settlements.some(({ id }) => id === event.id);
  const steps = events.filter((event) => !isDecision(event));
  const entered = steps.map((event) => event.status);
  const arrivals = steps.map(({ receivedAt }) => receivedAt);
  const isInOrder =
    isDeepStrictEqual(entered, TRIP_ORDER.slice(0, entered.length)) &&
    isDeepStrictEqual(arrivals, arrivals.toSorted());
  if (!isInOrder || events.at(-1).status !== status) {
    yield `skipped: a ${status} trip went through ${entered.join(', ')}`;
  }
  // A step that came after the end entered no state, and needs no photo.
  const cameInTime = (step) =>
    events.filter(isDecision).every(({ receivedAt }) => step.receivedAt < receivedAt);
  for (const kind of steps.filter(cameInTime).flatMap((step) => PROOF[step.status] ?? [])) {
    if (!photos.some((photo) => photo.kind === kind)) yield `skipped: the ${kind} photo`;
  }
}

/** No offer, vehicle or trailer was ever booked twice at once, and no state was skipped. */
export function* bookedOnce(world, trips) {
  // One that was put back keeps the time of its accept, and held nothing until its work came again.
  const backAt = ({ events }) => events[1]?.receivedAt ?? world.make.timeIn();
  const held = trips.map((trip) =>
    wasLost(world, trip.id) ? { ...trip, acceptedAt: backAt(trip) } : trip,
  );
  for (const field of ['offerId', 'vehicleId', 'trailerId']) yield* checkBookings(held, field);
  for (const trip of trips) yield* checkStates(trip);
}

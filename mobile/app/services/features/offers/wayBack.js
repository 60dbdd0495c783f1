import { destinationOf, metresBetween, originOf } from '@freight/domain/distance';
import { atOf } from '@freight/domain/time/trueTime';

const WITHIN_KM = 100;
const CANDIDATES = 30;
const SHOWN = 3;
const BEST_AVERAGE_KMH = 60;
const HOUR_MS = 3_600_000;

export const wayBackParams = (trip) => ({
  ...destinationOf(trip.offer),
  withinKm: WITHIN_KM,
  sort: 'nearest',
  bodyType: trip.vehicle.bodyType,
  limit: CANDIDATES,
});

/** The loads that this truck can carry and reach in time, those that end nearest home first. */
export function bestForWayBack(trip, offers) {
  const { offer: current, vehicle, trailer, events } = trip;
  const departure = atOf(events.find((event) => event.status === 'in_transit') ?? {});
  const earliestArrival =
    Date.parse(departure ?? current.pickupFrom) + (current.distanceKm / BEST_AVERAGE_KMH) * HOUR_MS;
  const capacityKg = Math.min(vehicle.capacityKg, trailer?.capacityKg ?? Infinity);
  const fromHome = (offer) => metresBetween(destinationOf(offer), originOf(current));
  return offers
    .filter((offer) => offer.weightKg <= capacityKg && Date.parse(offer.pickupTo) > earliestArrival)
    .sort((a, b) => fromHome(a) - fromHome(b))
    .slice(0, SHOWN);
}

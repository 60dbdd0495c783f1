// How long a truck stayed at each stop, by the true times of its driver's taps.
import { STOPS } from '../stops.js';
import { atOf, CLOCK_SLACK_MS } from '../time/trueTime.js';
import { MINUTE_MS } from '../time/units.js';
import { eventOf, isActive } from '../tripFlow.js';
import { arrivalMarkOf, markOf } from './marks.js';

const timeOf = (tap) => new Date(atOf(tap)).getTime();
const instantOf = (time) => new Date(time).toISOString();

const TAPS_AT = {
  pickup: (service) => ({
    arrival: eventOf(service, 'loading'),
    work: markOf(service, 'loading_started'),
    departure: eventOf(service, 'in_transit'),
    opensAt: Date.parse(service.offer.pickupFrom),
  }),
  delivery: (service) => ({
    arrival: arrivalMarkOf(service),
    work: markOf(service, 'unloading_started'),
    departure: eventOf(service, 'delivered'),
    opensAt: -Infinity,
  }),
};

/** Why a stay has no length, or null. */
function doubtAbout({ arrival, departure }, cancellation, isOngoing) {
  const end = departure ?? cancellation;
  if (arrival.isDoubtful || end?.isDoubtful) return 'doubtful';
  if (!end) return isOngoing ? null : 'unended';
  if (timeOf(end) >= timeOf(arrival) - CLOCK_SLACK_MS) return null;
  return departure ? 'doubtful' : 'cancelled';
}

function stayAt(stop, service, now) {
  const { status, offer } = service;
  const taps = TAPS_AT[stop](service);
  if (!taps.arrival) return null;
  const cancellation = status === 'cancelled' ? eventOf(service, 'cancelled') : undefined;
  const end = taps.departure ?? cancellation;
  const isOngoing = !end && isActive(status);
  const doubt = doubtAbout(taps, cancellation, isOngoing);

  const arrivedAt = timeOf(taps.arrival);
  const from = Math.max(arrivedAt, Math.min(taps.opensAt, end ? timeOf(end) : Infinity));
  const minutes = Math.max(0, Math.round(((end ? timeOf(end) : (now ?? from)) - from) / MINUTE_MS));
  const freeMinutes = Math.round((offer.freeWaitingHours ?? Infinity) * 60);
  const isCounted = !doubt && freeMinutes < Infinity;
  const cameAfterCancellation = cancellation && arrivedAt > timeOf(cancellation);
  const cameLate = arrivedAt > Date.parse(offer[STOPS[stop].dueBy]);
  return {
    stop,
    arrivedAt: instantOf(arrivedAt),
    workStartedAt: taps.work ? instantOf(timeOf(taps.work)) : null,
    from: instantOf(from),
    to: end ? instantOf(timeOf(end)) : null,
    isOngoing,
    minutes: doubt ? null : minutes,
    freeUntil: isCounted ? instantOf(from + freeMinutes * MINUTE_MS) : null,
    overMinutes: isCounted ? Math.max(0, minutes - freeMinutes) : 0,
    obstacle: doubt ?? ((cameAfterCancellation && 'cancelled') || (cameLate && 'late') || null),
  };
}

/** The `Stay` of the contract at each stop that the truck has reached. One that goes on runs to `now`. */
export const staysOf = (service, now) =>
  Object.keys(STOPS).flatMap((stop) => stayAt(stop, service, now) ?? []);

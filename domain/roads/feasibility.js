// Whether an offer can be driven, given the road between its ends. A finding is `{code, ...values}`,
// for a message. Nothing here needs the atlas or the network.
import { destinationOf, kmBetween, originOf } from '../distance.js';
import { UNMAPPED } from './unmapped.js';

// A town's point is its centre, and a load may go from the near edge of one to that of the other.
const UNDER_STRAIGHT = { share: 0.9, km: 15 };
// The least share of a heavy truck's time that any truck needs. At 0.6 it beats the Ministry's
// lightest truck on every terrain. An estimated road may also be shorter than it seems.
const FASTEST_SHARE = { listed: 0.6, estimated: 0.45, no_road: 0.4 };
const LOADING_MINUTES = 60;
const USUAL_SHARE_OF_ROAD = { least: 2 / 3, most: 1.5 };
export const BREAK = { afterMinutes: 240, minutes: 30 };
export const SLEEP = { afterMinutes: 600, minutes: 480 };

/** How long a drive takes one driver, with a break every four hours and a sleep every ten. */
export function withRests(drivingMinutes) {
  const rests = ({ afterMinutes, minutes }) =>
    Math.max(0, Math.ceil(drivingMinutes / afterMinutes) - 1) * minutes;
  return drivingMinutes + rests(BREAK) + rests(SLEEP);
}

/** A loaded truck's minutes for a distance at a road's pace. No short cut saves over a third. */
export function drivingMinutesFor(distanceKm, road) {
  if (!road.distanceKm) return distanceKm * UNMAPPED.minutesPerKm;
  return road.drivingMinutes * Math.max(USUAL_SHARE_OF_ROAD.least, distanceKm / road.distanceKm);
}

const minutesAllowed = ({ pickupFrom, deliveryBy }) =>
  (new Date(deliveryBy) - new Date(pickupFrom)) / 60_000;
const inHours = (minutes) => Math.ceil(minutes / 60);

/** Why no truck could do an offer, by field. Empty when one could. */
export function impossibilities(offer, road) {
  const straightKm = kmBetween(originOf(offer), destinationOf(offer));
  if (offer.distanceKm < straightKm * UNDER_STRAIGHT.share - UNDER_STRAIGHT.km) {
    return { distanceKm: { code: 'distance_impossible', km: Math.round(straightKm) } };
  }
  const fastest = drivingMinutesFor(offer.distanceKm, road) * FASTEST_SHARE[road.source];
  if (minutesAllowed(offer) < fastest) {
    return { deliveryBy: { code: 'deadline_impossible', hours: inHours(fastest) } };
  }
  return {};
}

/** What is possible but worth a second look, by field. */
export function doubts(offer, road) {
  const found = {};
  const share = road.distanceKm ? offer.distanceKm / road.distanceKm : 1;
  const isUsual = share >= USUAL_SHARE_OF_ROAD.least && share <= USUAL_SHARE_OF_ROAD.most;
  if (!isUsual && Math.abs(offer.distanceKm - road.distanceKm) > UNDER_STRAIGHT.km) {
    found.distanceKm = { code: 'distance_unusual', km: Math.round(road.distanceKm) };
  }
  const usual = LOADING_MINUTES + withRests(drivingMinutesFor(offer.distanceKm, road));
  if (minutesAllowed(offer) < usual) {
    found.deliveryBy = { code: 'deadline_tight', hours: inHours(usual) };
  }
  return found;
}

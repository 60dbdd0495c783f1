// The estimate made at the departure, beside what happened.
import { kmBetween } from '../distance.js';
import { stopFor } from '../stops.js';
import { MINUTE_MS } from '../time/units.js';
import { eventOf } from '../tripFlow.js';
import { arrivalMarkOf } from '../waiting/marks.js';
import { estimateArrival } from './estimate.js';

const SAME_YARD_KM = 1;
const SAME_TOWN_KM = 20;
// Delivered may be tapped just after driving off.
const TAP_DELAY_MS = 15 * MINUTE_MS;
const TIMES = ['earliest', 'likeliest', 'latest'];

const mapTimes = (source, change) =>
  Object.fromEntries(TIMES.map((name) => [name, change(source[name])]));

/** An estimate's three times as instants. */
export const instantsOf = (estimate) => mapTimes(estimate, (time) => new Date(time).toISOString());

/** What a service keeps as its loaded truck leaves. Null where there is no road. */
export function departureEstimateOf(service, departedAt) {
  const departed = { ...service, status: 'in_transit', statusChangedAt: departedAt };
  const estimate = estimateArrival(departed, { now: departedAt.getTime() });
  const { point } = stopFor(service.offer, 'delivery');
  return estimate && { madeAt: departedAt.toISOString(), ...instantsOf(estimate), ...point };
}

/** When the truck first stood in the yard where Delivered was tapped. Waiting to unload is no delay. */
function arrivalOnTrack(stops, departedAt, deliveredAt) {
  const onTheWay = stops.filter(
    ({ from }) => Date.parse(from) > departedAt && Date.parse(from) <= deliveredAt,
  );
  const last = onTheWay.at(-1);
  if (!last || deliveredAt - Date.parse(last.to) > TAP_DELAY_MS) return null;
  const before = onTheWay.findLastIndex((stop) => kmBetween(stop, last) > SAME_YARD_KM);
  return Date.parse(onTheWay[before + 1].from);
}

/**
 * `{earliest, likeliest, latest, isForOtherPlace, arrival}` for a service and the `stops` of its
 * track, or null if it kept no estimate. Once delivered, `arrival` is `{at, source, errorMinutes,
 * isInRange}`. The error is above zero for a late truck, and null where it would mean nothing.
 */
export function outcomeOf(service, stops = []) {
  const { departureEstimate: kept } = service;
  const [departure, delivery] = ['in_transit', 'delivered'].map((step) => eventOf(service, step));
  if (!kept || !departure) return null;
  // The departure's true time may have been corrected since.
  const departedAt = Date.parse(departure.at);
  const range = mapTimes(kept, (time) => Date.parse(time) + departedAt - Date.parse(kept.madeAt));
  const isForOtherPlace = kmBetween(kept, stopFor(service.offer, 'delivery').point) > SAME_TOWN_KM;
  if (!delivery) return { ...range, isForOtherPlace, arrival: null };

  const tracked = arrivalOnTrack(stops, departedAt, Date.parse(delivery.at));
  const mark = arrivalMarkOf(service);
  const marked = mark && !mark.isDoubtful ? Date.parse(mark.at) : null;
  const at = tracked ?? marked ?? Date.parse(delivery.at);
  const isComparable = !isForOtherPlace && !departure.isDoubtful && !delivery.isDoubtful;
  const arrival = {
    at,
    source: (tracked && 'track') || (marked && 'mark') || 'delivered',
    errorMinutes: isComparable ? Math.round((at - range.likeliest) / MINUTE_MS) : null,
    isInRange: range.earliest <= at && at <= range.latest,
  };
  return { ...range, isForOtherPlace, arrival };
}

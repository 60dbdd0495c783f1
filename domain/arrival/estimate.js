// When a truck will reach its next stop. Times are epoch milliseconds. Nothing here needs the atlas
// or the network, so a phone works it out offline.
import { kmBetween } from '../distance.js';
import { progressAlong } from '../roads/line.js';
import { unmappedDrive } from '../roads/unmapped.js';
import { mayBeAt, nextStop, stopFor } from '../stops.js';
import { atOf } from '../time/trueTime.js';
import { MINUTE_MS } from '../time/units.js';
import { isRunning } from '../tripFlow.js';
import { arrivalMarkOf } from '../waiting/marks.js';
import { minutesToGo, PACES, standsFor } from './paces.js';

const LIGHT_TRUCK = { upToKg: 6000, share: 0.85 };
// Without a road's line the drive is a guess, which mountains can nearly double.
const GUESSED_SHARE = { earliest: 0.9, likeliest: 1.15, latest: 1.5 };
// Where a site has no point, anywhere in its town may be the gate.
const AT_STOP_KM = { site: 1, town: 8 };

const msOf = (time) => new Date(time).getTime();
const minutesBetween = (from, to) => (to - from) / MINUTE_MS;

/** Whether the truck stands at the stop. On a move across town, it must have left the pickup. */
export function standsAt({ point, isExact }, from, offer) {
  const reach = isExact ? AT_STOP_KM.site : AT_STOP_KM.town;
  const fromPickup = kmBetween(stopFor(offer, 'pickup').point, from);
  return Boolean(from.stoppedSince) && kmBetween(point, from) <= Math.min(reach, fromPickup);
}

const leadsTo = (line, point) =>
  kmBetween({ lat: line.at(-1)[0], lng: line.at(-1)[1] }, point) < 0.1;

/** `{km, minutes, isGuessed}` to a point, along the first of the lines that the truck is on. */
function driveTo(point, from, lines) {
  const ways = lines
    .filter((line) => line && leadsTo(line, point))
    .map((line) => progressAlong(line, from));
  const followed = ways.find(({ offRoadKm, slackKm }) => offRoadKm <= slackKm);
  if (!followed) return { ...unmappedDrive(kmBetween(from, point)), isGuessed: true };
  return { km: followed.remainingKm, minutes: followed.remainingMinutes, isGuessed: false };
}

/** Where the truck was last known to be. A step at the pickup says so until a later position does. */
function lastKnown({ status, statusChangedAt, offer }, position, now) {
  const since = Math.min(now, msOf(statusChangedAt));
  const isNewer =
    status === 'en_route_pickup' || (status === 'in_transit' && position?.time >= since);
  if (!isNewer) return { ...stopFor(offer, 'pickup').point, since, time: since, basis: status };
  return position && { ...position, since, time: Math.min(now, position.time), basis: 'position' };
}

/**
 * The truck as standing at the delivery since its driver marked the arrival. A mark cannot be undone,
 * so a later position far away overrules it: it was a slip, or the load was sent on.
 */
function markedAt(stop, service, position) {
  const mark = service.status === 'in_transit' && arrivalMarkOf(service);
  if (!mark) return null;
  const time = msOf(atOf(mark));
  if (position?.time >= time && !mayBeAt(stop, position)) return null;
  return { ...stop.point, since: time, stoppedSince: time, time, basis: 'mark' };
}

const minutesStood = ({ stoppedSince, since, time }) =>
  stoppedSince ? Math.max(0, minutesBetween(Math.max(stoppedSince, since), time)) : 0;

function leavesAt(name, from, offer, now) {
  const pace = PACES[name];
  if (from.basis === 'loading') {
    if (name === 'earliest') return now;
    const loaded = Math.max(from.since, msOf(offer.pickupFrom)) + pace.loading * MINUTE_MS;
    return Math.max(loaded, now + pace.overstay * MINUTE_MS);
  }
  if (name === 'earliest') return from.time;
  const stood = minutesStood(from);
  const rested = from.time + (stood > 0 ? standsFor(pace, stood) : 0) * MINUTE_MS;
  // Since it was last seen, the truck may have driven on or stood still.
  return name === 'latest' ? Math.max(rested, now) : rested;
}

function timesOf({ status, offer, road, vehicle }, from, drive, now) {
  const share = vehicle?.capacityKg <= LIGHT_TRUCK.upToKg ? LIGHT_TRUCK.share : 1;
  const whole = status === 'in_transit' && road ? road.drivingMinutes : 0;
  const driven = Math.max(0, whole - drive.minutes) * share;
  const stood = minutesStood(from);
  return Object.keys(PACES).map((name) => {
    const left = drive.minutes * share * (drive.isGuessed ? GUESSED_SHARE[name] : 1);
    const leaves = leavesAt(name, from, offer, now);
    const spent = from.basis === 'loading' ? 0 : minutesBetween(from.since, leaves);
    return leaves + minutesToGo(PACES[name], { left, driven, spent, stood }) * MINUTE_MS;
  });
}

/** In order, none in the past, and with ends no finer than they can be trusted. */
function asRange([earliest, likeliest, latest], now) {
  const middle = Math.round(Math.max(now, likeliest));
  const step = (minutesBetween(now, middle) < 120 ? 5 : 30) * MINUTE_MS;
  return {
    earliest: Math.floor(Math.max(now, Math.min(earliest, middle)) / step) * step,
    likeliest: middle,
    latest: Math.ceil(Math.max(latest, middle) / step) * step,
  };
}

function punctualityOf({ likeliest, latest }, dueBy) {
  if (likeliest > dueBy) return 'late';
  return latest > dueBy ? 'tight' : 'on_time';
}

/**
 * The arrival at a service's next stop, or null while there is nothing to go by.
 *
 * Of the service it reads `status`, `statusChangedAt`, `marks`, `offer`, `road` and `vehicle`.
 * `position` is the last one, `{lat, lng, time, stoppedSince?}`. `line` leads to the stop where the
 * service's own road does not: to the pickup, or from another road. Without one that fits, it
 * `isGuessed`.
 */
export function estimateArrival(service, { position, line, now }) {
  if (!isRunning(service.status)) return null;
  const stop = nextStop(service);
  const from = markedAt(stop, service, position) ?? lastKnown(service, position, now);
  if (!from) return null;
  const drive = driveTo(stop.point, from, [service.road?.line, line]);
  const isThere = standsAt(stop, from, service.offer);
  if (!isThere && stop.kind === 'delivery' && service.road === null) return null;

  const came = Math.min(now, Math.max(from.since, from.stoppedSince));
  const range = isThere
    ? { earliest: came, likeliest: came, latest: came }
    : asRange(timesOf(service, from, drive, now), now);
  return {
    stop: stop.kind,
    ...range,
    punctuality: punctualityOf(range, msOf(stop.dueBy)),
    remainingKm: Math.round(drive.km),
    isThere,
    isGuessed: drive.isGuessed && !isThere,
    basis: from.basis,
    basisAt: from.time,
  };
}

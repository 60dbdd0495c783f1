// What a running trip's last position says is wrong. Times are epoch milliseconds. It needs the
// roads, so it is for the server.
import { estimateOnRoads, roadOfService } from '../arrival/onRoads.js';
import { whereabouts } from '../atlas/nearest.js';
import { kmBetween } from '../distance.js';
import { regionDateTime } from '../region.js';
import { progressAlong } from '../roads/line.js';
import { stopFor, STOPS } from '../stops.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units.js';

// A shorter silence is a mountain pass.
const LONGEST_SILENCE = HOUR_MS;
const LONGEST_BREAK = 3 * HOUR_MS;
const NIGHT = { from: 17 * HOUR_MS, to: 5 * HOUR_MS, sleep: 10 * HOUR_MS, upBy: 8 * HOUR_MS };
// Where a site has no point, the gate may be anywhere around its town.
const SITE_KM = { exact: 2, town: 20 };
// A trouble begins beyond its margin and lasts until it is quite gone, so that it does not flicker.
const MARGINS = { offRoadKm: 25, late: 30 * MINUTE_MS };

const iso = (time) => new Date(time).toISOString();

/** Until when a stop that began at `from` is only a meal, or a night's rest. */
export function restEndsAt(from, region) {
  const [hours, minutes] = regionDateTime(from, region).slice(11).split(':').map(Number);
  const time = hours * HOUR_MS + minutes * MINUTE_MS;
  if (time >= NIGHT.to && time < NIGHT.from) return from + LONGEST_BREAK;
  return from + Math.max(NIGHT.sleep, (NIGHT.upBy - time + DAY_MS) % DAY_MS);
}

function isNearSite(offer, position) {
  return Object.keys(STOPS).some((kind) => {
    const { point, isExact } = stopFor(offer, kind);
    return kmBetween(point, position) <= (isExact ? SITE_KM.exact : SITE_KM.town);
  });
}

function stillness(trip, { now, region }) {
  const { status, statusChangedAt, offer, position, lastSignAt, hasArrived } = trip;
  // A step taken since the truck was last seen standing means that it has left.
  const stoppedSince = position?.time < statusChangedAt ? null : trip.stoppedSince;
  const isQuiet = now - lastSignAt >= LONGEST_SILENCE;
  const isAtSite =
    status === 'loading' || hasArrived || (stoppedSince && position && isNearSite(offer, position));
  // A phone may be off while its driver rests, at a dock as on the road.
  const restingSince = isAtSite ? isQuiet && lastSignAt : stoppedSince;
  if (restingSince && now < restEndsAt(restingSince, region)) return null;
  if (isQuiet) return { kind: 'silent', since: lastSignAt };
  return restingSince && { kind: 'stopped', since: restingSince };
}

function straying({ status, road, offer, position, hasArrived }, { known }) {
  if (status !== 'in_transit' || !road || !position || hasArrived) return null;
  const { offRoadKm, slackKm } = progressAlong(road.line, position);
  const before = known.find(({ kind }) => kind === 'off_road');
  const isOff = offRoadKm - slackKm > (before ? 0 : MARGINS.offRoadKm);
  if (!isOff || isNearSite(offer, position)) return null;
  const facts = { offRoadKm: Math.round(offRoadKm) };
  return { kind: 'off_road', since: before?.since ?? position.time, facts };
}

function lateness(trip, { now, known }) {
  const { estimate } = trip.hasArrived
    ? {}
    : estimateOnRoads(trip, { position: trip.position, now });
  if (!estimate || estimate.isThere) return null;
  const { stop, likeliest } = estimate;
  const before = known.find(({ kind, facts }) => kind === 'late' && facts.stop === stop);
  const lateBy = likeliest - Date.parse(stopFor(trip.offer, stop).dueBy);
  if (lateBy <= (before ? 0 : MARGINS.late)) return null;
  const expectedAt = iso(Math.ceil(likeliest / (15 * MINUTE_MS)) * 15 * MINUTE_MS);
  return { kind: 'late', since: before?.since ?? now, facts: { stop, expectedAt } };
}

/**
 * A running trip's troubles, each `{kind, since, facts}`. `known` are those that it had before.
 *
 * The trip is `{status, statusChangedAt, offer, vehicle, position, stoppedSince, lastSignAt,
 * hasArrived}`, the last being the driver's word that they are at the delivery.
 */
export function troublesOnRoad(trip, { now, region, known }) {
  const { status, statusChangedAt, position } = trip;
  const withRoad = { ...trip, road: roadOfService(trip.offer) };
  // A position from before the departure may be from far away, on the way to the pickup.
  const isOfThisLeg = status !== 'in_transit' || position?.time >= statusChangedAt;
  return [stillness, isOfThisLeg && straying, lateness]
    .map((judge) => judge && judge(withRoad, { now, region, known }))
    .filter(Boolean)
    .map(({ facts, ...trouble }) => ({
      ...trouble,
      facts: { ...facts, ...(position && { near: whereabouts(position) }) },
    }));
}

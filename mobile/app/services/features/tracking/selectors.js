import { atOf } from '@freight/domain/time/trueTime';
import { SILENT_AFTER_MS } from '@freight/domain/tracking/sampling';
import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../kernel/records/slice.js';
import { selectDrivenTrip } from '../trips/selectors.js';
import { describeLog } from './ownTrack.js';

/** What `device.location.readAccess` last said, or null. */
export const selectAccess = (state) => state.tracking.access;

export const isLocationBarred = (state) => ![null, 'granted'].includes(selectAccess(state));

export const isSimulated = (state, serviceId) => state.tracking.simulatedId === serviceId;

export const selectLog = (state, serviceId) => state.tracking.logs[serviceId];

/** The server's track of a trip that is being watched. */
export const selectServedTrack = (state, serviceId) => state.tracking.served[serviceId];

const selectOwnTrack = createSelector(
  ['earlier', 'track'].map((part) => (state, serviceId) => selectLog(state, serviceId)?.[part]),
  (earlier, track) => describeLog({ earlier, track }),
);

/** The server's track, or this phone's if that goes further, as after a delivery with no signal. */
export function selectKnownTrack(state, serviceId) {
  const [served, own] = [selectServedTrack(state, serviceId), selectOwnTrack(state, serviceId)];
  return !own.latest || served?.distanceKm >= own.distanceKm ? served : own;
}

/** A track's last position, as an estimate of the arrival takes it. */
export function positionOn({ latest, stops }) {
  const stop = stops.at(-1);
  return latest && { ...latest, stoppedSince: stop?.to >= latest.time ? stop.from : null };
}

/** The trip being driven, if another of the driver's phones tracks it. */
export function selectTripTrackedElsewhere(state) {
  const trip = selectDrivenTrip(state);
  const own = selectRecords(state, 'signIn').own;
  return own && trip?.tracker && trip.tracker.sessionId !== own.sessionId ? trip : undefined;
}

/** The trip that this phone tracks, unless the reply to a ping has said that it is over. */
export function selectTrackedTrip(state) {
  if (selectTripTrackedElsewhere(state)) return undefined;
  const trip = selectDrivenTrip(state);
  return trip && !selectLog(state, trip.id)?.isOver ? trip : undefined;
}

export const startedAtOf = (trip) =>
  Date.parse(atOf(trip.events.find((event) => event.status === 'en_route_pickup')));

/** The tracked trip as this phone knows it, with or without signal; null when there is none. */
export const selectOwnTracking = createSelector(
  [
    selectTrackedTrip,
    (state) => state.tracking,
    (state) => selectOwnTrack(state, selectTrackedTrip(state)?.id),
  ],
  (trip, { access, beganAt, lastFixAt, simulatedId, logs }, track) => {
    if (!trip) return null;
    const log = logs[trip.id];
    return {
      serviceId: trip.id,
      startedAt: Math.max(startedAtOf(trip), beganAt),
      access: simulatedId === trip.id ? 'granted' : access,
      isSimulated: simulatedId === trip.id,
      lastFixAt: lastFixAt ?? log?.lastPing?.time ?? null,
      position: track.latest,
      track,
      distanceKm: track.distanceKm,
      interruption: log?.interruption ?? null,
      waiting: log?.waiting ?? 0,
    };
  },
);

/** Why tracking is not working, or null: a kind of access, 'silent' (no fixes) or 'weak' (poor ones). */
export function troubleOf({ access, startedAt, lastFixAt, position }, now) {
  const isLongAgo = (time) => now - Math.max(time ?? 0, startedAt) > SILENT_AFTER_MS;
  if (access && access !== 'granted') return access;
  if (isLongAgo(lastFixAt)) return 'silent';
  return isLongAgo(position?.time) ? 'weak' : null;
}

/** Whether a served track's phone is alive with nothing to show. The track may be minutes old. */
export const hasOnlyPoorFixes = ({ latest, lastFixAt }, now) =>
  lastFixAt - (latest?.time ?? 0) > SILENT_AFTER_MS / 2 && now - lastFixAt < 2 * SILENT_AFTER_MS;

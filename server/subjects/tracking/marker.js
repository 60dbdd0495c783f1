import { follow, inOrder, NEW_ODOMETER, readOdometer } from '@freight/domain/tracking/odometer';
import { packOdometer, unpackOdometer } from './packing.js';

/** A trip's row in `positions`, to be moved by its pings. */
export function openMarker(trip) {
  const odometer = trip.odometer
    ? unpackOdometer(trip.odometer)
    : { ...NEW_ODOMETER, time: trip.time };
  return {
    serviceId: trip.id,
    odometer,
    openedAt: odometer.time,
    closedAt: null,
    columns: {},
    changedFrom: trip.changedFrom,
    revision: (trip.revision ?? 0) + 1,
    judgedVersion: trip.trackingVersion,
    clockOffset: trip.clockOffset,
    heardAt: trip.acceptedAt,
    receivedAt: 0,
    anyMocked: false,
    anyDoubtful: false,
    anyAfterCancellation: false,
  };
}

export const pointOf = ({ lat, lng, accuracyM, at, shown }) => ({
  lat,
  lng,
  accuracyM,
  time: at,
  leadMs: shown - at,
});

/** A point as a position. One that was dated ahead was seen no later than `heardAt`. */
export const positionOf = ({ lat, lng, accuracyM, time, leadMs }, heardAt) => ({
  lat,
  lng,
  accuracyM,
  at: time,
  recordedAt: time + leadMs,
  seenAt: Math.min(time, heardAt),
});

/** Moves the marker along judged pings. Those behind it, as a backlog is, are left to the keeper. */
export function moveMarker(marker, pings) {
  const points = [];
  for (const ping of pings) {
    marker.receivedAt = ping.receivedAt;
    marker.anyMocked ||= ping.mocked;
    marker.anyDoubtful ||= ping.isDoubtful;
    marker.anyAfterCancellation ||= ping.afterCancellation;
    if (ping.counts) points.push(pointOf(ping));
  }
  for (const point of points.sort(inOrder)) {
    const next = follow(marker.odometer, point);
    if (next === marker.odometer)
      marker.changedFrom = Math.min(marker.changedFrom ?? Infinity, point.time);
    marker.odometer = next;
  }
}

/** What `positions` holds of an odometer and its reading. Times are milliseconds. */
export function columnsOf(odometer, heardAt) {
  const { latest, distanceKm, stop } = readOdometer(odometer);
  const columns = latest ? positionOf(latest, heardAt) : { lat: null, lng: null, accuracyM: null };
  columns.odometer = packOdometer(odometer);
  columns.distanceKm = distanceKm;
  columns.stoppedSince = stop?.from;
  columns.lastFixAt = odometer.time && Math.min(odometer.time, heardAt);
  return columns;
}

/** Puts the `columns` of a marker that has moved in its odometer's place, to spare the collector. */
export function closeMarker(marker) {
  marker.closedAt = marker.odometer.time;
  if (marker.closedAt !== marker.openedAt)
    marker.columns = columnsOf(marker.odometer, marker.receivedAt);
  marker.odometer = null;
  return marker;
}

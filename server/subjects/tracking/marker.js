import { follow, inOrder, NEW_ODOMETER, readOdometer } from '@freight/domain/tracking/odometer';

/** A trip's row in `positions`, to be moved by its pings. */
export function openMarker(trip) {
  const odometer = trip.odometer ? JSON.parse(trip.odometer) : { ...NEW_ODOMETER, time: trip.time };
  return {
    serviceId: trip.id,
    odometer,
    openedAt: odometer.time,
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

export const pointOf = ({ lat, lng, accuracyM, at, shown, receivedAt }) => ({
  lat,
  lng,
  accuracyM,
  time: at,
  recordedAt: shown,
  seenAt: Math.min(at, receivedAt),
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
export const columnsOf = (odometer, { latest, distanceKm, stop }, receivedAt) => ({
  odometer: JSON.stringify(odometer),
  lat: latest?.lat ?? null,
  lng: latest?.lng ?? null,
  accuracyM: latest?.accuracyM ?? null,
  distanceKm,
  at: latest?.time,
  recordedAt: latest?.recordedAt,
  seenAt: latest?.seenAt,
  stoppedSince: stop?.from,
  lastFixAt: odometer.time && Math.min(odometer.time, receivedAt),
});

/** Gives a marker that has moved its `columns`. */
export function closeMarker(marker) {
  const hasMoved = marker.odometer.time !== marker.openedAt;
  marker.columns = hasMoved
    ? columnsOf(marker.odometer, readOdometer(marker.odometer), marker.receivedAt)
    : {};
  return marker;
}

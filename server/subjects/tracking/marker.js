import { follow, NEW_ODOMETER } from '@freight/domain/tracking/odometer';

/** A trip's row in `positions`, to be moved by its pings. */
export function openMarker(trip) {
  const { lat, lng, accuracyM, time = null, recordedAt, seenAt, rival = null } = trip;
  const latest = time === null ? null : { lat, lng, accuracyM, time, recordedAt, seenAt };
  return {
    serviceId: trip.id,
    odometer: { ...NEW_ODOMETER, latest, counted: latest, rival },
    revision: (trip.revision ?? 0) + 1,
    judgedVersion: trip.trackingVersion,
    clockOffset: trip.clockOffset,
    heardAt: trip.acceptedAt,
    hasMoved: false,
    anyMocked: false,
    anyDoubtful: false,
    anyAfterCancellation: false,
  };
}

/** Moves the marker along judged pings, which are in order of true time. */
export function moveMarker(marker, pings) {
  for (const ping of pings) {
    marker.anyMocked ||= ping.mocked;
    marker.anyDoubtful ||= ping.isDoubtful;
    marker.anyAfterCancellation ||= ping.afterCancellation;
    if (!ping.counts) continue;
    const { lat, lng, accuracyM, at, shown, receivedAt } = ping;
    const seenAt = Math.min(at, receivedAt);
    const point = { lat, lng, accuracyM, time: at, recordedAt: shown, seenAt };
    marker.odometer = follow(marker.odometer, point);
    marker.hasMoved ||= marker.odometer.latest === point;
  }
}

// In place: on the ping route, copying the marker took 3% of the server's time.
export function positionOf(marker) {
  const { latest, rival } = marker.odometer;
  return Object.assign(marker, latest, { rival });
}

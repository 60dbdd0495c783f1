import {
  clockOffset,
  followLive,
  isAfterOthersCancel,
  isAfterOwnEnd,
  isPossibleDate,
} from '@freight/domain/tracking/clock';
import { NEW_ODOMETER } from '@freight/domain/tracking/odometer';
import { Refusal } from '../../platform/errors.js';
import { shareRuns } from './sharedRuns.js';
import { prepareStatements } from './statements.js';

// Sizes are in pings. A few connections of the pool are always left to the other routes.
const SHARING = { usualRuns: 2, mostRuns: 6, fullSize: 400 };

// Also keeps a value too small for a `real` column from failing the shared statement.
const toTenths = (value) => (value == null ? null : Math.round(value * 10) / 10);

/** A trip's row in `positions`, as the batches of one run move it. */
function openMarker({ id, lat, lng, accuracyM, time, seenAt, rival, revision }) {
  const latest = time === null ? null : { lat, lng, accuracyM, time };
  return {
    serviceId: id,
    odometer: { ...NEW_ODOMETER, latest, counted: latest, rival },
    seenAt,
    revision: (revision ?? 0) + 1,
    heardAt: 0,
    hasMoved: false,
    anyMocked: false,
    anyAfterCancellation: false,
  };
}

// In place: on this route, copying the marker took 3% of the server's time.
function positionOf(marker) {
  const { latest, rival } = marker.odometer;
  return Object.assign(marker, latest, { rival });
}

function refusalFor(trip, user) {
  if (trip?.driverId === user.id) return null;
  const maySee = trip && (user.isAgent || trip.ownerId === user.id);
  return maySee ? new Refusal(403, 'driver_only') : new Refusal(404, 'not_found');
}

/** Gives each ping its verdict, adds those to store to `rows`, and moves the marker along them. */
function takeBatch({ batch, receivedAt }, trip, marker, rows) {
  const phoneNow = batch.sentAt ? Date.parse(batch.sentAt) : receivedAt;
  const offset = clockOffset(phoneNow, receivedAt);
  const rejected = [];
  const points = [];

  for (const ping of batch.pings) {
    const time = Date.parse(ping.recordedAt);
    const code =
      ping.code ?? (isAfterOwnEnd(trip, time, batch.endTappedAt) && 'recorded_after_end');
    if (code) {
      rejected.push({ id: ping.id, code });
      continue;
    }
    const { id, lat, lng, mocked = false } = ping;
    const [speedKmh, accuracyM] = [toTenths(ping.speedKmh), toTenths(ping.accuracyM)];
    const afterCancellation = isAfterOthersCancel(trip, time + offset);
    rows.push({
      serviceId: trip.id,
      id,
      lat,
      lng,
      speedKmh,
      accuracyM,
      mocked,
      afterCancellation,
      time,
      receivedAt,
    });
    marker.anyMocked ||= mocked;
    marker.anyAfterCancellation ||= afterCancellation;
    if (isPossibleDate(time, { acceptedAt: trip.acceptedAt, receivedAt })) {
      points.push({ lat, lng, accuracyM, time });
    }
  }

  for (const point of points.sort((a, b) => a.time - b.time)) {
    marker.odometer = followLive(marker.odometer, point, phoneNow);
    if (marker.odometer.latest !== point) continue;
    marker.seenAt = Math.min(point.time + offset, receivedAt);
    marker.hasMoved = true;
  }
  marker.heardAt = Math.max(marker.heardAt, receivedAt);
  return { rejected, serviceStatus: trip.status };
}

/** Returns `receive(user, serviceId, batch)`, which resolves with the reply after the commit. */
export function createIntake({ prepareStatement, now }, announce) {
  const statements = prepareStatements(prepareStatement);

  async function storeAll(jobs) {
    const found = await statements.readTrips(jobs.map((job) => job.serviceId));
    const trips = new Map(found.map((trip) => [trip.id, trip]));
    const markers = new Map();
    const rows = [];

    const replies = jobs.map((job) => {
      const trip = trips.get(job.serviceId);
      const refusal = refusalFor(trip, job.user);
      if (refusal) return refusal;
      if (!markers.has(trip)) markers.set(trip, openMarker(trip));
      return takeBatch(job, trip, markers.get(trip), rows);
    });

    if (markers.size > 0) await statements.store(rows, [...markers.values()].map(positionOf));
    for (const [trip, { hasMoved, odometer, seenAt, anyAfterCancellation }] of markers) {
      const userIds = anyAfterCancellation ? [] : [trip.driverId, trip.ownerId];
      if (hasMoved) announce({ serviceId: trip.id, userIds, latest: odometer.latest, seenAt });
    }
    return replies;
  }

  const submit = shareRuns(storeAll, SHARING);
  return (user, serviceId, batch) =>
    submit({ user, serviceId, batch, receivedAt: now() }, batch.pings.length || 1);
}

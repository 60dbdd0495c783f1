import { Refusal } from '../../platform/errors.js';
import { claimTracking } from '../trips/tracker.js';
import { claimOf, contradictsMarker, isFromTracker, judgeBatch, needsTheOthers } from './batch.js';
import { keepTrack } from './keptTrack.js';
import { closeMarker, moveMarker, openMarker } from './marker.js';
import { loadReviewedPosition } from './review.js';
import { shareRuns } from './sharedRuns.js';
import { prepareStatements } from './statements.js';

// Sizes are in pings. A few connections of the pool are always left to the other routes.
const SHARING = { usualRuns: 2, mostRuns: 6, fullSize: 400 };

function refusalFor(trip, user) {
  if (trip?.driverId === user.id) return null;
  const maySee = trip && (user.isAgent || trip.ownerId === user.id);
  return maySee ? new Refusal(403, 'driver_only') : new Refusal(404, 'not_found');
}

/** Adds the job's batch to `batches` and moves the marker, unless a claim must be settled first. */
function takeBatch(job, trip, marker, batches) {
  const markerAt = marker.odometer.time ?? 0;
  const batch = judgeBatch(trip, marker.clockOffset, job);
  const claim = !job.hasClaimed && claimOf(trip, batch, markerAt);
  if (claim) return { claim };

  const isMisdated = contradictsMarker(batch, markerAt);
  const hasTracked = trip.turns.some(({ sessionId }) => sessionId === batch.sessionId);
  if (isMisdated || (hasTracked && needsTheOthers(batch, marker.clockOffset, markerAt))) {
    marker.judgedVersion = 0;
  }
  batches.push(batch);
  moveMarker(marker, batch.pings);

  const reply = { rejected: batch.rejected, serviceStatus: trip.status };
  if (isFromTracker(trip, batch)) {
    marker.heardAt = Math.max(marker.heardAt, batch.receivedAt);
    if (batch.clockOffset !== (marker.clockOffset ?? 0)) marker.clockOffset = batch.clockOffset;
  } else if (trip.turns.length > 0) reply.isTrackedElsewhere = true;
  return { reply, misdatedTrip: isMisdated ? trip : null };
}

/** Returns `receive(user, serviceId, body)`, which resolves with the reply after the commit. */
export function createIntake(context, announce, keeper) {
  const statements = prepareStatements(context.prepareStatement);

  async function storeAll(jobs) {
    const found = await statements.readTrips(jobs.map((job) => job.serviceId));
    const trips = new Map(found.map((trip) => [trip.id, trip]));
    const markers = new Map();
    const batches = [];

    const outcomes = jobs.map((job) => {
      const trip = trips.get(job.serviceId);
      const refusal = refusalFor(trip, job.user);
      if (refusal) return refusal;
      if (!markers.has(trip)) markers.set(trip, openMarker(trip));
      return takeBatch(job, trip, markers.get(trip), batches);
    });

    if (batches.length === 0) return outcomes;
    await statements.store(batches, [...markers.values()].map(closeMarker));
    for (const [trip, marker] of markers) {
      announce(trip, marker.columns);
      keeper.note(trip, marker);
    }
    return outcomes;
  }

  const submit = shareRuns(storeAll, SHARING);

  return async function receive(user, serviceId, body) {
    const job = { user, serviceId, body, receivedAt: context.now(), hasClaimed: false };
    const size = body.pings.length || 1;
    let outcome = await submit(job, size);
    // The rare work is done outside the shared runs, so that it holds up no other truck.
    if (outcome.claim) {
      await claimTracking(context, user, serviceId, outcome.claim);
      outcome = await submit({ ...job, hasClaimed: true }, size);
    }
    const trip = outcome.misdatedTrip;
    const reviewed = trip && (await loadReviewedPosition(context, trip));
    if (reviewed) announce(trip, (await keepTrack(context.db, reviewed)).position);
    return outcome.reply;
  };
}

import { isActive, isRunning } from '@freight/domain/tripFlow';
import { createSelector } from '@reduxjs/toolkit';

import { selectOutbox } from '../../kernel/outbox/slice.js';
import { selectRecords } from '../../kernel/records/slice.js';
import { selectUserId } from '../../kernel/session/slice.js';
import { isOfTrip, LATE_STEPS, movesTrip, SET_ASIDE } from './entryTypes.js';
import { withEntry } from './pending.js';
import { unacknowledgedChanges } from './progress.js';

/**
 * Trips by id as the user sees them: what the server confirmed, plus what is queued. Queued events
 * and photos have `pending: true`, `unsent` counts the trip's queued entries, and `isStuck` says
 * that a bug holds one of them back.
 */
export const selectTripsById = createSelector(
  [(state) => selectRecords(state, 'trip'), selectOutbox],
  (confirmed, outbox) => {
    const trips = { ...confirmed };
    for (const entry of outbox) {
      const trip = trips[entry.subject];
      if (!trip || !isOfTrip(entry)) continue;
      const unsent = (trip.unsent ?? 0) + (entry.refusal ? 0 : 1);
      trips[trip.id] = { ...withEntry(trip, entry), unsent, ...(entry.stuck && { isStuck: true }) };
    }
    return trips;
  },
);

export const selectTrip = (state, serviceId) => selectTripsById(state)[serviceId];

/** Running trips first, then by pickup. */
export const selectActiveTrips = createSelector([selectTripsById], (trips) =>
  Object.values(trips)
    .filter((trip) => isActive(trip.status))
    .sort(
      (a, b) =>
        isRunning(b.status) - isRunning(a.status) ||
        Date.parse(a.offer.pickupFrom) - Date.parse(b.offer.pickupFrom),
    ),
);

export const selectEndedTrips = createSelector([selectTripsById], (trips) =>
  Object.values(trips)
    .filter((trip) => !isActive(trip.status))
    .sort((a, b) => Date.parse(b.statusChangedAt) - Date.parse(a.statusChangedAt)),
);

/** The trip that this user is driving now, queued steps included. */
export const selectDrivenTrip = createSelector([selectActiveTrips, selectUserId], (trips, userId) =>
  trips.find((trip) => trip.driverId === userId && isRunning(trip.status)),
);

/** The trips, running ones first, that this user drives on terms that they have yet to acknowledge. */
export const selectChangedTrips = createSelector(
  [selectActiveTrips, selectEndedTrips, selectUserId],
  (active, ended, userId) =>
    [...active, ...ended].filter(
      (trip) => trip.driverId === userId && unacknowledgedChanges(trip).length > 0,
    ),
);

/** Trips whose steps from this phone met a cancellation, which the driver has not yet been told. */
export const selectCancelledMeanwhile = createSelector(
  [(state) => selectRecords(state, LATE_STEPS), selectTripsById],
  (late, trips) =>
    Object.values(late)
      .filter(({ id, isTold }) => !isTold && trips[id]?.status === 'cancelled')
      .map(({ id }) => trips[id]),
);

/** Refused outbox entries of trips, for the user to see; `setAside` holds the taps lost with each. */
export const selectTripRefusals = createSelector([selectOutbox], (outbox) => {
  const refused = outbox.filter((entry) => entry.refusal && isOfTrip(entry));
  const isSetAside = (entry) => entry.refusal.code === SET_ASIDE;
  return refused
    .filter((entry) => !isSetAside(entry))
    .map((entry) => ({
      ...entry,
      setAside: movesTrip(entry)
        ? refused.filter((other) => isSetAside(other) && other.subject === entry.subject)
        : [],
    }));
});

/**
 * Accepts whose reply was lost, and what is known of each that the user has not yet been told:
 * `{offerId, serviceId, outcome: 'unknown' | 'accepted' | 'not_accepted'}`.
 */
export const selectAcceptOutcomes = createSelector(
  [(state) => selectRecords(state, 'acceptAttempt'), (state) => selectRecords(state, 'trip')],
  (attempts, trips) =>
    Object.values(attempts)
      .filter((attempt) => attempt.outcome !== 'sending')
      .map((attempt) => (trips[attempt.serviceId] ? { ...attempt, outcome: 'accepted' } : attempt))
      .filter(({ outcome, told }) => outcome !== told)
      .map(({ id, serviceId, outcome }) => ({ offerId: id, serviceId, outcome })),
);

export const selectHasOlderTrips = (state) => Boolean(state.trips.historyCursor);

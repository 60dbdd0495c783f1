import { isRunning } from '@freight/domain/tripFlow';
import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../kernel/records/slice.js';
import { selectUserId } from '../../kernel/session/slice.js';
import { selectVehicles } from '../accounts/selectors.js';
import { positionOn, selectOwnTracking } from '../tracking/selectors.js';
import { selectActiveTrips } from '../trips/selectors.js';

export const positionOf = ({ lat, lng, seenAt, stoppedSince }) => ({
  lat,
  lng,
  time: Date.parse(seenAt),
  stoppedSince: stoppedSince && Date.parse(stoppedSince),
});

/** By the id of their service. */
export const selectSightings = (state) => selectRecords(state, 'sighting');

export const selectOwnedRunningTrips = createSelector(
  [selectActiveTrips, selectUserId],
  (trips, userId) => trips.filter(({ ownerId, status }) => ownerId === userId && isRunning(status)),
);

const STANDINGS = ['busy', 'free', 'unavailable'];

function standingOf({ busy, status, driverId }) {
  if (busy) return 'busy';
  return status === 'approved' && driverId ? 'free' : 'unavailable';
}

const rankOf = ({ standing, trip }) => (isRunning(trip?.status) ? -1 : STANDINGS.indexOf(standing));

/** The user's own trucks as `{id, vehicle, standing, trip?}`, those on the road first. */
const selectTrucks = createSelector(
  [selectVehicles, selectActiveTrips, selectUserId],
  (vehicles, trips, userId) => {
    const tripsByVehicle = new Map(trips.map((trip) => [trip.vehicleId, trip]));
    return vehicles
      .filter(({ ownerId, status }) => ownerId === userId && status)
      .map((vehicle) => ({
        id: vehicle.id,
        vehicle,
        standing: standingOf(vehicle),
        trip: tripsByVehicle.get(vehicle.id),
      }))
      .sort((a, b) => rankOf(a) - rankOf(b) || (a.vehicle.plate < b.vehicle.plate ? -1 : 1));
  },
);

/** The same, and for a running one its last `position` and the `line` from there, if known. */
export const selectLocatedTrucks = createSelector(
  [selectTrucks, selectSightings, selectOwnTracking],
  (trucks, sightings, own) =>
    trucks.map((truck) => {
      if (!isRunning(truck.trip?.status)) return truck;
      const sighting = sightings[truck.trip.id];
      const tracked = own?.serviceId === truck.trip.id && positionOn(own.track);
      const position = tracked || (sighting && positionOf(sighting));
      return { ...truck, position, line: sighting?.line };
    }),
);

/** `{standing, count}` for each standing that some truck has. */
export const selectStandings = createSelector([selectTrucks], (trucks) =>
  STANDINGS.map((standing) => ({
    standing,
    count: trucks.filter((truck) => truck.standing === standing).length,
  })).filter(({ count }) => count > 0),
);

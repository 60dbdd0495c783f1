import { unmarkedArrival } from '@freight/domain/waiting/suggestion';
import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../kernel/records/slice.js';
import { positionOn, selectOwnTracking, selectTrackedTrip } from '../tracking/selectors.js';

/** The stays of a service as the server last gave them, with the track's word and the pay. */
export const selectServedStays = (state, serviceId) =>
  selectRecords(state, 'waiting')[serviceId]?.stays;

/** `{serviceId, stop}` while this phone's truck stands at a stop that its driver has not tapped. */
export const selectUnmarkedArrival = createSelector(
  [selectTrackedTrip, (state) => selectOwnTracking(state)?.track],
  (trip, track) => {
    const stop = trip && unmarkedArrival(trip, positionOn(track));
    return stop ? { serviceId: trip.id, stop } : null;
  },
);

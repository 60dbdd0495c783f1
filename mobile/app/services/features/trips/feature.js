import { ENTRIES } from '@freight/domain/contract/names/entries';
import { takePhotoRefusal } from '@freight/domain/tripFlow';

import { startAccepting } from './accepting.js';
import { createTripActions } from './actions.js';
import { startFetchingTrips } from './fetching.js';
import { startReturningTrips } from './lostTrips.js';
import { selectTrip } from './selectors.js';
import { tripsSlice } from './slice.js';
import { defineTripWrites } from './writes.js';

// Proof is kept until the server has it, so a refused photo is offered again at every start, if its
// place has not been taken.
async function requeueRefusedPhotos({ db, store, outbox }) {
  for (const entry of outbox.entries()) {
    if (entry.type !== ENTRIES.addPhoto || !entry.refusal) continue;
    const trip = selectTrip(store.getState(), entry.subject);
    if (trip && takePhotoRefusal(trip, entry.payload.kind)) continue;
    await db.transaction((tx) => outbox.setRefusal(tx, entry, null));
  }
}

export const tripsFeature = {
  name: 'trips',
  reducer: tripsSlice.reducer,
  async start(session) {
    defineTripWrites(session);
    const { markLost, onGivenUp } = startReturningTrips(session);
    const fetching = startFetchingTrips(session, markLost);
    const accepting = await startAccepting(session, fetching);
    await requeueRefusedPhotos(session).catch(session.log.noting('trips/requeue'));
    return { onGivenUp, ...fetching, ...accepting, ...createTripActions(session) };
  },
};

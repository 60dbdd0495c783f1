import { ENTRIES } from '@freight/domain/contract/names/entries';

import { startAccepting } from './accepting.js';
import { createTripActions } from './actions.js';
import { startFetchingTrips } from './fetching.js';
import { tripsSlice } from './slice.js';
import { defineTripWrites } from './writes.js';

// Proof is kept until the server has it, so a refused photo is offered again at every start.
async function requeueRefusedPhotos({ db, outbox }) {
  const refused = outbox
    .entries()
    .filter((entry) => entry.type === ENTRIES.addPhoto && entry.refusal);
  if (refused.length === 0) return;
  await db.transaction(async (tx) => {
    for (const entry of refused) await outbox.setRefusal(tx, entry, null);
  });
}

export const tripsFeature = {
  name: 'trips',
  reducer: tripsSlice.reducer,
  async start(session) {
    defineTripWrites(session);
    const fetching = startFetchingTrips(session);
    const accepting = await startAccepting(session, fetching);
    await requeueRefusedPhotos(session).catch(session.log.noting('trips/requeue'));
    return { ...fetching, ...accepting, ...createTripActions(session) };
  },
};

import { createSelector } from '@reduxjs/toolkit';

import { NotSaved } from '../../kernel/errors.js';
import { selectPinnedIds } from '../../kernel/media/slice.js';
import { selectRecords } from '../../kernel/records/slice.js';
import { selectUserId } from '../../kernel/session/slice.js';

// Each try downloads the page again, on the driver's data plan.
const FULL_PHONE_PAUSE_MS = 30 * 60_000;

const selectDriversPages = createSelector(
  [(state) => selectRecords(state, 'trip'), selectUserId],
  (trips, userId) =>
    Object.values(trips)
      .filter((trip) => trip.driverId === userId)
      .flatMap((trip) => trip.manifestPages ?? [])
      .map((page) => page.mediaId),
);

/** Keeps on the phone exactly the pages of the services that this user drives. */
export function keepManifests({ store, lanes, media }) {
  const wanted = () => selectDriversPages(store.getState());
  let attempts = 0;

  const lane = lanes.open('roadside/manifests', async () => {
    const pinned = selectPinnedIds(store.getState());
    for (const id of pinned) if (!wanted().includes(id)) await media.unpin(id);
    const missing = wanted().filter((id) => !pinned.includes(id));
    if (missing.length === 0) return false;
    // In turns, so that a page that fails holds up no other.
    await media.pin(missing[attempts++ % missing.length]).catch((error) => {
      if (error instanceof NotSaved) error.retryAfterMs = FULL_PHONE_PAUSE_MS;
      throw error;
    });
    return true;
  });

  let known = wanted();
  store.subscribe(() => {
    if (wanted() === known) return;
    known = wanted();
    lane.wake();
  });
}

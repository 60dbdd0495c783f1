import { createSelector } from '@reduxjs/toolkit';

import { selectOutbox } from '../../kernel/outbox/slice.js';

/**
 * What a bug keeps from being sent: outbox entries, and `{id, type: 'pings', subject}` for the
 * positions of a trip.
 */
export const selectStuck = createSelector(
  [selectOutbox, (state) => state.tracking.logs],
  (outbox, trackLogs) => [
    ...outbox.filter((entry) => entry.stuck),
    ...Object.values(trackLogs)
      .filter((log) => log.stuckAt && log.waiting > 0)
      .map(({ serviceId }) => ({ id: serviceId, type: 'pings', subject: serviceId })),
  ],
);

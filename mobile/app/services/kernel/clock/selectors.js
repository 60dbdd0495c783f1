import { knownOffset } from '@freight/domain/time/phoneClock';

import { selectRecords } from '../records/slice.js';

const WORTH_TELLING_MINUTES = 5;

export const selectClock = (state) => selectRecords(state, 'clock').own;

/** How many minutes ahead the phone's clock is known to be, or 0 if that is not worth a word. */
export function selectClockLead(state) {
  const clock = selectClock(state);
  const minutes = clock ? Math.round(-knownOffset(clock) / 60_000) : 0;
  return Math.abs(minutes) >= WORTH_TELLING_MINUTES ? minutes : 0;
}

/** What to show for a stamped instant until the server has it. */
export const likeliestAt = (shownAt, stamp) =>
  new Date(Date.parse(shownAt) + (stamp?.likeliest ?? 0)).toISOString();

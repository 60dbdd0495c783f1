// One phone tracks a trip at a time. A turn, `{sessionId, from}`, lasts until the next one begins.

/** The sign-in whose pings count at that true time, if any is known. */
export const trackerAt = (turns, time) => turns.findLast(({ from }) => from <= time)?.sessionId;

/** Taps can arrive in any order, so a turn takes its place by its time. */
export const withTurn = (turns, turn) => [...turns, turn].sort((a, b) => a.from - b.from);

// How long the rest of a drive takes, in minutes. These are allowances, not a statement of the law.
import { BREAK, SLEEP } from '../roads/feasibility.js';

const HOUR = 60;
// A truck that has stood this long is taken to have stopped for the night.
const SETTLED_MINUTES = 2 * HOUR;
// This much time in which a trip made no progress counts as one sleep.
const SHORTEST_SLEEP = 5 * HOUR;
// With less than this to drive, nobody is expected to stop and sleep.
const HOME_STRETCH = 3 * HOUR;

/**
 * The three drives that make an estimate. Each has:
 *   share, extra   of the road's driving time, and what it adds for the last streets
 *   day, pushOn    the driving between two sleeps, and how much longer the last day may be
 *   pause, sleep   the length of a break, and of a night
 *   loading        the time at the pickup; `overstay` is the least still to come there
 */
export const PACES = {
  earliest: {
    share: 0.75,
    extra: 0,
    day: 13 * HOUR,
    pushOn: 3 * HOUR,
    pause: 15,
    sleep: SHORTEST_SLEEP,
    loading: 0,
    overstay: 0,
  },
  likeliest: {
    share: 1,
    extra: 0,
    day: SLEEP.afterMinutes,
    pushOn: 2 * HOUR,
    pause: BREAK.minutes,
    sleep: SLEEP.minutes,
    loading: 2 * HOUR,
    overstay: 30,
  },
  latest: {
    share: 1.2,
    extra: 20,
    day: 9 * HOUR,
    pushOn: HOUR,
    pause: 50,
    sleep: 9 * HOUR,
    loading: 4 * HOUR,
    overstay: 2 * HOUR,
  },
};

const restsWithin = (minutes, every) => Math.max(0, Math.ceil(minutes / every) - 1);

/** How much longer a truck stands that has stood for `stood`. */
export const standsFor = (pace, stood) =>
  Math.max(0, (stood < SETTLED_MINUTES ? pace.pause : pace.sleep) - stood);

/**
 * The drive that is `left`, with its rests. No history of stops is needed: of the time `spent` on
 * the way so far, whatever the road already `driven` does not explain was rest. The time that
 * the truck has now `stood` may be the start of a sleep that is due.
 */
export function minutesToGo(pace, { left, driven, spent, stood }) {
  const beforeLastPush = left - pace.pushOn;
  const idle = spent - driven;
  const slept = idle < SHORTEST_SLEEP ? 0 : Math.round(idle / SLEEP.minutes);
  const owed = restsWithin(driven + beforeLastPush, pace.day) - slept;
  const ifRested = restsWithin(beforeLastPush, pace.day);
  const due = left > HOME_STRETCH && owed > ifRested ? Math.max(0, pace.sleep - stood) : 0;
  const pauses = restsWithin(left, BREAK.afterMinutes);
  return left * pace.share + pace.extra + pauses * pace.pause + ifRested * pace.sleep + due;
}

import { metresBetween } from '../distance.js';

const LONGEST_PAUSE_MS = 5 * 60_000;
const TOP_METRES_A_MS = 200 / 3600;
const SCATTER_M = 300;
const MOST_OPEN_RUNS = 4;

export const reachIn = (ms) => SCATTER_M + TOP_METRES_A_MS * ms;

/**
 * Splits fixes into runs that a truck could have made one after another, by their field `time`.
 * A clock that changes starts a new run, which may cover the same minutes as the one before.
 */
export function runsOf(fixes, time) {
  const runs = [];
  let open = [];
  for (const fix of [...fixes].sort((a, b) => a[time] - b[time])) {
    let nearest = null;
    let nearestM = Infinity;
    for (const run of open) {
      const last = run[run.length - 1];
      const [pauseMs, metres] = [fix[time] - last[time], metresBetween(last, fix)];
      if (pauseMs > LONGEST_PAUSE_MS || metres > reachIn(pauseMs) || metres >= nearestM) continue;
      nearest = run;
      nearestM = metres;
    }
    if (!nearest) runs.push((nearest = []));
    nearest.push(fix);
    if (open[0] === nearest) continue;
    open = [nearest, ...open.filter((run) => run !== nearest)].slice(0, MOST_OPEN_RUNS);
  }
  return runs;
}

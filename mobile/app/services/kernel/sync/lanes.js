import { isBug } from '../errors.js';

/**
 * A lane calls `sendNext({isHurried})` until it returns false. When it throws, it tries again for
 * ever, with capped, jittered backoff. Lanes are independent, so a stuck one silences no other.
 * A bug is logged under the lane's name, and its pauses grow far longer than an outage's.
 */
function createLane(name, sendNext, { scope, timing, now, pacing, log }) {
  const paceName = `lane/${name}`;
  let draining = null;
  let wasWoken = false;
  let wasHurried = false;
  let failures = pacing.get(paceName)?.failures ?? 0;
  let pause = null;

  function endPause() {
    clearTimeout(pause?.timer);
    pause = null;
  }

  function beginPause(details, leftMs) {
    const timer = setTimeout(() => {
      endPause();
      wake();
    }, leftMs);
    pause = { ...details, timer };
  }

  function retryLater(retryAfterMs = 0, longestMs = timing.longestRetry) {
    endPause();
    if (scope.isClosed()) return;
    const backoff = Math.min(longestMs, timing.firstRetry * 2 ** failures);
    const ms = Math.max(retryAfterMs, backoff * (0.5 + Math.random() / 2));
    failures += 1;
    const details = { since: now(), ms, retryAfterMs, failures };
    beginPause(details, ms);
    pacing.set(paceName, details);
  }

  // By the clock too, because Android stops timers in the background. It may have been set back.
  const isWithin = (ms) => now() >= pause.since && now() < pause.since + ms;

  async function drain() {
    // Lets `wake` store this promise before the loop can end.
    await null;
    while (wasWoken && !scope.isClosed()) {
      const isHurried = wasHurried;
      wasWoken = wasHurried = false;
      try {
        if (await sendNext({ isHurried })) wasWoken = true;
        if (failures > 0) pacing.set(paceName, undefined);
        failures = 0;
      } catch (error) {
        log.error(name, error);
        // A hurry during the attempt means that things have changed since it began.
        if (wasHurried && !error?.retryAfterMs) continue;
        if (isBug(error)) retryLater(0, timing.longestRetryAfterBug);
        else retryLater(error.retryAfterMs);
        break;
      }
    }
    draining = null;
  }

  /** There may be work. Resolves when the lane is empty or pausing; never rejects. */
  async function wake() {
    if (pause && isWithin(pause.ms)) return;
    endPause();
    wasWoken = true;
    await (draining ??= drain());
  }

  /** As `wake`, but cuts a pause short, unless the server asked for it. */
  function hurry() {
    if (pause && !isWithin(pause.retryAfterMs)) endPause();
    wasHurried = true;
    return wake();
  }

  const kept = pacing.get(paceName);
  const pausedMs = now() - kept?.since;
  if (pausedMs >= 0 && pausedMs < kept.ms) beginPause(kept, kept.ms - pausedMs);
  scope.onClose(endPause);
  return { wake, hurry, retryLater };
}

export function createLanes(surroundings) {
  const lanes = [];
  const unsentCounters = [];
  const workChecks = [];

  return {
    /**
     * `countUnsent` tells sign-out how much of the user's work this lane still holds, and `hasWork`
     * whether any of it needs only a connection to go.
     */
    open(name, sendNext, { countUnsent, hasWork } = {}) {
      const lane = createLane(name, sendNext, surroundings);
      lanes.push(lane);
      if (countUnsent) unsentCounters.push(countUnsent);
      if (hasWork) workChecks.push(hasWork);
      return lane;
    },
    wake: () => Promise.all(lanes.map((lane) => lane.wake())),
    hurry: () => Promise.all(lanes.map((lane) => lane.hurry())),
    hasWork: () => workChecks.some((hasWork) => hasWork()),
    async countUnsent() {
      const counts = await Promise.all(unsentCounters.map((count) => count()));
      return counts.reduce((sum, count) => sum + count, 0);
    },
  };
}

/** Waits and timeouts, in milliseconds. `config.timing` overrides them. */
export const DEFAULT_TIMING = {
  request: 15_000,
  // 32 kbit/s.
  slowestKilobyte: 250,
  acknowledgement: 10_000,
  firstRetry: 1_000,
  longestRetry: 60_000,
  longestRetryAfterBug: 30 * 60_000,
  socketHeadStart: 1_500,
  lastSendBeforeSignOut: 6_000,
  feedPoll: 60_000,
  feedPollSparing: 5 * 60_000,
  offerBurst: 3_000,
  taskSending: 10_000,
  // Android allows ten minutes and iOS a few. A photo takes over a minute on a slow link.
  wakeUpSending: 5 * 60_000,
  lastSendBeforeStop: 5_000,
  fixWatchdog: 30_000,
  positionPoll: 20_000,
  fleetPoll: 60_000,
  reminderPause: 3_000,
  simulationTick: 1_000,
};

/** Waits for the work to end, however it ends, but no longer than `ms`. The work goes on. */
export function waitAtMost(ms, work) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    Promise.allSettled([work]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

const BUSY_UTILISATION = 0.6;
const SAMPLE_MS = 250;

/** Returns `isBusy()`: whether this process has lately had little time to spare. */
export function watchLoad() {
  let last = performance.eventLoopUtilization();
  let isBusy = false;
  return () => {
    const since = performance.eventLoopUtilization(last);
    if (since.idle + since.active >= SAMPLE_MS) {
      last = performance.eventLoopUtilization();
      isBusy = since.utilization > BUSY_UTILISATION;
    }
    return isBusy;
  };
}

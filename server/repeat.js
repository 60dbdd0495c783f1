/** Runs a job at an interval, never twice at once. Returns a stop that waits for a run under way. */
export function repeat(name, intervalMs, log, job, { firstAfterMs = intervalMs } = {}) {
  let stopped = false;
  let running;
  let timer;

  function schedule(delayMs) {
    timer = setTimeout(() => {
      running = job()
        .catch((err) => log.warn({ err }, `${name} failed`))
        .then(() => stopped || schedule(intervalMs));
    }, delayMs).unref();
  }

  schedule(firstAfterMs);
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await running;
  };
}

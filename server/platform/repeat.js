/**
 * Runs `job(signal)` at an interval, never twice at once. Returns a stop, which aborts the signal
 * and waits for a run that is under way.
 */
export function repeat(name, intervalMs, log, job, { firstAfterMs = intervalMs } = {}) {
  const stopping = new AbortController();
  let running;
  let timer;

  function schedule(delayMs) {
    timer = setTimeout(() => {
      running = job(stopping.signal)
        .catch((err) => log.warn({ err }, `${name} failed`))
        .then(() => stopping.signal.aborted || schedule(intervalMs));
    }, delayMs).unref();
  }

  schedule(firstAfterMs);
  return async () => {
    stopping.abort();
    clearTimeout(timer);
    await running;
  };
}

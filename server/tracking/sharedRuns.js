/**
 * Returns `submit(job)`. Jobs that arrive while `work(jobs)` is busy go together in its next run,
 * and so share one commit. `work` gives one result a job; an Error among them fails only that job.
 */
export function shareRuns(work, { concurrency, jobsPerRun }) {
  const waiting = [];
  let workers = 0;

  async function runWhileNeeded() {
    while (waiting.length > 0) {
      const taken = waiting.splice(0, jobsPerRun);
      const results = await work(taken.map(({ job }) => job)).catch((error) =>
        taken.map(() => error),
      );
      taken.forEach(({ resolve, reject }, index) => {
        (results[index] instanceof Error ? reject : resolve)(results[index]);
      });
    }
    workers -= 1;
  }

  return (job) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, resolve, reject });
      if (workers >= concurrency) return;
      workers += 1;
      // After the other requests that this turn of the event loop has read.
      setImmediate(runWhileNeeded);
    });
}

/**
 * Returns `submit(job, size)`. Jobs that arrive while `work(jobs)` is busy go together in its next
 * run, and so share one commit. Beyond `usualRuns` at once, another starts only for a full load.
 * `work` gives one result a job; an Error among them fails only that job.
 */
export function shareRuns(work, { usualRuns, mostRuns, fullSize }) {
  const waiting = [];
  let waitingSize = 0;
  let runs = 0;

  const isWorthARun = (others) =>
    waiting.length > 0 && others < (waitingSize >= fullSize ? mostRuns : usualRuns);

  function takeLoad() {
    const taken = [];
    const leaveAtMost = waitingSize - fullSize;
    while (waiting.length > 0 && waitingSize > leaveAtMost) {
      taken.push(waiting.shift());
      waitingSize -= taken.at(-1).size;
    }
    return taken;
  }

  async function runWhileNeeded() {
    while (isWorthARun(runs - 1)) {
      const taken = takeLoad();
      const results = await work(taken.map(({ job }) => job)).catch((error) =>
        taken.map(() => error),
      );
      taken.forEach(({ resolve, reject }, index) => {
        (results[index] instanceof Error ? reject : resolve)(results[index]);
      });
    }
    runs -= 1;
  }

  return (job, size) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, size, resolve, reject });
      waitingSize += size;
      if (!isWorthARun(runs)) return;
      runs += 1;
      // After the other requests that this turn of the event loop has read.
      setImmediate(runWhileNeeded);
    });
}

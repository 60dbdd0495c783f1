import { fork } from 'node:child_process';
import { once } from 'node:events';

// With the usual young heap, a fifth of the time goes to collecting garbage.
const execArgv = ['--max-semi-space-size=128', '--min-semi-space-size=128'];

/**
 * Plays the seeds in `jobs` processes, and gives each one's `{seed, violations, stored}`.
 * `onResult` hears each as it comes, and may return true to stop early.
 */
export async function simulate(seeds, { jobs = 1, mutant, isTraced, onResult } = {}) {
  const waiting = [...seeds];
  const results = [];

  async function work() {
    const options = JSON.stringify({ mutant, isTraced });
    const worker = fork(new URL('worker.js', import.meta.url), [options], { execArgv });
    let seed;
    worker.on('message', ({ result }) => {
      if (result) results.push(result);
      if (result && onResult?.(result)) waiting.length = 0;
      seed = waiting.shift();
      worker.send({ seed });
    });
    const [code] = await once(worker, 'exit');
    if (code === 0) return;
    waiting.length = 0;
    throw new Error(`The simulation crashed${seed === undefined ? '' : ` in seed ${seed}`}.`);
  }

  await Promise.all(Array.from({ length: jobs }, work));
  return results;
}

export const seedsFrom = (first, count) => Array.from({ length: count }, (_, i) => first + i);

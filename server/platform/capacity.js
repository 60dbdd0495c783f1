import pLimit from 'p-limit';
import { Overload } from './errors.js';

/** How many times the server's limit may be in hand before a kind of work is turned away. */
export const PRIORITY = { reading: 1, writing: 2, urgent: 8 };

/**
 * Counts the requests in hand. Whether the processor or the database falls behind, they pile up,
 * and each one more only makes the others wait.
 */
export function createCapacity({ requestsInHand: limit, databasePoolSize }) {
  let inHand = 0;
  return {
    /** Reads wait here, and not in the database pool's queue, where writes would be behind them. */
    inTurn: pLimit(databasePoolSize),
    admit(priority) {
      if (inHand >= limit * priority) throw new Overload();
    },
    async hold(work) {
      inHand += 1;
      try {
        return await work();
      } finally {
        inHand -= 1;
      }
    },
  };
}

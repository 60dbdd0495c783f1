import { SessionClosed } from '../errors.js';

/** The lifetime of a session. Once closed, nothing that it guards can start. */
export function createScope() {
  const closers = new Set();
  const inFlight = new Set();
  let isClosed = false;

  function assertOpen() {
    if (isClosed) throw new SessionClosed();
  }

  /** The same async methods, which refuse once the scope is closed, and which `close` waits for. */
  function guard(methods) {
    const guarded = Object.keys(methods).map((name) => [
      name,
      async (...details) => {
        assertOpen();
        const work = methods[name](...details);
        inFlight.add(work);
        try {
          return await work;
        } finally {
          inFlight.delete(work);
        }
      },
    ]);
    return Object.fromEntries(guarded);
  }

  return {
    isClosed: () => isClosed,
    assertOpen,
    guard,
    /** Returns a function that withdraws the callback. */
    onClose(closer) {
      closers.add(closer);
      return () => closers.delete(closer);
    },
    /** Resolves when the last write has ended, so that a wipe after it misses nothing. */
    async close() {
      isClosed = true;
      for (const closer of closers) closer();
      closers.clear();
      await Promise.allSettled(inFlight);
    },
  };
}

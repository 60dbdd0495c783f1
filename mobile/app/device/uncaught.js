import { waitAtMost } from '../services/kernel/timing';

const LAST_WRITE_MS = 1500;

/** Calls `logError(source, error, kind)` with whatever nobody catches. */
export function onUncaught(logError) {
  const { ErrorUtils, HermesInternal } = globalThis;
  const handOver = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // React Native ends the process at a fatal error, so the line must reach the disk first.
    await waitAtMost(LAST_WRITE_MS, logError('uncaught', error, isFatal ? 'crash' : 'error'));
    handOver(error, isFatal);
  });

  // Hermes takes one tracker. React Native installs its own, but only in development.
  if (__DEV__) return;
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => logError('promise', error),
    onHandled() {},
  });
}

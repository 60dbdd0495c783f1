import { onUncaught } from './uncaught';

// How screens and the device's parts reach the core's log.
let log = null;

/** Call as the bundle loads. From then on, whatever nobody catches is logged too. */
export function logErrorsTo(coreLog) {
  log = coreLog;
  onUncaught(logError);
}

export const logError = (source, error, kind) => log?.error(source, error, kind);

/** A `catch` handler for work that the caller can do without. It gives `fallback`. */
export const noting = (source, fallback) => log?.noting(source, fallback) ?? (() => fallback);

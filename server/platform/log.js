import pino from 'pino';
import { describeError } from './errors.js';

// A write for each request would take a twelfth of a busy server's time.
const GATHERED = { sync: false, minLength: 8192, periodicFlush: 100 };

/** JSON lines on standard output. Errors are logged without the values that they may quote. */
export function createLog({ logLevel, logStream }) {
  const options = { level: logLevel, serializers: { err: describeError } };
  return pino(options, logStream ?? pino.destination(GATHERED));
}

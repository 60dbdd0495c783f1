import pino from 'pino';
import { describeError } from './errors.js';

/** JSON lines on standard output. Errors are logged without the values that they may quote. */
export function createLog({ logLevel, logStream }) {
  const options = { level: logLevel, serializers: { err: describeError } };
  return pino(options, logStream ?? pino.destination({ sync: false }));
}

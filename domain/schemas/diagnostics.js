import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { choice, id, instant, line, note, optional, record, wholeNumber } from './fields.js';

export const LOG_KINDS = ['crash', 'stuck', 'error', 'start'];

// Nothing that a phone calls itself may keep it from signing in.
const told = line.optional().catch(undefined);

/** What an app says of itself when it signs in or refreshes its token. */
export const deviceSchema = record({ appVersion: told, model: told, system: told })
  .optional()
  .catch(undefined);

const logLine = record({
  id,
  kind: choice(LOG_KINDS),
  source: line,
  summary: optional(note.max(LIMITS.logSummary)),
  stack: optional(note.max(LIMITS.logStack)),
  appVersion: line,
  count: wholeNumber(1, 2 ** 31 - 1, 'value_invalid'),
  firstAt: instant,
  lastAt: instant,
});

export const reportSchema = record({
  lines: z.array(logLine).min(1).max(LIMITS.logLinesPerReport),
});

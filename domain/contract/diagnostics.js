import { LOG_KINDS } from '../schemas/diagnostics.js';
import { id, instant, integer, oneOf, shape, text } from './shapes.js';

/** One sign-in. An app that does not describe itself leaves its version, model and system null. */
export const Device = shape({
  id,
  appVersion: text.nullable(),
  model: text.nullable(),
  system: text.nullable(),
  createdAt: instant,
  lastUsedAt: instant,
  revokedAt: instant.nullable(),
});

export const LogLine = shape({
  id,
  userId: id,
  fullName: text.nullable(),
  sessionId: id,
  model: text.nullable(),
  system: text.nullable(),
  appVersion: text.describe('The version that wrote the line'),
  kind: oneOf(LOG_KINDS),
  source: text,
  summary: text.nullable(),
  stack: text.nullable(),
  count: integer,
  firstAt: instant.describe('By the phone’s clock'),
  lastAt: instant.describe('By the phone’s clock'),
  receivedAt: instant,
});

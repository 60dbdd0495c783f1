import { createCounter } from '../../platform/http/protection.js';

// Enough to set up a fleet, and too few to find out who is registered.
const LOOKUP_LIMIT = { max: 40, timeWindow: 10 * 60_000 };

/** Adds `reply.countLookup()`, for before any answer that tells whether a phone or ID is in use. */
export function limitLookups(app) {
  const count = createCounter(app, LOOKUP_LIMIT, 'too_many_lookups');
  app.decorateReply('countLookup', function (allowance = '') {
    return count(this.request.user.id + allowance, this);
  });
}

import rateLimit from '@fastify/rate-limit';
import { Refusal } from '../errors.js';

const TRACKED_USERS = 50_000;

// Fixed, because Helmet's work on each request is too much for the busiest routes. Pages use Helmet.
const API_HEADERS = Object.entries({
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
});

export function addApiHeaders(app, now) {
  const date = { second: 0, text: '' };

  app.addHook('onRequest', (request, reply, done) => {
    for (const [name, value] of API_HEADERS) reply.header(name, value);
    // Phones set their times by this, so it is the clock that everything else here goes by.
    const second = Math.floor(now() / 1000);
    if (second !== date.second)
      Object.assign(date, { second, text: new Date(now()).toUTCString() });
    reply.header('date', date.text);
    done();
  });
}

/**
 * Limits each user, since a carrier puts thousands of phones behind one address. Only the routes
 * that have no user are limited by address. A route can set its own `config.rateLimit`.
 * Returns the check for socket requests.
 */
export async function limitRates(app, settings) {
  await app.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    cache: TRACKED_USERS,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => new Refusal(429, 'rate_limited'),
  });

  const count = app.createRateLimit();
  return async (user) => (await count({ user, routeOptions: {} })).isExceeded;
}

/** Returns `count(key, reply)`, which throws a 429 with that `code` once the key is past `limit`. */
export function createCounter(app, limit = {}, code = 'rate_limited') {
  const count = app.createRateLimit({ ...limit, keyGenerator: ({ key }) => key });
  return async (key, reply) => {
    const { isExceeded, ttlInSeconds } = await count({ key, routeOptions: {} });
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new Refusal(429, code);
  };
}

import { gzipSync } from 'node:zlib';
import { watchLoad } from '../load.js';

// A reply that fits in one packet gains nothing.
const SMALLEST_WORTHWHILE = 1400;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/**
 * Drivers pay for their data, and gzip makes a page of offers a quarter of its size. It also adds
 * about half to the cost of serving that page, so a busy server goes without.
 */
export function compressJson(app) {
  const isBusy = watchLoad();
  app.addHook('onSend', (request, reply, payload, done) => {
    const isWanted =
      typeof payload === 'string' &&
      payload.length >= SMALLEST_WORTHWHILE &&
      ACCEPTS_GZIP.test(request.headers['accept-encoding']);
    if (!isWanted || isBusy()) return done(null, payload);
    reply.header('content-encoding', 'gzip');
    done(null, gzipSync(payload));
  });
}

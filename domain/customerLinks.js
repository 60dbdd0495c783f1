import { LIMITS } from './limits.js';
import { DAY_MS } from './time/units.js';

/**
 * When a link made at `madeAt` stops working. Until its service has ended, that goes by the
 * delivery's deadline, so that a service which nobody closes does not stay on show.
 */
export function linkExpiry({ endedAt, offer }, madeAt) {
  const from = endedAt ?? Math.max(new Date(offer.deliveryBy), new Date(madeAt));
  return new Date(new Date(from).getTime() + LIMITS.linkDays * DAY_MS);
}

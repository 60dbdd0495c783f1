import { metresBetween, originOf } from '@freight/domain/distance';

export function payPerKm({ payAmount, distanceKm }) {
  const rate = Number(payAmount) / distanceKm;
  // Cents matter only where a kilometre pays a few units.
  return Number(rate.toFixed(rate < 100 ? 2 : 0));
}

/** The straight line from `position` to the pickup; null without a position. */
export const emptyKm = (offer, position) =>
  position && metresBetween(position, originOf(offer)) / 1000;

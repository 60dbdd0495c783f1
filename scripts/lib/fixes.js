import { metresBetween } from '@freight/domain/distance';
import { stepTowards } from '../../mobile/app/services/features/tracking/simulation.js';

const FIX_EVERY_MS = 4000;

/** A straight drive at a steady speed. */
export function generateFixes(from, to, kmh) {
  const speedMps = kmh / 3.6;
  const stepM = (speedMps * FIX_EVERY_MS) / 1000;
  return Array.from({ length: Math.ceil(metresBetween(from, to) / stepM) + 1 }, (_, index) => ({
    ...(index === 0 ? from : stepTowards(from, to, index * stepM)),
    time: index * FIX_EVERY_MS,
    speedMps,
    accuracyM: 5,
  }));
}

/** The same fixes, moved in time so that the first is at `startAt`. */
export const startingAt = (fixes, startAt) =>
  fixes.map((fix) => ({ ...fix, time: startAt + fix.time - fixes[0].time }));

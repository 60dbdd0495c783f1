import { readFileSync } from 'node:fs';
import { metresBetween } from '@freight/domain/distance';
import { stepTowards } from '../../mobile/app/services/features/tracking/simulation.js';

const FIX_EVERY_MS = 4000;

const numberIn = (cell) => (cell?.trim() ? Number(cell) : undefined);

/** Reads a CSV with the columns `time,lat,lng` and, optionally, `speed_mps,accuracy_m`. */
export function readFixes(file) {
  const [header, ...lines] = readFileSync(file, 'utf8').trim().split(/\r?\n/);
  const names = header.split(',').map((name) => name.trim().toLowerCase());
  if (lines.length === 0) throw new Error(`${file} has no fixes.`);

  return lines.map((line, index) => {
    const row = Object.fromEntries(line.split(',').map((cell, at) => [names[at], cell.trim()]));
    const fix = { time: Date.parse(row.time), lat: numberIn(row.lat), lng: numberIn(row.lng) };
    if (!Object.values(fix).every(Number.isFinite)) {
      throw new Error(`Line ${index + 2} of ${file} needs a time, a lat and a lng.`);
    }
    return { ...fix, speedMps: numberIn(row.speed_mps), accuracyM: numberIn(row.accuracy_m) };
  });
}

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

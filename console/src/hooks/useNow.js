import { regionDate } from '@freight/domain/region';
import { useEffect, useState, useSyncExternalStore } from 'react';

const TICK_MS = 15_000;

function onEachTick(listener) {
  const ticking = setInterval(listener, TICK_MS);
  return () => clearInterval(ticking);
}

/** The time, often enough to keep "12 min" true. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => onEachTick(() => setNow(Date.now())), []);
  return now;
}

/** The region's date, which draws again only at its midnight. */
export const useToday = (region) =>
  useSyncExternalStore(onEachTick, () => regionDate(Date.now(), region));

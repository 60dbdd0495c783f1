import { useEffect, useState } from 'react';

const TICK_MS = 15_000;

/** The time, often enough to keep "12 min" true. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(ticking);
  }, []);
  return now;
}

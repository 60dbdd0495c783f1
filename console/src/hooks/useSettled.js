import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** A text, as it was when its typing last paused. */
export function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const pause = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);
  return settled;
}

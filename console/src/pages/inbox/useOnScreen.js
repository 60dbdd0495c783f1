import { useSyncExternalStore } from 'react';
import { useInView } from 'react-intersection-observer';

const THRESHOLDS = Array.from({ length: 21 }, (_, step) => step / 20);
const MOST = 0.75;
// A message can be taller than its pane.
const ENOUGH_PX = 160;

function onVisibilityChange(listener) {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

/** While `isWatched`, whether the element with this `ref` can be read in a visible tab. */
export function useOnScreen(isWatched) {
  const { ref, entry } = useInView({ threshold: THRESHOLDS, skip: !isWatched });
  const isTabHidden = useSyncExternalStore(onVisibilityChange, () => document.hidden);
  const isInView = entry?.intersectionRatio >= MOST || entry?.intersectionRect.height >= ENOUGH_PX;
  return { ref, isOnScreen: isWatched && isInView && !isTabHidden };
}

import { useEffect, useRef } from 'react';
import { useOverlayPresented } from '../../components/feedback/Overlay';
import { motion } from '../../design-system';
import { hasStuckPhoto } from '../../services/features/trips/progress';

/** A ref for the page's scroll view. What a new state, change or refused photo asks is at its top. */
export function useAttention(trip) {
  const page = useRef(null);
  useEffect(() => {
    page.current.scrollTo({ y: 0, animated: false });
  }, [trip.status, trip.changes.length]);

  const isStuck = hasStuckPhoto(trip);
  const isCovered = useOverlayPresented();
  useEffect(() => {
    if (!isStuck || isCovered) return undefined;
    // After a moment, as a browser first scrolls back to what had the focus before a dialog.
    const timer = setTimeout(() => page.current.scrollTo({ y: 0, animated: false }), motion.normal);
    return () => clearTimeout(timer);
  }, [isStuck, isCovered]);
  return page;
}

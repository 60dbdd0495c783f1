import { useEffect } from 'react';
import { loadDrawing } from '../components/maps/loadDrawing';
import { useOnline } from '../hooks/useCore';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

const FIRST_SCREEN_HEAD_START_MS = 300;

/** Fetches the other screens and the map behind the first, so that they open once the signal is gone. */
export function usePreloadedScreens() {
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    const timer = setTimeout(async () => {
      const screens = Object.values({ ...STACK_SCREENS, ...TAB_SCREENS });
      const downloads = [...screens.map((screen) => screen.preload?.()), loadDrawing('route')];
      const results = await Promise.allSettled(downloads);
      const offlineReady = results.every(({ status }) => status === 'fulfilled');
      document.documentElement.dataset.offlineReady = offlineReady;
    }, FIRST_SCREEN_HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [online]);
}

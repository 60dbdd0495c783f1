import { useEffect } from 'react';
import { useOverlayPresented } from '../components/feedback/Overlay';
import { pressBack } from '../device/backButton.web';
import { navigationRef } from './navigationRef';

const entriesBehind = () => history.state?.entriesBehind ?? 0;

/** The screens over the tabs, and one step more from any tab to the first. */
function stepsToFirstScreen() {
  const stack = navigationRef.isReady() && navigationRef.getRootState();
  return stack ? stack.index + (stack.routes[0].state?.index > 0 ? 1 : 0) : 0;
}

/**
 * Makes the browser's Back work like Android's: it closes a sheet or a screen, and leaves the app
 * from the first one. The history gets an entry a step and the address never changes, so nothing
 * of an account stays in it.
 */
export function BrowserBack() {
  const hasOverlay = useOverlayPresented();

  useEffect(() => {
    let known;
    function addEntries() {
      while (entriesBehind() < stepsToFirstScreen() + (hasOverlay ? 1 : 0)) {
        history.pushState({ entriesBehind: entriesBehind() + 1 }, '');
      }
      known = entriesBehind();
    }
    function onMove() {
      const isBack = entriesBehind() < known;
      known = entriesBehind();
      if (!isBack || pressBack()) return;
      if (navigationRef.canGoBack()) navigationRef.goBack();
      // Entries are left over from screens that were closed by the app's own buttons.
      else history.go(-known - 1);
    }
    addEntries();
    const stop = navigationRef.addListener('state', addEntries);
    addEventListener('popstate', onMove);
    return () => {
      stop();
      removeEventListener('popstate', onMove);
    };
  }, [hasOverlay]);

  return null;
}

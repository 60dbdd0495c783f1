import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { toast } from '../components/feedback';
import { useCommands } from '../hooks/useCore';
import { navigationRef } from './navigationRef';
import { TAB_SCREENS } from './screens';

const BANNER_TURN_MS = 3000;

function open({ screen, params }) {
  if (screen in TAB_SCREENS) navigationRef.navigate('Tabs', { screen }, { pop: true });
  else navigationRef.navigate(screen, params, { pop: true });
}

/** Shows, one after another, the notifications that the system's tray did not take. */
function useBanners(notifier) {
  const [waiting, setWaiting] = useState([]);
  const [current] = waiting;

  useEffect(
    () =>
      notifier.onNotification((notification) => {
        if (!notification.isInTray) setWaiting((earlier) => [...earlier, notification]);
      }),
    [notifier],
  );
  useEffect(() => {
    if (!current) return;
    toast(current.body, { icon: Bell, title: current.title, onPress: () => open(current.target) });
    const timer = setTimeout(() => setWaiting((shown) => shown.slice(1)), BANNER_TURN_MS);
    return () => clearTimeout(timer);
  }, [current]);
}

/** Joins the Notifier to the navigator: the screen in view, taps, and banners. */
export function Notifications() {
  const { notifier } = useCommands();
  useBanners(notifier);

  useEffect(() => {
    let stopTaps;
    function follow() {
      if (!navigationRef.isReady()) return;
      const { name, params } = navigationRef.getCurrentRoute();
      notifier.setScreenInView({ screen: name, params });
      // Only now, so that the tap which started the app has a navigator to go to.
      stopTaps ??= notifier.onTap(open);
    }
    const stops = ['ready', 'state'].map((event) => navigationRef.addListener(event, follow));
    follow();
    notifier.register();
    return () => [...stops, stopTaps].forEach((stop) => stop?.());
  }, [notifier]);

  return null;
}

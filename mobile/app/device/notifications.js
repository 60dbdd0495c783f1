import * as Notifications from 'expo-notifications';
import { t } from '../content';

const CHANNEL_ID = 'updates';

// The Notifier has already left out what the screen in view shows.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// On Android, only `status` also covers the app's notifications being switched off.
const isAllowed = ({ status }) => status === 'granted';

async function post({ key, title, body, data }, when) {
  if (!isAllowed(await Notifications.getPermissionsAsync())) return false;
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: { title, body, data, sound: true },
    trigger: { channelId: CHANNEL_ID, ...when },
  });
  return true;
}

/** The system's notification tray. */
export const notifications = {
  /** Prompts for as long as the system is willing to, and says whether the app may notify. */
  async askPermission() {
    // Android 13 shows its prompt only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('notifications.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return isAllowed(await Notifications.requestPermissionsAsync());
  },

  /** Replaces any notification with the same key. Gives false when the system may not show it. */
  show: (notification) => post(notification),

  /** As `show`, in `inMs`, also if the app is closed then. A date would count on the phone's clock. */
  showLater: ({ inMs, ...notification }) =>
    post(notification, {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: Math.ceil(inMs / 1000),
    }),

  scheduledKeys: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),

  dismiss: (key) => Notifications.dismissNotificationAsync(key),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Passes each tapped notification's `data`, beginning with the tap that started the app. */
  subscribeToTaps(onTap) {
    function take(response) {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    const earlier = Notifications.getLastNotificationResponse();
    if (earlier) take(earlier);
    return () => subscription.remove();
  },
};

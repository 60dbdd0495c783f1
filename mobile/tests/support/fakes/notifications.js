import { hardware } from '../hardware';

export const AndroidImportance = { HIGH: 6 };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;

export const getPermissionsAsync = async () => ({
  status: hardware.notificationsAllowed ? 'granted' : 'denied',
});
export const requestPermissionsAsync = getPermissionsAsync;

export const scheduleNotificationAsync = async ({ identifier, content }) =>
  void hardware.tray.set(identifier, content);
export const dismissNotificationAsync = async (identifier) => void hardware.tray.delete(identifier);
export const dismissAllNotificationsAsync = async () => hardware.tray.clear();

export const getLastNotificationResponse = () => hardware.lastNotificationTap;
export const clearLastNotificationResponse = () => void (hardware.lastNotificationTap = null);

export function addNotificationResponseReceivedListener(listener) {
  hardware.events.on('notificationTap', listener);
  return { remove: () => hardware.events.off('notificationTap', listener) };
}

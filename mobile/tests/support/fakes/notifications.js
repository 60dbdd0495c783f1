import { hardware } from '../hardware';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;

export const getPermissionsAsync = async () => ({
  status: hardware.notificationsAllowed ? 'granted' : 'denied',
});
export const requestPermissionsAsync = getPermissionsAsync;

export async function scheduleNotificationAsync(request) {
  if (request.trigger.type) hardware.scheduled.set(request.identifier, request);
  else hardware.tray.set(request.identifier, request.content);
}
export const getAllScheduledNotificationsAsync = async () => [...hardware.scheduled.values()];
export const cancelAllScheduledNotificationsAsync = async () => hardware.scheduled.clear();
export const dismissNotificationAsync = async (identifier) => void hardware.tray.delete(identifier);
export const dismissAllNotificationsAsync = async () => hardware.tray.clear();

export const getLastNotificationResponse = () => hardware.lastNotificationTap;
export const clearLastNotificationResponse = () => void (hardware.lastNotificationTap = null);

export function addNotificationResponseReceivedListener(listener) {
  hardware.events.on('notificationTap', listener);
  return { remove: () => hardware.events.off('notificationTap', listener) };
}

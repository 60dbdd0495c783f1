// expo-location as each platform has it, awkward parts included.
import { metresBetween } from '@freight/domain/distance';
import { AppState, Platform } from 'react-native';
import { hardware } from '../hardware';
import { definedTasks } from './taskManager';

export const Accuracy = { Balanced: 3, High: 4 };
export const ActivityType = { AutomotiveNavigation: 2 };

const isAndroid = Platform.OS === 'android';
const isAllowed = () => ['always', 'whileInUse', 'approximate'].includes(hardware.gps.access);

const permission = (granted) => ({
  granted,
  status: granted ? 'granted' : hardware.gps.access === null ? 'undetermined' : 'denied',
});

export const hasServicesEnabledAsync = async () => hardware.gps.isOn;

export async function getForegroundPermissionsAsync() {
  const isApproximate = hardware.gps.access === 'approximate';
  const details = isAndroid
    ? { android: { accuracy: isApproximate ? 'coarse' : 'fine' } }
    : { ios: { accuracy: isApproximate ? 'reduced' : 'full' } };
  return { ...permission(isAllowed()), ...details };
}

// Approximate access still reads as granted.
export const getBackgroundPermissionsAsync = async () =>
  permission(['always', 'approximate'].includes(hardware.gps.access));

export function requestForegroundPermissionsAsync() {
  const { gps } = hardware;
  gps.prompts.push('foreground');
  gps.access ??= gps.answer === 'always' ? 'whileInUse' : gps.answer;
  return getForegroundPermissionsAsync();
}

export function requestBackgroundPermissionsAsync() {
  const { gps } = hardware;
  gps.prompts.push('background');
  if (gps.access === 'whileInUse') gps.access = gps.answer;
  return getBackgroundPermissionsAsync();
}

const readingOf = ({ lat, lng, time, speedMps, accuracyM = 8 }) => ({
  timestamp: isAndroid ? time : time + 0.25,
  coords: {
    latitude: lat,
    longitude: lng,
    accuracy: accuracyM,
    speed: speedMps || (isAndroid ? 0 : -1),
  },
  ...(isAndroid && { mocked: false }),
});

export async function getLastKnownPositionAsync() {
  if (!isAllowed()) throw new Error('Location permission is required');
  return hardware.gps.place && readingOf({ ...hardware.gps.place, time: Date.now() });
}

export const getCurrentPositionAsync = getLastKnownPositionAsync;

export async function startLocationUpdatesAsync(name, options) {
  if (!isAllowed()) throw new Error('Location permission is required');
  if (isAndroid && options.foregroundService && AppState.currentState !== 'active') {
    throw new Error('Foreground service cannot be started when the application is in background');
  }
  if (!isAndroid && !hardware.gps.isOn) throw new Error('Location services are disabled');
  const { gps } = hardware;
  gps.task = { name, options, last: null, reported: null, gathered: [] };
  // In the background, new options leave the foreground service as it is.
  if (AppState.currentState !== 'active') return;
  gps.hasService = Boolean(options.foregroundService);
  gps.wasKilled = false;
}

export const hasStartedLocationUpdatesAsync = async (name) => hardware.gps.task?.name === name;

export async function stopLocationUpdatesAsync(name) {
  if (hardware.gps.task?.name !== name) throw new Error(`Task '${name}' not found`);
  hardware.gps.task = null;
  // The system restarted the service of a killed process, and the library has no hold on that one.
  hardware.gps.hasService &&= hardware.gps.wasKilled;
}

/** Android ends the process. The task is restored from JSON, which loses its interval. */
export function killProcess() {
  hardware.gps.wasKilled = true;
  hardware.gps.task.gathered = [];
  delete hardware.gps.task.options.timeInterval;
}

function isDelivered({ options, last }, fix) {
  if (!last) return true;
  const metres = metresBetween(last, fix);
  if (isAndroid) {
    const { timeInterval = 2000, distanceInterval = 50 } = options;
    const everyMs = hardware.gps.hasService ? timeInterval : 15 * 60_000;
    return fix.time - last.time >= everyMs && metres >= distanceInterval;
  }
  const isPaused = options.pausesUpdatesAutomatically !== false && metres === 0;
  return !isPaused && metres >= (options.distanceInterval ?? 0);
}

/** The receiver has a fix. Resolves when the task, if the system runs it, has ended. */
export async function sense(fix) {
  const { task } = hardware.gps;
  if (!task || !hardware.gps.isOn || !isDelivered(task, fix)) return;
  const run = definedTasks.get(task.name);
  // The system unregisters a task that the bundle has not defined.
  if (!run) return void (hardware.gps.task = null);
  task.last = fix;
  task.gathered.push(fix);
  // Only a screen that goes away tells the library that the app is in the background.
  const isGathering = AppState.currentState !== 'active' && !hardware.gps.wasKilled;
  const waitedMs = fix.time - (task.reported ?? task.gathered[0]).time;
  if (isGathering && waitedMs < task.options.deferredUpdatesInterval) return;
  task.reported = fix;
  hardware.gps.jobs += 1;
  const fixes = task.gathered.splice(0);
  // iOS does not drop repeats.
  const locations = (isAndroid ? fixes : [...fixes, ...fixes]).map(readingOf);
  await run({ data: { locations }, error: null });
}

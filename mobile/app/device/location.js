import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { cache } from './cache';
import { logError, noting } from './errorLog';

const TASK = 'trip-tracking';
const NOTICE_LEFT = 'trackingNoticeLeft';
const DELIVERY_MS = 20_000;
const PLACE_MAX_AGE_MS = 15 * 60_000;

const isAndroid = Platform.OS === 'android';

// No option means "60 s or 200 m", so this asks for a dense stream, which the core thins.
const DENSE_STREAM = {
  accuracy: Location.Accuracy.High,
  timeInterval: 4000,
  // Android would otherwise wait for 50 m. iOS may suspend an app that sets any distance.
  ...(isAndroid && { distanceInterval: 0 }),
  // On Android each delivery is a job, and jobs have a quota. In the background this gathers five.
  ...(isAndroid && { deferredUpdatesInterval: DELIVERY_MS }),
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
};

const placeOf = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

const fixOf = (reading) => ({
  ...placeOf(reading),
  time: reading.timestamp,
  speedMps: reading.coords.speed,
  accuracyM: reading.coords.accuracy,
  mocked: reading.mocked,
});

const isApproximate = ({ android, ios }) =>
  android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';

async function readAccess() {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status === 'undetermined' ? 'notAsked' : 'denied';
  if (isApproximate(foreground)) return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'granted' : 'whileInUse';
}

const isStarted = () => Location.hasStartedLocationUpdatesAsync(TASK);

export const location = {
  worksInBackground: true,
  hasBatterySaver: isAndroid,
  // Apple rejects an explanation that can keep the user from its prompt. Play demands a way out.
  mustReachPrompt: !isAndroid,

  /** 'granted' (always, and precise), 'notAsked', 'denied', 'whileInUse', 'approximate' or 'off'. */
  readAccess,

  /** Shows the system's prompts, and gives the access that results. */
  async requestAccess() {
    // In this order: asked for the background first, iOS reports a grant that nobody gave.
    const foreground = await Location.requestForegroundPermissionsAsync();
    if (foreground.granted && !isApproximate(foreground)) {
      await Location.requestBackgroundPermissionsAsync();
    }
    return readAccess();
  },

  /** Call as the bundle loads: the system unregisters a task that fires before it is defined. */
  onFixes(handle) {
    TaskManager.defineTask(TASK, ({ data }) => handle((data?.locations ?? []).map(fixOf)));
  },

  /** Android refuses this in the background. Starting again renews a request that has lapsed. */
  async start({ title, body }) {
    await Location.startLocationUpdatesAsync(TASK, {
      ...DENSE_STREAM,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    });
  },

  /**
   * For an app that Android has killed and restarted with no screen. expo-location then takes it to
   * be in front and gathers nothing, so only fewer fixes make fewer jobs. In the background it
   * refuses options that name the foreground service, and leaves the running one alone.
   */
  async slowDown() {
    if (!isAndroid || !(await isStarted())) return;
    await Location.startLocationUpdatesAsync(TASK, { ...DENSE_STREAM, timeInterval: DELIVERY_MS });
  },

  isStarted,

  /** Android's notice can outlive updates that were inherited from a process that it killed. */
  async stop({ isInherited = false } = {}) {
    if (!(await isStarted())) return;
    await Location.stopLocationUpdatesAsync(TASK);
    if (isAndroid) await cache.write(NOTICE_LEFT, isInherited).catch(noting('location/stop'));
  },

  /** With the app in front: takes hold of a service that outlived its trip, and so can stop it. */
  async clearLeftNotice(notice) {
    if (!isAndroid || !(await cache.read(NOTICE_LEFT))) return;
    if (!(await Location.getForegroundPermissionsAsync()).granted) return;
    await location.start(notice);
    await location.stop();
  },

  /** `{lat, lng}` or null, at once. It never asks for permission, and never throws. */
  async lastKnownPlace() {
    // It rejects without permission, which is the user's choice and no fault.
    const reading = await Location.getLastKnownPositionAsync({ maxAge: PLACE_MAX_AGE_MS }).catch(
      () => null,
    );
    return reading && placeOf(reading);
  },

  /** `{lat, lng}` or null. It asks for access while in use if it must, and never throws. */
  async findPlace() {
    try {
      if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
      return (
        (await location.lastKnownPlace()) ??
        placeOf(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }))
      );
    } catch (error) {
      logError('location/find', error);
      return null;
    }
  },
};

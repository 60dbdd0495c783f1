import { Linking, Platform } from 'react-native';
import { dialLink } from './dialLink';
import { noting } from './errorLog';
import { mapsQuery } from './mapsQuery';

const BATTERY_SETTINGS = 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS';

const opened = (attempt) => attempt.then(() => true, noting('links', false));

// On Android a geo: address lets the driver choose Waze, Google Maps or any other app.
const directionsLink = (place) =>
  Platform.OS === 'ios'
    ? `maps://?daddr=${mapsQuery(place)}&dirflg=d`
    : `geo:${place.lat},${place.lng}?q=${mapsQuery(place)}`;

/** Hands a job to another app. Each resolves to false when no app takes it. */
export const links = {
  canOpenSettings: true,
  // iOS lets an app open only its own settings.
  openClockSettings:
    Platform.OS === 'android' &&
    (() => opened(Linking.sendIntent('android.settings.DATE_SETTINGS'))),
  call: (phone) => opened(Linking.openURL(dialLink(phone))),
  navigateTo: (place) => opened(Linking.openURL(directionsLink(place))),
  openPage: (url) => opened(Linking.openURL(url)),
  /** The browser can take a large file in the background, and puts it where the user looks for it. */
  download: (url) => links.openPage(url),
  openSettings: () => opened(Linking.openSettings()),
  /** Android's list of exempt apps. Where a maker has removed it, the app's own page has the choice. */
  openBatterySettings: () =>
    opened(Linking.sendIntent(BATTERY_SETTINGS).catch(() => Linking.openSettings())),
  /** The way to a newer app, or null if the operator has named no place to get it. */
  updaterFor: (url) => (url ? () => links.openPage(url) : null),
};

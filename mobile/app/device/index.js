import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { appState } from './appState';
import { cache } from './cache';
import { openDatabase } from './database';
import { files } from './files';
import { identify } from './identity';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { secrets } from './secrets';
import { wakeUps } from './wakeUps';

const LANGUAGES = ['en', 'es'];

const preferredLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? 'en';

/** Everything that the headless core needs from the phone or the browser. */
export const device = {
  openDatabase,
  secrets,
  cache,
  files,
  location,
  network,
  appState,
  notifications,
  wakeUps,
  identify,
  uuid: () => randomUUID(),
  now: () => Date.now(),
  // On a phone this counts from the boot, and in a browser from the page's load.
  uptime: () => Math.round(performance.now()),
  language: preferredLanguage(),
};

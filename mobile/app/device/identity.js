import { manufacturer, modelName, osVersion } from 'expo-device';
import { Platform } from 'react-native';

// Not expo-device's `osName`, which on some Android phones is a build's fingerprint.
const SYSTEMS = { android: 'Android', ios: 'iOS' };

/** What kind of phone this is, and nothing that tells it from another of its kind. */
export const identify = () => ({
  model: [manufacturer, modelName].filter(Boolean).join(' '),
  system: `${SYSTEMS[Platform.OS]} ${osVersion}`,
});

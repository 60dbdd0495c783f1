import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEMO_PORT = 3000;

const { extra = {}, hostUri, version } = Constants.expoConfig ?? {};

// A development build with no API_URL looks for the demo server on the computer that runs Metro.
const developerComputer = hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const config = {
  apiUrl: extra.apiUrl ?? `http://${developerComputer}:${DEMO_PORT}`,
  googleClientId: extra.googleClientIds?.[Platform.OS],
  hasMapsKey: extra.hasMapsKey?.[Platform.OS] === true,
  version,
};

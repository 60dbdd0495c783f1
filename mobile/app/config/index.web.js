import manifest from '../../package.json';

// One web build serves every deployment, so its Google client id comes from GET /config.
export const config = {
  apiUrl: window.location.origin,
  googleClientId: undefined,
  hasMapsKey: false,
  version: manifest.version,
};

import { config } from '../../config';

/** Google's view crashes on Android when the build has no key. */
export const loadDrawing = async (kind) =>
  config.hasMapsKey
    ? (await import('./GoogleMap')).GOOGLE_MAPS[kind]
    : (await import('./atlas')).OUTLINE_MAPS[kind];

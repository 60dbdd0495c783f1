import { config } from '../../config';

/** Google's view crashes on Android when the build has no key. */
export const loadDrawing = async () =>
  config.hasMapsKey
    ? (await import('./GoogleMap')).GoogleMap
    : (await import('./atlas')).OutlineMap;

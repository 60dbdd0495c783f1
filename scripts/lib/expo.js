import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { root, runTool } from './run.js';

// Metro keeps its cache in the temporary folder, where every checkout would share it.
export const BUILD_CACHE_DIR =
  process.env.FREIGHT_BUILD_CACHE ?? path.join(root, 'mobile/.expo/tmp');

/** Runs the Expo CLI without the network or an account. */
export function runExpo(args, env = {}) {
  mkdirSync(BUILD_CACHE_DIR, { recursive: true });
  return runTool('expo', args, {
    workspace: 'mobile',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      TMPDIR: BUILD_CACHE_DIR,
      TEMP: BUILD_CACHE_DIR,
      ...env,
    },
  });
}

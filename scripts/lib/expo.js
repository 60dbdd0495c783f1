import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { root, runTool } from './run.js';

/** Runs the Expo CLI without the network or an account. */
export function runExpo(args, env = {}) {
  // Metro keeps its cache in the temporary folder, where every checkout would share it.
  const ownTemp = path.join(root, 'mobile/.expo/tmp');
  mkdirSync(ownTemp, { recursive: true });
  return runTool('expo', args, {
    workspace: 'mobile',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: ownTemp, TEMP: ownTemp, ...env },
  });
}

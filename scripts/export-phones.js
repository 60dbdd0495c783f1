// Compiles the Android and iOS bundles, which catches imports that only the web accepts.
import { runExpo } from './lib/expo.js';
import { main } from './lib/run.js';

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

await main(() =>
  runExpo([
    'export',
    ...['--platform', 'android', '--platform', 'ios'],
    ...['--output-dir', '.expo/phone-bundles'],
    // As in a release build, this moves the debugging tables out of the bytecode.
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]),
);

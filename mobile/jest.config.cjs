// These ship only ES modules or untranspiled source to React Native.
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

function project(platform) {
  const { transform, watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const {
    '\\.[jt]sx?$': [babel, options],
    ...assetTransforms
  } = transform;
  const plugins = [require.resolve('./tests/support/importAsRequire.cjs')];
  // As Metro compiles for a phone. Without it, Babel also rewrites what Hermes runs as it is.
  const caller = { ...options.caller, engine: 'hermes' };
  return {
    ...preset,
    transform: { ...assetTransforms, '\\.m?[jt]sx?$': [babel, { caller, plugins }] },
    testMatch: ['<rootDir>/tests/*.test.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      '/@react-native/babel-preset/',
    ],
    testEnvironment: '<rootDir>/tests/support/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };

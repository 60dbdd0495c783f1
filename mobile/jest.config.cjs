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
  return {
    ...preset,
    transform: { ...assetTransforms, '\\.m?[jt]sx?$': [babel, { ...options, plugins }] },
    testMatch: ['<rootDir>/tests/*.test.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      '/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };

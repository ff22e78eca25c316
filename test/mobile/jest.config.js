import { fileURLToPath } from 'node:url';

const fromRoot = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

// These packages ship code that only a bundler can load.
const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

export default {
  preset: '@react-native/jest-preset',
  rootDir: fromRoot(''),
  roots: ['<rootDir>/test/mobile'],
  transform: {
    '\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: fromRoot('mobile/babel.config.js') },
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
  // The first screen that a cold run draws also compiles React Native.
  testTimeout: 120_000,
};

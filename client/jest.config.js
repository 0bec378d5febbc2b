/** Libraries that ship only ES modules or untranspiled source to React Native. */
const TRANSFORMED = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'immer',
  'react-redux',
  'standard-navigation',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native-modules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/each-test.ts'],
});

// Expo's own fetch is a native module. This leaves Node's in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/start-stand-ins.mjs',
  globalTeardown: '<rootDir>/test/stop-stand-ins.mjs',
  maxWorkers: 2,
  // This only catches a hang; no test measures time.
  testTimeout: 120_000,
};

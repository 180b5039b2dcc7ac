process.env.EXPO_PUBLIC_API_URL = 'https://api.deckle.test';

/** Packages that ship only ES modules, JSX or TypeScript under the `react-native` export condition. */
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gluestack',
  '@legendapp',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUp.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  })),
};

// A zone west of UTC, so that code which confuses local and UTC dates fails its tests.
process.env.TZ = 'America/Los_Angeles';

const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!(${untranspiledPackages.join('|')})/)`];
const reactNativeTestDirectories = '(adapters|components|hooks|screens|app)';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: [`/__tests__/${reactNativeTestDirectories}/`, '/__tests__/server/'],
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testRegex: `/__tests__/${reactNativeTestDirectories}/.*\\.test\\.tsx?$`,
      fakeTimers: { enableGlobally: true },
      setupFilesAfterEnv: ['<rootDir>/testHelpers/setupReactNative.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/server/**/*.test.ts'],
      transformIgnorePatterns,
    },
  ],
};

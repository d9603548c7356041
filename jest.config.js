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

/** A project for the tests in the given directories of __tests__. */
function createProject(displayName, directories, options = {}) {
  const testMatch = directories.map(name => `<rootDir>/__tests__/${name}/**/*.test.{ts,tsx}`);
  return { displayName, testMatch, transformIgnorePatterns, ...options };
}

function createReactNativeOptions(setupFileNames) {
  return {
    preset: '@react-native/jest-preset',
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: setupFileNames.map(name => `<rootDir>/testHelpers/${name}.ts`),
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    createProject('rules', [
      'domain',
      'database',
      'services',
      'store',
      'styles',
      'i18n',
      'project',
    ]),
    createProject(
      'screens',
      ['screens', 'components'],
      createReactNativeOptions(['setupReactNative']),
    ),
    createProject(
      'native',
      ['adapters'],
      createReactNativeOptions(['setupReactNative', 'mockNativeLibraries']),
    ),
    createProject('server', ['server']),
  ],
};

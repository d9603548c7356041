const UI_DIRECTORIES = ['screens', 'components', 'hooks', 'styles'];
const UNSHIPPED_DIRECTORIES = ['dev', 'testHelpers', '__tests__', 'e2e', 'benchmarks', 'scripts'];

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-webview',
];
const UI_LIBRARIES = ['react', 'react-native', 'react-redux', '@react-navigation/*', '@rneui/*'];

/** Builds an override that forbids `files` to import the given directories and libraries. */
function restrictImports(files, directories, libraries) {
  const directoryPatterns = [...directories, ...UNSHIPPED_DIRECTORIES].flatMap(directory =>
    ['.', '..', '../..', '../../..'].map(prefix => `${prefix}/${directory}`),
  );
  const group = [...directoryPatterns, ...libraries];
  const message = 'This import breaks the layer order in docs/architecture.md.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const uiFiles = ['App.tsx', ...UI_DIRECTORIES.map(directory => `${directory}/**`)];
const nonUiLibraries = [...NATIVE_ONLY_LIBRARIES, ...UI_LIBRARIES];
const aboveStore = [...UI_DIRECTORIES, 'server', 'adapters/native'];
const aboveServices = [...aboveStore, 'store'];
const aboveDatabase = [...aboveServices, 'services', 'i18n'];
const aboveDomain = [...aboveDatabase, 'database', 'adapters', 'constants'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/', '!.*.js'],
  rules: { '@typescript-eslint/no-explicit-any': 'error' },
  plugins: ['@typescript-eslint'],
  overrides: [
    restrictImports(uiFiles, ['database', 'server', 'adapters/native'], NATIVE_ONLY_LIBRARIES),
    restrictImports(['store/**'], aboveStore, nonUiLibraries),
    restrictImports(['services/**'], aboveServices, nonUiLibraries),
    restrictImports(['i18n/**', 'constants/**'], [...aboveServices, 'database'], nonUiLibraries),
    restrictImports(['database/**'], aboveDatabase, nonUiLibraries),
    restrictImports(['domain/**'], aboveDomain, nonUiLibraries),
    restrictImports(
      ['server/**'],
      aboveDomain.filter(name => name !== 'server'),
      nonUiLibraries,
    ),
    restrictImports(['adapters/**'], [...UI_DIRECTORIES, 'store', 'database', 'server'], []),
    restrictImports(['index.js'], ['server'], []),
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['__tests__/**', 'testHelpers/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      // Node and Chromium have these APIs, but Hermes does not, so tests cannot catch their use.
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['server/**', ...UNSHIPPED_DIRECTORIES.map(directory => `${directory}/**`)],
      rules: {
        'no-restricted-globals': ['error', 'Buffer', 'TextDecoder', 'structuredClone', 'Iterator'],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'groupBy'].map(property => ({ property })),
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
            object: 'Intl',
            property,
          })),
          { property: 'localeCompare', message: 'It is slow on Android. Use compareStrings.' },
        ],
      },
    },
    {
      files: ['server/**', '*.config.js', ...UNSHIPPED_DIRECTORIES.map(name => `${name}/**`)],
      env: { node: true },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['testHelpers/**'], env: { jest: true } },
  ],
};

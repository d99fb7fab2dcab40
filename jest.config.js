// Packages that ship only ES modules, which Jest has to transform.
const esModules = [
  '@noble',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'kdbush',
  'supercluster',
  'marked',
  'fontkit',
  'brotli',
  'dfa',
  'linebreak',
  'png-js',
  'unicode-(properties|trie)',
  'fast-check',
  'pure-rand',
  'cookie',
];
const nativePackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@notifee',
  '@sentry',
  '@reduxjs',
  'expo.*',
  'immer',
  'react-redux',
  'standard-navigation',
  'i18next',
  'react-i18next',
];
const transformOnly = packages => [`node_modules/(?!(${packages.join('|')})/)`];

module.exports = {
  testTimeout: 60_000,
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  projects: [
    {
      displayName: 'node',
      // Looking Math up through Jest's sandbox slows numeric code several times over.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/{core,server,demo,scripts}/**/*.test.ts'],
      transform: {
        '\\.mts$': [
          '@swc/jest',
          {jsc: {target: 'es2022', parser: {syntax: 'typescript'}}},
        ],
        '\\.[cm]?[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}],
      },
      transformIgnorePatterns: transformOnly(esModules),
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      roots: ['phone'],
      setupFiles: require('node:fs')
        .globSync('phone/app/testing/nativeMocks/*.{ts,tsx}')
        .map(file => `<rootDir>/${file}`),
      setupFilesAfterEnv: ['<rootDir>/phone/app/testing/eachTest.ts'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {
        '\\.[cm]?[jt]sx?$': [
          'babel-jest',
          {configFile: './phone/babel.config.js'},
        ],
      },
      transformIgnorePatterns: transformOnly([...esModules, ...nativePackages]),
    },
  ],
};

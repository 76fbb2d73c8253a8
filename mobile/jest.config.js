// Every test runs twice, on the iOS and the Android code paths.
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@rn-primitives',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'cheap-ruler',
  'react-error-boundary',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '^#core/(.*)$': '<rootDir>/../core/$1',
    // Jest has no XMLHttpRequest, so requests go through axios's Node transport.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000, maxWorkers: 2 };

const UNTRANSPILED = [
  '(jest-)?@?react-native[^/]*',
  '@bwip-js',
  '@gorhom',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/resolver.js',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx,js}'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  // The package exports nothing for `require`.
  moduleNameMapper: {
    '^@bwip-js/react-native$': '<rootDir>/node_modules/@bwip-js/react-native/dist/bwip-js-rn.mjs',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  // The first test of a run waits for React Native to be transformed.
  testTimeout: 240_000,
};

const UNTRANSPILED = [
  '(jest-)?@?react-native[^/]*',
  '@bwip-js',
  '@gorhom',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx,js}'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  testTimeout: 60_000,
};

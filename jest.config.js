module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.{js,ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|gifted-charts-core|standard-navigation))',
  ],
  testTimeout: 60_000,
};

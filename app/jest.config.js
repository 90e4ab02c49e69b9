const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone.js'],
  moduleNameMapper: { '\\.svg$': '<rootDir>/test/support/drawing.js' },
  transformIgnorePatterns: [
    'node_modules/(?!(\\.pnpm|react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|color|i18n-js|make-plural))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };

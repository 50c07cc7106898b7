// Workers inherit the zone. It has daylight saving time, which the date tests depend on.
process.env.TZ = 'Europe/Bucharest';
// Names this run's temporary databases and files.
process.env.SLOTLINE_TEST_RUN_ID = process.pid;

const NODE_TEST_DIRECTORIES = ['dev', 'tests/browser', 'tests/build'];
const BUNDLE_TEST = '<rootDir>/tests/build/productionBundles.test.js';

function createPhoneProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['**/*.test.{js,jsx}'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    testEnvironment: '<rootDir>/tests/support/host/environment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeModules.js'],
  };
}

function createNodeProject(displayName, options) {
  return {
    displayName,
    testEnvironment: 'node',
    transform: {},
    roots: ['<rootDir>/dev', '<rootDir>/tests'],
    ...options,
  };
}

module.exports = {
  testTimeout: 60_000,
  globalTeardown: '<rootDir>/tests/support/host/globalTeardown.js',
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('node', {
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
      testPathIgnorePatterns: [BUNDLE_TEST],
    }),
    createNodeProject('bundles', { testMatch: [BUNDLE_TEST] }),
  ],
};

// Workers inherit the zone. It has daylight saving time, which the date tests depend on.
process.env.TZ = 'Europe/Bucharest';
// Names this run's temporary databases and files.
process.env.SLOTLINE_RUN_ID = process.pid;

const NODE_TEST_DIRECTORIES = ['dev', 'tests/browser', 'tests/build'];
const BUNDLE_TEST = '<rootDir>/tests/build/productionBundles.test.js';

// The iOS preset runs every app test. The Android preset leaves out the subdirectories of
// tests/app, which have no platform branch and take most of the time.
const IOS_DIRECTORIES = ['src/**', 'tests/acceptance', 'tests/app/**', 'tests/support'];
const ANDROID_DIRECTORIES = ['src/**', 'tests/acceptance', 'tests/app'];

// A global lookup in Jest's sandbox is slow, so modules receive these as local variables.
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Symbol',
  'WeakMap',
];

function createPhoneProject(platform, directoryPatterns) {
  // The preset names no engine, so Babel would compile to ES5, which Metro does not for Hermes.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: directoryPatterns.map((pattern) => `<rootDir>/${pattern}/*.test.{js,jsx}`),
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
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
  testSequencer: '<rootDir>/tests/support/host/sequencer.js',
  globalTeardown: '<rootDir>/tests/support/host/globalTeardown.js',
  projects: [
    createPhoneProject('ios', IOS_DIRECTORIES),
    createPhoneProject('android', ANDROID_DIRECTORIES),
    createNodeProject('node', {
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
      testPathIgnorePatterns: [BUNDLE_TEST],
    }),
    createNodeProject('bundles', { testMatch: [BUNDLE_TEST] }),
  ],
};

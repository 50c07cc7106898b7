const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Jest reports a leak when a worker takes over 500 ms to end, and freeing a large heap can take that
// long. process.exit() skips the freeing; a real leak prevents "beforeExit" and is still reported.
if (process.send) process.once('beforeExit', () => process.exit());

/**
 * Gives tests `loadTestHost()`. The host's modules load outside Jest's sandbox, so they use Node's
 * real timers and networking, and one server outlives all the test files of a worker.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.loadTestHost = () => require('./index');
  }
};

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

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

const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI with no network access and without Jest's environment variables. */
function runExpo(args, cwd = PROJECT_ROOT) {
  const { NODE_ENV, JEST_WORKER_ID, ...environment } = process.env;
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

module.exports = { PROJECT_ROOT, runExpo };

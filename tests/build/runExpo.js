const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
// No network access, and none of the variables that tell Babel it runs under Jest.
const EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
};

function runExpo(args, cwd = PROJECT_ROOT) {
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...EXPO_VARIABLES, CI: '1' },
  });
}

module.exports = { EXPO_VARIABLES, PROJECT_ROOT, runExpo };

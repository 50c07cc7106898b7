const { execFile } = require('node:child_process');
const { promisify } = require('node:util');

const { PROJECT_ROOT } = require('../server/environment');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
// No prompts, no network access, and none of the variables that tell Babel it runs under Jest.
const UNATTENDED_EXPO_VARIABLES = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
};

/** Runs an Expo command to its end. `variables` are added to its environment. */
function runExpo(args, { cwd = PROJECT_ROOT, variables } = {}) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env: { ...process.env, ...UNATTENDED_EXPO_VARIABLES, ...variables },
  });
}

module.exports = { EXPO_CLI_PATH, runExpo, UNATTENDED_EXPO_VARIABLES };

const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PYTHON_PATH = path.join(PROJECT_ROOT, 'server/.venv/bin/python');
const SLOTLINE_PATH = path.join(PROJECT_ROOT, 'server/.venv/bin/slotline');

/** The environment of a development or test server. Its secret key protects nothing. */
function createServerEnvironment({ databaseUrl, mediaDirectory }) {
  if (!fs.existsSync(SLOTLINE_PATH)) {
    throw new Error('The server’s packages are missing: run `poetry install --compile` in server/.');
  }
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    SLOTLINE_MEDIA_DIRECTORY: mediaDirectory,
    SLOTLINE_SECRET_KEY: 'development-only-secret-key-0123456789',
  };
}

module.exports = { createServerEnvironment, PROJECT_ROOT, PYTHON_PATH, SLOTLINE_PATH };

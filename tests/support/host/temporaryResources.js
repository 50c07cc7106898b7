const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { dropDatabase, replaceDatabaseName } = require('../../../dev/server/database');

const POSTGRES_URL = process.env.DATABASE_URL || 'postgresql:///postgres';
const RUN_NAME = `slotline_jest_${process.env.SLOTLINE_TEST_RUN_ID}`;
const RUN_DIRECTORY = path.join(os.tmpdir(), RUN_NAME);

const getDatabaseUrl = (directoryName) =>
  replaceDatabaseName(POSTGRES_URL, `${RUN_NAME}_${directoryName}`);

/** Allocates a directory and an unused database URL, both removed when the Jest run ends. */
function allocateTemporaryResources() {
  fs.mkdirSync(RUN_DIRECTORY, { recursive: true });
  const directory = fs.mkdtempSync(`${RUN_DIRECTORY}${path.sep}`);
  return { directory, databaseUrl: getDatabaseUrl(path.basename(directory)) };
}

async function removeTemporaryResources() {
  if (!fs.existsSync(RUN_DIRECTORY)) return;
  for (const name of fs.readdirSync(RUN_DIRECTORY)) await dropDatabase(getDatabaseUrl(name));
  fs.rmSync(RUN_DIRECTORY, { recursive: true });
}

module.exports = { allocateTemporaryResources, removeTemporaryResources };

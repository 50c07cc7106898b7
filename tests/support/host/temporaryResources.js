const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { dropDatabase, getDatabaseUrl } = require('../../../dev/server/database');

const RUN_NAME = `slotline_jest_${process.env.SLOTLINE_TEST_RUN_ID}`;
const RUN_DIRECTORY = path.join(os.tmpdir(), RUN_NAME);

const getTemporaryUrl = (directoryName) => getDatabaseUrl(`${RUN_NAME}_${directoryName}`);

/** Allocates a directory and an unused database URL, both removed when the Jest run ends. */
function allocateTemporaryResources() {
  fs.mkdirSync(RUN_DIRECTORY, { recursive: true });
  const directory = fs.mkdtempSync(`${RUN_DIRECTORY}${path.sep}`);
  return { directory, databaseUrl: getTemporaryUrl(path.basename(directory)) };
}

async function removeTemporaryResources() {
  if (!fs.existsSync(RUN_DIRECTORY)) return;
  for (const name of fs.readdirSync(RUN_DIRECTORY)) await dropDatabase(getTemporaryUrl(name));
  fs.rmSync(RUN_DIRECTORY, { recursive: true });
}

module.exports = { allocateTemporaryResources, removeTemporaryResources };

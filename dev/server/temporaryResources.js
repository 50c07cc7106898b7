const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } = require('./database');
const { createServerEnvironment } = require('./environment');

// Jest sets SLOTLINE_RUN_ID, so that its main process can remove what its workers allocated.
const RUN_NAME = `slotline_run_${process.env.SLOTLINE_RUN_ID ?? process.pid}`;
const RUN_DIRECTORY = path.join(os.tmpdir(), RUN_NAME);

const getTemporaryUrl = (directoryName) => getDatabaseUrl(`${RUN_NAME}_${directoryName}`);

/** Allocates a directory and an unused database URL, both removed by removeTemporaryResources. */
function allocateTemporaryResources() {
  fs.mkdirSync(RUN_DIRECTORY, { recursive: true });
  const directory = fs.mkdtempSync(`${RUN_DIRECTORY}${path.sep}`);
  return { directory, databaseUrl: getTemporaryUrl(path.basename(directory)) };
}

/** Creates an empty temporary database, and the `environment` of a server that uses it. */
async function createTemporaryEnvironment() {
  const { directory, databaseUrl } = allocateTemporaryResources();
  const environment = createServerEnvironment({ databaseUrl, mediaDirectory: directory });
  await createDatabaseIfMissing(databaseUrl);
  return { directory, databaseUrl, environment };
}

async function removeTemporaryResources() {
  if (!fs.existsSync(RUN_DIRECTORY)) return;
  for (const name of fs.readdirSync(RUN_DIRECTORY)) await dropDatabase(getTemporaryUrl(name));
  fs.rmSync(RUN_DIRECTORY, { recursive: true });
}

module.exports = { allocateTemporaryResources, createTemporaryEnvironment, removeTemporaryResources };

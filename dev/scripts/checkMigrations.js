// Runs `alembic check` on a temporary database: it fails when the models and migrations differ.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } = require('../server/database');
const { PROJECT_ROOT, PYTHON_PATH, SLOTLINE_PATH } = require('../server/environment');

async function checkMigrations() {
  const databaseUrl = getDatabaseUrl(`slotline_check_${process.pid}`);
  const options = {
    cwd: path.join(PROJECT_ROOT, 'server'),
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: 'inherit',
  };
  await createDatabaseIfMissing(databaseUrl);
  try {
    execFileSync(SLOTLINE_PATH, ['db', 'upgrade'], options);
    execFileSync(PYTHON_PATH, ['-m', 'alembic', 'check'], options);
  } finally {
    await dropDatabase(databaseUrl);
  }
}

checkMigrations();

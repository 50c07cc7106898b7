// Runs `alembic check` on a temporary database: it fails when the models and migrations differ.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { PROJECT_ROOT, PYTHON_PATH, SLOTLINE_PATH } = require('../server/environment');
const {
  createTemporaryEnvironment,
  removeTemporaryResources,
} = require('../server/temporaryResources');

async function checkMigrations() {
  try {
    const { environment } = await createTemporaryEnvironment();
    const options = { cwd: path.join(PROJECT_ROOT, 'server'), env: environment, stdio: 'inherit' };
    execFileSync(SLOTLINE_PATH, ['db', 'upgrade'], options);
    execFileSync(PYTHON_PATH, ['-m', 'alembic', 'check'], options);
  } finally {
    await removeTemporaryResources();
  }
}

checkMigrations();

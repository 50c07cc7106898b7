const dayjs = require('dayjs');

const { USERS } = require('../seed/organisation');
const { seedDatabase } = require('../seed/seedDatabase');
const { createFactories } = require('../server/createFactories');
const { runQuery } = require('../server/database');
const { startControlledServer } = require('../server/startControlledServer');
const { createTemporaryEnvironment } = require('../server/temporaryResources');
const { addHistory } = require('./addHistory');

/**
 * Starts a server at the time `now` on a temporary database, with the `sample` organisation or an
 * `empty` one. In both, USERS.elena is the operator.
 */
async function startConsole(organisation, now) {
  const { databaseUrl, environment } = await createTemporaryEnvironment();
  const query = (text, values) => runQuery(databaseUrl, text, values);
  if (organisation === 'sample') {
    await seedDatabase(environment, dayjs(now));
    await addHistory(query, now);
  }
  const server = await startControlledServer({
    environment: { ...environment, SLOTLINE_PUBLIC_URL: 'https://slotline.test' },
  });
  await server.setTime(now);
  const factories = createFactories({ server, query });
  if (organisation === 'empty') await factories.createUser(USERS.elena);

  return {
    url: `${server.url}/console/`,
    factories,
    query,
    resetClock: () => server.setTime(now),
    stop: server.stop,
  };
}

module.exports = { startConsole };

const dayjs = require('dayjs');

const { allocateTemporaryResources } = require('../../tests/support/host/temporaryResources');
const { createDatabaseIfMissing, runQuery } = require('../server/database');
const { createServerEnvironment } = require('../server/environment');
const { seedDatabase } = require('./seedDatabase');

test.each([
  ['at the start of a Friday', '2027-01-15T00:00'],
  ['in the last minute before the day that loses an hour', '2027-03-27T23:59'],
])('the seed has reservations in every status %s', async (_name, now) => {
  const { databaseUrl, directory } = allocateTemporaryResources();
  await createDatabaseIfMissing(databaseUrl);

  await seedDatabase(
    createServerEnvironment({ databaseUrl, mediaDirectory: directory }),
    dayjs(now),
  );

  const rows = await runQuery(databaseUrl, 'SELECT DISTINCT status FROM reservations ORDER BY 1');
  expect(rows.map((row) => row.status)).toEqual(['approved', 'cancelled', 'pending', 'rejected']);
});

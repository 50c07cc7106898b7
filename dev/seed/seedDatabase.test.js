const dayjs = require('dayjs');

const { runQuery } = require('../server/database');
const { createTemporaryEnvironment } = require('../server/temporaryResources');
const { seedDatabase } = require('./seedDatabase');

test.each([
  ['at the start of a Friday', '2027-01-15T00:00'],
  ['in the last minute before the day that loses an hour', '2027-03-27T23:59'],
])('the seed has reservations in every status %s', async (_name, now) => {
  const { databaseUrl, environment } = await createTemporaryEnvironment();

  await seedDatabase(environment, dayjs(now));

  const rows = await runQuery(databaseUrl, 'SELECT DISTINCT status FROM reservations ORDER BY 1');
  expect(rows.map((row) => row.status)).toEqual(['approved', 'cancelled', 'pending', 'rejected']);
});

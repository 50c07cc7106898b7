const dayjs = require('dayjs');

const { createFactories } = require('../server/createFactories');
const { runQuery } = require('../server/database');
const { startControlledServer } = require('../server/startControlledServer');
const {
  BLACKOUTS,
  MESSAGES,
  RESERVATIONS,
  SERIES,
  SHARED_DESCRIPTIONS,
  WORKDAY_RESERVATIONS,
} = require('./activity');
const { GROUPS, RESOURCES, USERS } = require('./organisation');

// Each request is this many times older than the next: from 5 minutes to about 2 weeks ago.
const REQUEST_AGE_RATIO = 1.37;
const NEWEST_REQUEST_AGE_MINUTES = 5;

const isWeekend = (day) => [0, 6].includes(day.day());
const pickValues = (valuesByKey, keys = []) => keys.map((key) => valuesByKey[key]);

function resolveTime(today, [dayOffset, wallClockTime]) {
  return dayjs(`${today.add(dayOffset, 'day').format('YYYY-MM-DD')}T${wallClockTime}`);
}

function moveToWorkday(now, [user, resource, start, end, ...rest]) {
  let shift = 0;
  while (isWeekend(now.add(start[0] + shift, 'day'))) shift += 1;
  return [user, resource, [start[0] + shift, start[1]], [end[0] + shift, end[1]], ...rest];
}

async function createOrganisation(factories) {
  const users = {};
  const groups = {};
  const resources = {};
  await factories.setSetting('time_zone', Intl.DateTimeFormat().resolvedOptions().timeZone);
  for (const [key, values] of Object.entries(USERS)) {
    users[key] = await factories.createUser(values);
  }
  for (const [key, { name, members }] of Object.entries(GROUPS)) {
    groups[key] = await factories.createGroup({ name, members: pickValues(users, members) });
  }
  for (const [key, values] of Object.entries(RESOURCES)) {
    resources[key] = await factories.createResource({
      ...values,
      administrators: pickValues(users, values.administrators),
      allowedGroups: pickValues(groups, values.allowedGroups),
      automaticGroups: pickValues(groups, values.automaticGroups),
    });
  }
  return { users, resources };
}

/** Lists what the users did as `{time, run}`. Every time precedes `now` and its reservation. */
function listEvents({ factories, users, resources, now }) {
  const resolveInterval = (resource, start, end) => ({
    resource: resources[resource],
    start: resolveTime(now, start),
    end: resolveTime(now, end),
  });

  const rows = [...WORKDAY_RESERVATIONS.map((row) => moveToWorkday(now, row)), ...RESERVATIONS];
  const reservationEvents = rows.map((row, index) => {
    const [user, resource, start, end, description, status, reason] = row;
    const values = {
      ...resolveInterval(resource, start, end),
      user: users[user],
      description,
      descriptionShared: SHARED_DESCRIPTIONS.includes(description),
    };
    const ageMinutes = NEWEST_REQUEST_AGE_MINUTES * REQUEST_AGE_RATIO ** (rows.length - 1 - index);
    const time = Math.min(now.subtract(ageMinutes, 'minute'), values.start.subtract(1, 'hour'));
    return { time, run: () => factories.createReservation({ ...values, status, reason }) };
  });

  const seriesEvents = SERIES.map(([user, resource, start, end, description, recurrence]) => ({
    time: now.subtract(3, 'minute'),
    run: () =>
      factories.createSeries({
        ...resolveInterval(resource, start, end),
        user: users[user],
        description,
        recurrence,
      }),
  }));

  const blackoutEvents = BLACKOUTS.map(([resource, start, end, reason]) => ({
    time: now.subtract(1, 'minute'),
    run: () => factories.createBlackout({ ...resolveInterval(resource, start, end), reason }),
  }));

  const messageEvents = MESSAGES.map(([user, resource, ageMinutes, body]) => ({
    time: now.subtract(ageMinutes, 'minute'),
    run: () => factories.createMessage({ user: users[user], resource: resources[resource], body }),
  }));

  const readEvents = Object.values(users).map(({ api }) => ({
    time: now.subtract(95, 'minute'),
    run: () => api.post('/notifications/read', { maxId: Number.MAX_SAFE_INTEGER }),
  }));

  return [reservationEvents, seriesEvents, blackoutEvents, messageEvents, readEvents].flat();
}

/**
 * Fills an empty database with an organisation as it stands at `now`, by replaying its recent
 * activity in order through the API of a server whose clock is set back.
 */
async function seedDatabase(environment, now = dayjs()) {
  const server = await startControlledServer({ environment });
  try {
    const query = (text, values) => runQuery(environment.DATABASE_URL, text, values);
    const factories = createFactories({ server, query });
    await server.setTime(now);
    const events = listEvents({ factories, ...(await createOrganisation(factories)), now });
    for (const { time, run } of events.sort((a, b) => a.time - b.time)) {
      await server.setTime(time);
      await run();
    }
  } finally {
    await server.stop();
  }
}

module.exports = { seedDatabase };

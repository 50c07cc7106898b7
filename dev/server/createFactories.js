const axios = require('axios');

const DEFAULT_PASSWORD = 'slotline-demo';
const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Accepts whatever Date does; "2027-01-11T10:00" is local time. */
const formatTime = (time) => new Date(time).toISOString();

function convertToMinutes(wallClockTime) {
  const [hours, minutes] = wallClockTime.split(':').map(Number);
  return hours * 60 + minutes;
}

/** An axios client that resolves with the body, and whose errors show the response. */
function createApiClient({ url, httpsAgent, token }) {
  const api = axios.create({
    baseURL: url,
    httpsAgent,
    proxy: false,
    headers: { Authorization: `Bearer ${token}` },
    paramsSerializer: { indexes: null },
  });
  api.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      const detail = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
      throw new Error(`${config.method.toUpperCase()} ${config.url} failed: ${detail}`);
    },
  );
  return api;
}

/**
 * Creates data on a controlled server. What an operator creates is inserted with `query`;
 * what users create goes through the API, so it has its history and notifications.
 */
function createFactories({ server, query, httpsAgent }) {
  let sequenceNumber = 0;

  async function insertRow(table, values) {
    const columns = Object.keys(values);
    const placeholders = columns.map((_, index) => `$${index + 1}`);
    const statement = `INSERT INTO ${table} (${columns}) VALUES (${placeholders}) RETURNING *`;
    const [row] = await query(statement, Object.values(values));
    return row;
  }

  /** Resolves with the user, its `password`, a `session` and an `api` client signed in as it. */
  async function createUser({
    username = `user${++sequenceNumber}`,
    displayName = username,
    role = 'member',
    password = DEFAULT_PASSWORD,
    email = null,
    mustChangePassword = false,
    isOperator = false,
  } = {}) {
    const row = await insertRow('users', {
      username,
      display_name: displayName,
      role,
      email,
      password_hash: await server.hashPassword(password),
      must_change_password: mustChangePassword,
      is_operator: isOperator,
    });
    const id = Number(row.id);
    const session = { userId: id, ...(await server.issueToken(id)) };
    const api = createApiClient({ url: server.url, httpsAgent, token: session.token });
    return { id, username, displayName, role, password, session, api };
  }

  function assignAdministrator(resource, user) {
    resource.administrators.push(user);
    return insertRow('resource_admins', { resource_id: resource.id, user_id: user.id });
  }

  async function createGroup({ name, members = [] }) {
    const id = Number((await insertRow('groups', { name })).id);
    for (const user of members) await insertRow('group_members', { group_id: id, user_id: user.id });
    return { id, name };
  }

  /**
   * `openingHours` is a list of `{opensAt: "08:00", closesAt: "18:00", weekdays?}`. `allowedGroups`
   * and `automaticGroups` hold results of `createGroup`.
   */
  async function createResource({
    name = `Room ${++sequenceNumber}`,
    type = 'Room',
    description = null,
    maxBookingMinutes = 120,
    administrators = [],
    openingHours = [],
    bufferMinutes = 0,
    maxAdvanceDays = null,
    weeklyQuotaMinutes = null,
    location = null,
    capacity = null,
    icon = null,
    approval = 'manual',
    allowRelease = false,
    checkInMinutes = null,
    allowedGroups = [],
    automaticGroups = [],
  } = {}) {
    const row = await insertRow('resources', {
      name,
      type,
      description,
      max_booking_minutes: maxBookingMinutes,
      buffer_minutes: bufferMinutes,
      max_advance_days: maxAdvanceDays,
      weekly_quota_minutes: weeklyQuotaMinutes,
      location,
      capacity,
      icon,
      approval,
      allow_release: allowRelease,
      check_in_minutes: checkInMinutes,
      // The default is the database's time, which is later than that of a controlled server.
      check_in_since: new Date(0),
    });
    const resource = { id: Number(row.id), name, type, administrators: [] };
    for (const user of administrators) await assignAdministrator(resource, user);
    for (const [kind, groups] of Object.entries({ allowed: allowedGroups, automatic: automaticGroups })) {
      for (const { id } of groups) {
        await insertRow('resource_groups', { resource_id: resource.id, kind, group_id: id });
      }
    }
    for (const { opensAt, closesAt, weekdays = ALL_WEEKDAYS } of openingHours) {
      for (const weekday of weekdays) {
        await insertRow('opening_periods', {
          resource_id: resource.id,
          weekday,
          opens_minute: convertToMinutes(opensAt),
          closes_minute: convertToMinutes(closesAt),
        });
      }
    }
    return resource;
  }

  function getAdministrator({ name, administrators }) {
    if (administrators.length === 0) throw new Error(`Resource "${name}" has no administrators.`);
    return administrators[0];
  }

  /** Approves or rejects as the resource's first administrator, or cancels as `user`. */
  function changeStatus(reservation, { resource, user, status, reason }) {
    const path = `/reservations/${reservation.id}`;
    if (status === 'cancelled') return user.api.post(`${path}/cancel`, {});
    const { api } = getAdministrator(resource);
    return status === 'approved'
      ? api.post(`${path}/approve`, {})
      : api.post(`${path}/reject`, { reason });
  }

  function createBody({ resource, start, end, description, descriptionShared }) {
    const times = { start: formatTime(start), end: formatTime(end) };
    return { resourceId: resource.id, ...times, description, descriptionShared };
  }

  return {
    createUser,
    createAdministrator: (values) => createUser({ ...values, role: 'admin' }),
    createGroup,
    createResource,
    assignAdministrator,
    changeStatus,

    /** Takes `{user, resource, start, end, description?, descriptionShared?, status?, reason?}`. */
    async createReservation({ status = 'pending', ...values }) {
      const reservation = await values.user.api.post('/reservations', createBody(values));
      const isInFinalStatus = status === 'pending' || status === reservation.status;
      return isInFinalStatus ? reservation : changeStatus(reservation, { ...values, status });
    },

    createSeries({ recurrence, skipConflicts, ...values }) {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const body = { ...createBody(values), timeZone, recurrence, skipConflicts };
      return values.user.api.post('/reservations/series', body);
    },

    createBlackout({ resource, start, end, reason = 'Maintenance' }) {
      const body = { start: formatTime(start), end: formatTime(end), reason };
      return getAdministrator(resource).api.post(`/resources/${resource.id}/blackouts`, body);
    },

    createMessage: ({ user, resource, body }) =>
      user.api.post('/messages', { resourceId: resource.id, body }),

    setSetting: (key, value) =>
      query(
        'INSERT INTO settings (key, value) VALUES ($1, $2) ON CONFLICT (key) DO UPDATE SET value = $2',
        [key, String(value)],
      ),
  };
}

module.exports = { createFactories, DEFAULT_PASSWORD };

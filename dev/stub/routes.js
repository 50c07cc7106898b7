// The stub's routes, keyed as in openapi.json. They apply no booking rule: a fault stands in for
// each refusal. A handler that returns nothing answers 404, or 204 when that is its status.

const SESSION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

const createPage = (items, extraFields) => ({ items, nextCursor: null, ...extraFields });
const findById = (rows, id) => rows.find((row) => row.id === id);
const addAssessment = (row) => ({ ...row, overlappingPendingCount: 0, conflict: null });

function createSession(data, user) {
  const expiresAt = new Date(Date.parse(data.getNow()) + SESSION_DURATION_MS).toISOString();
  return { token: user.username, userId: user.id, expiresAt };
}

function getAvailability(data, resourceId) {
  const listIntervals = (status) =>
    data.reservations
      .filter((row) => row.resourceId === resourceId && row.status === status)
      .map(({ id, start, end, userId, userDisplayName, description }) => ({
        reservationId: id,
        start,
        end,
        userId,
        userDisplayName,
        description,
      }));
  return {
    resourceId,
    approved: listIntervals('approved'),
    pending: listIntervals('pending'),
    closed: [],
    quotaWeeks: [],
  };
}

function listReservations({ data, user, query }) {
  const matches = (row) =>
    (!query.has('id') || query.getAll('id').includes(String(row.id))) &&
    (!query.has('from') || new Date(row.end) > new Date(query.get('from'))) &&
    (!query.has('to') || new Date(row.start) < new Date(query.get('to'))) &&
    (!query.has('resourceId') || row.resourceId === Number(query.get('resourceId'))) &&
    (!query.has('status') || query.getAll('status').includes(row.status)) &&
    (query.get('mine') !== 'true' || row.userId === user.id);
  return createPage(data.reservations.filter(matches));
}

function updateReservation({ data, id }, values) {
  const row = findById(data.reservations, id);
  return row && Object.assign(row, values, { version: row.version + 1, updatedAt: data.getNow() });
}

function reviewReservation(request, status) {
  const { data, user, body } = request;
  const reason = body.reason || null;
  const review = { status, rejectReason: reason, reviewedBy: user.id, reviewedAt: data.getNow() };
  const row = updateReservation(request, review);
  const params = { status, reason, start: row?.start, end: row?.end };
  if (row) data.addNotification(row.userId, 'reservation_reviewed', row.id, params);
  return row;
}

function listApprovals({ data }) {
  const items = data.reservations
    .filter((row) => row.status === 'pending')
    .map((row) => ({
      ...addAssessment(row),
      userGroups: [],
      availability: getAvailability(data, row.resourceId),
    }));
  return createPage(items, { waitingCount: items.length });
}

/** Ascending above `afterId`; newest first without it. */
function selectByAfterId(rows, query) {
  if (!query.has('afterId')) return rows.toReversed();
  return rows.filter((row) => row.id > Number(query.get('afterId')));
}

const listOwnNotifications = ({ data, user }) =>
  data.notifications.filter((row) => row.userId === user.id);

const countUnread = (request) => ({
  unreadCount: listOwnNotifications(request).filter((row) => !row.readAt).length,
});

function markRead(request) {
  const { ids, maxId } = request.body;
  for (const row of listOwnNotifications(request)) {
    if (ids ? ids.includes(row.id) : row.id <= maxId) row.readAt ??= request.data.getNow();
  }
  return countUnread(request);
}

const ROUTES = {
  'GET /health': () => ({ service: 'slotline', version: '1.1.0', apiVersion: 1 }),
  'POST /login': ({ data, user }) => createSession(data, user),
  'POST /logout': () => {},
  'GET /me': ({ user }) => user,
  'POST /me/password': () => {},
  'PATCH /me/preferences': ({ user, body }) => Object.assign(user, body),
  'GET /config': () => ({
    minMinutes: 15,
    allowOverlapPending: true,
    timeZone: 'Europe/Bucharest',
    mailEnabled: false,
  }),

  'GET /resources': ({ data }) => createPage(data.resources),
  'GET /resources/{resource_id}': ({ data, id }) => findById(data.resources, id),
  'GET /resources/{resource_id}/blackouts': () => createPage([]),
  'GET /resources/{resource_id}/suggestions': () => createPage([]),
  'GET /waitlist': () => createPage([]),
  'GET /availability': ({ data }) =>
    createPage(data.resources.map(({ id }) => getAvailability(data, id))),

  'GET /reservations': listReservations,
  'POST /reservations': ({ data, user, body }) => data.addReservation(user, body),
  'GET /reservations/{reservation_id}': ({ data, id }) => {
    const row = findById(data.reservations, id);
    return row && { ...addAssessment(row), history: [] };
  },
  'PUT /reservations/{reservation_id}': (request) => updateReservation(request, request.body),
  'POST /reservations/{reservation_id}/cancel': (request) =>
    updateReservation(request, { status: 'cancelled' }),
  'POST /reservations/{reservation_id}/approve': (request) => {
    const row = reviewReservation(request, 'approved');
    return row && { ...row, competingRequests: [] };
  },
  'POST /reservations/{reservation_id}/reject': (request) => reviewReservation(request, 'rejected'),
  'GET /reservations/series/{series_id}': ({ data, id }) => ({
    seriesId: id,
    timeZone: 'Europe/Bucharest',
    recurrence: { frequency: 'weekly', interval: 1, weekdays: [2], occurrenceCount: 1 },
    items: data.reservations.filter((row) => row.seriesId === id).map(addAssessment),
  }),
  'GET /approvals': listApprovals,

  'GET /messages': ({ data, query }) =>
    createPage(selectByAfterId(data.messages, query), {
      subscription: 'default',
      isRecipient: true,
    }),
  'POST /messages': ({ data, user, body }) => data.addMessage(user, body),

  'GET /notifications': (request) =>
    createPage(selectByAfterId(listOwnNotifications(request), request.query), countUnread(request)),
  'GET /notifications/unread-count': countUnread,
  'POST /notifications/read': markRead,
};

/** The success statuses other than 200. */
const STATUS_BY_ROUTE = {
  'POST /logout': 204,
  'POST /me/password': 204,
  'POST /reservations': 201,
  'POST /messages': 201,
};

module.exports = { createSession, ROUTES, STATUS_BY_ROUTE };

const dayjs = require('dayjs');

function createUser(id, username, displayName, role) {
  return {
    id,
    username,
    displayName,
    role,
    active: true,
    assignedResourceIds: role === 'admin' ? [1] : [],
    email: null,
    language: 'en',
    emailNotifications: true,
    mustChangePassword: false,
    passwordChangedAt: null,
    calendarFeedActive: false,
    calendarFeedCreatedAt: null,
    calendarFeedRevokedAt: null,
    isDirectoryUser: false,
    groups: [],
  };
}

/** The stub's arrays, with the functions that append rows to them. */
function createStubData(getNow) {
  const member = createUser(1, 'ana.pop', 'Ana Pop', 'member');
  const administrator = createUser(2, 'mihai.ionescu', 'Mihai Ionescu', 'admin');
  const resource = {
    id: 1,
    name: 'Boardroom',
    type: 'Room',
    description: 'Second floor. Seats 12.',
    maxBookingMinutes: 120,
    location: null,
    capacity: null,
    icon: null,
    canReserve: true,
    isInstant: false,
    isFavorite: false,
    active: true,
    administrators: [{ id: administrator.id, displayName: administrator.displayName }],
    photoId: null,
    pendingOverlapCount: null,
    rules: {
      openingHours: [],
      bufferMinutes: 0,
      maxAdvanceDays: null,
      weeklyQuotaMinutes: null,
      approval: 'manual',
      allowRelease: false,
      checkInMinutes: null,
      allowedGroups: [],
      automaticGroups: [],
    },
  };

  function appendRow(rows, values) {
    rows.push({ id: rows.length + 1, ...values });
    return rows.at(-1);
  }

  const data = {
    getNow,
    users: [member, administrator],
    resources: [resource],
    reservations: [],
    messages: [],
    notifications: [],

    addNotification: (userId, type, refId, params) =>
      appendRow(data.notifications, {
        userId,
        type,
        refId,
        resourceId: resource.id,
        title: resource.name,
        params: { resourceName: resource.name, ...params },
        createdAt: getNow(),
        readAt: null,
      }),

    addReservation(user, { start, end, description, descriptionShared = false }) {
      const reservation = appendRow(data.reservations, {
        resourceId: resource.id,
        resourceName: resource.name,
        userId: user.id,
        userDisplayName: user.displayName,
        start: dayjs(start).toISOString(),
        end: dayjs(end).toISOString(),
        description: description || null,
        descriptionShared,
        status: 'pending',
        resourceLocation: null,
        allowRelease: false,
        checkedInAt: null,
        checkInDeadline: null,
        closure: null,
        reviewedBy: null,
        reviewedAt: null,
        rejectReason: null,
        seriesId: null,
        version: 1,
        createdAt: getNow(),
        updatedAt: getNow(),
      });
      data.addNotification(administrator.id, 'reservation_new', reservation.id, {
        actorDisplayName: user.displayName,
        start: reservation.start,
        end: reservation.end,
      });
      return reservation;
    },

    addMessage(user, { body }) {
      const message = appendRow(data.messages, {
        resourceId: resource.id,
        senderId: user.id,
        senderDisplayName: user.displayName,
        senderIsAdministrator: user === administrator,
        body,
        sentAt: getNow(),
      });
      const recipient = user === administrator ? member : administrator;
      const params = { actorDisplayName: user.displayName, preview: body };
      data.addNotification(recipient.id, 'message_new', message.id, params);
      return message;
    },
  };

  const tomorrow = dayjs(getNow()).add(1, 'day').startOf('day');
  data.addReservation(member, {
    start: tomorrow.hour(10),
    end: tomorrow.hour(11),
    description: 'Supplier interview',
  });
  data.addMessage(administrator, { body: 'Key is at reception' });
  return data;
}

module.exports = { createStubData };

import { createSocketClient } from '../api/createSocketClient';
import { invalidateThread } from '../queries/messages';
import { queryGroups, scheduleGroups } from '../queries/queryGroups';
import { isSocketOpen, recordAnnouncement, requestPoll } from '../stores/createDeliveryStore';
import { createReservationUpdater } from './createReservationUpdater';
import { applyServerRead } from './readState';

const RESOURCE_GROUPS = [queryGroups.resources, queryGroups.blackouts, ...scheduleGroups];

/** The account's socket, whose events keep the cache current. */
export function createAccountSocket({ runtime, account }) {
  const { session, cache, deliveryStore } = account;
  const updateReservations = createReservationUpdater(account);
  const setOpenedAt = (socketOpenedAt) => deliveryStore.setState({ socketOpenedAt });

  function refetchMissedEvents() {
    cache.invalidateGroups(queryGroups.messages, ...RESOURCE_GROUPS);
    requestPoll(deliveryStore);
  }

  const eventHandlers = {
    message_new({ resourceId, messageId }) {
      recordAnnouncement(deliveryStore, { messageIds: [messageId] });
      invalidateThread(cache, resourceId);
    },
    notification_new({ threadId }) {
      // The thread on screen shows the message itself, and the next poll adds it to the inbox.
      const isVisible = Boolean(threadId) && threadId === deliveryStore.getState().visibleThreadId;
      if (!isVisible) requestPoll(deliveryStore);
    },
    notifications_read: ({ notificationId }) =>
      applyServerRead({ runtime, account }, notificationId),
    reservations_changed({ resourceId, reservationIds }) {
      if (!reservationIds) return cache.invalidateGroups(...scheduleGroups);
      recordAnnouncement(deliveryStore, { reservationIds });
      updateReservations(resourceId, reservationIds);
    },
    // The user's assignments are part of the profile.
    resource_changed: () => cache.invalidateGroups(queryGroups.profile, ...RESOURCE_GROUPS),
    resync: refetchMissedEvents,
  };

  return createSocketClient({
    transport: runtime.services.transport,
    session,
    onOpen({ isReconnection }) {
      setOpenedAt(Date.now());
      if (isReconnection) return refetchMissedEvents();
      // A launch or a resume reloads every screen; `isCoveredBySocket` repeats that once.
      cache.invalidateGroups(queryGroups.messages);
      requestPoll(deliveryStore);
    },
    onClose: () => setOpenedAt(null),
    onEvent(event) {
      // An event proves that the socket has survived an outage.
      if (!isSocketOpen(deliveryStore)) setOpenedAt(Date.now());
      eventHandlers[event.type]?.(event);
    },
    // The profile request then gets the 401 that ends the session, or the password flag.
    onSessionRefused: () => cache.invalidateGroups(queryGroups.profile),
  });
}

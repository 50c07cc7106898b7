import { invalidateThread } from '../queries/messages';
import { applyUnreadCount } from '../queries/notifications';
import { getCachedUser } from '../queries/profile';
import { queryGroups, scheduleGroups } from '../queries/queryGroups';
import { subscribeToPollRequests, takeAnnouncements } from '../stores/createDeliveryStore';
import { getNotificationSubject } from '../utils/notifications/notificationSubject';
import { applyNotifications } from './applyNotifications';
import { raiseNotifications, readCursor } from './localNotifications';

const isMessage = (notification) => notification.type === 'message_new';

/** Runs the notification source in the foreground, and applies its items to the open app. */
export function createNotificationDelivery({ runtime, account }) {
  const { http, cache, deliveryStore } = account;
  let isStarted = false;
  let announcedBeforePoll = takeAnnouncements(deliveryStore);

  const source = runtime.services.createNotificationSource({
    http,
    subscribeToPollRequests: (listener) => subscribeToPollRequests(deliveryStore, listener),
    onPollStart() {
      announcedBeforePoll = takeAnnouncements(deliveryStore);
    },
    onUnreadCount: (unreadCount) => applyUnreadCount(cache, unreadCount),
  });

  /** A request for a resource that the cached profile lacks means that it was assigned since. */
  function isNewAssignment({ type, resourceId }) {
    const isRequest = type === 'reservation_new';
    return isRequest && !getCachedUser(cache)?.assignedResourceIds.includes(resourceId);
  }

  /** An announcement made during a poll counts for that poll and for the next one. */
  function isAnnounced(listName, id) {
    const announcements = [announcedBeforePoll, deliveryStore.getState().announced];
    return announcements.some((announced) => announced[listName].includes(id));
  }

  /** Reloads what the unread `items` refer to, unless a socket event has already done so. */
  function invalidateSubjects(items) {
    for (const item of items.filter(({ readAt }) => !readAt)) {
      if (isNewAssignment(item)) cache.invalidateGroups(queryGroups.profile, queryGroups.approvals);
      const { slot, threadId } = getNotificationSubject(item);
      if (slot) {
        cache.invalidateGroups(queryGroups.waitlist);
      } else if (threadId) {
        if (!isAnnounced('messageIds', item.refId)) invalidateThread(cache, threadId);
      } else if (!isAnnounced('reservationIds', item.refId)) {
        cache.invalidateGroups(...scheduleGroups);
      }
    }
  }

  async function handleItems(items, { isFirstSync = false, unreadCount } = {}) {
    const { visibleThreadId } = deliveryStore.getState();
    const isVisible = (item) => isMessage(item) && item.resourceId === visibleThreadId;

    // The first sync reports an existing notification, which the inbox loads by itself.
    const newItems = isFirstSync ? [] : items;
    applyNotifications(cache, { items: newItems, unreadCount });
    invalidateSubjects(newItems);

    const isSilent = (item) => isFirstSync || isVisible(item);
    await raiseNotifications({ runtime, account, items, isSilent });
  }

  return {
    async start() {
      isStarted = true;
      // Read at each start: the background poll moves it while the app is suspended.
      const lastId = await readCursor(account);
      if (isStarted) source.start(lastId, handleItems);
    },
    stop() {
      isStarted = false;
      source.stop();
    },
  };
}

import { getCachedUser } from '../queries/profile';
import { queryGroups, scheduleGroups } from '../queries/queryGroups';
import { subscribeToPollRequests } from '../stores/createDeliveryStore';
import { getQueryId } from '../stores/createQueryCache';
import { raiseNotifications, readCursor } from './localNotifications';
import { markViewed } from './readState';

const INBOX_GROUPS = [queryGroups.notifications, queryGroups.unreadCount];

const isMessage = (notification) => notification.type === 'message_new';

/** Runs the notification source in the foreground, and applies its items to the open app. */
export function createNotificationDelivery({ runtime, account }) {
  const { http, cache, deliveryStore } = account;
  let isStarted = false;

  const source = runtime.services.createNotificationSource({
    http,
    subscribeToPollRequests: (listener) => subscribeToPollRequests(deliveryStore, listener),
    onUnreadCount: checkUnreadCount,
  });

  /** Another count means that the user has read notifications on another device. */
  function checkUnreadCount(unreadCount) {
    const { data, isFetching } = cache.getEntry(getQueryId([queryGroups.unreadCount]));
    if (data?.unreadCount !== unreadCount && !isFetching) cache.invalidateGroups(...INBOX_GROUPS);
  }

  /** A request for a resource that the cached profile lacks means that it was assigned since. */
  function isNewAssignment({ type, resourceId }) {
    const isRequest = type === 'reservation_new';
    return isRequest && !getCachedUser(cache)?.assignedResourceIds.includes(resourceId);
  }

  function invalidateSubjects(items) {
    const threadIds = new Set(items.filter(isMessage).map((item) => item.resourceId));
    threadIds.forEach((threadId) => cache.invalidateQuery([queryGroups.messages, threadId]));
    if (!items.every(isMessage)) cache.invalidateGroups(...scheduleGroups);
    if (items.some(isNewAssignment)) cache.invalidateGroups(queryGroups.profile);
  }

  async function handleItems(items, { isFirstSync = false } = {}) {
    const { visibleThreadId } = deliveryStore.getState();
    const isVisible = (item) => isMessage(item) && item.resourceId === visibleThreadId;
    const visibleIds = items.filter(isVisible).map((item) => item.id);

    if (!isFirstSync) invalidateSubjects(items);
    // Marked before the count reloads, so that the badge does not flash.
    if (visibleIds.length > 0) await markViewed({ runtime, account }, visibleIds);
    if (items.length > 0) cache.invalidateGroups(...INBOX_GROUPS);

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

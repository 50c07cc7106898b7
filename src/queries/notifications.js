import { fetchNotifications, fetchUnreadCount } from '../api/notifications';
import { updatePages } from '../stores/queryPages';
import { queryGroups } from './queryGroups';

/** The notification history, newest first. */
export const notificationsQuery = {
  key: [queryGroups.notifications],
  loadPage: (http, cursor) => fetchNotifications(http, { cursor }),
};

export const unreadCountQuery = { key: [queryGroups.unreadCount], load: fetchUnreadCount };

/** Adds newly delivered `notifications`, given in ascending order, to the cached history. */
export function insertNotifications(cache, notifications) {
  cache.updateGroup(queryGroups.notifications, (data) => {
    const newestId = data.pages[0].items[0]?.id ?? 0;
    const newItems = notifications.filter(({ id }) => id > newestId).reverse();
    return updatePages(data, (items, pageIndex) =>
      pageIndex === 0 ? [...newItems, ...items] : items,
    );
  });
}

/**
 * Stores the server's count of unread notifications, of which `addedCount` are new. Any other
 * difference means that some were read elsewhere, so the history is reloaded.
 */
export function applyUnreadCount(cache, unreadCount, addedCount = 0) {
  const previousCount = cache.getData(unreadCountQuery.key)?.unreadCount;
  if (previousCount !== undefined && previousCount + addedCount !== unreadCount) {
    cache.invalidateGroups(queryGroups.notifications);
  }
  cache.setData(unreadCountQuery.key, { unreadCount });
}

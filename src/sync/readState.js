import { markNotificationsRead } from '../api/notifications';
import { queryGroups } from '../queries/queryGroups';
import { dismissNotifications } from './localNotifications';

/**
 * Marks notifications as read on the server, then in the cache and in the notification centre.
 * @param {{ids: number[]} | {maxId: number}} selector
 */
export async function markRead({ runtime, account }, selector) {
  const { unreadCount } = await markNotificationsRead(account.http, selector);
  const readAt = new Date().toISOString();
  const isSelected = ({ id }) => selector.ids?.includes(id) ?? id <= selector.maxId;
  const markedIds = [];

  account.cache.updateGroup(queryGroups.unreadCount, () => ({ unreadCount }));
  account.cache.updateItems(queryGroups.notifications, (items) =>
    items.map((item) => {
      if (item.readAt || !isSelected(item)) return item;
      markedIds.push(item.id);
      return { ...item, readAt };
    }),
  );
  await dismissNotifications(runtime.services.notifications, {
    ids: selector.ids ?? markedIds,
    includesSummary: unreadCount === 0,
  });
}

/** `markRead` as a side effect of viewing. After a failure the notifications stay unread. */
export function markViewed(context, ids) {
  return markRead(context, { ids }).catch(() => {});
}

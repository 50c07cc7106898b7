import { fetchNotifications, markNotificationsRead } from '../api/notifications';
import { notificationsQuery, unreadCountQuery } from '../queries/notifications';
import { queryGroups } from '../queries/queryGroups';
import { requestPoll } from '../stores/createDeliveryStore';
import { getQueryId } from '../stores/createQueryEntries';
import { mergePages } from '../stores/queryPages';
import { dismissNotifications, toLocalData } from './localNotifications';

/** Whether `selector` covers the notification that `toLocalData` describes. */
function isSelected(selector, { notificationId, threadId, messageId }) {
  if (selector.ids) return selector.ids.includes(notificationId);
  if (selector.threadId) {
    return threadId === selector.threadId && messageId <= selector.maxMessageId;
  }
  return notificationId <= selector.maxId;
}

/** Shows the notifications of `selector` as read, in the cache and in the notification centre. */
function applyRead({ runtime, account }, selector, unreadCount) {
  const readAt = new Date().toISOString();
  account.cache.setData(unreadCountQuery.key, { unreadCount });
  account.cache.updateItems(queryGroups.notifications, (items) =>
    items.map((item) =>
      item.readAt || !isSelected(selector, toLocalData(item)) ? item : { ...item, readAt },
    ),
  );
  return dismissNotifications(runtime.services.notifications, {
    isDismissed: (data) => isSelected(selector, data),
    includesSummary: unreadCount === 0,
  });
}

/**
 * Marks notifications as read on the server, and resolves with the number that remain unread.
 * @param {{ids: number[]} | {maxId: number} | {threadId: number, maxMessageId: number}} selector
 */
async function markRead(context, selector) {
  const { unreadCount } = await markNotificationsRead(context.account.http, selector);
  await applyRead(context, selector, unreadCount);
  return unreadCount;
}

/** Whether the cached count is known to include `notificationId`, which was unread until now. */
function isCountedAsUnread(cache, notificationId) {
  // A count that has already dropped leaves the inbox stale.
  const { data, isStale } = cache.getEntry(getQueryId(notificationsQuery.key));
  if (!data || isStale) return false;
  const items = mergePages(data);
  const isOnLaterPage = notificationId < items.at(-1)?.id;
  return isOnLaterPage || items.some(({ id, readAt }) => id === notificationId && !readAt);
}

/** Applies a read by the server. It costs a poll only when the cached inbox cannot give the count. */
export function applyServerRead(context, notificationId) {
  const { cache, deliveryStore } = context.account;
  const unreadCount = cache.getData(unreadCountQuery.key)?.unreadCount;
  if (unreadCount > 0 && isCountedAsUnread(cache, notificationId)) {
    applyRead(context, { ids: [notificationId] }, unreadCount - 1);
  } else {
    requestPoll(deliveryStore);
    dismissNotifications(context.runtime.services.notifications, {
      isDismissed: (data) => data.notificationId === notificationId,
      includesSummary: false,
    });
  }
}

/** Marks every notification, also those above `newestLoadedId`, which the inbox has yet to load. */
export async function markAllRead(context, newestLoadedId) {
  if ((await markRead(context, { maxId: newestLoadedId })) === 0) return;
  const { items } = await fetchNotifications(context.account.http, { limit: 1 });
  await markRead(context, { maxId: items[0].id });
}

/** `markRead` as a side effect of viewing. After a failure the notifications stay unread. */
export function markViewed(context, ids) {
  return markRead(context, { ids }).catch(() => {});
}

/** Marks a thread's notifications up to the last message that the user has seen. */
export function markThreadRead(context, threadId, maxMessageId) {
  return markRead(context, { threadId, maxMessageId });
}

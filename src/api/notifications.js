import { MAX_PAGE_SIZE } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} Newest first, or ascending with `afterId`. */
export function fetchNotifications(http, params) {
  return http.get('/notifications', { params });
}

/**
 * Fetches every notification above `lastId`, in ascending order. With `lastId` null it fetches only
 * the newest one, which gives the first cursor, and sets `isFirstSync`.
 * @returns {Promise<{items: Schemas['Notification'][], unreadCount: number, isFirstSync: boolean}>}
 */
export async function fetchNewNotifications(http, lastId) {
  if (lastId === null) {
    const { items, unreadCount } = await fetchNotifications(http, { limit: 1 });
    return { items, unreadCount, isFirstSync: true };
  }

  const items = [];
  let page;
  do {
    const afterId = items.at(-1)?.id ?? lastId;
    page = await fetchNotifications(http, { afterId, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
  } while (page.nextCursor);
  return { items, unreadCount: page.unreadCount, isFirstSync: false };
}

/** @returns {Promise<Schemas['UnreadCount']>} */
export function fetchUnreadCount(http) {
  return http.get('/notifications/unread-count');
}

/**
 * @param {{ids: number[]} | {maxId: number} | {threadId: number, maxMessageId: number}} selector
 * @returns {Promise<Schemas['UnreadCount']>}
 */
export function markNotificationsRead(http, selector) {
  return http.post('/notifications/read', selector);
}

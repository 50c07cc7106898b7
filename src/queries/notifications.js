import { fetchNotifications, fetchUnreadCount } from '../api/notifications';
import { queryGroups } from './queryGroups';

/** The notification history, newest first. */
export const notificationsQuery = {
  key: [queryGroups.notifications],
  loadPage: (http, cursor) => fetchNotifications(http, { cursor }),
};

export const unreadCountQuery = { key: [queryGroups.unreadCount], load: fetchUnreadCount };

import { fetchUnreadCount } from '../../api/notifications';
import { queryGroups } from '../../stores/queryGroups';
import { useActiveQuery } from '../useCachedQuery';

export function useUnreadCountQuery(options) {
  return useActiveQuery({ ...options, key: [queryGroups.unreadCount], load: fetchUnreadCount });
}

/** The server's count of unread notifications, which `useNotificationDelivery` keeps current. */
export function useUnreadCount() {
  return useUnreadCountQuery({ isEnabled: false }).data?.unreadCount ?? 0;
}

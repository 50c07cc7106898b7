import { unreadCountQuery } from '../../queries/notifications';
import { useActiveQuery } from '../useCachedQuery';

export function useUnreadCountQuery(options) {
  return useActiveQuery({ ...unreadCountQuery, ...options });
}

/** The server's count of unread notifications, which `useNotificationDelivery` keeps current. */
export function useUnreadCount() {
  return useUnreadCountQuery({ isEnabled: false }).data?.unreadCount ?? 0;
}

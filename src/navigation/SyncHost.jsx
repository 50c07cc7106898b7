import { useListPrefetch } from '../hooks/account/useListPrefetch';
import { useNotificationDelivery } from '../hooks/notifications/useNotificationDelivery';
import { useReminders } from '../hooks/notifications/useReminders';
import { useNotificationLinks } from './useNotificationLinks';

/** Runs the work that belongs to no screen. It follows the navigator, which a cold-start tap needs. */
export function SyncHost() {
  useNotificationDelivery();
  useReminders();
  useListPrefetch();
  useNotificationLinks();
  return null;
}

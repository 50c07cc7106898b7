import { useListPrefetch } from '../hooks/useListPrefetch';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useReminders } from '../hooks/useReminders';
import { useNotificationLinks } from './useNotificationLinks';

/** Runs the work that belongs to no screen. It follows the navigator, which a cold-start tap needs. */
export function SyncHost() {
  useNotificationDelivery();
  useReminders();
  useListPrefetch();
  useNotificationLinks();
  return null;
}

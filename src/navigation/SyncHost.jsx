import { AppLinkHost } from './AppLinkHost';
import { useListPrefetch } from './useListPrefetch';
import { useNotificationDelivery } from './useNotificationDelivery';
import { useNotificationLinks } from './useNotificationLinks';
import { useReminders } from './useReminders';

/** Runs the work that belongs to no screen. It follows the navigator, which a cold-start tap needs. */
export function SyncHost() {
  useNotificationDelivery();
  useReminders();
  useListPrefetch();
  useNotificationLinks();
  return <AppLinkHost />;
}

import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useReminders } from '../hooks/useReminders';
import { useNotificationLinks } from './useNotificationLinks';

/** Runs notifications and reminders. It follows the navigator, which a cold-start tap needs. */
export function NotificationHost() {
  useNotificationDelivery();
  useReminders();
  useNotificationLinks();
  return null;
}

import { useEffect } from 'react';

import { useAccount } from '../hooks/account/useAccount';
import { useNotificationPermission } from '../hooks/notifications/useNotificationPermission';
import { useActiveQuery } from '../hooks/useCachedQuery';
import { usePreference, useRuntime } from '../hooks/useRuntime';
import { useFormatters } from '../i18n/useFormatters';
import { remindersQuery } from '../queries/reminders';
import { reconcileReminders } from '../sync/reminders';

/** Keeps a local reminder scheduled before each of the user's approved reservations. */
export function useReminders() {
  const runtime = useRuntime();
  const account = useAccount();
  const { language } = useFormatters();
  const { permission } = useNotificationPermission();
  const [reminderMinutes] = usePreference('reminderMinutes');
  const reservations = useActiveQuery(remindersQuery).data?.items;

  useEffect(() => {
    // After a failure, the next sync repeats the attempt.
    if (reservations) reconcileReminders({ runtime, account, reservations }).catch(() => {});
  }, [runtime, account, reservations, reminderMinutes, language, permission]);
}

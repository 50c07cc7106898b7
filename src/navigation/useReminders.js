import { useEffect } from 'react';

import { useAccount } from '../hooks/account/useAccount';
import { useNotificationPermission } from '../hooks/notifications/useNotificationPermission';
import { useActiveQuery } from '../hooks/useCachedQuery';
import { usePreference, useRuntime } from '../hooks/useRuntime';
import { useFormatters } from '../i18n/useFormatters';
import { createOwnReservationsQuery } from '../queries/ownReservations';
import { mergePages } from '../stores/queryPages';
import { reconcileReminders } from '../sync/reminders';

/** Keeps the user's upcoming reservations loaded, and a local reminder before each approved one. */
export function useReminders() {
  const runtime = useRuntime();
  const account = useAccount();
  const { language } = useFormatters();
  const { permission } = useNotificationPermission();
  const [reminderMinutes] = usePreference('reminderMinutes');
  const { data } = useActiveQuery(createOwnReservationsQuery(account.session.userId));

  useEffect(() => {
    // After a failure, the next sync repeats the attempt.
    if (data)
      reconcileReminders({ runtime, account, reservations: mergePages(data) }).catch(() => {});
  }, [runtime, account, data, reminderMinutes, language, permission]);
}

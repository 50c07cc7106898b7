import { useEffect } from 'react';

import { useFormatters } from '../../i18n/useFormatters';
import { reconcileReminders, remindersQuery } from '../../sync/reminders';
import { useAccount } from '../account/useAccount';
import { useActiveQuery } from '../useCachedQuery';
import { usePreference, useRuntime } from '../useRuntime';
import { useNotificationPermission } from './useNotificationPermission';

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

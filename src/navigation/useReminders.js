import { useEffect, useRef } from 'react';

import { useAccount } from '../hooks/account/useAccount';
import { useNotificationPermission } from '../hooks/notifications/useNotificationPermission';
import { useAppResume } from '../hooks/useAppResume';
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

  // Android neither upgrades nor restores an alarm when the user changes the exact-alarm setting.
  const mayBeOutdatedRef = useRef(true);
  useAppResume(() => (mayBeOutdatedRef.current = true));

  useEffect(() => {
    if (!data) return;
    const isForced =
      mayBeOutdatedRef.current && runtime.services.notifications.hasExactAlarmSetting;
    mayBeOutdatedRef.current = false;
    const reservations = mergePages(data);
    // After a failure, the next sync repeats the attempt.
    reconcileReminders({ runtime, account, reservations, isForced }).catch(() => {});
  }, [runtime, account, data, reminderMinutes, language, permission]);
}

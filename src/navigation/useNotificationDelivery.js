import { useEffect } from 'react';

import { useAccount } from '../hooks/account/useAccount';
import { useNotificationPermission } from '../hooks/notifications/useNotificationPermission';
import { useUnreadCountQuery } from '../hooks/notifications/useUnreadCount';
import { useRuntime } from '../hooks/useRuntime';
import { useFormatters } from '../i18n/useFormatters';
import { startLiveSync } from '../sync/startLiveSync';

function useChannelNames(notifications) {
  const { t } = useFormatters();
  const updatesName = t('inbox.channels.updates');
  const remindersName = t('inbox.channels.reminders');
  useEffect(() => {
    // Expo Go refuses to create channels; Android then uses its fallback channel.
    notifications.configureChannels({ updatesName, remindersName }).catch(() => {});
  }, [notifications, updatesName, remindersName]);
}

function useAppIconBadge(notifications) {
  const { data, isStale } = useUnreadCountQuery();
  const { permission } = useNotificationPermission();
  useEffect(() => {
    // A saved count can be older than the one that the background poll set. Some launchers
    // refuse a badge.
    if (data && !isStale) notifications.setBadgeCount(data.unreadCount).catch(() => {});
  }, [notifications, data, isStale, permission]);
}

/** Delivers the account's notifications: live, by the background task, and on the app icon. */
export function useNotificationDelivery() {
  const runtime = useRuntime();
  const account = useAccount();
  const { notifications, backgroundTask } = runtime.services;

  useChannelNames(notifications);
  useAppIconBadge(notifications);
  useEffect(() => startLiveSync({ runtime, account }), [runtime, account]);
  useEffect(() => {
    // The system can refuse background work. The end of the session unregisters the task.
    backgroundTask.register().catch(() => {});
  }, [backgroundTask]);
}

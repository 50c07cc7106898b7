import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '../../hooks/account/useAccount';
import { useMutation } from '../../hooks/useMutation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { notificationsQuery } from '../../queries/notifications';
import { selectIsOffline } from '../../stores/createConnectionStore';
import { requestPoll } from '../../stores/createDeliveryStore';
import { markAllRead, markViewed } from '../../sync/readState';
import {
  getNotificationSubject,
  getSubjectRoute,
} from '../../utils/notifications/notificationSubject';

/** The notification history, newest first. Showing or refreshing it also polls for new items. */
export function useNotifications() {
  const { deliveryStore } = useAccount();
  useFocusEffect(useCallback(() => requestPoll(deliveryStore), [deliveryStore]));

  const query = usePagedQuery(notificationsQuery);

  function refresh() {
    requestPoll(deliveryStore);
    return query.refresh();
  }

  return { ...query, refresh };
}

/** Returns `openNotification(notification)`, which marks it read and shows its subject. */
export function useOpenNotification() {
  const runtime = useRuntime();
  const account = useAccount();
  const navigation = useNavigation();

  return useCallback(
    (notification) => {
      const isOffline = selectIsOffline(account.connectionStore.getState());
      if (!notification.readAt && !isOffline) markViewed({ runtime, account }, [notification.id]);
      const route = getSubjectRoute(getNotificationSubject(notification));
      if (route) navigation.navigate(route.name, route.params);
    },
    [runtime, account, navigation],
  );
}

/** `run(newestLoadedId)` marks every notification, including those that are not loaded. */
export function useMarkAllRead() {
  const runtime = useRuntime();
  const account = useAccount();
  return useMutation((newestLoadedId) => markAllRead({ runtime, account }, newestLoadedId));
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../hooks/account/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { markViewed } from '../sync/readState';
import { getSubjectRoute } from '../utils/notifications/notificationSubject';

/** Opens the subject of a tapped notification or reminder, also one that launched the app. */
export function useNotificationLinks() {
  const runtime = useRuntime();
  const account = useAccount();
  const navigation = useNavigation();

  useEffect(() => {
    function openLink({ notificationId, ...subject } = {}) {
      if (notificationId) markViewed({ runtime, account }, [notificationId]);
      const route = getSubjectRoute(subject);
      if (route) navigation.navigate(route.name, route.params);
      else navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
    }
    return runtime.services.notifications.subscribeToResponses(openLink);
  }, [runtime, account, navigation]);
}

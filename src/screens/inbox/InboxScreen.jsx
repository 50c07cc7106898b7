import { useMemo } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { GroupedListSkeleton } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useUnreadCount } from '../../hooks/notifications/useUnreadCount';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { groupByDate } from '../../utils/time/groupByDate';
import { NotificationRow } from './NotificationRow';
import { PermissionCard } from './PermissionCard';
import { useMarkAllRead, useNotifications, useOpenNotification } from './useInbox';

function MarkAllReadButton({ newestId, isDisabled }) {
  const { t, formatError } = useFormatters();
  const toast = useToast();
  const markAllRead = useMarkAllRead();
  const isNarrow = useIsNarrow();

  async function handlePress() {
    const { error } = await markAllRead.run(newestId);
    if (error) toast.showError(formatError(error));
  }

  const props = {
    icon: 'check-all',
    label: t('inbox.markAllRead'),
    isBusy: markAllRead.isPending,
    isDisabled,
    onPress: handlePress,
  };
  return isNarrow ? <IconButton {...props} /> : <Button isCompact variant="secondary" {...props} />;
}

export function InboxScreen() {
  const { t } = useFormatters();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();
  const { permission, requestPermission } = useNotificationPermission();
  const { items } = query;
  const sections = useMemo(() => groupByDate(items ?? [], (item) => item.createdAt), [items]);

  return (
    <Screen>
      <TitleBar
        overline={
          unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : t('inbox.overline')
        }
        title={t('common.tabs.Inbox')}
      >
        {unreadCount > 0 && items?.length > 0 && (
          <MarkAllReadButton newestId={items[0].id} isDisabled={query.isOffline} />
        )}
      </TitleBar>
      <QueryBanner query={query} />
      <GroupedList
        query={query}
        sections={sections}
        renderRow={(item) => <NotificationRow notification={item} onPress={openNotification} />}
        ListHeaderComponent={
          items && permission === 'undetermined' ? (
            <PermissionCard onRequest={requestPermission} />
          ) : null
        }
        ListEmptyComponent={
          items ? (
            <EmptyState
              icon="bell-outline"
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} skeleton={<GroupedListSkeleton />} />
          )
        }
      />
    </Screen>
  );
}

import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import { useListProps } from '../../components/useListProps';
import { useProfile } from '../../hooks/account/useProfile';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { radii, sizes, spacing } from '../../theme';
import { hasEnded } from '../../utils/reservations/reservationFilters';
import { ApprovalCard } from './ApprovalCard';
import { PastRequestsNotice } from './PastRequestsNotice';
import { ReviewProvider } from './ReviewProvider';
import { useApprovals } from './useApprovals';

function QueueSkeleton() {
  const card = (
    <Card>
      <SkeletonRow />
      <SkeletonBlock width="75%" height={18} />
      <SkeletonBlock />
      <SkeletonBlock height={sizes.touchTarget} borderRadius={radii.md} />
    </Card>
  );
  return (
    <Skeleton>
      {card}
      {card}
    </Skeleton>
  );
}

function EmptyQueue({ query }) {
  const { t } = useTranslation();
  const { user } = useProfile();

  if (user.assignedResourceIds.length === 0) {
    return (
      <EmptyState
        icon="shield-account-outline"
        title={t('approvals.unassigned')}
        message={t('approvals.unassignedHint')}
      />
    );
  }
  if (!query.data || query.hasMore) {
    return <QueryPlaceholder query={query} skeleton={<QueueSkeleton />} />;
  }
  return (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t('approvals.empty')}
      message={t('approvals.emptyHint')}
    />
  );
}

export function ApprovalsScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const query = useApprovals();
  const listProps = useListProps(query);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { requests, waitingCount } = query;
  const reservations = requests.flatMap((request) => request.reservations);
  const pastRows = reservations.filter((row) => hasEnded(row, now));

  const openRequest = useCallback(
    ([{ id, seriesId }, ...otherDates]) =>
      otherDates.length > 0
        ? navigation.navigate('Series', { seriesId })
        : navigation.navigate('ReservationDetail', { reservationId: id }),
    [navigation],
  );

  return (
    <ReviewProvider reservations={reservations}>
      <Screen>
        <TitleBar
          overline={t(waitingCount ? 'approvals.waiting' : 'approvals.overline', {
            count: waitingCount,
          })}
          title={t('common.tabs.Approvals')}
        />
        <QueryBanner query={query} />
        <FlatList
          {...listProps}
          ref={listRef}
          contentContainerStyle={[listProps.contentContainerStyle, styles.content]}
          initialNumToRender={4}
          data={requests}
          renderItem={({ item }) => (
            <ApprovalCard reservations={item.reservations} now={now} onOpen={openRequest} />
          )}
          ListHeaderComponent={
            pastRows.length > 1 ? <PastRequestsNotice reservations={pastRows} /> : null
          }
          ListEmptyComponent={<EmptyQueue query={query} />}
        />
      </Screen>
    </ReviewProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { GroupedCell } from '../../../components/GroupedList';
import { NavigationBar } from '../../../components/NavigationBar';
import { QueryBanner } from '../../../components/QueryBanner';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Screen } from '../../../components/Screen';
import { GroupedListSkeleton } from '../../../components/Skeleton';
import { useListProps } from '../../../components/useListProps';
import { isAdministratorOf, useProfile } from '../../../hooks/account/useProfile';
import { useApprovals } from '../../../hooks/reservations/useApprovals';
import { useOpenReservation } from '../../../hooks/reservations/useOpenReservation';
import { useSeries } from '../../../hooks/reservations/useSeries';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { ReviewControls } from '../../approvals/ReviewControls';
import { ReviewProvider } from '../../approvals/ReviewProvider';
import { CancelPendingButton } from './CancelPendingButton';
import { OccurrenceItem } from './OccurrenceItem';
import { SeriesSummary } from './SeriesSummary';

export function SeriesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const now = useCurrentMinute();
  const openReservation = useOpenReservation();
  const query = useSeries(route.params.seriesId);

  const occurrences = query.data?.items ?? [];
  const pendingRows = occurrences.filter(({ status }) => status === 'pending');
  const [firstPending] = pendingRows;
  const canReview = Boolean(firstPending) && isAdministratorOf(user, firstPending.resourceId);
  const canCancel = firstPending?.userId === user.id;
  const canReviewAll = canReview && pendingRows.length > 1;
  const queueRows = useApprovals({ isEnabled: canReview }).items;

  const renderOccurrence = ({ item, index }) => (
    <GroupedCell index={index} rowCount={occurrences.length}>
      <OccurrenceItem
        reservation={item}
        queueRow={queueRows?.find(({ id }) => id === item.id)}
        canReview={canReview}
        now={now}
        onOpen={openReservation}
      />
    </GroupedCell>
  );

  return (
    <ReviewProvider>
      <Screen>
        <NavigationBar title={t('series.title')} onBack={navigation.goBack} />
        <QueryBanner query={query} />
        <FlatList
          {...useListProps(query)}
          data={occurrences}
          renderItem={renderOccurrence}
          ListHeaderComponent={occurrences.length > 0 && <SeriesSummary series={query.data} />}
          ListEmptyComponent={<QueryPlaceholder query={query} skeleton={<GroupedListSkeleton />} />}
        />
        {(canReviewAll || canCancel) && (
          <ActionBar>
            {canReviewAll && <ReviewControls reservations={pendingRows} />}
            {canCancel && (
              <CancelPendingButton reservations={pendingRows} isCompact={canReviewAll} />
            )}
          </ActionBar>
        )}
      </Screen>
    </ReviewProvider>
  );
}

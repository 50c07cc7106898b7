import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { GroupedCell } from '../../../components/GroupedList';
import { NavigationBar } from '../../../components/NavigationBar';
import { QueryBanner } from '../../../components/QueryBanner';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Screen } from '../../../components/Screen';
import { useListProps } from '../../../components/useListProps';
import { isAdministratorOf, useProfile } from '../../../hooks/account/useProfile';
import { useOpenReservation } from '../../../hooks/reservations/useOpenReservation';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useRevealedItem } from '../../../hooks/useRevealedItem';
import { isReleasable } from '../../../utils/reservations/reservationActions';
import { findTypicalOccurrence } from '../../../utils/reservations/seriesPattern';
import { isPending } from '../../../utils/reservations/statuses';
import { EditNotice } from '../../approvals/EditNotice';
import { ReviewControls } from '../../approvals/ReviewControls';
import { ReviewProvider, useReviewContext } from '../../approvals/ReviewProvider';
import { useSeries } from '../useSeries';
import { CancelPendingButton } from './CancelPendingButton';
import { OccurrenceItem } from './OccurrenceItem';
import { ReleaseRestButton } from './ReleaseRestButton';
import { SeriesSkeleton, SeriesSummary } from './SeriesSummary';
import { useUnseenEdit } from './useUnseenEdit';

const NO_OCCURRENCES = [];

/** Reject all and Approve all, once the reviewer has seen each edit. `edit` is from `useUnseenEdit`. */
function SeriesReviewControls({ reservations, edit: { editedRequest, acceptEdit } }) {
  const { guardProps } = useReviewContext();
  return editedRequest ? (
    <EditNotice reservations={[editedRequest]} guardProps={guardProps} onAccept={acceptEdit} />
  ) : (
    <ReviewControls reservations={reservations} />
  );
}

/** The bar with the actions on several dates, when there are any. */
function SeriesActions({ occurrences, isOwner, isAdministrator, edit, now }) {
  const pendingRows = occurrences.filter(isPending);
  const releasableRows = occurrences.filter((row) => isReleasable(row, now));
  const canReviewAll = isAdministrator && pendingRows.length > 1;
  const canCancel = isOwner && pendingRows.length > 0;
  const canRelease = (isOwner || isAdministrator) && releasableRows.length > 0;
  const actionCount = [canReviewAll, canCancel, canRelease].filter(Boolean).length;
  if (actionCount === 0) return null;

  return (
    <ActionBar>
      {canReviewAll && <SeriesReviewControls reservations={pendingRows} edit={edit} />}
      {canCancel && <CancelPendingButton reservations={pendingRows} isCompact={actionCount > 1} />}
      {canRelease && (
        <ReleaseRestButton reservations={releasableRows} now={now} isCompact={actionCount > 1} />
      )}
    </ActionBar>
  );
}

/** The series `{seriesId}`. With `reservationId`, it opens at that date. */
export function SeriesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const now = useCurrentMinute();
  const openReservation = useOpenReservation();
  const query = useSeries(params.seriesId);

  const occurrences = query.data?.items ?? NO_OCCURRENCES;
  const typical = useMemo(() => findTypicalOccurrence(occurrences), [occurrences]);
  const isAdministrator = isAdministratorOf(user, typical?.resourceId);
  const isOwner = typical?.userId === user.id;
  const edit = useUnseenEdit(isOwner ? NO_OCCURRENCES : occurrences.filter(isPending));
  const linkedIndex = occurrences.findIndex(({ id }) => id === params.reservationId);
  // The first date is in view already, together with the summary.
  const reveal = useRevealedItem(params, linkedIndex > 0 ? { index: linkedIndex } : null);

  const renderOccurrence = ({ item, index }) => (
    <GroupedCell index={index} rowCount={occurrences.length}>
      <OccurrenceItem
        reservation={item}
        typical={typical}
        canReview={isAdministrator}
        isHighlighted={reveal.isActive && index === linkedIndex}
        now={now}
        onOpen={openReservation}
      />
    </GroupedCell>
  );

  return (
    <ReviewProvider reservations={occurrences} noticeKey={edit.editedRequest?.id}>
      <Screen>
        <NavigationBar title={t('series.title')} onBack={navigation.goBack} />
        <QueryBanner query={query} />
        <FlatList
          {...useListProps(query)}
          {...reveal.listProps}
          data={occurrences}
          renderItem={renderOccurrence}
          ListHeaderComponent={typical && <SeriesSummary series={query.data} typical={typical} />}
          ListEmptyComponent={<QueryPlaceholder query={query} skeleton={<SeriesSkeleton />} />}
        />
        <SeriesActions
          occurrences={occurrences}
          isOwner={isOwner}
          isAdministrator={isAdministrator}
          edit={edit}
          now={now}
        />
      </Screen>
    </ReviewProvider>
  );
}

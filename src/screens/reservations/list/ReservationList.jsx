import { useScrollToTop } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GroupedList } from '../../../components/GroupedList';
import { Notice } from '../../../components/Notice';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { ReservationRow } from '../../../components/reservations/ReservationRow';
import { ReservationRowSkeleton } from '../../../components/reservations/ReservationRowSkeleton';
import { GroupedListSkeleton } from '../../../components/Skeleton';
import { useOpenReservation } from '../../../hooks/reservations/useOpenReservation';
import { spacing } from '../../../theme';
import { groupByDate } from '../../../utils/time/groupByDate';
import { useRevealedRow } from './useRevealedRow';

/**
 * The rows of `query` by day. A row that starts before `earliestTime` is listed under that day.
 * `savedReservation` is scrolled to and highlighted.
 */
export function ReservationList({
  query,
  earliestTime = -Infinity,
  savedReservation,
  getSubtitle,
  header,
  emptyState,
}) {
  const { t } = useTranslation();
  const openReservation = useOpenReservation();
  const { items } = query;
  const sections = useMemo(
    () => groupByDate(items, ({ start }) => Math.max(Date.parse(start), earliestTime)),
    [items, earliestTime],
  );
  const { revealedId, listProps } = useRevealedRow(sections, savedReservation);
  useScrollToTop(listProps.ref);

  const renderRow = (reservation, { date }) => (
    <ReservationRow
      reservation={reservation}
      date={date}
      title={reservation.resourceName}
      subtitle={getSubtitle(reservation)}
      isHighlighted={reservation.id === revealedId}
      onPress={openReservation}
    />
  );

  return (
    <GroupedList
      {...listProps}
      query={query}
      sections={sections}
      renderRow={renderRow}
      ListHeaderComponent={
        <>
          {header}
          {query.isPartial && items.length > 0 && (
            <Notice
              tone="brand"
              message={t('reservations.partial')}
              detail={t('reservations.partialHint')}
              style={styles.notice}
            />
          )}
        </>
      }
      ListEmptyComponent={
        query.data ? (
          emptyState
        ) : (
          <QueryPlaceholder
            query={query}
            skeleton={<GroupedListSkeleton row={<ReservationRowSkeleton />} />}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.xs },
});

import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ReservationRow } from '../../components/reservations/ReservationRow';
import { ReservationRowSkeleton } from '../../components/reservations/ReservationRowSkeleton';
import { Screen } from '../../components/Screen';
import { GroupedListSkeleton } from '../../components/Skeleton';
import { useResource } from '../../hooks/resources/useResources';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { isActive } from '../../utils/reservations/statuses';
import { groupByDate } from '../../utils/time/groupByDate';
import { BlackoutCard } from './BlackoutCard';
import { useAffectedReservations } from './useBlackouts';

/** The pending and approved reservations that the blackout `{resourceId, blackoutId}` overlaps. */
export function AffectedReservationsScreen({ navigation, route }) {
  const { resourceId } = route.params;
  const { t } = useFormatters();
  const resource = useResource(resourceId).data;
  const query = useAffectedReservations(route.params);
  const reservations = query.items?.filter(isActive) ?? [];
  const { unlistedCount } = query;
  const count = reservations.length + unlistedCount;

  const header = query.blackout && (
    <>
      <BlackoutCard blackout={query.blackout} />
      {count > 0 && (
        <Notice
          tone="warning"
          message={t('blackouts.affectedCount', { count })}
          detail={t(
            resource?.rules.allowRelease ? 'blackouts.releaseHint' : 'blackouts.affectedHint',
          )}
          style={styles.notice}
        />
      )}
    </>
  );

  const renderRow = (reservation) => (
    <ReservationRow
      isClosureHidden
      reservation={reservation}
      title={reservation.userDisplayName}
      subtitle={reservation.description}
      onPress={({ id }) => navigation.navigate('ReservationDetail', { reservationId: id })}
    />
  );

  return (
    <Screen>
      <NavigationBar
        title={t('blackouts.affectedTitle')}
        subtitle={resource?.name}
        onBack={navigation.goBack}
      />
      <QueryBanner query={query} />
      <GroupedList
        query={query}
        sections={groupByDate(reservations, ({ start }) => start)}
        ListHeaderComponent={header}
        renderRow={renderRow}
        ListFooterComponent={
          unlistedCount > 0 ? (
            <Notice tone="brand" message={t('blackouts.unlisted', { count: unlistedCount })} />
          ) : null
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="calendar-check-outline"
              tone="success"
              title={t('blackouts.noneAffected')}
              message={t('blackouts.noneAffectedHint')}
            />
          ) : (
            <QueryPlaceholder
              query={query}
              skeleton={<GroupedListSkeleton row={<ReservationRowSkeleton />} />}
            />
          )
        }
      />
      {count > 0 && (
        <ActionBar>
          <Button
            variant="secondary"
            icon="message-outline"
            label={t('blackouts.writeMessage')}
            onPress={() => navigation.navigate('Thread', { resourceId })}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});

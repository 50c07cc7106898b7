import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { ReservationRow } from '../../components/reservations/ReservationRow';
import { Screen } from '../../components/Screen';
import { useCachedReservation } from '../../hooks/reservations/useCachedReservation';
import { useOpenReservation } from '../../hooks/reservations/useOpenReservation';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { groupByDate } from '../../utils/time/groupByDate';
import { BlackoutCard } from './BlackoutCard';

/** Shows the cached copy when it is newer: the row can be opened and rejected from this screen. */
function AffectedRow({ reservation: initialRow, onPress }) {
  const cachedRow = useCachedReservation(initialRow.id);
  const reservation = cachedRow?.version > initialRow.version ? cachedRow : initialRow;
  return (
    <ReservationRow
      reservation={reservation}
      title={reservation.userDisplayName}
      subtitle={reservation.description}
      onPress={onPress}
    />
  );
}

/** The reservations that a blackout overlapped when it was added. */
export function AffectedReservationsScreen({ navigation, route }) {
  const { blackout, affectedReservations } = route.params;
  const { t } = useFormatters();
  const openReservation = useOpenReservation();

  const header = (
    <>
      <BlackoutCard blackout={blackout} />
      <Notice
        tone="warning"
        message={t('blackouts.affectedCount', { count: affectedReservations.length })}
        detail={t('blackouts.affectedHint')}
        style={styles.notice}
      />
    </>
  );

  return (
    <Screen>
      <NavigationBar
        title={t('blackouts.affectedTitle')}
        subtitle={affectedReservations[0].resourceName}
        onBack={navigation.goBack}
      />
      <GroupedList
        sections={groupByDate(affectedReservations, ({ start }) => start)}
        ListHeaderComponent={header}
        renderRow={(reservation) => (
          <AffectedRow reservation={reservation} onPress={openReservation} />
        )}
      />
      <ActionBar>
        <Button
          variant="secondary"
          icon="message-outline"
          label={t('blackouts.writeMessage')}
          onPress={() => navigation.navigate('Thread', { resourceId: blackout.resourceId })}
        />
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { NavigationBar } from '../../../components/NavigationBar';
import { QueryBanner } from '../../../components/QueryBanner';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { spacing } from '../../../theme';
import { ReservationList } from './ReservationList';
import { ReserveButton } from './ReserveButton';
import { usePastReservations, useUpcomingReservations } from './useReservationLists';

const PERIODS = ['upcoming', 'past'];

const getDescription = ({ description }) => description;

function UpcomingList({ now, savedReservation }) {
  const { t } = useTranslation();
  const query = useUpcomingReservations({ isMine: true, now, savedReservation });
  return (
    <>
      <QueryBanner query={query} />
      <ReservationList
        query={query}
        earliestTime={now}
        savedReservation={savedReservation}
        getSubtitle={getDescription}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={t('reservations.allMine.upcomingEmpty')}
            message={t('reservations.allMine.upcomingEmptyHint')}
          >
            <ReserveButton />
          </EmptyState>
        }
      />
    </>
  );
}

function PastList({ now }) {
  const { t } = useTranslation();
  const query = usePastReservations({ now });
  return (
    <>
      <QueryBanner query={query} />
      <ReservationList
        query={query}
        getSubtitle={getDescription}
        emptyState={
          <EmptyState
            icon="history"
            title={t('reservations.allMine.pastEmpty')}
            message={t('reservations.allMine.pastEmptyHint')}
          />
        }
      />
    </>
  );
}

/** The user's upcoming reservations without a limit, and their past ones. */
export function MyReservationsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const [period, setPeriod] = useState('upcoming');

  return (
    <Screen>
      <NavigationBar title={t('reservations.allMine.title')} onBack={navigation.goBack} />
      <View style={styles.periods}>
        <SegmentedControl
          label={t('reservations.window')}
          options={PERIODS.map((value) => ({ value, label: t(`reservations.allMine.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      {period === 'upcoming' ? (
        <UpcomingList now={now} savedReservation={route.params?.savedReservation} />
      ) : (
        <PastList now={now} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});

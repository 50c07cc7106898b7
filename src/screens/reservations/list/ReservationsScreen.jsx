import { useEffect, useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryBanner } from '../../../components/QueryBanner';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { useProfile } from '../../../hooks/account/useProfile';
import { useResources } from '../../../hooks/resources/useResources';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  DEFAULT_FILTERS,
  findMonthCount,
  getWindowEnd,
  widenFilters,
} from '../../../utils/reservations/reservationFilters';
import { useLatestCallback } from '../../../utils/useLatestCallback';
import { FilterBar } from './FilterBar';
import { ReservationList } from './ReservationList';
import { ReserveButton } from './ReserveButton';
import { useUpcomingReservations } from './useReservationLists';

/** The filters, widened once for each `savedReservation`, before the first frame that shows it. */
function useFilters(resources, savedReservation, now) {
  const { user } = useProfile();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [handledReservation, setHandledReservation] = useState(null);

  if (savedReservation && savedReservation !== handledReservation) {
    // An administrator can book for somebody else.
    const isMine = savedReservation.userId === user.id;
    setHandledReservation(savedReservation);
    setFilters({ ...widenFilters(filters, savedReservation, now), isMine });
  }

  // The picker cannot show a resource that was deactivated, so it must not filter by one.
  const isResourceListed = resources?.some(({ id }) => id === filters.resourceId);
  return [
    isResourceListed ? filters : { ...filters, resourceId: null },
    (changes) => setFilters({ ...filters, ...changes }),
  ];
}

function EmptyList({ filters, onChange }) {
  const { t } = useFormatters();
  if (!filters.isMine && !filters.resourceId) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('reservations.empty')}
        message={t('reservations.emptyHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="filter-remove-outline"
      title={t('reservations.noMatch')}
      message={t('reservations.noMatchHint')}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('reservations.clearFilters')}
        onPress={() => onChange({ isMine: false, resourceId: null })}
      />
    </EmptyState>
  );
}

export function ReservationsScreen({ navigation, route }) {
  const { t, formatDayOfMonth } = useFormatters();
  const { user } = useProfile();
  const now = useCurrentMinute();
  const resources = useResources().data?.items;
  const savedReservation = route.params?.savedReservation;
  const [filters, updateFilters] = useFilters(resources, savedReservation, now);
  const windowEnd = getWindowEnd(now, filters.monthCount);
  const query = useUpcomingReservations({ ...filters, now, windowEnd, savedReservation });

  const openIfBeyondWindows = useLatestCallback(() => {
    if (findMonthCount(savedReservation, now)) return;
    if (savedReservation.userId === user.id) {
      navigation.navigate('MyReservations', { savedReservation });
    } else {
      navigation.navigate('ReservationDetail', { reservationId: savedReservation.id });
    }
  });
  useEffect(() => {
    if (savedReservation) openIfBeyondWindows();
  }, [savedReservation, openIfBeyondWindows]);

  const getOwnerName = ({ userId, userDisplayName: name }) =>
    userId === user.id ? t('common.nameWithYou', { name }) : name;

  return (
    <Screen>
      <TitleBar
        overline={t('reservations.until', { date: formatDayOfMonth(windowEnd) })}
        title={t('common.tabs.Reservations')}
      >
        <ReserveButton resourceId={filters.resourceId} />
      </TitleBar>
      <QueryBanner query={query} />
      <ReservationList
        query={query}
        earliestTime={now}
        savedReservation={savedReservation}
        getSubtitle={getOwnerName}
        header={
          <FilterBar
            filters={filters}
            resources={resources}
            onChange={updateFilters}
            onOpenAllMine={() => navigation.navigate('MyReservations')}
          />
        }
        emptyState={<EmptyList filters={filters} onChange={updateFilters} />}
      />
    </Screen>
  );
}

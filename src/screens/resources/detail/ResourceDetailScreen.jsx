import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { QueryBanner } from '../../../components/QueryBanner';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { isAdministratorOf, useProfile } from '../../../hooks/account/useProfile';
import { useOpenReservation } from '../../../hooks/reservations/useOpenReservation';
import { useResource } from '../../../hooks/resources/useResources';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { getDaytimeRange } from '../../../utils/reservations/defaultSlot';
import { getSlotLimits } from '../../../utils/resources/availability';
import { isInstantFor, isRestricted } from '../../../utils/resources/resourceAccess';
import { chooseSlot } from '../../../utils/resources/resourceDays';
import { toInterval } from '../../../utils/time/timeRanges';
import { toDateString } from '../../../utils/time/wallClock';
import { useLatestCallback } from '../../../utils/useLatestCallback';
import { DayListSkeleton } from '../ResourceSkeletons';
import { DayCard } from './DayCard';
import { DayList } from './DayList';
import { FavoriteButton } from './FavoriteButton';
import { ResourceOverview } from './ResourceOverview';
import { useResourceDays } from './useResourceDays';

// The scroll offset from which the navigation bar repeats the resource's name.
const TITLE_SCROLL_OFFSET = 100;

function ResourceContent({ resource, resourceQuery, daysQuery, now, navigation }) {
  const { t } = useFormatters();
  const { user, config } = useProfile();
  const openReservation = useOpenReservation();
  const resourceId = resource.id;
  const today = toDateString(now);
  const [chosenDate, setChosenDate] = useState(today);
  const selectedDate = chosenDate < today ? today : chosenDate;
  const [isScrolled, setIsScrolled] = useState(false);
  const limits = useMemo(() => getSlotLimits(resource, config.minMinutes), [resource, config]);

  const { days, isOffline } = daysQuery;
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const loadMoreDays = useLatestCallback(daysQuery.loadMore);
  useEffect(() => {
    if (!selectedDay) loadMoreDays();
  }, [selectedDay, days, loadMoreDays]);

  const reserveSlot = useCallback(
    (slot) => navigation.navigate('ReservationForm', { resourceId, ...toInterval(slot) }),
    [navigation, resourceId],
  );

  /** Without a free slot in the loaded days, the form looks for one from the selected date. */
  function reserveFirstSlot() {
    const slot = chooseSlot({ date: selectedDate, days, limits, now });
    if (slot) return reserveSlot(slot);
    const start =
      selectedDate === today ? undefined : toInterval(getDaytimeRange(selectedDate)).start;
    navigation.navigate('ReservationForm', { resourceId, start, isTimeFlexible: true });
  }

  // An administrator who is outside the allowed groups can still book for someone else.
  const canReserve = !isOffline && (!isRestricted(resource) || isAdministratorOf(user, resourceId));
  const actionLabel = t(isInstantFor(resource) ? 'form.book' : 'common.reserve');

  return (
    <Screen>
      <NavigationBar title={isScrolled && resource.name} onBack={navigation.goBack}>
        <FavoriteButton resource={resource} />
      </NavigationBar>
      <QueryBanner query={daysQuery.data ? daysQuery : { ...resourceQuery, error: null }} />
      <DayList
        query={{
          ...daysQuery,
          refresh: () => Promise.all([daysQuery.refresh(), resourceQuery.refresh()]),
        }}
        today={today}
        selectedDate={selectedDate}
        onSelect={setChosenDate}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        header={<ResourceOverview resource={resource} now={now} />}
        renderDay={(day) => (
          <DayCard
            day={day}
            limits={limits}
            now={now}
            userId={user.id}
            actionLabel={actionLabel}
            canReserve={canReserve}
            onReserve={reserveSlot}
            onOpenReservation={openReservation}
          />
        )}
      />
      <ActionBar>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon="message-outline"
            label={t('common.messages')}
            onPress={() => navigation.navigate('Thread', { resourceId })}
            style={styles.messagesButton}
          />
          <Button
            label={actionLabel}
            isDisabled={!canReserve}
            onPress={reserveFirstSlot}
            style={styles.reserveButton}
          />
        </View>
      </ActionBar>
    </Screen>
  );
}

export function ResourceDetailScreen({ navigation, route }) {
  const { resourceId } = route.params;
  const now = useCurrentMinute();
  const resourceQuery = useResource(resourceId);
  const daysQuery = useResourceDays(resourceId, toDateString(now));
  const isGone = daysQuery.error?.code === 'not_found';

  if (!resourceQuery.data || isGone) {
    return (
      <Screen>
        <NavigationBar onBack={navigation.goBack} />
        <ScrollContent>
          <QueryPlaceholder
            query={isGone ? daysQuery : resourceQuery}
            skeleton={<DayListSkeleton />}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <ResourceContent
      key={resourceId}
      resource={resourceQuery.data}
      resourceQuery={resourceQuery}
      daysQuery={daysQuery}
      now={now}
      navigation={navigation}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  messagesButton: { flexGrow: 1 },
  reserveButton: { flexGrow: 6 },
});

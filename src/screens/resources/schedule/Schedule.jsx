import { useNavigation, useScrollToTop } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { Card } from '../../../components/Card';
import { HourTicks } from '../../../components/HourTicks';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useListProps } from '../../../components/useListProps';
import { useProfile } from '../../../hooks/account/useProfile';
import { useOpenReservation } from '../../../hooks/reservations/useOpenReservation';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { listTickHours } from '../../../utils/resources/dayBarLayout';
import { toInterval } from '../../../utils/time/timeRanges';
import { toDateString } from '../../../utils/time/wallClock';
import { FilterChips } from '../FilterChips';
import { NoMatchState } from '../NoMatchState';
import { WeekStrip } from '../WeekStrip';
import { Lane } from './Lane';
import { computeAxis, getTickStep } from './scheduleLayout';

const AXIS_ROW = { id: 'axis' };
// The list's header is its child 0, which makes the axis child 1.
const STICKY_INDICES = [1];

const skeleton = (
  <Skeleton>
    <Card>
      {[0, 1, 2, 3].flatMap((index) => [
        <SkeletonBlock key={`name-${index}`} width={128} height={16} />,
        <SkeletonBlock key={`lane-${index}`} height={sizes.touchTarget} />,
      ])}
    </Card>
  </Skeleton>
);

function useLaneActions() {
  const navigation = useNavigation();
  const openReservation = useOpenReservation();
  return {
    onOpenResource: useCallback(
      ({ id }) => navigation.navigate('ResourceDetail', { resourceId: id }),
      [navigation],
    ),
    onOpenBooking: useCallback(
      ({ reservationId, resourceId, userId, type }) =>
        openReservation({ id: reservationId, resourceId, userId, status: type }),
      [openReservation],
    ),
    onReserve: useCallback(
      ({ id }, slot) =>
        navigation.navigate('ReservationForm', { resourceId: id, ...toInterval(slot) }),
      [navigation],
    ),
  };
}

/** `resources` side by side on `date`, whose availability `dayQuery` loads. */
export function Schedule({
  resources,
  filters,
  query,
  dayQuery,
  date,
  now,
  viewSwitch,
  onDateChange,
}) {
  const styles = useStyles();
  const { user, config } = useProfile();
  const laneActions = useLaneActions();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const today = toDateString(now);
  const { availabilityById } = dayQuery;
  // A resource that is newer than the day's availability has no lane: it is not known to be free.
  const shownResources = useMemo(
    () => resources.filter(({ id }) => availabilityById.has(id)),
    [resources, availabilityById],
  );
  const currentHour = date === today ? dayjs(now).hour() : null;
  const axis = useMemo(() => {
    const availabilities = shownResources.map(({ id }) => availabilityById.get(id));
    return computeAxis({ date, availabilities, currentHour });
  }, [shownResources, availabilityById, date, currentHour]);
  const rows = shownResources.length > 0 ? [AXIS_ROW, ...shownResources] : [];

  function renderRow({ item, index }) {
    if (item === AXIS_ROW) {
      return (
        <View style={styles.axisBacking}>
          <View aria-hidden style={[styles.cell, styles.axis]}>
            <HourTicks hours={listTickHours(axis, getTickStep(axis))} />
          </View>
        </View>
      );
    }
    return (
      <View style={[styles.cell, index === rows.length - 1 && styles.lastCell]}>
        <Lane
          resource={item}
          availability={availabilityById.get(item.id)}
          date={date}
          axis={axis}
          now={now}
          userId={user.id}
          minMinutes={config.minMinutes}
          isOffline={query.isOffline}
          {...laneActions}
        />
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      {viewSwitch}
      <WeekStrip allowsAnyDate today={today} selectedDate={date} onSelect={onDateChange} />
      <FilterChips filters={filters} />
    </View>
  );

  return (
    <FlatList
      {...useListProps(query)}
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => String(id)}
      renderItem={renderRow}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      stickyHeaderIndices={rows.length > 0 ? STICKY_INDICES : undefined}
      // Android's clipping of subviews conflicts with sticky headers.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListEmptyComponent={
        dayQuery.data ? (
          <NoMatchState onClear={filters.clearFilters} />
        ) : (
          <QueryPlaceholder query={dayQuery} skeleton={skeleton} />
        )
      }
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { gap: spacing.md, marginBottom: spacing.md },
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  // Hides the lanes that scroll behind the rounded corners.
  axisBacking: { backgroundColor: palette.screen },
  axis: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  lastCell: {
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
}));

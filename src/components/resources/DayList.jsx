import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { useListProps } from '../useListProps';
import { DayListSkeleton } from './ResourceSkeletons';
import { useDayScrolling } from './useDayScrolling';
import { WeekStrip } from './WeekStrip';

const STRIP_ROW = { date: null };
// The list's header is its child 0, which makes the strip child 1.
const STICKY_INDICES = [1];

/**
 * `header`, a sticky week strip, and the loaded days of `query` (see `useResourceDays`). The days
 * that are not loaded are a skeleton or an error, never an empty day.
 */
export function DayList({ query, today, selectedDate, header, renderDay, onSelect, onScroll }) {
  const { days } = query;
  const { jumpToDate, measureStrip, listProps } = useDayScrolling({ days, onSelect });
  const rows = useMemo(() => [STRIP_ROW, ...days], [days]);
  const reservedDates = useMemo(
    () => new Set(days.filter((day) => day.reservations.length > 0).map((day) => day.date)),
    [days],
  );

  const renderItem = ({ item }) =>
    item === STRIP_ROW ? (
      <WeekStrip
        today={today}
        selectedDate={selectedDate}
        reservedDates={reservedDates}
        onSelect={jumpToDate}
        onLayout={measureStrip}
      />
    ) : (
      renderDay(item)
    );

  return (
    <FlatList
      {...useListProps(query)}
      {...listProps}
      data={rows}
      keyExtractor={({ date }) => date ?? 'strip'}
      renderItem={renderItem}
      initialNumToRender={5}
      stickyHeaderIndices={STICKY_INDICES}
      // Android's clipping of subviews conflicts with sticky headers.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      onScroll={onScroll}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        <View style={styles.footer}>
          <QueryPlaceholder query={query} skeleton={<DayListSkeleton />} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.xl },
});

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { useListProps } from '../../../components/useListProps';
import { createThemedStyles, spacing } from '../../../theme';
import { DayListSkeleton } from '../ResourceSkeletons';
import { WeekStrip } from '../WeekStrip';
import { useDayScrolling } from './useDayScrolling';

const STRIP_ROW = { date: null };
// The list's header is its child 0, which makes the strip child 1.
const STICKY_INDICES = [1];

function UnloadedDays({ query }) {
  const { t } = useTranslation();
  const hasDays = query.days.length > 0;
  if (hasDays && query.isOffline) {
    return (
      <Notice tone="warning" icon="cloud-off-outline" message={t('resources.laterDaysOffline')} />
    );
  }
  const isLoading = !hasDays || query.isLoadingMore;
  return <QueryPlaceholder query={query} skeleton={isLoading ? <DayListSkeleton /> : null} />;
}

/**
 * `header`, a sticky week strip, and the loaded days of `query` (see `useResourceDays`). The days
 * that are not loaded are a skeleton or an error, never an empty day.
 */
export function DayList({ query, today, selectedDate, header, renderDay, onSelect, onScroll }) {
  const styles = useStyles();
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
        style={styles.strip}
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
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      stickyHeaderIndices={STICKY_INDICES}
      // Android's clipping of subviews conflicts with sticky headers.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      onScroll={onScroll}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        <View style={styles.footer}>
          <UnloadedDays query={query} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  strip: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
    backgroundColor: palette.screen,
  },
  content: { paddingBottom: spacing.lg },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.xl },
}));

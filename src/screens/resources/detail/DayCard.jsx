import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { DayBar } from '../../../components/DayBar';
import { Notice } from '../../../components/Notice';
import { ReservationRow } from '../../../components/reservations/ReservationRow';
import { QuotaTag } from '../../../components/resources/QuotaTag';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { getRemainingQuota } from '../../../utils/resources/availability';
import { getEmptyDayReason, listDayEntries } from '../../../utils/resources/resourceDays';
import { getDayRange } from '../../../utils/time/timeRanges';
import { toDateString } from '../../../utils/time/wallClock';
import { formatClosedPeriod } from '../formatDayPeriods';
import { GapRow } from './GapRow';

/** One day from `listLoadedDays`: its bar, then its reservations, blackouts and free gaps. */
export const DayCard = memo(function DayCard({
  day,
  limits,
  now,
  userId,
  actionLabel,
  canReserve,
  onReserve,
  onOpenReservation,
}) {
  const formatters = useFormatters();
  const { t, formatDay } = formatters;
  const { date } = day;
  const entries = listDayEntries(day, limits, now);

  const entryRenderers = {
    reservation: ({ key, item }) => (
      <ReservationRow
        key={key}
        reservation={item}
        date={date}
        title={item.userId === userId ? t('common.you') : item.userDisplayName}
        subtitle={item.description}
        onPress={onOpenReservation}
      />
    ),
    blackout: (entry) => (
      <Notice
        key={entry.key}
        tone="neutral"
        icon="calendar-remove-outline"
        message={formatClosedPeriod(entry, date, formatters)}
        detail={entry.item.reason}
        style={styles.blackout}
      />
    ),
    gap: ({ key, item }) => (
      <GapRow
        key={key}
        gap={item}
        isToday={date === toDateString(now)}
        actionLabel={actionLabel}
        isDisabled={!canReserve}
        onPress={() => onReserve(item.slot)}
      />
    ),
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {formatDay(date)}
        </Text>
        <QuotaTag
          remainingMinutes={getRemainingQuota(day.availability, getDayRange(date))}
          requiredMinutes={limits.minMinutes}
        />
      </View>
      <DayBar date={date} availability={day.availability} now={now} />
      {entries.length > 0 ? (
        <View>{entries.map((entry) => entryRenderers[entry.type](entry))}</View>
      ) : (
        <Text color="secondaryText" style={styles.emptyText}>
          {t(`resources.emptyDay.${getEmptyDayReason(day, limits)}`)}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.xl,
    marginBottom: spacing.md,
    paddingBottom: spacing.md,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  blackout: { marginVertical: spacing.xs },
  emptyText: { paddingVertical: spacing.xs },
});

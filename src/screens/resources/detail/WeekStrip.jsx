import dayjs from 'dayjs';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { addDays, countDaysBetween, getIsoWeekday } from '../../../utils/time/wallClock';

const DAYS_PER_WEEK = 7;
// Seven columns must fit a 320-point screen.
const MAX_TEXT_SCALE = 1.3;

function DayButton({ date, isSelected, hasReservations, onPress }) {
  const styles = useStyles();
  const { t, formatLongDate, formatWeekday } = useFormatters();
  return (
    <Touchable
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={isSelected}
      aria-valuetext={hasReservations ? t('resources.hasReservations') : undefined}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'secondaryOnBrand' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {formatWeekday(getIsoWeekday(date))}
      </Text>
      <Text
        variant="heading"
        color={isSelected ? 'onBrand' : 'text'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {dayjs(date).date()}
      </Text>
      <View style={[styles.dot, hasReservations && styles.visibleDot]} />
    </Touchable>
  );
}

/** The seven days around `selectedDate`, in pages that start at `today`. */
export function WeekStrip({ today, selectedDate, reservedDates, onSelect, onLayout }) {
  const styles = useStyles();
  const { t, formatMonth } = useFormatters();
  const weekIndex = Math.floor(countDaysBetween(today, selectedDate) / DAYS_PER_WEEK);
  const firstDate = addDays(today, weekIndex * DAYS_PER_WEEK);
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(firstDate, index));

  return (
    <View onLayout={onLayout} style={styles.strip}>
      <View style={styles.header}>
        <Text
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.month}
        >
          {formatMonth(selectedDate)}
        </Text>
        {weekIndex > 0 && (
          <>
            <Button
              isCompact
              variant="text"
              label={t('time.today')}
              onPress={() => onSelect(today)}
            />
            <IconButton
              variant="plain"
              icon="chevron-left"
              label={t('resources.previousWeek')}
              onPress={() => onSelect(addDays(firstDate, -DAYS_PER_WEEK))}
            />
          </>
        )}
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('resources.nextWeek')}
          onPress={() => onSelect(addDays(firstDate, DAYS_PER_WEEK))}
        />
      </View>
      <View role="radiogroup" aria-label={t('time.date')} style={styles.days}>
        {dates.map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            hasReservations={reservedDates.has(date)}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  strip: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
    backgroundColor: palette.screen,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  month: { flex: 1 },
  // On a narrow phone the row reaches into the margins to keep each day a full touch target.
  days: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
    flexDirection: 'row',
    alignSelf: 'center',
  },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.md,
  },
  selectedDay: { backgroundColor: palette.brand },
  dot: { width: 5, height: 5, marginVertical: 1, borderRadius: radii.pill },
  visibleDot: { backgroundColor: palette.action },
}));
